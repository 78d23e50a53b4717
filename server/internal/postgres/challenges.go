package postgres

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"rollcue/server/internal/auth"
)

// The earliest times at which the limits of a challenges row allow an attempt and a send.
// With the newest time first, element N of an array decides a limit of N per window; greatest
// ignores the NULL of an absent element. GORM does not end a parameter name at "]", hence the spaces.
const (
	nextAttemptTimeSQL = `greatest(@now,
		challenges.failure_times[ @maxFailures ] + @failureWindow)`
	nextSendTimeSQL = `greatest(` + nextAttemptTimeSQL + `,
		challenges.send_times[1] + @resendInterval,
		challenges.send_times[ @maxSends ] + @sendWindow)`
)

const reserveSendSQL = `
	INSERT INTO challenges (address_digest, send_times, expires_at)
	VALUES (@digest, ARRAY[CAST(@now AS timestamptz)], CAST(@now AS timestamptz) + @sendWindow)
	ON CONFLICT (address_digest) DO UPDATE
	SET send_times = (excluded.send_times || challenges.send_times)[1: @maxSends ],
		expires_at = greatest(challenges.expires_at, excluded.expires_at)
	WHERE ` + nextSendTimeSQL + ` <= @now
	RETURNING ` + nextSendTimeSQL

const recordAttemptSQL = `
	UPDATE challenges
	SET attempt_count = attempt_count + 1,
		failure_times = (CAST(@now AS timestamptz) || failure_times)[1: @maxFailures ],
		expires_at = greatest(expires_at, CAST(@now AS timestamptz) + @failureWindow)
	WHERE address_digest = @digest
		AND code_expires_at > @now
		AND attempt_count < @maxAttempts
		AND ` + nextAttemptTimeSQL + ` <= @now
	RETURNING code_hash`

// ReserveSend implements auth.Store.
func (s *Store) ReserveSend(ctx context.Context, digest auth.AddressDigest, now time.Time) (time.Duration, error) {
	var nextSendTime time.Time
	result := s.db.WithContext(ctx).Raw(reserveSendSQL, buildLimitParameters(digest, now)).Scan(&nextSendTime)
	if result.Error != nil {
		return 0, redactError("reserve send", result.Error)
	}
	if result.RowsAffected == 1 {
		return nextSendTime.Sub(now), nil
	}
	delay, err := s.queryDelay(ctx, nextSendTimeSQL, digest, now)
	if err != nil {
		return 0, err
	}
	return 0, &auth.RateLimitError{RetryAfter: delay}
}

// ReleaseSend implements auth.Store.
func (s *Store) ReleaseSend(ctx context.Context, digest auth.AddressDigest, reservedAt time.Time) error {
	result := selectChallenge(s.db.WithContext(ctx), digest).
		Update("send_times", gorm.Expr("array_remove(send_times, ?)", reservedAt))
	return redactError("release send", result.Error)
}

// SaveCode implements auth.Store.
func (s *Store) SaveCode(ctx context.Context, digest auth.AddressDigest, codeHash string, expiresAt time.Time) error {
	result := selectChallenge(s.db.WithContext(ctx), digest).
		Updates(map[string]any{"code_hash": codeHash, "code_expires_at": expiresAt, "attempt_count": 0})
	if result.Error == nil && result.RowsAffected == 0 {
		return errors.New("save code: no send is reserved for the address")
	}
	return redactError("save code", result.Error)
}

// RecordAttempt implements auth.Store.
func (s *Store) RecordAttempt(ctx context.Context, digest auth.AddressDigest, now time.Time) (string, error) {
	var codeHash string
	result := s.db.WithContext(ctx).Raw(recordAttemptSQL, buildLimitParameters(digest, now)).Scan(&codeHash)
	if result.Error != nil {
		return "", redactError("record attempt", result.Error)
	}
	if result.RowsAffected == 1 {
		return codeHash, nil
	}
	delay, err := s.queryDelay(ctx, nextAttemptTimeSQL, digest, now)
	if err != nil {
		return "", err
	}
	if delay > 0 {
		return "", &auth.RateLimitError{RetryAfter: delay}
	}
	return "", auth.ErrInvalidCode
}

// consumeCode clears the active code if its hash is codeHash, and reverts the newest failure.
// Of several concurrent transactions, only the first matches the row.
func consumeCode(tx *gorm.DB, digest auth.AddressDigest, codeHash string) error {
	result := selectChallenge(tx, digest).Where("code_hash = ?", codeHash).
		Updates(map[string]any{"code_hash": nil, "code_expires_at": nil, "failure_times": gorm.Expr("failure_times[2:]")})
	if result.Error == nil && result.RowsAffected == 0 {
		return auth.ErrInvalidCode
	}
	return result.Error
}

// queryDelay returns the duration from now until timeSQL, or 0 if the address has no row.
func (s *Store) queryDelay(ctx context.Context, timeSQL string, digest auth.AddressDigest, now time.Time) (time.Duration, error) {
	var allowedTime time.Time
	result := s.db.WithContext(ctx).
		Raw("SELECT "+timeSQL+" FROM challenges WHERE address_digest = @digest", buildLimitParameters(digest, now)).
		Scan(&allowedTime)
	if result.Error != nil {
		return 0, redactError("query limits", result.Error)
	}
	return max(allowedTime.Sub(now), 0), nil
}

func selectChallenge(db *gorm.DB, digest auth.AddressDigest) *gorm.DB {
	return db.Table("challenges").Where("address_digest = ?", digest)
}

func buildLimitParameters(digest auth.AddressDigest, now time.Time) map[string]any {
	return map[string]any{
		"digest":         digest,
		"now":            now,
		"maxAttempts":    auth.MaxAttempts,
		"resendInterval": auth.ResendInterval,
		"maxSends":       auth.MaxSends,
		"sendWindow":     auth.SendWindow,
		"maxFailures":    auth.MaxFailures,
		"failureWindow":  auth.FailureWindow,
	}
}
