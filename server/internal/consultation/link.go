package consultation

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"fmt"

	"klasno/server/internal/auth"
)

// LinkPath precedes the token in a link. The app has a route with the same path.
const LinkPath = "/invitation/"

// Links derives invitation links. Since a token can be derived again, the host can copy the link
// although only its hash is stored.
type Links struct {
	PublicURL string
	Secret    string
}

// BuildURL returns the link for the current LinkVersion of row.
func (l Links) BuildURL(row Consultation) string {
	return l.PublicURL + LinkPath + l.deriveToken(row)
}

// Rotate gives row a new link, which revokes the previous one once row is stored.
func (l Links) Rotate(row *Consultation) {
	row.LinkVersion++
	row.LinkTokenHash = auth.HashToken(l.deriveToken(*row))
}

func (l Links) deriveToken(row Consultation) string {
	mac := hmac.New(sha256.New, []byte(l.Secret))
	mac.Write(fmt.Appendf(nil, "consultation-link:%s:%d", row.ID, row.LinkVersion))
	return base64.RawURLEncoding.EncodeToString(mac.Sum(nil))
}
