package siteimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func createAdminWithCleanSites(t *testing.T) *testserver.Client {
	admin := createAdmin(t)
	admin.ImportSites(cleanFile)
	return admin
}

func TestImportingAFileAgainChangesNothing(t *testing.T) {
	server := createAdmin(t).Server
	for name, content := range map[string][]byte{
		"references":            cleanFile,
		"towns only":            joinLines("Name,Town", "Barn,Corbas", "Barn,Feyzin", "Silo,Xyzzyville"),
		"coordinates only":      joinLines("Name,Lat,Lon", "Mast,45.66,4.90", "Mast,45.68,4.91", "Silo,45.68,4.91"),
		"unnamed installations": joinLines("Name,Town,Type", "Barn,Corbas,ESE", "Barn,Corbas,ESE", "Mill,Corbas,SPD", "Silo,Corbas,"),
	} {
		admin := server.CreateCompanyAdmin(api.PlanIDEnterprise)
		admin.ImportSites(content)

		assert.Equal(t, api.ImportSummary{UnchangedSiteCount: 3}, admin.ImportSites(content), name)
	}
	assert.Equal(t, 12, server.CountRows("sites", "version = 1"))
}

func TestPreviewListsTheOldAndNewValueOfAChange(t *testing.T) {
	preview := createAdminWithCleanSites(t).PreviewImport(replaceText(cleanFile, "32.5", "34"))

	assert.Equal(t, api.ImportSummary{UpdatedSiteCount: 1, UnchangedSiteCount: 2}, preview.Summary)
	assert.Equal(t, []api.ImportChange{{Field: api.ImportFieldHeightM, Label: "Height (m)", OldValue: new("32.5"), NewValue: "34"}}, preview.Rows[0].Changes)
}

func TestRowRenamesTheSiteThatHasItsReference(t *testing.T) {
	admin := createAdminWithCleanSites(t)
	expectedSite := findSite(admin, "Phare")
	expectedSite.Name, expectedSite.Version = "Lighthouse", 2

	admin.ImportSites(replaceText(cleanFile, "Phare", "Lighthouse"))

	assert.Equal(t, expectedSite, findSite(admin, "Lighthouse"))
}

func TestReferenceOfASiteWithAnotherNameAndAddressIsRefused(t *testing.T) {
	preview := createAdminWithCleanSites(t).PreviewImport(joinLines("Reference,Name,Town", "A-3,Barn,Corbas"))

	assert.Equal(t, []string{"A2 reference_taken"}, listErrors(preview))
}

func TestEmptyCellsKeepTheStoredValues(t *testing.T) {
	summary := createAdminWithCleanSites(t).ImportSites(joinLines("Reference,Name,Town,Latitude,Longitude,Customer", "A-3,Phare,Brest,,,"))

	assert.Equal(t, api.ImportSummary{UnchangedSiteCount: 1}, summary)
}

func TestRowThatMatchesTwoSitesIsInvalid(t *testing.T) {
	admin := createAdmin(t)
	site := admin.CreateSite()
	admin.CreateSite()

	preview := admin.PreviewImport(joinLines("Name;Address;Height", site.Name+";"+site.Address+";12"))

	assert.Equal(t, []string{"A2 ambiguous_site"}, listErrors(preview))
}

func TestUpdateKeepsWhatTheFileDoesNotSayOfAnInstallation(t *testing.T) {
	admin := createAdmin(t)
	site := admin.CreateSite()
	expected := admin.CreateInstallation(site.ID, func(input *api.InstallationInput) {
		input.Model, input.HasCounter, input.StandardEdition = new("S60"), new(true), new("2011")
		input.Components = &[]api.InstallationComponent{{Name: "Test joint"}}
	})
	expected.Maker, expected.Version = new("Acme"), 2

	admin.ImportSites(joinLines("Name;Address;Manufacturer", site.Name+";"+site.Address+";Acme"))

	assert.Equal(t, expected, admin.GetInstallation(expected.ID))
}

func TestRecordedInspectionIsKeptOverAnOlderDateInTheFile(t *testing.T) {
	admin := createAdminWithCleanSites(t)
	admin.CreateInspection(listInstallations(admin, "Château d’eau")[0].ID)

	row := admin.PreviewImport(cleanFile).Rows[0]

	assert.Equal(t, api.ImportActionUnchanged, row.Action)
	assert.Equal(t, "inspection_kept", row.Warnings[0].Code)
}

func TestImportConflictsWhenTheSitesChangedSinceItsPreview(t *testing.T) {
	admin := createAdmin(t)
	digest := admin.PreviewImport(cleanFile).Digest
	admin.ImportSites(replaceText(cleanFile, "32.5", "34"))

	response := admin.SubmitImport(cleanFile, func(options *api.ImportOptions) { options.PreviewDigest = &digest })

	response.RequireError(http.StatusConflict, "import_outdated")
	assert.Equal(t, new(34.0), findSite(admin, "Château d’eau").HeightM)
}
