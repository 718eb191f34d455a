package protection

import (
	_ "embed"
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/api"
)

//go:embed testdata/vectors.json
var vectorsJSON []byte

// vector is a published case. The "sources" object of testdata/vectors.json credits each one.
type vector[Input any] struct {
	Name          string             `json:"name"`
	Input         Input              `json:"input"`
	Expected      map[string]float64 `json:"expected"`
	ExpectedLevel api.RequiredLevel  `json:"expected_level"`
	Tolerance     map[string]float64 `json:"absolute_tolerance"`
}

type dimensionsVector struct {
	LengthM float64 `json:"length_m"`
	WidthM  float64 `json:"width_m"`
	HeightM float64 `json:"height_m"`
}

// runVectors compares every published value of a group with the value of the same name from compute.
func runVectors[Input any](t *testing.T, group string, compute func(*testing.T, vector[Input]) map[string]float64) {
	t.Helper()
	var groups map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(vectorsJSON, &groups))
	var vectors []vector[Input]
	require.NoError(t, json.Unmarshal(groups[group], &vectors))
	require.NotEmpty(t, vectors)

	for index, published := range vectors {
		t.Run(fmt.Sprint(index, " ", published.Name), func(t *testing.T) {
			actual := compute(t, published)
			for name, expected := range published.Expected {
				require.Contains(t, actual, name)
				assert.InDelta(t, expected, actual[name], published.Tolerance[name], name)
			}
		})
	}
}

// findCategory returns a key of table whose factor is the published one.
func findCategory[Category, Factor comparable](t *testing.T, table map[Category]Factor, factor Factor) Category {
	t.Helper()
	var matches []Category
	for category, candidate := range table {
		if candidate == factor {
			matches = append(matches, category)
		}
	}
	require.NotEmpty(t, matches, "no category has the factor %v", factor)
	return matches[0]
}

func TestEseRadiusMatchesPublishedTables(t *testing.T) {
	type input struct {
		Level    api.ProtectionLevel `json:"level"`
		DeltaTUs float64             `json:"delta_t_us"`
		HeightM  float64             `json:"height_m"`
	}
	runVectors(t, "ese_radius", func(_ *testing.T, published vector[input]) map[string]float64 {
		inputs := createEseInputs(published.Input.Level, published.Input.DeltaTUs, published.Input.HeightM)
		return map[string]float64{"radius_m": ComputeEse(inputs).RpM}
	})
}

func TestLevelMatchesPublishedCoefficientMethodReports(t *testing.T) {
	type input struct {
		dimensionsVector
		C1             api.LocationFactor
		C2, C3, C4, C5 float64
	}
	runVectors(t, "coefficient_method_level", func(t *testing.T, published vector[input]) map[string]float64 {
		building := published.Input
		calculation := ComputeLevel(api.LevelInputs{
			LengthM: building.LengthM,
			WidthM:  building.WidthM,
			HeightM: building.HeightM,
			// These reports derive Ng from thunderstorm days with a formula that predates 2011.
			FlashDensity:      new(published.Expected["ng"]),
			LocationFactor:    building.C1,
			StructureMaterial: new(api.BuildingMaterialMetal),
			RoofMaterial:      new(findCategory(t, c2ByStructureAndRoof[api.BuildingMaterialMetal], building.C2)),
			Contents:          new(findCategory(t, c3ByContents, building.C3)),
			Occupancy:         new(findCategory(t, c4ByOccupancy, building.C4)),
			Consequences:      new(findCategory(t, c5ByConsequences, building.C5)),
		})

		assert.Equal(t, published.ExpectedLevel, calculation.Level)
		require.NotNil(t, calculation.CoefficientMethod)
		return map[string]float64{
			"collection_area_m2": calculation.Ae,
			"ng":                 calculation.FlashDensity,
			"nd":                 calculation.Nd,
			"nc":                 calculation.CoefficientMethod.Nc,
			"efficiency":         *calculation.CoefficientMethod.Efficiency,
		}
	})
}

func TestStrikeFrequencyMatchesPublishedWorksheet(t *testing.T) {
	type input struct {
		Ng, Cd float64
		AreaM2 float64 `json:"collection_area_m2"`
	}
	runVectors(t, "strike_frequency", func(_ *testing.T, published vector[input]) map[string]float64 {
		return map[string]float64{
			"nd": computeStrikeFrequency(published.Input.Ng, published.Input.AreaM2, published.Input.Cd),
		}
	})
}

func TestProtectionAngleMatchesPublishedTables(t *testing.T) {
	type input struct {
		Level   api.ProtectionLevel `json:"level"`
		HeightM float64             `json:"height_m"`
	}
	runVectors(t, "protection_angle", func(t *testing.T, published vector[input]) map[string]float64 {
		inputs := createConventionalInputs(published.Input.Level)
		inputs.RodHeightM = published.Input.HeightM
		calculation := ComputeConventional(inputs)

		require.True(t, calculation.IsAngleMethodApplicable)
		return map[string]float64{
			"radius_m":  *calculation.ProtectionRadiusM,
			"angle_deg": *calculation.ProtectionAngleDeg,
		}
	})
}

func TestPartitioningCoefficientMatchesPublishedExample(t *testing.T) {
	type input struct {
		ConductorCount int     `json:"down_conductor_count"`
		HeightM        float64 `json:"height_m"`
		SpacingM       float64 `json:"spacing_m"`
	}
	runVectors(t, "partitioning_coefficient", func(_ *testing.T, published vector[input]) map[string]float64 {
		system := published.Input
		return map[string]float64{
			"kc": computePartitioningCoefficient(system.ConductorCount, system.SpacingM, system.HeightM),
		}
	})
}
