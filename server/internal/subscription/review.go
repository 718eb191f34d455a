package subscription

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/page"
	"fulmara/internal/plan"
)

// ListOrders returns every holder's orders to a platform admin.
func (s *Service) ListOrders(ctx context.Context, actor model.User, params api.ListOrdersParams) (api.OrderPage, error) {
	if err := access.RequirePlatformAdmin(actor); err != nil {
		return api.OrderPage{}, err
	}
	request, err := page.Parse[int64](params.Limit, params.Cursor)
	if err != nil {
		return api.OrderPage{}, err
	}
	query := s.DB.WithContext(ctx).Limit(request.QueryLimit())
	if params.State != nil {
		query = query.Where("state = ?", *params.State)
	}
	if request.After != nil {
		query = query.Where("number < ?", *request.After)
	}
	orders, err := findOrders(query)
	if err != nil {
		return api.OrderPage{}, err
	}
	orders, nextCursor := page.Trim(request, orders, func(order api.Order) int64 { return order.Number })
	return api.OrderPage{Items: orders, NextCursor: nextCursor}, nil
}

// ActivateOrder gives a pending order's plan to its holder.
func (s *Service) ActivateOrder(ctx context.Context, actor model.User, orderID uuid.UUID) (api.Order, error) {
	return s.decideOrder(ctx, actor, orderID, s.applyOrder)
}

// DeclineOrder closes a pending order and leaves the plan as it is.
func (s *Service) DeclineOrder(ctx context.Context, actor model.User, orderID uuid.UUID, reason string) (api.Order, error) {
	return s.decideOrder(ctx, actor, orderID, func(tx *gorm.DB, order model.Order) error {
		columns := s.getClosingColumns(api.OrderStateDeclined)
		columns["decline_reason"] = strings.TrimSpace(reason)
		return tx.Model(&order).Updates(columns).Error
	})
}

func (s *Service) decideOrder(ctx context.Context, actor model.User, orderID uuid.UUID, decide func(*gorm.DB, model.Order) error) (decided api.Order, err error) {
	if err := access.RequirePlatformAdmin(actor); err != nil {
		return api.Order{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		order, err := lockPendingOrder(tx, orderID)
		if err != nil {
			return err
		}
		if err := decide(tx, order); err != nil {
			return err
		}
		if decided, err = loadOrder(tx, orderID); err != nil {
			return err
		}
		return s.notifyDecision(tx, order.HolderID, decided)
	})
	return decided, err
}

func lockPendingOrder(tx *gorm.DB, orderID uuid.UUID) (model.Order, error) {
	var order model.Order
	if err := tx.Select("holder_id").Take(&order, "id = ?", orderID).Error; err != nil {
		return order, fmt.Errorf("load holder of order %s: %w", orderID, err)
	}
	if err := plan.LockHolder(tx, order.HolderID); err != nil {
		return order, err
	}
	return loadPendingOrder(tx, orderID, order.HolderID)
}
