package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"
)

// Package api sets each operation's own deadlines. readTimeout and writeTimeout cover the rest.
const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = 30 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
)

// Listeners holds the sockets that an instance serves. Metrics is nil if metrics are off.
type Listeners struct {
	API     net.Listener
	Metrics net.Listener
}

// Listen binds HTTP_ADDRESS, and METRICS_ADDRESS if it is set.
func (a *App) Listen(ctx context.Context) (listeners Listeners, err error) {
	var binder net.ListenConfig
	if listeners.API, err = binder.Listen(ctx, "tcp", a.config.HTTPAddress); err != nil {
		return Listeners{}, fmt.Errorf("listen on HTTP_ADDRESS: %w", err)
	}
	if a.config.MetricsAddress == "" {
		return listeners, nil
	}
	if listeners.Metrics, err = binder.Listen(ctx, "tcp", a.config.MetricsAddress); err != nil {
		return Listeners{}, errors.Join(fmt.Errorf("listen on METRICS_ADDRESS: %w", err), listeners.API.Close())
	}
	return listeners, nil
}

// Serve runs until ctx is done. It then stops accepting connections, lets running requests finish
// within SHUTDOWN_TIMEOUT, and closes the WebSockets.
func (a *App) Serve(ctx context.Context, listeners Listeners) error {
	group, ctx := errgroup.WithContext(ctx)
	// The broker outlives ctx, so that the last requests still notify other instances.
	brokerCtx, stopBroker := context.WithCancel(context.WithoutCancel(ctx))
	defer stopBroker()

	group.Go(func() error {
		a.broker.Run(brokerCtx)
		return nil
	})
	group.Go(func() error { return a.worker.Run(ctx, a.Jobs) })
	group.Go(func() error {
		defer stopBroker()
		defer a.hub.Close()
		return a.serveHTTP(ctx, listeners.API, a.handler)
	})
	if listeners.Metrics != nil {
		group.Go(func() error { return a.serveHTTP(ctx, listeners.Metrics, a.metrics.NewHandler()) })
	}
	a.logger.InfoContext(ctx, "listening", "address", listeners.API.Addr().String())
	return group.Wait()
}

func (a *App) serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), a.config.ShutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		a.logger.WarnContext(ctx, "SHUTDOWN_TIMEOUT passed; closing the remaining connections", "error", err)
		return server.Close()
	}
	return nil
}
