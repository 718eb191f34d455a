package config

// Subscription holds the plans' prices.
type Subscription struct{}
