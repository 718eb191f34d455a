package report_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func withInput(name string, value any) func(testserver.JSON) {
	return func(inputs testserver.JSON) { inputs[name] = value }
}

func TestLevelReportPrintsItsInputsWorkingAndResult(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindLevel)

	assertContainsAll(t, text,
		"This building needs level IV lightning protection", "20 × 10 × 10 m",
		"9πH² 4,827 m²", "10⁻⁶ 0.0097", "Ng 0.0029", "Simplified method", "secondary sources")
}

func TestLevelReportPrintsBothMethodsForASensitiveBuilding(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindLevel, withInput("consequences", "environmental"))

	assertContainsAll(t, text, "needs level II lightning protection", "0.00055 Tolerable strikes per year", "Ng 0.0029", "= 1 × 1 × 1 × 10 10")
}

func TestLevelReportPrintsTheThresholdsOfItsMethod(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindLevel)

	assert.Contains(t, text, "Level I above 98 %, II above 95 %, III above 90 %, otherwise IV")
}

func TestLevelReportPrintsNoEfficiencyWhenNoProtectionIsRequired(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindLevel, withInput("flashDensity", 0.5))

	assert.Contains(t, text, "Nd ≤ Nc None required")
	assert.NotContains(t, text, "Efficiency")
}

func TestStudyReportPrintsTheStoredResultWithoutRecomputingIt(t *testing.T) {
	f := newFixture(t)
	study := f.admin.CreateStudy(f.site.ID, api.StudyKindLevel)

	f.server.ExecuteSQL(`UPDATE studies SET calculation = calculation || '{"ae": 1234}'`)

	assert.Contains(t, f.renderText(study.ID), "1,234 m²")
}

func TestStudyReportWarnsWhenTheSiteHasChangedSince(t *testing.T) {
	f := newFixture(t)
	study := f.admin.CreateStudy(f.site.ID, api.StudyKindLevel)

	f.server.ExecuteSQL("UPDATE sites SET length_m = 40, width_m = 10, height_m = 10")

	assert.Contains(t, f.renderText(study.ID), "The site’s dimensions have changed since this study.")
}

func TestESEReportPrintsItsRadiusCoverageAndRemedy(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindEse)

	assertContainsAll(t, text,
		"The design leaves 1 point unprotected", "Loading bay is 12.2 m outside.", "A rod of at least 42 µs",
		"54.5 m Protection radius Rp", "33.4 m from A 21.1 m Covered", "66.7 m from A −12.2 m Uncovered", "Scale 1:1,000")
}

func TestESEReportNamesItsStandardAndNeverIEC62305(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindEse)

	assert.Contains(t, text, "Method and edition NF C 17-102:2011")
	assert.NotContains(t, text, "62305")
}

func TestESEReportSaysWhenDeltaTIsCapped(t *testing.T) {
	masts := []testserver.JSON{{"lat": 45.76, "lng": 4.83, "heightM": 5, "deltaTUs": 80}}

	text := newFixture(t).renderStudyText(api.StudyKindEse, withInput("masts", masts))

	assertContainsAll(t, text, "A ΔT above 60 µs is calculated as 60 µs", "60 µs declared 80 µs")
}

func TestESEReportSaysCoverageIsNotAssessedWithoutPoints(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindEse, withInput("points", []testserver.JSON{}))

	assertContainsAll(t, text, "The building’s coverage was not assessed", "Not assessed Points covered")
}

func TestESEReportPrintsNoRadiusForAPointThatTheMastDoesNotClear(t *testing.T) {
	points := []testserver.JSON{{"name": "Antenna", "lat": 45.7601, "lng": 4.83, "elevationM": 4}}

	text := newFixture(t).renderStudyText(api.StudyKindEse, withInput("points", points))

	assert.Contains(t, text, "4 m 1 m – 11.1 m from A – Uncovered, mast too short")
}

func TestESEReportPrintsAWarningAndNoCoordinatesForAnApproximateLocation(t *testing.T) {
	f := newFixture(t)
	f.server.ExecuteSQL("UPDATE sites SET location_precision = 'locality'")

	text := f.renderStudyText(api.StudyKindEse)

	assert.Contains(t, text, "The site’s location is approximate.")
	assert.NotContains(t, text, "45.76°")
}

func TestESEReportPrintsNoOriginThatIsNotGeoreferenced(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindEse, withInput("origin", api.EseOrigin{Lat: 45.76, Lng: 4.83}))

	assert.NotContains(t, text, "4.83°")
}

func TestFrenchReportPrintsDecimalCommas(t *testing.T) {
	f := newFixture(t)
	f.admin.SetLanguage(api.LanguageFr)

	assertContainsAll(t, f.renderStudyText(api.StudyKindLevel, withInput("locationFactor", 0.5)), "Cd = 0,5", "4 827 m²", "0,0048")
}

func TestConventionalReportPrintsItsDesignValues(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindConventional)

	assertContainsAll(t, text,
		"One central rod does not protect the whole roof", "Protection angle 69.6°", "Rolling sphere radius 45 m",
		"15 × 15 m Mesh size", "7 Down conductors", "IEC 62305-3:2010")
}

func TestConventionalReportPrintsNoAngleForARodAboveTheSphere(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindConventional, withInput("rodHeightM", 50))

	assert.Contains(t, text, "Protection angle Does not apply")
}

func TestConventionalReportPrintsNoElectrodeLengthWithoutSoilResistivity(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindConventional, withInput("level", "I"))

	assertContainsAll(t, text, "Soil resistivity Not recorded", "need the soil resistivity. Not calculated")
}

func TestRiskReportPrintsItsRiskSolutionsAndEdition(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindRisk)

	assertContainsAll(t, text,
		"The risk to life is too high", "R1 is 2.51 times the limit.", "Indoors 2.51 × 10⁻⁵", "AD 2,578",
		"Lightest solutions", "IEC 62305-2:2010", "A 2024 edition of this standard exists")
}

func TestRiskReportPrintsNoValueForAComponentThatIsNotCounted(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindRisk)

	assert.Contains(t, text, "RC · Failure, strike to the building Not counted")
}

func TestRiskReportWarnsWhenNoLineIsListed(t *testing.T) {
	text := newFixture(t).renderStudyText(api.StudyKindRisk, withInput("lines", []testserver.JSON{}))

	assertContainsAll(t, text, "The risk to life is tolerable", "No line is listed")
}
