package roster_test

import (
	"fmt"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"klasno/server/internal/api"
	"klasno/server/internal/roster"
)

const cleanRoster = "email,name,role,classes\nmaria@school.example,Мар’яна Гайдай,student,\"7-А,Хор\"\n"

func parseText(t *testing.T, text string) roster.Roster {
	t.Helper()
	parsed, err := roster.Parse(strings.NewReader(text))
	require.NoError(t, err)
	return parsed
}

func getProblems(t *testing.T, text string) []roster.Problem {
	t.Helper()
	_, err := roster.Parse(strings.NewReader(text))
	var invalid *roster.InvalidError
	require.ErrorAs(t, err, &invalid)
	return invalid.Problems
}

func TestParseReadsTheSampleRoster(t *testing.T) {
	sample, err := os.ReadFile("../../../docs/sample-roster.csv")
	require.NoError(t, err)
	expected := roster.Entry{
		Row: 5, Email: "mariana.lukianenko@school.example", Name: "Мар’яна Лук’яненко", Role: api.RoleStudent,
		Classes: []string{"7-А", "English B1"}, MentorEmail: "natalia.koval@school.example", Locale: api.LocaleUk,
	}

	actual := parseText(t, string(sample)).Entries

	require.Len(t, actual, 6)
	assert.Equal(t, expected, actual[3])
}

func TestParseReadsAMessyRosterLikeACleanOne(t *testing.T) {
	for name, text := range map[string]string{
		"BOM":                     "\uFEFF" + cleanRoster,
		"CRLF":                    strings.ReplaceAll(cleanRoster, "\n", "\r\n"),
		"CR":                      strings.ReplaceAll(cleanRoster, "\n", "\r"),
		"semicolons":              "email;name;role;classes\nmaria@school.example;Мар’яна Гайдай;student;7-А, Хор",
		"tabs with an empty cell": "email\tnote\tname\trole\tclasses\nmaria@school.example\t\tМар’яна Гайдай\tstudent\t7-А;Хор",
		"header case and order":   " Role , CLASS,E-mail,Name\nStudent,Хор|7-А,maria@school.example,Мар’яна Гайдай",
		"extra columns":           "№,email,name,\"Date of\nbirth\",role,classes,\n1,maria@school.example,Мар’яна Гайдай,2014,student,7-А;Хор,,,",
		"empty rows":              "\n,,,\n" + strings.ReplaceAll(cleanRoster, "\n", "\n\n , ,,\n"),
		"title":                   "sep=,\nСписок учнів \"Ліцей 5\"; 2026, осінь\n\n" + cleanRoster,
		"repeated header and row": cleanRoster + cleanRoster,
		"spaces and invisibles":   "email,name,role,classes\n Maria@School.example\u200B ,Мар’яна\u00A0 Гайдай , учениця, \"7-А,,Хор, 7 а\"",
		"decomposed letters":      strings.ReplaceAll(cleanRoster, "й", "и\u0306"),
	} {
		t.Run(name, func(t *testing.T) {
			expected := parseText(t, cleanRoster).Entries

			actual := parseText(t, text).Entries

			require.Len(t, actual, 1)
			actual[0].Row = expected[0].Row
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParseReportsIgnoredColumns(t *testing.T) {
	actual := parseText(t, "email,name,role,Phone\na@school.example,A,mentor,123")

	assert.Equal(t, []string{"Phone"}, actual.IgnoredColumns)
}

func TestParseIgnoresTheClassesOfATeacher(t *testing.T) {
	actual := parseText(t, "email,name,role,classes\na@school.example,A,teacher,7-A")

	assert.Empty(t, actual.Entries[0].Classes)
}

func TestParseKeepsClassesThatDifferOnlyByADashBetweenDigits(t *testing.T) {
	actual := parseText(t, "email,name,role,classes\na@school.example,A,student,1-1;11")

	assert.Equal(t, []string{"1-1", "11"}, actual.Entries[0].Classes)
}

func TestParseReportsEveryProblemByRowAndColumn(t *testing.T) {
	text := "Title\n\nemail,name,role,locale,note\n" +
		"a@school.example,A,student,uk,\"two\nlines\"\n" +
		"not-an-address,B,student,uk\n" +
		"c@school.example,,director,de\n"
	expected := []roster.Problem{
		{Row: 5, Column: "email", Message: `"not-an-address" is not an email address`},
		{Row: 6, Column: "name", Message: "the cell is empty"},
		{Row: 6, Column: "role", Message: `"director" is not student, teacher or mentor`},
		{Row: 6, Column: "locale", Message: `"de" is not uk, ru or en`},
	}

	assert.Equal(t, expected, getProblems(t, text))
}

func TestParseNamesTheCauseOfARefusal(t *testing.T) {
	windows1251, err := charmap.Windows1251.NewEncoder().String(cleanRoster)
	require.NoError(t, err)
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.IgnoreBOM).NewEncoder().String("email,name,role")
	require.NoError(t, err)

	for name, testCase := range map[string]struct{ text, expected string }{
		"Windows-1251":       {windows1251, `not UTF-8 text; open it in the spreadsheet and save it as "CSV UTF-8"`},
		"UTF-16":             {utf16, "not UTF-8 text"},
		"empty file":         {"", "no header row found"},
		"no rows":            {"email,name,role\n", "a header and no rows"},
		"missing column":     {"email;name\na@school.example;A", "row 1: the header has no column named role"},
		"duplicate column":   {"email,name,role,E-mail\n", "row 1, column email: the header is ambiguous: columns 1 and 4"},
		"unquoted delimiter": {"email,name,role,classes\na@school.example,A,student,7-A,7-B", "row 2: the row is ambiguous"},
		"unclosed quote":     {"email,name,role\na@school.example,\"A,student\nb@school.example,B,student", "row 2: extraneous or missing \""},
		"Cyrillic in email":  {"email,name,role\nоlena@school.example,A,teacher", `non-Latin character "о"`},
		"conflicting rows":   {cleanRoster + "MARIA@school.example,Мар’яна Гайдай,student,8-А", "row 3, column classes: row 2 has the same email"},
		"lost name letters":  {"email,name,role\na@school.example,????? ??????,teacher", `column name: "????? ??????" has letters lost`},
		"lost class letter":  {"email,name,role,classes\na@school.example,A,student,7-?", `column classes: "7-?" has letters lost`},
		"failed lookup":      {"email,name,role,classes\na@school.example,A,student,#N/A", `column classes: "#N/A" is a spreadsheet's formula error`},
		"broken reference":   {"email,name,role\na@school.example,#ССЫЛКА!,teacher", `column name: "#ССЫЛКА!" is a spreadsheet's formula error`},
		"long name":          {"email,name,role\na@school.example," + strings.Repeat("я", 101) + ",teacher", "101 characters and the limit is 100"},
	} {
		t.Run(name, func(t *testing.T) {
			problems := getProblems(t, testCase.text)

			require.Len(t, problems, 1)
			assert.Contains(t, problems[0].String(), testCase.expected)
		})
	}
}

func TestParseRefusesAPlainPasswordWithoutPrintingIt(t *testing.T) {
	problems := getProblems(t, "email,name,role,password_hash\na@school.example,A,teacher,sunflower2027")

	assert.Equal(t, "password_hash", problems[0].Column)
	assert.NotContains(t, problems[0].Message, "sunflower2027")
}

func TestParseRefusesTheRowAfterTheLimit(t *testing.T) {
	var text strings.Builder
	text.WriteString("email,name,role\n")
	for index := range 50_001 {
		fmt.Fprintf(&text, "%d@school.example,A,student\n", index)
	}
	expected := []roster.Problem{{Row: 50_002, Message: "the roster has more than 50000 rows; split it"}}

	assert.Equal(t, expected, getProblems(t, text.String()))
}
