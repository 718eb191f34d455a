package directory_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// submission is a company whose listing waits for review.
type submission struct {
	*testserver.Server
	admin, moderator, customer *testserver.Client
	listing                    api.Listing
}

func startSubmission(t *testing.T) submission {
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProSolo)
	return submission{
		Server:    server,
		admin:     admin,
		moderator: server.CreatePlatformAdmin(),
		customer:  server.CreateCustomer(api.PlanIDFree),
		listing:   admin.SubmitListing(testserver.NewListingInput()),
	}
}

func (s submission) getProfile() *testserver.Response {
	return s.customer.Get("/directory/" + s.admin.User.CompanyID.String())
}

func (s submission) getEntry() api.DirectoryEntry {
	return testserver.Decode[api.DirectoryEntry](s.getProfile(), http.StatusOK)
}

func (s submission) getCompanyListings() api.CompanyListings {
	return testserver.Decode[api.CompanyListings](s.admin.Get("/company/listing"), http.StatusOK)
}

func (s submission) submitDescription(description string) api.Listing {
	input := testserver.NewListingInput()
	input.Description = description
	return s.admin.SubmitListing(input)
}

func (s submission) setLogo(content string) {
	require.NoError(s.T, s.Bucket.WriteAll(s.T.Context(), "logo", []byte(content), nil))
	s.ExecuteSQL("UPDATE companies SET logo_key = 'logo'")
}

func TestListingIsHiddenUntilItIsApproved(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)

	assert.Empty(t, searchNames(s.customer, ""))
	s.getProfile().RequireStatus(http.StatusNotFound)
}

func TestOnlyVerificationGivesTheVerifiedMark(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)

	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionApprove)
	assert.False(t, s.getEntry().Verified)

	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionVerify)
	assert.True(t, s.getEntry().Verified)
}

func TestReviewedTextStaysPublicWhileAChangeWaits(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionApprove)

	s.ExecuteSQL("UPDATE companies SET name = 'Unreviewed name', website = 'https://unreviewed.example'")
	s.submitDescription("Unreviewed text")

	assert.Equal(t, s.listing.Entry, s.getEntry())
}

func TestReviewedLogoStaysPublicWhenTheCompanyReplacesIt(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.setLogo("reviewed")
	listing := s.submitDescription("With a logo")
	s.moderator.ReviewListing(listing.ID, api.ListingDecisionApprove)

	s.setLogo("unreviewed")

	assert.Equal(t, "reviewed", string(s.customer.Get("/listings/"+listing.ID.String()+"/logo").Body))
}

func TestSubmittedLogoIsVisibleOnlyToItsCompanyAndModerators(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.setLogo("submitted")

	path := "/listings/" + s.submitDescription("With a logo").ID.String() + "/logo"

	s.admin.Get(path).RequireStatus(http.StatusOK)
	s.moderator.Get(path).RequireStatus(http.StatusOK)
	s.customer.Get(path).RequireStatus(http.StatusNotFound)
}

func TestApprovedChangeReplacesThePublishedListing(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionApprove)

	s.moderator.ReviewListing(s.submitDescription("New text").ID, api.ListingDecisionApprove)

	assert.Equal(t, "New text", s.getEntry().Description)
}

func TestReviewIsRefusedWhenTheSubmissionWasReplaced(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.submitDescription("Text that the moderator has not read")

	response := s.moderator.Post("/admin/listings/"+s.listing.ID.String()+"/review", testserver.JSON{"decision": "approve"})

	response.RequireStatus(http.StatusNotFound)
}

func TestRejectionNeedsAReason(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)

	response := s.moderator.Post("/admin/listings/"+s.listing.ID.String()+"/review", testserver.JSON{"decision": "reject", "reason": " "})

	response.RequireInvalidField("reason")
}

func TestRejectedChangeShowsItsReasonAndKeepsThePublishedListing(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionApprove)

	s.moderator.ReviewListing(s.submitDescription("New text").ID, api.ListingDecisionReject)

	listings := s.getCompanyListings()
	assert.Equal(t, s.listing.ID, listings.Published.ID)
	assert.Equal(t, new("Reviewer's note"), listings.Submitted.RejectionReason)
}

func TestTakedownUnlistsTheCompanyAndKeepsItsLatestText(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionVerify)
	s.submitDescription("Latest text")

	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionReject)

	s.getProfile().RequireStatus(http.StatusNotFound)
	assert.Equal(t, "Latest text", s.getCompanyListings().Submitted.Entry.Description)
}

func TestDecisionIsEmailedInTheAdminsLanguage(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.admin.SetLanguage(api.LanguageFr)

	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionReject)

	message := s.Mail.WaitForMessage(t, s.admin.User.Email)
	assert.Equal(t, "Votre fiche doit être modifiée", message.Subject)
	assert.Contains(t, message.Paragraphs[0], "Reviewer's note")
}

func TestDecisionsAreLoggedNewestFirst(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionApprove)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionReject)

	entries := testserver.Decode[api.ModerationLogPage](s.moderator.Get("/admin/moderation-log"), http.StatusOK).Items

	require.Len(t, entries, 2)
	assert.Equal(t, api.ModerationLogEntry{
		ID:            entries[0].ID,
		Action:        api.ModerationActionListingRejected,
		ModeratorName: s.moderator.User.DisplayName,
		SubjectName:   s.listing.Entry.Name,
		Reason:        "Reviewer's note",
		CreatedAt:     s.Clock.Now(),
	}, entries[0])
}

func TestReviewQueueHoldsOnlyPendingListings(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.CreateListedCompanyAdmin()

	queue := testserver.Decode[api.ListingPage](s.moderator.Get("/admin/listings?state=pending"), http.StatusOK)

	assert.Equal(t, []api.Listing{s.listing}, queue.Items)
}

func TestCompanyIsUnlistedAfterADowngrade(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionApprove)

	s.admin.SetPlan(api.PlanIDFree)

	assert.Empty(t, searchNames(s.customer, ""))
}

func TestCompanyIsUnlistedAfterAWithdrawal(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.moderator.ReviewListing(s.listing.ID, api.ListingDecisionVerify)

	s.admin.Delete("/company/listing").RequireStatus(http.StatusNoContent)

	assert.Empty(t, searchNames(s.customer, ""))
	assert.Zero(t, s.CountRows("companies", "listed OR verified"))
}

func TestSubmissionDropsRegionsThatRepeat(t *testing.T) {
	t.Parallel()
	input := testserver.NewListingInput()
	input.Regions = []string{" Île-de-France ", "ile de france", "Corse"}

	listing := testserver.Start(t).CreateCompanyAdmin(api.PlanIDProSolo).SubmitListing(input)

	assert.Equal(t, []string{"Île-de-France", "Corse"}, listing.Entry.Regions)
}

func TestSubmissionIsRefusedWithoutItsPreconditions(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	adminWithoutCountry := server.CreateCompanyAdmin(api.PlanIDProTeam)

	for expectedCode, test := range map[string]struct {
		caller         *testserver.Client
		expectedStatus int
	}{
		"plan_limit":            {server.CreateCompanyAdmin(api.PlanIDFree), http.StatusForbidden},
		"forbidden":             {server.CreateTechnician(adminWithoutCountry), http.StatusForbidden},
		"listing_needs_country": {adminWithoutCountry, http.StatusUnprocessableEntity},
	} {
		test.caller.Put("/company/listing", testserver.NewListingInput()).RequireError(test.expectedStatus, expectedCode)
	}
}

func TestSubmissionCannotSetTheVerifiedMark(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDProSolo)

	admin.Put("/company/listing", testserver.JSON{"verified": true}).RequireInvalidField("verified")
}

func TestCompanyCannotReviewItsOwnListing(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)

	response := s.admin.Post("/admin/listings/"+s.listing.ID.String()+"/review", testserver.JSON{"decision": "verify"})

	response.RequireStatus(http.StatusForbidden)
}

func TestListingOfADeletedCompanyCannotBeApproved(t *testing.T) {
	t.Parallel()
	s := startSubmission(t)
	s.admin.DeleteWithPassword("/company")

	response := s.moderator.Post("/admin/listings/"+s.listing.ID.String()+"/review", testserver.JSON{"decision": "approve"})

	response.RequireStatus(http.StatusNotFound)
}
