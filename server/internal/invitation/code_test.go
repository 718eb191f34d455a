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

type viewerInvitation struct {
	testserver.SentInvitation
	server       *testserver.Server
	owner, guest *testserver.Client
}

func createViewerInvitation(t *testing.T) viewerInvitation {
	server := testserver.Start(t)
	owner, guest := server.CreateCustomer(api.PlanIDFree), server.CreateCustomer(api.PlanIDFree)
	sent := owner.Invite(api.InvitationKindSiteViewer, guest.User.Email, new(owner.CreateSite().ID))
	return viewerInvitation{SentInvitation: sent, server: server, owner: owner, guest: guest}
}

func (i viewerInvitation) listPending() []api.Invitation {
	return testserver.Decode[api.InvitationPage](i.owner.Get("/invitations?siteId="+i.SiteID.String()), http.StatusOK).Items
}

func TestPreviewNamesTheInviterAndTheSiteWithoutGrantingAccess(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)

	response := invitation.guest.Post("/invitations/preview", api.InvitationCodeInput{Code: invitation.Code})

	expectedSummary := api.InvitationSummary{
		Kind:        api.InvitationKindSiteViewer,
		InviterName: invitation.owner.User.DisplayName,
		TargetName:  "Warehouse",
		SiteID:      invitation.SiteID,
	}
	assert.Equal(t, expectedSummary, testserver.Decode[api.InvitationSummary](response, http.StatusOK))
	invitation.guest.RequireSiteNotFound(*invitation.SiteID)
}

func TestCodeIsRefusedAfterSevenDays(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)
	invitation.server.AdvanceClock(7 * 24 * time.Hour)

	invitation.guest.AcceptInvitation(invitation.Code).RequireError(http.StatusUnprocessableEntity, "code_expired")

	invitation.guest.RequireSiteNotFound(*invitation.SiteID)
	assert.True(t, invitation.listPending()[0].IsExpired)
}

func TestUsedCodeDoesNotRestoreAccessAfterARemoval(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)
	invitation.guest.AcceptInvitation(invitation.Code).RequireStatus(http.StatusOK)
	invitation.owner.Delete(fmt.Sprintf("/sites/%s/members/%s", invitation.SiteID, invitation.guest.User.ID))

	invitation.guest.AcceptInvitation(invitation.Code).RequireError(http.StatusUnprocessableEntity, "code_used")

	invitation.guest.RequireSiteNotFound(*invitation.SiteID)
}

func TestOneOfConcurrentAcceptancesSucceeds(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)

	statuses := testserver.CountStatuses(8, func(int) *testserver.Response { return invitation.guest.AcceptInvitation(invitation.Code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7}, statuses)
}

func TestCodeIsRefusedToAnotherEmailAddressAndStaysValid(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)
	otherUser := invitation.server.CreateCustomer(api.PlanIDFree)

	otherUser.AcceptInvitation(invitation.Code).RequireError(http.StatusUnprocessableEntity, "code_for_other_email")

	invitation.guest.AcceptInvitation(invitation.Code).RequireStatus(http.StatusOK)
}

func TestCorrectCodeIsRateLimitedAfterTenWrongOnes(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)
	for range 10 {
		invitation.guest.AcceptInvitation("AAAA-AAAA").RequireError(http.StatusUnprocessableEntity, "code_invalid")
	}

	invitation.guest.AcceptInvitation(invitation.Code).RequireStatus(http.StatusTooManyRequests)
}

func TestOnlyTheNewCodeWorksAfterAResend(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)
	invitation.server.AdvanceClock(8 * 24 * time.Hour)

	invitation.owner.Post("/invitations/"+invitation.ID.String()+"/resend", nil).RequireStatus(http.StatusOK)

	invitation.guest.AcceptInvitation(invitation.Code).RequireError(http.StatusUnprocessableEntity, "code_invalid")
	invitation.guest.AcceptInvitation(invitation.server.WaitForCode(invitation.Email)).RequireStatus(http.StatusOK)
}

func TestCodeIsInvalidOnceCancelled(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)

	invitation.owner.Delete("/invitations/" + invitation.ID.String()).RequireStatus(http.StatusNoContent)

	invitation.guest.AcceptInvitation(invitation.Code).RequireError(http.StatusUnprocessableEntity, "code_invalid")
	assert.Empty(t, invitation.listPending())
}

func TestCancellingConflictsOnceTheInvitationIsAccepted(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)
	invitation.guest.AcceptInvitation(invitation.Code)

	invitation.owner.Delete("/invitations/"+invitation.ID.String()).RequireError(http.StatusConflict, "invitation_accepted")
}

func TestInvitationIsDeletedWithinThirtyDays(t *testing.T) {
	t.Parallel()
	invitation := createViewerInvitation(t)
	invitation.server.AdvanceClock(29 * 24 * time.Hour)

	invitation.server.RunJob("delete_expired_codes")

	assert.Empty(t, invitation.listPending())
}
