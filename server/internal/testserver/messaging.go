package testserver

import (
	"net/http"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
)

// NewListingInput returns a valid listing.
func NewListingInput() api.ListingInput {
	return api.ListingInput{
		Description:    "Inspection and repair of lightning protection.",
		Regions:        []string{"Auvergne-Rhône-Alpes"},
		Skills:         []api.Skill{api.SkillInspection},
		Certifications: []string{},
	}
}

// SubmitListing submits the listing of the admin's company, which is put in France if it has no country.
func (c *Client) SubmitListing(input api.ListingInput) api.Listing {
	c.Server.T.Helper()
	c.Server.ExecuteSQL("UPDATE companies SET country = COALESCE(country, 'FR') WHERE id = ?", c.User.CompanyID)
	return *Decode[api.CompanyListings](c.Put("/company/listing", input), http.StatusOK).Submitted
}

// ReviewListing applies a decision as a platform admin.
func (c *Client) ReviewListing(listingID uuid.UUID, decision api.ListingDecision) {
	c.Server.T.Helper()
	input := api.ListingReviewInput{Decision: decision, Reason: new("Reviewer's note")}
	c.Post("/admin/listings/"+listingID.String()+"/review", input).RequireStatus(http.StatusNoContent)
}

// CreateListedCompanyAdmin returns the admin of a new company that is in the directory.
func (s *Server) CreateListedCompanyAdmin() *Client {
	s.T.Helper()
	admin := s.CreateCompanyAdmin(api.PlanIDProTeam)
	s.CreatePlatformAdmin().ReviewListing(admin.SubmitListing(NewListingInput()).ID, api.ListingDecisionApprove)
	return admin
}

// CreateConversation opens a conversation that does not exist yet.
func (c *Client) CreateConversation(input api.ConversationInput) api.Conversation {
	c.Server.T.Helper()
	return Decode[api.Conversation](c.Post("/conversations", input), http.StatusCreated)
}

// ListConversations returns the first page of the user's conversations.
func (c *Client) ListConversations() api.ConversationPage {
	c.Server.T.Helper()
	return Decode[api.ConversationPage](c.Get("/conversations"), http.StatusOK)
}

// SendMessage sends a new message by REST.
func (c *Client) SendMessage(input api.MessageInput) api.Message {
	c.Server.T.Helper()
	return Decode[api.Message](c.Post("/messages", input), http.StatusCreated)
}

// SendText sends a message without attachments.
func (c *Client) SendText(conversationID uuid.UUID, body string) api.Message {
	c.Server.T.Helper()
	return c.SendMessage(api.MessageInput{ConversationID: conversationID, Body: body})
}

// UploadMessagePhoto uploads an 800×600 photo.
func (c *Client) UploadMessagePhoto(conversationID uuid.UUID) api.MessagePhoto {
	c.Server.T.Helper()
	path := "/conversations/" + conversationID.String() + "/photos"
	response := c.Upload(http.MethodPost, path, nil, "photo.jpg", picturetest.CreateJPEG(c.Server.T, 800, 600))
	return Decode[api.MessagePhoto](response, http.StatusCreated)
}

// SendPhoto sends a message that holds one new photo.
func (c *Client) SendPhoto(conversationID uuid.UUID) api.Message {
	c.Server.T.Helper()
	photo := c.UploadMessagePhoto(conversationID)
	return c.SendMessage(api.MessageInput{ConversationID: conversationID, PhotoIds: &[]uuid.UUID{photo.ID}})
}

// ListMessages returns the newest page of a conversation.
func (c *Client) ListMessages(conversationID uuid.UUID) []api.Message {
	c.Server.T.Helper()
	return Decode[api.MessagePage](c.Get("/conversations/"+conversationID.String()+"/messages"), http.StatusOK).Items
}

// ReportMessage reports a message as spam.
func (c *Client) ReportMessage(messageID uuid.UUID) *Response {
	c.Server.T.Helper()
	return c.Post("/messages/"+messageID.String()+"/reports", api.MessageReportInput{Reason: api.MessageReportReasonSpam})
}
