package protection

import (
	"testing"

	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

// The case studies publish factors. They are converted to categories, so that the tables are tested too.

type structureVector struct {
	dimensionsVector
	Cd api.LocationFactor
}

type riskVector struct {
	structureVector
	Ng, Pb, Peb, Pspd float64
	Lines             []lineVector
	Zones             []zoneVector
}

type lineVector struct {
	Name                           string
	Ci, Ct, Ce, Cld, Cli, Pld, Ks3 float64

	LengthM  float64          `json:"length_m"`
	UwKv     float64          `json:"uw_kv"`
	Adjacent *structureVector `json:"adjacent_structure"`
}

type zoneVector struct {
	Name                                      string
	Outdoor                                   bool
	Nz                                        int
	Tz, Rt, Pta, Ptu, Rf, Rp, Hz, Lf, Lo, Ks2 float64
}

func TestRiskMatchesAnnexECaseStudies(t *testing.T) {
	runVectors(t, "risk_r1_2010", func(t *testing.T, published vector[riskVector]) map[string]float64 {
		calculation := ComputeRisk(convertRiskVector(t, published.Input))

		values := map[string]float64{
			"R1": calculation.R1, "ND": calculation.Nd,
			"RB": calculation.Components.Rb, "RV": calculation.Components.Rv,
		}
		for _, line := range calculation.Lines {
			values[line.Name+".NL"] = line.Nl
			values[line.Name+".NI"] = line.Ni
		}
		for _, zone := range calculation.Zones {
			values[zone.Name+".RA"] = zone.Components.Ra
			values[zone.Name+".RB"] = zone.Components.Rb
			values[zone.Name+".RC"] = zone.Components.Rc
			values[zone.Name+".RM"] = zone.Components.Rm
			values[zone.Name+".RV"] = zone.Components.Rv
			values[zone.Name+".RW"] = zone.Components.Rw
		}
		return values
	})
}

func convertRiskVector(t *testing.T, published riskVector) api.RiskInputs {
	t.Helper()
	inputs := api.RiskInputs{
		LengthM:             published.LengthM,
		WidthM:              published.WidthM,
		HeightM:             published.HeightM,
		FlashDensity:        &published.Ng,
		LocationFactor:      published.Cd,
		LpsClass:            findCategory(t, pbByLpsClass, published.Pb),
		EntranceSpdLevel:    findCategory(t, probabilityBySpdLevel, published.Peb),
		CoordinatedSpdLevel: findCategory(t, probabilityBySpdLevel, published.Pspd),
	}
	for _, line := range published.Lines {
		inputs.Lines = append(inputs.Lines, convertLineVector(t, line))
	}
	for _, zone := range published.Zones {
		inputs.Zones = append(inputs.Zones, convertZoneVector(t, zone))
	}
	return inputs
}

func convertLineVector(t *testing.T, published lineVector) api.RiskLine {
	t.Helper()
	line := api.RiskLine{
		Name:               published.Name,
		Kind:               api.LineKind(published.Name),
		LengthM:            published.LengthM,
		Routing:            findCategory(t, ciByRouting, published.Ci),
		Environment:        findCategory(t, ceByEnvironment, published.Ce),
		WithstandVoltageKv: published.UwKv,
		HasTransformer:     new(published.Ct < 1),
		InternalWiring:     new(findCategory(t, ks3ByWiring, published.Ks3)),
	}
	for shielding, factors := range factorsByShielding {
		if factors.cld == published.Cld && factors.buriedCli == published.Cli && factors.pld[published.UwKv] == published.Pld {
			line.Shielding = &shielding
		}
	}
	require.NotNil(t, line.Shielding, "no shielding has the published CLD, CLI and PLD")
	if adjacent := published.Adjacent; adjacent != nil {
		line.AdjacentStructure = &api.AdjacentStructure{
			LengthM: adjacent.LengthM, WidthM: adjacent.WidthM, HeightM: adjacent.HeightM, LocationFactor: adjacent.Cd,
		}
	}
	return line
}

func convertZoneVector(t *testing.T, published zoneVector) api.RiskZone {
	t.Helper()
	zone := api.RiskZone{
		Name:                published.Name,
		IsOutdoor:           published.Outdoor,
		PersonCount:         published.Nz,
		HoursPerYear:        published.Tz,
		SurfaceType:         findCategory(t, rtBySurface, published.Rt),
		TouchProtection:     findCategory(t, ptaByProtection, published.Pta),
		LineTouchProtection: new(findCategory(t, ptuByProtection, published.Ptu)),
		FireRisk:            findCategory(t, factorsByFireRisk, fireFactors{rf: published.Rf}),
		FireProtection:      findCategory(t, rpByFireProtection, published.Rp),
		PanicLevel:          findCategory(t, hzByPanicLevel, published.Hz),
		ShieldMeshWidthM:    new(published.Ks2 / 0.12),
		// The only outdoor zone is a hospital's. It has no published LF or LO.
		OccupancyType: api.OccupancyTypeHospital,
	}
	if !published.Outdoor {
		zone.OccupancyType = findCategory(t, lossByOccupancy, lossFactors{lf: published.Lf, lo: published.Lo})
	}
	return zone
}
