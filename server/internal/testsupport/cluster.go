package testsupport

import (
	"context"
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"
)

// Cluster is a PostgreSQL server that one test owns, and may therefore crash.
type Cluster struct {
	// URL names the database postgres, as a superuser.
	URL        string
	t          testing.TB
	directory  string
	port       string
	credential *syscall.Credential
}

// FindPostgresProgram returns the path of one of PostgreSQL's programs, such as initdb.
func FindPostgresProgram(t testing.TB, name string) string {
	t.Helper()
	// Debian keeps the server's programs out of PATH.
	if paths, _ := filepath.Glob("/usr/lib/postgresql/*/bin/" + name); len(paths) > 0 {
		return paths[len(paths)-1]
	}
	path, err := exec.LookPath(name)
	require.NoError(t, err, "add PostgreSQL's bin directory to PATH")
	return path
}

// StartCluster creates and starts a cluster in a temporary directory, until the end of the test.
func StartCluster(t testing.TB) *Cluster {
	t.Helper()
	//nolint:usetesting // Another user cannot enter the parent of t.TempDir.
	directory, err := os.MkdirTemp("", "stowbook-cluster-")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })

	listener := ListenOnLoopback(t)
	_, port, err := net.SplitHostPort(listener.Addr().String())
	require.NoError(t, err)
	cluster := &Cluster{URL: "postgresql://postgres@" + listener.Addr().String() + "/postgres", t: t, directory: directory, port: port}
	if os.Geteuid() == 0 {
		// PostgreSQL refuses to run as root.
		const nobody = 65534
		cluster.credential = &syscall.Credential{Uid: nobody, Gid: nobody}
		require.NoError(t, os.Chown(directory, nobody, nobody))
	}
	cluster.runProgram("initdb", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale", "--no-sync")

	require.NoError(t, listener.Close())
	cluster.Start()
	t.Cleanup(cluster.Crash)
	return cluster
}

// Start starts the server and waits until it has recovered and accepts connections.
func (c *Cluster) Start() {
	c.t.Helper()
	c.runProgram("pg_ctl", "start", "--wait", "--log="+filepath.Join(c.directory, "server.log"),
		"--options=-h 127.0.0.1 -p "+c.port+" -k "+c.directory)
}

// Crash stops the server without a checkpoint.
func (c *Cluster) Crash() {
	c.t.Helper()
	c.runProgram("pg_ctl", "stop", "--wait", "--mode=immediate")
}

func (c *Cluster) runProgram(name string, arguments ...string) {
	c.t.Helper()
	command := exec.CommandContext(context.WithoutCancel(c.t.Context()), FindPostgresProgram(c.t, name), arguments...)
	command.Dir = c.directory
	command.Env = []string{"PGDATA=" + filepath.Join(c.directory, "data"), "LC_ALL=C"}
	command.SysProcAttr = &syscall.SysProcAttr{Credential: c.credential}
	output, err := command.CombinedOutput()
	require.NoError(c.t, err, "%s: %s", name, output)
}
