package webpage_test

import (
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/webpage"
)

func renderPage(t *testing.T, page webpage.Page) *httptest.ResponseRecorder {
	t.Helper()
	recorder := httptest.NewRecorder()
	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/page?token=abc", nil)
	require.NoError(t, webpage.Render(recorder, request, http.StatusOK, page))
	return recorder
}

func TestRenderEscapesUserText(t *testing.T) {
	name := "<b>Olena</b>"

	actual := renderPage(t, webpage.Page{Heading: name, AvatarName: name, Chip: name, Paragraphs: []string{name}}).Body.String()

	assert.NotContains(t, actual, "<b>")
	assert.Contains(t, actual, "&lt;b&gt;Olena&lt;/b&gt;")
}

func TestRenderKeepsALinkWithTheAppScheme(t *testing.T) {
	actual := renderPage(t, webpage.Page{Links: []webpage.Link{{Label: "Open", URL: "klasno://sign-in"}}})

	assert.Contains(t, actual.Body.String(), `href="klasno://sign-in"`)
}

func TestLanguageSwitcherKeepsTheQuery(t *testing.T) {
	assert.Contains(t, renderPage(t, webpage.Page{}).Body.String(), `href="?lang=ru&amp;token=abc"`)
}

func TestRenderForbidsCachingAndOutsideReferrers(t *testing.T) {
	header := renderPage(t, webpage.Page{}).Header()

	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "same-origin", header.Get("Referrer-Policy"))
}

func TestSelectLocalePrefersTheSwitcherThenTheDefaultThenTheBrowser(t *testing.T) {
	selectLocale := func(target string, defaultLocale api.Locale) api.Locale {
		request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, target, nil)
		request.Header.Set("Accept-Language", "ru")
		return webpage.SelectLocale(request, defaultLocale)
	}

	assert.Equal(t, api.LocaleEn, selectLocale("/?lang=en", api.LocaleUk))
	assert.Equal(t, api.LocaleUk, selectLocale("/?lang=de", api.LocaleUk))
	assert.Equal(t, api.LocaleRu, selectLocale("/", ""))
}
