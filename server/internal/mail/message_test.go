package mail_test

import (
	"bytes"
	"errors"
	"io"
	"mime"
	"mime/multipart"
	netmail "net/mail"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/mail"
	"rollcue/server/internal/testsupport"
)

type receivedMessage struct {
	header  netmail.Header
	subject string
	parts   map[string]string // by content type
}

func sendAndReceive(t *testing.T, language string) receivedMessage {
	server := testsupport.StartSMTPServer(t, mail.TLSModeNone)
	require.NoError(t, server.NewSender().SendCode(t.Context(), recipient, code, language))

	message, err := netmail.ReadMessage(bytes.NewReader(server.GetMessages(recipient)[0].Data))
	require.NoError(t, err)
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	require.NoError(t, err)
	mediaType, parameters, err := mime.ParseMediaType(message.Header.Get("Content-Type"))
	require.NoError(t, err)
	require.Equal(t, "multipart/alternative", mediaType)

	received := receivedMessage{header: message.Header, subject: subject, parts: map[string]string{}}
	reader := multipart.NewReader(message.Body, parameters["boundary"])
	for {
		part, err := reader.NextPart()
		if errors.Is(err, io.EOF) {
			return received
		}
		require.NoError(t, err)
		content, err := io.ReadAll(part)
		require.NoError(t, err)
		received.parts[part.Header.Get("Content-Type")] = string(content)
	}
}

func TestMessageIsInRequestedLanguage(t *testing.T) {
	testCases := map[string]struct{ expectedSubject, expectedExpiry string }{
		"en":    {"042917 is your Rollcue code", "It expires in 10 minutes."},
		"es":    {"042917 es tu código de Rollcue", "Caduca en 10 minutos."},
		"pt-BR": {"042917 é o seu código do Rollcue", "Ele expira em 10 minutos."},
		"PT-br": {"042917 é o seu código do Rollcue", "Ele expira em 10 minutos."},
		"fr":    {"042917 est votre code Rollcue", "Il expire dans 10 minutes."},
		"de":    {"042917 ist dein Rollcue-Code", "Er läuft in 10 Minuten ab."},
	}
	for language, testCase := range testCases {
		t.Run(language, func(t *testing.T) {
			actual := sendAndReceive(t, language)

			assert.Equal(t, testCase.expectedSubject, actual.subject)
			for _, contentType := range []string{"text/plain; charset=UTF-8", "text/html; charset=UTF-8"} {
				assert.Contains(t, actual.parts[contentType], code)
				assert.Contains(t, actual.parts[contentType], testCase.expectedExpiry)
			}
		})
	}
}

func TestOtherLanguageValuesSelectEnglish(t *testing.T) {
	expected := sendAndReceive(t, "en")
	for _, language := range []string{"", "ja", "pt", "de\r\nBcc: grace@example.com", `"><script>`} {
		actual := sendAndReceive(t, language)

		assert.Equal(t, "en", actual.header.Get("Content-Language"), language)
		assert.Equal(t, expected.parts, actual.parts, language)
	}
}

func TestMessageHasDeliveryHeaders(t *testing.T) {
	header := sendAndReceive(t, "en").header

	assert.Equal(t, `"Rollcue" <login@rollcue.example>`, header.Get("From"))
	assert.Equal(t, recipient, header.Get("To"))
	assert.Regexp(t, `^<\w+@rollcue\.example>$`, header.Get("Message-ID"))
	assert.NotEmpty(t, header.Get("Date"))
}
