package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGenerateCodeUsesEveryDigitAtEveryIndex(t *testing.T) {
	type digitAtIndex struct {
		digit rune
		index int
	}
	seen := map[digitAtIndex]bool{}
	// The probability that 1,000 uniform codes miss a combination is below 1e-43.
	for range 1000 {
		code, err := generateCode()
		require.NoError(t, err)
		require.Regexp(t, `^[0-9]{6}$`, code)
		for index, digit := range code {
			seen[digitAtIndex{digit, index}] = true
		}
	}

	assert.Len(t, seen, 10*6)
}
