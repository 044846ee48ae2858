// Package realtime delivers change notifications to the WebSockets of every server instance.
package realtime

import (
	"context"
	"encoding/json"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"
)

const (
	outgoingCapacity = 4096
	publishTimeout   = time.Second
)

type eventKind string

const (
	collectionChanged  eventKind = "collection_changed"
	visibilityChanged  eventKind = "visibility_changed"
	collectionsChanged eventKind = "collections_changed"
	invitesChanged     eventKind = "invites_changed"
	sessionsEnded      eventKind = "sessions_ended"
)

type event struct {
	Kind eventKind `json:"kind"`
	// Topic is the ID of a collection or of a user, depending on Kind.
	Topic   uuid.UUID `json:"topic"`
	Version int64     `json:"version,omitempty"`
	// Origin identifies the instance that published the event, which has already dispatched it.
	Origin uuid.UUID `json:"origin"`
}

// Broker dispatches events to local sockets, and exchanges them with other instances over Redis
// pub/sub. Its Notify methods never block; call them after the transaction commits.
type Broker struct {
	redis      *redis.Client
	channel    string
	instanceID uuid.UUID
	outgoing   chan event
	registry   *registry
	logger     *slog.Logger
}

// NewBroker returns a Broker whose Redis channel starts with namespace.
func NewBroker(client *redis.Client, namespace string, logger *slog.Logger) *Broker {
	return &Broker{
		redis:      client,
		channel:    namespace + ":events",
		instanceID: uuid.New(),
		outgoing:   make(chan event, outgoingCapacity),
		registry:   newRegistry(),
		logger:     logger,
	}
}

// NotifyCollectionChanged tells the members and public viewers of a collection its new version.
func (b *Broker) NotifyCollectionChanged(collectionID uuid.UUID, version int64) {
	b.publish(event{Kind: collectionChanged, Topic: collectionID, Version: version})
}

// NotifyVisibilityChanged makes the sockets that watch a collection check their access again.
func (b *Broker) NotifyVisibilityChanged(collectionID uuid.UUID) {
	b.publish(event{Kind: visibilityChanged, Topic: collectionID})
}

// NotifyCollectionsChanged tells each user that their memberships or roles changed.
func (b *Broker) NotifyCollectionsChanged(userIDs ...uuid.UUID) {
	for _, userID := range userIDs {
		b.publish(event{Kind: collectionsChanged, Topic: userID})
	}
}

// NotifyInvitesChanged tells each user that their pending invites changed.
func (b *Broker) NotifyInvitesChanged(userIDs ...uuid.UUID) {
	for _, userID := range userIDs {
		b.publish(event{Kind: invitesChanged, Topic: userID})
	}
}

// NotifySessionsEnded closes the user's sockets whose session no longer exists.
func (b *Broker) NotifySessionsEnded(userID uuid.UUID) {
	b.publish(event{Kind: sessionsEnded, Topic: userID})
}

func (b *Broker) publish(published event) {
	b.registry.dispatch(published)
	published.Origin = b.instanceID
	select {
	case b.outgoing <- published:
	default:
		// The buffer fills only while Redis is stalled. Devices poll, so the loss costs only delay.
	}
}

// Run exchanges events with the other instances until ctx is done.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.sendEvents(ctx) })
	group.Go(func() { b.receiveEvents(ctx) })
	group.Wait()
}

func (b *Broker) sendEvents(ctx context.Context) {
	wasFailing := false
	for {
		select {
		case <-ctx.Done():
			return
		case outgoing := <-b.outgoing:
			err := b.sendEvent(ctx, outgoing)
			if err != nil && !wasFailing && ctx.Err() == nil {
				b.logger.WarnContext(ctx, "notifications do not reach other instances", "error", err)
			}
			wasFailing = err != nil
		}
	}
}

func (b *Broker) sendEvent(ctx context.Context, outgoing event) error {
	payload, err := json.Marshal(outgoing)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, publishTimeout)
	defer cancel()
	return b.redis.Publish(ctx, b.channel, payload).Err()
}

// receiveEvents relies on go-redis to reconnect and resubscribe after a failure.
func (b *Broker) receiveEvents(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channel)
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	for message := range subscription.Channel() {
		var received event
		if err := json.Unmarshal([]byte(message.Payload), &received); err != nil {
			b.logger.WarnContext(ctx, "ignored a malformed notification", "error", err)
		} else if received.Origin != b.instanceID {
			b.registry.dispatch(received)
		}
	}
}
