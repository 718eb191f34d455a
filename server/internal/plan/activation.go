package plan

// OrderActivation decides when an order for a plan takes effect.
type OrderActivation interface {
	// IsImmediate reports whether a new order takes effect without a platform admin's decision.
	IsImmediate() bool
}

// ManualActivation leaves each order to a platform admin, who activates it once it is paid.
type ManualActivation struct{}

// IsImmediate implements OrderActivation.
func (ManualActivation) IsImmediate() bool { return false }
