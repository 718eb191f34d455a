package document

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/event"
	"fulmara/internal/idempotency"
	"fulmara/internal/model"
	"fulmara/internal/plan"
)

// uploadIdentity is what two uploads share when the second repeats the first.
type uploadIdentity struct {
	SiteID   uuid.UUID
	Name     string
	Checksum []byte
}

// UploadDocument stores the form's PDF, and reports whether the request repeats an applied one.
func (s *Service) UploadDocument(ctx context.Context, actor model.User, params api.UploadDocumentParams, form *multipart.Reader) (api.Document, bool, error) {
	db := s.DB.WithContext(ctx)
	site, err := access.RequireSite(db, actor, params.SiteID, access.Edit)
	if err != nil {
		return api.Document{}, false, err
	}
	document := model.Document{
		ID:     idempotency.ResolveID(params.ID),
		SiteID: site.ID,
		Name:   strings.TrimSpace(params.Name),
		// Each attempt has its own key, so that it overwrites nothing.
		PDFKey:       fmt.Sprintf("documents/%s/%s.pdf", site.ID, uuid.New()),
		UploaderID:   &actor.ID,
		UploaderName: actor.DisplayName,
	}
	isRepeat, err := s.storeDocument(ctx, actor, site, document, form)
	if isRepeat || err != nil {
		err = errors.Join(err, s.discardFile(context.WithoutCancel(ctx), document))
	}
	if err != nil {
		return api.Document{}, false, err
	}
	document, roles, err := loadDocument(db, actor, document.ID)
	return convertDocument(actor, roles, document), isRepeat, err
}

func (s *Service) storeDocument(ctx context.Context, actor model.User, site model.Site, document model.Document, form *multipart.Reader) (isRepeat bool, err error) {
	// The upload is slow, so it holds no database connection.
	file, err := s.storePDF(ctx, document.PDFKey, form)
	if err != nil {
		return false, err
	}
	document.SizeBytes = file.sizeBytes
	// A cancelled commit could still succeed after discardFile has looked for the row.
	err = s.DB.WithContext(context.WithoutCancel(ctx)).Transaction(func(tx *gorm.DB) error {
		identity := uploadIdentity{SiteID: site.ID, Name: document.Name, Checksum: file.checksum}
		if isRepeat, err = idempotency.BeginCreate(tx, actor, document.ID, identity); err != nil || isRepeat {
			return err
		}
		if err := plan.RequireWritableSite(tx, actor, site); err != nil {
			return err
		}
		if err := tx.Create(&document).Error; err != nil {
			return fmt.Errorf("insert document %s: %w", document.ID, err)
		}
		return event.PublishSiteChanges(tx, site.ID)
	})
	return isRepeat, err
}

// discardFile checks for the row first, because a commit can succeed although it returned an error.
func (s *Service) discardFile(ctx context.Context, document model.Document) error {
	return s.DB.WithContext(ctx).Exec(
		"INSERT INTO file_deletions SELECT ? WHERE NOT EXISTS (SELECT FROM documents WHERE id = ? AND pdf_key = ?)",
		document.PDFKey, document.ID, document.PDFKey).Error
}
