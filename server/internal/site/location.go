package site

import (
	"cmp"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/gazetteer"
	"fulmara/internal/locale"
	"fulmara/internal/model"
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

// applyLocation sets the given coordinates, or else those of the address's town.
// An unknown or ambiguous town leaves them empty.
func applyLocation(site *model.Site, input api.SiteInput) error {
	site.Lat, site.Lng, site.LocationPrecision, site.TimeZone = nil, nil, nil, "UTC"
	switch {
	case input.Lat != nil && input.Lng != nil:
		site.Lat, site.Lng = input.Lat, input.Lng
		site.LocationPrecision = cmp.Or(input.LocationPrecision, new(api.LocationPrecisionExact))
	case input.Lat != nil:
		return apperror.InvalidField("lng", "required")
	case input.Lng != nil:
		return apperror.InvalidField("lat", "required")
	default:
		if towns := gazetteer.FindLocalities(site.Address); len(towns) == 1 {
			site.Lat, site.Lng = &towns[0].Position.Lat, &towns[0].Position.Lng
			site.LocationPrecision = new(api.LocationPrecisionLocality)
		}
	}
	if position, ok := site.Position(); ok {
		site.TimeZone = gazetteer.FindTimeZone(position)
	}
	return nil
}
