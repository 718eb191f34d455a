package report

import (
	"fmt"

	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/model"
	"fulmara/internal/optional"
	"fulmara/internal/plan"
	"fulmara/internal/reportpdf"
	"fulmara/internal/textfold"
)

// draftRecords are the current records that a draft is made from.
type draftRecords struct {
	site   model.Site
	issuer model.Company
	source reportpdf.Source
}

func applyInput(tx *gorm.DB, actor model.User, draft *model.Report, input api.ReportInput) error {
	if err := requireWritableDraft(tx, actor, *draft); err != nil {
		return err
	}
	draft.SourceID = input.SourceID
	records, err := loadDraftRecords(tx, actor, *draft)
	if err != nil {
		return err
	}
	if draft.PreviousID != nil && records.source.GetKind() != draft.Kind {
		return apperror.InvalidField("sourceId", "report_kind_differs")
	}
	draft.Kind = records.source.GetKind()
	draft.Language = optional.GetOr(input.Language, actor.Language)
	draft.Conclusion = textfold.TrimOptional(input.Conclusion)
	records.copyNames(draft, actor)
	draft.Photos, err = resolvePhotos(records.source, draft.Language, input.Photos)
	return err
}

// requireWritableDraft refuses an actor who does not work on the draft's site, or whose plan forbids the write.
func requireWritableDraft(tx *gorm.DB, actor model.User, draft model.Report) error {
	site, err := access.RequireSite(tx, actor, *draft.SiteID, access.Work)
	if err != nil {
		return err
	}
	if err := plan.RequireFeature(tx, actor, plan.Reports); err != nil {
		return err
	}
	return plan.RequireWritableSite(tx, actor, site)
}

// loadDraftRecords needs current access to the site: a draft is no way back into a site that the actor lost.
func loadDraftRecords(tx *gorm.DB, actor model.User, draft model.Report) (records draftRecords, err error) {
	if records.site, err = access.RequireSite(tx, actor, *draft.SiteID, access.Work); err != nil {
		return draftRecords{}, err
	}
	if draft.CompanyID == nil {
		return draftRecords{}, apperror.Forbidden("report_needs_company")
	}
	if err := tx.Take(&records.issuer, "id = ?", *draft.CompanyID).Error; err != nil {
		return draftRecords{}, fmt.Errorf("load company %s: %w", *draft.CompanyID, err)
	}
	records.source, err = loadSource(tx, records.site, draft.SourceID)
	return records, err
}

// copyNames makes the actor the author, so that an admin who takes over a draft never signs in another's name.
func (r draftRecords) copyNames(draft *model.Report, actor model.User) {
	draft.AuthorID, draft.HolderID, draft.AuthorName = &actor.ID, actor.ID, actor.DisplayName
	draft.IssuerName = r.issuer.Name
	draft.SiteName = r.site.Name
	draft.Title = reportpdf.BuildTitle(draft.Language, draft.Kind, r.source.GetName(draft.Language))
}
