package config_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"chevet.fr/server/internal/config"
)

func loadWithSecret(secret string) error {
	_, err := config.Load(config.Environment{"DATABASE_URL": "postgres:///chevet", "REDIS_URL": "redis://", "JWT_SECRET": secret})
	return err
}

func TestLoad(t *testing.T) {
	t.Run("accepts a random secret", func(t *testing.T) {
		assert.NoError(t, loadWithSecret("q7Zp1vX9cL3mB8nT5rW2yH6kD4fJ0sGa"))
	})

	t.Run("names a missing secret", func(t *testing.T) {
		assert.ErrorContains(t, loadWithSecret(""), `"JWT_SECRET" should not be empty`)
	})

	t.Run("refuses a short secret without quoting it", func(t *testing.T) {
		expected := "JWT_SECRET is weak: it has 8 bytes, expected 32 or more; generate one with `openssl rand -base64 48`"

		assert.EqualError(t, loadWithSecret("changeme"), expected)
	})

	t.Run("refuses a long secret made of a repeated word", func(t *testing.T) {
		assert.ErrorContains(t, loadWithSecret(strings.Repeat("secret", 8)), "JWT_SECRET is weak")
	})
}
