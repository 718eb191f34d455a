package reportpdf

import (
	"strconv"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/pdf"
)

var toneBySeverity = map[api.DefectSeverity]pdf.Tone{api.DefectSeverityHigh: pdf.ToneAlert, api.DefectSeverityLow: pdf.ToneWarning}

// writeDefects adds the numbered defects of one installation, each with its repair.
func (w writer) writeDefects(defects []model.Defect, installation model.Installation) {
	rows := make([]pdf.Row, len(defects))
	for index, defect := range defects {
		description := optional.GetOr(defect.Note, "")
		if defect.ItemKey != nil {
			description = joinNonEmpty(" – ", w.getItemText(*defect.ItemKey, installation, "title"), description)
		}
		rows[index] = pdf.Row{
			{Text: strconv.Itoa(index + 1), IsStrong: true},
			{Text: description, Detail: w.translateWith("app.tasks.defect.foundOn", locale.Params{"Date": w.formatDate(defect.OpenedOn)})},
			{Text: w.translateEnum("app.tasks.defect.severityOption", defect.Severity), Tone: toneBySeverity[defect.Severity]},
			w.newRepairCell(defect),
		}
	}
	w.AddTable([]pdf.Column{
		{Weight: 1.1},
		w.newColumn("app.tasks.defect.title", 8.2),
		w.newColumn("app.tasks.defect.severityLabel", 2),
		w.newColumn("pdf.defects.repair", 6.2),
	}, rows)
}

func (w writer) newRepairCell(defect model.Defect) pdf.Cell {
	if defect.State == api.DefectStateOpen {
		return pdf.Cell{Text: w.translateWith("pdf.defects.due", locale.Params{"Date": w.formatDate(defect.DueOn)}), IsStrong: true}
	}
	return pdf.Cell{
		Text:   w.translateWith("app.tasks.defect.fixedOn", locale.Params{"Date": w.formatDate(*defect.FixedOn)}),
		Detail: joinDetails(*defect.FixedByName, optional.GetOr(defect.FixNote, "")),
		Tone:   pdf.ToneOK,
	}
}
