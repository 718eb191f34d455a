package account_test

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"io/fs"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// fetchExport returns the content of each file of the user's archive, by name.
func fetchExport(t *testing.T, user *testserver.Client) map[string]string {
	body := user.Get("/me/export").RequireStatus(http.StatusOK).Body
	archive, err := zip.NewReader(bytes.NewReader(body), int64(len(body)))
	require.NoError(t, err)
	files := map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		files[file.Name] = string(content)
	}
	return files
}

func createInspectedSite(t *testing.T) (admin, technician, customer *testserver.Client) {
	server := testserver.Start(t)
	admin, customer = server.CreateCompanyAdmin(api.PlanIDProTeam), server.CreateCustomer(api.PlanIDFree)
	technician = server.CreateTechnician(admin)
	site := technician.CreateSite()
	server.AddSiteMember(site.ID, customer, api.SiteRoleCustomer)
	technician.CreateInspection(technician.CreateInstallation(site.ID).ID)
	return admin, technician, customer
}

func TestExportCoversEveryTableThatRefersToAUserOrASite(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	omittedTables := []string{
		"applied_writes", "password_resets", // Hashes only.
		"alert_delivery_cursors", "push_messages", // Delivery state of what other files hold.
		"counter_increases",                          // site_events has each increase.
		"conversations", "conversation_participants", // inbox_entries lists the user's conversations.
	}
	var tables []string
	require.NoError(t, server.DB.Raw(`SELECT DISTINCT conrelid::regclass::text FROM pg_constraint
		WHERE confrelid::regclass::text IN ('users', 'sites', 'installations') AND conrelid::regclass::text NOT IN ?`, omittedTables).Scan(&tables).Error)

	files := fetchExport(t, server.CreateCustomer(api.PlanIDFree))

	require.NotEmpty(t, tables)
	for _, table := range tables {
		assert.True(t, json.Valid([]byte(files[table+".json"])), "add %s to exportSections or to omittedTables", table)
	}
}

func TestExportHoldsTheUsersProfileWorkMessagesAndPhotos(t *testing.T) {
	t.Parallel()
	_, technician, customer := createInspectedSite(t)
	conversation := technician.CreateConversation(api.ConversationInput{MemberIds: &[]uuid.UUID{customer.User.ID}})
	technician.SendText(conversation.ID, `The rod is "fine" ⚡`)
	photo := technician.UploadMessagePhoto(conversation.ID)

	files := fetchExport(t, technician)

	var messages []struct{ Body string }
	require.NoError(t, json.Unmarshal([]byte(files["messages.json"]), &messages))
	assert.Equal(t, `The rod is "fine" ⚡`, messages[0].Body)
	assert.Contains(t, files["users.json"], technician.User.Email)
	assert.Contains(t, files["inspections.json"], "earth_resistance")
	assert.Equal(t, "image/jpeg", http.DetectContentType([]byte(files["message_photos/"+photo.ID.String()+".jpg"])))
}

func getOnlySiteID(user *testserver.Client) uuid.UUID {
	return testserver.Decode[api.SitePage](user.Get("/sites"), http.StatusOK).Items[0].ID
}

func TestExportHoldsTheHistoryOfTheCustomersSites(t *testing.T) {
	t.Parallel()
	_, technician, customer := createInspectedSite(t)
	server, site := customer.Server, customer.GetSite(getOnlySiteID(customer))
	inspection := technician.CreateInspection(technician.CreateInstallation(site.ID).ID, testserver.WithFailedItem(api.InspectionItemKeySpd))
	server.IngestEvents(server.NewStrike(site, 1000))
	server.RunJob("summarize_strikes")

	files := fetchExport(t, customer)

	assert.Contains(t, files["inspections.json"], inspection.ID.String())
	for _, name := range []string{"installations.json", "defects.json", "site_events.json", "strike_days.json"} {
		assert.Contains(t, files[name], site.Name, name)
	}
}

func TestExportHoldsThePhotosDocumentsAndReportsOfTheCustomer(t *testing.T) {
	t.Parallel()
	_, technician, customer := createInspectedSite(t)
	siteID := getOnlySiteID(customer)
	photo, document := technician.CreatePhoto(siteID), technician.CreateDocument(siteID)
	report := technician.CreatePublishedReport(siteID, customer)

	files := fetchExport(t, customer)

	assert.Equal(t, string(customer.Get("/photos/"+photo.ID.String()).Body), files["photos/"+photo.ID.String()+".jpg"])
	assert.Equal(t, testserver.MinimalPDF, files["documents/"+document.ID.String()+".pdf"])
	assert.Equal(t, string(customer.DownloadReport(report.ID)), files["reports/"+report.ID.String()+".pdf"])
}

func TestExportOmitsWhatIsHiddenFromTheCustomerOfASite(t *testing.T) {
	t.Parallel()
	_, technician, customer := createInspectedSite(t)
	siteID := getOnlySiteID(customer)
	draft := technician.CreateInspection(technician.CreateInstallation(siteID).ID, testserver.WithDraftState)
	report := technician.CreatePublishedReport(siteID)

	for name, content := range fetchExport(t, customer) {
		for _, hiddenID := range []uuid.UUID{draft.ID, report.ID, report.SourceID} {
			assert.NotContains(t, name+content, hiddenID.String(), name)
		}
	}
}

func TestExportSucceedsAfterAFailedUploadOfAMessagePhoto(t *testing.T) {
	t.Parallel()
	_, technician, customer := createInspectedSite(t)
	photo := technician.UploadMessagePhoto(technician.CreateConversation(api.ConversationInput{MemberIds: &[]uuid.UUID{customer.User.ID}}).ID)
	require.NoError(t, technician.Server.Bucket.Delete(t.Context(), "message-photos/"+photo.ID.String()+".jpg"))

	assert.NotContains(t, fetchExport(t, technician), "message_photos/"+photo.ID.String()+".jpg")
}

func TestExportHoldsNoSecretAndNothingOfOtherPeople(t *testing.T) {
	t.Parallel()
	_, technician, customer := createInspectedSite(t)
	conversation := technician.CreateConversation(api.ConversationInput{MemberIds: &[]uuid.UUID{customer.User.ID}})
	technician.SendText(conversation.ID, "Written by the technician")
	customer.Invite(api.InvitationKindSiteViewer, "guest@example.com", new(customer.CreateSite().ID))

	for name, content := range fetchExport(t, customer) {
		assert.NotRegexp(t, `hash|token|_key"|\$2a\$`, content, name)
		for _, text := range []string{technician.User.Email, technician.User.DisplayName, "Written by", "guest@example.com"} {
			assert.NotContains(t, content, text, name)
		}
	}
}

func TestExportOmitsWorkOnSitesThatTheUserCanNoLongerRead(t *testing.T) {
	t.Parallel()
	admin, technician, _ := createInspectedSite(t)
	admin.Delete(technician.GetMemberPath()).RequireStatus(http.StatusNoContent)

	assert.JSONEq(t, "[]", fetchExport(t, technician.StartOtherSession())["inspections.json"])
}
