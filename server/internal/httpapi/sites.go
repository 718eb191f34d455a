package httpapi

import (
	"context"

	"fulmara/internal/site"
)

// SiteHandlers serves sites and geocoding.
type SiteHandlers struct {
	Sites *site.Service
}

// ListSites implements GET /sites.
func (h SiteHandlers) ListSites(ctx context.Context, request ListSitesRequestObject) (ListSitesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	sites, err := h.Sites.ListSites(ctx, actor, request.Params)
	return ListSites200JSONResponse(sites), err
}

// CreateSite implements POST /sites.
func (h SiteHandlers) CreateSite(ctx context.Context, request CreateSiteRequestObject) (CreateSiteResponseObject, error) {
	ctx, actor := getCaller(ctx)
	site, isRepeat, err := h.Sites.CreateSite(ctx, actor, *request.Body)
	if isRepeat {
		return CreateSite200JSONResponse(site), err
	}
	return CreateSite201JSONResponse(site), err
}

// GetSite implements GET /sites/{id}.
func (h SiteHandlers) GetSite(ctx context.Context, request GetSiteRequestObject) (GetSiteResponseObject, error) {
	ctx, actor := getCaller(ctx)
	site, err := h.Sites.GetSite(ctx, actor, request.ID)
	return GetSite200JSONResponse(site), err
}

// UpdateSite implements PUT /sites/{id}.
func (h SiteHandlers) UpdateSite(ctx context.Context, request UpdateSiteRequestObject) (UpdateSiteResponseObject, error) {
	ctx, actor := getCaller(ctx)
	site, err := h.Sites.UpdateSite(ctx, actor, request.ID, request.Params.IdempotencyKey, *request.Body)
	return UpdateSite200JSONResponse(site), err
}

// GeocodeAddress implements GET /geocode.
func (SiteHandlers) GeocodeAddress(ctx context.Context, request GeocodeAddressRequestObject) (GeocodeAddressResponseObject, error) {
	_, actor := getCaller(ctx)
	return GeocodeAddress200JSONResponse{Items: site.ListLocalities(request.Params.Address, actor.Language)}, nil
}
