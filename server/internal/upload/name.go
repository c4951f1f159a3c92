package upload

import (
	"mime"
	"net/url"
	"path"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// maxNameBytes is the longest file name that Android and iOS file systems accept.
	maxNameBytes      = 255
	maxExtensionBytes = 16
	fallbackName      = "file"
	fallbackMime      = "application/octet-stream"
)

// normalizeName returns a name that is safe in a header and as one path segment on a phone.
// It keeps spaces and letters of any script, and keeps the extension when it truncates.
func normalizeName(name string) string {
	name = name[strings.LastIndexAny(name, `/\`)+1:]
	name = strings.Map(normalizeNameRune, strings.ToValidUTF8(name, ""))
	// iOS reports names in decomposed form, where "ї" is two code points.
	name = norm.NFC.String(strings.Trim(name, " ."))
	if name == "" {
		return fallbackName
	}
	if len(name) <= maxNameBytes {
		return name
	}
	extension := path.Ext(name)
	if len(extension) > maxExtensionBytes {
		extension = ""
	}
	stem := strings.ToValidUTF8(name[:maxNameBytes-len(extension)], "")
	return strings.TrimRight(stem, " .") + extension
}

func normalizeNameRune(character rune) rune {
	switch {
	case unicode.IsSpace(character):
		return ' '
	// A bidirectional override can make "fdp.apk" display as "kpa.pdf".
	case unicode.IsControl(character), unicode.Is(unicode.Bidi_Control, character):
		return -1
	default:
		return character
	}
}

// resolveMime returns the declared media type without parameters, or the type of the name's
// extension when the client declared none.
func resolveMime(declared, name string) string {
	for _, candidate := range []string{declared, mime.TypeByExtension(path.Ext(name))} {
		mediaType, _, err := mime.ParseMediaType(candidate)
		if err == nil && mediaType != fallbackMime && strings.Contains(mediaType, "/") && len(mediaType) <= maxNameBytes {
			return mediaType
		}
	}
	return fallbackMime
}

// FormatContentDisposition returns the header value that makes a client save the response as name.
func FormatContentDisposition(name string) string {
	return "attachment; filename*=UTF-8''" + strings.ReplaceAll(url.QueryEscape(name), "+", "%20")
}
