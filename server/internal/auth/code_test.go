package auth_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rollcue/server/internal/auth"
)

func TestCodeIsValidUntilTenMinutes(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)

	f.clock.Advance(10*time.Minute - time.Second)

	assert.NoError(t, f.verifyCode(email, code))
}

func TestCodeExpiresWithoutCleanup(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)

	f.clock.Advance(10 * time.Minute)

	assert.ErrorIs(t, f.verifyCode(email, code), auth.ErrInvalidCode)
}

func TestCodeIsSingleUse(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)
	require.NoError(t, f.verifyCode(email, code))

	assert.ErrorIs(t, f.verifyCode(email, code), auth.ErrInvalidCode)
}

func TestResendReplacesCodeOfNormalizedAddress(t *testing.T) {
	f := newFixture(t)
	firstCode := f.issueCode(email)
	secondCode := firstCode
	for secondCode == firstCode { // Two random codes can be equal.
		f.clock.Advance(time.Minute)
		secondCode = f.issueCode(" ADA@example.com")
	}

	assert.ErrorIs(t, f.verifyCode(email, firstCode), auth.ErrInvalidCode)
	assert.NoError(t, f.verifyCode(email, secondCode))
}

func TestFifthAttemptCanSucceed(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)

	f.submitWrongCodes(code, 4)

	assert.NoError(t, f.verifyCode(email, code))
}

func TestSixthAttemptIsRejectedWithoutComparison(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)

	f.submitWrongCodes(code, 5)

	assert.ErrorIs(t, f.verifyCode(email, code), auth.ErrInvalidCode)
	assert.EqualValues(t, 5, f.hasher.comparisonCount.Load())
}

func TestMalformedCodeUsesNoAttempt(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)

	for _, malformedCode := range []string{"", "12345", "1234567", "12345a", "123456\n", "１２３４５６"} {
		assert.ErrorIs(t, f.verifyCode(email, malformedCode), auth.ErrMalformedCode)
	}

	assert.NoError(t, f.verifyCode(email, code))
}

func TestStoredHashMatchesOnlyWithServerKeyAndAddress(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)

	codeHash := f.database.QueryString("SELECT code_hash FROM challenges")

	assert.True(t, f.hasher.CompareCode(codeHash, email, code))
	assert.False(t, f.hasher.CompareCode(codeHash, otherEmail, code))
	assert.False(t, newHasher(t, "another secret of at least 32 bytes").CompareCode(codeHash, email, code))
	assert.ErrorIs(t, bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)), bcrypt.ErrMismatchedHashAndPassword)
}

func TestFailedSendLeavesEarlierCodeValid(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)
	f.clock.Advance(time.Minute)
	f.mailer.beforeSend = func(context.Context) error { return errSendFailed }

	require.ErrorIs(t, f.requestCode(email), auth.ErrMailFailed)

	assert.NoError(t, f.verifyCode(email, code))
}

func TestDisconnectDuringSendKeepsCodeAndLimit(t *testing.T) {
	f := newFixture(t)
	requestCtx, disconnect := context.WithCancel(t.Context())
	defer disconnect()
	f.mailer.beforeSend = func(ctx context.Context) error {
		disconnect()
		return ctx.Err()
	}

	_, err := f.service.RequestCode(requestCtx, email, "en")

	require.NoError(t, err)
	assert.Equal(t, time.Minute, getRetryAfter(t, f.requestCode(email)))
	assert.NoError(t, f.verifyCode(email, f.mailer.getLastCode()))
}

func TestSendDeadlineIsBelowAppTimeout(t *testing.T) {
	f := newFixture(t)
	var deadline time.Time
	f.mailer.beforeSend = func(ctx context.Context) error {
		deadline, _ = ctx.Deadline()
		return nil
	}

	f.issueCode(email)

	require.False(t, deadline.IsZero(), "context has no deadline")
	assert.LessOrEqual(t, time.Until(deadline), 10*time.Second)
}
