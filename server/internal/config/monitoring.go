package config

// Monitoring holds the settings of the lightning and forecast sources.
type Monitoring struct{}
