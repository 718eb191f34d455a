package directory_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func searchNames(client *testserver.Client, query string) []string {
	names := []string{}
	for _, entry := range testserver.Decode[api.DirectoryEntryPage](client.Get("/directory?"+query), http.StatusOK).Items {
		names = append(names, entry.Name)
	}
	return names
}

// startDirectory lists three companies and returns a customer.
func startDirectory(t *testing.T) *testserver.Client {
	server := testserver.Start(t)
	moderator := server.CreatePlatformAdmin()
	for _, company := range []struct {
		name, country string
		regions       []string
		skill         api.Skill
	}{
		{"Pararrayos Muñoz", "ES", []string{"Aragón"}, api.SkillInspection},
		{"Éclair Sûr", "FR", []string{"Corse", "Provence-Alpes-Côte d’Azur"}, api.SkillInspection},
		{"100% Foudre", "FR", []string{"Bretagne"}, api.SkillEarthing},
	} {
		admin := server.CreateCompanyAdmin(api.PlanIDProSolo)
		server.ExecuteSQL("UPDATE companies SET name = ?, country = ? WHERE id = ?", company.name, company.country, admin.User.CompanyID)
		input := testserver.NewListingInput()
		input.Regions, input.Skills = company.regions, []api.Skill{company.skill}
		moderator.ReviewListing(admin.SubmitListing(input).ID, api.ListingDecisionApprove)
	}
	return server.CreateCustomer(api.PlanIDFree)
}

func TestSearchReturnsTheCompaniesThatMatchEveryFilter(t *testing.T) {
	t.Parallel()
	customer := startDirectory(t)

	for name, test := range map[string]struct {
		filters       url.Values
		expectedNames []string
	}{
		"no filter, sorted without accents": {url.Values{}, []string{"100% Foudre", "Éclair Sûr", "Pararrayos Muñoz"}},
		"name without accents or case":      {url.Values{"query": {"MUNOZ"}}, []string{"Pararrayos Muñoz"}},
		"words in another order":            {url.Values{"query": {"sûr ecl"}}, []string{"Éclair Sûr"}},
		"percent sign as text":              {url.Values{"query": {"%"}}, []string{"100% Foudre"}},
		"underscore as text":                {url.Values{"query": {"_"}}, []string{}},
		"backslash as text":                 {url.Values{"query": {`\`}}, []string{}},
		"country in lower case":             {url.Values{"country": {"es"}}, []string{"Pararrayos Muñoz"}},
		"region without punctuation":        {url.Values{"region": {"alpes cote d'azur"}}, []string{"Éclair Sûr"}},
		"text that spans two regions":       {url.Values{"region": {"corse provence"}}, []string{}},
		"skill and country":                 {url.Values{"skill": {"inspection"}, "country": {"FR"}}, []string{"Éclair Sûr"}},
	} {
		assert.Equal(t, test.expectedNames, searchNames(customer, test.filters.Encode()), name)
	}
}

func TestSearchContinuesFromItsCursor(t *testing.T) {
	t.Parallel()
	customer := startDirectory(t)
	firstPage := testserver.Decode[api.DirectoryEntryPage](customer.Get("/directory?limit=2"), http.StatusOK)
	require.NotNil(t, firstPage.NextCursor)

	assert.Equal(t, []string{"Pararrayos Muñoz"}, searchNames(customer, "cursor="+*firstPage.NextCursor))
}

func TestSearchIsRefusedWithANulCharacter(t *testing.T) {
	t.Parallel()
	customer := testserver.Start(t).CreateCustomer(api.PlanIDFree)

	customer.Get("/directory?query=a%00").RequireStatus(http.StatusUnprocessableEntity)
}

func TestCountriesAreNamedInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	customer := testserver.Start(t).CreateCustomer(api.PlanIDFree)

	countries := testserver.Decode[api.CountryList](customer.Get("/countries?language=es"), http.StatusOK)

	assert.Contains(t, countries.Items, api.Country{Code: "DE", Name: "Alemania"})
}
