package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"

	"fulmara/internal/event"
)

const (
	reconnectDelay = 500 * time.Millisecond
	// After this long without a notification, a ping detects a connection that died silently.
	listenerIdleTimeout = 15 * time.Second
	queueCapacity       = 4096
	maxMergedTargets    = 1000
)

// Listener receives the published events on a connection of its own and passes them to the hub.
type Listener struct {
	hub         *Hub
	databaseURL string
	connection  *pgx.Conn

	// Each event name has a queue, so a storm's alerts do not delay messages and order is kept.
	queues    map[string]chan []event.Target
	consumers sync.WaitGroup
}

// NewListener starts listening, so that no event published after it returns is missed.
func NewListener(ctx context.Context, hub *Hub, databaseURL string) (*Listener, error) {
	listener := &Listener{hub: hub, databaseURL: databaseURL, queues: map[string]chan []event.Target{}}
	return listener, listener.openConnection(ctx)
}

// Run delivers events until ctx is cancelled, and reconnects when the connection is lost.
func (l *Listener) Run(ctx context.Context) error {
	defer l.consumers.Wait()
	for {
		err := l.receiveNotifications(ctx)
		_ = l.connection.Close(context.WithoutCancel(ctx))
		for err != nil {
			if ctx.Err() != nil {
				return nil
			}
			l.hub.logger.WarnContext(ctx, "event listener disconnected", "error", err)
			time.Sleep(reconnectDelay)
			err = l.openConnection(ctx)
		}
		l.hub.resynchronizeClients()
	}
}

func (l *Listener) openConnection(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, l.databaseURL)
	if err != nil {
		return fmt.Errorf("connect event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+event.Channel); err != nil {
		return errors.Join(fmt.Errorf("listen on %s: %w", event.Channel, err), connection.Close(ctx))
	}
	l.connection = connection
	return nil
}

func (l *Listener) receiveNotifications(ctx context.Context) error {
	for {
		waitContext, cancel := context.WithTimeout(ctx, listenerIdleTimeout)
		received, err := l.connection.WaitForNotification(waitContext)
		cancel()
		switch {
		case err == nil:
			err = l.enqueueNotification(ctx, received.Payload)
		case errors.Is(err, context.DeadlineExceeded):
			err = l.pingConnection(ctx)
		}
		if err != nil {
			return err
		}
	}
}

func (l *Listener) pingConnection(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	return l.connection.Ping(ctx)
}

func (l *Listener) enqueueNotification(ctx context.Context, payload string) error {
	var notification event.Notification
	if err := json.Unmarshal([]byte(payload), &notification); err != nil {
		return fmt.Errorf("decode notification: %w", err)
	}
	queue, ok := l.queues[notification.Name]
	if !ok {
		queue = make(chan []event.Target, queueCapacity)
		l.queues[notification.Name] = queue
		l.consumers.Go(func() { l.consumeQueue(ctx, notification.Name, queue) })
	}
	select {
	case queue <- notification.Targets:
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}

func (l *Listener) consumeQueue(ctx context.Context, name string, queue <-chan []event.Target) {
	for {
		select {
		case targets := <-queue:
			// The notifications that are already waiting share one query for their payloads.
			for len(queue) > 0 && len(targets) < maxMergedTargets {
				targets = append(targets, <-queue...)
			}
			l.hub.deliverEvent(ctx, name, targets)
		case <-ctx.Done():
			return
		}
	}
}
