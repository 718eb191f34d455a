package httpapi

// MessagingHandlers serves the directory, conversations and moderation.
type MessagingHandlers struct{}
