package subscription

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/idempotency"
	"fulmara/internal/membership"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/ratelimit"
)

// Each order e-mails the platform admins.
var orderingRule = ratelimit.Rule{Name: "order", MaxCount: 30, Window: time.Hour}

// CreateOrder files an order, which replaces the holder's pending one. The free plan applies at once.
func (s *Service) CreateOrder(ctx context.Context, actor model.User, input api.OrderInput) (order api.Order, isRepeat bool, err error) {
	if err := s.Limiter.ConsumeAttempt(ctx, orderingRule, actor.ID.String()); err != nil {
		return api.Order{}, false, err
	}
	orderID := idempotency.ResolveID(input.ID)
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		buyer, err := lockBuyer(tx, actor)
		if err != nil {
			return err
		}
		if isRepeat, err = idempotency.BeginCreate(tx, buyer, orderID, input); err != nil {
			return err
		}
		if !isRepeat {
			if err := s.fileOrder(tx, buyer, orderID, input.PlanID); err != nil {
				return err
			}
		}
		order, err = loadOrder(tx, orderID)
		return err
	})
	return order, isRepeat, err
}

func (s *Service) fileOrder(tx *gorm.DB, buyer model.User, orderID uuid.UUID, planID api.PlanID) error {
	err := tx.Model(&model.Order{}).Where("holder_id = ? AND state = 'pending'", plan.GetHolderID(buyer)).
		Updates(s.getClosingColumns(api.OrderStateCancelled)).Error
	if err != nil {
		return fmt.Errorf("cancel pending order of user %s: %w", buyer.ID, err)
	}
	order, err := s.buildOrder(tx, buyer, orderID, planID)
	if err != nil {
		return err
	}
	if err := tx.Create(&order).Error; err != nil {
		return fmt.Errorf("create order %s: %w", orderID, err)
	}
	if planID == api.PlanIDFree || s.Activation.IsImmediate() {
		return s.applyOrder(tx, order)
	}
	return s.notifyOrderFiled(tx, buyer, orderID)
}

func (s *Service) buildOrder(tx *gorm.DB, buyer model.User, orderID uuid.UUID, planID api.PlanID) (model.Order, error) {
	order := model.Order{ID: orderID, BuyerID: &buyer.ID, PlanID: planID, State: api.OrderStatePending}
	if price := s.getPrice(planID); price != nil {
		order.MonthlyPrice, order.Currency = &price.Amount, &price.Currency
	}
	if buyer.CompanyID == nil {
		order.UserID, order.HolderName = &buyer.ID, buyer.DisplayName
		return order, nil
	}
	var company model.Company
	if err := tx.Take(&company, "id = ?", buyer.CompanyID).Error; err != nil {
		return order, fmt.Errorf("load company %s: %w", buyer.CompanyID, err)
	}
	order.CompanyID, order.HolderName = &company.ID, company.Name
	return order, nil
}

// applyOrder is the only place that changes a plan. The order's holder is locked.
func (s *Service) applyOrder(tx *gorm.DB, order model.Order) error {
	holder := tx.Model(&model.User{}).Where("id = ?", order.UserID)
	if order.CompanyID != nil {
		holder = tx.Model(&model.Company{}).Where("id = ?", order.CompanyID)
	}
	if err := holder.Update("plan_id", order.PlanID).Error; err != nil {
		return fmt.Errorf("apply plan of order %s: %w", order.ID, err)
	}
	if err := tx.Model(&order).Updates(s.getClosingColumns(api.OrderStateActivated)).Error; err != nil {
		return fmt.Errorf("activate order %s: %w", order.ID, err)
	}
	return publishPlanChange(tx, order)
}

// CancelOrder withdraws a pending order of the actor or their company.
func (s *Service) CancelOrder(ctx context.Context, actor model.User, orderID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		buyer, err := lockBuyer(tx, actor)
		if err != nil {
			return err
		}
		order, err := loadPendingOrder(tx, orderID, plan.GetHolderID(buyer))
		if err != nil {
			return err
		}
		return tx.Model(&order).Updates(s.getClosingColumns(api.OrderStateCancelled)).Error
	})
}

func lockBuyer(tx *gorm.DB, actor model.User) (model.User, error) {
	buyer, err := membership.LockActor(tx, actor)
	if err != nil {
		return buyer, err
	}
	if !access.CanManagePlan(buyer) {
		return buyer, apperror.Forbidden("plan_managed_by_admin")
	}
	return buyer, nil
}

func (s *Service) getClosingColumns(state api.OrderState) map[string]any {
	return map[string]any{"state": state, "closed_at": s.Clock.Now()}
}
