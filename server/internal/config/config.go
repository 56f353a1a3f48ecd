// Package config reads the server's settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretBytes              = 32
	minSecretDistinctCharacters = 10
)

// Environment maps variable names to their values.
type Environment = map[string]string

// Config holds the settings that every area shares. An area reads its own with Parse.
type Config struct {
	ListenAddress          string        `env:"LISTEN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress         string        `env:"METRICS_ADDRESS"`
	TrustedProxies         []string      `env:"TRUSTED_PROXIES"`
	ShutdownDelay          time.Duration `env:"SHUTDOWN_DELAY" envDefault:"0s"`
	LogLevel               slog.Level    `env:"LOG_LEVEL" envDefault:"info"`
	DatabaseURL            string        `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int           `env:"DATABASE_MAX_CONNECTIONS" envDefault:"16"`
	RedisURL               string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string        `env:"REDIS_NAMESPACE" envDefault:"chevet"`
	JWTSecret              string        `env:"JWT_SECRET,notEmpty"`
}

// Parse fills a struct of settings from its env tags.
func Parse[Settings any](environment Environment) (Settings, error) {
	return env.ParseAsWithOptions[Settings](env.Options{Environment: environment})
}

// Load reads and checks the shared settings.
func Load(environment Environment) (Config, error) {
	config, err := Parse[Config](environment)
	if err != nil {
		return Config{}, err
	}
	if config.DatabaseMaxConnections < 2 {
		return Config{}, fmt.Errorf("DATABASE_MAX_CONNECTIONS is %d, expected 2 or more", config.DatabaseMaxConnections)
	}
	if err := validateSecret(config.JWTSecret); err != nil {
		return Config{}, fmt.Errorf("JWT_SECRET is weak: %w; generate one with `openssl rand -base64 48`", err)
	}
	return config, nil
}

func validateSecret(secret string) error {
	if len(secret) < minSecretBytes {
		return fmt.Errorf("it has %d bytes, expected %d or more", len(secret), minSecretBytes)
	}
	characters := map[rune]bool{}
	for _, character := range secret {
		characters[character] = true
	}
	if len(characters) < minSecretDistinctCharacters {
		return errors.New("it repeats a few characters")
	}
	return nil
}
