package httpapi

// AccountHandlers serves companies, site sharing, subscriptions and account settings.
type AccountHandlers struct{}
