package postgres

import (
	"context"
	"time"
)

// Each statement takes the current time and a row limit. SKIP LOCKED lets instances run them
// concurrently, and skips a row that a request is renewing.
const (
	deleteExpiredCodesSQL = `
		UPDATE challenges SET code_hash = NULL, code_expires_at = NULL WHERE address_digest = ANY(ARRAY(
			SELECT address_digest FROM challenges WHERE code_expires_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED))`
	deleteExpiredChallengesSQL = `
		DELETE FROM challenges WHERE address_digest = ANY(ARRAY(
			SELECT address_digest FROM challenges WHERE expires_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED))`
	deleteExpiredSessionsSQL = `
		DELETE FROM sessions WHERE id = ANY(ARRAY(
			SELECT id FROM sessions WHERE expires_at <= ? LIMIT ? FOR UPDATE SKIP LOCKED))`
)

// DeleteExpiredCodes clears up to limit expired codes and returns their count. The limits remain.
func (s *Store) DeleteExpiredCodes(ctx context.Context, now time.Time, limit int) (int64, error) {
	result := s.db.WithContext(ctx).Exec(deleteExpiredCodesSQL, now, limit)
	return result.RowsAffected, redactError("delete expired codes", result.Error)
}

// DeleteExpiredChallenges deletes up to limit rows that no limit counts and returns their count.
func (s *Store) DeleteExpiredChallenges(ctx context.Context, now time.Time, limit int) (int64, error) {
	result := s.db.WithContext(ctx).Exec(deleteExpiredChallengesSQL, now, limit)
	return result.RowsAffected, redactError("delete expired challenges", result.Error)
}

// DeleteExpiredSessions deletes up to limit expired sessions and returns their count.
func (s *Store) DeleteExpiredSessions(ctx context.Context, now time.Time, limit int) (int64, error) {
	result := s.db.WithContext(ctx).Exec(deleteExpiredSessionsSQL, now, limit)
	return result.RowsAffected, redactError("delete expired sessions", result.Error)
}
