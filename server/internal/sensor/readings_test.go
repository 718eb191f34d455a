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

func TestCounterIncreaseStartsTheDeadlineAndJoinsTheTimeline(t *testing.T) {
	f := startWithSensor(t)

	f.sendPayloads(payload{"strike_count": 3}, payload{"strike_count": 5})

	installation := f.getInstallation()
	assert.Equal(t, new(5), installation.CounterReading)
	assert.Equal(t, "2027-07-15", installation.StrikeDueOn.String())
	events := testserver.Decode[api.SiteEventPage](f.admin.Get("/sites/"+f.Sensor.SiteID.String()+"/events"), http.StatusOK).Items
	require.Len(t, events, 1)
	assert.Equal(t, 2, events[0].Details.CounterIncrease.Increase)
}

func TestCountIsNoStrike(t *testing.T) {
	const earlierTime, laterTime = "2027-06-15T08:00:00Z", "2027-06-15T09:00:00Z"
	for name, payloads := range map[string][]payload{
		"as a baseline":      {{"strike_count": 7}},
		"when unchanged":     {{"strike_count": 7}, {"strike_count": 7}},
		"after a reset":      {{"strike_count": 7}, {"strike_count": 0}},
		"after a late count": {{"strike_count": 7, "time": laterTime}, {"strike_count": 6, "time": earlierTime}, {"strike_count": 7}},
	} {
		t.Run(name, func(t *testing.T) {
			f := startWithSensor(t)

			f.sendPayloads(payloads...)

			assert.Nil(t, f.getInstallation().StrikeDueOn)
		})
	}
}

func TestIncreaseAfterAResetIsAStrike(t *testing.T) {
	f := startWithSensor(t)

	f.sendPayloads(payload{"strike_count": 7}, payload{"strike_count": 0}, payload{"strike_count": 1})

	assert.NotNil(t, f.getInstallation().StrikeDueOn)
}

func TestConfiguredFieldsCanBeNestedOrNumericText(t *testing.T) {
	f := startWithSensor(t, func(input *api.SensorInput) {
		input.CountField, input.EarthField = new("TOTAL_PULSE"), new("earth.ohm")
	})

	f.sendPayloads(payload{"TOTAL_PULSE": 0, "earth": payload{"ohm": "6.40"}})

	sensor := f.getSensor()
	assert.Equal(t, new(0), sensor.StrikeCount)
	assert.Equal(t, new(6.4), sensor.EarthOhm)
}

func TestInvalidValueIsRefusedUnderItsFieldName(t *testing.T) {
	f := startWithSensor(t)
	for field, values := range map[string][]any{
		"strike_count": {-1, 1.5, 3e9, true, "three"},
		"earth_ohm":    {-0.1, "NaN", "Inf", "6,4", []int{6}},
		"fault":        {"yes", "NaN", payload{}},
		"time":         {"yesterday", 1813053600, "2027-06-15T10:02:01Z", "1970-01-01T00:00:00Z"},
	} {
		for _, value := range values {
			f.server.PostReadings(f.Key, payload{field: value}).RequireInvalidField(field)
		}
	}

	assert.Empty(t, f.getHistory().Readings)
}

func TestValidReadingIsKeptBesideAnInvalidOne(t *testing.T) {
	f := startWithSensor(t)

	f.server.PostReadings(f.Key, payload{"earth_ohm": -1, "fault": true}).RequireInvalidField("earth_ohm")

	assert.Equal(t, []api.SensorFaultReason{api.SensorFaultReasonReported}, f.listFaultReasons())
}

func TestMessageWithoutAConfiguredFieldShowsItsFieldNames(t *testing.T) {
	f := startWithSensor(t)

	f.server.PostReadings(f.Key, payload{"pulse": 3, "battery": 98}).RequireError(http.StatusUnprocessableEntity, "sensor_no_reading")

	sensor := f.getSensor()
	assert.Equal(t, &[]string{"battery", "pulse"}, sensor.UnmatchedFields)
	assert.Nil(t, sensor.LastSeenAt)
}

func TestReadingReachesAnOpenAppLive(t *testing.T) {
	f := startWithSensor(t)
	viewer := f.server.CreateCustomer(api.PlanIDFree)
	f.server.AddSiteMember(f.Sensor.SiteID, viewer, api.SiteRoleViewer)
	socket := viewer.ConnectSocket()

	f.sendPayloads(payload{"earth_ohm": 6})

	assert.Equal(t, f.Sensor.SiteID, testserver.WaitForEvents[api.RecordReference](socket, "site:changed", 1)[0].ID)
}

func TestChartSampleIsBoundedAndEndsWithTheLatestReading(t *testing.T) {
	f := startWithSensor(t)
	f.server.ExecuteSQL(`
		INSERT INTO sensor_readings SELECT ?, 'earth_ohm', ?::timestamptz - hour_count * interval '1 hour', 5
		FROM generate_series(1, 5000) AS hour_count`, f.Sensor.ID, f.server.Clock.Now())
	f.sendPayloads(payload{"earth_ohm": 6})

	readings := f.getHistory().Readings

	assert.InDelta(t, 24+90, len(readings), 1)
	assert.Equal(t, 6.0, readings[len(readings)-1].Value)
}

func TestReadingsExpireAfterAYear(t *testing.T) {
	f := startWithSensor(t)
	f.sendPayloads(payload{"earth_ohm": 5})
	f.server.AdvanceClock(365 * 24 * time.Hour)
	f.sendPayloads(payload{"earth_ohm": 6})

	f.server.RunJob("delete_expired_sensor_readings")

	readings := f.getHistory().Readings
	require.Len(t, readings, 1)
	assert.Equal(t, 6.0, readings[0].Value)
}
