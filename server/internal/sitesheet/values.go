package sitesheet

import (
	"fulmara/internal/api"
	"fulmara/internal/cellvalue"
	"fulmara/internal/model"
)

// Values holds the fields of a row or record that are not empty.
type Values map[api.ImportField]any

// GetText returns the value of a text or choice field, or "".
func (v Values) GetText(id api.ImportField) string {
	text, _ := v[id].(string)
	return text
}

// GetSiteValues returns a site as its exported cells read back.
func GetSiteValues(site model.Site) Values {
	values := Values{}
	setText(values, api.ImportFieldName, &site.Name)
	setText(values, api.ImportFieldExternalReference, site.ExternalReference)
	setText(values, api.ImportFieldAddress, &site.Address)
	setValue(values, api.ImportFieldLat, site.Lat)
	setValue(values, api.ImportFieldLng, site.Lng)
	setText(values, api.ImportFieldLocationPrecision, site.LocationPrecision)
	setText(values, api.ImportFieldCustomerName, site.CustomerName)
	setText(values, api.ImportFieldCustomerEmail, site.CustomerEmail)
	setText(values, api.ImportFieldCustomerPhone, site.CustomerPhone)
	setValue(values, api.ImportFieldLengthM, site.LengthM)
	setValue(values, api.ImportFieldWidthM, site.WidthM)
	setValue(values, api.ImportFieldHeightM, site.HeightM)
	setValue(values, api.ImportFieldLocationFactor, (*float64)(site.LocationFactor))
	setValue(values, api.ImportFieldFlashDensity, site.FlashDensity)
	setValue(values, api.ImportFieldAlertRadiusKm, &site.AlertRadiusKm)
	setValue(values, api.ImportFieldInspectionRadiusKm, site.InspectionRadiusKm)
	return values
}

// GetInstallationValues returns an installation as its exported cells read back.
func GetInstallationValues(installation model.Installation) Values {
	values := Values{api.ImportFieldInspectionIntervalMonths: float64(installation.InspectionIntervalMonths)}
	setText(values, api.ImportFieldInstallationName, installation.Name)
	setText(values, api.ImportFieldInstallationType, &installation.Type)
	setText(values, api.ImportFieldStandard, &installation.Standard)
	setText(values, api.ImportFieldEquivalentStandard, installation.EquivalentStandard)
	setText(values, api.ImportFieldLevel, installation.Level)
	setText(values, api.ImportFieldMaker, installation.Maker)
	setText(values, api.ImportFieldModel, installation.Model)
	setValue(values, api.ImportFieldDeltaTUs, installation.DeltaTUs)
	setValue(values, api.ImportFieldMastHeightM, installation.MastHeightM)
	setValue(values, api.ImportFieldInstalledOn, installation.InstalledOn)
	setValue(values, api.ImportFieldLastInspectionOn, installation.LastInspectionOn)
	if installation.Note != nil {
		values[api.ImportFieldInstallationNote] = cellvalue.CleanParagraphs(*installation.Note)
	}
	return values
}

func setText[T ~string](values Values, id api.ImportField, text *T) {
	if text != nil && *text != "" {
		values[id] = cellvalue.CleanText(string(*text))
	}
}

func setValue[T any](values Values, id api.ImportField, value *T) {
	if value != nil {
		values[id] = *value
	}
}
