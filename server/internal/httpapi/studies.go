package httpapi

// StudyHandlers serves studies.
type StudyHandlers struct{}
