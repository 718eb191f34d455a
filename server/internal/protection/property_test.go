package protection

import (
	"cmp"
	"encoding/json"
	"maps"
	"math"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

const caseCount = 500

var levelsFromStrictest = []api.ProtectionLevel{"I", "II", "III", "IV"}

// generator draws inputs from a fixed seed, so that a failure repeats.
type generator struct{ *rand.Rand }

func newGenerator() generator {
	return generator{rand.New(rand.NewPCG(62305, 17102))}
}

func (g generator) drawNumber(low, high float64) float64 {
	return low + g.Float64()*(high-low)
}

// drawExtreme returns either end of the range (0, high], or a value within it.
func (g generator) drawExtreme(high float64) float64 {
	return []float64{math.SmallestNonzeroFloat64, high, g.drawNumber(0.1, high)}[g.IntN(3)]
}

func drawKey[Key cmp.Ordered, Value any](g generator, table map[Key]Value) Key {
	return slices.Sorted(maps.Keys(table))[g.IntN(len(table))]
}

func (g generator) drawEseInputs() api.EseInputs {
	inputs := api.EseInputs{Level: drawKey(g, sphereRadiusMByLevel)}
	for range 1 + g.IntN(3) {
		inputs.Masts = append(inputs.Masts, createMast(g.drawNumber(-20, 20), g.drawNumber(10, 40), g.drawNumber(2, 8)))
	}
	for range 1 + g.IntN(8) {
		inputs.Points = append(inputs.Points, createPoint(g.drawNumber(-70, 70), g.drawNumber(-30, 4)))
	}
	return inputs
}

func (g generator) drawRiskInputs() api.RiskInputs {
	inputs := api.RiskInputs{
		LengthM:             g.drawNumber(5, 200),
		WidthM:              g.drawNumber(5, 100),
		HeightM:             g.drawNumber(3, 60),
		FlashDensity:        new(g.drawNumber(0.1, 30)),
		LocationFactor:      1,
		LpsClass:            drawKey(g, pbByLpsClass),
		EntranceSpdLevel:    drawKey(g, probabilityBySpdLevel),
		CoordinatedSpdLevel: drawKey(g, probabilityBySpdLevel),
	}
	for range g.IntN(4) {
		inputs.Lines = append(inputs.Lines, api.RiskLine{
			Kind:               drawKey(g, pliByLineKind),
			LengthM:            g.drawNumber(1, 2000),
			Routing:            drawKey(g, ciByRouting),
			Environment:        drawKey(g, ceByEnvironment),
			WithstandVoltageKv: drawKey(g, unbondedPld),
			Shielding:          new(drawKey(g, factorsByShielding)),
			InternalWiring:     new(drawKey(g, ks3ByWiring)),
		})
	}
	for range 1 + g.IntN(3) {
		inputs.Zones = append(inputs.Zones, api.RiskZone{
			IsOutdoor:       g.IntN(4) == 0,
			PersonCount:     1 + g.IntN(500),
			HoursPerYear:    g.drawNumber(0, 8760),
			SurfaceType:     drawKey(g, rtBySurface),
			TouchProtection: drawKey(g, ptaByProtection),
			FireRisk:        drawKey(g, factorsByFireRisk),
			FireProtection:  drawKey(g, rpByFireProtection),
			PanicLevel:      drawKey(g, hzByPanicLevel),
			OccupancyType:   drawKey(g, lossByOccupancy),
		})
	}
	return inputs
}

func TestMoreDeltaTNeverShrinksTheRadius(t *testing.T) {
	g := newGenerator()
	for range caseCount {
		level, deltaTUs, heightM := drawKey(g, sphereRadiusMByLevel), g.drawNumber(10, 70), math.Exp2(g.drawNumber(1, 8))
		lower := createEseInputs(level, deltaTUs, heightM)
		higher := createEseInputs(level, deltaTUs+g.drawNumber(0, 50), heightM)

		require.GreaterOrEqual(t, ComputeEse(higher).RpM, ComputeEse(lower).RpM, "%+v", higher)
	}
}

func TestStricterLevelNeverEnlargesTheRadius(t *testing.T) {
	g := newGenerator()
	for range caseCount {
		deltaTUs, heightM := g.drawNumber(10, 70), math.Exp2(g.drawNumber(1, 8))
		var radiiM []float64
		for _, level := range levelsFromStrictest {
			radiiM = append(radiiM, ComputeEse(createEseInputs(level, deltaTUs, heightM)).RpM)
		}

		require.IsNonDecreasing(t, radiiM, "deltaTUs %v, heightM %v", deltaTUs, heightM)
	}
}

func coversAllPoints(inputs api.EseInputs, minDeltaTUs, minHeightM float64) bool {
	inputs.Masts = slices.Clone(inputs.Masts)
	for index, mast := range inputs.Masts {
		inputs.Masts[index].DeltaTUs = max(mast.DeltaTUs, minDeltaTUs)
		inputs.Masts[index].HeightM = max(mast.HeightM, minHeightM)
	}
	return newEseLayout(inputs).findUncoveredPoint(0) < 0
}

func TestAnotherRodIsNeededOnlyWhenNoDeltaTAndNoHeightCoversEveryPoint(t *testing.T) {
	g := newGenerator()
	checkedCount := 0
	for range caseCount {
		inputs := g.drawEseInputs()
		if !ComputeEse(inputs).NeedsAnotherRod {
			continue
		}
		checkedCount++
		require.False(t, coversAllPoints(inputs, 200, 0), "%+v", inputs)
		for heightM := range 301 {
			require.False(t, coversAllPoints(inputs, 0, float64(heightM)), "%+v", inputs)
		}
	}
	require.Positive(t, checkedCount)
}

func TestEseRemedyCoversEveryPointAndOneStepLessDoesNot(t *testing.T) {
	g := newGenerator()
	remedyCount := 0
	for range caseCount {
		inputs := g.drawEseInputs()
		calculation := ComputeEse(inputs)
		if deltaTUs := calculation.MinimumDeltaTUs; deltaTUs != nil {
			remedyCount++
			require.True(t, coversAllPoints(inputs, *deltaTUs, 0), "%+v", inputs)
			require.False(t, coversAllPoints(inputs, *deltaTUs-1, 0), "%+v", inputs)
		}
		if heightM := calculation.MinimumMastHeightM; heightM != nil {
			remedyCount++
			require.True(t, coversAllPoints(inputs, 0, *heightM), "%+v", inputs)
			require.False(t, coversAllPoints(inputs, 0, *heightM-0.1), "%+v", inputs)
		}
	}
	require.Greater(t, remedyCount, caseCount/4)
}

// requireNonIncreasingRisk sets one measure to each of its levels, given from lightest to strongest.
func requireNonIncreasingRisk[Level any](t *testing.T, inputs *api.RiskInputs, measure *Level, levels ...Level) {
	t.Helper()
	original := *measure
	previousRisk := math.Inf(1)
	for _, level := range levels {
		*measure = level
		risk := assessRisk(*inputs).R1
		require.LessOrEqual(t, risk, previousRisk*(1+relativeTolerance), "%+v", *inputs)
		previousRisk = risk
	}
	*measure = original
}

func TestMoreProtectionNeverRaisesR1(t *testing.T) {
	g := newGenerator()
	for range caseCount {
		inputs := new(g.drawRiskInputs())
		zone := &inputs.Zones[0]

		requireNonIncreasingRisk(t, inputs, &inputs.LpsClass, "none", "IV", "III", "II", "I", "I_framework", "I_metal_roof")
		requireNonIncreasingRisk(t, inputs, &inputs.EntranceSpdLevel, candidateSpdLevels...)
		requireNonIncreasingRisk(t, inputs, &inputs.CoordinatedSpdLevel, candidateSpdLevels...)
		requireNonIncreasingRisk(t, inputs, &inputs.ShieldMeshWidthM, nil, new(20.0), new(5.0), new(0.5))
		requireNonIncreasingRisk(t, inputs, &zone.FireProtection, "none", "manual", "automatic")
		requireNonIncreasingRisk(t, inputs, &zone.TouchProtection, "none", "warning_signs", "insulation", "barrier")
	}
}

func TestSolutionsEqualThoseOfAnExhaustiveSearch(t *testing.T) {
	g := newGenerator()
	for range caseCount / 5 {
		inputs := g.drawRiskInputs()
		var tolerable, expected []api.RiskSolution
		for _, combination := range listCombinations() {
			combination.R1 = assessRisk(applySolution(inputs, combination)).R1
			if combination.R1 <= 1e-5 {
				tolerable = append(tolerable, combination)
			}
		}
		for _, combination := range tolerable {
			isLighter := func(other api.RiskSolution) bool { return other != combination && includesMeasures(combination, other) }
			if !slices.ContainsFunc(tolerable, isLighter) {
				expected = append(expected, combination)
			}
		}

		require.ElementsMatch(t, expected, ComputeRisk(inputs).Solutions)
	}
}

func TestResultsAreFiniteAtTheLimitsOfTheInputs(t *testing.T) {
	g := newGenerator()
	for range caseCount {
		level := drawKey(g, sphereRadiusMByLevel)
		lengthM, widthM, heightM := g.drawExtreme(10_000), g.drawExtreme(10_000), g.drawExtreme(300)
		risk := g.drawRiskInputs()
		risk.LengthM, risk.WidthM, risk.HeightM = lengthM, widthM, heightM
		antipode := api.EsePoint{Lat: -mastLat, Lng: 180, ElevationM: g.drawNumber(-300, 300)}

		// JSON has no NaN or infinity, so encoding fails on either.
		_, err := json.Marshal([]any{
			ComputeLevel(api.LevelInputs{
				LengthM: lengthM, WidthM: widthM, HeightM: heightM, FlashDensity: new(g.drawNumber(0.1, 20)), LocationFactor: 2,
			}),
			ComputeEse(createEseInputs(level, g.drawNumber(10, 200), max(2, heightM), antipode)),
			ComputeConventional(api.ConventionalInputs{
				Level: level, LengthM: lengthM, WidthM: widthM, HeightM: heightM, RodHeightM: g.drawExtreme(60),
			}),
			assessRisk(risk),
		})

		require.NoError(t, err, "lengthM %v, widthM %v, heightM %v", lengthM, widthM, heightM)
	}
}
