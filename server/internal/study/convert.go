package study

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/model"
)

// convertStudy returns the stored calculation with the record's fields beside it. study.Site must be set.
func convertStudy(actor model.User, roles access.Roles, study model.Study) (result api.Study, err error) {
	if err := study.DecodeCalculation(&result); err != nil {
		return api.Study{}, err
	}
	result.ID = study.ID
	result.SiteID = study.SiteID
	result.Name = study.Name
	result.AuthorID = study.AuthorID
	result.AuthorName = study.AuthorName
	result.CreatedAt = study.CreatedAt.UTC()
	result.CanDelete = access.CanDeleteStudy(actor, roles, study)
	result.HasSiteChanged, err = study.HasSiteChanged()
	return result, err
}

func convertStudies(tx *gorm.DB, actor model.User, studies []model.Study) ([]api.Study, error) {
	siteIDs := make([]uuid.UUID, len(studies))
	for index, study := range studies {
		siteIDs[index] = study.SiteID
	}
	rolesBySite, err := access.LoadRoles(tx, actor, siteIDs...)
	if err != nil {
		return nil, err
	}
	results := make([]api.Study, len(studies))
	for index, study := range studies {
		if results[index], err = convertStudy(actor, rolesBySite[study.SiteID], study); err != nil {
			return nil, err
		}
	}
	return results, nil
}
