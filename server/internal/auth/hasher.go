package auth

import (
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"

	"golang.org/x/crypto/bcrypt"
)

// BcryptCost is low because no practical cost protects 1,000,000 possible codes from an offline
// search. The HMAC key does that, and the low cost keeps the unauthenticated routes cheap to serve.
const BcryptCost = 5

// AddressDigest identifies an address in storage without revealing it.
type AddressDigest string

// KeyedHasher is a Hasher whose results cannot be reproduced without the server's secret.
type KeyedHasher struct {
	addressKey []byte
	codeKey    []byte
}

// NewKeyedHasher derives one key for each purpose from secret.
func NewKeyedHasher(secret []byte) (*KeyedHasher, error) {
	addressKey, err := hkdf.Key(sha256.New, secret, nil, "rollcue address digest", sha256.Size)
	if err != nil {
		return nil, fmt.Errorf("derive address key: %w", err)
	}
	codeKey, err := hkdf.Key(sha256.New, secret, nil, "rollcue code hash", sha256.Size)
	if err != nil {
		return nil, fmt.Errorf("derive code key: %w", err)
	}
	return &KeyedHasher{addressKey: addressKey, codeKey: codeKey}, nil
}

// DigestAddress returns the hex HMAC of address.
func (h *KeyedHasher) DigestAddress(address Address) AddressDigest {
	return AddressDigest(computeHexHMAC(h.addressKey, string(address)))
}

// HashCode returns the bcrypt hash of the hex HMAC of address and code.
func (h *KeyedHasher) HashCode(address Address, code string) (string, error) {
	codeHash, err := bcrypt.GenerateFromPassword(h.digestCode(address, code), BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash code: %w", err)
	}
	return string(codeHash), nil
}

// CompareCode reports whether codeHash is a result of HashCode for address and code.
func (h *KeyedHasher) CompareCode(codeHash string, address Address, code string) bool {
	return bcrypt.CompareHashAndPassword([]byte(codeHash), h.digestCode(address, code)) == nil
}

func (h *KeyedHasher) digestCode(address Address, code string) []byte {
	return []byte(computeHexHMAC(h.codeKey, string(address)+"\n"+code))
}

func computeHexHMAC(key []byte, message string) string {
	mac := hmac.New(sha256.New, key)
	mac.Write([]byte(message))
	return hex.EncodeToString(mac.Sum(nil))
}
