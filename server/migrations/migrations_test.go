package migrations_test

import (
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"klasno/server/internal/postgres"
	"klasno/server/internal/postgres/postgrestest"
	"klasno/server/migrations"
)

// Both students attended two recorded lessons of 7-A. "moved" has since changed to 7-B.
const insertVersion10Rows = `
	INSERT INTO users (id, email, display_name, role, locale)
		SELECT md5(name)::uuid, name, name, role, 'uk'
		FROM (VALUES ('teacher', 'teacher'), ('stayed', 'student'), ('moved', 'student')) AS people (name, role);
	INSERT INTO classes (id, name) SELECT md5(name)::uuid, name FROM unnest(ARRAY['7-A', '7-B']) AS name;
	INSERT INTO class_members (class_id, user_id)
		VALUES (md5('7-A')::uuid, md5('stayed')::uuid), (md5('7-B')::uuid, md5('moved')::uuid);
	INSERT INTO lessons (id, title, teacher_id, class_id, starts_at, ends_at, status)
		SELECT md5(title)::uuid, title, md5('teacher')::uuid, md5(class_name)::uuid, now(), now() + interval '1 hour', 'ended'
		FROM (VALUES ('Algebra', '7-A'), ('Biology', '7-A'), ('Chemistry', '7-B')) AS timetable (title, class_name);
	INSERT INTO enrollments (lesson_id, user_id)
		SELECT lessons.id, users.id FROM lessons, users WHERE class_id = md5('7-A')::uuid AND role = 'student';
	INSERT INTO recordings (id, lesson_id, playback_id, status, duration_ms, created_at)
		SELECT gen_random_uuid(), id, gen_random_uuid(), 'ready', 1000, starts_at FROM lessons`

func openVersion10Database(t *testing.T) *gorm.DB {
	db, err := postgres.Open(postgrestest.CreateDatabase(t), 2)
	require.NoError(t, err)
	t.Cleanup(func() { postgres.Close(db) })
	pool, err := db.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 10)
	require.NoError(t, err)
	require.NoError(t, db.Exec(insertVersion10Rows).Error)
	return db
}

func queryStrings(t *testing.T, db *gorm.DB, query string) (values []string) {
	require.NoError(t, db.Raw(query).Scan(&values).Error)
	return values
}

func TestUpgradeFromVersion10KeepsEveryRecording(t *testing.T) {
	const selectRows = "SELECT (to_jsonb(recordings) - 'class_id')::text FROM recordings ORDER BY id"
	db := openVersion10Database(t)
	expected := queryStrings(t, db, selectRows)
	require.Len(t, expected, 3)

	require.NoError(t, postgres.Migrate(t.Context(), db))

	assert.Equal(t, expected, queryStrings(t, db, selectRows))
}

func TestUpgradeFromVersion10GivesEachRecordingTheClassOfItsLesson(t *testing.T) {
	db := openVersion10Database(t)

	require.NoError(t, postgres.Migrate(t.Context(), db))

	assert.Equal(t, []string{"Algebra 7-A", "Biology 7-A", "Chemistry 7-B"}, queryStrings(t, db, `
		SELECT title || ' ' || name FROM recordings
		JOIN lessons ON lessons.id = lesson_id JOIN classes ON classes.id = recordings.class_id ORDER BY title`))
}

func TestUpgradeFromVersion10DerivesFormerClassesFromEnrollments(t *testing.T) {
	db := openVersion10Database(t)

	require.NoError(t, postgres.Migrate(t.Context(), db))

	assert.Equal(t, []string{"moved 7-A"}, queryStrings(t, db, `
		SELECT display_name || ' ' || name FROM former_class_members
		JOIN users ON users.id = user_id JOIN classes ON classes.id = class_id`))
}
