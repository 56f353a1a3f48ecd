// Package database opens PostgreSQL and keeps its schema up to date.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"chevet.fr/server/migrations"
)

const (
	connectTimeout           = 10 * time.Second
	maxConnectionIdleTime    = time.Minute
	migrationLockPollSeconds = 1
	migrationLockMaxAttempts = 600
)

func init() {
	// GORM's Scan records its SQL with the values inlined, whatever the logger's settings.
	logger.RecorderParamsFilter = func(_ context.Context, statement string, _ ...any) (string, []any) {
		return statement, nil
	}
}

// OpenPool returns a connection pool whose timestamps are read in UTC. It connects on first use.
func OpenPool(databaseURL string, maxConnections int) (*sql.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error quotes the URL, which may hold a password.
		return nil, errors.New("DATABASE_URL is not a valid PostgreSQL connection string")
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig, stdlib.OptionAfterConnect(registerTypes))
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)
	return pool, nil
}

func registerTypes(_ context.Context, connection *pgx.Conn) error {
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "timestamptz",
		OID:   pgtype.TimestamptzOID,
		Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
	})
	// A uuid.UUID argument becomes a string, which pgx encodes in binary only after a costly failed attempt.
	connection.TypeMap().RegisterType(&pgtype.Type{
		Name:  "uuid",
		OID:   pgtype.UUIDOID,
		Codec: &pgtype.TextFormatOnlyCodec{Codec: pgtype.UUIDCodec{}},
	})
	return nil
}

// OpenGORM connects to PostgreSQL through pool.
func OpenGORM(pool *sql.DB) (*gorm.DB, error) {
	database, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints statements with their values. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return database, nil
}

// Migrate applies the pending migrations under an advisory lock, so instances may start together.
func Migrate(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockPollSeconds, migrationLockMaxAttempts))
	if err != nil {
		return fmt.Errorf("create the migration lock: %w", err)
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("read the migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply the migrations: %w", err)
	}
	return nil
}
