package site

import (
	"fulmara/internal/api"
	"fulmara/internal/gazetteer"
	"fulmara/internal/locale"
)

// ListLocalities returns the towns that an address can mean.
func ListLocalities(address string, language api.Language) []api.Locality {
	localities := []api.Locality{}
	for _, town := range gazetteer.FindLocalities(address) {
		locality := api.Locality{
			Name:        town.Name,
			Country:     town.Country,
			CountryName: locale.FormatCountry(language, town.Country),
			Lat:         town.Position.Lat,
			Lng:         town.Position.Lng,
		}
		if city, ok := gazetteer.FindNearbyCity(town); ok {
			locality.NearbyCity = &city.Name
		}
		localities = append(localities, locality)
	}
	return localities
}
