package postgres

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	instanceLockKey      = 0x6b6c61736e6f // "klasno"
	lockCheckInterval    = 2 * time.Second
	lockNotAvailableCode = "55P03"
)

// ErrAnotherInstance means that another server process holds the lock.
var ErrAnotherInstance = errors.New("another klasno server is using the database at DATABASE_URL; only one may run")

// InstanceLock is an advisory lock that keeps a second server off the database. Room locks and
// connections live in one process, so two servers would corrupt a room.
type InstanceLock struct {
	settings   *pgx.ConnConfig
	connection *pgx.Conn
}

// AcquireInstanceLock takes the lock or returns ErrAnotherInstance.
func AcquireInstanceLock(ctx context.Context, databaseURL string) (*InstanceLock, error) {
	settings, err := parseURL(databaseURL)
	if err != nil {
		return nil, err
	}
	settings.RuntimeParams["application_name"] = "klasno-" + uuid.NewString()
	lock := &InstanceLock{settings: settings}
	if err := lock.acquire(ctx); err != nil {
		return nil, err
	}
	return lock, nil
}

// Hold retakes the lock after a database outage, until ctx ends. It returns ErrAnotherInstance if
// another server took the lock in the meantime.
func (l *InstanceLock) Hold(ctx context.Context) error {
	ticker := time.NewTicker(lockCheckInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		}
		if err := l.renew(context.WithoutCancel(ctx)); errors.Is(err, ErrAnotherInstance) {
			return err
		} else if err != nil {
			slog.WarnContext(ctx, "instance lock renewal failed", "error", err)
		}
	}
}

// Release drops the lock.
func (l *InstanceLock) Release() { _ = l.connection.Close(context.Background()) }

func (l *InstanceLock) renew(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, 3*connectTimeout)
	defer cancel()
	if l.connection.Ping(ctx) == nil {
		return nil
	}
	l.Release()
	return l.acquire(ctx)
}

func (l *InstanceLock) acquire(ctx context.Context) error {
	connection, err := pgx.ConnectConfig(ctx, l.settings)
	if err != nil {
		return fmt.Errorf("connect to DATABASE_URL: %w", err)
	}
	// After a network fault, this process's previous backend may still hold the lock.
	_, err = connection.Exec(ctx, fmt.Sprintf(`
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE application_name = current_setting('application_name') AND pid <> pg_backend_pid();
		SET lock_timeout = '2s';
		SELECT pg_advisory_lock(%d)`, instanceLockKey))
	if err != nil {
		_ = connection.Close(ctx)
		if failure, isFailure := errors.AsType[*pgconn.PgError](err); isFailure && failure.Code == lockNotAvailableCode {
			return ErrAnotherInstance
		}
		return fmt.Errorf("acquire instance lock: %w", err)
	}
	l.connection = connection
	return nil
}
