package sensor_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
	"fulmara/internal/testserver"
)

func withPulseCounter(input *api.SensorInput) {
	input.DeviceEui, input.CountField = new("24e124136d000001"), new("pulse")
}

func (f fixture) postUplink(changes payload) *testserver.Response {
	message := payload{
		"end_device_ids": payload{"device_id": "roof-counter", "dev_eui": "24E124136D000001"},
		"received_at":    "2027-06-15T09:59:58.123456789Z",
		"uplink_message": payload{"f_port": 85, "decoded_payload": payload{"battery": 97, "pulse": 4}},
	}
	maps.Copy(message, changes)
	maps.DeleteFunc(message, func(_ string, value any) bool { return value == nil })
	return f.server.NewClient(f.Key).Post("/ingest/things-stack-uplinks", message)
}

func TestRepeatedUplinkIsStoredOnceAtItsOwnTime(t *testing.T) {
	f := startWithSensor(t, withPulseCounter)

	f.postUplink(nil).RequireStatus(http.StatusOK)
	f.postUplink(nil).RequireStatus(http.StatusOK)

	readings := f.getHistory().Readings
	require.Len(t, readings, 1)
	assert.Equal(t, 4.0, readings[0].Value)
	assert.Equal(t, "09:59:58", readings[0].Time.UTC().Format(time.TimeOnly))
}

func TestMessageIsAcceptedWithoutAReading(t *testing.T) {
	for name, changes := range map[string]payload{
		"of another device":   {"end_device_ids": payload{"dev_eui": "24E124136D000002"}},
		"of another type":     {"uplink_message": nil, "join_accept": payload{}},
		"without a formatter": {"uplink_message": payload{"frm_payload": "AQI="}},
		"when simulated":      {"simulated": true},
	} {
		t.Run(name, func(t *testing.T) {
			f := startWithSensor(t, withPulseCounter)

			f.postUplink(changes).RequireStatus(http.StatusOK)

			history := f.getHistory()
			assert.Empty(t, history.Readings)
			assert.Nil(t, history.Sensor.LastSeenAt)
		})
	}
}

func TestSimulatedUplinkConfirmsTheConnection(t *testing.T) {
	f := startWithSensor(t, withPulseCounter)

	f.postUplink(payload{"simulated": true}).RequireStatus(http.StatusOK)

	assert.NotNil(t, f.getSensor().LastTestedAt)
}

func TestUplinkIsRefusedForASensorWithoutADeviceEUI(t *testing.T) {
	startWithSensor(t).postUplink(nil).RequireError(http.StatusUnprocessableEntity, "sensor_has_no_eui")
}
