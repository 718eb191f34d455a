package reportpdf

import (
	"time"

	"fulmara/internal/api"
	"fulmara/internal/pdf"
)

// Logbook holds everything that a site's logbook prints.
type Logbook struct {
	Language api.Language
	Site     Site
	// CompanyName is empty for a site without a managing company.
	CompanyName  string
	Period       Period
	ExporterName string
	ExportedAt   time.Time
	Maintenance  MaintenanceHistory
	Lightning    LightningHistory
}

// Period is a range of days in the site's time zone, which is the time range [StartedAt, EndedAt).
type Period struct {
	FirstDay, LastDay  time.Time
	StartedAt, EndedAt time.Time
}

// RenderLogbook returns the logbook's PDF.
func RenderLogbook(logbook Logbook) ([]byte, error) {
	f, period := formatter{logbook.Language}, logbook.Period
	title := f.translate("pdf.logbook.title")
	w := newWriter(logbook.Language, logbook.Site.Site, pdf.Options{
		Title:     title,
		Issuer:    logbook.ExporterName,
		Reference: f.formatDate(period.FirstDay) + " – " + f.formatDate(period.LastDay),
		CreatedAt: logbook.ExportedAt,
	})
	maintenance := maintenanceSections{w, logbook.Maintenance}
	lightning := lightningSections{w, logbook.Lightning, period}

	w.AddProductLetterhead()
	w.AddTitleBlock(pdf.TitleBlock{Title: title, Subject: w.site.Name, Facts: []pdf.Fact{
		w.newFact("pdf.logbook.from", w.formatDate(period.FirstDay)),
		w.newFact("pdf.logbook.to", w.formatDate(period.LastDay)),
		w.newFact("pdf.logbook.exported_on", w.formatLocalDate(logbook.ExportedAt)),
		w.newFact("pdf.logbook.exported_by", logbook.ExporterName),
	}})
	w.AddMetrics(append(maintenance.listMetrics(), lightning.buildMetric())...)
	w.AddNotices(maintenance.listNotices(logbook.ExportedAt)...)
	w.AddNotices(lightning.listNotices()...)
	w.AddFootnote(w.translate("pdf.logbook.scope"))
	w.writeSite(logbook.Site, w.newFact("app.sites.fields.companyName", logbook.CompanyName))
	maintenance.writeSections()
	lightning.writeSections()
	return w.Encode()
}
