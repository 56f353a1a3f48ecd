// Package passwords validates, hashes and compares passwords.
package passwords

import (
	"crypto/rand"
	"fmt"
	"net/http"
	"sync"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"chevet.fr/server/internal/apierror"
)

const (
	minCharacters = 10
	// bcrypt ignores the bytes after the 72nd.
	maxBytes = 72
)

var getDummyHash = sync.OnceValues(func() (string, error) { return Hash(rand.Text()) })

// Validate checks a new password, and names field in its error.
func Validate(field, password string) error {
	if utf8.RuneCountInString(password) < minCharacters {
		message := fmt.Sprintf("%s must have %d characters or more", field, minCharacters)
		return apierror.New(http.StatusBadRequest, "password_too_short", message).WithField(field)
	}
	if len(password) > maxBytes {
		message := fmt.Sprintf("%s must have %d bytes or fewer", field, maxBytes)
		return apierror.New(http.StatusBadRequest, "password_too_long", message).WithField(field)
	}
	return nil
}

// Hash returns the bcrypt hash of password.
func Hash(password string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.DefaultCost)
	if err != nil {
		return "", fmt.Errorf("hash the password: %w", err)
	}
	return string(hash), nil
}

// Matches reports whether password has this hash. An empty hash stands for an
// unknown account, and takes as long to refuse as a wrong password.
func Matches(hash, password string) bool {
	isKnownAccount := hash != ""
	if !isKnownAccount {
		hash, _ = getDummyHash()
	}
	err := bcrypt.CompareHashAndPassword([]byte(hash), []byte(password))
	return err == nil && isKnownAccount && len(password) <= maxBytes
}
