package sharedvideo

import (
	"cmp"
	"net/url"
	"path"
	"regexp"
	"slices"
	"strings"
	"time"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/text"
)

const (
	maxURLLength   = 2048
	maxTitleLength = 200
	maxPosition    = 24 * time.Hour
)

var (
	fileExtensions = []string{".mp4", ".m4v", ".mov", ".webm"}
	youTubeHosts   = []string{
		"youtube.com", "www.youtube.com", "m.youtube.com", "music.youtube.com",
		"youtube-nocookie.com", "www.youtube-nocookie.com", "youtu.be", "www.youtu.be",
	}
	youTubePathPattern = regexp.MustCompile(`^/(?:embed|shorts|live|watch|v)/([\w-]{11})/?$`)
	youTubeIDPattern   = regexp.MustCompile(`^[\w-]{11}$`)
	// Share sheets put a title before the link or a signature after it.
	embeddedURLPattern = regexp.MustCompile(`(?i)\bhttps?://[^\s<>"«»]*[^\s<>"«».,;:!?)]`)
)

// source is what a shared video plays, and where it starts.
type source struct {
	Kind     api.SharedVideoKind
	Location string
	Title    string
	StartSec float64
}

// parseSource classifies a pasted link by its text alone. The server never fetches it.
func parseSource(input string) (source, error) {
	input, err := text.ParseRequired("url", input, maxURLLength)
	if err != nil {
		return source{}, err
	}
	link := cmp.Or(embeddedURLPattern.FindString(input), input)
	parsed, err := parseLink(link)
	if err != nil && link != input {
		// A file name with spaces makes the whole input one link.
		if whole, wholeErr := parseLink(input); wholeErr == nil {
			return whole, nil
		}
	}
	return parsed, err
}

func parseLink(link string) (source, error) {
	if !strings.Contains(link, "://") {
		link = "https://" + strings.TrimPrefix(link, "//")
	}
	address, err := url.Parse(link)
	if err != nil || address.User != nil || !strings.Contains(address.Hostname(), ".") ||
		(address.Scheme != "https" && address.Scheme != "http") {
		return source{}, apperror.Invalid(api.ErrorCodeVideoURLInvalid, "url is not a web address without credentials")
	}
	if slices.Contains(youTubeHosts, strings.ToLower(address.Hostname())) {
		return parseYouTubeLink(address)
	}
	return parseFileLink(address)
}

func parseYouTubeLink(address *url.URL) (source, error) {
	query := address.Query()
	videoID := query.Get("v")
	if match := youTubePathPattern.FindStringSubmatch(address.Path); match != nil {
		videoID = match[1]
	} else if strings.HasSuffix(strings.ToLower(address.Hostname()), "youtu.be") {
		videoID = strings.Trim(address.Path, "/")
	}
	// /embed/videoseries embeds a playlist, and the word has the length of a video ID.
	if !youTubeIDPattern.MatchString(videoID) || videoID == "videoseries" {
		return source{}, apperror.Invalid(api.ErrorCodeVideoURLUnsupported, "url names no single YouTube video")
	}
	start := cmp.Or(query.Get("t"), query.Get("start"), strings.TrimPrefix(address.Fragment, "t="))
	return source{Kind: api.SharedVideoKindYoutube, Location: videoID, StartSec: parseStartSec(start)}, nil
}

// parseStartSec reads "90", "90s" or "1m30s". Any other value gives 0.
func parseStartSec(value string) float64 {
	for _, candidate := range []string{value, value + "s"} {
		if start, err := time.ParseDuration(candidate); err == nil && start > 0 && start <= maxPosition {
			return start.Seconds()
		}
	}
	return 0
}

func parseFileLink(address *url.URL) (source, error) {
	extension := path.Ext(address.Path)
	if !slices.Contains(fileExtensions, strings.ToLower(extension)) {
		return source{}, apperror.Invalid(api.ErrorCodeVideoURLUnsupported,
			"url is neither a YouTube link nor a file ending in %s", strings.Join(fileExtensions, ", "))
	}
	if address.Scheme != "https" {
		return source{}, apperror.Invalid(api.ErrorCodeVideoURLInsecure, "url has scheme %s; expected https", address.Scheme)
	}
	name := strings.ReplaceAll(strings.TrimSuffix(path.Base(address.Path), extension), "_", " ")
	title := []rune(text.Trim(strings.ToValidUTF8(name, "")))
	return source{
		Kind:     api.SharedVideoKindFile,
		Location: address.String(),
		Title:    string(title[:min(len(title), maxTitleLength)]),
	}, nil
}
