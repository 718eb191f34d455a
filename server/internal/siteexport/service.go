// Package siteexport writes the records that a user can read to an XLSX workbook, on every plan.
package siteexport

import (
	"bytes"
	"context"
	"database/sql"

	"gorm.io/gorm"

	"fulmara/internal/api"
	"fulmara/internal/model"
	"fulmara/internal/spreadsheet"
)

// Service builds exports.
type Service struct {
	DB *gorm.DB
}

type sheetLoader func(tx *gorm.DB, actor model.User) (spreadsheet.Sheet, error)

var loadersByContent = map[api.ExportContent][]sheetLoader{
	api.ExportContentAll:         {loadSiteSheet, loadInspectionSheet, loadDefectSheet},
	api.ExportContentSites:       {loadSiteSheet},
	api.ExportContentInspections: {loadInspectionSheet},
	api.ExportContentDefects:     {loadDefectSheet},
}

// ExportWorkbook returns the workbook in the actor's language. Its sheets show the same instant.
func (s *Service) ExportWorkbook(ctx context.Context, actor model.User, content api.ExportContent) (*bytes.Buffer, error) {
	if content == api.ExportContentTemplate {
		return spreadsheet.WriteWorkbook(buildTemplateSheet(actor.Language), buildInstructionSheet(actor.Language))
	}
	var sheets []spreadsheet.Sheet
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		for _, loadSheet := range loadersByContent[content] {
			sheet, err := loadSheet(tx, actor)
			if err != nil {
				return err
			}
			sheets = append(sheets, sheet)
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	if err != nil {
		return nil, err
	}
	return spreadsheet.WriteWorkbook(sheets...)
}
