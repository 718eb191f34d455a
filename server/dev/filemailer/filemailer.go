// Package filemailer is the development server's email.Sender: it writes messages as files.
package filemailer

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"fulmara/internal/email"
)

// Mailer writes each message as a .txt file and an .html file, named so that they sort by time.
type Mailer struct {
	outputDirectory string
}

// New returns a Mailer that creates outputDirectory when it sends its first message.
func New(outputDirectory string) *Mailer {
	return &Mailer{outputDirectory: outputDirectory}
}

// Send implements email.Sender.
func (m *Mailer) Send(ctx context.Context, message email.Message) error {
	htmlBody, err := email.RenderHTML(message)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(m.outputDirectory, 0o750); err != nil {
		return fmt.Errorf("create mail directory: %w", err)
	}
	basePath := filepath.Join(m.outputDirectory, time.Now().Format("20060102-150405.000")+"-"+message.ID)
	contentByExtension := map[string]string{
		".txt":  "To: " + message.To + "\n\n" + email.RenderText(message),
		".html": htmlBody,
	}
	for extension, content := range contentByExtension {
		if err := os.WriteFile(basePath+extension, []byte(content), 0o600); err != nil {
			return fmt.Errorf("write e-mail %s: %w", message.ID, err)
		}
	}
	slog.InfoContext(ctx, "wrote e-mail", "to", message.To, "subject", message.Subject, "path", basePath+".txt")
	return nil
}
