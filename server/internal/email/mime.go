package email

import (
	"fmt"
	netmail "net/mail"
	"strings"

	"github.com/wneessen/go-mail"
)

// BuildMIMEMessage returns message as a multipart e-mail with a text part and an HTML part.
func BuildMIMEMessage(from *netmail.Address, message Message) (*mail.Msg, error) {
	htmlBody, err := RenderHTML(message)
	if err != nil {
		return nil, err
	}
	mimeMessage := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := mimeMessage.To(message.To); err != nil {
		return nil, fmt.Errorf("%w: recipient of e-mail %s is not an address", ErrRejected, message.ID)
	}
	senderDomain := from.Address[strings.LastIndex(from.Address, "@")+1:]
	mimeMessage.FromMailAddress(from)
	mimeMessage.SetMessageIDWithValue(message.ID + "@" + senderDomain)
	mimeMessage.SetGenHeader("Auto-Submitted", "auto-generated")
	// A subject can quote user text, whose line breaks have no meaning in a header.
	mimeMessage.Subject(strings.Join(strings.Fields(message.Subject), " "))
	mimeMessage.SetBodyString(mail.TypeTextPlain, RenderText(message))
	mimeMessage.AddAlternativeString(mail.TypeTextHTML, htmlBody)
	return mimeMessage, nil
}
