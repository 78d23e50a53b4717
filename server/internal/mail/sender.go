// Package mail sends sign-in codes by SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/smtp"
	"net/textproto"
	"strconv"
	"time"

	"rollcue/server/internal/auth"
)

// sendTimeout covers the dial, the TLS handshake and every read and write of one message.
const sendTimeout = 10 * time.Second

// TLSMode selects how the SMTP connection is encrypted.
type TLSMode string

// The TLS modes. Neither encrypted mode falls back to plaintext.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "implicit"
	TLSModeNone     TLSMode = "none"
)

// Sender implements auth.Mailer with one SMTP connection per message. It drives smtp.Client itself
// because smtp.SendMail and gomail's Dialer set no deadline and treat STARTTLS as optional.
type Sender struct {
	Host     string
	Port     int
	TLSMode  TLSMode
	Username string // empty for no authentication
	Password string
	From     netmail.Address
	RootCAs  *x509.CertPool // nil for the system's roots
}

// SendCode implements auth.Mailer. It returns by the deadline of ctx or after sendTimeout.
func (s *Sender) SendCode(ctx context.Context, recipient auth.Address, code, language string) error {
	message, err := buildMessage(s.From, recipient, code, language)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	connection, err := s.dialServer(ctx)
	if err != nil {
		return redactError("dial", err)
	}
	defer connection.Close()
	deadline, _ := ctx.Deadline()
	if err := connection.SetDeadline(deadline); err != nil {
		return redactError("set deadline", err)
	}

	client, err := s.startSession(connection)
	if err != nil {
		return err
	}
	if err := s.transferMessage(client, recipient, message); err != nil {
		return err
	}
	_ = client.Quit() // The server has accepted the message, so a failed QUIT is not a failed send.
	return nil
}

func (s *Sender) dialServer(ctx context.Context) (net.Conn, error) {
	address := net.JoinHostPort(s.Host, strconv.Itoa(s.Port))
	if s.TLSMode == TLSModeImplicit {
		dialer := tls.Dialer{Config: s.buildTLSConfig()}
		return dialer.DialContext(ctx, "tcp", address)
	}
	var dialer net.Dialer
	return dialer.DialContext(ctx, "tcp", address)
}

func (s *Sender) startSession(connection net.Conn) (*smtp.Client, error) {
	client, err := smtp.NewClient(connection, s.Host)
	if err != nil {
		return nil, redactError("greeting", err)
	}
	if err := client.Hello(getDomain(s.From)); err != nil {
		return nil, redactError("EHLO", err)
	}
	if s.TLSMode != TLSModeImplicit && s.TLSMode != TLSModeNone {
		if err := client.StartTLS(s.buildTLSConfig()); err != nil {
			return nil, redactError("STARTTLS", err)
		}
	}
	if s.Username != "" {
		if err := client.Auth(smtp.PlainAuth("", s.Username, s.Password, s.Host)); err != nil {
			return nil, redactError("AUTH", err)
		}
	}
	return client, nil
}

func (s *Sender) transferMessage(client *smtp.Client, recipient auth.Address, message []byte) error {
	if err := client.Mail(s.From.Address); err != nil {
		return redactError("MAIL", err)
	}
	if err := client.Rcpt(string(recipient)); err != nil {
		return redactError("RCPT", err)
	}
	writer, err := client.Data()
	if err != nil {
		return redactError("DATA", err)
	}
	if _, err := writer.Write(message); err != nil {
		return redactError("DATA", err)
	}
	if err := writer.Close(); err != nil {
		return redactError("DATA", err)
	}
	return nil
}

func (s *Sender) buildTLSConfig() *tls.Config {
	return &tls.Config{ServerName: s.Host, RootCAs: s.RootCAs, MinVersion: tls.VersionTLS12}
}

// redactError drops the text of a server reply, which can quote the recipient or the subject.
func redactError(stage string, err error) error {
	var (
		replyError    *textproto.Error
		protocolError textproto.ProtocolError
	)
	switch {
	case errors.As(err, &replyError):
		return fmt.Errorf("smtp %s: reply code %d", stage, replyError.Code)
	case errors.As(err, &protocolError):
		return fmt.Errorf("smtp %s: malformed reply", stage)
	default:
		return fmt.Errorf("smtp %s: %w", stage, err)
	}
}
