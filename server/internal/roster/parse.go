// Package roster reads a school's CSV list of people and applies it to accounts, classes and enrollments.
package roster

import (
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"

	"klasno/server/internal/api"
	"klasno/server/internal/mail"
)

const (
	maxNameLength      = 100
	maxClassNameLength = 60
	classSeparators    = ",;|\n"
	// Excel's plain "CSV" format writes "?" for each letter that the system's code page lacks. The
	// result is valid UTF-8, in which the classes 7-А and 7-Б are both "7-?".
	replacementCharacters = "?\uFFFD"
)

var (
	rolesByName = map[string]api.Role{
		"student": api.RoleStudent, "учень": api.RoleStudent, "учениця": api.RoleStudent,
		"ученик": api.RoleStudent, "ученица": api.RoleStudent,
		"teacher": api.RoleTeacher, "вчитель": api.RoleTeacher, "вчителька": api.RoleTeacher,
		"учитель": api.RoleTeacher, "учителька": api.RoleTeacher, "учительница": api.RoleTeacher,
		"mentor": api.RoleMentor, "ментор": api.RoleMentor, "менторка": api.RoleMentor,
	}
	localesByName = map[string]api.Locale{
		"uk": api.LocaleUk, "ua": api.LocaleUk, "українська": api.LocaleUk,
		"ru": api.LocaleRu, "русский": api.LocaleRu,
		"en": api.LocaleEn, "english": api.LocaleEn,
	}
	// A cost above 15 would take seconds of CPU for each sign-in attempt.
	bcryptHashPattern = regexp.MustCompile(`^\$2[aby]\$(0[4-9]|1[0-5])\$[./A-Za-z0-9]{53}$`)
	// Matches #N/A, #REF!, #DIV/0! and their translations, such as #Н/Д and #ССЫЛКА!.
	formulaErrorPattern = regexp.MustCompile(`^#(N/A|Н/Д|[\p{Lu}/0]+!)$`)
)

// Roster is a parsed file, with one entry per email address.
type Roster struct {
	Entries []Entry
	// HasClasses and HasMentors report whether those columns exist. An absent column changes
	// nothing, while an empty cell means "none".
	HasClasses     bool
	HasMentors     bool
	IgnoredColumns []string
}

// Entry is one person. Classes and MentorEmail are set for students only.
type Entry struct {
	Row          int
	Email        string
	Name         string
	Role         api.Role
	Classes      []string // sorted
	MentorEmail  string
	Locale       api.Locale // empty when not given
	PasswordHash string
}

// Parse reads a roster in CSV. A file that it refuses gives an *InvalidError.
func Parse(reader io.Reader) (Roster, error) {
	var problems problemList
	table, err := readTable(reader, &problems)
	if err != nil {
		return Roster{}, err
	}
	result := Roster{IgnoredColumns: table.ignoredColumns}
	_, result.HasClasses = table.columnIndexes[columnClasses]
	_, result.HasMentors = table.columnIndexes[columnMentorEmail]

	entryIndexes := make(map[string]int, len(table.rows))
	for _, row := range table.rows {
		problemCount := len(problems)
		entry := parseEntry(table, row, &problems)
		if len(problems) > problemCount {
			continue
		}
		index, isDuplicate := entryIndexes[entry.Email]
		if !isDuplicate {
			entryIndexes[entry.Email] = len(result.Entries)
			result.Entries = append(result.Entries, entry)
		} else if column := findConflict(result.Entries[index], entry); column != "" {
			problems.add(row.number, column, "row %d has the same email, %s, with another value; keep one row per person",
				result.Entries[index].Row, entry.Email)
		}
	}
	if len(result.Entries) == 0 && len(problems) == 0 {
		problems.add(0, "", "the file has a header and no rows")
	}
	if err := problems.toError(); err != nil {
		return Roster{}, err
	}
	return result, nil
}

// rowParser converts the cells of one row and records their problems.
type rowParser struct {
	table    table
	row      tableRow
	problems *problemList
}

func parseEntry(table table, row tableRow, problems *problemList) Entry {
	parser := rowParser{table: table, row: row, problems: problems}
	for _, column := range requiredColumns {
		if parser.getText(column) == "" {
			problems.add(row.number, column, "the cell is empty")
		}
	}
	entry := Entry{
		Row:          row.number,
		Email:        parser.parseEmail(columnEmail),
		Name:         parser.checkName(columnName, parser.getText(columnName), maxNameLength),
		Role:         parser.parseRole(),
		Locale:       parser.parseLocale(),
		PasswordHash: parser.parsePasswordHash(),
	}
	if entry.Role == api.RoleStudent {
		entry.Classes = parser.parseClasses()
		entry.MentorEmail = parser.parseEmail(columnMentorEmail)
	}
	return entry
}

func (p rowParser) getText(column string) string {
	return cleanText(p.table.getCell(p.row, column))
}

func (p rowParser) parseEmail(column string) string {
	text := p.getText(column)
	if text == "" {
		return ""
	}
	address, ok := mail.NormalizeAddress(text)
	if !ok {
		p.problems.add(p.row.number, column, "%.80q is not an email address", text)
	} else if index := strings.IndexFunc(address, func(character rune) bool { return character > unicode.MaxASCII }); index >= 0 {
		p.problems.add(p.row.number, column, "%.80q has the non-Latin character %.1q; retype it", text, address[index:])
	}
	return address
}

func (p rowParser) checkName(column, name string, maxLength int) string {
	if length := utf8.RuneCountInString(name); length > maxLength {
		p.problems.add(p.row.number, column, "the name has %d characters and the limit is %d", length, maxLength)
	} else if strings.ContainsAny(name, replacementCharacters) {
		p.problems.add(p.row.number, column,
			`%q has letters lost in an encoding conversion; retype it, or save the original as "CSV UTF-8"`, name)
	} else if formulaErrorPattern.MatchString(name) {
		p.problems.add(p.row.number, column, "%q is a spreadsheet's formula error; correct the cell", name)
	}
	return name
}

func (p rowParser) parseRole() api.Role {
	text := p.getText(columnRole)
	role, ok := rolesByName[strings.ToLower(text)]
	if !ok && text != "" {
		p.problems.add(p.row.number, columnRole, "%.80q is not student, teacher or mentor", text)
	}
	return role
}

func (p rowParser) parseLocale() api.Locale {
	text := p.getText(columnLocale)
	language, _, _ := strings.Cut(strings.ReplaceAll(text, "_", "-"), "-")
	locale, ok := localesByName[strings.ToLower(language)]
	if !ok && text != "" {
		p.problems.add(p.row.number, columnLocale, "%.80q is not uk, ru or en", text)
	}
	return locale
}

// parsePasswordHash keeps the value out of its message, because it may be a plain password.
func (p rowParser) parsePasswordHash() string {
	text := p.getText(columnPasswordHash)
	if text != "" && !bcryptHashPattern.MatchString(text) {
		p.problems.add(p.row.number, columnPasswordHash,
			"the value is not a bcrypt hash ($2a$, $2b$ or $2y$, cost 4 to 15); empty the cell to send a set-password email")
	}
	return text
}

func (p rowParser) parseClasses() []string {
	var names []string
	isSeparator := func(character rune) bool { return strings.ContainsRune(classSeparators, character) }
	for part := range strings.FieldsFuncSeq(p.table.getCell(p.row, columnClasses), isSeparator) {
		// A cell with only a dash means no class.
		if name := cleanText(part); getClassKey(name) != "" {
			names = append(names, p.checkName(columnClasses, name, maxClassNameLength))
		}
	}
	slices.SortStableFunc(names, func(a, b string) int { return strings.Compare(getClassKey(a), getClassKey(b)) })
	return slices.CompactFunc(names, isSameClass)
}

// findConflict returns the first column in which two rows for one email differ, or the empty string.
func findConflict(first, second Entry) string {
	switch {
	case first.Name != second.Name:
		return columnName
	case first.Role != second.Role:
		return columnRole
	case !slices.EqualFunc(first.Classes, second.Classes, isSameClass):
		return columnClasses
	case first.MentorEmail != second.MentorEmail:
		return columnMentorEmail
	case first.Locale != second.Locale:
		return columnLocale
	case first.PasswordHash != second.PasswordHash:
		return columnPasswordHash
	default:
		return ""
	}
}

// cleanText removes invisible characters, composes accents and collapses white space.
func cleanText(text string) string {
	visibleText := strings.Map(func(character rune) rune {
		if !unicode.IsSpace(character) && unicode.In(character, unicode.Cc, unicode.Cf) {
			return -1
		}
		return character
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}
