package httpapi

import "context"

// ListInstallations implements GET /installations.
func (h FieldworkHandlers) ListInstallations(ctx context.Context, request ListInstallationsRequestObject) (ListInstallationsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	installations, err := h.Installations.ListInstallations(ctx, actor, request.Params)
	return ListInstallations200JSONResponse(installations), err
}

// CreateInstallation implements POST /installations.
func (h FieldworkHandlers) CreateInstallation(ctx context.Context, request CreateInstallationRequestObject) (CreateInstallationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	installation, isRepeat, err := h.Installations.CreateInstallation(ctx, actor, *request.Body)
	if isRepeat {
		return CreateInstallation200JSONResponse(installation), err
	}
	return CreateInstallation201JSONResponse(installation), err
}

// GetInstallation implements GET /installations/{id}.
func (h FieldworkHandlers) GetInstallation(ctx context.Context, request GetInstallationRequestObject) (GetInstallationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	installation, err := h.Installations.GetInstallation(ctx, actor, request.ID)
	return GetInstallation200JSONResponse(installation), err
}

// UpdateInstallation implements PUT /installations/{id}.
func (h FieldworkHandlers) UpdateInstallation(ctx context.Context, request UpdateInstallationRequestObject) (UpdateInstallationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	installation, err := h.Installations.UpdateInstallation(ctx, actor, request.ID, request.Params.IdempotencyKey, *request.Body)
	return UpdateInstallation200JSONResponse(installation), err
}

// DeleteInstallation implements DELETE /installations/{id}.
func (h FieldworkHandlers) DeleteInstallation(ctx context.Context, request DeleteInstallationRequestObject) (DeleteInstallationResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteInstallation204Response{}, h.Installations.DeleteInstallation(ctx, actor, request.ID)
}

// GetInstallationHistory implements GET /installations/{id}/history.
func (h FieldworkHandlers) GetInstallationHistory(ctx context.Context, request GetInstallationHistoryRequestObject) (GetInstallationHistoryResponseObject, error) {
	ctx, actor := getCaller(ctx)
	history, err := h.Installations.GetHistory(ctx, actor, request.ID)
	return GetInstallationHistory200JSONResponse(history), err
}
