package protection

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

const relativeTolerance = 1e-9

// createRiskInputs returns the house of Annex E, put to the given use.
func createRiskInputs(occupancy api.OccupancyType) api.RiskInputs {
	return api.RiskInputs{
		LengthM: 15, WidthM: 20, HeightM: 6, FlashDensity: new(4.0), LocationFactor: 1,
		LpsClass: "none", EntranceSpdLevel: "none", CoordinatedSpdLevel: "none",
		Lines: []api.RiskLine{
			{Kind: "power", LengthM: 1000, Routing: "buried", Environment: "rural", WithstandVoltageKv: 2.5},
			{Kind: "telecom", LengthM: 1000, Routing: "overhead", Environment: "rural", WithstandVoltageKv: 1.5},
		},
		Zones: []api.RiskZone{{
			PersonCount: 5, HoursPerYear: 8760, SurfaceType: "asphalt", TouchProtection: "none",
			FireRisk: "low", FireProtection: "none", PanicLevel: "none", OccupancyType: occupancy,
		}},
	}
}

func TestRzMatchesTheWorkedExample(t *testing.T) {
	inputs := createRiskInputs("hospital")
	inputs.CoordinatedSpdLevel = api.SpdLevelII
	inputs.Lines[0].Shielding = new(api.LineShieldingUnbonded)
	inputs.Lines[1].Shielding = new(api.LineShieldingUnbonded)
	inputs.Zones[0].HoursPerYear = 4380

	// RZ = NI × PSPD × PLI × CLI × LC, with PSPD = 0.02 and LC = 0.001 × 4380/8760 = 5e-4.
	// Buried power line:     NI = 4 × 4 km² × 0.5 = 8;  8 × 0.02 × 0.3 × 0.3 × 5e-4 = 7.2e-6.
	// Overhead telecom line: NI = 4 × 4 km² × 1 = 16;  16 × 0.02 × 0.5 × 0.1 × 5e-4 = 8e-6.
	assert.InEpsilon(t, 7.2e-6+8e-6, ComputeRisk(inputs).Components.Rz, relativeTolerance)
}

func TestSystemFailuresDoNotCountWhereTheyEndangerNoLife(t *testing.T) {
	components := ComputeRisk(createRiskInputs("commercial")).Components

	assert.Zero(t, components.Rc+components.Rm+components.Rw+components.Rz)
}

func TestExplosionRiskRaisesTheLossesAndCancelsFireProtection(t *testing.T) {
	inputs := createRiskInputs("industrial")
	inputs.Zones[0].FireRisk = api.FireRiskExplosionZone2
	inputs.Zones[0].FireProtection = api.FireProtectionAutomatic

	zone := ComputeRisk(inputs).Zones[0]

	assert.InEpsilon(t, 0.001*0.1, zone.Lb, relativeTolerance)
	assert.InEpsilon(t, 0.1, zone.Lc, relativeTolerance)
}

func TestOutdoorZoneHasOnlyRaAndRb(t *testing.T) {
	inputs := createRiskInputs("hospital")
	indoor := ComputeRisk(inputs).Components
	inputs.Zones[0].IsOutdoor = true

	assert.Equal(t, api.RiskComponents{Ra: indoor.Ra, Rb: indoor.Rb}, ComputeRisk(inputs).Components)
}

func TestLpsProvidesEntranceSpdsOfItsOwnLevel(t *testing.T) {
	inputs := createRiskInputs("residential")
	inputs.LpsClass = api.LpsClassII

	assert.InEpsilon(t, 0.02, ComputeRisk(inputs).Peb, relativeTolerance)
}

func TestProtrusionSetsTheCollectionAreaWhenItsOwnIsLarger(t *testing.T) {
	inputs := createRiskInputs("residential")
	inputs.ProtrusionHeightM = new(20.0)

	assert.InEpsilon(t, math.Pi*60*60, ComputeRisk(inputs).Ad, relativeTolerance)
}

func TestWarningSignsDivideRuByTen(t *testing.T) {
	inputs := createRiskInputs("residential")
	inputs.Zones[0].LineTouchProtection = new(api.LineTouchProtectionWarningSigns)

	assert.InEpsilon(t, (0.08+0.16)*0.1*1e-7, ComputeRisk(inputs).Components.Ru, relativeTolerance)
}

func TestOuterShieldReducesPmByTheSquareOfKs1(t *testing.T) {
	inputs := createRiskInputs("hospital")
	inputs.Lines = inputs.Lines[:1]
	inputs.ShieldMeshWidthM = new(5.0)

	assert.InEpsilon(t, (0.6*0.4)*(0.6*0.4), ComputeRisk(inputs).Zones[0].Pm, relativeTolerance)
}

func TestIsolatedLineRemovesRcOnlyWithShieldedWiring(t *testing.T) {
	inputs := createRiskInputs("hospital")
	inputs.Lines = inputs.Lines[:1]
	inputs.Lines[0].Shielding = new(api.LineShieldingIsolated)
	assert.Positive(t, ComputeRisk(inputs).Components.Rc)

	inputs.Lines[0].InternalWiring = new(api.InternalWiringShielded)
	assert.Zero(t, ComputeRisk(inputs).Components.Rc)
}

func TestSolutionForTheHouseIsEntranceSpdsAlone(t *testing.T) {
	solutions := ComputeRisk(createRiskInputs("residential")).Solutions

	require.Len(t, solutions, 1)
	assert.Equal(t, api.LpsClassNone, solutions[0].LpsClass)
	assert.Equal(t, api.SpdLevelIIIIV, solutions[0].EntranceSpdLevel)
	assert.Equal(t, api.SpdLevelNone, solutions[0].CoordinatedSpdLevel)
	assert.InDelta(t, 2.23e-6, solutions[0].R1, 5e-9)
}

func TestSolutionsAreEmptyWhenNoCombinationIsEnough(t *testing.T) {
	inputs := createRiskInputs("industrial")
	inputs.Zones[0].FireRisk = api.FireRiskExplosionZone0

	assert.Equal(t, []api.RiskSolution{}, ComputeRisk(inputs).Solutions)
}
