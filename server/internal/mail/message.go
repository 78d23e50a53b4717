package mail

import (
	"bytes"
	"crypto/rand"
	_ "embed"
	"fmt"
	"html/template"
	netmail "net/mail"
	"strings"

	"gopkg.in/gomail.v2"

	"rollcue/server/internal/auth"
)

//go:embed code.html
var htmlSource string

var htmlTemplate = template.Must(template.New("code").Parse(htmlSource))

// buildMessage returns the MIME message for code, with a text part and an HTML part.
func buildMessage(from netmail.Address, recipient auth.Address, code, language string) ([]byte, error) {
	content := struct {
		translation
		Code string
	}{findTranslation(language), code}
	content.Subject = fmt.Sprintf(content.Subject, code)
	content.Expiry = fmt.Sprintf(content.Expiry, int(auth.CodeLifetime.Minutes()))

	text := strings.Join([]string{content.Instruction, code, content.Expiry, content.Disclaimer}, "\n\n")
	var html strings.Builder
	if err := htmlTemplate.Execute(&html, content); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}

	message := gomail.NewMessage()
	message.SetAddressHeader("From", from.Address, from.Name)
	message.SetHeader("To", string(recipient))
	message.SetHeader("Subject", content.Subject)
	message.SetHeader("Message-ID", fmt.Sprintf("<%s@%s>", rand.Text(), getDomain(from)))
	message.SetHeader("Content-Language", content.Language)
	message.SetHeader("Auto-Submitted", "auto-generated")
	message.SetBody("text/plain", text)
	message.AddAlternative("text/html", html.String())

	var encoded bytes.Buffer
	if _, err := message.WriteTo(&encoded); err != nil {
		return nil, fmt.Errorf("encode message: %w", err)
	}
	return encoded.Bytes(), nil
}

func getDomain(address netmail.Address) string {
	return address.Address[strings.LastIndexByte(address.Address, '@')+1:]
}
