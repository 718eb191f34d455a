package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestUnreachableRecipientGetsTheSameRefusalAsAnUnknownOne(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDFree)
	unlistedAdmin := server.CreateCompanyAdmin(api.PlanIDProSolo)

	for name, input := range map[string]api.ConversationInput{
		"unknown user":                   {MemberIds: &[]uuid.UUID{uuid.New()}},
		"unknown company":                {CompanyID: new(uuid.New())},
		"another customer":               newDirectInput(server.CreateCustomer(api.PlanIDFree)),
		"unlisted company":               {CompanyID: unlistedAdmin.User.CompanyID},
		"admin of an unlisted company":   newDirectInput(unlistedAdmin),
		"technician of a listed company": newDirectInput(server.CreateTechnician(server.CreateListedCompanyAdmin())),
		"outsider of a site":             {SiteID: new(customer.CreateSite().ID), MemberIds: &[]uuid.UUID{unlistedAdmin.User.ID}},
	} {
		refusal := customer.Post("/conversations", input).RequireError(http.StatusNotFound, "not_found")
		assert.Contains(t, refusal.Message, "people who share a site with you", name)
	}
}

func TestListedCompanyCannotStartAConversationWithACustomer(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	response := server.CreateListedCompanyAdmin().Post("/conversations", newDirectInput(server.CreateCustomer(api.PlanIDFree)))

	response.RequireStatus(http.StatusNotFound)
}

func TestWritingToAListedAdminOpensTheConversationWithTheirCompany(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)

	conversation := testserver.Decode[api.Conversation](c.customer.Post("/conversations", newDirectInput(c.admin)), http.StatusOK)

	assert.Equal(t, c.id, conversation.ID)
}

func TestCustomerCanWriteToTheUnlistedCompanyThatManagesTheirSite(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)
	conversation := c.customer.CreateConversation(api.ConversationInput{CompanyID: c.admin.User.CompanyID})

	c.customer.SendText(conversation.ID, "Hello")

	assert.Equal(t, 1, c.admin.ListConversations().UnreadCount)
}

func TestBothPartiesOpenTheSameDirectConversation(t *testing.T) {
	t.Parallel()
	c := startDirectChat(t)

	conversation := testserver.Decode[api.Conversation](c.admin.Post("/conversations", newDirectInput(c.customer)), http.StatusOK)

	assert.Equal(t, c.id, conversation.ID)
}

func TestConcurrentOpeningsCreateOneConversation(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)

	statusCounts := testserver.CountStatuses(8, func(int) *testserver.Response {
		return c.customer.Post("/conversations", newDirectInput(c.admin))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 7}, statusCounts)
}

func TestOpeningIsRefusedWithoutOneClearRecipient(t *testing.T) {
	t.Parallel()
	c := startSiteChat(t)

	for _, input := range []api.ConversationInput{
		{},
		newDirectInput(c.customer),
		{MemberIds: &[]uuid.UUID{c.admin.User.ID, c.addViewer().User.ID}},
		{SiteID: &c.siteID, CompanyID: c.admin.User.CompanyID},
	} {
		c.customer.Post("/conversations", input).RequireError(http.StatusUnprocessableEntity, "conversation_parties_invalid")
	}
}

func TestOpeningIsRefusedAfterTwentyCompaniesInADay(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	c.ExecuteSQL(`
		INSERT INTO conversations (id, kind, party_key, creator_id, last_sequence, created_at)
		SELECT gen_random_uuid(), 'company', number::text, ?, 0, ? FROM generate_series(1, 19) AS number`,
		c.customer.User.ID, c.Clock.Now())

	response := c.customer.Post("/conversations", newDirectInput(c.CreateListedCompanyAdmin()))

	response.RequireStatus(http.StatusTooManyRequests)
}

func TestCompanyConversationIsTitledWithTheReviewedName(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	c.customer.SendText(c.id, "Hello")

	c.ExecuteSQL("UPDATE listings SET name = 'Reviewed name'")

	assert.Equal(t, "Reviewed name", c.customer.ListConversations().Items[0].Title)
	assert.Equal(t, c.customer.User.DisplayName, c.admin.ListConversations().Items[0].Title)
}

func TestCompanysLogoStandsForItOnlyOnTheCustomersSide(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	c.customer.SendText(c.id, "Hello")

	c.ExecuteSQL("UPDATE listings SET logo_key = 'logo'")

	assert.NotNil(t, c.customer.ListConversations().Items[0].LogoListingID)
	assert.Nil(t, c.admin.ListConversations().Items[0].LogoListingID)
}
