package apptest

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"klasno/server/internal/api"
	"klasno/server/internal/roster"
)

const sofiaEmail = "sofia@school.example"

var initialRoster = []string{
	"email,name,role,classes,mentor_email,locale",
	"sofia@school.example,Софія Кравець,student,7-А,natalia@school.example,uk",
	"artem@school.example,Артём Соколов,student,7-Б,,ru",
	"olena@school.example,Олена Марченко,teacher,,,",
	"natalia@school.example,Наталія Коваль,mentor,,,en",
}

func startImportedSchool(t *testing.T) schoolHarness {
	h := startSchool(t)
	h.importRoster(initialRoster...)
	return h
}

// planLesson creates a lesson of Olena's for the class with that name.
func (h schoolHarness) planLesson(title, className string, delay time.Duration) api.Lesson {
	input := api.NewLesson{ID: uuid.New(), Title: title, StartsAt: startTime.Add(delay), EndsAt: startTime.Add(delay + 45*time.Minute)}
	require.NoError(h.t, h.DB.Raw("SELECT id FROM classes WHERE name = ?", className).Row().Scan(&input.ClassID))
	return decode[api.Lesson](h.startSession("olena@school.example").post("/lessons", input))
}

func buildHashRoster(t *testing.T, password string) []string {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	require.NoError(t, err)
	// PHP, which many school websites use, writes the prefix $2y$.
	return []string{"email,name,role,password_hash", sofiaEmail + ",Софія,student,$2y$" + string(hash[4:])}
}

func TestImportSendsEachNewAccountOneEmailInItsLanguage(t *testing.T) {
	h := startImportedSchool(t)
	expected := []string{
		"sofia@school.example Ласкаво просимо до Klasno", "artem@school.example Добро пожаловать в Klasno",
		"olena@school.example Ласкаво просимо до Klasno", "natalia@school.example Welcome to Klasno",
	}

	var actual []string
	for _, message := range h.listDeliveredMail() {
		actual = append(actual, message.To+" "+message.Subject)
	}

	require.ElementsMatch(t, expected, actual)
}

func TestImportedStudentSignsInThroughTheEmailedLink(t *testing.T) {
	h := startImportedSchool(t)

	h.setPassword(h.mailbox.WaitForMessage(t, sofiaEmail).Link(), chosenPassword).requireOK()

	actual := decode[api.Session](h.signInWithPassword(sofiaEmail, chosenPassword)).User
	require.Equal(t, "Софія Кравець", actual.DisplayName)
	require.Equal(t, h.startSession("natalia@school.example").ID, *actual.MentorID)
}

func TestSecondImportChangesNothingAndSendsNoMail(t *testing.T) {
	h := startImportedSchool(t)
	h.planLesson("Geometry", "7-А", 24*time.Hour)
	expectedMail, expectedRows := h.listDeliveredMail(), h.dumpDatabase()

	summary := h.importRoster(initialRoster...)

	require.Equal(t, roster.Summary{UnchangedCount: 4}, summary)
	require.Equal(t, expectedMail, h.listDeliveredMail())
	require.Equal(t, expectedRows, h.dumpDatabase())
}

func TestDryRunReportsTheImportAndChangesNothing(t *testing.T) {
	h := startSchool(t)
	expectedRows := h.dumpDatabase()

	summary, err := h.tryImport(true, initialRoster...)

	require.NoError(t, err)
	require.Equal(t, expectedRows, h.dumpDatabase())
	require.Equal(t, h.importRoster(initialRoster...), summary)
}

func TestStudentWhoChangesClassKeepsPastLessonsAndGetsTheNewClassesFutureOnes(t *testing.T) {
	h := startImportedSchool(t)
	h.planLesson("Past 7-А", "7-А", 0)
	h.planLesson("Past 7-Б", "7-Б", 0)
	h.planLesson("Future 7-А", "7-А", 48*time.Hour)
	h.planLesson("Future 7-Б", "7-Б", 48*time.Hour)
	h.clock.Advance(24 * time.Hour)

	summary := h.importRoster("email,name,role,classes", sofiaEmail+",Софія Кравець,student,7 б")

	var actual []string
	for _, lesson := range h.startSession(sofiaEmail).listSchedule() {
		actual = append(actual, lesson.Title)
	}
	require.Equal(t, []string{"Past 7-А", "Future 7-Б"}, actual)
	require.Equal(t, []roster.Update{{Email: sofiaEmail, Columns: []string{"classes"}}}, summary.Updates)
}

func TestStudentWhoChangesClassLeavesTheLiveLesson(t *testing.T) {
	h := startImportedSchool(t)
	live := h.planLesson("Geometry", "7-А", 0)
	h.startSession("olena@school.example").post("/lessons/"+live.ID.String()+"/open", nil).requireOK()
	student := h.startSession(sofiaEmail).join(live.ID)

	h.importRoster("email,name,role,classes", sofiaEmail+",Софія Кравець,student,7-Б")
	h.runJob("sweep-rooms")

	require.Equal(t, api.ExitReasonNotEnrolled, receive[api.ExitEvent](student, "room:exit").Reason)
}

func TestAbsentRowsAndColumnsChangeNothing(t *testing.T) {
	h := startImportedSchool(t)
	h.listDeliveredMail()
	expected := h.dumpDatabase()

	h.importRoster("email,name,role", sofiaEmail+",Софія Кравець,student")

	require.Equal(t, expected, h.dumpDatabase())
}

func TestEmptyCellsRemoveTheClassesAndTheMentor(t *testing.T) {
	h := startImportedSchool(t)
	h.planLesson("Geometry", "7-А", 24*time.Hour)

	h.importRoster("email,name,role,classes,mentor_email", sofiaEmail+",Софія Кравець,student,,")

	student := h.startSession(sofiaEmail)
	require.Nil(t, student.MentorID)
	require.Empty(t, student.listSchedule())
}

func TestImportKeepsTheLanguageChosenInTheApp(t *testing.T) {
	h := startImportedSchool(t)
	h.startSession(sofiaEmail).request(http.MethodPatch, "/me", api.ProfileUpdate{Locale: new(api.LocaleEn)}).requireOK()

	h.importRoster("email,name,role,locale", sofiaEmail+",Софія Мельник,student,uk")

	require.Equal(t, api.LocaleEn, h.startSession(sofiaEmail).Locale)
}

func TestImportAppliesAChangedLanguage(t *testing.T) {
	h := startImportedSchool(t)

	h.importRoster("email,name,role,locale", sofiaEmail+",Софія Кравець,student,en")

	require.Equal(t, api.LocaleEn, h.startSession(sofiaEmail).Locale)
}

func TestImportedHashKeepsTheWebsitePasswordAndSendsNoMail(t *testing.T) {
	h := startSchool(t)

	h.importRoster(buildHashRoster(t, "website password")...)

	h.signInWithPassword(sofiaEmail, "website password").requireOK()
	require.Empty(t, h.listDeliveredMail())
}

func TestChangedHashRevokesSessions(t *testing.T) {
	h := startSchool(t)
	h.importRoster(buildHashRoster(t, "old password")...)
	student := h.startSession(sofiaEmail)

	h.importRoster(buildHashRoster(t, "new password")...)

	student.get("/me").requireCode(api.ErrorCodeUnauthenticated)
}

func TestImportedHashNeverReplacesAPasswordSetThroughTheApp(t *testing.T) {
	h := startImportedSchool(t)
	h.setPassword(h.mailbox.WaitForMessage(t, sofiaEmail).Link(), chosenPassword).requireOK()

	h.importRoster(buildHashRoster(t, "website password")...)

	h.signInWithPassword(sofiaEmail, chosenPassword).requireOK()
}

func TestRosterThatConflictsWithTheSchoolImportsNothing(t *testing.T) {
	h := startImportedSchool(t)
	h.planLesson("Geometry", "7-А", 24*time.Hour)
	h.listDeliveredMail()
	expectedRows := h.dumpDatabase()

	for row, expected := range map[string]string{
		"ivan@school.example,Іван,student,,olena@school.example": "row 3, column mentor_email: olena@school.example is not a mentor",
		"ivan@school.example,Іван,student,7-A,":                  `row 3, column classes: class "7-A" is ambiguous`,
		"olena@school.example,Олена,mentor,,":                    "row 3, column role: olena@school.example has unfinished lessons",
		"natalia@school.example,Наталія,teacher,,":               "row 3, column role: natalia@school.example still mentors students (1)",
	} {
		_, err := h.tryImport(false, "email,name,role,classes,mentor_email", "valid@school.example,Valid,student,9-А,", row)

		require.ErrorContains(t, err, expected)
	}
	require.Equal(t, expectedRows, h.dumpDatabase())
}

func TestClassChangeIsAnnouncedToThoseWhoseLessonsChanged(t *testing.T) {
	h := startImportedSchool(t)
	h.planLesson("Geometry", "7-А", 24*time.Hour)
	mentor := h.startSession("natalia@school.example").connect()
	var recipients []*client
	for _, email := range []string{sofiaEmail, "artem@school.example", "olena@school.example"} {
		recipients = append(recipients, h.startSession(email).connect())
	}

	h.importRoster("email,name,role,classes", sofiaEmail+",Софія Кравець,student,7-Б", "artem@school.example,Артём Соколов,student,7-А")

	for _, recipient := range recipients {
		receive[api.Empty](recipient, "schedule:changed")
	}
	require.Empty(t, drain[api.Empty](mentor, "schedule:changed"))
}
