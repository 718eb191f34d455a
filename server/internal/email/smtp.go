package email

import (
	"context"
	"errors"
	"fmt"
	netmail "net/mail"
	"time"

	"github.com/wneessen/go-mail"
)

// Values of SMTPConfig.Encryption.
const (
	EncryptionSTARTTLS = "starttls"
	EncryptionTLS      = "tls"
	EncryptionNone     = "none"
)

// replyMailboxUnavailable is the only SMTP reply treated as permanent. The other 5xx replies
// include a full mailbox and wrong credentials, which are often fixed within the retry period.
const replyMailboxUnavailable = 550

// SMTPConfig holds the settings of the outgoing mail server.
type SMTPConfig struct {
	Host       string        `env:"SMTP_HOST,notEmpty"`
	Port       int           `env:"SMTP_PORT" envDefault:"587"`
	Encryption string        `env:"SMTP_ENCRYPTION" envDefault:"starttls"`
	Username   string        `env:"SMTP_USERNAME"`
	Password   string        `env:"SMTP_PASSWORD"`
	From       string        `env:"SMTP_FROM,notEmpty"`
	Timeout    time.Duration `env:"SMTP_TIMEOUT" envDefault:"15s"`
}

// SMTPSender is a Sender that opens one SMTP connection per message. It is safe for concurrent use.
type SMTPSender struct {
	client *mail.Client
	from   *netmail.Address
}

// NewSMTPSender validates config. It does not connect to the server.
func NewSMTPSender(config SMTPConfig) (*SMTPSender, error) {
	from, err := netmail.ParseAddress(config.From)
	if err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM %q: %w", config.From, err)
	}
	options := []mail.Option{mail.WithPort(config.Port), mail.WithTimeout(config.Timeout)}
	switch config.Encryption {
	case EncryptionSTARTTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case EncryptionTLS:
		options = append(options, mail.WithSSL())
	case EncryptionNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_ENCRYPTION is %q, expected starttls, tls or none", config.Encryption)
	}
	if config.Username != "" {
		options = append(options,
			mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(config.Username),
			mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create SMTP client for %s:%d: %w", config.Host, config.Port, err)
	}
	return &SMTPSender{client: client, from: from}, nil
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage, err := BuildMIMEMessage(s.from, message)
	if err != nil {
		return err
	}
	err = s.client.DialAndSendWithContext(ctx, mimeMessage)
	// go-mail also reports a failure to close the connection after the server accepted the message.
	if mimeMessage.IsDelivered() {
		return nil
	}
	if sendErr, ok := errors.AsType[*mail.SendError](err); ok && sendErr.ErrorCode() == replyMailboxUnavailable {
		return fmt.Errorf("%w: e-mail %s got SMTP reply %d", ErrRejected, message.ID, sendErr.ErrorCode())
	}
	return fmt.Errorf("send e-mail %s: %w", message.ID, err)
}
