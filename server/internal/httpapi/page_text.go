package httpapi

import "klasno/server/internal/i18n"

// invalidLinkHeading heads the password page and the invitation page of a link that cannot be used.
var invalidLinkHeading = i18n.Text{UK: "Це посилання більше не діє", RU: "Эта ссылка больше не действует", EN: "This link is no longer valid"}
