package report

import (
	"bytes"
	"context"
	"crypto/rand"
	_ "embed" // For the template.
	"fmt"
	"html/template"
	"strings"

	"fulmara/internal/api"
	"fulmara/internal/locale"
	"fulmara/internal/model"
	"fulmara/internal/reportpdf"
)

//go:embed verification.html
var verificationSource string

var verificationTemplate = template.Must(template.New("verification").Parse(verificationSource))

// VerificationPage is the public page of one verification code.
type VerificationPage struct {
	HTML    []byte
	IsFound bool
	// ContentSecurityPolicy allows the page's own style and script, and no request.
	ContentSecurityPolicy string
}

// publicReport is all that a visitor learns about a report.
type publicReport struct {
	IssuerName   string
	Reference    string
	Date         string
	SHA256       string
	IsSuperseded bool
}

type verificationData struct {
	Language api.Language
	Nonce    string
	Report   *publicReport
}

func (d verificationData) Translate(name string) string {
	return locale.Translate(d.Language, "verification."+name, nil)
}

// RenderVerificationPage returns the page that a report's QR code opens. It needs no account.
func (s *Service) RenderVerificationPage(ctx context.Context, language api.Language, code string) (VerificationPage, error) {
	var reports []model.Report
	if err := s.db.WithContext(ctx).Find(&reports, "verification_code = ?", strings.ToUpper(code)).Error; err != nil {
		return VerificationPage{}, fmt.Errorf("load report by verification code: %w", err)
	}
	data := verificationData{Language: language, Nonce: rand.Text()}
	if len(reports) > 0 {
		report := reports[0]
		data.Report = &publicReport{
			IssuerName:   report.IssuerName,
			Reference:    reportpdf.FormatReference(language, report),
			Date:         locale.FormatDate(language, *report.PublishedOn),
			SHA256:       *report.SHA256,
			IsSuperseded: report.SupersededAt != nil,
		}
	}
	var html bytes.Buffer
	if err := verificationTemplate.Execute(&html, data); err != nil {
		return VerificationPage{}, fmt.Errorf("render verification page: %w", err)
	}
	policy := fmt.Sprintf("default-src 'none'; style-src 'nonce-%[1]s'; script-src 'nonce-%[1]s'; frame-ancestors 'none'", data.Nonce)
	return VerificationPage{HTML: html.Bytes(), IsFound: data.Report != nil, ContentSecurityPolicy: policy}, nil
}
