package membership_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/testserver"
)

// connectViewer returns the socket of a user who can read no other site.
func connectViewer(server *testserver.Server, site api.Site) *testserver.Socket {
	viewer := server.CreateCustomer(api.PlanIDFree)
	server.AddSiteMember(site.ID, viewer, api.SiteRoleViewer)
	return viewer.ConnectSocket()
}

func TestReaderIsToldWhenADeletionMakesTheirSiteWritable(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	customer := server.CreateCustomer(api.PlanIDCustomer)
	olderSite := customer.CreateSite()
	server.Clock.Advance(time.Minute)
	site := customer.CreateSite()
	customer.SetPlan(api.PlanIDFree)
	socket := connectViewer(server, site)

	customer.Delete("/sites/" + olderSite.ID.String()).RequireStatus(http.StatusNoContent)

	assert.Equal(t, site.ID, testserver.WaitForEvents[api.RecordReference](socket, event.SiteChanged, 1)[0].ID)
	assert.False(t, customer.GetSite(site.ID).IsReadOnly)
}

func TestReaderIsToldWhenTheEndOfAnAppointmentMakesTheirSiteReadOnly(t *testing.T) {
	t.Parallel()
	history := createHistory(t)
	history.server.Clock.Advance(time.Minute)
	site := history.customer.CreateSite()
	socket := connectViewer(history.server, site)

	history.endAppointment()

	assert.Equal(t, site.ID, testserver.WaitForEvents[api.RecordReference](socket, event.SiteChanged, 1)[0].ID)
	assert.True(t, history.customer.GetSite(site.ID).IsReadOnly)
}
