package reportpdf

import (
	"fmt"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/optional"
)

// Source is the subject of a report. Exactly one of Study and Inspection is set.
type Source struct {
	// Study has its Site.
	Study      *model.Study
	Inspection *model.Inspection
	// Installations holds the inspected installation, or for a study all those of the site.
	Installations []model.Installation
	// Defects are those that the inspection opened or found again, in the order of its findings.
	Defects []model.Defect
}

// GetKind returns the kind of report that the source gives.
func (s Source) GetKind() api.ReportKind {
	if s.Inspection != nil {
		return api.ReportKindInspection
	}
	return api.ReportKind(s.Study.Kind)
}

// GetName returns the name of the study, which can be empty, or of the inspected installation.
func (s Source) GetName(language api.Language) string {
	if s.Inspection != nil {
		return GetInstallationName(language, s.Installations[0])
	}
	return optional.GetOr(s.Study.Name, "")
}

// BuildTitle returns the title of a report whose source has that kind and name.
func BuildTitle(language api.Language, kind api.ReportKind, sourceName string) string {
	return joinNonEmpty(" – ", formatter{language}.getKindTitle(kind), sourceName)
}

func (f formatter) getKindTitle(kind api.ReportKind) string {
	if kind == api.ReportKindInspection {
		return f.translate("pdf.inspection.title")
	}
	return f.translateEnum("app.studies.kinds", kind)
}

func (w writer) newBody(source Source) (body, error) {
	if source.Inspection != nil {
		return inspectionBody{w, *source.Inspection, source.Installations[0], source.Defects}, nil
	}
	content, err := w.newStudyBody(*source.Study)
	if err != nil {
		return nil, fmt.Errorf("read study %s: %w", source.Study.ID, err)
	}
	return content, nil
}
