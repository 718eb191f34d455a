package alert

import (
	"context"
	"fmt"

	"gorm.io/gorm/clause"

	"fulmara/internal/access"
	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/push"
)

var alertKinds = []api.AlertKind{api.AlertKindStrike, api.AlertKindStorm, api.AlertKindSensorFault, api.AlertKindDue}

// GetChannels returns where the actor's alerts go.
func (s *Service) GetChannels(ctx context.Context, actor model.User) (settings api.AlertChannelSettings, err error) {
	db := s.DB.WithContext(ctx)
	var choices []model.AlertChannel
	if err := db.Find(&choices, "user_id = ?", actor.ID).Error; err != nil {
		return settings, fmt.Errorf("load alert channels of user %s: %w", actor.ID, err)
	}
	for _, kind := range alertKinds {
		settings.Channels = append(settings.Channels, alerting.GetChannels(choices, kind))
	}

	siteHolderIDs := db.Table("sites").Select("plan_holder_id").Scopes(access.ScopeToSites(actor, "sites.id"))
	err = db.Raw(`
		SELECT EXISTS (SELECT FROM plan_holders WHERE plan_id IN @plan_ids AND id = @holder_id)
			OR EXISTS (SELECT FROM plan_holders WHERE plan_id IN @plan_ids AND id IN (@site_holder_ids))`,
		map[string]any{"plan_ids": alerting.ListDeliveringPlanIDs(), "holder_id": plan.GetHolderID(actor), "site_holder_ids": siteHolderIDs},
	).Scan(&settings.IsIncludedInPlan).Error
	if err != nil {
		return settings, fmt.Errorf("load the plans that apply to user %s: %w", actor.ID, err)
	}
	settings.DeviceNames, err = push.ListDeviceNames(db, actor.ID)
	return settings, err
}

// UpdateChannels sets the actor's channels for one kind of alert.
func (s *Service) UpdateChannels(ctx context.Context, actor model.User, input api.AlertChannels) (api.AlertChannelSettings, error) {
	choice := model.AlertChannel{
		UserID: actor.ID, Kind: input.Kind, IsPushEnabled: input.IsPushEnabled, IsEmailEnabled: input.IsEmailEnabled,
	}
	if err := s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&choice).Error; err != nil {
		return api.AlertChannelSettings{}, fmt.Errorf("save %s channels of user %s: %w", input.Kind, actor.ID, err)
	}
	return s.GetChannels(ctx, actor)
}
