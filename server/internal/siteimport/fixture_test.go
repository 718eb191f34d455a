package siteimport_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"fulmara/internal/api"
	"fulmara/internal/optional"
	"fulmara/internal/testserver"
)

var cleanFile = joinLines(
	"Site name,Reference,Address,Postcode,Town,Latitude,Longitude,Customer,Height (m),Installation type,Last inspection",
	"Château d’eau,A-1,3 rue des Prés,01000,Bourg-en-Bresse,46.2075,5.2275,Régie des eaux,32.5,ESE rod,2027-03-24",
	"Entrepôt Cœur,A-2,8 rue du Mont-Blanc,69960,Corbas,45.6675,4.9025,Garnier,12,Mesh cage,2027-05-02",
	"Phare,A-3,Quai de la Douane,29200,Brest,48.3825,-4.4850,Port de Brest,8.25,Franklin rod,2026-12-15",
)

func createAdmin(t *testing.T) *testserver.Client {
	t.Parallel()
	return testserver.Start(t).CreateCompanyAdmin(api.PlanIDEnterprise)
}

func joinLines(lines ...string) []byte {
	return []byte(strings.Join(lines, "\n") + "\n")
}

func replaceText(content []byte, oldAndNewTexts ...string) []byte {
	return []byte(strings.NewReplacer(oldAndNewTexts...).Replace(string(content)))
}

func generateFile(siteCount int) []byte {
	lines := []string{"Site name,Latitude,Longitude,Installation type"}
	for number := 1; number <= siteCount; number++ {
		lines = append(lines, fmt.Sprintf("Site %d,45.7,4.8,ESE rod", number))
	}
	return joinLines(lines...)
}

// cells is a header row and the rows below it.
type cells [][]string

func splitCleanFile() cells {
	var rows cells
	for line := range strings.Lines(string(cleanFile)) {
		rows = append(rows, strings.Split(strings.TrimSpace(line), ","))
	}
	return rows
}

func (c cells) withHeaders(headers string) cells {
	c[0] = strings.Split(headers, ",")
	return c
}

func (c cells) withValues(header string, values ...string) cells {
	columnIndex := slices.Index(c[0], header)
	for index, value := range values {
		c[index+1][columnIndex] = value
	}
	return c
}

func (c cells) encodeCSV(t *testing.T, separator rune) []byte {
	var content bytes.Buffer
	writer := csv.NewWriter(&content)
	writer.Comma = separator
	require.NoError(t, writer.WriteAll(c))
	return content.Bytes()
}

func (c cells) writeSheet(t *testing.T, workbook *excelize.File, sheetName string) {
	_, err := workbook.NewSheet(sheetName)
	require.NoError(t, err)
	for index, row := range c {
		require.NoError(t, workbook.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
}

func encodeWorkbook(t *testing.T, workbook *excelize.File) []byte {
	content, err := workbook.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

// listOutcomes returns the rows of a preview without their position in the file.
func listOutcomes(preview api.ImportPreview) []api.ImportRow {
	for index := range preview.Rows {
		preview.Rows[index].RowNumber = 0
	}
	return preview.Rows
}

// listErrors returns each error as its cell and its code, such as "B3 invalid_date".
func listErrors(preview api.ImportPreview) []string {
	var descriptions []string
	for _, row := range preview.Rows {
		for _, problem := range row.Errors {
			descriptions = append(descriptions, fmt.Sprintf("%s%d %s", optional.GetOr(problem.Column, ""), row.RowNumber, problem.Code))
		}
	}
	return descriptions
}

func countSites(client *testserver.Client) int {
	return client.Server.CountRows("sites", "true")
}

func findSite(client *testserver.Client, name string) api.Site {
	client.Server.T.Helper()
	sites := testserver.Decode[api.SitePage](client.Get("/sites"), http.StatusOK).Items
	index := slices.IndexFunc(sites, func(site api.Site) bool { return site.Name == name })
	require.GreaterOrEqual(client.Server.T, index, 0, "no site is named %q", name)
	return sites[index]
}

func listInstallations(client *testserver.Client, siteName string) []api.Installation {
	response := client.Get("/installations?siteId=" + findSite(client, siteName).ID.String())
	return testserver.Decode[api.InstallationPage](response, http.StatusOK).Items
}

func skipInvalidRows(options *api.ImportOptions) {
	options.SkipsInvalidRows = new(true)
}
