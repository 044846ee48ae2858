package worker

import (
	"context"
	"database/sql"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stowbook.app/server/internal/telemetry"
)

func newRunner(run func(context.Context) error) *jobRunner {
	return &jobRunner{job: Job{Name: "test", Run: run}, metrics: telemetry.NewMetrics(&sql.DB{}), logger: slog.New(slog.DiscardHandler)}
}

func TestTasksThatArriveDuringARunCauseOneMoreRun(t *testing.T) {
	runCount := 0
	var runner *jobRunner
	runner = newRunner(func(ctx context.Context) error {
		runCount++
		if runCount == 1 {
			for range 3 {
				assert.NoError(t, runner.ProcessTask(ctx, nil))
			}
		}
		return nil
	})

	require.NoError(t, runner.ProcessTask(t.Context(), nil))

	assert.Equal(t, 2, runCount)
}

func TestJobRunsAgainAfterAPanic(t *testing.T) {
	runCount := 0
	runner := newRunner(func(context.Context) error {
		runCount++
		panic("job panicked")
	})

	require.NoError(t, runner.ProcessTask(t.Context(), nil))
	require.NoError(t, runner.ProcessTask(t.Context(), nil))

	assert.Equal(t, 2, runCount)
}
