package reportpdf

import (
	"slices"

	"github.com/google/uuid"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

// ListPhotos returns, once each, the photos of the source and its installations. The caller sets IsUploaded.
func (s Source) ListPhotos(language api.Language) []api.ReportSourcePhoto {
	f := formatter{language}
	photos := []api.ReportSourcePhoto{}
	isListed := map[uuid.UUID]bool{}
	addPhotos := func(references []api.PhotoReference, subject string, isPreselected bool) {
		for _, reference := range references {
			if !isListed[reference.ID] {
				isListed[reference.ID] = true
				photos = append(photos, api.ReportSourcePhoto{
					ID: reference.ID, Caption: reference.Caption, Subject: subject, IsPreselected: isPreselected,
				})
			}
		}
	}

	if s.Inspection != nil {
		for _, item := range s.Inspection.Items {
			addPhotos(optional.GetList(item.Photos), f.getItemText(item.Key, s.Installations[0], "title"), true)
		}
		firstListedIndex := len(s.Defects) - len(s.Inspection.Defects)
		for index, listed := range s.Inspection.Defects {
			subject := f.translateWith("pdf.photos.defect", locale.Params{"Number": firstListedIndex + index + 1})
			addPhotos(optional.GetList(listed.Photos), subject, true)
		}
		for index, defect := range s.Defects {
			addPhotos(defect.FixPhotos, f.translateWith("pdf.photos.repair", locale.Params{"Number": index + 1}), true)
		}
	}
	for _, installation := range s.Installations {
		addPhotos(installation.Photos, GetInstallationName(language, installation), false)
	}
	return photos
}

func (w writer) writePhotos(report Report) {
	if len(report.Record.Photos) == 0 {
		return
	}
	sourcePhotos := report.Source.ListPhotos(w.language)
	photos := make([]pdf.Photo, len(report.Record.Photos))
	for index, reference := range report.Record.Photos {
		photo := pdf.Photo{
			JPEG:    report.PhotoJPEGs[index],
			Title:   w.translateWith("pdf.photos.number", locale.Params{"Number": index + 1}),
			Caption: optional.GetOr(reference.Caption, ""),
		}
		sourceIndex := slices.IndexFunc(sourcePhotos, func(other api.ReportSourcePhoto) bool { return other.ID == reference.ID })
		if sourceIndex >= 0 {
			photo.Title = joinDetails(photo.Title, sourcePhotos[sourceIndex].Subject)
		}
		if photo.JPEG == nil {
			photo.Caption = w.translate("pdf.photos.missing")
		}
		photos[index] = photo
	}
	w.AddHeading(w.translate("pdf.photos.title"))
	w.AddPhotos(photos)
}

func (w writer) writeMissingPhotos(photos []api.ReportSourcePhoto) {
	if len(photos) == 0 {
		return
	}
	rows := make([]pdf.Row, len(photos))
	for index, photo := range photos {
		rows[index] = pdf.Row{{Text: photo.Subject, IsStrong: true}, {Text: optional.GetOr(photo.Caption, "")}}
	}
	w.AddHeading(w.translate("pdf.photos.not_received_title"))
	w.AddTable([]pdf.Column{{Weight: 1}, {Weight: 2}}, rows)
}
