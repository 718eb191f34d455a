package inspection_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

// fixture is a company admin with one ESE rod, recorded and due on 2027-06-15.
type fixture struct {
	server       *testserver.Server
	admin        *testserver.Client
	installation api.Installation
}

type change = func(*api.InspectionInput)

var testPointIDs = []uuid.UUID{uuid.New(), uuid.New()}

func startFixture(t *testing.T, changes ...func(*api.InstallationInput)) fixture {
	t.Parallel()
	server := testserver.Start(t)
	admin := server.CreateCompanyAdmin(api.PlanIDProTeam)
	return fixture{server, admin, admin.CreateInstallation(admin.CreateSite().ID, changes...)}
}

func (f fixture) createInspection(changes ...change) api.Inspection {
	return f.admin.CreateInspection(f.installation.ID, changes...)
}

func (f fixture) newInput(changes ...change) api.InspectionInput {
	return f.server.NewInspectionInput(f.installation.ID, changes...)
}

func (f fixture) getInstallation() api.Installation {
	return f.admin.GetInstallation(f.installation.ID)
}

func (f fixture) listDefects() []api.Defect {
	return f.admin.ListDefects(f.installation.SiteID)
}

func (f fixture) addCustomer() *testserver.Client {
	customer := f.server.CreateCustomer(api.PlanIDFree)
	f.server.AddSiteMember(f.installation.SiteID, customer, api.SiteRoleCustomer)
	return customer
}

func listInspections(client *testserver.Client, query string) api.InspectionPage {
	return testserver.Decode[api.InspectionPage](client.Get("/inspections?"+query), http.StatusOK)
}

func getPath(inspection api.Inspection) string {
	return "/inspections/" + inspection.ID.String()
}

func withVersion(version int) change {
	return func(input *api.InspectionInput) { input.Version = &version }
}

func withKind(kind api.InspectionKind) change {
	return func(input *api.InspectionInput) { input.Kind = kind }
}

func withDayOffset(dayCount int) change {
	return func(input *api.InspectionInput) { input.Date.Time = input.Date.AddDate(0, 0, dayCount) }
}

func withUncheckedItem(key api.InspectionItemKey, reason string) change {
	return testserver.WithItem(api.InspectionItem{Key: key, Verdict: new(api.ItemVerdictNotChecked), Note: &reason})
}

// newEarthItem measures one test point for each value; nil leaves it unmeasured.
func newEarthItem(verdict api.ItemVerdict, valuesOhm ...*float64) api.InspectionItem {
	measurements := make([]api.EarthMeasurement, len(valuesOhm))
	for index, valueOhm := range valuesOhm {
		measurements[index] = api.EarthMeasurement{TestPointID: testPointIDs[index], Name: fmt.Sprint("Pit ", index), ValueOhm: valueOhm}
	}
	return api.InspectionItem{Key: api.InspectionItemKeyEarthResistance, Verdict: &verdict, Measurements: &measurements}
}

func withEarthValues(valuesOhm ...*float64) change {
	return testserver.WithItem(newEarthItem(api.ItemVerdictOk, valuesOhm...))
}
