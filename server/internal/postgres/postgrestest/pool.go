package postgrestest

import (
	"errors"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
)

// The deletes share one statement, so foreign keys are checked only after all of them.
const deleteAllRows = `DO $$ BEGIN EXECUTE (
	SELECT coalesce('WITH ' || string_agg(format('%I AS (DELETE FROM public.%I)', 'deleted_' || tablename, tablename), ', '), '') || ' SELECT'
	FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'
); END $$`

// Pool reuses databases between the tests of a large package, because creating and dropping one
// takes longer than most tests. The zero value is ready to use.
type Pool struct {
	mutex     sync.Mutex
	idleNames []string
}

// Acquire returns the URL of a database without rows that no other test uses until this one ends.
// It may already be migrated, so the test must not alter its schema.
func (p *Pool) Acquire(t testing.TB) string {
	t.Helper()
	name, err := p.takeDatabase()
	require.NoError(t, err)
	t.Cleanup(func() {
		require.NoError(t, execute(name, deleteAllRows))
		p.mutex.Lock()
		defer p.mutex.Unlock()
		p.idleNames = append(p.idleNames, name)
	})
	return getURL(name)
}

// Close drops the databases. Call it after every test has ended.
func (p *Pool) Close() error {
	var failures []error
	for _, name := range p.idleNames {
		failures = append(failures, dropDatabase(name))
	}
	return errors.Join(failures...)
}

func (p *Pool) takeDatabase() (string, error) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.idleNames) == 0 {
		return createDatabase()
	}
	name := p.idleNames[0]
	p.idleNames = p.idleNames[1:]
	return name, nil
}
