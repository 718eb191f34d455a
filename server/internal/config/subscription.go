package config

import (
	"fmt"

	"golang.org/x/text/currency"

	"fulmara/internal/api"
)

// Subscription holds the plans' prices.
type Subscription struct {
	// MonthlyPrices is written as "customer:9,pro_solo:39.90". A plan without one is priced on request.
	MonthlyPrices map[api.PlanID]float64 `env:"PLAN_PRICES"`
	Currency      string                 `env:"PLAN_CURRENCY" envDefault:"EUR"`
}

// Validate refuses a price list that the Subscription screen could not show.
func (s Subscription) Validate() error {
	for planID, price := range s.MonthlyPrices {
		isPaidPlan := planID.Valid() && planID != api.PlanIDFree
		if !isPaidPlan || price <= 0 {
			return fmt.Errorf("PLAN_PRICES has %s:%v, but takes only paid plans and positive prices", planID, price)
		}
	}
	if _, err := currency.ParseISO(s.Currency); err != nil {
		return fmt.Errorf("PLAN_CURRENCY %q is not an ISO 4217 code: %w", s.Currency, err)
	}
	return nil
}
