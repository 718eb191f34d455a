// Package sitewrite holds the rules for writing a site, from a form or from an import.
package sitewrite

import (
	"cmp"
	"strings"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/gazetteer"
	"fulmara/internal/geo"
	"fulmara/internal/model"
	"fulmara/internal/textfold"
)

// ApplyInput validates input, copies it to site and derives the location and the time zone.
// defaultCountries is that of gazetteer.FindLocalities.
func ApplyInput(site *model.Site, input api.SiteInput, defaultCountries ...string) error {
	site.Name = strings.TrimSpace(input.Name)
	site.Address = strings.TrimSpace(input.Address)
	site.LengthM, site.WidthM, site.HeightM = input.LengthM, input.WidthM, input.HeightM
	site.LocationFactor = input.LocationFactor
	site.FlashDensity = input.FlashDensity
	site.CustomerName = textfold.TrimOptional(input.CustomerName)
	site.CustomerEmail = textfold.TrimOptional(input.CustomerEmail)
	site.CustomerPhone = textfold.TrimOptional(input.CustomerPhone)
	site.ExternalReference = textfold.TrimOptional(input.ExternalReference)

	if input.AlertRadiusKm != nil {
		site.AlertRadiusKm = *input.AlertRadiusKm
	}
	site.InspectionRadiusKm = input.InspectionRadiusKm
	if site.InspectionRadiusKm != nil && *site.InspectionRadiusKm > site.AlertRadiusKm {
		return apperror.InvalidField("inspectionRadiusKm", "above_alert_radius")
	}
	return applyLocation(site, input, defaultCountries)
}

// ApplyUpdate is ApplyInput for a stored site.
func ApplyUpdate(site *model.Site, input api.SiteInput, now time.Time, defaultCountries ...string) error {
	previousPosition, hadPosition := site.Position()
	previousRadiusM := site.AlertRadiusKm * 1000
	if err := ApplyInput(site, input, defaultCountries...); err != nil {
		return err
	}
	position, hasPosition := site.Position()
	if hasPosition && (!hadPosition || geo.ComputeDistanceM(previousPosition, position) > previousRadiusM) {
		site.LocatedAt = &now
	}
	return nil
}

// applyLocation sets the given coordinates, or else those of the address's town.
// An unknown or ambiguous town leaves them empty.
func applyLocation(site *model.Site, input api.SiteInput, defaultCountries []string) error {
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
		if towns := gazetteer.FindLocalities(site.Address, defaultCountries...); len(towns) == 1 {
			site.Lat, site.Lng = &towns[0].Position.Lat, &towns[0].Position.Lng
			site.LocationPrecision = new(api.LocationPrecisionLocality)
		}
	}
	if position, ok := site.Position(); ok {
		site.TimeZone = gazetteer.FindTimeZone(position)
	}
	return nil
}
