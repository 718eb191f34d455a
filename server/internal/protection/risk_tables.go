package protection

import "fulmara/internal/api"

// The factors of IEC 62305-2:2010, annexes A to C.

var pbByLpsClass = map[api.LpsClass]float64{
	api.LpsClassNone:       1,
	api.LpsClassIV:         0.2,
	api.LpsClassIII:        0.1,
	api.LpsClassII:         0.05,
	api.LpsClassI:          0.02,
	api.LpsClassIFramework: 0.01,
	api.LpsClassIMetalRoof: 0.001,
}

// An LPS includes equipotential bonding, with entrance SPDs of its own level.
var bondingSpdByLpsClass = map[api.LpsClass]api.SpdLevel{
	api.LpsClassNone:       api.SpdLevelNone,
	api.LpsClassIV:         api.SpdLevelIIIIV,
	api.LpsClassIII:        api.SpdLevelIIIIV,
	api.LpsClassII:         api.SpdLevelII,
	api.LpsClassI:          api.SpdLevelI,
	api.LpsClassIFramework: api.SpdLevelI,
	api.LpsClassIMetalRoof: api.SpdLevelI,
}

// PEB for entrance SPDs and PSPD for coordinated ones.
var probabilityBySpdLevel = map[api.SpdLevel]float64{
	api.SpdLevelNone:      1,
	api.SpdLevelIIIIV:     0.05,
	api.SpdLevelII:        0.02,
	api.SpdLevelI:         0.01,
	api.SpdLevelIEnhanced: 0.005,
	api.SpdLevelIMaximum:  0.001,
}

var ciByRouting = map[api.LineRouting]float64{
	api.LineRoutingOverhead:     1,
	api.LineRoutingBuried:       0.5,
	api.LineRoutingBuriedInMesh: 0.01,
}

var ceByEnvironment = map[api.LineEnvironment]float64{
	api.LineEnvironmentRural:     1,
	api.LineEnvironmentSuburban:  0.5,
	api.LineEnvironmentUrban:     0.1,
	api.LineEnvironmentUrbanTall: 0.01,
}

type factorByVoltage = map[api.WithstandVoltageKv]float64

type shieldFactors struct {
	cld, overheadCli, buriedCli float64
	pld                         factorByVoltage
}

var unbondedPld = factorByVoltage{1: 1, 1.5: 1, 2.5: 1, 4: 1, 6: 1}

var factorsByShielding = map[api.LineShielding]shieldFactors{
	api.LineShieldingUnshielded:           {cld: 1, overheadCli: 1, buriedCli: 1, pld: unbondedPld},
	api.LineShieldingMultiGroundedNeutral: {cld: 1, overheadCli: 0.2, buriedCli: 0.2, pld: unbondedPld},
	api.LineShieldingUnbonded:             {cld: 1, overheadCli: 0.1, buriedCli: 0.3, pld: unbondedPld},
	api.LineShieldingIsolated:             {cld: 0, overheadCli: 0, buriedCli: 0, pld: unbondedPld},

	// CLI is 0 for every bonded shield.
	api.LineShieldingBondedHighResistance:   {cld: 1, pld: factorByVoltage{1: 1, 1.5: 1, 2.5: 0.95, 4: 0.9, 6: 0.8}},
	api.LineShieldingBondedMediumResistance: {cld: 1, pld: factorByVoltage{1: 0.9, 1.5: 0.8, 2.5: 0.6, 4: 0.3, 6: 0.1}},
	api.LineShieldingBondedLowResistance:    {cld: 1, pld: factorByVoltage{1: 0.6, 1.5: 0.4, 2.5: 0.2, 4: 0.04, 6: 0.02}},
}

var pliByLineKind = map[api.LineKind]factorByVoltage{
	api.LineKindPower:   {1: 1, 1.5: 0.6, 2.5: 0.3, 4: 0.16, 6: 0.1},
	api.LineKindTelecom: {1: 1, 1.5: 0.5, 2.5: 0.2, 4: 0.08, 6: 0.04},
}

var ks3ByWiring = map[api.InternalWiring]float64{
	api.InternalWiringLargeLoops:  1,
	api.InternalWiringMediumLoops: 0.2,
	api.InternalWiringSmallLoops:  0.01,
	api.InternalWiringShielded:    0.0001,
}

var rtBySurface = map[api.SurfaceType]float64{
	api.SurfaceTypeConcrete: 1e-2,
	api.SurfaceTypeCeramic:  1e-3,
	api.SurfaceTypeGravel:   1e-4,
	api.SurfaceTypeAsphalt:  1e-5,
}

var ptaByProtection = map[api.TouchProtection]float64{
	api.TouchProtectionNone:                1,
	api.TouchProtectionWarningSigns:        0.1,
	api.TouchProtectionInsulation:          0.01,
	api.TouchProtectionEquipotentialGround: 0.01,
	api.TouchProtectionBarrier:             0,
}

var ptuByProtection = map[api.LineTouchProtection]float64{
	api.LineTouchProtectionNone:         1,
	api.LineTouchProtectionWarningSigns: 0.1,
	api.LineTouchProtectionInsulation:   0.01,
	api.LineTouchProtectionBarrier:      0,
}

var rpByFireProtection = map[api.FireProtection]float64{
	api.FireProtectionNone:      1,
	api.FireProtectionManual:    0.5,
	api.FireProtectionAutomatic: 0.2,
}

type fireFactors struct {
	rf          float64
	isExplosive bool
}

var factorsByFireRisk = map[api.FireRisk]fireFactors{
	api.FireRiskNone:           {rf: 0},
	api.FireRiskLow:            {rf: 0.001},
	api.FireRiskOrdinary:       {rf: 0.01},
	api.FireRiskHigh:           {rf: 0.1},
	api.FireRiskExplosionZone2: {rf: 0.001, isExplosive: true},
	api.FireRiskExplosionZone1: {rf: 0.1, isExplosive: true},
	api.FireRiskExplosionZone0: {rf: 1, isExplosive: true},
}

var hzByPanicLevel = map[api.PanicLevel]float64{
	api.PanicLevelNone:                1,
	api.PanicLevelLow:                 2,
	api.PanicLevelAverage:             5,
	api.PanicLevelDifficultEvacuation: 5,
	api.PanicLevelHigh:                10,
}

// lossFactors holds the loss by physical damage (LF) and by failure of internal systems (LO).
// LO is 0 where such a failure endangers no life.
type lossFactors struct{ lf, lo float64 }

var explosionLoss = lossFactors{lf: 0.1, lo: 0.1}

var lossByOccupancy = map[api.OccupancyType]lossFactors{
	// The standard's own house and apartment examples use 0.1 rather than the value for "other".
	api.OccupancyTypeResidential:   {lf: 0.1},
	api.OccupancyTypeCommercial:    {lf: 0.02},
	api.OccupancyTypeIndustrial:    {lf: 0.02},
	api.OccupancyTypePublic:        {lf: 0.1},
	api.OccupancyTypeEntertainment: {lf: 0.05},
	api.OccupancyTypeHospital:      {lf: 0.1, lo: 0.001},
	api.OccupancyTypeIntensiveCare: {lf: 0.1, lo: 0.01},
	api.OccupancyTypeOther:         {lf: 0.01},
}
