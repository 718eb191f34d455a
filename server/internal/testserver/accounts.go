package testserver

import (
	"net/http"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// SentInvitation is an invitation with the code that its e-mail carried.
type SentInvitation struct {
	api.Invitation
	Code string
}

// Invite sends an invitation to a site or, when siteID is nil, to the user's company.
func (c *Client) Invite(kind api.InvitationKind, email string, siteID *uuid.UUID) SentInvitation {
	c.Server.T.Helper()
	response := c.Post("/invitations", api.InvitationInput{Kind: kind, Email: email, SiteID: siteID})
	invitation := Decode[api.Invitation](response, http.StatusCreated)
	return SentInvitation{Invitation: invitation, Code: c.Server.WaitForCode(invitation.Email)}
}

// WaitForCode returns the code of the next e-mail to address that has one.
func (s *Server) WaitForCode(address string) string {
	s.T.Helper()
	for {
		if code := s.Mail.WaitForMessage(s.T, address).Code; code != "" {
			return code
		}
	}
}

// AcceptInvitation submits an invitation code.
func (c *Client) AcceptInvitation(code string) *Response {
	c.Server.T.Helper()
	return c.Post("/invitations/accept", api.InvitationCodeInput{Code: code})
}

// ShareSite invites guest to a site, and accepts as guest.
func (c *Client) ShareSite(siteID uuid.UUID, guest *Client, kind api.InvitationKind) {
	c.Server.T.Helper()
	guest.AcceptInvitation(c.Invite(kind, guest.User.Email, &siteID).Code).RequireStatus(http.StatusOK)
}

// AssignSites assigns a member of the user's company to its sites.
func (c *Client) AssignSites(member *Client, siteIDs ...uuid.UUID) *Response {
	c.Server.T.Helper()
	input := api.AssignmentChangeInput{AddedSiteIds: siteIDs, RemovedSiteIds: []uuid.UUID{}}
	return c.Post(member.GetMemberPath()+"/assignments", input)
}

// GetMemberPath returns the user's path as a member of their company.
func (c *Client) GetMemberPath() string {
	return "/company/members/" + c.User.ID.String()
}

// OrderPlan files an order for the user or their company.
func (c *Client) OrderPlan(planID api.PlanID) api.Order {
	c.Server.T.Helper()
	return Decode[api.Order](c.Post("/subscription/orders", api.OrderInput{PlanID: planID}), http.StatusCreated)
}

// DeleteWithPassword sends a DELETE request that carries the user's password.
func (c *Client) DeleteWithPassword(path string) *Response {
	c.Server.T.Helper()
	return c.SendJSON(http.MethodDelete, path, api.PasswordConfirmation{Password: Password})
}

// SubmitSignIn sends a sign-in request.
func (s *Server) SubmitSignIn(email, password string) *Response {
	s.T.Helper()
	return s.NewClient("").Post("/auth/login", api.SignInInput{Email: email, Password: password})
}

// StartOtherSession signs the user in again, as on a second phone.
func (c *Client) StartOtherSession() *Client {
	c.Server.T.Helper()
	session := Decode[api.Session](c.Server.SubmitSignIn(c.User.Email, Password), http.StatusOK)
	return &Client{Server: c.Server, Token: session.Token, User: session.User}
}

// RequireSiteNotFound fails the test when the user can read the site.
func (c *Client) RequireSiteNotFound(siteID uuid.UUID) {
	c.Server.T.Helper()
	c.Get("/sites/"+siteID.String()).RequireError(http.StatusNotFound, "not_found")
}
