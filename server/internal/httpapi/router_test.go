package httpapi_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/httpapi"
	"rollcue/server/internal/testsupport"
)

const appOrigin = "https://app.example"

func allowAppOrigin(options *httpapi.Options) { options.CORSOrigins = []string{appOrigin} }

func newRequestOfSize(byteCount int) *http.Request {
	body := `{"email":"` + email + `"}`
	return newRequest(http.MethodPost, "/auth/request", body+strings.Repeat(" ", byteCount-len(body)))
}

func newPreflightRequest(origin string) *http.Request {
	request := newRequest(http.MethodOptions, "/auth/account", "")
	request.Header.Set("Origin", origin)
	request.Header.Set("Access-Control-Request-Method", http.MethodDelete)
	return request
}

func TestSpecificationIsValid(t *testing.T) {
	specification, err := loadSpecification()

	require.NoError(t, err)
	assert.NoError(t, specification.Validate(t.Context()))
}

func TestMalformedBodyIs400(t *testing.T) {
	f := newFixture(t)
	testCases := map[string]string{
		"empty":         "",
		"truncated":     `{"email":`,
		"array":         `[]`,
		"wrong type":    `{"email":1}`,
		"trailing data": `{"email":"ada@example.com"}{}`,
	}
	for name, body := range testCases {
		t.Run(name, func(t *testing.T) {
			response := f.send(newRequest(http.MethodPost, "/auth/request", body))

			assertError(t, response, http.StatusBadRequest, httpapi.ErrorCodeInvalidRequest)
		})
	}
}

func TestOtherContentTypeIs400(t *testing.T) {
	f := newFixture(t)
	request := newRequestOfSize(100)
	request.Header.Set("Content-Type", "text/plain")

	assertError(t, f.send(request), http.StatusBadRequest, httpapi.ErrorCodeInvalidRequest)
}

func TestBodyLimitIs4096Bytes(t *testing.T) {
	f := newFixture(t)

	assert.Equal(t, http.StatusNoContent, f.send(newRequestOfSize(4096)).Code)
	assertError(t, f.send(newRequestOfSize(4097)), http.StatusRequestEntityTooLarge, httpapi.ErrorCodePayloadTooLarge)
}

func TestBodyLimitAppliesWithoutContentLength(t *testing.T) {
	f := newFixture(t)
	request := newRequestOfSize(4097)
	request.ContentLength = -1

	assertError(t, f.send(request), http.StatusRequestEntityTooLarge, httpapi.ErrorCodePayloadTooLarge)
}

func TestRoutingErrorsHaveErrorShape(t *testing.T) {
	f := newFixture(t)

	assertError(t, f.send(newRequest(http.MethodGet, "/absent", "")), http.StatusNotFound, httpapi.ErrorCodeNotFound)
	assertError(t, f.send(newRequest(http.MethodGet, "/auth/request", "")),
		http.StatusMethodNotAllowed, httpapi.ErrorCodeMethodNotAllowed)
}

func TestPanicIs500(t *testing.T) {
	f := newFixture(t, func(options *httpapi.Options) { options.Service = nil })

	assertError(t, f.requestCode(email), http.StatusInternalServerError, httpapi.ErrorCodeInternalError)
}

func TestPreflightAllowsAuthorizationAndDelete(t *testing.T) {
	f := newFixture(t, allowAppOrigin)

	header := f.send(newPreflightRequest(appOrigin)).Header()

	assert.Equal(t, appOrigin, header.Get("Access-Control-Allow-Origin"))
	assert.Contains(t, header.Get("Access-Control-Allow-Methods"), http.MethodDelete)
	assert.Contains(t, header.Get("Access-Control-Allow-Headers"), "Authorization")
}

func TestCORSExposesRetryAfterOnErrors(t *testing.T) {
	f := newFixture(t, allowAppOrigin)
	f.issueCode(email)
	request := newRequestOfSize(100)
	request.Header.Set("Origin", appOrigin)

	response := f.send(request)

	require.Equal(t, http.StatusTooManyRequests, response.Code)
	assert.Contains(t, response.Header().Get("Access-Control-Expose-Headers"), "Retry-After")
}

func TestCORSRejectsUnlistedOrigin(t *testing.T) {
	for name, f := range map[string]*fixture{"default": newFixture(t), "other origin": newFixture(t, allowAppOrigin)} {
		header := f.send(newPreflightRequest("https://other.example")).Header()

		assert.Empty(t, header.Get("Access-Control-Allow-Origin"), name)
	}
}

func TestHealthFollowsDatabase(t *testing.T) {
	f := newFixture(t)
	assert.Equal(t, http.StatusOK, f.getHealth().Code)

	require.NoError(t, f.store.Close())

	assertError(t, f.getHealth(), http.StatusServiceUnavailable, httpapi.ErrorCodeUnavailable)
}

func TestDatabaseOutageIsNotReportedAsInvalidToken(t *testing.T) {
	f := newFixture(t)
	token := f.signIn().Token
	require.NoError(t, f.store.Close())

	response := f.sendWithToken(http.MethodPost, "/auth/signout", token)

	assertError(t, response, http.StatusServiceUnavailable, httpapi.ErrorCodeUnavailable)
}

func TestServerRecoversFromTerminatedConnections(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)

	require.Positive(t, f.database.TerminateConnections())

	// A request that draws a terminated connection gets 503 and removes it from the pool.
	var status int
	require.Eventually(t, func() bool {
		status = f.verifyCode(email, code).Code
		return status != http.StatusServiceUnavailable
	}, testsupport.WaitTimeout, testsupport.PollInterval)
	assert.Equal(t, http.StatusOK, status)
}
