package auth_test

import (
	"crypto/rand"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/auth"
	"rollcue/server/internal/testsupport"
)

func TestOwnerIsCreatedAtVerification(t *testing.T) {
	f := newFixture(t)
	code := f.issueCode(email)
	f.submitWrongCodes(code, 1)
	require.Zero(t, f.database.CountRows("owners"))

	require.NoError(t, f.verifyCode(email, code))

	assert.Equal(t, email, f.database.QueryString("SELECT email FROM owners"))
}

func TestLaterSignInReturnsSameOwner(t *testing.T) {
	f := newFixture(t)
	_, expected := f.signIn(email)

	_, actual := f.signIn("ADA@example.com")

	assert.Equal(t, expected, actual)
}

func TestTokenExpiresAfter180Days(t *testing.T) {
	f := newFixture(t)
	token, _ := f.signIn(email)

	f.clock.Advance(180*24*time.Hour - time.Second)
	assert.NoError(t, f.authenticateToken(token))

	f.clock.Advance(time.Second)
	assert.ErrorIs(t, f.authenticateToken(token), auth.ErrInvalidToken)
}

func TestExpiredSessionRowInvalidatesToken(t *testing.T) {
	f := newFixture(t)
	token, _ := f.signIn(email)

	f.database.Exec("UPDATE sessions SET expires_at = $1", f.clock.Now())

	assert.ErrorIs(t, f.authenticateToken(token), auth.ErrInvalidToken)
}

func TestTokenValidation(t *testing.T) {
	f := newFixture(t)
	f.signIn(email)
	sessionID := f.database.QueryString("SELECT id FROM sessions")
	secret := []byte(testsupport.Secret)
	expiry := f.clock.Now().Add(time.Hour).Unix()
	validClaims := jwt.MapClaims{"jti": sessionID, "exp": expiry}

	testCases := map[string]struct {
		method   jwt.SigningMethod
		key      any
		claims   jwt.MapClaims
		expected error
	}{
		"valid":           {jwt.SigningMethodHS256, secret, validClaims, nil},
		"other key":       {jwt.SigningMethodHS256, []byte(rand.Text()), validClaims, auth.ErrInvalidToken},
		"other algorithm": {jwt.SigningMethodHS512, secret, validClaims, auth.ErrInvalidToken},
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, validClaims, auth.ErrInvalidToken},
		"no expiry":       {jwt.SigningMethodHS256, secret, jwt.MapClaims{"jti": sessionID}, auth.ErrInvalidToken},
		"past expiry":     {jwt.SigningMethodHS256, secret, jwt.MapClaims{"jti": sessionID, "exp": 1}, auth.ErrInvalidToken},
		"no session ID":   {jwt.SigningMethodHS256, secret, jwt.MapClaims{"exp": expiry}, auth.ErrInvalidToken},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			require.NoError(t, err)

			assert.Equal(t, testCase.expected, f.authenticateToken(token))
		})
	}
}

func TestSignOutEndsOnlyItsSession(t *testing.T) {
	f := newFixture(t)
	firstToken, _ := f.signIn(email)
	secondToken, _ := f.signIn(email)
	session, err := f.service.Authenticate(t.Context(), firstToken)
	require.NoError(t, err)

	require.NoError(t, f.service.SignOut(t.Context(), session))

	assert.ErrorIs(t, f.authenticateToken(firstToken), auth.ErrInvalidToken)
	assert.NoError(t, f.authenticateToken(secondToken))
}

func TestDeleteAccountRemovesOwnerCodeAndSessions(t *testing.T) {
	f := newFixture(t)
	f.signIn(email)
	_, owner := f.signIn(email)
	f.clock.Advance(time.Minute)
	code := f.issueCode(email)

	require.NoError(t, f.service.DeleteAccount(t.Context(), owner))

	assert.Zero(t, f.database.CountRows("owners"))
	assert.Zero(t, f.database.CountRows("sessions"))
	assert.ErrorIs(t, f.verifyCode(email, code), auth.ErrInvalidCode)
	assert.NotContains(t, f.database.QueryString("SELECT challenges::text FROM challenges"), email)
}

func TestDeleteAccountKeepsOtherOwners(t *testing.T) {
	f := newFixture(t)
	_, owner := f.signIn(email)
	otherToken, _ := f.signIn(otherEmail)

	require.NoError(t, f.service.DeleteAccount(t.Context(), owner))

	assert.NoError(t, f.authenticateToken(otherToken))
}
