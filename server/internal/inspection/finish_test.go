package inspection_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func TestFinishMovesNextInspectionByInterval(t *testing.T) {
	f := startFixture(t)

	f.createInspection()

	assert.Equal(t, "2028-06-15", f.getInstallation().NextInspectionOn.String())
}

func TestFinishPassesWithWarning(t *testing.T) {
	f := startFixture(t)

	inspection := f.createInspection(testserver.WithItem(api.InspectionItem{Key: api.InspectionItemKeySpd, Verdict: new(api.ItemVerdictWarn)}))

	assert.Equal(t, new(api.InspectionVerdictPass), inspection.Verdict)
}

func TestFinishNotifiesCustomerOfSite(t *testing.T) {
	f := startFixture(t)
	socket := f.addCustomer().ConnectSocket()

	f.createInspection()

	assert.Equal(t, []api.RecordReference{{ID: f.installation.SiteID}}, testserver.WaitForEvents[api.RecordReference](socket, "site:changed", 1))
}

func TestFinishMovesNoDueDateWithUncheckedItem(t *testing.T) {
	f := startFixture(t)

	inspection := f.createInspection(withUncheckedItem(api.InspectionItemKeyEarthResistance, "Pit flooded"))

	assert.True(t, inspection.IsPartial)
	assert.Equal(t, f.installation.NextInspectionOn, f.getInstallation().NextInspectionOn)
}

func TestFinishIsPartialWhenChecklistItemIsLeftOut(t *testing.T) {
	f := startFixture(t)

	inspection := f.createInspection(func(input *api.InspectionInput) { input.Items = input.Items[:4] })

	assert.True(t, inspection.IsPartial)
	assert.Contains(t, inspection.Items, api.InspectionItem{Key: api.InspectionItemKeySpd, Verdict: new(api.ItemVerdictNotChecked)})
}

func TestFinishIsNotPartialWithoutItemsOfAbsentDevices(t *testing.T) {
	f := startFixture(t, func(input *api.InstallationInput) { input.HasSurgeProtector = new(false) })

	inspection := f.createInspection(func(input *api.InspectionInput) { input.Items = input.Items[:4] })

	assert.False(t, inspection.IsPartial)
}

func TestFinishIsNotPartialWithPublishedChecklistOfEachType(t *testing.T) {
	f := startFixture(t)
	rules := testserver.Decode[api.InspectionRules](f.admin.Get("/inspection-rules"), http.StatusOK)
	require.Len(t, rules.Checklists, 6)

	for _, checklist := range rules.Checklists {
		installation := f.admin.CreateInstallation(f.installation.SiteID, func(input *api.InstallationInput) { input.Type = checklist.InstallationType })
		inspection := f.admin.CreateInspection(installation.ID, func(input *api.InspectionInput) {
			input.Items = nil
			for _, key := range checklist.Keys {
				input.Items = append(input.Items, api.InspectionItem{Key: key, Verdict: new(api.ItemVerdictOk)})
			}
		})

		assert.False(t, inspection.IsPartial, checklist.InstallationType)
	}
}

func TestFinishNeedsNoEarthMeasurementWhenVisualOrPostStrike(t *testing.T) {
	f := startFixture(t)
	for _, kind := range []api.InspectionKind{api.InspectionKindVisual, api.InspectionKindPostStrike} {
		inspection := f.createInspection(withKind(kind), withUncheckedItem(api.InspectionItemKeyEarthResistance, ""))

		assert.False(t, inspection.IsPartial, kind)
	}
}

func TestEarthOhmIsHighestMeasurement(t *testing.T) {
	f := startFixture(t)

	inspection := f.createInspection(withEarthValues(new(10.0), new(6.4)))

	assert.Equal(t, new(10.0), inspection.EarthOhm)
}

func TestEarthOhmIsAbsentWithoutMeasurement(t *testing.T) {
	f := startFixture(t)

	inspection := f.createInspection(withEarthValues(nil, nil))

	assert.Nil(t, inspection.EarthOhm)
}

func TestLastEarthReadingStaysForUnmeasuredTestPoint(t *testing.T) {
	f := startFixture(t)
	f.createInspection(withDayOffset(-30), withEarthValues(new(6.1), new(8.9)))

	f.createInspection(withEarthValues(new(6.4), nil))

	readings := f.getInstallation().LastEarthReadings
	require.Len(t, readings, 2)
	assert.Equal(t, []float64{6.4, 8.9}, []float64{readings[0].ValueOhm, readings[1].ValueOhm})
}

func TestFinishAcceptsEarthAboveLimitWithNote(t *testing.T) {
	f := startFixture(t)
	item := newEarthItem(api.ItemVerdictWarn, new(10.8))
	item.Note = new("Rocky soil, 100 m of electrode")

	inspection := f.createInspection(testserver.WithItem(item))

	assert.Equal(t, new(api.InspectionVerdictPass), inspection.Verdict)
}

func TestFinishNamesInvalidField(t *testing.T) {
	f := startFixture(t)
	changesByField := map[string]change{
		"date":            withDayOffset(1),
		"finishedAt":      func(input *api.InspectionInput) { input.FinishedAt = new(f.server.Clock.Now().Add(3 * time.Minute)) },
		"items.0.verdict": func(input *api.InspectionInput) { input.Items[0].Verdict = nil },
		"items.1.note":    withEarthValues(new(6.4), new(10.8)),
		"items.2.value":   func(input *api.InspectionInput) { input.Items[2].Value = new(2.5) },
		"items.3.note":    withUncheckedItem(api.InspectionItemKeyRodHead, " "),
		"items.4.key":     func(input *api.InspectionInput) { input.Items[4].Key = input.Items[0].Key },
		"defects.0.text": func(input *api.InspectionInput) {
			input.Defects = &[]api.InspectionDefect{{Severity: api.DefectSeverityLow}}
		},
	}
	for field, change := range changesByField {
		f.admin.Post("/inspections", f.newInput(change)).RequireInvalidField(field)
	}

	assert.Empty(t, listInspections(f.admin, "").Items)
}

func TestFinishedAtIsNowWhenPhoneClockIsSlightlyAhead(t *testing.T) {
	f := startFixture(t)
	now := f.server.Clock.Now()

	inspection := f.createInspection(func(input *api.InspectionInput) { input.FinishedAt = new(now.Add(time.Minute)) })

	assert.Equal(t, &now, inspection.FinishedAt)
}

func TestFinishedAtIsLocalMidnightForPastDateWithoutTime(t *testing.T) {
	f := startFixture(t)

	inspection := f.createInspection(withDayOffset(-1))

	assert.Equal(t, "2027-06-13T22:00:00Z", inspection.FinishedAt.Format(time.RFC3339))
}

func TestCreateIsForbiddenForCustomer(t *testing.T) {
	f := startFixture(t)

	f.addCustomer().Post("/inspections", f.newInput()).RequireError(http.StatusForbidden, "forbidden")
}
