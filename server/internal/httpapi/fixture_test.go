package httpapi_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/auth"
	"rollcue/server/internal/httpapi"
	"rollcue/server/internal/mail"
	"rollcue/server/internal/postgres"
	"rollcue/server/internal/testsupport"
)

const (
	email      = "ada@example.com"
	otherEmail = "grace@example.com"
)

func TestMain(m *testing.M) { testsupport.RunWithDatabase(m) }

var loadSpecification = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
})

// fixture is the API on PostgreSQL and an SMTP server, with a manual clock.
type fixture struct {
	t             *testing.T
	specification *openapi3.T
	database      *testsupport.Database
	store         *postgres.Store
	smtpServer    *testsupport.SMTPServer
	clock         *testsupport.Clock
	log           *testsupport.Log
	router        http.Handler
}

func newFixture(t *testing.T, overrides ...func(*httpapi.Options)) *fixture {
	specification, err := loadSpecification()
	require.NoError(t, err)
	hasher, err := auth.NewKeyedHasher([]byte(testsupport.Secret))
	require.NoError(t, err)
	database := testsupport.NewDatabase(t)
	f := &fixture{
		t:             t,
		specification: specification,
		database:      database,
		store:         database.OpenStore(),
		smtpServer:    testsupport.StartSMTPServer(t, mail.TLSModeNone),
		clock:         testsupport.NewClock(),
		log:           &testsupport.Log{},
	}
	options := httpapi.Options{
		Service: auth.NewService(auth.Options{
			Store:               f.store,
			Mailer:              f.smtpServer.NewSender(),
			Hasher:              hasher,
			TokenSecret:         []byte(testsupport.Secret),
			MaxConcurrentHashes: 2,
			Now:                 f.clock.Now,
		}),
		Database:              f.store,
		Logger:                f.log.NewLogger(),
		IPRequestsPerMinute:   1000,
		MaxConcurrentRequests: 10,
	}
	for _, override := range overrides {
		override(&options)
	}
	f.router = httpapi.NewRouter(options)
	return f
}

func newRequest(method, path, body string) *http.Request {
	request := httptest.NewRequest(method, path, strings.NewReader(body))
	request.Header.Set("Content-Type", "application/json")
	return request
}

// send serves request and validates the response of a defined operation against openapi.yaml.
func (f *fixture) send(request *http.Request) *httptest.ResponseRecorder {
	f.t.Helper()
	response := httptest.NewRecorder()
	f.router.ServeHTTP(response, request)

	pathItem := f.specification.Paths.Value(request.URL.Path)
	if pathItem == nil || pathItem.GetOperation(request.Method) == nil {
		return response
	}
	route := &routers.Route{Spec: f.specification, Operation: pathItem.GetOperation(request.Method)}
	assert.NoError(f.t, openapi3filter.ValidateResponse(f.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 response.Code,
		Header:                 response.Header(),
		Body:                   io.NopCloser(strings.NewReader(response.Body.String())),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}))
	return response
}

func (f *fixture) postJSON(path string, body any) *httptest.ResponseRecorder {
	encoded, err := json.Marshal(body)
	assert.NoError(f.t, err)
	return f.send(newRequest(http.MethodPost, path, string(encoded)))
}

func (f *fixture) requestCode(address string) *httptest.ResponseRecorder {
	return f.postJSON("/auth/request", httpapi.CodeRequest{Email: address})
}

func (f *fixture) verifyCode(address, code string) *httptest.ResponseRecorder {
	return f.postJSON("/auth/verify", httpapi.CodeVerification{Email: address, Code: code})
}

func (f *fixture) sendWithToken(method, path, token string) *httptest.ResponseRecorder {
	request := newRequest(method, path, "")
	request.Header.Set("Authorization", "Bearer "+token)
	return f.send(request)
}

func (f *fixture) getHealth() *httptest.ResponseRecorder {
	return f.send(newRequest(http.MethodGet, "/healthz", ""))
}

// issueCode requests a code, requires success and returns the code.
func (f *fixture) issueCode(address string) string {
	f.t.Helper()
	require.Equal(f.t, http.StatusNoContent, f.requestCode(address).Code, f.log.String())
	return f.smtpServer.GetLastCode(address)
}

// signIn completes a sign-in of email.
func (f *fixture) signIn() httpapi.Session {
	f.t.Helper()
	response := f.verifyCode(email, f.issueCode(email))
	require.Equal(f.t, http.StatusOK, response.Code, f.log.String())
	return decodeBody[httpapi.Session](f.t, response)
}

func deriveWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func decodeBody[T any](t *testing.T, response *httptest.ResponseRecorder) T {
	t.Helper()
	var body T
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body), "body: %s", response.Body)
	return body
}

func assertError(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode httpapi.ErrorCode) {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code)
	actual := decodeBody[httpapi.Error](t, response)
	assert.Equal(t, expectedCode, actual.Code)
	assert.NotEmpty(t, actual.Message)
	assert.NotEmpty(t, actual.RequestID)
	assert.Equal(t, response.Header().Get("X-Request-Id"), actual.RequestID)
}
