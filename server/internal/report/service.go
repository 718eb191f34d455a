// Package report builds, publishes and shares reports, and exports site logbooks.
package report

import (
	"bytes"
	"context"
	"io"
	"strings"

	"gocloud.dev/blob"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"fulmara/internal/clock"
	"fulmara/internal/pdf"
)

// maxConcurrentRenders bounds the memory, and the database connections, that PDFs take on one instance.
const maxConcurrentRenders = 2

// Service reads and writes reports.
type Service struct {
	db              *gorm.DB
	bucket          *blob.Bucket
	clock           clock.Clock
	publicURL       string
	renderSemaphore *semaphore.Weighted
}

// NewService returns a service whose links start with publicURL.
func NewService(db *gorm.DB, bucket *blob.Bucket, clock clock.Clock, publicURL string) *Service {
	return &Service{
		db:              db,
		bucket:          bucket,
		clock:           clock,
		publicURL:       strings.TrimSuffix(publicURL, "/"),
		renderSemaphore: semaphore.NewWeighted(maxConcurrentRenders),
	}
}

// runRender waits until fewer than maxConcurrentRenders run. The caller must not hold a transaction.
func (s *Service) runRender(ctx context.Context, render func() error) error {
	if err := s.renderSemaphore.Acquire(ctx, 1); err != nil {
		return err
	}
	defer s.renderSemaphore.Release(1)
	return render()
}

// renderFile is runRender for a PDF that is sent without being stored.
func (s *Service) renderFile(ctx context.Context, fileName string, render func() ([]byte, error)) (pdf.File, error) {
	var content []byte
	err := s.runRender(ctx, func() (err error) {
		content, err = render()
		return err
	})
	return pdf.File{Name: fileName, SizeBytes: int64(len(content)), Content: io.NopCloser(bytes.NewReader(content))}, err
}
