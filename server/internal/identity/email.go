package identity

import "strings"

// NormalizeEmail returns the form in which an account's address is stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}
