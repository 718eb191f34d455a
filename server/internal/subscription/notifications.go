package subscription

import (
	"cmp"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/locale"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/notice"
)

// publishPlanChange also notifies the readers of the holder's sites, which can become read-only or writable.
func publishPlanChange(tx *gorm.DB, order model.Order) error {
	holderID := *cmp.Or(order.CompanyID, order.UserID)
	var siteIDs []uuid.UUID
	if err := tx.Model(&model.Site{}).Where("plan_holder_id = ?", holderID).Pluck("id", &siteIDs).Error; err != nil {
		return fmt.Errorf("list sites of holder %s: %w", holderID, err)
	}
	if err := event.PublishSiteChanges(tx, siteIDs...); err != nil {
		return err
	}
	if order.CompanyID != nil {
		return membership.PublishToMembers(tx, holderID)
	}
	return event.PublishToUsers(tx, event.UserChanged, holderID)
}

func (s *Service) notifyOrderFiled(tx *gorm.DB, buyer model.User, orderID uuid.UUID) error {
	order, err := loadOrder(tx, orderID)
	if err != nil {
		return err
	}
	var platformAdmins []model.User
	if err := tx.Find(&platformAdmins, "role = 'platform_admin' AND deleted_at IS NULL").Error; err != nil {
		return fmt.Errorf("list platform admins: %w", err)
	}
	if err := s.sendOrderNotice(tx, "order_awaiting_review", order, platformAdmins...); err != nil {
		return err
	}
	return s.sendOrderNotice(tx, "order_received", order, buyer)
}

func (s *Service) notifyDecision(tx *gorm.DB, holderID uuid.UUID, order api.Order) error {
	var planManagers []model.User
	if err := tx.Find(&planManagers, "id = ? OR administered_company_id = ?", holderID, holderID).Error; err != nil {
		return fmt.Errorf("list plan managers of holder %s: %w", holderID, err)
	}
	return s.sendOrderNotice(tx, "order_"+string(order.State), order, planManagers...)
}

func (s *Service) sendOrderNotice(tx *gorm.DB, name string, order api.Order, recipients ...model.User) error {
	for _, recipient := range recipients {
		params := locale.Params{
			"Number": order.Number,
			"Holder": order.HolderName,
			"Plan":   locale.Translate(recipient.Language, "plan."+string(order.PlanID), nil),
			"Reason": order.DeclineReason,
		}
		if err := notice.Enqueue(tx, s.Clock.Now(), name, params, recipient); err != nil {
			return err
		}
	}
	return nil
}
