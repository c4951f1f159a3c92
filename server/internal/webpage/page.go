// Package webpage renders the server's web pages in one layout, with no scripts or outside resources.
package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"
	"strings"

	"klasno/server/internal/api"
	"klasno/server/internal/i18n"
)

const (
	languageParameter     = "lang"
	maxInitialCount       = 2
	contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; " +
		"form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
)

//go:embed layout.html icons.html styles.css
var templateFiles embed.FS

var layout = template.Must(template.ParseFS(templateFiles, "layout.html", "icons.html", "styles.css"))

// Icon selects the picture above a page's heading.
type Icon string

// The icons that icons.html draws.
const (
	IconLink  Icon = "link"
	IconKey   Icon = "key"
	IconCheck Icon = "check"
	IconAlert Icon = "alert"
)

// Page is the content of one page. Every string is plain text; the layout escapes it.
type Page struct {
	Locale api.Locale
	// IsLocaleFixed hides the language switcher.
	IsLocaleFixed bool
	Icon          Icon
	// AvatarName, when set, shows that name's initials instead of Icon.
	AvatarName string
	Heading    string
	Chip       string
	Paragraphs []string
	Form       *Form
	Links      []Link
	Note       string
}

// Link is a button that opens a URL. The URL may have any scheme, so it must not come from a user.
type Link struct {
	Label   string
	URL     string
	Primary bool
}

// Href returns the URL exempted from html/template's scheme filter, which rejects the app's scheme.
func (l Link) Href() template.URL {
	return template.URL(l.URL)
}

// Form posts its fields to the page's own URL.
type Form struct {
	// Username tells a password manager which account the form is for.
	Username    string
	Fields      []Field
	SubmitLabel string
}

// Field is one required input of a Form. Its value is never rendered.
type Field struct {
	Name         string
	Type         string
	Autocomplete string
	Label        string
	Hint         string
	Error        string
}

type languageOption struct {
	Locale api.Locale
	Name   string
	URL    string
}

type layoutData struct {
	Page
	Initials      string
	LanguageLabel string
	Languages     []languageOption
}

var (
	languageLabel = i18n.Text{UK: "Мова", RU: "Язык", EN: "Language"}
	languageName  = i18n.Text{UK: "Українська", RU: "Русский", EN: "English"}
)

// SelectLocale returns the language switcher's choice, else defaultLocale, else the browser's language.
func SelectLocale(request *http.Request, defaultLocale api.Locale) api.Locale {
	if selected := api.Locale(request.URL.Query().Get(languageParameter)); selected.Valid() {
		return selected
	}
	if defaultLocale.Valid() {
		return defaultLocale
	}
	return i18n.MatchLocale(request.Header.Get("Accept-Language"))
}

// Render writes page as the response. Page URLs hold tokens, so it forbids caching and outside referrers.
func Render(writer http.ResponseWriter, request *http.Request, statusCode int, page Page) error {
	var body bytes.Buffer
	err := layout.Execute(&body, layoutData{
		Page:          page,
		Initials:      getInitials(page.AvatarName),
		LanguageLabel: languageLabel.Get(page.Locale),
		Languages:     listLanguageOptions(request),
	})
	if err != nil {
		return fmt.Errorf("render page: %w", err)
	}
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Cache-Control", "no-store")
	header.Set("Referrer-Policy", "same-origin")
	header.Set("X-Content-Type-Options", "nosniff")
	writer.WriteHeader(statusCode)
	_, err = body.WriteTo(writer)
	return err
}

func listLanguageOptions(request *http.Request) []languageOption {
	var options []languageOption
	query := request.URL.Query()
	for _, locale := range []api.Locale{api.LocaleUk, api.LocaleRu, api.LocaleEn} {
		query.Set(languageParameter, string(locale))
		options = append(options, languageOption{Locale: locale, Name: languageName.Get(locale), URL: "?" + query.Encode()})
	}
	return options
}

func getInitials(name string) string {
	var initials []rune
	for word := range strings.FieldsSeq(name) {
		if len(initials) < maxInitialCount {
			initials = append(initials, []rune(word)[0])
		}
	}
	return strings.ToUpper(string(initials))
}
