package siteimport_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"fulmara/internal/api"
)

const siteSheet = "Sites"

func buildWorkbook(t *testing.T) *excelize.File {
	workbook := excelize.NewFile()
	cells{{"Prepared by", "Claire"}, {"Year", "2027"}}.writeSheet(t, workbook, "Sheet1")
	splitCleanFile().writeSheet(t, workbook, siteSheet)
	return workbook
}

// encodeWithColumn stores values in a column of the clean workbook, displayed with numberFormat.
func encodeWithColumn(t *testing.T, workbook *excelize.File, letter, numberFormat string, values ...any) []byte {
	require.NoError(t, workbook.SetSheetCol(siteSheet, letter+"2", &values))
	styleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: &numberFormat})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(siteSheet, letter+"2", letter+"4", styleID))
	return encodeWorkbook(t, workbook)
}

func TestEachWorkbookReadsLikeTheCleanFile(t *testing.T) {
	dates := []any{
		time.Date(2027, time.March, 24, 0, 0, 0, 0, time.UTC),
		time.Date(2027, time.May, 2, 18, 0, 0, 0, time.UTC),
		time.Date(2026, time.December, 15, 0, 0, 0, 0, time.UTC),
	}
	workbook1904 := buildWorkbook(t)
	require.NoError(t, workbook1904.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))

	assertFilesReadLikeTheCleanFile(t, map[string][]byte{
		"text cells":            encodeWorkbook(t, buildWorkbook(t)),
		"date cells":            encodeWithColumn(t, buildWorkbook(t), "K", "mm-dd-yy", dates...),
		"date cells from 1904":  encodeWithColumn(t, workbook1904, "K", "dd/mm/yyyy", dates...),
		"rounded coordinates":   encodeWithColumn(t, buildWorkbook(t), "F", "0.0", 46.2075, 45.6675, 48.3825),
		"numbers with a unit":   encodeWithColumn(t, buildWorkbook(t), "I", `0" m"`, 32.5, 12, 8.25),
		"zero-padded postcodes": encodeWithColumn(t, buildWorkbook(t), "D", "00000", 1000, 69960, 29200),
	})
}

func TestReferenceKeepsTheZerosThatItsCellDisplays(t *testing.T) {
	preview := createAdmin(t).PreviewImport(encodeWithColumn(t, buildWorkbook(t), "B", "0000", 7, 8, 9))

	assert.Equal(t, "0007", *preview.Rows[0].Site.ExternalReference)
}

func TestNumericCellWithThreeDecimalsIsNotAmbiguous(t *testing.T) {
	preview := createAdmin(t).PreviewImport(encodeWithColumn(t, buildWorkbook(t), "I", "0.000", 12.125, 12, 8))

	assert.Equal(t, new(12.125), preview.Rows[0].Site.HeightM)
}

func TestFirstValueOfADateColumnIsADate(t *testing.T) {
	preview := createAdmin(t).PreviewImport(encodeWithColumn(t, buildWorkbook(t), "K", "dd/mm/yyyy", 46470))

	assert.Equal(t, new("2027-03-24"), preview.Columns[10].FirstValue)
}

func TestChosenSheetIsReadInsteadOfTheRecognizedOne(t *testing.T) {
	workbook := buildWorkbook(t)
	cells{{"Name", "Town"}, {"Barn", "Corbas"}}.writeSheet(t, workbook, "Prospects")

	preview := createAdmin(t).PreviewImport(encodeWorkbook(t, workbook), func(options *api.ImportOptions) { options.SheetName = new("Prospects") })

	assert.Equal(t, []string{"Sheet1", siteSheet, "Prospects"}, preview.SheetNames)
	assert.Equal(t, "Barn", preview.Rows[0].Site.Name)
}
