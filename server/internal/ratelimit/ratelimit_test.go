package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/ratelimit"
	"chevet.fr/server/internal/testserver"
)

func TestConsume(t *testing.T) {
	server := testserver.Start(t, nil)
	limiter := server.App.Limiter

	t.Run("allows exactly the limit among concurrent requests", func(t *testing.T) {
		rule := ratelimit.Rule{Name: "concurrent", Limit: 5, Window: time.Hour}
		var allowedCount atomic.Int32
		var requests sync.WaitGroup
		for range 30 {
			requests.Go(func() {
				if limiter.Consume(t.Context(), rule, "subject") == nil {
					allowedCount.Add(1)
				}
			})
		}
		requests.Wait()

		assert.EqualValues(t, 5, allowedCount.Load())
	})

	t.Run("starts again when the window ends", func(t *testing.T) {
		rule := ratelimit.Rule{Name: "window", Limit: 1, Window: time.Hour}
		require.NoError(t, limiter.Consume(t.Context(), rule, "subject"))

		server.RunSQL(t, "UPDATE rate_limits SET resets_at = now()")

		assert.NoError(t, limiter.Consume(t.Context(), rule, "subject"))
	})
}

func TestGetAddressSubjectGroupsAnIPv6Network(t *testing.T) {
	assert.Equal(t, "2001:db8:1:2::/64", ratelimit.GetAddressSubject("2001:db8:1:2:3:4:5:6"))
}
