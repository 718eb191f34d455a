package siteimport_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
)

func TestInvalidValueIsReportedByRowAndColumn(t *testing.T) {
	admin := createAdmin(t)
	for row, expectedError := range map[string]string{
		";Corbas":                            "A4 required",
		strings.Repeat("n", 300) + ";Corbas": "A4 max_length",
		"Barn;":                              "B4 required",
		"Barn;#REF!":                         "B4 formula_error",
		"Barn;Corbas;95.2;4.9":               "C4 coordinate_out_of_range",
		"Barn;Corbas;45.67;north":            "D4 invalid_coordinate",
		"Barn;Corbas;45.67;":                 "D4 incomplete_position",
		"Barn;Corbas;0;0":                    "C4 zero_position",
		"Barn;Corbas;4.9;45.67":              "C4 swapped_position",
		"Barn;Corbas;45.67;-4.9":             "C4 swapped_position",
		"Barn;Corbas;;;tall":                 "E4 invalid_number",
		"Barn;Corbas;;;12 kg":                "E4 invalid_number",
		"Barn;Corbas;;;5000":                 "E4 exclusive_range",
		"Barn;Corbas;;;;umbrella":            "F4 invalid_choice",
		"Barn;Corbas;;;;ESE;31/02/2026":      "G4 invalid_date",
		"Barn;Corbas;;;;ESE;2031-01-01":      "G4 date_in_future",
		"Barn;Corbas;;;;;;extra":             "4 extra_cells",
		"Total;;45.7;4.8;120":                "4 total_row",
	} {
		content := joinLines("Our sites", "Name;Town;Latitude;Longitude;Height;Installation type;Last inspection", "", row)

		assert.Equal(t, []string{expectedError}, listErrors(admin.PreviewImport(content)), row)
	}
}

func TestRowNumberCountsACellWithLineBreaksOnce(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Name,Address", "Barn,\"3 rue Haute\nCorbas\"", "Silo,Corbas"))

	assert.Equal(t, 3, preview.Rows[1].RowNumber)
}

func TestRowErrorIsInTheUsersLanguage(t *testing.T) {
	preview := createAdmin(t).SetLanguage(api.LanguageFr).PreviewImport(replaceText(cleanFile, "46.2075", "146.2"))

	assert.Regexp(t, "146.2.*une latitude", preview.Rows[0].Errors[0].Message)
}

func TestFileWithAnInvalidRowIsRefusedWhole(t *testing.T) {
	admin := createAdmin(t)

	response := admin.SubmitImport(replaceText(cleanFile, "46.2075", "146.2"))

	response.RequireError(http.StatusUnprocessableEntity, "import_invalid_rows")
	assert.Zero(t, countSites(admin))
}

func TestRowWithAnImpossibleCoordinateIsNotGeocodedWhenInvalidRowsAreSkipped(t *testing.T) {
	admin := createAdmin(t)

	summary := admin.ImportSites(replaceText(cleanFile, "46.2075", "146.2"), skipInvalidRows)

	assert.Equal(t, api.ImportSummary{CreatedSiteCount: 2, CreatedInstallationCount: 2, InvalidRowCount: 1}, summary)
	assert.Equal(t, 2, countSites(admin))
}

func TestRowWithoutCoordinatesIsApproximatelyAtItsTown(t *testing.T) {
	admin := createAdmin(t)

	summary := admin.ImportSites(joinLines("Name,Postcode,Town", "Barn,69960,Corbas"))

	site := findSite(admin, "Barn")
	assert.Equal(t, 1, summary.ApproximateSiteCount)
	assert.Equal(t, new(api.LocationPrecisionLocality), site.LocationPrecision)
	assert.InDelta(t, 45.67, *site.Lat, 0.02)
}

func TestRowWithAnUnknownTownHasNoPositionAndAWarning(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Name,Town", "Barn,Xyzzyville"))

	assert.Nil(t, preview.Rows[0].Site.Lat)
	assert.Equal(t, "town_not_found", preview.Rows[0].Warnings[0].Code)
}

func TestTownIsLookedUpInTheCountryOfTheOtherRows(t *testing.T) {
	admin := createAdmin(t)
	for address, expectedLongitude := range map[string]float64{
		"Guadalajara": -3.2, "Valencia": -0.4, "Guadalajara, México": -103.3, "69006 Lyon": 4.8,
	} {
		content := joinLines("Name;Address", "A;"+address, "B;Madrid", "C;Bilbao", "D;Getafe", "E;Gijón", "F;Badajoz", "G;Huelva")

		assert.InDelta(t, expectedLongitude, *admin.PreviewImport(content).Rows[0].Site.Lng, 0.2, address)
	}
}

func TestRowsOfOneSiteBecomeItsInstallations(t *testing.T) {
	admin := createAdmin(t)

	admin.ImportSites(joinLines("Name,Town,Installation,Type", "Barn,Corbas,Roof,ESE", "BARN,Corbas,Panel,SPD"))

	assert.Len(t, listInstallations(admin, "Barn"), 2)
}

func TestRowThatContradictsAnEarlierRowOfItsSiteIsInvalid(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Name,Town,Height", "Barn,Corbas,10", "Barn,Corbas,12"))

	assert.Equal(t, []string{"C3 conflicting_rows"}, listErrors(preview))
}

func TestNamesakesAtDifferentPositionsAreSeparateSites(t *testing.T) {
	preview := createAdmin(t).PreviewImport(joinLines("Name,Town,Lat,Lon", "Water tower,Corbas,45.66,4.90", "Water tower,Corbas,45.68,4.91"))

	assert.Equal(t, 2, preview.Summary.CreatedSiteCount)
}
