package alert

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

// ListAlerts returns a page of the actor's alerts, newest first. Sequences follow commit order, so
// no alert can later appear between two that a client has read.
func (s *Service) ListAlerts(ctx context.Context, actor model.User, params api.ListAlertsParams) (api.AlertPage, error) {
	request, err := page.Parse[int64](params.Limit, params.Cursor)
	if err != nil {
		return api.AlertPage{}, err
	}
	db := s.DB.WithContext(ctx)
	query := alerting.QueryUserAlerts(db, actor).Order("sequence DESC").Limit(request.QueryLimit())
	if params.SiteID != nil {
		if _, err := access.RequireSite(db, actor, *params.SiteID, access.Read); err != nil {
			return api.AlertPage{}, err
		}
		query = query.Where("site_events.site_id = ?", *params.SiteID)
	}
	if params.Kind != nil {
		query = query.Where("alerts.kind = ?", *params.Kind)
	}
	if request.After != nil {
		query = query.Where("sequence < ?", *request.After)
	}
	alerts, err := alerting.LoadDetailedAlerts(query)
	if err != nil {
		return api.AlertPage{}, err
	}
	alerts, nextCursor := page.Trim(request, alerts, func(alert alerting.DetailedAlert) int64 { return alert.Sequence })
	items := make([]api.Alert, len(alerts))
	for index, alert := range alerts {
		items[index] = alert.ToAPI()
	}
	return api.AlertPage{Items: items, NextCursor: nextCursor}, nil
}

// GetAlert returns one of the actor's alerts.
func (s *Service) GetAlert(ctx context.Context, actor model.User, alertID uuid.UUID) (api.Alert, error) {
	return loadAlert(s.DB.WithContext(ctx), actor, alertID)
}

func loadAlert(tx *gorm.DB, actor model.User, alertID uuid.UUID) (api.Alert, error) {
	alerts, err := alerting.LoadDetailedAlerts(alerting.QueryUserAlerts(tx, actor).Where("alerts.id = ?", alertID))
	if err != nil {
		return api.Alert{}, err
	}
	if len(alerts) == 0 {
		return api.Alert{}, apperror.NotFound()
	}
	return alerts[0].ToAPI(), nil
}
