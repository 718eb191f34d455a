package emailtest

import (
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
)

// ReceivedMessage is a decoded e-mail.
type ReceivedMessage struct {
	// Recipients are the addresses of the SMTP envelope.
	Recipients []string
	Header     mail.Header
	Subject    string
	Text       string
	HTML       string
}

// ParseMessage decodes a multipart e-mail that has a text part followed by an HTML part.
func ParseMessage(reader io.Reader) (ReceivedMessage, error) {
	rawMessage, err := mail.ReadMessage(reader)
	if err != nil {
		return ReceivedMessage{}, fmt.Errorf("read headers: %w", err)
	}
	message := ReceivedMessage{Header: rawMessage.Header}
	message.Subject, err = new(mime.WordDecoder).DecodeHeader(rawMessage.Header.Get("Subject"))
	if err != nil {
		return ReceivedMessage{}, fmt.Errorf("decode Subject: %w", err)
	}
	_, parameters, err := mime.ParseMediaType(rawMessage.Header.Get("Content-Type"))
	if err != nil {
		return ReceivedMessage{}, fmt.Errorf("parse Content-Type: %w", err)
	}
	parts := multipart.NewReader(rawMessage.Body, parameters["boundary"])
	if message.Text, err = readNextPart(parts); err != nil {
		return ReceivedMessage{}, fmt.Errorf("read text part: %w", err)
	}
	if message.HTML, err = readNextPart(parts); err != nil {
		return ReceivedMessage{}, fmt.Errorf("read HTML part: %w", err)
	}
	return message, nil
}

func readNextPart(parts *multipart.Reader) (string, error) {
	part, err := parts.NextPart()
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(part)
	return string(content), err
}
