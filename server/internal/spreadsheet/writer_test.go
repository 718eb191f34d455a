package spreadsheet_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/spreadsheet"
)

func TestColumnsAreDeclaredInAscendingOrder(t *testing.T) {
	columns := []spreadsheet.Column{{Header: "Name"}, {Header: "Town"}, {Header: "Height"}}

	workbook, err := spreadsheet.WriteWorkbook(spreadsheet.Sheet{Name: "Sites", Columns: columns, Rows: slices.Values([][]any{})})

	require.NoError(t, err)
	archive, err := zip.NewReader(bytes.NewReader(workbook.Bytes()), int64(workbook.Len()))
	require.NoError(t, err)
	sheetXML, err := fs.ReadFile(archive, "xl/worksheets/sheet1.xml")
	require.NoError(t, err)
	assert.Regexp(t, `<cols><col min="1"[^>]*><col min="2"[^>]*><col min="3"[^>]*></cols>`, string(sheetXML))
}
