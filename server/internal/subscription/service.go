// Package subscription shows a plan's use and takes orders for plans.
package subscription

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/clock"
	"fulmara/internal/model"
	"fulmara/internal/plan"
	"fulmara/internal/ratelimit"
)

// Service manages plans and orders.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Limiter    ratelimit.Limiter
	Activation plan.OrderActivation
	// MonthlyPrices has no entry for a plan that is priced on request.
	MonthlyPrices map[api.PlanID]float64
	Currency      string
}

// ListPlanOffers returns the plans with their prices.
func (s *Service) ListPlanOffers() api.PlanOfferList {
	offers := make([]api.PlanOffer, len(plan.All))
	for index, offeredPlan := range plan.All {
		offers[index] = api.PlanOffer{Plan: offeredPlan, Price: s.getPrice(offeredPlan.ID)}
	}
	return api.PlanOfferList{Items: offers}
}

func (s *Service) getPrice(planID api.PlanID) *api.MonthlyPrice {
	amount, hasPrice := s.MonthlyPrices[planID]
	if !hasPrice && planID != api.PlanIDFree {
		return nil
	}
	return &api.MonthlyPrice{Amount: amount, Currency: s.Currency}
}

// GetSubscription returns the plan that applies to the actor, and its use.
func (s *Service) GetSubscription(ctx context.Context, actor model.User) (api.Subscription, error) {
	db, holderID := s.DB.WithContext(ctx), plan.GetHolderID(actor)
	currentPlan, err := plan.Load(db, holderID)
	if err != nil {
		return api.Subscription{}, err
	}
	var use struct{ SiteCount, UserCount int }
	err = db.Raw(`SELECT
		(SELECT count(*) FROM sites WHERE plan_holder_id = @holder) AS site_count,
		(SELECT count(*) FROM users WHERE id = @holder OR company_id = @holder) AS user_count`,
		map[string]any{"holder": holderID}).Scan(&use).Error
	if err != nil {
		return api.Subscription{}, fmt.Errorf("count sites and users of holder %s: %w", holderID, err)
	}
	subscription := api.Subscription{
		Plan:                  currentPlan,
		SiteCount:             use.SiteCount,
		UserCount:             use.UserCount,
		CanManage:             access.CanManagePlan(actor),
		IsActivationImmediate: s.Activation.IsImmediate(),
	}
	if !subscription.CanManage {
		return subscription, nil
	}
	orders, err := findOrders(db.Where("holder_id = ?", holderID).Limit(1))
	if len(orders) > 0 {
		subscription.LatestOrder = &orders[0]
	}
	return subscription, err
}
