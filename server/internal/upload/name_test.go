package upload

import (
	"mime"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

func TestNormalizeName(t *testing.T) {
	cases := map[string]struct{ input, expected string }{
		"keeps Cyrillic, spaces and an apostrophe": {"Їжак і м'яч.pdf", "Їжак і м'яч.pdf"},
		"composes a decomposed letter":             {"І\u0308жак.pdf", "Їжак.pdf"},
		"drops directories":                        {"../../notes/essay.txt", "essay.txt"},
		"drops Windows directories":                {`C:\Users\essay.txt`, "essay.txt"},
		"replaces a line break":                    {"one\ntwo.txt", "one two.txt"},
		"drops a bidirectional override":           {"photo\u202egpj.apk", "photogpj.apk"},
		"names a file that has only dots":          {"..", "file"},
		"keeps the extension of a long name":       {strings.Repeat("я", 300) + ".pdf", strings.Repeat("я", 125) + ".pdf"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, normalizeName(testCase.input))
		})
	}
}

func TestNormalizedNameIsOneShortPathSegment(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		actual := normalizeName(rapid.StringN(0, 400, -1).Draw(t, "name"))

		assert.True(t, utf8.ValidString(actual))
		assert.NotEmpty(t, strings.Trim(actual, ". "))
		assert.LessOrEqual(t, len(actual), maxNameBytes)
		assert.False(t, strings.ContainsAny(actual, "/\\\r\n\x00"))
	})
}

func TestContentDispositionParsesBackToTheName(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		expected := normalizeName(rapid.String().Draw(t, "name"))

		_, parameters, err := mime.ParseMediaType(FormatContentDisposition(expected))

		require.NoError(t, err)
		assert.Equal(t, expected, parameters["filename"])
	})
}

func TestResolveMime(t *testing.T) {
	cases := map[string]struct{ declared, name, expected string }{
		"drops parameters":                   {"text/plain; charset=utf-8", "a", "text/plain"},
		"uses the extension of a generic":    {"application/octet-stream", "a.PDF", "application/pdf"},
		"falls back when both are unhelpful": {"not a type", "a", "application/octet-stream"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, resolveMime(testCase.declared, testCase.name))
		})
	}
}
