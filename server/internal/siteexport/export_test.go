package siteexport_test

import (
	"bytes"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/testserver"
)

func createAdmin(t *testing.T) *testserver.Client {
	t.Parallel()
	return testserver.Start(t).CreateCompanyAdmin(api.PlanIDEnterprise)
}

// createAdminWithRecords adds four sites: one with every field, two identical ones, and one without coordinates.
func createAdminWithRecords(t *testing.T) *testserver.Client {
	admin := createAdmin(t)
	site := admin.CreateSite(func(input *api.SiteInput) {
		input.Name, input.ExternalReference = "Château d’eau <1> & _x0041_ ⚡", new("007")
		input.CustomerName, input.CustomerEmail, input.CustomerPhone = new("Garnier"), new("garnier@example.com"), new("+33 4 72 00 00 00")
		input.LengthM, input.WidthM, input.HeightM = new(1200.0), new(1.125), new(32.5)
		input.LocationFactor, input.FlashDensity = new(api.LocationFactor(0.5)), new(1.23)
		input.AlertRadiusKm, input.InspectionRadiusKm = new(8.0), new(0.5)
	})
	installation := admin.CreateInstallation(site.ID, func(input *api.InstallationInput) {
		input.Name, input.Level, input.Maker, input.Model = new("North roof"), new(api.ProtectionLevelII), new("Acme"), new("60")
		input.DeltaTUs, input.MastHeightM, input.Note = new(60.0), new(5.5), new("Key at the gate.\nLadder needed.")
		input.InstalledOn = &api.Date{Time: time.Date(1925, time.March, 4, 0, 0, 0, 0, time.UTC)}
	})
	admin.CreateInspection(installation.ID, testserver.WithFailedItem(api.InspectionItemKeySpd))
	for _, installationType := range []api.InstallationType{
		api.InstallationTypeSingleRod, api.InstallationTypeFranklinRod, api.InstallationTypeMesh,
		api.InstallationTypeShieldedRoom, api.InstallationTypeSurgeProtector, api.InstallationTypeSurgeProtector,
	} {
		admin.Server.Clock.Advance(time.Second)
		admin.CreateInstallation(site.ID, func(input *api.InstallationInput) {
			input.Type, input.Standard = installationType, api.InstallationStandardIec62305
		})
	}
	admin.CreateSite()
	admin.CreateInstallation(admin.CreateSite().ID, func(input *api.InstallationInput) {
		input.Standard, input.EquivalentStandard = api.InstallationStandardOther, new("UNE 21186")
	})
	admin.CreateSite(func(input *api.SiteInput) { *input = api.SiteInput{Name: "Silo", Address: "Corbas"} })
	return admin
}

func openExport(t *testing.T, client *testserver.Client, content api.ExportContent) *excelize.File {
	workbook, err := excelize.OpenReader(bytes.NewReader(client.ExportWorkbook(content)), excelize.Options{ShortDatePattern: "yyyy-mm-dd"})
	require.NoError(t, err)
	return workbook
}

// exportRows returns the displayed cells of each row of an export, by header.
func exportRows(t *testing.T, client *testserver.Client, content api.ExportContent) []map[string]string {
	workbook := openExport(t, client, content)
	rows, err := workbook.GetRows(workbook.GetSheetName(0))
	require.NoError(t, err)
	var records []map[string]string
	for _, row := range rows[1:] {
		record := map[string]string{}
		for index, cell := range row {
			record[rows[0][index]] = cell
		}
		records = append(records, record)
	}
	return records
}

func TestExportImportsBackUnchangedInEachLanguage(t *testing.T) {
	admin := createAdminWithRecords(t)
	for _, language := range locale.Languages {
		preview := admin.PreviewImport(admin.SetLanguage(language).ExportWorkbook(api.ExportContentAll))

		assert.Equal(t, api.ImportSummary{UnchangedSiteCount: 4}, preview.Summary, "%s: %+v", language, preview.Rows)
	}
}

func TestCoordinateWithMoreDigitsThanExcelKeepsImportsBackUnchanged(t *testing.T) {
	admin := createAdmin(t)
	admin.CreateSite(func(input *api.SiteInput) { input.Lat = new(45.761234567891234) })

	summary := admin.ImportSites(admin.ExportWorkbook(api.ExportContentSites))

	assert.Equal(t, api.ImportSummary{UnchangedSiteCount: 1}, summary)
}

func TestExportGivesAnotherAccountTheSameSites(t *testing.T) {
	admin := createAdminWithRecords(t)
	successor := admin.Server.CreateCompanyAdmin(api.PlanIDEnterprise)
	listRows := func(client *testserver.Client) []api.ImportRow {
		rows := client.PreviewImport(client.ExportWorkbook(api.ExportContentSites)).Rows
		for index := range rows {
			rows[index].RowNumber = 0
		}
		return rows
	}

	successor.ImportSites(admin.ExportWorkbook(api.ExportContentSites))

	assert.ElementsMatch(t, listRows(admin), listRows(successor))
}

func TestSiteRowHoldsTheSiteAndItsInstallation(t *testing.T) {
	rows := exportRows(t, createAdminWithRecords(t), api.ExportContentSites)

	assert.Subset(t, rows[0], map[string]string{
		"Reference": "007", "Longitude": "4.85", "Customer phone": "+33 4 72 00 00 00", "Height (m)": "32.5",
		"Installation name": "North roof", "Protection level": "II", "Installation date": "1925-03-04", "Last inspection": "2027-06-15",
	})
}

func TestInspectionRowHoldsItsResultAndMeasurement(t *testing.T) {
	rows := exportRows(t, createAdminWithRecords(t), api.ExportContentInspections)

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]string{
		"Reference": "007", "Installation name": "North roof", "Date of the visit": "2027-06-15", "Result": "Failed", "Highest earth resistance (Ω)": "6.4",
	})
}

func TestDefectRowHoldsItsItemAndState(t *testing.T) {
	rows := exportRows(t, createAdminWithRecords(t), api.ExportContentDefects)

	require.Len(t, rows, 1)
	assert.Subset(t, rows[0], map[string]string{"Reference": "007", "Checklist item": "Surge protectors", "State": "Open", "Found on": "2027-06-15"})
}

func TestFreePlanExportsTheSitesBeyondItsLimit(t *testing.T) {
	admin := createAdminWithRecords(t).SetPlan(api.PlanIDFree)

	assert.Len(t, exportRows(t, admin, api.ExportContentSites), 10)
}

func TestNameThatStartsWithAnEqualsSignStaysText(t *testing.T) {
	admin := createAdmin(t)
	admin.ImportSites([]byte("Name,Town\n=SUM(1+1),Corbas\n"))

	workbook := openExport(t, admin, api.ExportContentSites)

	cellType, err := workbook.GetCellType(workbook.GetSheetName(0), "A2")
	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
	assert.Equal(t, "=SUM(1+1)", exportRows(t, admin, api.ExportContentSites)[0]["Site name"])
}

func TestWorkbooksShowNoMessageIDInAnyLanguage(t *testing.T) {
	admin := createAdminWithRecords(t)
	for _, language := range locale.Languages {
		for _, content := range []api.ExportContent{api.ExportContentAll, api.ExportContentTemplate} {
			workbook := openExport(t, admin.SetLanguage(language), content)
			for _, sheetName := range workbook.GetSheetList() {
				rows, err := workbook.GetRows(sheetName)
				require.NoError(t, err)
				for _, cell := range slices.Concat(rows...) {
					assert.NotRegexp(t, `^(app|sheet|inspection)\.`, cell)
				}
			}
		}
	}
}

func TestEveryColumnOfAFilledTemplateIsRecognizedInEachLanguage(t *testing.T) {
	admin := createAdmin(t)
	for _, language := range locale.Languages {
		template := openExport(t, admin.SetLanguage(language), api.ExportContentTemplate)
		require.NoError(t, template.SetSheetRow(template.GetSheetName(0), "A2", &[]string{"Barn", "A-1", "Corbas"}))
		content, err := template.WriteToBuffer()
		require.NoError(t, err)

		preview := admin.PreviewImport(content.Bytes())

		assert.Equal(t, 1, preview.Summary.CreatedSiteCount, language)
		for _, column := range preview.Columns {
			assert.Contains(t, preview.FieldChoices, api.ImportChoice{Value: string(column.Field), Label: column.Header})
		}
	}
}
