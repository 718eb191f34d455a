package realtime

import (
	"context"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"fulmara/internal/api"
	"fulmara/internal/contract"
	"fulmara/internal/messaging"
)

type messagingHandlers struct {
	service *messaging.Service
}

// RegisterMessaging adds the events of conversations to hub.
func RegisterMessaging(hub *Hub, service *messaging.Service) {
	hub.SetLoader(messaging.MessageNew, service.LoadMessageEvents)
	hub.SetLoader(messaging.MessageRemoved, service.LoadMessageEvents)
	hub.SetLoader(messaging.ConversationChanged, service.LoadConversationEvents)
	hub.SetLoader(messaging.ConversationRead, service.LoadRoomEvents)

	handlers := messagingHandlers{service}
	hub.Handle("message:send", handlers.sendMessage)
	hub.Handle("conversation:join", handlers.joinRoom)
	hub.Handle("conversation:leave", handlers.leaveRoom)
}

func (h messagingHandlers) sendMessage(ctx context.Context, request Request) (any, error) {
	input, err := contract.Decode[api.MessageInput]("MessageInput", "", request.Payload)
	if err != nil {
		return nil, err
	}
	message, _, err := h.service.SendMessage(ctx, request.Actor, input)
	return message, err
}

func (h messagingHandlers) joinRoom(ctx context.Context, request Request) (any, error) {
	input, err := contract.Decode[api.ConversationRoomInput]("ConversationRoomInput", "", request.Payload)
	if err != nil {
		return nil, err
	}
	conversation, err := h.service.GetConversation(ctx, request.Actor, input.ConversationID)
	if err != nil {
		return nil, err
	}
	request.Socket.Join(socket.Room(messaging.GetRoomName(conversation.ID)))
	return conversation, nil
}

func (messagingHandlers) leaveRoom(_ context.Context, request Request) (any, error) {
	input, err := contract.Decode[api.ConversationRoomInput]("ConversationRoomInput", "", request.Payload)
	if err != nil {
		return nil, err
	}
	request.Socket.Leave(socket.Room(messaging.GetRoomName(input.ConversationID)))
	return api.RecordReference{ID: input.ConversationID}, nil
}
