package sharedvideo

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

func TestParseSourceFindsTheYouTubeIDInEveryUsualForm(t *testing.T) {
	expected := source{Kind: api.SharedVideoKindYoutube, Location: "aB3_dE6-hI9"}
	for _, input := range []string{
		"https://www.youtube.com/watch?v=aB3_dE6-hI9",
		"https://www.youtube.com/watch?app=desktop&v=aB3_dE6-hI9&list=PL123&index=2",
		"https://m.youtube.com/watch?v=aB3_dE6-hI9",
		"https://music.youtube.com/watch?v=aB3_dE6-hI9",
		"https://youtu.be/aB3_dE6-hI9?si=tracking",
		"https://www.youtube.com/shorts/aB3_dE6-hI9/",
		"https://www.youtube.com/live/aB3_dE6-hI9?feature=share",
		"https://www.youtube-nocookie.com/embed/aB3_dE6-hI9",
		"http://youtube.com/v/aB3_dE6-hI9",
		"HTTPS://WWW.YOUTUBE.COM/watch?v=aB3_dE6-hI9",
		"youtu.be/aB3_dE6-hI9",
		" \n www.youtube.com/watch?v=aB3_dE6-hI9 \n",
		"Дивіться «Сонце» (https://youtu.be/aB3_dE6-hI9).",
		`<iframe width="560" src="https://www.youtube.com/embed/aB3_dE6-hI9"></iframe>`,
	} {
		actual, err := parseSource(input)
		require.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestParseSourceReadsTheYouTubeStartTime(t *testing.T) {
	for suffix, expected := range map[string]float64{
		"?t=90": 90, "?t=90s": 90, "?t=1m30s": 90, "?t=1h2m3": 3723, "?start=15": 15, "#t=20": 20,
		"?t=-5": 0, "?t=soon": 0, "?t=999999": 0,
	} {
		actual, err := parseSource("https://youtu.be/aB3_dE6-hI9" + suffix)
		require.NoError(t, err, suffix)
		assert.InDelta(t, expected, actual.StartSec, 0, suffix)
	}
}

func TestParseSourceKeepsTheQueryOfAFile(t *testing.T) {
	const link = "https://media.example/a/Sun.MP4?signature=a%2Fb&expires=1"
	actual, err := parseSource(link)
	require.NoError(t, err)
	assert.Equal(t, source{Kind: api.SharedVideoKindFile, Location: link, Title: "Sun"}, actual)
}

func TestParseSourceEscapesAFileNameWithSpaces(t *testing.T) {
	actual, err := parseSource("https://media.example/Урок 1.mp4")
	require.NoError(t, err)
	assert.Equal(t, "https://media.example/%D0%A3%D1%80%D0%BE%D0%BA%201.mp4", actual.Location)
}

func TestParseSourceDerivesAStorableTitleFromTheFileName(t *testing.T) {
	for name, expected := range map[string]string{
		"solar_system":           "solar system",
		"%D0%A1%D0%BE%D0%BD":     "Сон",
		"a%00%FFb":               "ab",
		strings.Repeat("я", 300): strings.Repeat("я", 200),
	} {
		actual, err := parseSource("https://media.example/" + name + ".mp4")
		require.NoError(t, err, name)
		assert.Equal(t, expected, actual.Title)
	}
}

func TestParseSourceNamesTheCauseOfARefusal(t *testing.T) {
	for input, expected := range map[string]api.ErrorCode{
		"  ": api.ErrorCodeTextEmpty,
		"https://a.example/" + strings.Repeat("a", 2048):    api.ErrorCodeTextTooLong,
		"a video about the Sun":                             api.ErrorCodeVideoURLInvalid,
		"lesson.mp4":                                        api.ErrorCodeVideoURLUnsupported,
		"javascript:alert(1)":                               api.ErrorCodeVideoURLInvalid,
		"file:///sdcard/a.mp4":                              api.ErrorCodeVideoURLInvalid,
		"ftp://media.example/a.mp4":                         api.ErrorCodeVideoURLInvalid,
		"https://user:secret@media.example/a.mp4":           api.ErrorCodeVideoURLInvalid,
		"http://media.example/a.mp4":                        api.ErrorCodeVideoURLInsecure,
		"https://media.example/watch/123":                   api.ErrorCodeVideoURLUnsupported,
		"https://media.example/page?file=a.mp4":             api.ErrorCodeVideoURLUnsupported,
		"https://youtube.com.example/watch?v=aB3_dE6-hI9":   api.ErrorCodeVideoURLUnsupported,
		"https://www.youtube.com/playlist?list=PL123":       api.ErrorCodeVideoURLUnsupported,
		"https://www.youtube.com/embed/videoseries?list=PL": api.ErrorCodeVideoURLUnsupported,
		"https://www.youtube.com/elevenchars":               api.ErrorCodeVideoURLUnsupported,
		"https://www.youtube.com/watch?v=short":             api.ErrorCodeVideoURLUnsupported,
	} {
		_, err := parseSource(input)
		require.Error(t, err, input)
		assert.Equal(t, expected, apperror.From(err).Code, input)
	}
}
