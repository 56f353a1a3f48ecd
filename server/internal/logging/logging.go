// Package logging builds the server's JSON logger.
package logging

import (
	"errors"
	"io"
	"log/slog"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// The messages of this SQLSTATE class quote the rejected value.
const dataExceptionClass = "22"

// NewLogger returns a logger that removes column values from PostgreSQL errors.
func NewLogger(output io.Writer, level slog.Level) *slog.Logger {
	return slog.New(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level, ReplaceAttr: redactDatabaseError}))
}

func redactDatabaseError(_ []string, attribute slog.Attr) slog.Attr {
	if attribute.Value.Kind() != slog.KindAny {
		return attribute
	}
	err, _ := attribute.Value.Any().(error)
	databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err)
	if !isDatabaseError || !strings.HasPrefix(databaseError.Code, dataExceptionClass) {
		return attribute
	}
	return slog.String(attribute.Key, strings.ReplaceAll(err.Error(), databaseError.Message, "data exception"))
}
