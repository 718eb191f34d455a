package defect

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/page"
)

type defectRow struct {
	model.Defect
	// AssigneeName is nil when the assignee no longer works on the site.
	AssigneeName *string
}

// GetDefect returns one defect.
func (s *Service) GetDefect(ctx context.Context, actor model.User, id uuid.UUID) (api.Defect, error) {
	db := s.DB.WithContext(ctx)
	var row defectRow
	err := db.Table("defects").Scopes(selectAssigneeName(db), access.ScopeToSitesPerRow(actor, "defects.site_id")).
		Take(&row, "id = ?", id).Error
	if err != nil {
		return api.Defect{}, fmt.Errorf("load defect %s: %w", id, err)
	}
	return convertDefect(row, actor.Language), nil
}

// ListDefects returns a page of the defects that the actor can read, newest first.
func (s *Service) ListDefects(ctx context.Context, actor model.User, params api.ListDefectsParams) (api.DefectPage, error) {
	db := s.DB.WithContext(ctx)
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.DefectPage{}, err
	}
	query, err := access.QueryVisibleRecords(db, actor, "defects", params.SiteID, params.InstallationID)
	if err != nil {
		return api.DefectPage{}, err
	}
	if params.State != nil {
		query = query.Where("state = ?", *params.State)
	}
	if params.AssigneeID != nil {
		query = query.Where("assignee_id = ?", *params.AssigneeID)
	}
	if request.After != nil {
		query = query.Where("(created_at, id) < (?, ?)", request.After.Time, request.After.ID)
	}
	var rows []defectRow
	err = query.Scopes(selectAssigneeName(db)).Order("created_at DESC, id DESC").Limit(request.QueryLimit()).Find(&rows).Error
	if err != nil {
		return api.DefectPage{}, fmt.Errorf("list defects of user %s: %w", actor.ID, err)
	}
	rows, nextCursor := page.Trim(request, rows, func(row defectRow) page.TimeKey {
		return page.TimeKey{Time: row.CreatedAt, ID: row.ID}
	})
	items := make([]api.Defect, len(rows))
	for index, row := range rows {
		items[index] = convertDefect(row, actor.Language)
	}
	return api.DefectPage{Items: items, NextCursor: nextCursor}, nil
}

func selectAssigneeName(db *gorm.DB) func(*gorm.DB) *gorm.DB {
	grants := access.QueryWorkers(db).Where("site_id = defects.site_id AND user_id = defects.assignee_id")
	return func(query *gorm.DB) *gorm.DB {
		return query.Select(
			"defects.*, (SELECT display_name FROM users WHERE id = defects.assignee_id AND EXISTS (?)) AS assignee_name", grants)
	}
}

func formatText(defect model.Defect, language api.Language) string {
	if defect.ItemKey == nil {
		return *defect.Note
	}
	itemName := locale.Translate(language, "inspection.item."+string(*defect.ItemKey), nil)
	if defect.Note == nil {
		return itemName
	}
	return locale.Translate(language, "defect.text", locale.Params{"Item": itemName, "Note": *defect.Note})
}

func convertDefect(row defectRow, language api.Language) api.Defect {
	response := api.Defect{
		ID:             row.ID,
		Version:        row.Version,
		SiteID:         row.SiteID,
		InstallationID: row.InstallationID,
		InspectionID:   row.InspectionID,
		ItemKey:        row.ItemKey,
		Text:           formatText(row.Defect, language),
		Note:           row.Note,
		Severity:       row.Severity,
		State:          row.State,
		Photos:         row.Photos,
		OpenedOn:       api.Date{Time: row.OpenedOn},
		DueOn:          api.Date{Time: row.DueOn},
		FixedOn:        api.NewOptionalDate(row.FixedOn),
		FixedByName:    row.FixedByName,
		FixNote:        row.FixNote,
		FixPhotos:      row.FixPhotos,
	}
	if row.AssigneeName != nil {
		response.AssigneeID, response.AssigneeName = row.AssigneeID, row.AssigneeName
	}
	return response
}
