package auth_test

import (
	netmail "net/mail"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rollcue/server/internal/auth"
)

var (
	longestLocalPart = strings.Repeat("a", 64)
	longestAddress   = "ada@" + strings.Repeat("a.", 123) + "info"
)

var validAddresses = map[string]struct {
	input    string
	expected string
}{
	"plain":              {"ada@example.com", "ada@example.com"},
	"upper case":         {"Ada@Example.COM", "ada@example.com"},
	"surrounding spaces": {" \tada@example.com\u00a0", "ada@example.com"},
	"tag and subdomain":  {"ada.l+shop@mail.example.com", "ada.l+shop@mail.example.com"},
	"apostrophe":         {"o'neil@example.com", "o'neil@example.com"},
	"punycode domain":    {"ada@xn--e1afmkfd.xn--p1ai", "ada@xn--e1afmkfd.xn--p1ai"},
	"64-byte local part": {longestLocalPart + "@example.com", longestLocalPart + "@example.com"},
	"254 bytes":          {longestAddress, longestAddress},
}

var invalidAddresses = map[string]string{
	"empty":                   "",
	"no domain":               "ada",
	"no local part":           "@example.com",
	"single-label domain":     "ada@localhost",
	"trailing dot":            "ada@example.com.",
	"consecutive dots":        "ada..l@example.com",
	"inner space":             "ada l@example.com",
	"trailing CR":             "ada@example.com\r",
	"trailing LF":             "ada@example.com\n",
	"second header":           "ada@example.com\r\nBcc: grace@example.com",
	"NUL":                     "ada\x00@example.com",
	"display name":            "Ada <ada@example.com>",
	"angle brackets":          "<ada@example.com>",
	"comment":                 "ada@example.com (Ada)",
	"list":                    "ada@example.com,grace@example.com",
	"group":                   "team:ada@example.com;",
	"quoted local part":       `"ada"@example.com`,
	"encoded word":            "=?utf-8?q?ada?=@example.com",
	"source route":            "ada%example.org@example.com",
	"address literal":         "ada@[192.0.2.1]",
	"IP address":              "ada@192.0.2.10",
	"non-ASCII":               "adá@example.com",
	"lower-cases into ASCII":  "\u212aim@example.com",
	"65-byte local part":      longestLocalPart + "a@example.com",
	"255 bytes":               "a" + longestAddress,
	"hyphen at end of domain": "ada@example-.com",
}

func TestParseAddressNormalizes(t *testing.T) {
	for name, testCase := range validAddresses {
		t.Run(name, func(t *testing.T) {
			actual, err := auth.ParseAddress(testCase.input)

			require.NoError(t, err)
			assert.Equal(t, testCase.expected, string(actual))
		})
	}
}

func TestParseAddressRejects(t *testing.T) {
	for name, input := range invalidAddresses {
		t.Run(name, func(t *testing.T) {
			_, err := auth.ParseAddress(input)

			assert.ErrorIs(t, err, auth.ErrInvalidAddress)
		})
	}
}

// FuzzParseAddress checks that an accepted address is printable ASCII, is the same single mailbox
// to net/mail, and is the normal form of its variants.
func FuzzParseAddress(f *testing.F) {
	for _, testCase := range validAddresses {
		f.Add(testCase.input)
	}
	for _, input := range invalidAddresses {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		address, err := auth.ParseAddress(input)
		if err != nil {
			require.ErrorIs(t, err, auth.ErrInvalidAddress)
			return
		}
		require.False(t, strings.ContainsAny(input, "\r\n"))
		require.False(t, strings.ContainsFunc(string(address), func(r rune) bool { return r <= ' ' || r > '~' }))

		mailboxes, err := netmail.ParseAddressList(string(address))
		require.NoError(t, err)
		require.Equal(t, []*netmail.Address{{Address: string(address)}}, mailboxes)

		variant, err := auth.ParseAddress(" " + strings.ToUpper(string(address)) + " ")
		require.NoError(t, err)
		require.Equal(t, address, variant)
	})
}
