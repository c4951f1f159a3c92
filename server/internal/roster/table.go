package roster

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"
)

const (
	maxFileBytes  = 32 << 20
	maxRowCount   = 50_000
	maxTitleLines = 100
	saveAsAdvice  = `open it in the spreadsheet and save it as "CSV UTF-8"`
)

const (
	columnEmail        = "email"
	columnName         = "name"
	columnRole         = "role"
	columnClasses      = "classes"
	columnMentorEmail  = "mentor_email"
	columnLocale       = "locale"
	columnPasswordHash = "password_hash"
)

var (
	delimiters      = []rune{',', ';', '\t', '|'}
	requiredColumns = []string{columnEmail, columnName, columnRole}
	// columnsByKey is keyed by the lower-cased letters and digits of a header cell.
	columnsByKey = map[string]string{
		"email":        columnEmail,
		"name":         columnName,
		"role":         columnRole,
		"classes":      columnClasses,
		"class":        columnClasses,
		"mentoremail":  columnMentorEmail,
		"locale":       columnLocale,
		"passwordhash": columnPasswordHash,
	}
	lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// table is the non-empty rows below a CSV file's header.
type table struct {
	columnIndexes  map[string]int
	ignoredColumns []string
	rows           []tableRow
}

type tableRow struct {
	number int
	cells  []string
}

// getCell returns the empty string for an absent column, and for a row that ends before it.
func (t table) getCell(row tableRow, column string) string {
	if index, ok := t.columnIndexes[column]; ok && index < len(row.cells) {
		return row.cells[index]
	}
	return ""
}

// header is the first line that names the required columns.
type header struct {
	cells     []string
	delimiter rune
	rowNumber int
	// text is the file from the start of the header.
	text string
}

func readTable(reader io.Reader, problems *problemList) (table, error) {
	text, err := readText(reader)
	if err != nil {
		return table{}, err
	}
	header, err := findHeader(text)
	if err != nil {
		return table{}, err
	}
	result := table{columnIndexes: map[string]int{}}
	for index, cell := range header.cells {
		column := identifyColumn(cell)
		if firstIndex, isDuplicate := result.columnIndexes[column]; isDuplicate {
			return table{}, newInvalidError(header.rowNumber, column,
				"the header is ambiguous: columns %d and %d have this name; delete or rename one", firstIndex+1, index+1)
		}
		if column != "" {
			result.columnIndexes[column] = index
		} else if name := cleanText(cell); name != "" {
			result.ignoredColumns = append(result.ignoredColumns, name)
		}
	}
	result.rows, err = readRows(header, problems)
	return result, err
}

func readText(reader io.Reader) (string, error) {
	data, err := io.ReadAll(io.LimitReader(reader, maxFileBytes+1))
	if err != nil {
		return "", fmt.Errorf("read roster: %w", err)
	}
	if len(data) > maxFileBytes {
		return "", newInvalidError(0, "", "the file is larger than %d MiB; split it", maxFileBytes>>20)
	}
	// NUL is valid UTF-8, but only UTF-16 and binary files contain it.
	if !utf8.Valid(data) || slices.Contains(data, 0) {
		return "", newInvalidError(0, "", "the file is not UTF-8 text; %s", saveAsAdvice)
	}
	return lineEndReplacer.Replace(strings.TrimPrefix(string(data), "\uFEFF")), nil
}

func findHeader(text string) (header, error) {
	var closestMatch error
	fewestMissing := len(requiredColumns)
	for rowNumber := 1; text != "" && rowNumber <= maxTitleLines; rowNumber++ {
		for _, delimiter := range delimiters {
			// A line that is not valid CSV with this delimiter is a title, or uses another delimiter.
			cells, _ := newCSVReader(text, delimiter).Read()
			missing := listMissingColumns(cells)
			if len(missing) == 0 {
				return header{cells: cells, delimiter: delimiter, rowNumber: rowNumber, text: text}, nil
			}
			if len(missing) < fewestMissing {
				fewestMissing = len(missing)
				closestMatch = newInvalidError(rowNumber, "",
					"the header has no column named %s; add or rename it", strings.Join(missing, " or "))
			}
		}
		_, text, _ = strings.Cut(text, "\n")
	}
	if closestMatch != nil {
		return header{}, closestMatch
	}
	return header{}, newInvalidError(0, "",
		"no header row found; add one with the columns email, name and role, separated by commas, semicolons or tabs")
}

func readRows(header header, problems *problemList) ([]tableRow, error) {
	var rows []tableRow
	reader := newCSVReader(header.text, header.delimiter)
	// rowOffset converts the reader's line numbers to row numbers; a cell may span several lines.
	rowOffset := header.rowNumber - 1
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return nil, newInvalidError(rowOffset+parseError.StartLine, "", "%v; %s", parseError.Err, saveAsAdvice)
		}
		line, _ := reader.FieldPos(0)
		row := tableRow{number: rowOffset + line, cells: cells}
		for _, cell := range cells {
			rowOffset -= strings.Count(cell, "\n")
		}

		switch {
		case !hasText(cells), slices.Equal(cells, header.cells):
			// An empty row, or the header, which concatenated lists repeat.
		case len(rows) == maxRowCount:
			return nil, newInvalidError(row.number, "", "the roster has more than %d rows; split it", maxRowCount)
		case len(cells) > len(header.cells) && hasText(cells[len(header.cells):]):
			problems.add(row.number, "", "the row is ambiguous: it has %d cells and the header has %d; "+
				"put a cell that contains %q in double quotes", len(cells), len(header.cells), header.delimiter)
		default:
			rows = append(rows, row)
		}
	}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	// With tabs, TrimLeadingSpace would skip empty cells.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

// identifyColumn returns the column that a header cell names, or the empty string.
func identifyColumn(cell string) string {
	return columnsByKey[strings.Map(func(character rune) rune {
		if unicode.IsLetter(character) || unicode.IsDigit(character) {
			return unicode.ToLower(character)
		}
		return -1
	}, cell)]
}

func listMissingColumns(cells []string) []string {
	return slices.DeleteFunc(slices.Clone(requiredColumns), func(column string) bool {
		return slices.ContainsFunc(cells, func(cell string) bool { return identifyColumn(cell) == column })
	})
}

func hasText(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return cleanText(cell) != "" })
}
