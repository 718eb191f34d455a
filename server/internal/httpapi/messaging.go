package httpapi

import (
	"context"

	"fulmara/internal/directory"
	"fulmara/internal/messaging"
	"fulmara/internal/moderationlog"
)

// MessagingHandlers serves the directory, conversations and moderation.
type MessagingHandlers struct {
	Messaging     *messaging.Service
	Directory     *directory.Service
	ModerationLog *moderationlog.Service
}

// ListConversations implements GET /conversations.
func (h MessagingHandlers) ListConversations(ctx context.Context, request ListConversationsRequestObject) (ListConversationsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	conversations, err := h.Messaging.ListConversations(ctx, actor, request.Params)
	return ListConversations200JSONResponse(conversations), err
}

// OpenConversation implements POST /conversations.
func (h MessagingHandlers) OpenConversation(ctx context.Context, request OpenConversationRequestObject) (OpenConversationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	conversation, isCreated, err := h.Messaging.OpenConversation(ctx, actor, *request.Body)
	if isCreated {
		return OpenConversation201JSONResponse(conversation), err
	}
	return OpenConversation200JSONResponse(conversation), err
}

// GetConversation implements GET /conversations/{id}.
func (h MessagingHandlers) GetConversation(ctx context.Context, request GetConversationRequestObject) (GetConversationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	conversation, err := h.Messaging.GetConversation(ctx, actor, request.ID)
	return GetConversation200JSONResponse(conversation), err
}

// ListConversationMembers implements GET /conversations/{id}/members.
func (h MessagingHandlers) ListConversationMembers(ctx context.Context, request ListConversationMembersRequestObject) (ListConversationMembersResponseObject, error) {
	ctx, actor := getCaller(ctx)
	members, err := h.Messaging.ListMembers(ctx, actor, request.ID, request.Params)
	return ListConversationMembers200JSONResponse(members), err
}

// MarkConversationRead implements POST /conversations/{id}/read.
func (h MessagingHandlers) MarkConversationRead(ctx context.Context, request MarkConversationReadRequestObject) (MarkConversationReadResponseObject, error) {
	ctx, actor := getCaller(ctx)
	conversation, err := h.Messaging.MarkRead(ctx, actor, request.ID, request.Body.Sequence)
	return MarkConversationRead200JSONResponse(conversation), err
}

// ListMessages implements GET /conversations/{id}/messages.
func (h MessagingHandlers) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	messages, err := h.Messaging.ListMessages(ctx, actor, request.ID, request.Params)
	return ListMessages200JSONResponse(messages), err
}

// SendMessage implements POST /messages.
func (h MessagingHandlers) SendMessage(ctx context.Context, request SendMessageRequestObject) (SendMessageResponseObject, error) {
	ctx, actor := getCaller(ctx)
	message, isCreated, err := h.Messaging.SendMessage(ctx, actor, *request.Body)
	if isCreated {
		return SendMessage201JSONResponse(message), err
	}
	return SendMessage200JSONResponse(message), err
}

// UploadMessagePhoto implements POST /conversations/{id}/photos.
func (h MessagingHandlers) UploadMessagePhoto(ctx context.Context, request UploadMessagePhotoRequestObject) (UploadMessagePhotoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	photo, err := h.Messaging.UploadPhoto(ctx, actor, request.ID, request.Body)
	return UploadMessagePhoto201JSONResponse(photo), err
}

// GetMessagePhoto implements GET /message-photos/{id}.
func (h MessagingHandlers) GetMessagePhoto(ctx context.Context, request GetMessagePhotoRequestObject) (GetMessagePhotoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	reader, err := h.Messaging.OpenPhoto(ctx, actor, request.ID, request.Params.Size)
	if err != nil {
		return nil, err
	}
	return GetMessagePhoto200ImageJpegResponse{Body: reader, ContentLength: reader.Size()}, nil
}

// ListBlockedUsers implements GET /blocks.
func (h MessagingHandlers) ListBlockedUsers(ctx context.Context, request ListBlockedUsersRequestObject) (ListBlockedUsersResponseObject, error) {
	ctx, actor := getCaller(ctx)
	users, err := h.Messaging.ListBlockedUsers(ctx, actor, request.Params)
	return ListBlockedUsers200JSONResponse(users), err
}

// BlockUser implements POST /blocks.
func (h MessagingHandlers) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return BlockUser204Response{}, h.Messaging.BlockUser(ctx, actor, *request.Body)
}

// UnblockUser implements DELETE /blocks/{id}.
func (h MessagingHandlers) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return UnblockUser204Response{}, h.Messaging.UnblockUser(ctx, actor, request.ID)
}
