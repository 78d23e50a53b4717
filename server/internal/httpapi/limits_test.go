package httpapi_test

import (
	"fmt"
	"net"
	"net/http"
	"net/http/httptest"
	"net/netip"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/httpapi"
)

// origin is where a request claims to come from. The values only fill fields of an in-memory request.
type origin struct {
	peerIP       string
	forwardedFor string
}

func allowOneRequestPerMinute(options *httpapi.Options) {
	options.IPRequestsPerMinute = 1
	options.TrustedProxies = []netip.Prefix{netip.MustParsePrefix("198.51.100.0/24")}
}

func (f *fixture) verifyFrom(source origin) *httptest.ResponseRecorder {
	request := newRequest(http.MethodPost, "/auth/verify", `{"email":"ada@example.com","code":"123456"}`)
	request.RemoteAddr = net.JoinHostPort(source.peerIP, "1234")
	if source.forwardedFor != "" {
		request.Header.Set("X-Forwarded-For", source.forwardedFor)
		request.Header.Set("X-Real-Ip", source.forwardedFor)
	}
	return f.send(request)
}

func TestIPLimitCoversEveryOperationExceptHealth(t *testing.T) {
	f := newFixture(t, allowOneRequestPerMinute)
	f.issueCode(email)

	for path, pathItem := range f.specification.Paths.Map() {
		for method := range pathItem.Operations() {
			response := f.send(newRequest(method, path, "{}"))
			if path == "/healthz" {
				assert.Equal(t, http.StatusOK, response.Code)
				continue
			}
			assertError(t, response, http.StatusTooManyRequests, httpapi.ErrorCodeRateLimited)
			assert.Equal(t, "60", response.Header().Get("Retry-After"))
		}
	}
}

func TestIPLimitIdentifiesClient(t *testing.T) {
	const (
		sameClient      = http.StatusTooManyRequests
		differentClient = http.StatusUnauthorized
		proxyIP         = "198.51.100.7"
	)
	testCases := map[string]struct {
		first, second origin
		expected      int
	}{
		"different peers":       {origin{"192.0.2.1", ""}, origin{"192.0.2.2", ""}, differentClient},
		"same IPv6 network":     {origin{"2001:db8::1", ""}, origin{"2001:db8::2", ""}, sameClient},
		"other IPv6 network":    {origin{"2001:db8::1", ""}, origin{"2001:db8:0:1::1", ""}, differentClient},
		"untrusted public peer": {origin{"192.0.2.1", "203.0.113.1"}, origin{"192.0.2.1", "203.0.113.2"}, sameClient},
		"untrusted loopback":    {origin{"127.0.0.1", "203.0.113.1"}, origin{"127.0.0.1", "203.0.113.2"}, sameClient},
		"untrusted private":     {origin{"10.0.0.1", "203.0.113.1"}, origin{"10.0.0.1", "203.0.113.2"}, sameClient},
		"untrusted link-local":  {origin{"fe80::1", "203.0.113.1"}, origin{"fe80::1", "203.0.113.2"}, sameClient},
		"trusted proxy":         {origin{proxyIP, "203.0.113.1"}, origin{proxyIP, "203.0.113.2"}, differentClient},
		"client-supplied hop":   {origin{proxyIP, "203.0.113.1"}, origin{proxyIP, "192.0.2.9, 203.0.113.1"}, sameClient},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, allowOneRequestPerMinute)
			require.Equal(t, http.StatusUnauthorized, f.verifyFrom(testCase.first).Code)

			assert.Equal(t, testCase.expected, f.verifyFrom(testCase.second).Code)
		})
	}
}

func TestSaturatedOperationShedsWhileOthersAnswer(t *testing.T) {
	const maxConcurrentRequests = 2
	f := newFixture(t, func(options *httpapi.Options) { options.MaxConcurrentRequests = maxConcurrentRequests })
	code := f.issueCode(email)
	var group sync.WaitGroup
	defer group.Wait()
	resume := f.smtpServer.Pause()
	defer resume()
	for index := range maxConcurrentRequests {
		group.Go(func() { f.requestCode(fmt.Sprintf("owner%d@example.com", index)) })
	}
	f.smtpServer.WaitForPausedMessages(t, maxConcurrentRequests)

	assertError(t, f.requestCode(otherEmail), http.StatusServiceUnavailable, httpapi.ErrorCodeUnavailable)
	assert.Equal(t, http.StatusOK, f.getHealth().Code)
	assert.Equal(t, http.StatusOK, f.verifyCode(email, code).Code)

	resume()
	group.Wait()
	assert.Equal(t, http.StatusNoContent, f.requestCode(otherEmail).Code)
}
