// Package audit records who signed in and who accessed data. Events hold ids, never record contents.
package audit

import (
	"context"
	"fmt"
	"log/slog"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const insertBatchSize = 1000

// Event is one row of audit_events.
type Event struct {
	OccurredAt time.Time
	// ActorID is a nurse's or an agent's id.
	ActorID   uuid.UUID
	SessionID *uuid.UUID
	// Action is an operationId, or the name of an account event.
	Action string
	// Status is the HTTP status of the response, or 0 outside a request.
	Status        int
	ClientAddress string
	ResourceIDs   []string `gorm:"serializer:json"`
}

// TableName implements GORM's schema.Tabler.
func (Event) TableName() string { return "audit_events" }

// Log buffers events, so that a request does not wait for a commit of its own.
type Log struct {
	database *gorm.DB
	logger   *slog.Logger
	mutex    sync.Mutex
	pending  []Event
}

// NewLog returns a Log that stores its events at each call to Flush.
func NewLog(database *gorm.DB, logger *slog.Logger) *Log {
	return &Log{database: database, logger: logger}
}

// Record dates the event and buffers it.
func (log *Log) Record(event Event) {
	event.OccurredAt = time.Now()
	log.mutex.Lock()
	defer log.mutex.Unlock()
	log.pending = append(log.pending, event)
}

// Flush stores the buffered events. Those that PostgreSQL does not take go to the server's log.
func (log *Log) Flush(ctx context.Context) error {
	log.mutex.Lock()
	events := log.pending
	log.pending = nil
	log.mutex.Unlock()

	var lastErr error
	for batch := range slices.Chunk(events, insertBatchSize) {
		if err := log.database.WithContext(context.WithoutCancel(ctx)).Create(batch).Error; err != nil {
			log.logger.Error("audit events not stored", "events", batch)
			lastErr = fmt.Errorf("store %d audit events: %w", len(batch), err)
		}
	}
	return lastErr
}

// DeleteBefore removes the events older than cutoff.
func (log *Log) DeleteBefore(ctx context.Context, cutoff time.Time) error {
	return log.database.WithContext(ctx).Where("occurred_at < ?", cutoff).Delete(&Event{}).Error
}
