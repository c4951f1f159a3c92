// Package postgres opens and migrates the database.
package postgres

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"klasno/server/migrations"
)

const (
	connectTimeout  = 3 * time.Second
	maxConnIdleTime = 5 * time.Minute
)

// Open connects to databaseURL with at most poolSize connections. Single statements run without
// an implicit transaction, and constraint violations surface as gorm.ErrDuplicatedKey and
// gorm.ErrForeignKeyViolated.
func Open(databaseURL string, poolSize int) (*gorm.DB, error) {
	settings, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	// Without a ping, each connection that died in an outage fails one request after it.
	pool := stdlib.OpenDB(*settings, stdlib.OptionShouldPing(func(context.Context, stdlib.ShouldPingParams) bool { return true }))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxIdleTime(maxConnIdleTime)
	db, err := gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: pool}), &gorm.Config{
		SkipDefaultTransaction: true,
		TranslateError:         true,
		Logger:                 logger.Discard, // its SQL output would hold message text
	})
	if err != nil {
		return nil, fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	return db, nil
}

// Close closes every connection of db.
func Close(db *gorm.DB) {
	if pool, err := db.DB(); err == nil {
		_ = pool.Close()
	}
}

// Migrate applies the pending migrations. Concurrent callers wait for each other.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	settings.ConnectTimeout = connectTimeout
	// Compiling a query takes longer than any of ours runs.
	settings.RuntimeParams["jit"] = "off"
	return settings, nil
}
