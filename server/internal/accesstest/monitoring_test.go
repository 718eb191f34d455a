package accesstest

import (
	"net/http"

	"fulmara/internal/api"
)

func (f fixture) createSensorListPath() string {
	return "/installations/" + f.owner.CreateInstallation(f.site.ID).ID.String() + "/sensors"
}

func (f fixture) createSensorPath() string {
	return "/sensors/" + f.owner.PairSensor(f.owner.CreateInstallation(f.site.ID).ID).Sensor.ID.String()
}

var monitoringCases = accessCases{
	"getSiteMonitoring": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, "/sites/"+f.site.ID.String()+"/monitoring", nil)
	},
	"listSensors": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.createSensorListPath(), nil)
	},
	"pairSensor": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPost, f.createSensorListPath(), api.SensorInput{Name: "Counter"})
	},
	"getSensor": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodGet, f.createSensorPath(), nil)
	},
	"updateSensor": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodPut, f.createSensorPath(), api.SensorInput{Name: "Counter", Version: new(1)})
	},
	"revokeSensor": func(f fixture) requestSender {
		return f.prepareRequest(http.MethodDelete, f.createSensorPath(), nil)
	},
}
