package httpapi

// MonitoringHandlers serves sources, forecasts and sensors.
type MonitoringHandlers struct{}
