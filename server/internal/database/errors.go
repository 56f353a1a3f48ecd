package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

const uniqueViolationCode = "23505"

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
var unavailableClasses = []string{"08", "53", "57"}

// IsUniqueViolation reports whether err comes from a unique constraint.
func IsUniqueViolation(err error) bool {
	databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err)
	return isDatabaseError && databaseError.Code == uniqueViolationCode
}

// IsUnavailable reports whether err comes from a lost, refused or timed out connection.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if databaseError, isDatabaseError := errors.AsType[*pgconn.PgError](err); isDatabaseError {
		return slices.Contains(unavailableClasses, databaseError.Code[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF) ||
		errors.Is(err, context.DeadlineExceeded)
}
