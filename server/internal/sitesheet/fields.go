// Package sitesheet defines the columns of a sheet of sites, for both the import and the export.
package sitesheet

import (
	"slices"
	"time"

	"fulmara/internal/api"
	"fulmara/internal/locale"
)

// Kind is the type of a field's values.
type Kind int

// The kinds. Values are float64 for Number and Coordinate, time.Time for Date, and else string.
const (
	Text Kind = iota
	Paragraphs
	Choice
	Number
	Coordinate
	Date
)

// Field is something that a column can hold.
type Field struct {
	ID   api.ImportField
	Kind Kind
	// Units gives, for each unit that a cell or header can name, its size in the stored unit.
	Units map[string]float64
	// IsInputOnly marks a field that is stored as part of others.
	IsInputOnly bool
}

var (
	meters = map[string]float64{
		"m": 1, "metre": 1, "metres": 1, "meter": 1, "meters": 1, "metro": 1, "metros": 1,
		"mm": 0.001, "cm": 0.01, "km": 1000, "ft": 0.3048, "feet": 0.3048, "pieds": 0.3048, "pies": 0.3048, "pes": 0.3048,
	}
	kilometers   = map[string]float64{"km": 1, "m": 0.001, "mi": 1.609344, "miles": 1.609344}
	microseconds = map[string]float64{"μs": 1, "us": 1}
	months       = map[string]float64{
		"months": 1, "mois": 1, "meses": 1, "year": 12, "years": 12, "an": 12, "ans": 12, "ano": 12, "anos": 12,
	}
)

// SiteFields describe a site, in the order of the template.
var SiteFields = []Field{
	{ID: api.ImportFieldName},
	{ID: api.ImportFieldExternalReference},
	{ID: api.ImportFieldAddress},
	{ID: api.ImportFieldPostcode, IsInputOnly: true},
	{ID: api.ImportFieldTown, IsInputOnly: true},
	{ID: api.ImportFieldRegion, IsInputOnly: true},
	{ID: api.ImportFieldCountry, IsInputOnly: true},
	{ID: api.ImportFieldLat, Kind: Coordinate},
	{ID: api.ImportFieldLng, Kind: Coordinate},
	{ID: api.ImportFieldCoordinates, Kind: Coordinate, IsInputOnly: true},
	{ID: api.ImportFieldLocationPrecision, Kind: Choice},
	{ID: api.ImportFieldCustomerName},
	{ID: api.ImportFieldCustomerEmail},
	{ID: api.ImportFieldCustomerPhone},
	{ID: api.ImportFieldLengthM, Kind: Number, Units: meters},
	{ID: api.ImportFieldWidthM, Kind: Number, Units: meters},
	{ID: api.ImportFieldHeightM, Kind: Number, Units: meters},
	{ID: api.ImportFieldLocationFactor, Kind: Number},
	{ID: api.ImportFieldFlashDensity, Kind: Number},
	{ID: api.ImportFieldAlertRadiusKm, Kind: Number, Units: kilometers},
	{ID: api.ImportFieldInspectionRadiusKm, Kind: Number, Units: kilometers},
}

// InstallationFields describe an installation.
var InstallationFields = []Field{
	{ID: api.ImportFieldInstallationName},
	{ID: api.ImportFieldInstallationType, Kind: Choice},
	{ID: api.ImportFieldStandard, Kind: Choice},
	{ID: api.ImportFieldEquivalentStandard},
	{ID: api.ImportFieldLevel, Kind: Choice},
	{ID: api.ImportFieldMaker},
	{ID: api.ImportFieldModel},
	{ID: api.ImportFieldDeltaTUs, Kind: Number, Units: microseconds},
	{ID: api.ImportFieldMastHeightM, Kind: Number, Units: meters},
	{ID: api.ImportFieldInstalledOn, Kind: Date},
	{ID: api.ImportFieldLastInspectionOn, Kind: Date},
	{ID: api.ImportFieldInspectionIntervalMonths, Kind: Number, Units: months},
	{ID: api.ImportFieldInstallationNote, Kind: Paragraphs},
}

// Fields lists every field.
var Fields = slices.Concat(SiteFields, InstallationFields, []Field{{ID: api.ImportFieldSiteID}, {ID: api.ImportFieldInstallationID}})

// GetLabel returns the header of a field.
func GetLabel(language api.Language, id api.ImportField) string {
	return locale.Translate(language, "sheet.column."+string(id), nil)
}

// FormatValue writes a value of the field as the user reads it.
func (f Field) FormatValue(language api.Language, value any) string {
	switch f.Kind {
	case Choice:
		return GetChoiceLabel(language, f.ID, value.(string))
	case Number, Coordinate:
		return locale.FormatNumber(language, value.(float64), 7)
	case Date:
		return locale.FormatDate(language, value.(time.Time))
	default:
		return value.(string)
	}
}
