package invitation_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestGuestGetsTheInvitedRoleOnACompanysSite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDFree)
	site := admin.CreateSite()

	for _, testCase := range []struct {
		kind         api.InvitationKind
		guest        *testserver.Client
		expectedRole api.SiteRole
	}{
		{api.InvitationKindSiteCustomer, server.CreateCustomer(api.PlanIDFree), api.SiteRoleCustomer},
		{api.InvitationKindSiteProfessional, server.CreateCompanyAdmin(api.PlanIDFree), api.SiteRoleProfessional},
		{api.InvitationKindSiteViewer, server.CreateCustomer(api.PlanIDFree), api.SiteRoleViewer},
	} {
		admin.ShareSite(site.ID, testCase.guest, testCase.kind)

		assert.Equal(t, testCase.expectedRole, testCase.guest.GetSite(site.ID).Role)
	}
}

func TestCustomerWithoutAnAccountIsLinkedAtSignUpAndKeepsTheirFreeSite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProSolo)
	site := admin.CreateSite()
	invitation := admin.Invite(api.InvitationKindSiteCustomer, guestEmail, &site.ID)

	response := signUpWithCode(server, api.AccountTypeCustomer, guestEmail, invitation.Code)

	customer := testserver.Decode[api.Session](response, http.StatusCreated).User
	assert.Equal(t, &customer.ID, admin.GetSite(site.ID).OwnerID)
	assert.Equal(t, new(1), customer.RemainingSiteCount)
}

func TestNewCompanyManagesTheSiteWhenItsAdminSignsUpWithTheCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDFree)
	site := customer.CreateSite()
	invitation := customer.Invite(api.InvitationKindSiteCompany, guestEmail, &site.ID)

	response := signUpWithCode(server, api.AccountTypeProfessional, guestEmail, invitation.Code)

	admin := testserver.Decode[api.Session](response, http.StatusCreated).User
	require.NotNil(t, admin.CompanyID)
	assert.Equal(t, admin.CompanyID, customer.GetSite(site.ID).CompanyID)
}

func TestCodeIsRefusedToTheWrongAccountType(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, customer := server.CreateCompanyAdmin(api.PlanIDProTeam), server.CreateCustomer(api.PlanIDFree)
	technician := server.CreateTechnician(admin)
	companySite, customerSite := admin.CreateSite(), customer.CreateSite()

	for _, testCase := range []struct {
		inviter, guest *testserver.Client
		kind           api.InvitationKind
		siteID         *uuid.UUID
		expectedCode   string
	}{
		{admin, customer, api.InvitationKindTechnician, nil, "code_for_professional"},
		{admin, customer, api.InvitationKindSiteProfessional, &companySite.ID, "code_for_professional"},
		{admin, technician, api.InvitationKindSiteCustomer, &companySite.ID, "code_for_customer"},
		{customer, technician, api.InvitationKindSiteCompany, &customerSite.ID, "code_for_company_admin"},
	} {
		invitation := testCase.inviter.Invite(testCase.kind, testCase.guest.User.Email, testCase.siteID)

		testCase.guest.AcceptInvitation(invitation.Code).RequireError(http.StatusUnprocessableEntity, testCase.expectedCode)
	}
}

func TestSecondCustomersCodeIsInvalidOnceTheFirstHasAccepted(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDFree)
	first, second, site := server.CreateCustomer(api.PlanIDFree), server.CreateCustomer(api.PlanIDFree), admin.CreateSite()
	secondInvitation := admin.Invite(api.InvitationKindSiteCustomer, second.User.Email, &site.ID)
	admin.ShareSite(site.ID, first, api.InvitationKindSiteCustomer)

	second.AcceptInvitation(secondInvitation.Code).RequireError(http.StatusUnprocessableEntity, "code_invalid")

	assert.Equal(t, &first.User.ID, admin.GetSite(site.ID).OwnerID)
}

func TestInvitationConflictsWhenTheSiteAlreadyHasThatParty(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)
	input := api.InvitationInput{Kind: api.InvitationKindSiteCompany, Email: guestEmail, SiteID: new(admin.CreateSite().ID)}

	admin.Post("/invitations", input).RequireError(http.StatusConflict, "site_has_company")
}

func TestAddressIsRefusedWhenAlreadyInvitedOrAMember(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)

	for _, address := range []string{strings.ToUpper(invitation.Email), invitation.owner.User.Email} {
		input := api.InvitationInput{Kind: api.InvitationKindSiteViewer, Email: address, SiteID: invitation.SiteID}
		invitation.owner.Post("/invitations", input).RequireInvalidField("email")
	}
}

func TestSiteIDIsRefusedWhenItDoesNotMatchTheKind(t *testing.T) {
	t.Parallel()
	admin := testserver.Start(t).CreateCompanyAdmin(api.PlanIDProTeam)

	for _, input := range []api.InvitationInput{
		{Kind: api.InvitationKindSiteViewer, Email: guestEmail},
		{Kind: api.InvitationKindCompanyAdmin, Email: guestEmail, SiteID: new(admin.CreateSite().ID)},
	} {
		admin.Post("/invitations", input).RequireInvalidField("siteId")
	}
}

func TestRepeatedRequestCreatesOneInvitation(t *testing.T) {
	t.Parallel()
	owner := testserver.Start(t).CreateCustomer(api.PlanIDFree)
	input := api.InvitationInput{ID: new(uuid.New()), Kind: api.InvitationKindSiteViewer, Email: guestEmail, SiteID: new(owner.CreateSite().ID)}

	statuses := testserver.CountStatuses(5, func(int) *testserver.Response { return owner.Post("/invitations", input) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 4}, statuses)
}

func TestEmailIsInTheChosenLanguageAndKeepsTheSiteNameAsText(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateCustomer(api.PlanIDFree)
	site := owner.CreateSite(func(input *api.SiteInput) { input.Name = "<b>{{.Email}} 100% ⚡</b>" })
	input := api.InvitationInput{Kind: api.InvitationKindSiteViewer, Email: guestEmail, SiteID: &site.ID, Language: new(api.LanguageEs)}

	owner.Post("/invitations", input).RequireStatus(http.StatusCreated)

	assert.Contains(t, server.Mail.WaitForMessage(t, guestEmail).Paragraphs[0], "el sitio «"+site.Name+"»")
}
