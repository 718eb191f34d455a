package study_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

type JSON = testserver.JSON

func startWithProfessional(t *testing.T) *testserver.Client {
	t.Helper()
	return testserver.Start(t).CreateCompanyAdmin(api.PlanIDProTeam)
}

func previewStudy(client *testserver.Client, kind api.StudyKind, changes ...func(inputs JSON)) *testserver.Response {
	inputs := testserver.NewStudyInputs(kind)
	for _, applyChange := range changes {
		applyChange(inputs)
	}
	return client.Post("/studies/preview", JSON{"kind": kind, "inputs": inputs})
}

func setInput(name string, value any) func(JSON) {
	return func(inputs JSON) { inputs[name] = value }
}

func removeInput(name string) func(JSON) {
	return func(inputs JSON) { delete(inputs, name) }
}

func setFirstItem(listName, name string, value any) func(JSON) {
	return func(inputs JSON) { inputs[listName].([]JSON)[0][name] = value }
}

func repeatFirstItem(listName string, count int) func(JSON) {
	return func(inputs JSON) { inputs[listName] = slices.Repeat(inputs[listName].([]JSON)[:1], count) }
}

func TestPreviewGivesTheResultsAtTheTopLevel(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)

	for kind, expectedResults := range map[api.StudyKind]map[string]float64{
		"level":        {"ae": 4827, "nd": 0.00965, "nc": 0.0029},
		"ese":          {"rpM": 54.5},
		"conventional": {"protectionAngleDeg": 69.6, "meshSizeM": 15, "downConductorCount": 7},
		"risk":         {"r1": 2.51e-5},
	} {
		results := testserver.Decode[JSON](previewStudy(client, kind), http.StatusOK)

		for name, expected := range expectedResults {
			assert.InEpsilon(t, expected, results[name], 0.002, "%s of %s", name, kind)
		}
	}
}

func TestPreviewStoresNothing(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)

	previewStudy(client, "level").RequireStatus(http.StatusOK)

	assert.Zero(t, client.Server.CountRows("studies", "true"))
}

func TestEsePreviewGivesTheMarginOfEachPoint(t *testing.T) {
	t.Parallel()

	points := testserver.Decode[api.EseCalculation](previewStudy(startWithProfessional(t), "ese"), http.StatusOK).Points

	require.Len(t, points, 2)
	assert.True(t, points[0].IsCovered)
	assert.False(t, points[1].IsCovered)
	assert.InDelta(t, 54.54-66.72, points[1].MarginM, 0.01)
}

func TestEsePreviewGivesTheRadiusWithoutPoints(t *testing.T) {
	t.Parallel()

	response := previewStudy(startWithProfessional(t), "ese", removeInput("points"))

	assert.InDelta(t, 54.54, testserver.Decode[api.EseCalculation](response, http.StatusOK).RpM, 0.01)
}

func TestPreviewAnswersMastTooShortUnder2M(t *testing.T) {
	t.Parallel()

	response := previewStudy(startWithProfessional(t), "ese", setFirstItem("masts", "heightM", 1.5))

	response.RequireError(http.StatusUnprocessableEntity, "mast_too_short")
	assert.Equal(t, "Mast too short: enter at least 2 m.", response.RequireInvalidField("inputs.masts.0.heightM"))
}

func TestPreviewNamesTheInvalidFieldAndItsRange(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)

	for _, testCase := range []struct {
		kind                api.StudyKind
		change              func(JSON)
		field, expectedText string
	}{
		{"level", setInput("heightM", 301), "heightM", "above 0 and up to 300"},
		{"level", setInput("lengthM", 0), "lengthM", "above 0"},
		{"level", setInput("widthM", "10"), "widthM", "not valid"},
		{"level", removeInput("widthM"), "widthM", "required"},
		{"level", setInput("locationFactor", 0.75), "locationFactor", "0.25, 0.5, 1, 2"},
		{"level", setInput("flashDensity", 0.05), "flashDensity", "from 0.1 to 20"},
		{"level", removeInput("flashDensity"), "flashDensity", "thunderstorm days"},
		{"level", setInput("thunderstormDays", 20), "thunderstormDays", "not both"},
		{"level", setInput("rodHeightM", 5), "rodHeightM", "not accepted"},
		{"ese", setInput("level", "none"), "level", "I, II, III, IV"},
		{"ese", setFirstItem("masts", "deltaTUs", 9), "masts.0.deltaTUs", "from 10 to 200"},
		{"ese", setFirstItem("points", "lat", 91), "points.0.lat", "90"},
		{"ese", repeatFirstItem("masts", 0), "masts", "at least 1"},
		{"ese", repeatFirstItem("masts", 21), "masts", "20"},
		{"ese", repeatFirstItem("points", 201), "points", "200"},
		{"conventional", setInput("rodHeightM", 0), "rodHeightM", "from 0.1 to 300"},
		{"risk", removeInput("flashDensity"), "flashDensity", "thunderstorm days"},
		{"risk", setFirstItem("lines", "withstandVoltageKv", 3), "lines.0.withstandVoltageKv", "1, 1.5, 2.5, 4, 6"},
		{"risk", setFirstItem("zones", "hoursPerYear", 9000), "zones.0.hoursPerYear", "from 0 to 8,760"},
		{"risk", setFirstItem("zones", "personCount", 0), "zones.0.personCount", "person"},
		{"risk", repeatFirstItem("zones", 0), "zones", "at least 1"},
	} {
		message := previewStudy(client, testCase.kind, testCase.change).RequireInvalidField("inputs." + testCase.field)

		assert.Contains(t, message, testCase.expectedText, "%s of %s", testCase.field, testCase.kind)
	}
}

func TestPreviewNamesTheKindWhenItIsUnknownOrMissing(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t)

	for _, body := range []JSON{{"kind": "solar", "inputs": JSON{}}, {"inputs": JSON{}}} {
		assert.Contains(t, client.Post("/studies/preview", body).RequireInvalidField("kind"), "conventional, ese, level, risk")
	}
}

func TestLevelPreviewPointsToTheRiskAssessmentInTheUsersLanguageAboveNg20(t *testing.T) {
	t.Parallel()
	client := startWithProfessional(t).SetLanguage(api.LanguageFr)

	message := previewStudy(client, "level", setInput("flashDensity", 32)).RequireInvalidField("inputs.flashDensity")

	assert.Contains(t, message, "de 0,1 à 20")
	assert.Contains(t, message, "analyse du risque")
}

func TestLevelPreviewNamesTheThunderstormDaysWhenTheyGiveNgAbove20(t *testing.T) {
	t.Parallel()

	response := previewStudy(startWithProfessional(t), "level", removeInput("flashDensity"), setInput("thunderstormDays", 201))

	assert.Contains(t, response.RequireInvalidField("inputs.thunderstormDays"), "risk assessment")
}

func TestRiskPreviewAcceptsNgAbove20(t *testing.T) {
	t.Parallel()

	response := previewStudy(startWithProfessional(t), "risk", setInput("flashDensity", 32))

	assert.InEpsilon(t, 8*2.506e-5, testserver.Decode[api.RiskCalculation](response, http.StatusOK).R1, 0.001)
}

func TestPreviewIsRefusedOnAPlanWithoutStudies(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).CreateCompanyAdmin(api.PlanIDFree)

	previewStudy(client, "level").RequireError(http.StatusForbidden, "plan_limit")
}

func TestPreviewIsRefusedForACustomerOnAProfessionalPlan(t *testing.T) {
	t.Parallel()
	client := testserver.Start(t).CreateCustomer(api.PlanIDProSolo)

	previewStudy(client, "level").RequireError(http.StatusForbidden, "professional_required")
}
