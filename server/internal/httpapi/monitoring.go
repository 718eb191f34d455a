package httpapi

import (
	"context"

	"fulmara/internal/geo"
	"fulmara/internal/monitoring"
	"fulmara/internal/sensor"
)

// MonitoringHandlers serves sources, forecasts and sensors.
type MonitoringHandlers struct {
	Monitoring *monitoring.Service
	Sensors    *sensor.Service
}

// GetSiteMonitoring implements GET /sites/{id}/monitoring.
func (h MonitoringHandlers) GetSiteMonitoring(ctx context.Context, request GetSiteMonitoringRequestObject) (GetSiteMonitoringResponseObject, error) {
	ctx, actor := getCaller(ctx)
	result, err := h.Monitoring.GetSiteMonitoring(ctx, actor, request.ID)
	return GetSiteMonitoring200JSONResponse(result), err
}

// GetSources implements GET /sources.
func (h MonitoringHandlers) GetSources(ctx context.Context, _ GetSourcesRequestObject) (GetSourcesResponseObject, error) {
	sources, err := h.Monitoring.GetSources(getRequestContext(ctx))
	return GetSources200JSONResponse(sources), err
}

// GetForecastOverlay implements GET /forecast-overlay.
func (h MonitoringHandlers) GetForecastOverlay(ctx context.Context, request GetForecastOverlayRequestObject) (GetForecastOverlayResponseObject, error) {
	ctx, actor := getCaller(ctx)
	overlay, err := h.Monitoring.GetForecastOverlay(ctx, actor, geo.Area(request.Params))
	return GetForecastOverlay200JSONResponse(overlay), err
}

// ListStormChecks implements GET /storm-checks.
func (h MonitoringHandlers) ListStormChecks(ctx context.Context, request ListStormChecksRequestObject) (ListStormChecksResponseObject, error) {
	ctx, actor := getCaller(ctx)
	checks, err := h.Monitoring.ListStormChecks(ctx, actor, request.Params)
	return ListStormChecks200JSONResponse(checks), err
}

// GetSourceHealth implements GET /admin/source-health.
func (h MonitoringHandlers) GetSourceHealth(ctx context.Context, _ GetSourceHealthRequestObject) (GetSourceHealthResponseObject, error) {
	report, err := h.Monitoring.GetSourceHealth(getRequestContext(ctx))
	return GetSourceHealth200JSONResponse(report), err
}
