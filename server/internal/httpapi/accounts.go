package httpapi

import (
	"fulmara/internal/company"
	"fulmara/internal/invitation"
	"fulmara/internal/sharing"
	"fulmara/internal/subscription"
)

// AccountHandlers serves companies, invitations, site sharing and subscriptions.
type AccountHandlers struct {
	Companies     *company.Service
	Invitations   *invitation.Service
	Sharing       *sharing.Service
	Subscriptions *subscription.Service
}
