package httpapi

// ReportHandlers serves reports and documents.
type ReportHandlers struct{}
