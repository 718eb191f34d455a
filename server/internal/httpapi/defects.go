package httpapi

import (
	"context"

	"fulmara/internal/api"
	"fulmara/internal/optional"
)

// ListDefects implements GET /defects.
func (h FieldworkHandlers) ListDefects(ctx context.Context, request ListDefectsRequestObject) (ListDefectsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	defects, err := h.Defects.ListDefects(ctx, actor, request.Params)
	return ListDefects200JSONResponse(defects), err
}

// GetDefect implements GET /defects/{id}.
func (h FieldworkHandlers) GetDefect(ctx context.Context, request GetDefectRequestObject) (GetDefectResponseObject, error) {
	ctx, actor := getCaller(ctx)
	defect, err := h.Defects.GetDefect(ctx, actor, request.ID)
	return GetDefect200JSONResponse(defect), err
}

// UpdateDefect implements PUT /defects/{id}.
func (h FieldworkHandlers) UpdateDefect(ctx context.Context, request UpdateDefectRequestObject) (UpdateDefectResponseObject, error) {
	ctx, actor := getCaller(ctx)
	defect, err := h.Defects.UpdateDefect(ctx, actor, request.ID, request.Params.IdempotencyKey, *request.Body)
	return UpdateDefect200JSONResponse(defect), err
}

// FixDefect implements POST /defects/{id}/fix.
func (h FieldworkHandlers) FixDefect(ctx context.Context, request FixDefectRequestObject) (FixDefectResponseObject, error) {
	ctx, actor := getCaller(ctx)
	defect, err := h.Defects.FixDefect(ctx, actor, request.ID, request.Params.IdempotencyKey, optional.GetOr(request.Body, api.DefectFixInput{}))
	return FixDefect200JSONResponse(defect), err
}

// ListAssignees implements GET /sites/{id}/assignees.
func (h FieldworkHandlers) ListAssignees(ctx context.Context, request ListAssigneesRequestObject) (ListAssigneesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	assignees, err := h.Defects.ListAssignees(ctx, actor, request.ID, request.Params)
	return ListAssignees200JSONResponse(assignees), err
}
