package protection

import (
	"fmt"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara"
)

func listKeys[Key comparable, Value any](table map[Key]Value) []string {
	var keys []string
	for key := range table {
		keys = append(keys, fmt.Sprint(key))
	}
	return keys
}

// A category without a row would read as a factor of 0, and so understate the risk.
func TestEveryCategoryOfTheContractHasAFactor(t *testing.T) {
	contract, err := openapi3.NewLoader().LoadFromData(fulmara.Contract)
	require.NoError(t, err)
	assertComplete := func(schemaName string, keys []string) {
		var expected []string
		for _, value := range contract.Components.Schemas[schemaName].Value.Enum {
			expected = append(expected, fmt.Sprint(value))
		}
		assert.ElementsMatch(t, expected, keys, schemaName)
	}

	assertComplete("ProtectionLevel", listKeys(sphereRadiusMByLevel))
	assertComplete("ProtectionLevel", listKeys(classParametersByLevel))
	assertComplete("SeparationMaterial", listKeys(kmByMaterial))
	assertComplete("BuildingMaterial", listKeys(c2ByStructureAndRoof))
	assertComplete("BuildingContents", listKeys(c3ByContents))
	assertComplete("BuildingOccupancy", listKeys(c4ByOccupancy))
	assertComplete("StrikeConsequences", listKeys(c5ByConsequences))
	assertComplete("LpsClass", listKeys(pbByLpsClass))
	assertComplete("LpsClass", listKeys(bondingSpdByLpsClass))
	assertComplete("SpdLevel", listKeys(probabilityBySpdLevel))
	assertComplete("LineKind", listKeys(pliByLineKind))
	assertComplete("LineRouting", listKeys(ciByRouting))
	assertComplete("LineEnvironment", listKeys(ceByEnvironment))
	assertComplete("LineShielding", listKeys(factorsByShielding))
	assertComplete("InternalWiring", listKeys(ks3ByWiring))
	assertComplete("SurfaceType", listKeys(rtBySurface))
	assertComplete("TouchProtection", listKeys(ptaByProtection))
	assertComplete("LineTouchProtection", listKeys(ptuByProtection))
	assertComplete("FireRisk", listKeys(factorsByFireRisk))
	assertComplete("FireProtection", listKeys(rpByFireProtection))
	assertComplete("PanicLevel", listKeys(hzByPanicLevel))
	assertComplete("OccupancyType", listKeys(lossByOccupancy))
	for _, c2ByRoof := range c2ByStructureAndRoof {
		assertComplete("BuildingMaterial", listKeys(c2ByRoof))
	}
	for _, factors := range factorsByShielding {
		assertComplete("WithstandVoltageKv", listKeys(factors.pld))
	}
	for _, pli := range pliByLineKind {
		assertComplete("WithstandVoltageKv", listKeys(pli))
	}
}
