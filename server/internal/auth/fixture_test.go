package auth_test

import (
	"context"
	"errors"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"rollcue/server/internal/auth"
	"rollcue/server/internal/testsupport"
)

const (
	email         = "ada@example.com"
	otherEmail    = "grace@example.com"
	parallelCount = 20
)

func TestMain(m *testing.M) { testsupport.RunWithDatabase(m) }

// fixture is a Service on PostgreSQL with a manual clock and a recording mailer.
type fixture struct {
	t        *testing.T
	database *testsupport.Database
	clock    *testsupport.Clock
	mailer   *recordingMailer
	hasher   *countingHasher
	service  *auth.Service
}

func newFixture(t *testing.T) *fixture {
	f := &fixture{
		t:        t,
		database: testsupport.NewDatabase(t),
		clock:    testsupport.NewClock(),
		mailer:   &recordingMailer{},
		hasher:   &countingHasher{Hasher: newHasher(t, testsupport.Secret)},
	}
	f.service = f.newInstance(parallelCount)
	return f
}

func newHasher(t *testing.T, secret string) auth.Hasher {
	hasher, err := auth.NewKeyedHasher([]byte(secret))
	require.NoError(t, err)
	return hasher
}

// newInstance returns a Service with its own connection pool on the fixture's database.
func (f *fixture) newInstance(maxConcurrentHashes int) *auth.Service {
	return auth.NewService(auth.Options{
		Store:               f.database.OpenStore(),
		Mailer:              f.mailer,
		Hasher:              f.hasher,
		TokenSecret:         []byte(testsupport.Secret),
		MaxConcurrentHashes: maxConcurrentHashes,
		Now:                 f.clock.Now,
	})
}

func (f *fixture) requestCode(address string) error {
	_, err := f.service.RequestCode(f.t.Context(), address, "en")
	return err
}

// issueCode requests a code, requires success and returns the code.
func (f *fixture) issueCode(address string) string {
	f.t.Helper()
	require.NoError(f.t, f.requestCode(address))
	return f.mailer.getLastCode()
}

func (f *fixture) verifyCode(address, code string) error {
	_, _, err := f.service.VerifyCode(f.t.Context(), address, code)
	return err
}

// signIn waits out the resend interval and completes a sign-in.
func (f *fixture) signIn(address string) (string, auth.Owner) {
	f.t.Helper()
	f.clock.Advance(time.Minute)
	token, owner, err := f.service.VerifyCode(f.t.Context(), address, f.issueCode(address))
	require.NoError(f.t, err)
	return token, owner
}

func (f *fixture) authenticateToken(token string) error {
	_, err := f.service.Authenticate(f.t.Context(), token)
	return err
}

func (f *fixture) submitWrongCodes(code string, attemptCount int) {
	f.t.Helper()
	for range attemptCount {
		require.ErrorIs(f.t, f.verifyCode(email, deriveWrongCode(code)), auth.ErrInvalidCode)
	}
}

// recordFailures fails failureCount attempts on each of codeCount codes, a minute apart,
// and returns the last code.
func (f *fixture) recordFailures(codeCount, failureCount int) string {
	f.t.Helper()
	var code string
	for range codeCount {
		f.clock.Advance(time.Minute)
		code = f.issueCode(email)
		f.submitWrongCodes(code, failureCount)
	}
	return code
}

func deriveWrongCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func getRetryAfter(t *testing.T, err error) time.Duration {
	t.Helper()
	var rateLimitError *auth.RateLimitError
	require.ErrorAs(t, err, &rateLimitError)
	return rateLimitError.RetryAfter
}

var errSendFailed = errors.New("send failed")

type recordingMailer struct {
	beforeSend func(ctx context.Context) error // optional; an error fails the send

	mutex sync.Mutex
	codes []string
}

func (m *recordingMailer) SendCode(ctx context.Context, _ auth.Address, code, _ string) error {
	if m.beforeSend != nil {
		if err := m.beforeSend(ctx); err != nil {
			return err
		}
	}
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.codes = append(m.codes, code)
	return nil
}

func (m *recordingMailer) getLastCode() string {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.codes[len(m.codes)-1]
}

type countingHasher struct {
	auth.Hasher
	beforeBcrypt    func() // optional; runs after the call is counted
	hashCount       atomic.Int64
	comparisonCount atomic.Int64
}

func (h *countingHasher) HashCode(address auth.Address, code string) (string, error) {
	h.hashCount.Add(1)
	if h.beforeBcrypt != nil {
		h.beforeBcrypt()
	}
	return h.Hasher.HashCode(address, code)
}

func (h *countingHasher) CompareCode(codeHash string, address auth.Address, code string) bool {
	h.comparisonCount.Add(1)
	if h.beforeBcrypt != nil {
		h.beforeBcrypt()
	}
	return h.Hasher.CompareCode(codeHash, address, code)
}
