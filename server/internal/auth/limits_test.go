package auth_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/auth"
)

func TestResendIsAllowedAfterSixtySeconds(t *testing.T) {
	f := newFixture(t)
	f.issueCode(email)

	f.clock.Advance(59 * time.Second)
	assert.Equal(t, time.Second, getRetryAfter(t, f.requestCode(email)))

	f.clock.Advance(time.Second)
	assert.NoError(t, f.requestCode(email))
}

func TestRequestReturnsDelayUntilNextSend(t *testing.T) {
	f := newFixture(t)
	expected := []time.Duration{time.Minute, time.Minute, time.Minute, time.Minute, 56 * time.Minute}

	var actual []time.Duration
	for range expected {
		delay, err := f.service.RequestCode(t.Context(), email, "en")
		require.NoError(t, err)
		actual = append(actual, delay)
		f.clock.Advance(time.Minute)
	}

	assert.Equal(t, expected, actual)
}

func TestHourlySendLimitIsSlidingWindow(t *testing.T) {
	f := newFixture(t)
	for range 5 {
		f.issueCode(email)
		f.clock.Advance(5 * time.Minute)
	}
	assert.Equal(t, 35*time.Minute, getRetryAfter(t, f.requestCode(email)))

	f.clock.Advance(35 * time.Minute)
	assert.NoError(t, f.requestCode(email))
	assert.Equal(t, 5*time.Minute, getRetryAfter(t, f.requestCode(email)))
}

func TestCaseAndWhitespaceVariantsShareLimit(t *testing.T) {
	f := newFixture(t)
	f.issueCode(email)

	for _, variant := range []string{"ADA@EXAMPLE.COM", "  ada@example.com", "Ada@example.com\t"} {
		assert.Equal(t, time.Minute, getRetryAfter(t, f.requestCode(variant)), variant)
	}
}

func TestAddressesHaveSeparateLimits(t *testing.T) {
	f := newFixture(t)
	f.issueCode(email)

	assert.NoError(t, f.requestCode(otherEmail))
}

func TestRejectedRequestIsNotHashed(t *testing.T) {
	f := newFixture(t)
	f.issueCode(email)

	require.Error(t, f.requestCode(email))

	assert.EqualValues(t, 1, f.hasher.hashCount.Load())
}

func TestFailedSendsUseNoLimit(t *testing.T) {
	f := newFixture(t)
	f.clock.Advance(1500 * time.Nanosecond) // PostgreSQL stores only microseconds.
	f.mailer.beforeSend = func(context.Context) error { return errSendFailed }
	for range 6 {
		require.ErrorIs(t, f.requestCode(email), auth.ErrMailFailed)
	}

	f.mailer.beforeSend = nil

	assert.NoError(t, f.requestCode(email))
}

func TestTwentyFailuresAcrossResendsBlockCorrectCode(t *testing.T) {
	f := newFixture(t)
	code := f.recordFailures(5, 4)

	actual := getRetryAfter(t, f.verifyCode(email, code))

	assert.Equal(t, 24*time.Hour-4*time.Minute, actual)
	assert.EqualValues(t, 20, f.hasher.comparisonCount.Load())
}

func TestTwentyFailuresBlockSendsForTwentyFourHours(t *testing.T) {
	f := newFixture(t)
	f.recordFailures(4, 5)

	f.clock.Advance(23 * time.Hour)
	assert.Equal(t, 57*time.Minute, getRetryAfter(t, f.requestCode(email)))

	f.clock.Advance(57 * time.Minute)
	assert.NoError(t, f.verifyCode(email, f.issueCode(email)))
}

func TestSuccessNeitherCountsAsFailureNorResetsFailures(t *testing.T) {
	f := newFixture(t)
	f.recordFailures(3, 5)
	require.NoError(t, f.verifyCode(email, f.recordFailures(1, 4)))

	code := f.recordFailures(1, 1)

	assert.Greater(t, getRetryAfter(t, f.verifyCode(email, code)), 23*time.Hour)
}

func TestGuessesWithoutActiveCodeAreNotFailures(t *testing.T) {
	f := newFixture(t)
	f.signIn(email)

	f.submitWrongCodes("123456", 25)

	f.clock.Advance(time.Minute)
	assert.NoError(t, f.verifyCode(email, f.issueCode(email)))
}

func TestLimitsSurviveAccountDeletion(t *testing.T) {
	f := newFixture(t)
	_, owner := f.signIn(email)

	require.NoError(t, f.service.DeleteAccount(t.Context(), owner))

	assert.Equal(t, time.Minute, getRetryAfter(t, f.requestCode(email)))
}
