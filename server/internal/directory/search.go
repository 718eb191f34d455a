package directory

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/page"
	"fulmara/internal/textfold"
)

var (
	// People type "cote d azur" or "rhone alpes", and phones replace an apostrophe with a curly one.
	separatorReplacer = strings.NewReplacer("-", " ", "'", " ", "’", " ")
	likeEscaper       = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)
)

// Search returns a page of the listed companies that match every given filter.
func (s *Service) Search(ctx context.Context, params api.SearchDirectoryParams) (api.DirectoryEntryPage, error) {
	query := filterByName(selectPublicListings(s.DB.WithContext(ctx)), params.Query)
	if params.Country != nil {
		query = query.Where("listings.country = ?", strings.ToUpper(*params.Country))
	}
	if params.Region != nil {
		query = query.Where("folded_regions LIKE ?", buildSubstringPattern(foldForSearch(*params.Region)))
	}
	if params.Skill != nil {
		query = query.Where("skills @> jsonb_build_array(?::text)", *params.Skill)
	}
	entries, nextCursor, err := readPage(query, params.Limit, params.Cursor, listingRow.toEntry)
	return api.DirectoryEntryPage{Items: entries, NextCursor: nextCursor}, err
}

// GetEntry returns the public profile of a listed company.
func (s *Service) GetEntry(ctx context.Context, companyID uuid.UUID) (api.DirectoryEntry, error) {
	var row listingRow
	if err := selectPublicListings(s.DB.WithContext(ctx)).Take(&row, "company_id = ?", companyID).Error; err != nil {
		return api.DirectoryEntry{}, fmt.Errorf("load listing of company %s: %w", companyID, err)
	}
	return row.toEntry(), nil
}

func selectPublicListings(db *gorm.DB) *gorm.DB {
	return selectListings(db).Scopes(access.ScopeToListedCompanies).Where("state = ?", api.ListingStateApproved)
}

// filterByName keeps the listings whose name contains each word of text.
func filterByName(query *gorm.DB, text *string) *gorm.DB {
	if text == nil {
		return query
	}
	for word := range strings.FieldsSeq(foldForSearch(*text)) {
		query = query.Where("folded_name LIKE ?", buildSubstringPattern(word))
	}
	return query
}

func readPage[T any](query *gorm.DB, limit *int, cursor *string, convertRow func(listingRow) T) ([]T, *string, error) {
	request, err := page.Parse[page.NameKey](limit, cursor)
	if err != nil {
		return nil, nil, err
	}
	if request.After != nil {
		query = query.Where("(folded_name, listings.id) > (?, ?)", request.After.Name, request.After.ID)
	}
	var rows []listingRow
	if err := query.Order("folded_name, listings.id").Limit(request.QueryLimit()).Find(&rows).Error; err != nil {
		return nil, nil, fmt.Errorf("list listings: %w", err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row listingRow) page.NameKey {
		return page.NameKey{Name: row.FoldedName, ID: row.ID}
	})
	items := make([]T, len(rows))
	for index, row := range rows {
		items[index] = convertRow(row)
	}
	return items, nextCursor, nil
}

func foldForSearch(text string) string {
	return strings.Join(strings.Fields(separatorReplacer.Replace(textfold.Fold(text))), " ")
}

func buildSubstringPattern(text string) string {
	return "%" + likeEscaper.Replace(text) + "%"
}
