package study

import (
	"encoding/json"
	"errors"
	"fmt"
	"reflect"

	"fulmara/internal/api"
	"fulmara/internal/model"
)

type dimensions struct {
	LengthM *float64 `json:"lengthM"`
	WidthM  *float64 `json:"widthM"`
	HeightM *float64 `json:"heightM"`
}

// convertStudy returns the stored calculation with the record's fields beside it. study.Site must be set.
func convertStudy(study model.Study) (api.Study, error) {
	document, err := study.Calculation.MarshalJSON()
	if err != nil {
		return api.Study{}, fmt.Errorf("encode calculation of study %s: %w", study.ID, err)
	}
	var result api.Study
	var studied struct {
		Inputs dimensions `json:"inputs"`
	}
	if err := errors.Join(json.Unmarshal(document, &result), json.Unmarshal(document, &studied)); err != nil {
		return api.Study{}, fmt.Errorf("decode calculation of study %s: %w", study.ID, err)
	}
	result.ID = study.ID
	result.SiteID = study.SiteID
	result.Name = study.Name
	result.AuthorID = study.AuthorID
	result.AuthorName = study.AuthorName
	result.CreatedAt = study.CreatedAt.UTC()
	result.HasSiteChanged = hasSiteChanged(study, studied.Inputs)
	return result, nil
}

// hasSiteChanged ignores an edit that only brought the site into line with the studied dimensions.
func hasSiteChanged(study model.Study, studied dimensions) bool {
	original := dimensions{LengthM: study.SiteLengthM, WidthM: study.SiteWidthM, HeightM: study.SiteHeightM}
	current := dimensions{LengthM: study.Site.LengthM, WidthM: study.Site.WidthM, HeightM: study.Site.HeightM}
	return !reflect.DeepEqual(current, original) && !reflect.DeepEqual(current, studied)
}
