package testsupport

import (
	"bytes"
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"mime"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/mail"
)

// The credentials that an SMTPServer accepts.
const (
	SMTPUsername = "smtp-user"
	SMTPPassword = "smtp-password"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Message is a message that an SMTPServer accepted.
type Message struct {
	Data            []byte
	Code            string // the 6 digits in the subject
	IsEncrypted     bool
	IsAuthenticated bool
}

// SMTPServer is an SMTP server on a loopback port that keeps messages in memory.
type SMTPServer struct {
	// RejectRecipients makes RCPT fail with a reply that quotes the recipient.
	RejectRecipients atomic.Bool

	tlsMode mail.TLSMode
	address *net.TCPAddr
	rootCAs *x509.CertPool

	mutex     sync.Mutex
	mailboxes map[string][]Message
	resumed   chan struct{} // non-nil after Pause
	paused    atomic.Int64
}

// StartSMTPServer starts a server that supports only tlsMode and stops with the test.
func StartSMTPServer(tb testing.TB, tlsMode mail.TLSMode) *SMTPServer {
	tb.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	address, err := net.ResolveTCPAddr("tcp", listener.Addr().String())
	require.NoError(tb, err)
	tlsConfig, rootCAs := loadLoopbackCertificate()
	s := &SMTPServer{tlsMode: tlsMode, address: address, rootCAs: rootCAs, mailboxes: map[string][]Message{}}

	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{server: s, connection: connection}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	switch tlsMode {
	case mail.TLSModeStartTLS:
		server.TLSConfig = tlsConfig
	case mail.TLSModeImplicit:
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }() // Serve returns when the listener closes.
	tb.Cleanup(func() { _ = listener.Close() })
	return s
}

// NewSender returns a sender that connects to the server and trusts its certificate.
func (s *SMTPServer) NewSender() *mail.Sender {
	return &mail.Sender{
		Host:    s.address.IP.String(),
		Port:    s.address.Port,
		TLSMode: s.tlsMode,
		From:    netmail.Address{Name: "Rollcue", Address: "login@rollcue.example"},
		RootCAs: s.rootCAs,
	}
}

// GetMessages returns the messages for recipient, oldest first.
func (s *SMTPServer) GetMessages(recipient string) []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.mailboxes[recipient])
}

// GetLastCode returns the code of the newest message for recipient, or "" if there is none.
func (s *SMTPServer) GetLastCode(recipient string) string {
	messages := s.GetMessages(recipient)
	if len(messages) == 0 {
		return ""
	}
	return messages[len(messages)-1].Code
}

// Pause withholds the reply to each message until the returned idempotent function is called.
func (s *SMTPServer) Pause() (resume func()) {
	resumed := make(chan struct{})
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.resumed = resumed
	return sync.OnceFunc(func() { close(resumed) })
}

// WaitForPausedMessages returns when Pause has withheld messageCount replies.
func (s *SMTPServer) WaitForPausedMessages(tb testing.TB, messageCount int64) {
	tb.Helper()
	require.Eventually(tb, func() bool { return s.paused.Load() >= messageCount }, WaitTimeout, PollInterval)
}

func (s *SMTPServer) acceptMessage(recipient string, message Message) {
	s.mutex.Lock()
	s.mailboxes[recipient] = append(s.mailboxes[recipient], message)
	resumed := s.resumed
	s.mutex.Unlock()
	if resumed != nil {
		s.paused.Add(1)
		<-resumed
	}
}

// loadLoopbackCertificate returns httptest's self-signed certificate for 127.0.0.1.
func loadLoopbackCertificate() (*tls.Config, *x509.CertPool) {
	server := httptest.NewTLSServer(nil)
	defer server.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(server.Certificate())
	return &tls.Config{Certificates: server.TLS.Certificates, MinVersion: tls.VersionTLS12}, rootCAs
}

// smtpSession implements smtp.AuthSession.
type smtpSession struct {
	server          *SMTPServer
	connection      *smtp.Conn
	recipient       string
	isAuthenticated bool
}

func (s *smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != SMTPUsername || password != SMTPPassword {
			return smtp.ErrAuthFailed
		}
		s.isAuthenticated = true
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.RejectRecipients.Load() {
		return &smtp.SMTPError{Code: 550, Message: "mailbox " + recipient + " is unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(reader io.Reader) error {
	data, err := io.ReadAll(reader)
	if err != nil {
		return err
	}
	parsed, err := netmail.ReadMessage(bytes.NewReader(data))
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	_, isEncrypted := s.connection.TLSConnectionState()
	s.server.acceptMessage(s.recipient, Message{
		Data:            data,
		Code:            codePattern.FindString(subject),
		IsEncrypted:     isEncrypted,
		IsAuthenticated: s.isAuthenticated,
	})
	return nil
}

func (s *smtpSession) Reset() {}

func (s *smtpSession) Logout() error { return nil }
