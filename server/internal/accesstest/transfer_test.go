package accesstest

import (
	"bytes"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// An import carries its ids in a file, where an unknown id is a new site instead of a 404.
var transferCases = accessCases{}

func createTransferFixture(t *testing.T) (fixture, api.Installation) {
	t.Parallel()
	server := testserver.Start(t)
	owner := server.CreateCompanyAdmin(api.PlanIDEnterprise)
	site := owner.CreateSite(func(input *api.SiteInput) { input.ExternalReference = new("A-1") })
	installation := owner.CreateInstallation(site.ID)
	owner.CreateInspection(installation.ID, testserver.WithFailedItem(api.InspectionItemKeySpd))
	outsider := server.CreateCompanyAdmin(api.PlanIDEnterprise)
	return fixture{server: server, owner: owner, site: owner.GetSite(site.ID), outsider: outsider}, owner.GetInstallation(installation.ID)
}

func buildUpdateFile(site api.Site, installation api.Installation) []byte {
	return fmt.Appendf(nil, "Fulmara site ID;Fulmara installation ID;Reference;Name;Address;Height;Type\n%s;%s;A-1;%s;%s;99;Mesh\n",
		site.ID, installation.ID, site.Name, site.Address)
}

// countExportedRows returns the row counts of the site, inspection and defect sheets.
func countExportedRows(t *testing.T, client *testserver.Client) []int {
	workbook, err := excelize.OpenReader(bytes.NewReader(client.ExportWorkbook(api.ExportContentAll)))
	require.NoError(t, err)
	var rowCounts []int
	for _, sheetName := range workbook.GetSheetList() {
		rows, err := workbook.GetRows(sheetName)
		require.NoError(t, err)
		rowCounts = append(rowCounts, len(rows)-1)
	}
	return rowCounts
}

func TestImportWithAnotherAccountsIDsCreatesASeparateSite(t *testing.T) {
	f, installation := createTransferFixture(t)

	summary := f.outsider.ImportSites(buildUpdateFile(f.site, installation))

	assert.Equal(t, 1, summary.CreatedSiteCount)
	assert.Equal(t, f.site, f.owner.GetSite(f.site.ID))
	assert.Equal(t, installation, f.owner.GetInstallation(installation.ID))
}

func TestViewerCannotChangeASiteByImport(t *testing.T) {
	f, installation := createTransferFixture(t)
	f.server.AddSiteMember(f.site.ID, f.outsider, api.SiteRoleViewer)

	response := f.outsider.SubmitImport(buildUpdateFile(f.site, installation))

	response.RequireError(http.StatusUnprocessableEntity, "import_invalid_rows")
	assert.Equal(t, f.site, f.owner.GetSite(f.site.ID))
}

func TestExportHoldsOnlyTheSitesThatTheUserCanRead(t *testing.T) {
	f, _ := createTransferFixture(t)

	assert.Equal(t, []int{1, 1, 1}, countExportedRows(t, f.owner))
	assert.Equal(t, []int{0, 0, 0}, countExportedRows(t, f.outsider))
	assert.Equal(t, []int{0, 0, 0}, countExportedRows(t, f.server.CreateTechnician(f.owner)))
}

func TestViewersExportOmitsDraftInspections(t *testing.T) {
	f, installation := createTransferFixture(t)
	f.server.AddSiteMember(f.site.ID, f.outsider, api.SiteRoleViewer)
	f.owner.CreateInspection(installation.ID, testserver.WithDraftState)

	assert.Equal(t, []int{1, 2, 1}, countExportedRows(t, f.owner))
	assert.Equal(t, []int{1, 1, 1}, countExportedRows(t, f.outsider))
}
