package auth

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"regexp"
)

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// generateCode returns 6 uniformly distributed digits.
func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
