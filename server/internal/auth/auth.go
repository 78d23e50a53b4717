// Package auth implements sign-in with one-time e-mail codes.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// Lifetimes, and the limits that apply to each address.
const (
	CodeLifetime    = 10 * time.Minute
	SessionLifetime = 180 * 24 * time.Hour

	MaxAttempts    = 5 // comparisons per code
	ResendInterval = time.Minute
	MaxSends       = 5 // per SendWindow
	SendWindow     = time.Hour
	MaxFailures    = 20 // per FailureWindow, across codes
	FailureWindow  = 24 * time.Hour
)

// Errors of Service and Store. No error text contains an address, code, hash or token.
var (
	ErrInvalidAddress = errors.New("email must be one ASCII address without a display name")
	ErrMalformedCode  = errors.New("code must be 6 digits")
	ErrInvalidCode    = errors.New("code is wrong, expired or already used")
	ErrInvalidToken   = errors.New("token is missing, invalid or expired")
	ErrMailFailed     = errors.New("mail could not be sent")
	ErrUnavailable    = errors.New("service is temporarily unavailable")
)

// RateLimitError reports that a limit rejected the operation.
type RateLimitError struct {
	RetryAfter time.Duration
}

func (e *RateLimitError) Error() string {
	return fmt.Sprintf("rate limit reached, retry after %s", e.RetryAfter)
}

// Owner is a person who has verified an address.
type Owner struct {
	ID        string
	Email     Address
	CreatedAt time.Time
}

// Session is one sign-in of an owner.
type Session struct {
	ID        string
	Owner     Owner
	ExpiresAt time.Time
}

// Store persists codes, limits, owners and sessions. Each method is atomic across server instances.
type Store interface {
	// ReserveSend counts a send at now and returns the delay until the next one is allowed.
	// It returns a *RateLimitError if a limit forbids the send.
	ReserveSend(ctx context.Context, digest AddressDigest, now time.Time) (time.Duration, error)
	// ReleaseSend reverts the ReserveSend call that was made at reservedAt.
	ReleaseSend(ctx context.Context, digest AddressDigest, reservedAt time.Time) error
	// SaveCode replaces the active code. It requires an earlier ReserveSend.
	SaveCode(ctx context.Context, digest AddressDigest, codeHash string, expiresAt time.Time) error
	// RecordAttempt commits an attempt and a failure, then returns the hash of the active code.
	// It returns a *RateLimitError at MaxFailures, and ErrInvalidCode without a usable code.
	RecordAttempt(ctx context.Context, digest AddressDigest, now time.Time) (string, error)
	// RedeemCode consumes the code, reverts the failure of RecordAttempt, and creates a session and,
	// if absent, its owner. It returns ErrInvalidCode if codeHash is no longer the active code.
	RedeemCode(ctx context.Context, address Address, digest AddressDigest, codeHash string, now time.Time) (Session, error)
	// FindSession returns ErrInvalidToken if the session is absent or expired.
	FindSession(ctx context.Context, sessionID string, now time.Time) (Session, error)
	// DeleteSession is idempotent.
	DeleteSession(ctx context.Context, sessionID string) error
	// DeleteOwner deletes the owner with its sessions and active code. The limits remain.
	DeleteOwner(ctx context.Context, ownerID string, digest AddressDigest) error
}

// Mailer delivers a code. Its errors must contain neither the recipient nor the code.
type Mailer interface {
	SendCode(ctx context.Context, recipient Address, code, language string) error
}

// Hasher derives the values that are stored in place of addresses and codes.
type Hasher interface {
	DigestAddress(address Address) AddressDigest
	HashCode(address Address, code string) (string, error)
	CompareCode(codeHash string, address Address, code string) bool
}
