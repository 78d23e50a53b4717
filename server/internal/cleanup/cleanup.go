// Package cleanup deletes expired rows on a schedule. It only reclaims space: every query checks
// expiry itself.
package cleanup

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"
)

const (
	// Interval is the production interval between runs.
	Interval = 10 * time.Minute

	batchSize  = 1000
	runTimeout = 5 * time.Minute
)

// Store deletes up to limit rows that are expired at now and returns their count.
type Store interface {
	DeleteExpiredCodes(ctx context.Context, now time.Time, limit int) (int64, error)
	DeleteExpiredChallenges(ctx context.Context, now time.Time, limit int) (int64, error)
	DeleteExpiredSessions(ctx context.Context, now time.Time, limit int) (int64, error)
}

// Counts are the numbers of deletions in one run.
type Counts struct {
	Codes      int64
	Challenges int64
	Sessions   int64
}

// Start runs DeleteExpired every interval. The returned function cancels and awaits a running job.
func Start(store Store, interval time.Duration, logger *slog.Logger) (stop func()) {
	ctx, cancel := context.WithCancel(context.Background())
	scheduler := cron.New(cron.WithLogger(cron.DiscardLogger), cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	scheduler.Schedule(cron.Every(interval), cron.FuncJob(func() { runJob(ctx, store, logger) }))
	scheduler.Start()
	return func() {
		cancel()
		<-scheduler.Stop().Done()
	}
}

// DeleteExpired deletes everything that is expired at now, in batches. It is idempotent.
func DeleteExpired(ctx context.Context, store Store, now time.Time) (Counts, error) {
	codeCount, codeErr := deleteInBatches(ctx, store.DeleteExpiredCodes, now)
	challengeCount, challengeErr := deleteInBatches(ctx, store.DeleteExpiredChallenges, now)
	sessionCount, sessionErr := deleteInBatches(ctx, store.DeleteExpiredSessions, now)
	counts := Counts{Codes: codeCount, Challenges: challengeCount, Sessions: sessionCount}
	return counts, errors.Join(codeErr, challengeErr, sessionErr)
}

func runJob(ctx context.Context, store Store, logger *slog.Logger) {
	ctx, cancel := context.WithTimeout(ctx, runTimeout)
	defer cancel()
	counts, err := DeleteExpired(ctx, store, time.Now())
	if err != nil {
		logger.Error("cleanup failed", "error", err)
		return
	}
	logger.Info("cleanup finished",
		"code_count", counts.Codes, "challenge_count", counts.Challenges, "session_count", counts.Sessions)
}

func deleteInBatches(
	ctx context.Context, deleteBatch func(context.Context, time.Time, int) (int64, error), now time.Time,
) (int64, error) {
	var totalCount int64
	for {
		rowCount, err := deleteBatch(ctx, now, batchSize)
		totalCount += rowCount
		if err != nil || rowCount < batchSize {
			return totalCount, err
		}
	}
}
