package roster

import (
	"strings"
	"unicode"
)

var cyrillicToLatinHomoglyphs = strings.NewReplacer(
	"А", "A", "В", "B", "С", "C", "Е", "E", "Н", "H", "І", "I", "К", "K",
	"М", "M", "О", "O", "Р", "P", "Т", "T", "Х", "X",
)

// getClassKey returns the identity of a class name. Case, spaces and dashes are ignored, so "7-A"
// and "7 a" are one class, except between digits, so "1-1" and "11" are two.
func getClassKey(name string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.Is(unicode.Pd, character) }
	isDigit := func(character byte) bool { return '0' <= character && character <= '9' }
	var key []byte
	for part := range strings.FieldsFuncSeq(strings.ToUpper(name), isSeparator) {
		if len(key) > 0 && isDigit(key[len(key)-1]) && isDigit(part[0]) {
			key = append(key, '-')
		}
		key = append(key, part...)
	}
	return string(key)
}

func isSameClass(a, b string) bool {
	return getClassKey(a) == getClassKey(b)
}

// getSimilarityKey is equal for names that differ only in quotation marks, or in Latin and Cyrillic
// letters that look the same.
func getSimilarityKey(name string) string {
	unquotedName := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Quotation_Mark, character) {
			return -1
		}
		return character
	}, name)
	return cyrillicToLatinHomoglyphs.Replace(getClassKey(unquotedName))
}
