package httpapi

import (
	"context"

	"fulmara/internal/study"
)

// StudyHandlers serves studies.
type StudyHandlers struct {
	Studies *study.Service
}

// PreviewStudy implements POST /studies/preview.
func (h StudyHandlers) PreviewStudy(ctx context.Context, request PreviewStudyRequestObject) (PreviewStudyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	calculation, err := h.Studies.PreviewStudy(ctx, actor, *request.Body)
	return PreviewStudy200JSONResponse(calculation), err
}

// ListStudies implements GET /studies.
func (h StudyHandlers) ListStudies(ctx context.Context, request ListStudiesRequestObject) (ListStudiesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	studies, err := h.Studies.ListStudies(ctx, actor, request.Params)
	return ListStudies200JSONResponse(studies), err
}

// CreateStudy implements POST /studies.
func (h StudyHandlers) CreateStudy(ctx context.Context, request CreateStudyRequestObject) (CreateStudyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	created, isRepeat, err := h.Studies.CreateStudy(ctx, actor, *request.Body)
	if isRepeat {
		return CreateStudy200JSONResponse(created), err
	}
	return CreateStudy201JSONResponse(created), err
}

// GetStudy implements GET /studies/{id}.
func (h StudyHandlers) GetStudy(ctx context.Context, request GetStudyRequestObject) (GetStudyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	found, err := h.Studies.GetStudy(ctx, actor, request.ID)
	return GetStudy200JSONResponse(found), err
}

// DeleteStudy implements DELETE /studies/{id}.
func (h StudyHandlers) DeleteStudy(ctx context.Context, request DeleteStudyRequestObject) (DeleteStudyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteStudy204Response{}, h.Studies.DeleteStudy(ctx, actor, request.ID)
}
