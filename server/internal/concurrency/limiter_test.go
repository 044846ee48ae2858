package concurrency

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestAcquireRefusesPastTheCapacity(t *testing.T) {
	limiter := NewLimiter(1, 1)
	require.NoError(t, limiter.Acquire(uuid.New()))

	assert.Error(t, limiter.Acquire(uuid.New()))
}

func TestOneUserCannotTakeTheWholeCapacity(t *testing.T) {
	limiter, userID := NewLimiter(2, 1), uuid.New()
	require.NoError(t, limiter.Acquire(userID))

	require.Error(t, limiter.Acquire(userID))
	assert.NoError(t, limiter.Acquire(uuid.New()))
}

func TestReleaseAdmitsTheNextOperation(t *testing.T) {
	limiter, userID := NewLimiter(1, 1), uuid.New()
	require.NoError(t, limiter.Acquire(userID))

	limiter.Release(userID)

	assert.NoError(t, limiter.Acquire(userID))
}
