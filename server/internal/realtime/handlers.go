package realtime

import (
	"context"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
)

// Request is an event that a client emitted.
type Request struct {
	Actor model.User
	// Payload is decoded JSON that has not been validated; see contract.Decode.
	Payload any
	Socket  *socket.Socket
}

// Handler answers a client's event. The result is acknowledged as {data}, an error as {error}.
type Handler func(ctx context.Context, request Request) (any, error)

type acknowledgement struct {
	Data  any        `json:"data,omitempty"`
	Error *api.Error `json:"error,omitempty"`
}

// Handle registers the handler of a client event.
func (h *Hub) Handle(name string, handler Handler) {
	h.handlers[name] = handler
}

func (h *Hub) handleClientEvent(client *socket.Socket, name string, handler Handler, args []any) {
	ctx, cancel := context.WithTimeout(context.Background(), operationTimeout)
	defer cancel()

	request := Request{Actor: getIdentity(client).User, Socket: client}
	acknowledge := func([]any, error) {}
	for index, argument := range args {
		if callback, ok := argument.(socket.Ack); ok {
			acknowledge = callback
		} else if index == 0 {
			request.Payload = argument
		}
	}

	// The user's role, language or session can have changed since the handshake.
	var result any
	identity, err := h.sessions.LoadIdentity(ctx, getIdentity(client).SessionID)
	if err == nil {
		request.Actor = identity.User
		result, err = handler(ctx, request)
	}
	if err == nil {
		acknowledge([]any{acknowledgement{Data: result}}, nil)
		return
	}

	appError := apperror.Convert(err)
	if appError.Kind == apperror.KindInternal {
		h.logger.ErrorContext(ctx, "socket event failed", "event", name, "error", err)
	}
	acknowledge([]any{acknowledgement{Error: new(appError.Localize(request.Actor.Language))}}, nil)
}
