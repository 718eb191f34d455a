package httpapi

// FieldworkHandlers serves installations, inspections, defects and photos.
type FieldworkHandlers struct{}
