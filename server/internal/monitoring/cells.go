package monitoring

import (
	"fmt"
	"math"

	"gorm.io/gorm"

	"fulmara/internal/coverage"
	"fulmara/internal/geo"
	"fulmara/internal/provider"
)

// The step of the generated columns sites.cell_lat and sites.cell_lng.
const cellSizeDeg = 0.1

// computeCellRadiusM returns the distance to a cell's farthest corners, those nearer the equator.
func computeCellRadiusM(center geo.Point) float64 {
	corner := geo.Point{Lat: center.Lat - math.Copysign(cellSizeDeg/2, center.Lat), Lng: center.Lng + cellSizeDeg/2}
	return math.Ceil(geo.ComputeDistanceM(center, corner))
}

// listSiteAreas returns circles that contain the alert radius of every site in area. Those with the
// most sites come first, so that a source centers its queries on them.
func listSiteAreas(tx *gorm.DB, area geo.Area) ([]provider.Circle, error) {
	var cells []struct{ CellLat, CellLng, AlertRadiusKm float64 }
	err := coverage.QuerySitesInArea(tx, area).Select("cell_lat, cell_lng, max(alert_radius_km) AS alert_radius_km").
		Group("cell_lat, cell_lng").Order("count(*) DESC, cell_lat, cell_lng").Scan(&cells).Error
	if err != nil {
		return nil, fmt.Errorf("list the cells of the sites in %+v: %w", area, err)
	}
	circles := make([]provider.Circle, len(cells))
	for index, cell := range cells {
		center := geo.Point{Lat: cell.CellLat, Lng: cell.CellLng}
		circles[index] = provider.Circle{Center: center, RadiusM: computeCellRadiusM(center) + cell.AlertRadiusKm*1000}
	}
	return circles, nil
}
