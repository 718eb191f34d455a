package protection

import "fulmara/internal/api"

// The coefficients of the editions of NF C 17-102 before 2011.

var c2ByStructureAndRoof = map[api.BuildingMaterial]map[api.BuildingMaterial]float64{
	api.BuildingMaterialMetal: {
		api.BuildingMaterialMetal: 0.5, api.BuildingMaterialOrdinary: 1, api.BuildingMaterialCombustible: 2,
	},
	api.BuildingMaterialOrdinary: {
		api.BuildingMaterialMetal: 1, api.BuildingMaterialOrdinary: 1, api.BuildingMaterialCombustible: 2.5,
	},
	api.BuildingMaterialCombustible: {
		api.BuildingMaterialMetal: 2, api.BuildingMaterialOrdinary: 2.5, api.BuildingMaterialCombustible: 3,
	},
}

var c3ByContents = map[api.BuildingContents]float64{
	api.BuildingContentsLowValue:      0.5,
	api.BuildingContentsOrdinary:      1,
	api.BuildingContentsHighValue:     2,
	api.BuildingContentsIrreplaceable: 3,
}

var c4ByOccupancy = map[api.BuildingOccupancy]float64{
	api.BuildingOccupancyUnoccupied:          0.5,
	api.BuildingOccupancyOrdinary:            1,
	api.BuildingOccupancyDifficultEvacuation: 3,
}

var c5ByConsequences = map[api.StrikeConsequences]float64{
	api.StrikeConsequencesOrdinary:          1,
	api.StrikeConsequencesServiceContinuity: 5,
	api.StrikeConsequencesEnvironmental:     10,
}
