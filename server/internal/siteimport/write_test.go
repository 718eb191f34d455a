package siteimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/siteimport"
	"fulmara/internal/testserver"
)

func TestPreviewWritesNothing(t *testing.T) {
	admin := createAdmin(t)

	admin.PreviewImport(cleanFile)

	assert.Zero(t, countSites(admin))
}

func TestImportStoresThePreviewedSite(t *testing.T) {
	admin := createAdmin(t)
	digest := admin.PreviewImport(cleanFile).Digest

	admin.ImportSites(cleanFile, func(options *api.ImportOptions) { options.PreviewDigest = &digest })

	site := findSite(admin, "Phare")
	assert.Equal(t, []any{"Quai de la Douane, 29200 Brest", 48.3825, -4.485, "Europe/Paris", "A-3", "Port de Brest", 8.25},
		[]any{site.Address, *site.Lat, *site.Lng, site.TimeZone, *site.ExternalReference, *site.CustomerName, *site.HeightM})
}

func TestNextInspectionFollowsTheImportedDateAndInterval(t *testing.T) {
	admin := createAdmin(t)

	admin.ImportSites(joinLines("Name,Town,Type,Level,Last inspection,Interval", "Barn,Corbas,ESE,3,2027-03-24,2 years"))

	assert.Equal(t, "2029-03-24", listInstallations(admin, "Barn")[0].NextInspectionOn.String())
}

func TestFailureInTheLastBatchLeavesNothing(t *testing.T) {
	admin := createAdmin(t)
	admin.Server.ExecuteSQL("ALTER TABLE sites ADD CHECK (name <> 'Site 300')")

	admin.SubmitImport(generateFile(300)).RequireStatus(http.StatusInternalServerError)

	assert.Zero(t, countSites(admin))
}

func TestProgressIsReportedAfterEachBatch(t *testing.T) {
	admin := createAdmin(t)
	socket := admin.ConnectSocket()

	admin.ImportSites(generateFile(300))

	assert.Equal(t, []api.ImportProgress{{WrittenCount: 250, TotalCount: 300}, {WrittenCount: 300, TotalCount: 300}},
		testserver.WaitForEvents[api.ImportProgress](socket, siteimport.ProgressEvent, 2))
}

func TestConcurrentImportsOfOneFileCreateEachRecordOnce(t *testing.T) {
	admin := createAdmin(t)

	statuses := testserver.CountStatuses(6, func(int) *testserver.Response { return admin.SubmitImport(cleanFile) })

	assert.Equal(t, map[int]int{http.StatusOK: 6}, statuses)
	assert.Equal(t, 3, countSites(admin))
	assert.Equal(t, 3, admin.Server.CountRows("installations", "true"))
}

func TestOneOfTwoConcurrentImportsGetsThePlansLastSites(t *testing.T) {
	admin := createAdmin(t).SetPlan(api.PlanIDProSolo)
	files := [][]byte{generateFile(30), replaceText(generateFile(30), "\nSite", "\nTower")}

	statuses := testserver.CountStatuses(2, func(index int) *testserver.Response { return admin.SubmitImport(files[index]) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusForbidden: 1}, statuses)
	assert.Equal(t, 30, countSites(admin))
}

func TestTechnicianIsAssignedToTheSitesThatTheyImport(t *testing.T) {
	admin := createAdmin(t)
	technician := admin.Server.CreateTechnician(admin)

	technician.ImportSites(cleanFile)

	assert.Equal(t, findSite(admin, "Phare").ID, findSite(technician, "Phare").ID)
}

func TestOverdueSitesProduceOneGroupedNotice(t *testing.T) {
	admin := createAdmin(t)

	summary := admin.ImportSites(replaceText(cleanFile, ",2027-", ",2019-", ",2026-", ",2018-"))
	admin.Server.RunJob("create_due_alerts")
	admin.Server.WaitForOutbox()

	assert.Equal(t, 3, summary.OverdueSiteCount)
	assert.Len(t, admin.ListAlerts(), 1)
	messages := admin.Server.Mail.ListMessages(admin.User.Email)
	require.Len(t, messages, 1)
	assert.Equal(t, "Inspection overdue at 3 sites", messages[0].Subject)
}
