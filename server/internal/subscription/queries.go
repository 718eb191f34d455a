package subscription

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
)

// findOrders returns the orders that match query, the newest first.
func findOrders(query *gorm.DB) ([]api.Order, error) {
	var rows []struct {
		model.Order
		BuyerName, BuyerEmail *string
	}
	err := query.Table("orders").Select("orders.*, users.display_name AS buyer_name, users.email AS buyer_email").
		Joins("LEFT JOIN users ON users.id = orders.buyer_id AND users.deleted_at IS NULL").
		Order("number DESC").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("find orders: %w", err)
	}
	orders := make([]api.Order, len(rows))
	for index, row := range rows {
		orders[index] = api.Order{
			ID:            row.ID,
			Number:        row.Number,
			PlanID:        row.PlanID,
			State:         row.State,
			HolderName:    row.HolderName,
			BuyerName:     row.BuyerName,
			BuyerEmail:    row.BuyerEmail,
			DeclineReason: row.DeclineReason,
			CreatedAt:     row.CreatedAt,
			ClosedAt:      row.ClosedAt,
		}
		if row.MonthlyPrice != nil {
			orders[index].Price = &api.MonthlyPrice{Amount: *row.MonthlyPrice, Currency: *row.Currency}
		}
	}
	return orders, nil
}

func loadOrder(tx *gorm.DB, orderID uuid.UUID) (api.Order, error) {
	orders, err := findOrders(tx.Where("orders.id = ?", orderID))
	if err != nil {
		return api.Order{}, err
	}
	if len(orders) == 0 {
		return api.Order{}, apperror.NotFound()
	}
	return orders[0], nil
}

func loadPendingOrder(tx *gorm.DB, orderID, holderID uuid.UUID) (model.Order, error) {
	var order model.Order
	if err := tx.Take(&order, "id = ? AND holder_id = ?", orderID, holderID).Error; err != nil {
		return order, fmt.Errorf("load order %s: %w", orderID, err)
	}
	if order.State != api.OrderStatePending {
		return order, apperror.Conflict("order_closed")
	}
	return order, nil
}
