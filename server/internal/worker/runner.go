package worker

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"sync/atomic"

	"github.com/hibiken/asynq"

	"stowbook.app/server/internal/telemetry"
)

// jobRunner runs one job on this instance, one run at a time, so a slow job cannot occupy every
// worker slot. All the tasks that arrive during a run cause one more run.
type jobRunner struct {
	job     Job
	metrics *telemetry.Metrics
	logger  *slog.Logger
	// taskCount is the number of tasks that no completed run has served.
	taskCount atomic.Int64
}

// ProcessTask implements asynq.Handler. It never fails: the next scheduled run is the retry, and
// asynq would keep each failed task for 90 days.
func (r *jobRunner) ProcessTask(ctx context.Context, _ *asynq.Task) error {
	if isRunning := r.taskCount.Add(1) > 1; isRunning {
		return nil
	}
	for servedCount := int64(1); servedCount > 0; servedCount = r.taskCount.Add(-servedCount) {
		err := r.runJob(ctx)
		r.metrics.ObserveJobRun(r.job.Name, err)
		if err != nil && !errors.Is(ctx.Err(), context.Canceled) {
			r.logger.ErrorContext(ctx, "job failed", "job", r.job.Name, "error", err)
		}
	}
	return nil
}

// runJob turns a panic into an error, because a panic in ProcessTask would leave taskCount above
// zero and the job would never run again.
func (r *jobRunner) runJob(ctx context.Context) (err error) {
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	return r.job.Run(ctx)
}
