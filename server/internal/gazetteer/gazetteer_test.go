package gazetteer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fulmara/internal/gazetteer"
	"fulmara/internal/geo"
)

func TestAddressFindsItsTown(t *testing.T) {
	lyon, madrid := geo.Point{Lat: 45.75, Lng: 4.85}, geo.Point{Lat: 40.42, Lng: -3.70}
	for address, expectedPosition := range map[string]geo.Point{
		"12 rue Garibaldi, 69006 Lyon":             lyon,
		"12 rue Garibaldi 69006 LYON CEDEX 06":     lyon,
		"3 avenue de Paris, Lyon, France":          lyon,
		"Calle de Toledo 5, Madrid":                madrid,
		"Calle de Toledo 5 Madrid":                 madrid,
		"Toledo 5, Madrid":                         madrid,
		"Calle Mayor 1, Getafe, Madrid":            {Lat: 40.31, Lng: -3.73},
		"Calle Colón 1, 46004 Valencia":            {Lat: 39.47, Lng: -0.38},
		"Calle Elvira 1, 18010 Granada":            {Lat: 37.19, Lng: -3.61},
		"Rua Chile 1, Salvador - BA":               {Lat: -12.98, Lng: -38.49},
		"Valencia, España":                         {Lat: 39.47, Lng: -0.38},
		"Rua de Lisboa 3, Porto":                   {Lat: 41.15, Lng: -8.61},
		"Rua do Porto 3, 1100-148 Lisboa":          {Lat: 38.72, Lng: -9.13},
		"Av. Paulista, 1000, São Paulo - SP":       {Lat: -23.55, Lng: -46.64},
		"Le Bourg, 07000 St-Priest":                {Lat: 44.72, Lng: 4.55},
		"Rue Neuve 1, 1000 Bruxelles":              {Lat: 50.85, Lng: 4.35},
		"10 Downing Street London SW1A 2AA":        {Lat: 51.51, Lng: -0.13},
		"2 rue du Fossé, Luxembourg":               {Lat: 49.61, Lng: 6.13},
		"quai de la Citadelle, 59140 Dunkerque":    {Lat: 51.03, Lng: 2.37},
		"4 rue Schoelcher, 97200 Fort-de-France":   {Lat: 14.61, Lng: -61.07},
		"rue Blénac, 97200 Fort-de-France, France": {Lat: 14.61, Lng: -61.07},
	} {
		t.Run(address, func(t *testing.T) {
			localities := gazetteer.FindLocalities(address)

			require.Len(t, localities, 1)
			assert.Less(t, geo.ComputeDistanceM(expectedPosition, localities[0].Position), 4000.0, localities[0].Name)
		})
	}
}

func TestAmbiguousAddressOffersSeveralTowns(t *testing.T) {
	for _, address := range []string{"Valencia", "Springfield", "Poitiers, Vienne"} {
		assert.Greater(t, len(gazetteer.FindLocalities(address)), 1, address)
	}
}

func TestAddressWithoutATownFindsNothing(t *testing.T) {
	for _, address := range []string{"", "12", "Rua de Lisboa 3", "12 rue Victor Hugo", "Nullepartville"} {
		assert.Empty(t, gazetteer.FindLocalities(address), address)
	}
}

func TestTimeZoneIsThatOfTheNearestTown(t *testing.T) {
	for expectedTimeZone, position := range map[string]geo.Point{
		"Europe/Paris":       {Lat: 45.76, Lng: 4.85},
		"Atlantic/Canary":    {Lat: 28.1, Lng: -15.4},
		"America/Martinique": {Lat: 14.6, Lng: -61.1},
		"Pacific/Fiji":       {Lat: -16.8, Lng: -179.99},
		"UTC":                {Lat: -50, Lng: -125},
	} {
		assert.Equal(t, expectedTimeZone, gazetteer.FindTimeZone(position))
	}
}
