package httpapi

import (
	"context"

	"fulmara/internal/alert"
	"fulmara/internal/strike"
)

// AlertHandlers serves strike ingest and alerts.
type AlertHandlers struct {
	Alerts   *alert.Service
	Ingester strike.Ingester
}

// ListAlerts implements GET /alerts.
func (h AlertHandlers) ListAlerts(ctx context.Context, request ListAlertsRequestObject) (ListAlertsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	alerts, err := h.Alerts.ListAlerts(ctx, actor, request.Params)
	return ListAlerts200JSONResponse(alerts), err
}

// GetAlert implements GET /alerts/{id}.
func (h AlertHandlers) GetAlert(ctx context.Context, request GetAlertRequestObject) (GetAlertResponseObject, error) {
	ctx, actor := getCaller(ctx)
	result, err := h.Alerts.GetAlert(ctx, actor, request.ID)
	return GetAlert200JSONResponse(result), err
}

// MarkAlertRead implements POST /alerts/{id}/read.
func (h AlertHandlers) MarkAlertRead(ctx context.Context, request MarkAlertReadRequestObject) (MarkAlertReadResponseObject, error) {
	ctx, actor := getCaller(ctx)
	result, err := h.Alerts.MarkAlertRead(ctx, actor, request.ID)
	return MarkAlertRead200JSONResponse(result), err
}

// GetUnreadAlerts implements GET /unread-alerts.
func (h AlertHandlers) GetUnreadAlerts(ctx context.Context, _ GetUnreadAlertsRequestObject) (GetUnreadAlertsResponseObject, error) {
	ctx, actor := getCaller(ctx)
	unread, err := h.Alerts.SummarizeUnreadAlerts(ctx, actor)
	return GetUnreadAlerts200JSONResponse(unread), err
}

// MarkAlertsRead implements POST /unread-alerts/read.
func (h AlertHandlers) MarkAlertsRead(ctx context.Context, request MarkAlertsReadRequestObject) (MarkAlertsReadResponseObject, error) {
	ctx, actor := getCaller(ctx)
	return MarkAlertsRead204Response{}, h.Alerts.MarkAlertsRead(ctx, actor, request.Body.LastSequence)
}
