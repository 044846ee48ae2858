package realtime

import (
	"encoding/json"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"stowbook.app/server/internal/contract"
)

const (
	maxMessageBytes       = 4096
	maxWatchedCollections = 20

	authenticateType = string(contract.AuthenticateMessageTypeAuthenticate)
	watchType        = string(contract.WatchMessageTypeWatch)
)

// The close codes above 4000 are part of the contract.
var (
	errBadMessage     = &closeError{code: 4400, reason: "malformed or late message"}
	errSessionEnded   = &closeError{code: 4401, reason: "session ended"}
	errTooManySockets = &closeError{code: 4429, reason: "too many sockets"}
	errShutdown       = &closeError{code: websocket.CloseGoingAway, reason: "server shutdown"}
	errDisconnected   = &closeError{code: websocket.CloseNormalClosure, reason: "disconnected"}
	errUnavailable    = &closeError{code: websocket.CloseTryAgainLater, reason: "server unavailable"}
)

// closeError ends a socket with a close frame.
type closeError struct {
	code   int
	reason string
}

func (e *closeError) Error() string {
	return e.reason
}

// clientMessage is the union of contract.AuthenticateMessage and contract.WatchMessage.
type clientMessage struct {
	Type          string      `json:"type"`
	Token         string      `json:"token"`
	CollectionIDs []uuid.UUID `json:"collectionIds"`
}

func parseClientMessage(payload []byte) (clientMessage, bool) {
	var message clientMessage
	err := json.Unmarshal(payload, &message)
	return message, err == nil && len(message.CollectionIDs) <= maxWatchedCollections
}

func (p pendingEvents) toMessages() []any {
	var messages []any
	if p.collectionsChanged {
		messages = append(messages, contract.AccountMessage{Type: contract.AccountMessageTypeCollectionsChanged})
	}
	if p.invitesChanged {
		messages = append(messages, contract.AccountMessage{Type: contract.AccountMessageTypeInvitesChanged})
	}
	for collectionID, version := range p.versions {
		messages = append(messages, contract.CollectionChangedMessage{
			Type:         contract.CollectionChangedMessageTypeCollectionChanged,
			CollectionID: collectionID,
			Version:      version,
		})
	}
	return messages
}
