package alert

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/alerting"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/email"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/outbox"
	"fulmara/internal/push"
	"fulmara/internal/ratelimit"
)

var testAlertRule = ratelimit.Rule{Name: "test_alert", MaxCount: 3, Window: 10 * time.Minute}

// SendTestAlert sends a message on each channel that the actor has on for any kind. It creates no
// alert, so no site's status or history changes.
func (s *Service) SendTestAlert(ctx context.Context, actor model.User) (result api.TestAlertResult, err error) {
	settings, err := s.GetChannels(ctx, actor)
	if err != nil {
		return result, err
	}
	if !settings.IsIncludedInPlan {
		return result, apperror.Forbidden("plan_limit").WithMessage("plan_limit_alerts")
	}
	if err := s.Limiter.ConsumeAttempt(ctx, testAlertRule, actor.ID.String()); err != nil {
		return result, err
	}
	for _, channels := range settings.Channels {
		if channels.IsPushEnabled {
			result.DeviceCount = len(settings.DeviceNames)
		}
		result.IsEmailQueued = result.IsEmailQueued || channels.IsEmailEnabled
	}

	title := locale.Translate(actor.Language, "alert.test_title", nil)
	body := locale.Translate(actor.Language, "alert.test_body", nil)
	return result, s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if result.DeviceCount > 0 {
			message := api.PushMessage{
				ID: uuid.NewString(), Category: api.PushCategoryAlert, Title: title, Body: body, Link: alerting.ListLink,
			}
			if err := outbox.EnqueuePushes(tx, s.Clock.Now(), push.Notification{UserID: actor.ID, Message: message}); err != nil {
				return err
			}
		}
		if !result.IsEmailQueued {
			return nil
		}
		return outbox.EnqueueEmails(tx, s.Clock.Now(), email.Message{
			To: actor.Email, Language: string(actor.Language), Subject: title, Paragraphs: []string{body},
			Footer: locale.Translate(actor.Language, "alert.footer", nil),
		})
	})
}
