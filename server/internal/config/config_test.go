package config_test

import (
	"maps"
	netmail "net/mail"
	"net/netip"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/config"
	"rollcue/server/internal/mail"
)

var requiredVariables = map[string]string{
	"DATABASE_URL": "postgres://localhost/rollcue",
	"JWT_SECRET":   strings.Repeat("s", 32),
	"SMTP_HOST":    "smtp.example",
	"MAIL_FROM":    "Rollcue <login@rollcue.example>",
}

func loadWith(overrides map[string]string) (config.Config, error) {
	environment := maps.Clone(requiredVariables)
	maps.Copy(environment, overrides)
	return config.Load(environment)
}

func TestDefaults(t *testing.T) {
	expected := config.Config{
		DatabaseURL:         requiredVariables["DATABASE_URL"],
		JWTSecret:           requiredVariables["JWT_SECRET"],
		HTTPAddress:         "127.0.0.1:8080",
		SMTPHost:            "smtp.example",
		SMTPPort:            587,
		SMTPTLS:             mail.TLSModeStartTLS,
		MailFrom:            netmail.Address{Name: "Rollcue", Address: "login@rollcue.example"},
		IPRequestsPerMinute: 60,
	}

	actual, err := config.Load(requiredVariables)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestListsAreCommaSeparated(t *testing.T) {
	actual, err := loadWith(map[string]string{
		"TRUSTED_PROXY_CIDRS": "192.0.2.0/24,::1/128",
		"CORS_ORIGINS":        "https://app.example,http://localhost:8081",
	})

	require.NoError(t, err)
	assert.Equal(t, []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24"), netip.MustParsePrefix("::1/128")},
		actual.TrustedProxyCIDRs)
	assert.Equal(t, []string{"https://app.example", "http://localhost:8081"}, actual.CORSOrigins)
}

func TestErrorNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for variable := range requiredVariables {
		assert.ErrorContains(t, err, variable)
	}
}

func TestErrorNamesInvalidVariable(t *testing.T) {
	testCases := []struct{ variable, value string }{
		{"DATABASE_URL", "mysql://localhost/rollcue"},
		{"JWT_SECRET", strings.Repeat("s", 31)},
		{"HTTP_ADDRESS", "8080"},
		{"SMTP_HOST", "smtp.example:587"},
		{"SMTP_PORT", "submission"},
		{"SMTP_PORT", "65536"},
		{"SMTP_TLS", "optional"},
		{"SMTP_USERNAME", "without-password"},
		{"SMTP_PASSWORD", "without-username"},
		{"MAIL_FROM", "Rollcue"},
		{"TRUSTED_PROXY_CIDRS", "192.0.2.1"},
		{"TRUSTED_PROXY_CIDRS", "192.0.2.0/24,"},
		{"CORS_ORIGINS", "*"},
		{"CORS_ORIGINS", "https://app.example/"},
		{"IP_REQUESTS_PER_MINUTE", "0"},
		{"IP_REQUESTS_PER_MINUTE", "many"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.variable+"="+testCase.value, func(t *testing.T) {
			_, err := loadWith(map[string]string{testCase.variable: testCase.value})

			assert.ErrorContains(t, err, testCase.variable)
		})
	}
}

func TestCredentialsRequireTLS(t *testing.T) {
	_, err := loadWith(map[string]string{"SMTP_TLS": "none", "SMTP_USERNAME": "user", "SMTP_PASSWORD": "password"})

	assert.ErrorContains(t, err, "SMTP_TLS")
}

func TestErrorQuotesNoSecret(t *testing.T) {
	const secret = "confidential"

	_, err := loadWith(map[string]string{
		"DATABASE_URL":  "postgres://user:" + secret + "@localhost:port/rollcue",
		"JWT_SECRET":    secret,
		"SMTP_PASSWORD": secret,
	})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), secret)
}
