// Package signals tells a nurse's phones, on any server instance, that something changed.
//
// A signal carries no data and may be lost: phones also synchronize on their own.
package signals

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	// redisTimeout bounds the delay that an unreachable Redis adds to a write.
	redisTimeout        = 500 * time.Millisecond
	subscriberQueueSize = 16
)

// Signal is the JSON message sent on the websocket.
type Signal struct {
	Topic string `json:"topic"`
	// Origin is the database id of the phone that caused the signal, and which ignores it.
	Origin string `json:"origin,omitempty"`
}

// subscriber receives encoded signals.
type subscriber chan string

// Hub publishes to one Redis channel per nurse, and subscribes to those of the phones connected here.
type Hub struct {
	redis     *redis.Client
	namespace string
	logger    *slog.Logger
	pubSub    *redis.PubSub
	stopped   chan struct{}

	mutex       sync.Mutex
	subscribers map[string]map[subscriber]bool
}

// NewHub returns a hub that delivers signals while Run runs.
func NewHub(client *redis.Client, namespace string, logger *slog.Logger) *Hub {
	return &Hub{
		redis:       client,
		namespace:   namespace,
		logger:      logger,
		pubSub:      client.Subscribe(context.Background()),
		stopped:     make(chan struct{}),
		subscribers: map[string]map[subscriber]bool{},
	}
}

// Publish logs a failure instead of returning it, since the change that it reports is committed.
func (hub *Hub) Publish(ctx context.Context, nurseID uuid.UUID, signal Signal) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := hub.redis.Publish(ctx, hub.getChannel(nurseID), signal.encode()).Err(); err != nil {
		hub.logger.WarnContext(ctx, "publish a signal", "topic", signal.Topic, "error", err)
	}
}

// Run forwards signals from Redis until ctx ends, then closes the websockets.
func (hub *Hub) Run(ctx context.Context) {
	defer close(hub.stopped)
	defer func() { _ = hub.pubSub.Close() }()
	events := hub.pubSub.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case event := <-events:
			switch event := event.(type) {
			case *redis.Message:
				hub.deliver(event.Channel, event.Payload)
			case *redis.Subscription:
				// Redis also confirms each subscription after a reconnection.
				hub.deliver(event.Channel, subscribedSignal.encode())
			}
		}
	}
}

// subscribedSignal tells a phone that it may have missed signals until now.
var subscribedSignal = Signal{Topic: "subscribed"}

func (signal Signal) encode() string {
	// A struct of strings always encodes.
	encoded, _ := json.Marshal(signal)
	return string(encoded)
}

func (hub *Hub) getChannel(nurseID uuid.UUID) string {
	return hub.namespace + ":signals:" + nurseID.String()
}

// deliver disconnects a subscriber whose queue is full. Its phone synchronizes when it reconnects.
func (hub *Hub) deliver(channel, message string) {
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	for queue, isOpen := range hub.subscribers[channel] {
		if !isOpen {
			continue
		}
		select {
		case queue <- message:
		default:
			close(queue)
			hub.subscribers[channel][queue] = false
		}
	}
}

func (hub *Hub) subscribe(ctx context.Context, nurseID uuid.UUID) (subscriber, error) {
	channel := hub.getChannel(nurseID)
	queue := make(subscriber, subscriberQueueSize)
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	if queues := hub.subscribers[channel]; queues != nil {
		queues[queue] = true
		queue <- subscribedSignal.encode()
		return queue, nil
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	if err := hub.pubSub.Subscribe(ctx, channel); err != nil {
		return nil, fmt.Errorf("subscribe to the signals of nurse %s: %w", nurseID, err)
	}
	hub.subscribers[channel] = map[subscriber]bool{queue: true}
	return queue, nil
}

func (hub *Hub) unsubscribe(ctx context.Context, nurseID uuid.UUID, queue subscriber) {
	channel := hub.getChannel(nurseID)
	hub.mutex.Lock()
	defer hub.mutex.Unlock()
	delete(hub.subscribers[channel], queue)
	if len(hub.subscribers[channel]) > 0 {
		return
	}
	delete(hub.subscribers, channel)
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), redisTimeout)
	defer cancel()
	// The client forgets the channel even if Redis is unreachable.
	_ = hub.pubSub.Unsubscribe(ctx, channel)
}
