package sensor_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func withClientID(input *api.SensorInput) { input.ID = new(uuid.New()) }

func (f fixture) repeatPairing() *testserver.Response {
	return f.admin.Post(f.getListPath(), api.SensorInput{ID: &f.Sensor.ID, Name: f.Sensor.Name})
}

func TestKeyIsNeitherStoredNorShownAgain(t *testing.T) {
	f := startWithSensor(t)

	assert.NotContains(t, string(f.admin.Get(f.getListPath()).RequireStatus(http.StatusOK).Body), f.Key)
	assert.Equal(t, 1, f.server.CountRows("sensors", "key_hash = sha256(convert_to(?, 'UTF8'))", f.Key))
}

func TestOnlyTheSensorKeyIsAccepted(t *testing.T) {
	f := startWithSensor(t)

	for _, key := range []string{"", f.Key + "A", testserver.IngestAPIKey, f.admin.Token} {
		f.server.PostReadings(key, payload{"fault": true}).RequireError(http.StatusUnauthorized, "invalid_key")
	}
}

func TestRevokedKeyIsRefused(t *testing.T) {
	f := startWithSensor(t)

	f.admin.Delete(f.getPath()).RequireStatus(http.StatusNoContent)

	f.server.PostReadings(f.Key, payload{"fault": true}).RequireError(http.StatusUnauthorized, "invalid_key")
}

func TestRevokedSensorLeavesTheListAndTakesItsFault(t *testing.T) {
	f := startWithSensor(t)
	f.sendPayloads(payload{"fault": true})

	f.admin.Delete(f.getPath()).RequireStatus(http.StatusNoContent)

	assert.Empty(t, testserver.Decode[api.SensorPage](f.admin.Get(f.getListPath()), http.StatusOK).Items)
	assert.NotContains(t, f.admin.GetSite(f.Sensor.SiteID).Labels, api.SiteLabelSensorFault)
}

func TestRepeatedPairingReplacesTheUnusedKey(t *testing.T) {
	f := startWithSensor(t, withClientID)

	repeat := testserver.Decode[api.SensorPairing](f.repeatPairing(), http.StatusOK)

	assert.Equal(t, f.Sensor, repeat.Sensor)
	f.server.PostReadings(f.Key, payload{"fault": false}).RequireStatus(http.StatusUnauthorized)
	f.server.PostReadings(repeat.Key, payload{"fault": false}).RequireStatus(http.StatusOK)
}

func TestRepeatedPairingIsAConflictOnceTheSensorHasReported(t *testing.T) {
	f := startWithSensor(t, withClientID)
	f.sendPayloads(payload{"fault": false})

	f.repeatPairing().RequireError(http.StatusConflict, "sensor_already_paired")
}

func TestViewerCanReadButNotChangeSensors(t *testing.T) {
	f := startWithSensor(t)
	viewer := f.server.CreateCustomer(api.PlanIDFree)
	f.server.AddSiteMember(f.Sensor.SiteID, viewer, api.SiteRoleViewer)

	viewer.Get(f.getPath()).RequireStatus(http.StatusOK)
	viewer.Post(f.getListPath(), api.SensorInput{Name: "Other"}).RequireStatus(http.StatusForbidden)
	viewer.Put(f.getPath(), api.SensorInput{Name: "Other", Version: new(1)}).RequireStatus(http.StatusForbidden)
	viewer.Delete(f.getPath()).RequireStatus(http.StatusForbidden)
}

func TestConcurrentPairingsStopAtTenSensors(t *testing.T) {
	f := startWithSensor(t)

	statuses := testserver.CountStatuses(12, func(int) *testserver.Response { return f.admin.Post(f.getListPath(), api.SensorInput{Name: "Counter"}) })

	assert.Equal(t, map[int]int{http.StatusCreated: 9, http.StatusConflict: 3}, statuses)
}

func TestTwoReadingsCannotShareAField(t *testing.T) {
	f := startWithSensor(t)

	f.admin.Post(f.getListPath(), api.SensorInput{Name: "Counter", CountField: new("value"), FaultField: new("value")}).RequireInvalidField("faultField")
}

func TestUpdateWithAStaleVersionIsAConflict(t *testing.T) {
	f := startWithSensor(t)
	f.admin.Put(f.getPath(), api.SensorInput{Name: "First", Version: new(1)}).RequireStatus(http.StatusOK)

	f.admin.Put(f.getPath(), api.SensorInput{Name: "Second", Version: new(1)}).RequireError(http.StatusConflict, "version_conflict")
}

func TestChangedCountFieldStartsANewBaseline(t *testing.T) {
	f := startWithSensor(t)
	f.sendPayloads(payload{"strike_count": 1})
	f.admin.Put(f.getPath(), api.SensorInput{Name: "Counter", CountField: new("pulse"), Version: new(1)}).RequireStatus(http.StatusOK)

	f.sendPayloads(payload{"pulse": 40})

	assert.Equal(t, new(40), f.getSensor().StrikeCount)
	assert.Nil(t, f.getInstallation().StrikeDueOn)
}

func TestFaultOfAReplacedFieldEndsWithTheNextReading(t *testing.T) {
	f := startWithSensor(t, func(input *api.SensorInput) { input.EarthField, input.FaultField = new("battery"), new("status") })
	f.sendPayloads(payload{"battery": 98, "status": 1})
	f.admin.Put(f.getPath(), api.SensorInput{Name: "Counter", Version: new(1)}).RequireStatus(http.StatusOK)

	f.sendPayloads(payload{"strike_count": 0})

	assert.Nil(t, f.getSensor().FaultReason)
}
