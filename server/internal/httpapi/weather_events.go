package httpapi

import "context"

// IngestWeatherEvents implements POST /ingest/weather-events.
func (h AlertHandlers) IngestWeatherEvents(ctx context.Context, request IngestWeatherEventsRequestObject) (IngestWeatherEventsResponseObject, error) {
	result, err := h.Ingester.IngestRequest(getRequestContext(ctx), *request.Body)
	return IngestWeatherEvents200JSONResponse(result), err
}

// GetStrikeOverlay implements GET /strike-overlay.
func (h AlertHandlers) GetStrikeOverlay(ctx context.Context, request GetStrikeOverlayRequestObject) (GetStrikeOverlayResponseObject, error) {
	overlay, err := h.Alerts.GetStrikeOverlay(getRequestContext(ctx), request.Params)
	return GetStrikeOverlay200JSONResponse(overlay), err
}

// GetRecentStrikes implements GET /sites/{id}/recent-strikes.
func (h AlertHandlers) GetRecentStrikes(ctx context.Context, request GetRecentStrikesRequestObject) (GetRecentStrikesResponseObject, error) {
	ctx, actor := getCaller(ctx)
	strikes, err := h.Alerts.GetRecentStrikes(ctx, actor, request.ID)
	return GetRecentStrikes200JSONResponse(strikes), err
}

// ListStrikeDays implements GET /sites/{id}/strike-days.
func (h AlertHandlers) ListStrikeDays(ctx context.Context, request ListStrikeDaysRequestObject) (ListStrikeDaysResponseObject, error) {
	ctx, actor := getCaller(ctx)
	days, err := h.Alerts.ListStrikeDays(ctx, actor, request.ID, request.Params)
	return ListStrikeDays200JSONResponse(days), err
}

// ListSiteEvents implements GET /sites/{id}/events.
func (h AlertHandlers) ListSiteEvents(ctx context.Context, request ListSiteEventsRequestObject) (ListSiteEventsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	events, err := h.Alerts.ListSiteEvents(ctx, actor, request.ID, request.Params)
	return ListSiteEvents200JSONResponse(events), err
}
