package study

import (
	"fulmara/internal/api"
	"fulmara/internal/model"
)

// convertStudy returns the stored calculation with the record's fields beside it. study.Site must be set.
func convertStudy(study model.Study) (result api.Study, err error) {
	if err := study.DecodeCalculation(&result); err != nil {
		return api.Study{}, err
	}
	result.ID = study.ID
	result.SiteID = study.SiteID
	result.Name = study.Name
	result.AuthorID = study.AuthorID
	result.AuthorName = study.AuthorName
	result.CreatedAt = study.CreatedAt.UTC()
	result.HasSiteChanged, err = study.HasSiteChanged()
	return result, err
}
