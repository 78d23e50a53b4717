// Package postgres implements auth.Store on PostgreSQL.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"golang.org/x/sync/singleflight"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"rollcue/server/migrations"
)

const (
	maxConnections        = 10
	maxConnectionLifetime = 30 * time.Minute
	connectTimeout        = 10 * time.Second
	pingTimeout           = 5 * time.Second

	migrationLockRetrySeconds = 1
	migrationLockMaxRetries   = 300
)

// Store is a connection pool with the server's queries. It is safe for concurrent use.
type Store struct {
	db        *gorm.DB
	pool      *sql.DB
	pingGroup singleflight.Group
}

// Open connects to databaseURL and applies the pending migrations.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	db, err := gorm.Open(gormpostgres.Open(databaseURL), &gorm.Config{
		Logger:                 logger.Discard, // GORM's logger prints query values.
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true, // The automatic ping has no timeout.
	})
	if err != nil {
		return nil, fmt.Errorf("configure connection: %w", err)
	}
	pool, err := db.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)

	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	if err := pool.PingContext(connectCtx); err != nil {
		return nil, errors.Join(fmt.Errorf("connect: %w", err), pool.Close())
	}
	if err := applyMigrations(ctx, pool); err != nil {
		return nil, errors.Join(fmt.Errorf("apply migrations: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool}, nil
}

// Ping checks that the database answers. Concurrent calls share one round trip, so the
// unlimited health route occupies at most one connection.
func (s *Store) Ping(ctx context.Context) error {
	_, err, _ := s.pingGroup.Do("ping", func() (any, error) {
		pingCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), pingTimeout)
		defer cancel()
		return nil, s.pool.PingContext(pingCtx)
	})
	return redactError("ping", err)
}

// Close closes all connections.
func (s *Store) Close() error {
	return s.pool.Close()
}

// applyMigrations holds an advisory lock, so that several instances can start at once.
func applyMigrations(ctx context.Context, pool *sql.DB) error {
	locker, err := lock.NewPostgresSessionLocker(
		lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockMaxRetries))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}
