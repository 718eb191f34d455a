package siteimport_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

var ambiguousDateFile = joinLines(
	"Name,Town,Type,Installation date,Last inspection",
	"Barn,Corbas,ESE,03/04/2019,02/05/2026",
	"Silo,Corbas,ESE,01/02/2020,06/07/2026",
)

func withFields(fields ...api.ImportField) testserver.ImportOption {
	return func(options *api.ImportOptions) { options.Fields = &fields }
}

func TestDateOrderIsAskedOnceForTheWholeFile(t *testing.T) {
	questions := createAdmin(t).PreviewImport(ambiguousDateFile).Questions

	assert.Equal(t, []api.ImportQuestion{{
		Option:  api.ImportQuestionOptionDateOrder,
		Text:    "Which date is 03/04/2019 in the column “Installation date”?",
		Choices: []api.ImportChoice{{Value: "day_first", Label: "3 April 2019"}, {Value: "month_first", Label: "4 March 2019"}},
	}}, questions)
}

func TestImportIsRefusedWhileAQuestionIsUnanswered(t *testing.T) {
	response := createAdmin(t).SubmitImport(ambiguousDateFile, skipInvalidRows)

	response.RequireError(http.StatusUnprocessableEntity, "import_unanswered")
}

func TestAnswerDecidesTheDateOrder(t *testing.T) {
	preview := createAdmin(t).PreviewImport(ambiguousDateFile, func(options *api.ImportOptions) { options.DateOrder = new(api.DateOrderMonthFirst) })

	assert.Equal(t, "2026-02-05", preview.Rows[0].Installation.LastInspectionOn.String())
}

func TestAnswerDecidesTheDecimalSeparator(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Name;Town;Length", "Barn;Corbas;1,200"),
		func(options *api.ImportOptions) { options.DecimalSeparator = new(api.DecimalSeparatorPoint) })

	require.Len(t, preview.Questions, 1)
	assert.Equal(t, new(1200.0), preview.Rows[0].Site.LengthM)
}

func TestAnswerGivesItsTypeToAnInstallationWithoutOne(t *testing.T) {
	admin := createAdmin(t)

	admin.ImportSites(joinLines("Name,Town,Last inspection", "Barn,Corbas,2027-03-24"),
		func(options *api.ImportOptions) { options.InstallationType = new(api.InstallationTypeMesh) })

	assert.Equal(t, api.InstallationTypeMesh, listInstallations(admin, "Barn")[0].Type)
}

func TestChosenFieldsReplaceUnrecognizedHeaders(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Objekt;Notiz;Ort", "Barn;Old;Corbas"),
		withFields(api.ImportFieldName, api.ImportFieldIgnored, api.ImportFieldTown))

	assert.Equal(t, "Barn", preview.Rows[0].Site.Name)
	assert.Equal(t, "Corbas", preview.Rows[0].Site.Address)
}

func TestFieldCannotBeChosenForTwoColumns(t *testing.T) {
	response := createAdmin(t).SubmitImportPreview(joinLines("Name,Town", "Barn,Corbas"), withFields(api.ImportFieldName, api.ImportFieldName))

	response.RequireInvalidField("options.fields")
}

func TestTypeColumnIsIgnoredWhenItHoldsTypesOfBuilding(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Name,Town,Type", "Barn,Corbas,Farm"))

	assert.Equal(t, api.ImportFieldIgnored, preview.Columns[2].Field)
}
