package invitation

import (
	"gorm.io/gorm"

	"fulmara/internal/email"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/outbox"
)

func (s *Service) enqueueEmail(tx *gorm.DB, inviter model.User, invitation model.Invitation, code string) error {
	summary, err := loadSummary(tx, invitation)
	if err != nil {
		return err
	}
	params := locale.Params{
		"Inviter":      inviter.DisplayName,
		"InviterEmail": inviter.Email,
		"Target":       summary.TargetName,
		"Email":        invitation.Email,
		"DayCount":     validityDayCount,
	}
	translate := func(id string) string { return locale.Translate(invitation.Language, "invitation."+id, params) }
	return outbox.EnqueueEmails(tx, s.Clock.Now(), email.Message{
		To:         invitation.Email,
		Language:   string(invitation.Language),
		Subject:    translate("subject"),
		Paragraphs: []string{translate("kind." + string(invitation.Kind)), translate("instructions")},
		Code:       code,
		Action:     &email.Link{Label: translate("action"), URL: "fulmara://invitations/" + code},
		Footer:     translate("footer"),
	})
}
