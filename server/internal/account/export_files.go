package account

import (
	"archive/zip"
	"context"
	"database/sql"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"
	"gocloud.dev/gcerrors"
)

// exportDirectory selects the rows of one table whose files are exported as <table>/<id><extension>.
type exportDirectory struct {
	table, keyColumn, extension, condition string
}

// A company's own files are not personal data of its members, and can take many gigabytes.
var exportDirectories = []exportDirectory{
	{"photos", "image_key", ".jpg", isOnOwnedSite},
	{"documents", "pdf_key", ".pdf", isOnOwnedSite},
	{
		"reports", "pdf_key", ".pdf",
		`id IN (SELECT report_id FROM report_recipients WHERE user_id = @user)
		AND NOT EXISTS (SELECT FROM users WHERE id = @user AND company_id = reports.company_id)`,
	},
	{"message_photos", "file_key", ".jpg", "uploader_id = @user"},
}

func (s *Service) addDirectory(ctx context.Context, directory exportDirectory, userID uuid.UUID, archive *zip.Writer) error {
	var files []struct {
		ID  uuid.UUID
		Key string
	}
	statement := fmt.Sprintf("SELECT id, %s AS key FROM %s WHERE %s", directory.keyColumn, directory.table, directory.condition)
	if err := s.DB.WithContext(ctx).Raw(statement, sql.Named("user", userID)).Scan(&files).Error; err != nil {
		return err
	}
	for _, file := range files {
		if err := s.addFile(ctx, file.Key, directory.table+"/"+file.ID.String()+directory.extension, archive); err != nil {
			return fmt.Errorf("add file %s: %w", file.Key, err)
		}
	}
	return nil
}

// addFile skips a file whose upload failed, or whose row was deleted during the export.
func (s *Service) addFile(ctx context.Context, key, name string, archive *zip.Writer) error {
	reader, err := s.Bucket.NewReader(ctx, key, nil)
	if gcerrors.Code(err) == gcerrors.NotFound {
		return nil
	}
	if err != nil {
		return err
	}
	writer, err := archive.CreateHeader(&zip.FileHeader{Name: name, Modified: s.Clock.Now()})
	if err == nil {
		_, err = io.Copy(writer, reader)
	}
	return errors.Join(err, reader.Close())
}
