package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/httpapi"
)

func TestRequestReportsResendDelay(t *testing.T) {
	f := newFixture(t)

	response := f.requestCode(email)

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Equal(t, "60", response.Header().Get("Retry-After"))
}

func TestRequestSendsMailInRequestedLanguage(t *testing.T) {
	f := newFixture(t)

	f.postJSON("/auth/request", httpapi.CodeRequest{Email: email, Language: new("pt-BR")})

	messages := f.smtpServer.GetMessages(email)
	require.Len(t, messages, 1)
	assert.Contains(t, string(messages[0].Data), "Content-Language: pt-BR")
}

func TestEarlyResendIs429WithRoundedUpDelay(t *testing.T) {
	f := newFixture(t)
	f.issueCode(email)
	f.clock.Advance(20500 * time.Millisecond)

	response := f.requestCode(email)

	assertError(t, response, http.StatusTooManyRequests, httpapi.ErrorCodeRateLimited)
	assert.Equal(t, "40", response.Header().Get("Retry-After"))
}

func TestInvalidAddressIs400(t *testing.T) {
	f := newFixture(t)
	testCases := map[string]string{
		"empty":        "",
		"CR":           email + "\r",
		"LF":           email + "\nBcc: " + otherEmail,
		"display name": "Ada <" + email + ">",
		"list":         email + ", " + otherEmail,
	}
	for name, address := range testCases {
		t.Run(name, func(t *testing.T) {
			assertError(t, f.requestCode(address), http.StatusBadRequest, httpapi.ErrorCodeInvalidEmail)
			assertError(t, f.verifyCode(address, "123456"), http.StatusBadRequest, httpapi.ErrorCodeInvalidEmail)
		})
	}
}

func TestFailedSendIs503AndAllowsRetry(t *testing.T) {
	f := newFixture(t)

	f.smtpServer.RejectRecipients.Store(true)
	assertError(t, f.requestCode(email), http.StatusServiceUnavailable, httpapi.ErrorCodeMailFailed)

	f.smtpServer.RejectRecipients.Store(false)
	assert.Equal(t, http.StatusNoContent, f.requestCode(email).Code)
}

func TestVerifyReturnsOwner(t *testing.T) {
	f := newFixture(t)

	actual := f.signIn().Owner

	expected := httpapi.Owner{ID: f.database.QueryString("SELECT id FROM owners"), Email: email, CreatedAt: f.clock.Now()}
	assert.Equal(t, expected, actual)
}

func TestWrongCodeIs401(t *testing.T) {
	f := newFixture(t)

	response := f.verifyCode(email, deriveWrongCode(f.issueCode(email)))

	assertError(t, response, http.StatusUnauthorized, httpapi.ErrorCodeInvalidCode)
}

func TestMalformedCodeIs400(t *testing.T) {
	f := newFixture(t)

	assertError(t, f.verifyCode(email, "12345"), http.StatusBadRequest, httpapi.ErrorCodeInvalidRequest)
}

func TestFailureLimitIs429(t *testing.T) {
	f := newFixture(t)
	for range 4 {
		wrongCode := deriveWrongCode(f.issueCode(email))
		for range 5 {
			f.verifyCode(email, wrongCode)
		}
		f.clock.Advance(time.Hour)
	}

	response := f.verifyCode(email, "123456")

	assertError(t, response, http.StatusTooManyRequests, httpapi.ErrorCodeRateLimited)
	assert.Equal(t, "72000", response.Header().Get("Retry-After"))
}

func TestResponsesDoNotRevealAccount(t *testing.T) {
	f := newFixture(t)
	f.signIn()
	f.clock.Advance(time.Minute)
	collectResponses := func(address string) []any {
		withoutCode := f.verifyCode(address, "123456")
		request := f.requestCode(address)
		resend := f.requestCode(address)
		wrongCode := f.verifyCode(address, deriveWrongCode(f.smtpServer.GetLastCode(address)))
		return []any{
			withoutCode.Code, decodeBody[httpapi.Error](t, withoutCode).Message,
			request.Code, request.Header().Get("Retry-After"),
			resend.Code, resend.Header().Get("Retry-After"),
			wrongCode.Code, decodeBody[httpapi.Error](t, wrongCode).Message,
		}
	}

	assert.Equal(t, collectResponses(otherEmail), collectResponses(email))
}

func TestTokenIs401AfterSignOut(t *testing.T) {
	f := newFixture(t)
	token := f.signIn().Token

	require.Equal(t, http.StatusNoContent, f.sendWithToken(http.MethodPost, "/auth/signout", token).Code)

	assertError(t, f.sendWithToken(http.MethodPost, "/auth/signout", token), http.StatusUnauthorized, httpapi.ErrorCodeInvalidToken)
	assertError(t, f.sendWithToken(http.MethodDelete, "/auth/account", token), http.StatusUnauthorized, httpapi.ErrorCodeInvalidToken)
}

func TestDeleteAccountRemovesOwnerAndActiveCode(t *testing.T) {
	f := newFixture(t)
	token := f.signIn().Token
	f.clock.Advance(time.Minute)
	code := f.issueCode(email)

	response := f.sendWithToken(http.MethodDelete, "/auth/account", token)

	assert.Equal(t, http.StatusNoContent, response.Code)
	assert.Zero(t, f.database.CountRows("owners"))
	assert.Equal(t, http.StatusUnauthorized, f.verifyCode(email, code).Code)
}

func TestEveryBearerOperationRequiresToken(t *testing.T) {
	f := newFixture(t)
	operationCount := 0
	for path, pathItem := range f.specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if len(*operation.Security) == 0 {
				continue
			}
			operationCount++
			t.Run(operation.OperationID, func(t *testing.T) {
				assertError(t, f.send(newRequest(method, path, "")), http.StatusUnauthorized, httpapi.ErrorCodeInvalidToken)
				assertError(t, f.sendWithToken(method, path, "malformed"), http.StatusUnauthorized, httpapi.ErrorCodeInvalidToken)
			})
		}
	}
	assert.Positive(t, operationCount)
}
