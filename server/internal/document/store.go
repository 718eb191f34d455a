package document

import (
	"bufio"
	"bytes"
	"context"
	"crypto/sha256"
	"fmt"
	"hash"
	"io"
	"mime/multipart"

	"gocloud.dev/blob"

	"fulmara/internal/apperror"
	"fulmara/internal/formfile"
	"fulmara/internal/pdf"
)

const (
	maxMegabytes = 25
	maxSizeBytes = maxMegabytes * 1_000_000
	pdfHeader    = "%PDF-"
	pdfEndMarker = "%%EOF"
)

type storedFile struct {
	sizeBytes int64
	checksum  []byte
}

// storePDF streams the form's file to the bucket. After an error, part of it can remain there.
func (s *Service) storePDF(ctx context.Context, key string, form *multipart.Reader) (storedFile, error) {
	part, err := formfile.FindPart(form)
	if err != nil {
		return storedFile{}, err
	}
	content := bufio.NewReader(part)
	if header, _ := content.Peek(len(pdfHeader)); string(header) != pdfHeader { // A failed read gives a short header.
		return storedFile{}, apperror.Invalid("document_not_pdf")
	}
	reader := &validatingReader{source: content, hash: sha256.New()}
	if err := s.Bucket.Upload(ctx, key, reader, &blob.WriterOptions{ContentType: pdf.ContentType}); err != nil {
		return storedFile{}, fmt.Errorf("write file %s: %w", key, err)
	}
	return storedFile{sizeBytes: reader.sizeBytes, checksum: reader.hash.Sum(nil)}, nil
}

// validatingReader hashes what it reads, and fails for a PDF that is too large or cut short.
type validatingReader struct {
	source    io.Reader
	hash      hash.Hash
	sizeBytes int64
	// tail holds the last bytes read, because pdfEndMarker can span two reads.
	tail         []byte
	hasEndMarker bool
}

func (r *validatingReader) Read(buffer []byte) (int, error) {
	count, err := r.source.Read(buffer)
	r.hash.Write(buffer[:count])
	r.sizeBytes += int64(count)
	r.tail = append(r.tail[max(0, len(r.tail)-len(pdfEndMarker)):], buffer[:count]...)
	r.hasEndMarker = r.hasEndMarker || bytes.Contains(r.tail, []byte(pdfEndMarker))
	if r.sizeBytes > maxSizeBytes {
		return 0, apperror.TooLarge("too_large").With("MaxMegabytes", maxMegabytes)
	}
	if err == io.EOF && !r.hasEndMarker {
		return 0, apperror.Invalid("document_not_pdf")
	}
	return count, err
}
