// Command server runs the Stowbook API. Its settings come from the environment.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/redis/go-redis/v9"

	"stowbook.app/server/internal/app"
	"stowbook.app/server/internal/config"
	"stowbook.app/server/internal/database"
	"stowbook.app/server/internal/telemetry"
)

const usage = `usage:
  server               serve the API
  server rotate-epoch  make every device pull again; run it after restoring the database`

func main() {
	if err := runCommand(strings.Join(os.Args[1:], " "), env.ToMap(os.Environ())); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(command string, environment map[string]string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	switch command {
	case "":
		return serveAPI(ctx, environment)
	case "rotate-epoch":
		return rotateEpoch(ctx, environment)
	default:
		return errors.New(usage)
	}
}

func serveAPI(ctx context.Context, environment map[string]string) (err error) {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := telemetry.NewLogger(os.Stdout, settings.LogLevel)
	redis.SetLogger(redisLogger{logger})

	instance, err := app.New(ctx, settings, logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, instance.Close()) }()
	listeners, err := instance.Listen(ctx)
	if err != nil {
		return err
	}
	return instance.Serve(ctx, listeners)
}

func rotateEpoch(ctx context.Context, environment map[string]string) (err error) {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	db, err := database.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	epoch, err := database.RotateEpoch(db.WithContext(ctx))
	if err != nil {
		return err
	}
	_, err = fmt.Println("new epoch:", epoch)
	return err
}

// redisLogger keeps go-redis's messages in the structured log. They repeat on every reconnection
// attempt, and their callers log the outage once, so they have the debug level.
type redisLogger struct {
	logger *slog.Logger
}

func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...), "component", "redis")
}
