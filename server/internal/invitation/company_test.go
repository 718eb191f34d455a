package invitation_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

const guestEmail = "guest@example.com"

func signUpWithCode(server *testserver.Server, accountType api.AccountType, email, code string) *testserver.Response {
	input := testserver.NewSignUpInput(accountType)
	input.Email, input.InvitationCode = email, &code
	return server.NewClient("").Post("/auth/signup", input)
}

func inviteTechnician(admin *testserver.Client, email string) *testserver.Response {
	return admin.Post("/invitations", api.InvitationInput{Kind: api.InvitationKindTechnician, Email: email})
}

func createAdminWithOneFreeSeat(server *testserver.Server) *testserver.Client {
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	for range 8 {
		server.CreateTechnician(admin)
	}
	return admin
}

func TestProfessionalJoinsTheCompanyWithTheInvitedRoleAtSignUp(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)

	for _, kind := range []api.InvitationKind{api.InvitationKindTechnician, api.InvitationKindCompanyAdmin} {
		invitation := admin.Invite(kind, " "+string(kind)+"@Example.com", nil)
		response := signUpWithCode(server, api.AccountTypeProfessional, invitation.Email, invitation.Code)

		user := testserver.Decode[api.Session](response, http.StatusCreated).User
		assert.Equal(t, api.Role(kind), user.Role)
		assert.Equal(t, admin.User.CompanyID, user.CompanyID)
		assert.Equal(t, api.PlanIDProTeam, user.PlanID)
	}
}

func TestSignUpCreatesNoAccountWithAWrongCode(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	signUpWithCode(server, api.AccountTypeProfessional, guestEmail, "AAAA-AAAA").RequireInvalidField("invitationCode")

	assert.Zero(t, server.CountRows("users", "true"))
	assert.Zero(t, server.CountRows("companies", "true"))
}

func TestSignUpIsRateLimitedAfterTenWrongCodes(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for range 10 {
		signUpWithCode(server, api.AccountTypeProfessional, guestEmail, "AAAA-AAAA")
	}

	signUpWithCode(server, api.AccountTypeProfessional, guestEmail, "AAAA-AAAA").RequireStatus(http.StatusTooManyRequests)
}

func TestProfessionalJoinsWhenTheirOwnCompanyIsUnused(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, guest := server.CreateCompanyAdmin(api.PlanIDProTeam), server.CreateCompanyAdmin(api.PlanIDFree)

	guest.AcceptInvitation(admin.Invite(api.InvitationKindTechnician, guest.User.Email, nil).Code).RequireStatus(http.StatusOK)

	assert.Equal(t, admin.User.CompanyID, guest.RefreshUser().User.CompanyID)
	assert.Equal(t, api.RoleTechnician, guest.User.Role)
}

func TestProfessionalCannotJoinWhileTheirOwnCompanyHasASite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin, guest := server.CreateCompanyAdmin(api.PlanIDProTeam), server.CreateCompanyAdmin(api.PlanIDFree)
	site := guest.CreateSite()
	invitation := admin.Invite(api.InvitationKindTechnician, guest.User.Email, nil)

	guest.AcceptInvitation(invitation.Code).RequireError(http.StatusConflict, "already_in_company")

	assert.Equal(t, api.SiteRoleAdmin, guest.GetSite(site.ID).Role)
	assert.Equal(t, 1, server.CountRows("invitations", "accepted_at IS NULL"))
}

func TestTechnicianCannotInviteToTheCompany(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	technician := server.CreateTechnician(server.CreateCompanyAdmin(api.PlanIDProTeam))

	inviteTechnician(technician, guestEmail).RequireError(http.StatusForbidden, "forbidden")
}

func TestOneOfEightConcurrentInvitationsGetsTheLastSeat(t *testing.T) {
	t.Parallel()
	admin := createAdminWithOneFreeSeat(testserver.Start(t))

	statuses := testserver.CountStatuses(8, func(index int) *testserver.Response {
		return inviteTechnician(admin, fmt.Sprintf("guest-%d@example.com", index))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusForbidden: 7}, statuses)
}

func TestOneOfEightConcurrentSignUpsGetsTheLastSeatAfterADowngrade(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := createAdminWithOneFreeSeat(server).SetPlan(api.PlanIDEnterprise)
	var invitations []testserver.SentInvitation
	for index := range 8 {
		invitations = append(invitations, admin.Invite(api.InvitationKindTechnician, fmt.Sprintf("guest-%d@example.com", index), nil))
	}
	admin.OrderPlan(api.PlanIDProTeam)

	statuses := testserver.CountStatuses(8, func(index int) *testserver.Response {
		return signUpWithCode(server, api.AccountTypeProfessional, invitations[index].Email, invitations[index].Code)
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusForbidden: 7}, statuses)
}

func TestSeatIsFreeAgainWhenItsInvitationExpires(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := createAdminWithOneFreeSeat(server)
	expired := admin.Invite(api.InvitationKindTechnician, guestEmail, nil)
	server.AdvanceClock(7 * 24 * time.Hour)

	inviteTechnician(admin, "other@example.com").RequireStatus(http.StatusCreated)

	refusal := admin.Post("/invitations/"+expired.ID.String()+"/resend", nil).RequireError(http.StatusForbidden, "plan_limit")
	assert.Contains(t, refusal.Message, "pending invitations")
}

func TestCodeIsInvalidOnceItsInviterIsNoLongerAnAdmin(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	invitation := admin.Invite(api.InvitationKindCompanyAdmin, guestEmail, nil)
	admin.Post(server.CreateTechnician(admin).GetMemberPath()+"/handover", nil).RequireStatus(http.StatusNoContent)

	signUpWithCode(server, api.AccountTypeProfessional, guestEmail, invitation.Code).
		RequireError(http.StatusUnprocessableEntity, "code_invalid")
}
