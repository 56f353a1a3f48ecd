// Package ratelimit counts requests in fixed windows. The counters live in
// PostgreSQL, so they hold across instances and survive the loss of Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"net/netip"
	"time"

	"gorm.io/gorm"

	"chevet.fr/server/internal/apierror"
)

// Rule allows Limit requests per subject in each Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter applies rules.
type Limiter struct {
	database *gorm.DB
}

// NewLimiter returns a Limiter that stores its counters in database.
func NewLimiter(database *gorm.DB) *Limiter {
	return &Limiter{database: database}
}

const incrementCounter = `
	INSERT INTO rate_limits AS counter (key, request_count, resets_at)
	VALUES ($1, 1, now() + make_interval(secs => $2))
	ON CONFLICT (key) DO UPDATE SET
		request_count = CASE WHEN counter.resets_at > now() THEN counter.request_count + 1 ELSE 1 END,
		resets_at = CASE WHEN counter.resets_at > now() THEN counter.resets_at ELSE excluded.resets_at END
	RETURNING request_count, resets_at`

// Consume counts one request of subject, and returns a 429 error past the rule's limit.
func (limiter *Limiter) Consume(ctx context.Context, rule Rule, subject string) error {
	var requestCount int
	var resetsAt time.Time
	row := limiter.database.ConnPool.QueryRowContext(ctx, incrementCounter, hashKey(rule, subject), rule.Window.Seconds())
	if err := row.Scan(&requestCount, &resetsAt); err != nil {
		return fmt.Errorf("count a request for rule %s: %w", rule.Name, err)
	}
	if requestCount <= rule.Limit {
		return nil
	}
	return &apierror.Error{
		Status:     http.StatusTooManyRequests,
		Code:       "rate_limited",
		Message:    fmt.Sprintf("%s allows %d requests per %s", rule.Name, rule.Limit, rule.Window),
		RetryAfter: max(time.Until(resetsAt), time.Second),
	}
}

// Reset forgets the requests of subject.
func (limiter *Limiter) Reset(ctx context.Context, rule Rule, subject string) error {
	return limiter.database.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE key = ?", hashKey(rule, subject)).Error
}

// DeleteExpired removes the counters whose window has ended.
func (limiter *Limiter) DeleteExpired(ctx context.Context) error {
	return limiter.database.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE resets_at <= now()").Error
}

// hashKey bounds the key's size and keeps e-mail addresses out of the table.
func hashKey(rule Rule, subject string) []byte {
	hash := sha256.Sum256([]byte(rule.Name + ":" + subject))
	return hash[:]
}

// GetAddressSubject returns the subject of a client's IP address. An IPv6
// subscriber controls a whole /64 network, which counts as one subject.
func GetAddressSubject(clientAddress string) string {
	address, err := netip.ParseAddr(clientAddress)
	if err != nil || address.Unmap().Is4() {
		return clientAddress
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
