// Package document stores the PDFs that members attach to a site.
package document

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gocloud.dev/blob"
	"gorm.io/gorm"

	"fulmara/internal/access"
	"fulmara/internal/api"
	"fulmara/internal/apperror"
	"fulmara/internal/event"
	"fulmara/internal/model"
	"fulmara/internal/page"
	"fulmara/internal/pdf"
)

// Service reads and writes documents.
type Service struct {
	DB     *gorm.DB
	Bucket *blob.Bucket
}

// ListDocuments returns a site's documents, newest first.
func (s *Service) ListDocuments(ctx context.Context, actor model.User, params api.ListDocumentsParams) (api.DocumentPage, error) {
	request, err := page.Parse[page.TimeKey](params.Limit, params.Cursor)
	if err != nil {
		return api.DocumentPage{}, err
	}
	db := s.DB.WithContext(ctx)
	roles, err := access.RequireRoles(db, actor, params.SiteID, access.Read)
	if err != nil {
		return api.DocumentPage{}, err
	}
	query := db.Where("site_id = ?", params.SiteID).Order("created_at DESC, id DESC").Limit(request.QueryLimit())
	if after := request.After; after != nil {
		query = query.Where("(created_at, id) < (?, ?)", after.Time, after.ID)
	}
	var documents []model.Document
	if err := query.Find(&documents).Error; err != nil {
		return api.DocumentPage{}, fmt.Errorf("list documents of site %s: %w", params.SiteID, err)
	}
	documents, nextCursor := page.Trim(request, documents, func(document model.Document) page.TimeKey {
		return page.TimeKey{Time: document.CreatedAt, ID: document.ID}
	})
	items := make([]api.Document, len(documents))
	for index, document := range documents {
		items[index] = convertDocument(actor, roles, document)
	}
	return api.DocumentPage{Items: items, NextCursor: nextCursor}, nil
}

// OpenPDF returns a document's file.
func (s *Service) OpenPDF(ctx context.Context, actor model.User, documentID uuid.UUID) (pdf.File, error) {
	document, _, err := loadDocument(s.DB.WithContext(ctx), actor, documentID)
	if err != nil {
		return pdf.File{}, err
	}
	reader, err := s.Bucket.NewReader(ctx, document.PDFKey, nil)
	if err != nil {
		return pdf.File{}, fmt.Errorf("open file %s: %w", document.PDFKey, err)
	}
	return pdf.File{Name: pdf.BuildFileName(document.Name), SizeBytes: reader.Size(), Content: reader}, nil
}

// DeleteDocument removes a document, on any plan. A trigger queues the deletion of its file.
func (s *Service) DeleteDocument(ctx context.Context, actor model.User, documentID uuid.UUID) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		document, roles, err := loadDocument(tx, actor, documentID)
		if err != nil {
			return err
		}
		if !access.CanDeleteDocument(actor, roles, document) {
			return apperror.Forbidden("forbidden")
		}
		if err := tx.Delete(&document).Error; err != nil {
			return fmt.Errorf("delete document %s: %w", documentID, err)
		}
		return event.PublishSiteChanges(tx, document.SiteID)
	})
}

// loadDocument returns a document of a site that the actor can read, and their roles on that site.
func loadDocument(tx *gorm.DB, actor model.User, documentID uuid.UUID) (model.Document, access.Roles, error) {
	var document model.Document
	if err := tx.Take(&document, "id = ?", documentID).Error; err != nil {
		return model.Document{}, nil, fmt.Errorf("load document %s: %w", documentID, err)
	}
	roles, err := access.RequireRoles(tx, actor, document.SiteID, access.Read)
	return document, roles, err
}

func convertDocument(actor model.User, roles access.Roles, document model.Document) api.Document {
	return api.Document{
		ID:           document.ID,
		SiteID:       document.SiteID,
		Name:         document.Name,
		FileName:     pdf.BuildFileName(document.Name),
		SizeBytes:    document.SizeBytes,
		UploaderName: document.UploaderName,
		CanDelete:    access.CanDeleteDocument(actor, roles, document),
		CreatedAt:    document.CreatedAt,
	}
}
