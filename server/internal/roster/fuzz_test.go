package roster_test

import (
	"encoding/csv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"klasno/server/internal/roster"
)

// FuzzParse checks that any input is refused with problems, or gives entries that survive a round
// trip through a clean file unchanged.
func FuzzParse(f *testing.F) {
	f.Add(cleanRoster)
	f.Add("\uFEFFTitle\r\nRole;E-mail;Name;Mentor email;Locale\r\nучень;a@b.c;\"A \"\"B\"\"\";m@b.c;uk-UA\r\n;;;;\r\n")
	f.Add("email\tname\trole\tpassword_hash\na@b.c\tA\tmentor\t$2y$10$" + strings.Repeat("a", 53))
	f.Add("email,name,role\n\"")

	f.Fuzz(func(t *testing.T, text string) {
		parsed, err := roster.Parse(strings.NewReader(text))
		if err != nil {
			var invalid *roster.InvalidError
			require.ErrorAs(t, err, &invalid)
			require.NotEmpty(t, invalid.Problems)
			return
		}

		records := [][]string{{"email", "name", "role", "classes", "mentor_email", "locale", "password_hash"}}
		for index, entry := range parsed.Entries {
			parsed.Entries[index].Row = index + 2
			records = append(records, []string{
				entry.Email, entry.Name, string(entry.Role), strings.Join(entry.Classes, ","),
				entry.MentorEmail, string(entry.Locale), entry.PasswordHash,
			})
		}
		var cleanText strings.Builder
		require.NoError(t, csv.NewWriter(&cleanText).WriteAll(records))
		require.Equal(t, parsed.Entries, parseText(t, cleanText.String()).Entries)
	})
}
