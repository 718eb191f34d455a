package httpapi

import (
	"bytes"
	"context"

	"fulmara/internal/picture"
)

// GetOwnCompany implements GET /company.
func (h AccountHandlers) GetOwnCompany(ctx context.Context, _ GetOwnCompanyRequestObject) (GetOwnCompanyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	company, err := h.Companies.GetOwnCompany(ctx, actor)
	return GetOwnCompany200JSONResponse(company), err
}

// GetCompany implements GET /companies/{id}.
func (h AccountHandlers) GetCompany(ctx context.Context, request GetCompanyRequestObject) (GetCompanyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	company, err := h.Companies.GetCompany(ctx, actor, request.ID)
	return GetCompany200JSONResponse(company), err
}

// CreateCompany implements POST /company.
func (h AccountHandlers) CreateCompany(ctx context.Context, request CreateCompanyRequestObject) (CreateCompanyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	company, err := h.Companies.CreateCompany(ctx, actor, *request.Body)
	return CreateCompany201JSONResponse(company), err
}

// UpdateCompany implements PUT /company.
func (h AccountHandlers) UpdateCompany(ctx context.Context, request UpdateCompanyRequestObject) (UpdateCompanyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	company, err := h.Companies.UpdateCompany(ctx, actor, request.Params.IdempotencyKey, *request.Body)
	return UpdateCompany200JSONResponse(company), err
}

// DeleteCompany implements DELETE /company.
func (h AccountHandlers) DeleteCompany(ctx context.Context, request DeleteCompanyRequestObject) (DeleteCompanyResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return DeleteCompany204Response{}, h.Companies.DeleteCompany(ctx, actor, request.Body.Password)
}

// UploadCompanyLogo implements PUT /company/logo.
func (h AccountHandlers) UploadCompanyLogo(ctx context.Context, request UploadCompanyLogoRequestObject) (UploadCompanyLogoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	upload, err := picture.ReadUpload(request.Body)
	if err != nil {
		return nil, err
	}
	company, err := h.Companies.UploadLogo(ctx, actor, upload)
	return UploadCompanyLogo200JSONResponse(company), err
}

// DeleteCompanyLogo implements DELETE /company/logo.
func (h AccountHandlers) DeleteCompanyLogo(ctx context.Context, _ DeleteCompanyLogoRequestObject) (DeleteCompanyLogoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	company, err := h.Companies.DeleteLogo(ctx, actor)
	return DeleteCompanyLogo200JSONResponse(company), err
}

// GetCompanyLogo implements GET /companies/{id}/logo.
func (h AccountHandlers) GetCompanyLogo(ctx context.Context, request GetCompanyLogoRequestObject) (GetCompanyLogoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	logo, err := h.Companies.ReadLogo(ctx, actor, request.ID)
	return GetCompanyLogo200ImageJpegResponse{Body: bytes.NewReader(logo), ContentLength: int64(len(logo))}, err
}
