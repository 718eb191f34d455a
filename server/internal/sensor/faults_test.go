package sensor_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func (f fixture) detectSilenceAfter(duration time.Duration) {
	f.server.Clock.Advance(duration)
	f.server.RunJob("detect_silent_sensors")
}

func TestFiveHundredFaultReadingsCreateOneAlert(t *testing.T) {
	f := startWithSensor(t)

	for range 50 {
		f.server.Clock.Advance(time.Second)
		statuses := testserver.CountStatuses(10, func(int) *testserver.Response { return f.server.PostReadings(f.Key, payload{"fault": true}) })
		require.Equal(t, map[int]int{http.StatusOK: 10}, statuses)
	}

	assert.Len(t, f.admin.ListAlerts(), 1)
}

func TestFaultAlertsAgainAfterItHasCleared(t *testing.T) {
	f := startWithSensor(t)

	f.sendPayloads(payload{"fault": true}, payload{"fault": 0}, payload{"fault": 12})

	assert.Len(t, f.admin.ListAlerts(), 2)
}

func TestFaultLabelsTheSiteUntilItsOwnFieldClearsIt(t *testing.T) {
	f := startWithSensor(t)

	f.sendPayloads(payload{"fault": true}, payload{"earth_ohm": 5})
	require.Contains(t, f.admin.GetSite(f.Sensor.SiteID).Labels, api.SiteLabelSensorFault)
	f.sendPayloads(payload{"fault": false})

	assert.NotContains(t, f.admin.GetSite(f.Sensor.SiteID).Labels, api.SiteLabelSensorFault)
}

func TestEarthResistanceIsAFaultOnlyAboveTenOhms(t *testing.T) {
	f := startWithSensor(t)

	f.sendPayloads(payload{"earth_ohm": 10}, payload{"earth_ohm": 10.1}, payload{"earth_ohm": 14})

	alerts := f.admin.ListAlerts()
	require.Len(t, alerts, 1)
	assert.Equal(t, new(10.1), alerts[0].Details.SensorFault.EarthOhm)
}

func TestSilenceAlertsOnceAfter48Hours(t *testing.T) {
	f := startWithSensor(t)
	f.sendPayloads(payload{"strike_count": 0})

	f.detectSilenceAfter(48*time.Hour - time.Second)
	require.Empty(t, f.listFaultReasons())
	f.detectSilenceAfter(time.Second)
	f.detectSilenceAfter(72 * time.Hour)

	assert.Equal(t, []api.SensorFaultReason{api.SensorFaultReasonSilence}, f.listFaultReasons())
}

func TestReadingEndsASilence(t *testing.T) {
	f := startWithSensor(t)
	f.detectSilenceAfter(48 * time.Hour)
	require.NotNil(t, f.getSensor().FaultReason)

	f.sendPayloads(payload{"strike_count": 0})

	assert.Nil(t, f.getSensor().FaultReason)
}

func TestFaultThatEndsASilenceAlerts(t *testing.T) {
	f := startWithSensor(t)
	f.detectSilenceAfter(48 * time.Hour)

	f.sendPayloads(payload{"earth_ohm": 25})

	assert.Equal(t, []api.SensorFaultReason{api.SensorFaultReasonEarthResistance, api.SensorFaultReasonSilence}, f.listFaultReasons())
}
