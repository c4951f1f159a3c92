// Package postgrestest gives each test its own database on a real PostgreSQL server.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"klasno/server/internal/postgres"
)

const poolSize = 4

// CreateDatabase returns the URL of an empty database that is dropped after the test. It is
// created on the server at DATABASE_URL, by default localhost; that database itself is untouched.
func CreateDatabase(t testing.TB) string {
	t.Helper()
	name, err := createDatabase()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, dropDatabase(name)) })
	return getURL(name)
}

// Open returns a connection pool to a migrated database of the test's own.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return Connect(t, CreateDatabase(t))
}

// Connect migrates the database at databaseURL and returns a pool that closes after the test.
func Connect(t testing.TB, databaseURL string) *gorm.DB {
	t.Helper()
	db, err := postgres.Open(databaseURL, poolSize)
	require.NoError(t, err)
	t.Cleanup(func() { postgres.Close(db) })
	require.NoError(t, postgres.Migrate(context.Background(), db))
	return db
}

func createDatabase() (name string, err error) {
	name = "klasno_test_" + strings.ToLower(rand.Text())
	return name, execute("postgres", "CREATE DATABASE "+name, "ALTER DATABASE "+name+" SET synchronous_commit = off")
}

func dropDatabase(name string) error {
	return execute("postgres", "DROP DATABASE "+name+" WITH (FORCE)")
}

func getURL(databaseName string) string {
	address, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://127.0.0.1:5432"))
	if err != nil {
		panic("DATABASE_URL is not a URL")
	}
	address.Path = "/" + databaseName
	return address.String()
}

func execute(databaseName string, statements ...string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, getURL(databaseName))
	if err != nil {
		return err
	}
	defer func() { _ = connection.Close(ctx) }()
	for _, statement := range statements {
		if _, err := connection.Exec(ctx, statement); err != nil {
			return err
		}
	}
	return nil
}
