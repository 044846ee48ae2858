// Package apitest runs the whole server for a test, and calls it over HTTP and WebSocket.
package apitest

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"stowbook.app/server/internal/app"
	"stowbook.app/server/internal/config"
	"stowbook.app/server/internal/telemetry"
	"stowbook.app/server/internal/testsupport"
	"stowbook.app/server/internal/worker"
)

// Settings maps environment variables to values.
type Settings map[string]string

// Environment is the storage and the mail server that one test's instances share.
type Environment struct {
	Settings Settings
	// DB is a separate pool, for arranging and inspecting what the API does not expose.
	DB    *gorm.DB
	Redis testsupport.Redis
	SMTP  *testsupport.SMTPServer
	t     testing.TB
}

// NewEnvironment creates a database, a Redis namespace, a media directory and an SMTP server.
func NewEnvironment(t testing.TB) *Environment {
	t.Helper()
	return NewEnvironmentWithDatabase(t, testsupport.CreateDatabase(t))
}

// NewEnvironmentWithDatabase is NewEnvironment for an existing database, which it migrates.
func NewEnvironmentWithDatabase(t testing.TB, databaseURL string) *Environment {
	t.Helper()
	environment := &Environment{
		DB:    testsupport.OpenDatabase(t, databaseURL),
		Redis: testsupport.CreateRedisNamespace(t),
		SMTP:  testsupport.StartSMTPServer(t),
		t:     t,
	}
	environment.Settings = Settings{
		"HTTP_ADDRESS":             "127.0.0.1:0",
		"DATABASE_URL":             databaseURL,
		"DATABASE_MAX_CONNECTIONS": strconv.Itoa(testsupport.MaxConnections),
		"REDIS_URL":                environment.Redis.URL,
		"REDIS_NAMESPACE":          environment.Redis.Namespace,
		"JWT_SECRET":               strings.Repeat("test", 8),
		"BCRYPT_COST":              "4",
		"SMTP_URL":                 "smtp://" + environment.SMTP.Address,
		"MAIL_FROM":                "Stowbook <stowbook@example.com>",
		"MEDIA_DIRECTORY":          t.TempDir(),
	}
	return environment
}

// MergeSettings returns the environment's settings with overrides applied in order.
func (e *Environment) MergeSettings(overrides ...Settings) Settings {
	merged := maps.Clone(e.Settings)
	for _, override := range overrides {
		maps.Copy(merged, override)
	}
	return merged
}

// Server is one running instance.
type Server struct {
	*Environment
	URL        string
	MetricsURL string
	Logs       *LogBuffer
	// Stop shuts the instance down and waits for it. It also runs after the test.
	Stop func()
	jobs []worker.Job
}

// Start runs an instance in a new environment.
func Start(t testing.TB, overrides ...Settings) *Server {
	t.Helper()
	return NewEnvironment(t).StartInstance(overrides...)
}

// StartInstance runs one more instance in the test's process.
func (e *Environment) StartInstance(overrides ...Settings) *Server {
	t := e.t
	t.Helper()
	settings, err := config.Load(e.MergeSettings(overrides...))
	require.NoError(t, err)
	logs := NewLogBuffer(t)
	instance, err := app.New(t.Context(), settings, telemetry.NewLogger(logs, slog.LevelDebug))
	require.NoError(t, err)
	listeners, err := instance.Listen(t.Context())
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	result := make(chan error, 1)
	go func() { result <- instance.Serve(ctx, listeners) }()
	server := &Server{Environment: e, URL: "http://" + listeners.API.Addr().String(), Logs: logs, jobs: instance.Jobs}
	if listeners.Metrics != nil {
		server.MetricsURL = "http://" + listeners.Metrics.Addr().String()
	}
	server.Stop = sync.OnceFunc(func() {
		cancel()
		require.NoError(t, <-result)
		require.NoError(t, instance.Close())
	})
	t.Cleanup(server.Stop)
	return server
}

// RunJob runs the named background job once and waits for it.
func (s *Server) RunJob(name string) {
	s.t.Helper()
	index := slices.IndexFunc(s.jobs, func(job worker.Job) bool { return job.Name == name })
	require.NotEqual(s.t, -1, index, "no job is named %s", name)
	require.NoError(s.t, s.jobs[index].Run(s.t.Context()))
}

// Exec runs a SQL statement on the environment's database.
func (e *Environment) Exec(statement string, values ...any) {
	e.t.Helper()
	require.NoError(e.t, e.DB.Exec(statement, values...).Error)
}

// CountRows returns the result of SELECT count(*) FROM source, which can include a WHERE clause.
func (e *Environment) CountRows(source string, values ...any) int {
	e.t.Helper()
	var count int
	require.NoError(e.t, e.DB.Raw("SELECT count(*) FROM "+source, values...).Scan(&count).Error)
	return count
}

// WithTest returns the same instance, whose helpers and new clients report failures to a subtest.
func (s *Server) WithTest(t testing.TB) *Server {
	environment, server := *s.Environment, *s
	environment.t, server.Environment = t, &environment
	return &server
}
