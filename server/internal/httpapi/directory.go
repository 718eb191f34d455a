package httpapi

import (
	"context"

	"fulmara/internal/country"
)

// ListCountries implements GET /countries.
func (MessagingHandlers) ListCountries(_ context.Context, request ListCountriesRequestObject) (ListCountriesResponseObject, error) {
	return ListCountries200JSONResponse{Items: country.List(request.Params.Language)}, nil
}

// SearchDirectory implements GET /directory.
func (h MessagingHandlers) SearchDirectory(ctx context.Context, request SearchDirectoryRequestObject) (SearchDirectoryResponseObject, error) {
	entries, err := h.Directory.Search(getRequestContext(ctx), request.Params)
	return SearchDirectory200JSONResponse(entries), err
}

// GetDirectoryEntry implements GET /directory/{id}.
func (h MessagingHandlers) GetDirectoryEntry(ctx context.Context, request GetDirectoryEntryRequestObject) (GetDirectoryEntryResponseObject, error) {
	entry, err := h.Directory.GetEntry(getRequestContext(ctx), request.ID)
	return GetDirectoryEntry200JSONResponse(entry), err
}

// GetCompanyListings implements GET /company/listing.
func (h MessagingHandlers) GetCompanyListings(ctx context.Context, _ GetCompanyListingsRequestObject) (GetCompanyListingsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	listings, err := h.Directory.GetCompanyListings(ctx, actor)
	return GetCompanyListings200JSONResponse(listings), err
}

// SubmitListing implements PUT /company/listing.
func (h MessagingHandlers) SubmitListing(ctx context.Context, request SubmitListingRequestObject) (SubmitListingResponseObject, error) {
	ctx, actor := getCaller(ctx)
	listings, err := h.Directory.SubmitListing(ctx, actor, *request.Body)
	return SubmitListing200JSONResponse(listings), err
}

// WithdrawListing implements DELETE /company/listing.
func (h MessagingHandlers) WithdrawListing(ctx context.Context, _ WithdrawListingRequestObject) (WithdrawListingResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return WithdrawListing204Response{}, h.Directory.WithdrawListing(ctx, actor)
}

// GetListingLogo implements GET /listings/{id}/logo.
func (h MessagingHandlers) GetListingLogo(ctx context.Context, request GetListingLogoRequestObject) (GetListingLogoResponseObject, error) {
	ctx, actor := getCaller(ctx)
	reader, err := h.Directory.OpenLogo(ctx, actor, request.ID)
	if err != nil {
		return nil, err
	}
	return GetListingLogo200ImageJpegResponse{Body: reader, ContentLength: reader.Size()}, nil
}
