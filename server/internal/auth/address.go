package auth

import (
	"regexp"
	"strings"
)

// Address is an e-mail address that ParseAddress has validated and normalized.
type Address string

// Length limits of RFC 5321, section 4.5.3.1.
const (
	maxAddressLength   = 254
	maxLocalPartLength = 64
)

const (
	// RFC 5322 atext without "%", "!" and "?". Mail servers can interpret those as source routes
	// or encoded words and deliver to a different mailbox.
	atomPattern  = "[A-Za-z0-9#$&'*+/=^_`{|}~-]+"
	labelPattern = `[A-Za-z0-9](?:[A-Za-z0-9-]*[A-Za-z0-9])?`
	// The leading letter excludes IP addresses.
	topLevelPattern = `[A-Za-z][A-Za-z0-9-]*[A-Za-z0-9]`
)

var addressPattern = regexp.MustCompile(
	`^` + atomPattern + `(?:\.` + atomPattern + `)*@(?:` + labelPattern + `\.)+` + topLevelPattern + `$`)

// ParseAddress trims and lower-cases input. It returns ErrInvalidAddress unless input is exactly one
// unquoted ASCII address; net/mail would also accept display names, comments and quoted local parts.
func ParseAddress(input string) (Address, error) {
	if strings.ContainsAny(input, "\r\n") {
		return "", ErrInvalidAddress
	}
	trimmed := strings.TrimSpace(input)
	if len(trimmed) > maxAddressLength || strings.IndexByte(trimmed, '@') > maxLocalPartLength {
		return "", ErrInvalidAddress
	}
	// Matching precedes ToLower, which maps some non-ASCII letters (U+212A) to ASCII.
	if !addressPattern.MatchString(trimmed) {
		return "", ErrInvalidAddress
	}
	return Address(strings.ToLower(trimmed)), nil
}
