package httpapi

import "context"

// ListInvitations implements GET /invitations.
func (h AccountHandlers) ListInvitations(ctx context.Context, request ListInvitationsRequestObject) (ListInvitationsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	invitations, err := h.Invitations.ListInvitations(ctx, actor, request.Params)
	return ListInvitations200JSONResponse(invitations), err
}

// CreateInvitation implements POST /invitations.
func (h AccountHandlers) CreateInvitation(ctx context.Context, request CreateInvitationRequestObject) (CreateInvitationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	invitation, isRepeat, err := h.Invitations.CreateInvitation(ctx, actor, *request.Body)
	if isRepeat {
		return CreateInvitation200JSONResponse(invitation), err
	}
	return CreateInvitation201JSONResponse(invitation), err
}

// PreviewInvitation implements POST /invitations/preview.
func (h AccountHandlers) PreviewInvitation(ctx context.Context, request PreviewInvitationRequestObject) (PreviewInvitationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	summary, err := h.Invitations.PreviewInvitation(ctx, actor, request.Body.Code)
	return PreviewInvitation200JSONResponse(summary), err
}

// AcceptInvitation implements POST /invitations/accept.
func (h AccountHandlers) AcceptInvitation(ctx context.Context, request AcceptInvitationRequestObject) (AcceptInvitationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	summary, err := h.Invitations.AcceptInvitation(ctx, actor, request.Body.Code)
	return AcceptInvitation200JSONResponse(summary), err
}

// CancelInvitation implements DELETE /invitations/{id}.
func (h AccountHandlers) CancelInvitation(ctx context.Context, request CancelInvitationRequestObject) (CancelInvitationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return CancelInvitation204Response{}, h.Invitations.CancelInvitation(ctx, actor, request.ID)
}

// ResendInvitation implements POST /invitations/{id}/resend.
func (h AccountHandlers) ResendInvitation(ctx context.Context, request ResendInvitationRequestObject) (ResendInvitationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	invitation, err := h.Invitations.ResendInvitation(ctx, actor, request.ID)
	return ResendInvitation200JSONResponse(invitation), err
}
