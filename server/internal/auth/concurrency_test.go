package auth_test

import (
	"errors"
	"fmt"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/auth"
)

// runInParallel makes parallelCount calls of operation, alternating between two instances, and
// counts the outcomes. A call that reaches bcrypt waits there until every other call has reached
// bcrypt or returned. This forces the interleaving that breaks a check-then-write implementation.
func (f *fixture) runInParallel(operation func(*auth.Service) error) map[string]int {
	instances := []*auth.Service{f.service, f.newInstance(parallelCount)}
	var arrivalCount atomic.Int64
	allArrived := make(chan struct{})
	recordArrival := func() {
		if arrivalCount.Add(1) == parallelCount {
			close(allArrived)
		}
	}
	f.hasher.beforeBcrypt = func() {
		recordArrival()
		<-allArrived
	}

	errs := make([]error, parallelCount)
	var group sync.WaitGroup
	for index := range parallelCount {
		group.Go(func() {
			errs[index] = operation(instances[index%len(instances)])
			recordArrival()
		})
	}
	group.Wait()
	f.hasher.beforeBcrypt = nil
	return countOutcomes(errs)
}

func countOutcomes(errs []error) map[string]int {
	counts := map[string]int{}
	for _, err := range errs {
		var rateLimitError *auth.RateLimitError
		switch {
		case err == nil:
			counts["success"]++
		case errors.Is(err, auth.ErrInvalidCode):
			counts["invalid code"]++
		case errors.As(err, &rateLimitError):
			counts["rate limited"]++
		default:
			counts[err.Error()]++
		}
	}
	return counts
}

func (f *fixture) verifyInParallel(code string) map[string]int {
	return f.runInParallel(func(service *auth.Service) error {
		_, _, err := service.VerifyCode(f.t.Context(), email, code)
		return err
	})
}

func (f *fixture) requestInParallel() map[string]int {
	return f.runInParallel(func(service *auth.Service) error {
		_, err := service.RequestCode(f.t.Context(), email, "en")
		return err
	})
}

func TestParallelCorrectSubmissionsCreateOneSession(t *testing.T) {
	f := newFixture(t)

	actual := f.verifyInParallel(f.issueCode(email))

	assert.Equal(t, map[string]int{"success": 1, "invalid code": 19}, actual)
	assert.Equal(t, 1, f.database.CountRows("sessions"))
}

func TestParallelGuessesGetFiveComparisons(t *testing.T) {
	f := newFixture(t)

	actual := f.verifyInParallel(deriveWrongCode(f.issueCode(email)))

	assert.Equal(t, map[string]int{"invalid code": 20}, actual)
	assert.EqualValues(t, 5, f.hasher.comparisonCount.Load())
}

func TestParallelGuessesStopAtFailureLimit(t *testing.T) {
	f := newFixture(t)
	f.recordFailures(3, 5)
	f.recordFailures(1, 4)
	f.clock.Advance(time.Minute)
	code := f.issueCode(email)

	actual := f.verifyInParallel(deriveWrongCode(code))

	assert.Equal(t, map[string]int{"invalid code": 1, "rate limited": 19}, actual)
	assert.EqualValues(t, 20, f.hasher.comparisonCount.Load())
}

func TestParallelRequestsSendOneWorkingCode(t *testing.T) {
	f := newFixture(t)

	actual := f.requestInParallel()

	assert.Equal(t, map[string]int{"success": 1, "rate limited": 19}, actual)
	require.Len(t, f.mailer.codes, 1)
	assert.NoError(t, f.verifyCode(email, f.mailer.getLastCode()))
}

func TestParallelResendsSendOneMessage(t *testing.T) {
	f := newFixture(t)
	f.issueCode(email)
	f.clock.Advance(time.Minute)

	actual := f.requestInParallel()

	assert.Equal(t, map[string]int{"success": 1, "rate limited": 19}, actual)
	assert.Len(t, f.mailer.codes, 2)
}

func TestCodeReplacedDuringComparisonIsRejected(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)
	f.clock.Advance(time.Minute)
	f.hasher.beforeBcrypt = func() {
		f.hasher.beforeBcrypt = nil
		f.issueCode(email)
	}

	assert.ErrorIs(t, f.verifyCode(email, code), auth.ErrInvalidCode)
}

func TestConcurrentHashesAreBounded(t *testing.T) {
	const maxConcurrentHashes = 2
	f := newFixture(t)
	service := f.newInstance(maxConcurrentHashes)
	wrongCode := deriveWrongCode(f.issueCode(email))
	var activeCount, excessCount atomic.Int64
	f.hasher.beforeBcrypt = func() {
		if activeCount.Add(1) > maxConcurrentHashes {
			excessCount.Add(1)
		}
		time.Sleep(50 * time.Millisecond) // Gives unbounded calls time to overlap.
		activeCount.Add(-1)
	}

	var group sync.WaitGroup
	for index := range 5 {
		group.Go(func() {
			_, err := service.RequestCode(t.Context(), fmt.Sprintf("owner%d@example.com", index), "en")
			assert.NoError(t, err)
		})
		group.Go(func() {
			_, _, err := service.VerifyCode(t.Context(), email, wrongCode)
			assert.ErrorIs(t, err, auth.ErrInvalidCode)
		})
	}
	group.Wait()

	assert.Zero(t, excessCount.Load())
}
