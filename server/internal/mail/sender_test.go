package mail_test

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"net"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/mail"
	"rollcue/server/internal/testsupport"
)

const (
	recipient = "ada@example.com"
	code      = "042917"
)

var encryptedModes = []mail.TLSMode{mail.TLSModeStartTLS, mail.TLSModeImplicit}

// startScriptedServer returns a sender for a loopback server that writes script and nothing else.
func startScriptedServer(t *testing.T, script string) *mail.Sender {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	go func() {
		connection, err := listener.Accept()
		if err != nil {
			return
		}
		defer connection.Close()
		_, _ = io.WriteString(connection, script)
		_, _ = io.Copy(io.Discard, connection)
	}()
	sender := &mail.Sender{Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, TLSMode: mail.TLSModeNone}
	sender.From.Address = "login@rollcue.example"
	return sender
}

func TestEncryptedModesAuthenticateAndDeliver(t *testing.T) {
	for _, mode := range encryptedModes {
		t.Run(string(mode), func(t *testing.T) {
			server := testsupport.StartSMTPServer(t, mode)
			sender := server.NewSender()
			sender.Username, sender.Password = testsupport.SMTPUsername, testsupport.SMTPPassword

			require.NoError(t, sender.SendCode(t.Context(), recipient, code, "en"))

			messages := server.GetMessages(recipient)
			require.Len(t, messages, 1)
			assert.True(t, messages[0].IsEncrypted)
			assert.True(t, messages[0].IsAuthenticated)
		})
	}
}

func TestEncryptedModesNeverFallBackToPlaintext(t *testing.T) {
	for _, mode := range encryptedModes {
		t.Run(string(mode), func(t *testing.T) {
			server := testsupport.StartSMTPServer(t, mail.TLSModeNone)
			sender := server.NewSender()
			sender.TLSMode = mode

			assert.Error(t, sender.SendCode(t.Context(), recipient, code, "en"))
			assert.Empty(t, server.GetMessages(recipient))
		})
	}
}

func TestEncryptedModesVerifyCertificate(t *testing.T) {
	for _, mode := range encryptedModes {
		t.Run(string(mode), func(t *testing.T) {
			sender := testsupport.StartSMTPServer(t, mode).NewSender()
			sender.RootCAs = x509.NewCertPool()

			err := sender.SendCode(t.Context(), recipient, code, "en")

			assert.ErrorAs(t, err, new(*tls.CertificateVerificationError))
		})
	}
}

func TestWrongPasswordFailsSend(t *testing.T) {
	sender := testsupport.StartSMTPServer(t, mail.TLSModeStartTLS).NewSender()
	sender.Username, sender.Password = testsupport.SMTPUsername, "wrong"

	err := sender.SendCode(t.Context(), recipient, code, "en")

	assert.EqualError(t, err, "smtp AUTH: reply code 535")
}

func TestStalledServerFailsAtDeadline(t *testing.T) {
	testCases := map[string]struct {
		mode   mail.TLSMode
		script string
	}{
		"TLS handshake": {mail.TLSModeImplicit, ""},
		"greeting":      {mail.TLSModeNone, ""},
		"STARTTLS":      {mail.TLSModeStartTLS, "220 ready\r\n250 hello\r\n220 continue\r\n"},
		"end of data":   {mail.TLSModeNone, "220 ready\r\n250 hello\r\n250 sender\r\n250 recipient\r\n354 continue\r\n"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			sender := startScriptedServer(t, testCase.script)
			sender.TLSMode = testCase.mode
			ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
			defer cancel()

			err := sender.SendCode(ctx, recipient, code, "en")

			assert.True(t, isTimeout(err), "error is not a timeout: %v", err)
		})
	}
}

func isTimeout(err error) bool {
	return errors.Is(err, os.ErrDeadlineExceeded) || errors.Is(err, context.DeadlineExceeded)
}

func TestFailedQuitIsSuccessfulSend(t *testing.T) {
	sender := startScriptedServer(t,
		"220 ready\r\n250 hello\r\n250 sender\r\n250 recipient\r\n354 continue\r\n250 queued\r\n421 closing\r\n")

	assert.NoError(t, sender.SendCode(t.Context(), recipient, code, "en"))
}

func TestErrorOmitsReplyText(t *testing.T) {
	testCases := map[string]string{
		"550 " + recipient + " is unknown": "smtp RCPT: reply code 550",
		recipient + " is unknown":          "smtp RCPT: malformed reply",
	}
	for reply, expected := range testCases {
		sender := startScriptedServer(t, "220 ready\r\n250 hello\r\n250 sender\r\n"+reply+"\r\n")

		assert.EqualError(t, sender.SendCode(t.Context(), recipient, code, "en"), expected)
	}
}
