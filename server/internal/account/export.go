package account

import (
	"archive/zip"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/model"
	"fulmara/internal/ratelimit"
)

var exportRule = ratelimit.Rule{Name: "account_export", MaxCount: 5, Window: 15 * time.Minute}

// ExportData writes a ZIP archive of the actor's personal data: one JSON file for each of
// exportSections, and the files of exportDirectories.
func (s *Service) ExportData(ctx context.Context, actor model.User, output io.Writer) error {
	if err := s.Limiter.ConsumeAttempt(ctx, exportRule, actor.ID.String()); err != nil {
		return err
	}
	archive := zip.NewWriter(output)
	for _, section := range exportSections {
		file, err := archive.CreateHeader(&zip.FileHeader{Name: section.table + ".json", Method: zip.Deflate, Modified: s.Clock.Now()})
		if err != nil {
			return fmt.Errorf("add %s to the export: %w", section.table, err)
		}
		if err := writeSection(s.DB.WithContext(ctx), section, actor.ID, file); err != nil {
			return fmt.Errorf("export %s of user %s: %w", section.table, actor.ID, err)
		}
	}
	for _, directory := range exportDirectories {
		if err := s.addDirectory(ctx, directory, actor.ID, archive); err != nil {
			return fmt.Errorf("export files in %s of user %s: %w", directory.table, actor.ID, err)
		}
	}
	return archive.Close()
}

// writeSection writes a JSON array one row at a time, because a user can have years of alerts.
func writeSection(db *gorm.DB, section exportSection, userID uuid.UUID, file io.Writer) error {
	statement := fmt.Sprintf("SELECT jsonb_pretty(to_jsonb(exported)) FROM (SELECT %s FROM %s WHERE %s) AS exported",
		section.columns, section.table, section.condition)
	rows, err := db.Raw(statement, sql.Named("user", userID)).Rows()
	if err != nil {
		return err
	}
	defer rows.Close()

	if _, err := io.WriteString(file, "["); err != nil {
		return err
	}
	for separator := "\n"; rows.Next(); separator = ",\n" {
		var record string
		if err := rows.Scan(&record); err != nil {
			return err
		}
		if _, err := io.WriteString(file, separator+record); err != nil {
			return err
		}
	}
	_, err = io.WriteString(file, "\n]\n")
	return errors.Join(rows.Err(), err)
}
