package testsupport

import (
	"cmp"
	"context"
	"os"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/require"
)

// Redis is one test's namespace on the shared Redis server.
type Redis struct {
	URL       string
	Namespace string
	Client    *redis.Client
}

// CreateRedisNamespace returns a new namespace whose keys are deleted after the test.
func CreateRedisNamespace(t testing.TB) Redis {
	t.Helper()
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	created := Redis{URL: redisURL, Namespace: newResourceName(), Client: redis.NewClient(options)}
	require.NoError(t, created.Client.Ping(t.Context()).Err(), "set REDIS_URL to a running Redis server")

	t.Cleanup(func() {
		ctx := context.WithoutCancel(t.Context())
		for _, key := range created.ListKeys(t) {
			require.NoError(t, created.Client.Del(ctx, key).Err())
		}
		require.NoError(t, created.Client.SRem(ctx, "asynq:queues", created.Namespace).Err())
		require.NoError(t, created.Client.Close())
	})
	return created
}

// ListKeys returns the keys that contain the namespace.
func (r Redis) ListKeys(t testing.TB) []string {
	t.Helper()
	keys, err := r.Client.Keys(context.WithoutCancel(t.Context()), "*"+r.Namespace+"*").Result()
	require.NoError(t, err)
	return keys
}
