package testserver

import (
	"net/http"

	"github.com/google/uuid"

	"fulmara/internal/api"
)

// NewStudyInputs returns valid inputs with no optional field. The ESE design leaves its second
// point uncovered, and the risk assessment is the unprotected house of IEC 62305-2, Annex E.
func NewStudyInputs(kind api.StudyKind) JSON {
	return map[api.StudyKind]JSON{
		api.StudyKindLevel: {"lengthM": 20, "widthM": 10, "heightM": 10, "flashDensity": 2, "locationFactor": 1},
		api.StudyKindEse: {
			"level": "II",
			"masts": []JSON{{"lat": 45.76, "lng": 4.83, "heightM": 5, "deltaTUs": 30}},
			"points": []JSON{
				{"name": "Chimney", "lat": 45.7603, "lng": 4.83, "elevationM": 0},
				{"name": "Loading bay", "lat": 45.7606, "lng": 4.83, "elevationM": 0},
			},
		},
		api.StudyKindConventional: {"level": "III", "lengthM": 30, "widthM": 20, "heightM": 10, "rodHeightM": 5},
		api.StudyKindRisk: {
			"lengthM": 15, "widthM": 20, "heightM": 6, "flashDensity": 4, "locationFactor": 1,
			"lpsClass": "none", "entranceSpdLevel": "none", "coordinatedSpdLevel": "none",
			"lines": []JSON{
				{"name": "Power", "kind": "power", "lengthM": 1000, "routing": "buried", "environment": "rural", "withstandVoltageKv": 2.5},
				{"name": "Phone", "kind": "telecom", "lengthM": 1000, "routing": "overhead", "environment": "rural", "withstandVoltageKv": 1.5},
			},
			"zones": []JSON{{
				"name": "Indoors", "isOutdoor": false, "personCount": 5, "hoursPerYear": 8760,
				"surfaceType": "asphalt", "touchProtection": "none", "fireRisk": "low", "fireProtection": "none",
				"panicLevel": "none", "occupancyType": "residential",
			}},
		},
	}[kind]
}

// NewStudyInput returns the body of POST /studies for the inputs of NewStudyInputs.
func NewStudyInput(siteID uuid.UUID, kind api.StudyKind) JSON {
	return JSON{"id": uuid.New(), "siteId": siteID, "kind": kind, "inputs": NewStudyInputs(kind)}
}

// CreateStudy stores a study. Each of changes edits its inputs first.
func (c *Client) CreateStudy(siteID uuid.UUID, kind api.StudyKind, changes ...func(inputs JSON)) api.Study {
	c.Server.T.Helper()
	inputs := NewStudyInputs(kind)
	for _, applyChange := range changes {
		applyChange(inputs)
	}
	return Decode[api.Study](c.Post("/studies", JSON{"siteId": siteID, "kind": kind, "inputs": inputs}), http.StatusCreated)
}
