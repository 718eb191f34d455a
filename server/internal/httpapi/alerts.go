package httpapi

// AlertHandlers serves strike ingest and alerts.
type AlertHandlers struct{}
