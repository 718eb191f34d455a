package messaging_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
)

func (c chat) newQuoteInput(siteID uuid.UUID) api.MessageInput {
	input := c.newInput("The down conductor is cut.")
	input.QuoteRequest = &api.QuoteRequestInput{Skill: api.SkillRepair, SiteID: &siteID}
	return input
}

func TestQuoteRequestSharesASummaryAndNotTheSite(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)
		site := c.customer.CreateSite(func(input *api.SiteInput) { input.HeightM = new(12.5) })

		send(c.customer, c.newQuoteInput(site.ID))

		expectedSummary := &api.QuoteSiteSummary{Name: site.Name, Address: site.Address, HeightM: new(12.5)}
		assert.Equal(t, &api.QuoteRequest{Skill: api.SkillRepair, Site: expectedSummary}, c.admin.ListMessages(c.id)[0].QuoteRequest)
		c.admin.Get("/sites/" + site.ID.String()).RequireStatus(http.StatusNotFound)
	})
}

func TestQuoteRequestNamesTheSiteToItsSender(t *testing.T) {
	t.Parallel()
	c := startCompanyChat(t)
	site := c.customer.CreateSite()

	message := c.customer.SendMessage(c.newQuoteInput(site.ID))

	assert.Equal(t, &site.ID, message.QuoteRequest.Site.ID)
}

func TestQuoteRequestIsRefusedForAForeignSite(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startCompanyChat(t)

		assert.Equal(t, "not_found", send(c.customer, c.newQuoteInput(c.admin.CreateSite().ID)).Error.Code)
	})
}

func TestQuoteRequestIsRefusedOutsideACompanyConversation(t *testing.T) {
	runOnBothTransports(t, func(t *testing.T, send sendFunc) {
		c := startSiteChat(t)

		assert.Equal(t, "quote_request_needs_company", send(c.customer, c.newQuoteInput(c.siteID)).Error.Code)
	})
}
