package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/semaphore"
)

// RequestCode takes at most the sum of these timeouts, which is below the app's 15 s timeout.
const (
	deliveryTimeout   = 10 * time.Second // reserve the send, hash and mail the code
	finalWriteTimeout = 4 * time.Second  // save the code or release the send
)

// Options are the dependencies of a Service. All are required.
type Options struct {
	Store               Store
	Mailer              Mailer
	Hasher              Hasher
	TokenSecret         []byte
	MaxConcurrentHashes int
	Now                 func() time.Time
}

// Service implements the sign-in operations.
type Service struct {
	store         Store
	mailer        Mailer
	hasher        Hasher
	tokenSecret   []byte
	hashSemaphore *semaphore.Weighted
	now           func() time.Time
}

// NewService returns a Service that is safe for concurrent use.
func NewService(options Options) *Service {
	return &Service{
		store:         options.Store,
		mailer:        options.Mailer,
		hasher:        options.Hasher,
		tokenSecret:   options.TokenSecret,
		hashSemaphore: semaphore.NewWeighted(int64(options.MaxConcurrentHashes)),
		now:           options.Now,
	}
}

// RequestCode mails a new code to email and returns the delay until a resend is allowed.
// The code is saved after the mail is accepted, so a failed send leaves the earlier code valid.
func (s *Service) RequestCode(ctx context.Context, email, language string) (time.Duration, error) {
	address, err := ParseAddress(email)
	if err != nil {
		return 0, err
	}
	digest := s.hasher.DigestAddress(address)
	now := s.now()

	// Cancellation is ignored: a client that disconnects mid-send could otherwise have mail
	// delivered that no limit counts.
	ctx = context.WithoutCancel(ctx)
	deliveryCtx, cancelDelivery := context.WithTimeout(ctx, deliveryTimeout)
	defer cancelDelivery()

	resendDelay, err := s.store.ReserveSend(deliveryCtx, digest, now)
	if err != nil {
		return 0, err
	}
	codeHash, err := s.deliverCode(deliveryCtx, address, language)

	writeCtx, cancelWrite := context.WithTimeout(ctx, finalWriteTimeout)
	defer cancelWrite()
	if err != nil {
		return 0, errors.Join(err, s.store.ReleaseSend(writeCtx, digest, now))
	}
	if err := s.store.SaveCode(writeCtx, digest, codeHash, s.now().Add(CodeLifetime)); err != nil {
		return 0, err
	}
	return resendDelay, nil
}

// VerifyCode consumes the active code of email and returns a session token with its owner.
func (s *Service) VerifyCode(ctx context.Context, email, code string) (string, Owner, error) {
	address, err := ParseAddress(email)
	if err != nil {
		return "", Owner{}, err
	}
	if !codePattern.MatchString(code) {
		return "", Owner{}, ErrMalformedCode
	}
	digest := s.hasher.DigestAddress(address)
	now := s.now()

	// The attempt is committed before the comparison, so parallel guesses cannot exceed the limits.
	codeHash, err := s.store.RecordAttempt(ctx, digest, now)
	if err != nil {
		return "", Owner{}, err
	}
	if err := s.compareCode(ctx, codeHash, address, code); err != nil {
		return "", Owner{}, err
	}
	session, err := s.store.RedeemCode(ctx, address, digest, codeHash, now)
	if err != nil {
		return "", Owner{}, err
	}
	token, err := signToken(s.tokenSecret, session, now)
	if err != nil {
		return "", Owner{}, err
	}
	return token, session.Owner, nil
}

// Authenticate returns the session of token, or ErrInvalidToken.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	now := s.now()
	sessionID, err := parseToken(s.tokenSecret, token, now)
	if err != nil {
		return Session{}, err
	}
	return s.store.FindSession(ctx, sessionID, now)
}

// SignOut ends session. The owner's other sessions stay valid.
func (s *Service) SignOut(ctx context.Context, session Session) error {
	return s.store.DeleteSession(ctx, session.ID)
}

// DeleteAccount deletes owner with its sessions and active code.
func (s *Service) DeleteAccount(ctx context.Context, owner Owner) error {
	return s.store.DeleteOwner(ctx, owner.ID, s.hasher.DigestAddress(owner.Email))
}

// deliverCode mails a new code to address and returns its hash.
func (s *Service) deliverCode(ctx context.Context, address Address, language string) (string, error) {
	code, err := generateCode()
	if err != nil {
		return "", err
	}
	codeHash, err := s.hashCode(ctx, address, code)
	if err != nil {
		return "", err
	}
	if err := s.mailer.SendCode(ctx, address, code, language); err != nil {
		return "", fmt.Errorf("%w: %w", ErrMailFailed, err)
	}
	return codeHash, nil
}

func (s *Service) hashCode(ctx context.Context, address Address, code string) (string, error) {
	if err := s.hashSemaphore.Acquire(ctx, 1); err != nil {
		return "", fmt.Errorf("%w: acquire hash semaphore: %w", ErrUnavailable, err)
	}
	defer s.hashSemaphore.Release(1)
	return s.hasher.HashCode(address, code)
}

func (s *Service) compareCode(ctx context.Context, codeHash string, address Address, code string) error {
	if err := s.hashSemaphore.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("%w: acquire hash semaphore: %w", ErrUnavailable, err)
	}
	defer s.hashSemaphore.Release(1)
	if !s.hasher.CompareCode(codeHash, address, code) {
		return ErrInvalidCode
	}
	return nil
}
