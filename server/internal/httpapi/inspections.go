package httpapi

import (
	"context"

	"fulmara/internal/inspection"
)

// GetInspectionRules implements GET /inspection-rules.
func (FieldworkHandlers) GetInspectionRules(context.Context, GetInspectionRulesRequestObject) (GetInspectionRulesResponseObject, error) {
	return GetInspectionRules200JSONResponse(inspection.GetRules()), nil
}

// ListInspections implements GET /inspections.
func (h FieldworkHandlers) ListInspections(ctx context.Context, request ListInspectionsRequestObject) (ListInspectionsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	inspections, err := h.Inspections.ListInspections(ctx, actor, request.Params)
	return ListInspections200JSONResponse(inspections), err
}

// CreateInspection implements POST /inspections.
func (h FieldworkHandlers) CreateInspection(ctx context.Context, request CreateInspectionRequestObject) (CreateInspectionResponseObject, error) {
	ctx, actor := getCaller(ctx)
	inspection, isRepeat, err := h.Inspections.CreateInspection(ctx, actor, *request.Body)
	if isRepeat {
		return CreateInspection200JSONResponse(inspection), err
	}
	return CreateInspection201JSONResponse(inspection), err
}

// GetInspection implements GET /inspections/{id}.
func (h FieldworkHandlers) GetInspection(ctx context.Context, request GetInspectionRequestObject) (GetInspectionResponseObject, error) {
	ctx, actor := getCaller(ctx)
	inspection, err := h.Inspections.GetInspection(ctx, actor, request.ID)
	return GetInspection200JSONResponse(inspection), err
}

// UpdateInspection implements PUT /inspections/{id}.
func (h FieldworkHandlers) UpdateInspection(ctx context.Context, request UpdateInspectionRequestObject) (UpdateInspectionResponseObject, error) {
	ctx, actor := getCaller(ctx)
	inspection, err := h.Inspections.UpdateInspection(ctx, actor, request.ID, request.Params.IdempotencyKey, *request.Body)
	return UpdateInspection200JSONResponse(inspection), err
}

// DeleteInspection implements DELETE /inspections/{id}.
func (h FieldworkHandlers) DeleteInspection(ctx context.Context, request DeleteInspectionRequestObject) (DeleteInspectionResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteInspection204Response{}, h.Inspections.DeleteDraft(ctx, actor, request.ID)
}
