package reportpdf

import (
	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

// Site is a site with the name of its customer, which is empty when it has none.
type Site struct {
	model.Site
	Customer string
}

func (w writer) writeSite(site Site, otherFacts ...pdf.Fact) {
	facts := []pdf.Fact{
		w.newFact("pdf.site.name", site.Name),
		w.newFact("pdf.site.address", site.Address),
		w.newFact("pdf.site.customer", w.formatRecorded(site.Customer)),
		w.newFact("pdf.site.position", w.formatSitePosition()),
		w.newFact("pdf.site.reference", optional.GetOr(site.ExternalReference, "")),
	}
	w.AddHeading(w.translate("pdf.site.title"))
	w.AddFacts(3, append(facts, otherFacts...)...)
}

func (w writer) formatSitePosition() string {
	position, hasPosition := w.site.Position()
	switch {
	case !hasPosition:
		return w.translate("app.common.notRecorded")
	case w.isLocationApproximate():
		return w.translate("app.sites.labels.approximate_location")
	default:
		return w.formatCoordinates(position.Lat, position.Lng)
	}
}

func (w writer) isLocationApproximate() bool {
	return optional.GetOr(w.site.LocationPrecision, "") == api.LocationPrecisionLocality
}
