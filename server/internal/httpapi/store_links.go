package httpapi

import (
	"slices"

	"klasno/server/internal/config"
	"klasno/server/internal/webpage"
)

// listStoreLinks returns a link to each store that the school has configured.
func listStoreLinks(apps config.Consultation) []webpage.Link {
	links := []webpage.Link{{Label: "App Store", URL: apps.AppStoreURL}, {Label: "Google Play", URL: apps.PlayStoreURL}}
	return slices.DeleteFunc(links, func(link webpage.Link) bool { return link.URL == "" })
}
