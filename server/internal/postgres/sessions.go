package postgres

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"rollcue/server/internal/auth"
)

type owner struct {
	ID        string `gorm:"default:gen_random_uuid()"`
	Email     auth.Address
	CreatedAt time.Time
}

type session struct {
	ID        string `gorm:"default:gen_random_uuid()"`
	OwnerID   string
	Owner     owner
	ExpiresAt time.Time
}

func (s session) toDomain() auth.Session {
	return auth.Session{ID: s.ID, Owner: auth.Owner(s.Owner), ExpiresAt: s.ExpiresAt}
}

// RedeemCode implements auth.Store.
func (s *Store) RedeemCode(
	ctx context.Context, address auth.Address, digest auth.AddressDigest, codeHash string, now time.Time,
) (auth.Session, error) {
	row := session{Owner: owner{Email: address, CreatedAt: now}, ExpiresAt: now.Add(auth.SessionLifetime)}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := consumeCode(tx, digest, codeHash); err != nil {
			return err
		}
		// Unlike DO NOTHING, the no-op update returns and locks an existing owner.
		upsert := clause.OnConflict{
			Columns:   []clause.Column{{Name: "email"}},
			DoUpdates: clause.AssignmentColumns([]string{"email"}),
		}
		if err := tx.Clauses(upsert, clause.Returning{}).Create(&row.Owner).Error; err != nil {
			return err
		}
		row.OwnerID = row.Owner.ID
		return tx.Omit("Owner").Create(&row).Error
	})
	if errors.Is(err, auth.ErrInvalidCode) {
		return auth.Session{}, err
	}
	if err != nil {
		return auth.Session{}, redactError("redeem code", err)
	}
	return row.toDomain(), nil
}

// FindSession implements auth.Store.
func (s *Store) FindSession(ctx context.Context, sessionID string, now time.Time) (auth.Session, error) {
	var row session
	err := s.db.WithContext(ctx).InnerJoins("Owner").
		Take(&row, "sessions.id = ? AND sessions.expires_at > ?", sessionID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return auth.Session{}, auth.ErrInvalidToken
	}
	if err != nil {
		return auth.Session{}, redactError("find session", err)
	}
	return row.toDomain(), nil
}

// DeleteSession implements auth.Store.
func (s *Store) DeleteSession(ctx context.Context, sessionID string) error {
	return redactError("delete session", s.db.WithContext(ctx).Delete(&session{ID: sessionID}).Error)
}

// DeleteOwner implements auth.Store. The foreign key cascades to the sessions.
func (s *Store) DeleteOwner(ctx context.Context, ownerID string, digest auth.AddressDigest) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The challenge is locked before the owner, as in RedeemCode, so the two cannot deadlock.
		err := selectChallenge(tx, digest).Updates(map[string]any{"code_hash": nil, "code_expires_at": nil}).Error
		if err != nil {
			return err
		}
		return tx.Delete(&owner{ID: ownerID}).Error
	})
	return redactError("delete owner", err)
}
