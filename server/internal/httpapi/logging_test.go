package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/httpapi"
)

func (f *fixture) findLogRecord(response *httptest.ResponseRecorder) map[string]any {
	return f.log.WaitForRecord(f.t, "request_id", response.Header().Get("X-Request-Id"))
}

func TestLogRecordDescribesRequest(t *testing.T) {
	f := newFixture(t)

	actual := f.findLogRecord(f.verifyCode(email, "123456"))

	assert.Subset(t, actual, map[string]any{"level": "INFO", "route": "/auth/verify", "status": 401.0})
}

func TestLogOmitsAddressCodeHashAndToken(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)
	codeHash := f.database.QueryString("SELECT code_hash FROM challenges")
	addressDigest := f.database.QueryString("SELECT address_digest FROM challenges")
	token := decodeBody[httpapi.Session](t, f.verifyCode(email, code)).Token
	f.verifyCode(email, code)
	f.requestCode(email)
	f.sendWithToken(http.MethodPost, "/auth/signout", token)
	f.sendWithToken(http.MethodPost, "/auth/signout", token)

	for _, secret := range []string{email, codeHash, addressDigest, token} {
		assert.NotContains(t, f.log.String(), secret)
	}
	assert.NotRegexp(t, `[^.\w]`+code+`\b`, f.log.String()) // The fraction of a timestamp can equal the code.
}

func TestLogOmitsClientSuppliedText(t *testing.T) {
	f := newFixture(t)
	request := newRequest("TOKEN-FROM-CLIENT", "/"+email+"?email="+email, "")
	request.Header.Set("X-Request-Id", email)

	f.findLogRecord(f.send(request))

	assert.NotContains(t, f.log.String(), email)
	assert.NotContains(t, f.log.String(), request.Method)
}

func TestLogOmitsRecipientQuotedBySMTPServer(t *testing.T) {
	f := newFixture(t)
	f.smtpServer.RejectRecipients.Store(true)

	record := f.findLogRecord(f.requestCode(email))

	assert.Contains(t, record["error"], "RCPT: reply code 550")
	assert.NotContains(t, f.log.String(), email)
}

func TestLogOmitsValueQuotedByFailedQuery(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)
	// PostgreSQL's message for the failed cast quotes the address.
	f.database.Exec("ALTER TABLE owners ADD CHECK (email::integer > 0)")

	response := f.verifyCode(email, code)

	require.Equal(t, http.StatusInternalServerError, response.Code)
	assert.Equal(t, "redeem code: SQLSTATE 22P02", f.findLogRecord(response)["error"])
	assert.NotContains(t, f.log.String(), email)
}
