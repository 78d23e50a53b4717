package testsupport

import "strconv"

// Secret is the JWT_SECRET of test servers.
const Secret = "0123456789abcdef0123456789abcdef"

// BuildEnvironment returns the variables for a server on a free loopback port.
func BuildEnvironment(database *Database, smtpServer *SMTPServer) map[string]string {
	sender := smtpServer.NewSender()
	return map[string]string{
		"DATABASE_URL": database.URL,
		"JWT_SECRET":   Secret,
		"HTTP_ADDRESS": "127.0.0.1:0",
		"SMTP_HOST":    sender.Host,
		"SMTP_PORT":    strconv.Itoa(sender.Port),
		"SMTP_TLS":     string(sender.TLSMode),
		"MAIL_FROM":    sender.From.String(),
	}
}
