package inspection_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

var withFailedSpd = testserver.WithFailedItem(api.InspectionItemKeySpd)

func TestSiteStatusIsDefectAfterMinimalBodyWithFailedItem(t *testing.T) {
	f := startFixture(t)

	inspection := testserver.Decode[api.Inspection](f.admin.Post("/inspections", testserver.JSON{
		"installationId": f.installation.ID, "date": "2027-06-15", "kind": "complete", "state": "final",
		"items": []testserver.JSON{{"key": "earth_resistance", "verdict": "fail", "value": 12.8}},
	}), http.StatusCreated)

	assert.Equal(t, new(api.InspectionVerdictFail), inspection.Verdict)
	assert.Equal(t, api.SiteStatusDefect, f.admin.GetSite(inspection.SiteID).Status)
}

func TestFailedItemOpensDefectForInspectorDueInOneMonth(t *testing.T) {
	f := startFixture(t)

	f.createInspection(withFailedSpd)

	defects := f.listDefects()
	require.Len(t, defects, 1)
	assert.Equal(t, "2027-07-15", defects[0].DueOn.String())
	assert.Equal(t, &f.admin.User.ID, defects[0].AssigneeID)
}

func TestListedLowDefectsAreEachDueInThreeMonths(t *testing.T) {
	f := startFixture(t)

	f.createInspection(func(input *api.InspectionInput) {
		input.Defects = &[]api.InspectionDefect{
			{Text: "Warning sign missing", Severity: api.DefectSeverityLow},
			{Text: "Pit cover cracked", Severity: api.DefectSeverityLow},
		}
	})

	defects := f.listDefects()
	require.Len(t, defects, 2)
	assert.Equal(t, []string{"2027-09-15", "2027-09-15"}, []string{defects[0].DueOn.String(), defects[1].DueOn.String()})
}

func TestOpenDefectKeepsDueDateWhenItemFailsAgain(t *testing.T) {
	f := startFixture(t)
	f.createInspection(withFailedSpd, withDayOffset(-10))

	f.createInspection(withFailedSpd)

	defects := f.listDefects()
	require.Len(t, defects, 1)
	assert.Equal(t, "2027-07-05", defects[0].DueOn.String())
}

func TestLowDefectBecomesHighWhenItemFailsAgainAsHigh(t *testing.T) {
	f := startFixture(t)
	f.createInspection(testserver.WithItem(api.InspectionItem{
		Key: api.InspectionItemKeySpd, Verdict: new(api.ItemVerdictFail), Severity: new(api.DefectSeverityLow),
	}))

	f.createInspection(withFailedSpd)

	defect := f.listDefects()[0]
	assert.Equal(t, api.DefectSeverityHigh, defect.Severity)
	assert.Equal(t, "2027-07-15", defect.DueOn.String())
}

func TestNewDefectOpensWhenFixedItemFailsAgain(t *testing.T) {
	f := startFixture(t)
	f.createInspection(withFailedSpd)
	f.admin.Post("/defects/"+f.listDefects()[0].ID.String()+"/fix", testserver.JSON{}).RequireStatus(http.StatusOK)

	f.createInspection(withFailedSpd)

	assert.Len(t, f.listDefects(), 2)
}
