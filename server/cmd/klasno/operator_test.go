package main

import (
	"strings"
	"testing"

	"github.com/spf13/cobra"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"klasno/server/internal/postgres/postgrestest"
)

const (
	sampleRosterPath = "../../../docs/sample-roster.csv"
	teacherEmail     = "olena.marchenko@school.example"
	mentorEmail      = "natalia.koval@school.example"
	studentEmail     = "sofia.kravets@school.example"
)

// configureEmptySchool sets the environment for an empty database. Operator commands connect to
// neither the media server nor SMTP, so those addresses are placeholders.
func configureEmptySchool(t *testing.T) (databaseURL string) {
	databaseURL = postgrestest.CreateDatabase(t)
	for name, value := range map[string]string{
		"DATABASE_URL": databaseURL, "DATA_DIRECTORY": t.TempDir(), "PUBLIC_URL": "https://app.school.example",
		"TOKEN_SECRET": strings.Repeat("s", 32), "LIVEKIT_URL": "wss://media.school.example",
		"LIVEKIT_API_KEY": "key", "LIVEKIT_API_SECRET": "secret", "SMTP_URL": "smtp://mail.school.example",
		"MAIL_FROM": "no-reply@school.example", "SCHOOL_EMAIL": "office@school.example",
	} {
		t.Setenv(name, value)
	}
	return databaseURL
}

func configureSampleSchool(t *testing.T) *gorm.DB {
	db := postgrestest.Connect(t, configureEmptySchool(t))
	requireOutput(t, "roster", "import", sampleRosterPath)
	return db
}

func runOperatorCommand(t *testing.T, arguments ...string) (string, error) {
	var output strings.Builder
	root := &cobra.Command{Use: "klasno", SilenceErrors: true, SilenceUsage: true}
	root.AddCommand(newOperatorCommands()...)
	root.SetOut(&output)
	root.SetArgs(arguments)
	err := root.ExecuteContext(t.Context())
	return output.String(), err
}

func requireOutput(t *testing.T, arguments ...string) string {
	t.Helper()
	output, err := runOperatorCommand(t, arguments...)
	require.NoError(t, err)
	return output
}

func TestImportAfterADryRunStillCreatesEverything(t *testing.T) {
	configureEmptySchool(t)
	expected := "Accounts: 6 created, 0 updated, 0 unchanged, 0 not in the file\n" +
		"New classes: 7-А, English B1, 7-Б\nLesson enrollments: 0 added, 0 removed\nSet-password emails: 6\n"

	require.Equal(t, expected+"Dry run: nothing was changed or sent.\n", requireOutput(t, "roster", "import", "--dry-run", sampleRosterPath))
	require.Equal(t, expected, requireOutput(t, "roster", "import", sampleRosterPath))
}

func TestPasswordLinkIsPrintedOnTheFirstLine(t *testing.T) {
	configureSampleSchool(t)

	actual := requireOutput(t, "user", "password-link", strings.ToUpper(studentEmail))

	require.Regexp(t, `^https://app\.school\.example/password\?token=\w{26}\n`, actual)
}

func TestDeactivatingAMentorReportsTheirStudents(t *testing.T) {
	configureSampleSchool(t)

	require.Contains(t, requireOutput(t, "user", "deactivate", mentorEmail), "Students left without a mentor: 3")
}

func TestActivationUndoesDeactivation(t *testing.T) {
	configureSampleSchool(t)
	requireOutput(t, "user", "deactivate", studentEmail)
	_, err := runOperatorCommand(t, "user", "password-link", studentEmail)
	require.ErrorContains(t, err, "is deactivated")

	requireOutput(t, "user", "activate", studentEmail)

	requireOutput(t, "user", "password-link", studentEmail)
}

func TestDeletionRequestIsListedUntilItIsDismissed(t *testing.T) {
	db := configureSampleSchool(t)
	require.NoError(t, db.Exec("UPDATE users SET deletion_requested_at = '2030-01-14T07:00Z' WHERE email = ?", studentEmail).Error)
	require.Contains(t, requireOutput(t, "user", "deletion-requests"), "2030-01-14 09:00 EET  "+studentEmail+"  student  Софія Кравець")

	requireOutput(t, "user", "dismiss-deletion", studentEmail)

	require.Equal(t, "There are no deletion requests.\n", requireOutput(t, "user", "deletion-requests"))
}

func TestErasureNeedsConfirmation(t *testing.T) {
	configureSampleSchool(t)

	_, err := runOperatorCommand(t, "user", "erase", studentEmail)

	require.ErrorContains(t, err, "repeat the command with --yes")
	require.Contains(t, requireOutput(t, "user", "erase", studentEmail, "--yes"), "Erased "+studentEmail)
}

func TestFailedCommandNamesTheCauseAndPrintsNoReport(t *testing.T) {
	configureSampleSchool(t)

	for expected, arguments := range map[string][]string{
		`no account has the email "nobody@school.example"`:   {"user", "deactivate", "nobody@school.example"},
		"has role mentor; lessons need role teacher":         {"lessons", "reassign", teacherEmail, mentorEmail},
		"usage: klasno lessons reassign FROM_EMAIL TO_EMAIL": {"lessons", "reassign", teacherEmail},
		"missing.csv: no such file":                          {"roster", "import", "missing.csv"},
		`unknown command "delete"`:                           {"user", "delete", studentEmail},
	} {
		output, err := runOperatorCommand(t, arguments...)

		require.ErrorContains(t, err, expected)
		require.Empty(t, output)
	}
}

func TestErasureConfirmationCountsWhatStudentsLose(t *testing.T) {
	db := configureSampleSchool(t)
	require.NoError(t, db.Exec(`
		WITH lesson AS (
			INSERT INTO lessons (id, title, teacher_id, class_id, starts_at, ends_at, status)
			SELECT gen_random_uuid(), 'Geometry', users.id, classes.id, now() - interval '2 hours', now() - interval '1 hour', 'ended'
			FROM users, classes WHERE email = ? AND name = '7-А' RETURNING *
		), recording AS (
			INSERT INTO recordings (id, lesson_id, playback_id, status, created_at) SELECT id, id, id, 'ready', now() FROM lesson
		)
		INSERT INTO homework (id, author_id, class_id, title, body, due_at, created_at)
		SELECT id, teacher_id, class_id, title, '', now(), now() FROM lesson`, teacherEmail).Error)

	_, err := runOperatorCommand(t, "user", "erase", teacherEmail)

	require.ErrorContains(t, err, "with their chat and boards: 1\nRecordings deleted: 1\nHomework that only mentors can grade")
}
