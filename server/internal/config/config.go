// Package config reads the server's configuration from environment variables.
package config

import (
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/jackc/pgx/v5"

	"rollcue/server/internal/mail"
)

const (
	minSecretLength = 32
	maxPort         = 65535
)

// Config is the validated configuration. docs/server.md describes each variable.
type Config struct {
	DatabaseURL         string          `env:"DATABASE_URL,notEmpty"`
	JWTSecret           string          `env:"JWT_SECRET,notEmpty"`
	HTTPAddress         string          `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	SMTPHost            string          `env:"SMTP_HOST,notEmpty"`
	SMTPPort            int             `env:"SMTP_PORT" envDefault:"587"`
	SMTPTLS             mail.TLSMode    `env:"SMTP_TLS" envDefault:"starttls"`
	SMTPUsername        string          `env:"SMTP_USERNAME"`
	SMTPPassword        string          `env:"SMTP_PASSWORD"`
	MailFrom            netmail.Address `env:"MAIL_FROM,notEmpty"`
	TrustedProxyCIDRs   []netip.Prefix  `env:"TRUSTED_PROXY_CIDRS"`
	CORSOrigins         []string        `env:"CORS_ORIGINS"`
	IPRequestsPerMinute int             `env:"IP_REQUESTS_PER_MINUTE" envDefault:"60"`
}

// Load parses and validates environment. Its error names the variables at fault and quotes no secret.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[netmail.Address](): parseMailAddress},
	})
	if err != nil {
		return Config{}, addVariableNames(err)
	}
	if err := errors.Join(config.validateCredentials(), config.validateHTTP(), config.validateSMTP()); err != nil {
		return Config{}, err
	}
	return config, nil
}

func (c Config) validateCredentials() error {
	var errs []error
	if _, err := pgx.ParseConfig(c.DatabaseURL); err != nil {
		// The parse error can quote the password.
		errs = append(errs, errors.New("DATABASE_URL must be a PostgreSQL connection string"))
	}
	if len(c.JWTSecret) < minSecretLength {
		errs = append(errs, fmt.Errorf("JWT_SECRET must have at least %d bytes, has %d", minSecretLength, len(c.JWTSecret)))
	}
	return errors.Join(errs...)
}

func (c Config) validateHTTP() error {
	var errs []error
	if _, _, err := net.SplitHostPort(c.HTTPAddress); err != nil {
		errs = append(errs, fmt.Errorf("HTTP_ADDRESS must be host:port, is %q", c.HTTPAddress))
	}
	for _, prefix := range c.TrustedProxyCIDRs {
		if !prefix.IsValid() {
			errs = append(errs, errors.New("TRUSTED_PROXY_CIDRS must not have an empty element"))
		}
	}
	for _, origin := range c.CORSOrigins {
		if !isOrigin(origin) {
			errs = append(errs, fmt.Errorf("CORS_ORIGINS elements must be http(s)://host[:port], one is %q", origin))
		}
	}
	if c.IPRequestsPerMinute < 1 {
		errs = append(errs, fmt.Errorf("IP_REQUESTS_PER_MINUTE must be at least 1, is %d", c.IPRequestsPerMinute))
	}
	return errors.Join(errs...)
}

func (c Config) validateSMTP() error {
	var errs []error
	if _, err := netip.ParseAddr(c.SMTPHost); err != nil && strings.ContainsAny(c.SMTPHost, ":/ ") {
		errs = append(errs, errors.New("SMTP_HOST must be a host name or IP address without a scheme or port"))
	}
	if c.SMTPPort < 1 || c.SMTPPort > maxPort {
		errs = append(errs, fmt.Errorf("SMTP_PORT must be from 1 to %d, is %d", maxPort, c.SMTPPort))
	}
	switch c.SMTPTLS {
	case mail.TLSModeStartTLS, mail.TLSModeImplicit:
	case mail.TLSModeNone:
		if c.SMTPUsername != "" {
			errs = append(errs, errors.New("SMTP_TLS must not be none when SMTP_USERNAME is set"))
		}
	default:
		errs = append(errs, fmt.Errorf("SMTP_TLS must be starttls, implicit or none, is %q", c.SMTPTLS))
	}
	if (c.SMTPUsername == "") != (c.SMTPPassword == "") {
		errs = append(errs, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	return errors.Join(errs...)
}

func isOrigin(value string) bool {
	parsed, err := url.Parse(value)
	if err != nil || parsed.Host == "" || strings.Contains(value, "*") {
		return false
	}
	return value == "http://"+parsed.Host || value == "https://"+parsed.Host
}

func parseMailAddress(value string) (any, error) {
	address, err := netmail.ParseAddress(value)
	if err != nil {
		return nil, err
	}
	return *address, nil
}

// addVariableNames rewrites each env.ParseError, which names the struct field and not the variable.
func addVariableNames(err error) error {
	var aggregate env.AggregateError
	if !errors.As(err, &aggregate) {
		return err
	}
	for index, fieldError := range aggregate.Errors {
		var parseError env.ParseError
		if errors.As(fieldError, &parseError) {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			aggregate.Errors[index] = fmt.Errorf("%s is invalid: %w", variable, parseError.Err)
		}
	}
	return errors.Join(aggregate.Errors...)
}
