package siteimport_test

import (
	"archive/zip"
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/picture/picturetest"
	"fulmara/internal/testserver"
)

// createArchive returns a ZIP file whose only entry declares expandedBytes.
func createArchive(t *testing.T, entryName string, expandedBytes uint64) []byte {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: entryName, UncompressedSize64: expandedBytes})
	require.NoError(t, err)
	require.NoError(t, archive.Close())
	return content.Bytes()
}

func TestFileOverTwentyThousandRowsIsRefused(t *testing.T) {
	refusal := createAdmin(t).SubmitImportPreview(generateFile(20_001)).RequireError(http.StatusRequestEntityTooLarge, "too_many_rows")

	assert.Contains(t, refusal.Message, "20,000 rows")
}

func TestFileOverTenMegabytesIsRefused(t *testing.T) {
	admin := createAdmin(t)
	for _, byteCount := range []int{10<<20 + 1, 10<<20 + 200_000} {
		refusal := admin.SubmitImportPreview(make([]byte, byteCount)).RequireError(http.StatusRequestEntityTooLarge, "too_large")

		assert.Contains(t, refusal.Message, "10 MB")
	}
}

func TestWorkbookThatExpandsPastTheLimitIsRefused(t *testing.T) {
	response := createAdmin(t).SubmitImportPreview(createArchive(t, "xl/worksheets/sheet1.xml", 101<<20))

	assert.Contains(t, response.RequireError(http.StatusRequestEntityTooLarge, "workbook_too_large").Message, "100 MB")
}

func TestFileWithTooManyColumnsIsRefused(t *testing.T) {
	response := createAdmin(t).SubmitImportPreview(joinLines("Name,Town"+strings.Repeat(",Other", 255), "Barn,Corbas"))

	response.RequireError(http.StatusRequestEntityTooLarge, "too_many_columns")
}

func TestFileThatIsNoSpreadsheetIsRefused(t *testing.T) {
	admin := createAdmin(t)
	workbook := encodeWorkbook(t, buildWorkbook(t))
	for name, content := range map[string][]byte{
		"photo":              picturetest.CreateJPEG(t, 64, 48),
		"PDF":                joinLines("%PDF-1.7", "Name,Town", "Barn,Corbas"),
		"JSON":               joinLines(`[{"name":"Barn","town":"Corbas"},`, `{"name":"Silo","town":"Corbas"}]`),
		"prose":              joinLines("Dear Claire, hello.", "The list follows.", "Regards"),
		"Word document":      createArchive(t, "word/document.xml", 0),
		"truncated workbook": workbook[:len(workbook)/2],
	} {
		refusal := testserver.Decode[api.Error](admin.SubmitImportPreview(content), http.StatusUnprocessableEntity)

		assert.Equal(t, "not_a_spreadsheet", refusal.Code, name)
	}
}

func TestFileWithoutRowsIsRefused(t *testing.T) {
	admin := createAdmin(t)
	for _, content := range [][]byte{{}, []byte("Name,Town"), admin.ExportWorkbook(api.ExportContentTemplate)} {
		admin.SubmitImportPreview(content).RequireError(http.StatusUnprocessableEntity, "import_empty")
	}
}

func TestUnclosedQuoteIsRefusedWithItsLineNumber(t *testing.T) {
	response := createAdmin(t).SubmitImportPreview(joinLines("Name,Town", "Barn,Corbas", `"Silo,Corbas`, "Mill,Corbas"))

	assert.Contains(t, response.RequireError(http.StatusUnprocessableEntity, "unclosed_quote").Message, "line 3")
}

func TestPreviewReportsThePlanLimit(t *testing.T) {
	preview := createAdmin(t).SetPlan(api.PlanIDProSolo).PreviewImport(generateFile(51))

	require.NotNil(t, preview.PlanError)
	assert.Equal(t, "plan_limit", preview.PlanError.Code)
}

func TestImportOverThePlanLimitWritesNothing(t *testing.T) {
	admin := createAdmin(t).SetPlan(api.PlanIDProSolo)

	admin.SubmitImport(generateFile(51)).RequireError(http.StatusForbidden, "plan_limit")

	assert.Zero(t, countSites(admin))
}

func TestSiteBeyondADowngradedPlanIsNotUpdated(t *testing.T) {
	admin := createAdmin(t)
	admin.ImportSites(joinLines("Name,Town", "Barn,Corbas", "Silo,Corbas"))

	preview := admin.SetPlan(api.PlanIDFree).PreviewImport(joinLines("Name,Town,Height", "Barn,Corbas,10", "Silo,Corbas,30"))

	assert.Equal(t, []string{"3 read_only_site"}, listErrors(preview))
	assert.Nil(t, preview.PlanError)
}
