package realtime

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"

	"stowbook.app/server/internal/apierror"
	"stowbook.app/server/internal/contract"
)

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	queryTimeout          = 10 * time.Second
	pingsPerReadTimeout   = 2

	messagesPerSecond = 5
	messageBurst      = 20
)

// socket is one connection. serve is its only writer, and readMessages its only reader.
type socket struct {
	hub          *Hub
	connection   *websocket.Conn
	subscriber   *subscriber
	token        string
	requestedIDs []uuid.UUID
}

func (s *socket) serve(ctx context.Context) {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	messages := make(chan clientMessage)
	go s.readMessages(ctx, messages)

	err := s.runSession(ctx, messages)
	closure, isClosure := errors.AsType[*closeError](err)
	switch {
	case isClosure:
	case apierror.HasCode(err, contract.ErrorCodeSessionExpired):
		closure = errSessionEnded
	default:
		s.hub.logger.WarnContext(ctx, "socket failed", "error", err)
		closure = errUnavailable
	}
	// Both calls fail if the peer is gone, which leaves nothing to do.
	_ = s.connection.WriteControl(websocket.CloseMessage,
		websocket.FormatCloseMessage(closure.code, closure.reason), time.Now().Add(time.Second))
	_ = s.connection.Close()
}

// readMessages closes messages when the connection ends. It passes a malformed message on as the
// zero value.
func (s *socket) readMessages(ctx context.Context, messages chan<- clientMessage) {
	defer close(messages)
	readTimeout := pingsPerReadTimeout * s.hub.settings.PingInterval
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	s.connection.SetReadLimit(maxMessageBytes)
	limiter := rate.NewLimiter(messagesPerSecond, messageBurst)
	for limiter.Wait(ctx) == nil && extendDeadline("") == nil {
		_, payload, err := s.connection.ReadMessage()
		if err != nil {
			return
		}
		message, isValid := parseClientMessage(payload)
		if !isValid {
			message = clientMessage{}
		}
		select {
		case messages <- message:
		case <-ctx.Done():
		}
	}
}

// runSession returns the reason why the socket ends.
func (s *socket) runSession(ctx context.Context, messages <-chan clientMessage) error {
	userID, err := s.awaitAuthentication(ctx, messages)
	if err != nil {
		return err
	}
	if !s.hub.addSocket(userID) {
		return errTooManySockets
	}
	defer s.hub.removeSocket(userID)

	// The user's topic comes first, so a change that refreshAccess misses causes another refresh.
	s.subscriber = newSubscriber(userID)
	s.hub.registry.setTopics(s.subscriber, userID)
	defer s.hub.registry.setTopics(s.subscriber)
	if err := s.refreshAccess(ctx); err != nil {
		return err
	}
	if err := s.writeMessages(contract.AccountMessage{Type: contract.AccountMessageTypeReady}); err != nil {
		return err
	}
	return s.forwardEvents(ctx, messages)
}

func (s *socket) awaitAuthentication(ctx context.Context, messages <-chan clientMessage) (uuid.UUID, error) {
	select {
	case message := <-messages:
		if message.Type != authenticateType {
			return uuid.Nil, errBadMessage
		}
		s.token = message.Token
		ctx, cancel := context.WithTimeout(ctx, queryTimeout)
		defer cancel()
		return s.hub.settings.Authenticate(ctx, s.token)
	case <-time.After(authenticationTimeout):
		return uuid.Nil, errBadMessage
	case <-s.hub.closing:
		return uuid.Nil, errShutdown
	}
}

func (s *socket) forwardEvents(ctx context.Context, messages <-chan clientMessage) error {
	pings := time.NewTicker(s.hub.settings.PingInterval)
	defer pings.Stop()
	for {
		var err error
		select {
		case <-s.subscriber.wakeup:
			err = s.sendPendingEvents(ctx)
		case message, isOpen := <-messages:
			if !isOpen {
				return errDisconnected
			}
			if message.Type != watchType {
				return errBadMessage
			}
			s.requestedIDs = message.CollectionIDs
			err = s.refreshAccess(ctx)
		case <-pings.C:
			if s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return errDisconnected
			}
			err = s.refreshAccess(ctx)
		case <-s.hub.closing:
			return errShutdown
		}
		if err != nil {
			return err
		}
	}
}

// sendPendingEvents subscribes before it tells the client, so that no change can fall between the
// client's pull and a new subscription.
func (s *socket) sendPendingEvents(ctx context.Context) error {
	pending := s.subscriber.takePending()
	if pending.accessChanged {
		if err := s.refreshAccess(ctx); err != nil {
			return err
		}
	}
	return s.writeMessages(pending.toMessages()...)
}

// refreshAccess checks that the session still exists, and subscribes to what its user may see.
func (s *socket) refreshAccess(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, queryTimeout)
	defer cancel()
	userID, err := s.hub.settings.Authenticate(ctx, s.token)
	if err != nil {
		return err
	}
	collectionIDs, err := s.hub.settings.ListWatchableIDs(ctx, userID, s.requestedIDs)
	if err != nil {
		return err
	}
	s.hub.registry.setTopics(s.subscriber, append(collectionIDs, userID)...)
	return nil
}

func (s *socket) writeMessages(messages ...any) error {
	if s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil {
		return errDisconnected
	}
	for _, message := range messages {
		if s.connection.WriteJSON(message) != nil {
			return errDisconnected
		}
	}
	return nil
}
