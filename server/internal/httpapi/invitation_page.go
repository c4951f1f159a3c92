package httpapi

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/consultation"
	"klasno/server/internal/i18n"
	"klasno/server/internal/webpage"
)

// appScheme is the scheme in app.config.ts.
const appScheme = "klasno:/"

var (
	invitationPageHeading = i18n.Text{UK: "Консультація: %s", RU: "Консультация: %s", EN: "Consultation with %s"}
	invitationPageBody    = i18n.Text{
		UK: "Консультація відбудеться в застосунку Klasno. Акаунт не потрібен. Вхід відкриється за 30 хвилин до початку.",
		RU: "Консультация пройдёт в приложении Klasno. Аккаунт не нужен. Вход откроется за 30 минут до начала.",
		EN: "The consultation takes place in the Klasno app. No account is needed. Entry opens 30 minutes before the start.",
	}
	invitationPageNote = i18n.Text{
		UK: "Ще не маєте застосунку? Установіть його на телефон і відкрийте посилання з листа ще раз.",
		RU: "Ещё нет приложения? Установите его на телефон и откройте ссылку из письма ещё раз.",
		EN: "No app yet? Install it on your phone, then open the link in your email again.",
	}
	openInAppLabel        = i18n.Text{UK: "Відкрити в застосунку", RU: "Открыть в приложении", EN: "Open in app"}
	invalidInvitationBody = i18n.Text{
		UK: "Його термін минув, або його замінили чи скасували. Попросіть нове в того, хто вас запросив.",
		RU: "Её срок истёк, либо её заменили или отменили. Попросите новую у того, кто вас пригласил.",
		EN: "It has expired, or was replaced or cancelled. Ask the person who invited you for a new one.",
	}
)

func (h ConsultationHandlers) registerRawRoutes(router gin.IRouter) {
	router.GET(consultation.LinkPath+":token", limitRequest, h.showInvitationPage)
	router.GET("/.well-known/apple-app-site-association", h.getAppleAppSiteAssociation)
	router.GET("/.well-known/assetlinks.json", h.getAndroidAssetLinks)
}

// showInvitationPage changes nothing, so a mail scanner that follows the link does no harm.
func (h ConsultationHandlers) showInvitationPage(c *gin.Context) {
	token := c.Param("token")
	invitation, err := h.Consultations.DescribeInvitation(c.Request.Context(), token)
	locale := webpage.SelectLocale(c.Request, invitation.Locale)
	switch {
	case err == nil:
		err = webpage.Render(c.Writer, c.Request, http.StatusOK, h.buildInvitationPage(invitation, token, locale))
	case apperror.HasCode(err, api.ErrorCodeLinkInvalid):
		err = webpage.Render(c.Writer, c.Request, http.StatusGone, webpage.Page{
			Locale:     locale,
			Icon:       webpage.IconAlert,
			Heading:    invalidLinkHeading.Get(locale),
			Paragraphs: []string{invalidInvitationBody.Get(locale)},
		})
	}
	if err != nil {
		writeError(c, err)
	}
}

func (h ConsultationHandlers) buildInvitationPage(invitation api.Invitation, token string, locale api.Locale) webpage.Page {
	links := []webpage.Link{{Label: openInAppLabel.Get(locale), URL: appScheme + consultation.LinkPath + url.PathEscape(token), Primary: true}}
	links = append(links, listStoreLinks(h.Apps)...)
	start := invitation.StartsAt.In(h.Consultations.TimeZone)
	return webpage.Page{
		Locale:     locale,
		AvatarName: invitation.HostName,
		Heading:    invitationPageHeading.Format(locale, invitation.HostName),
		Chip:       i18n.FormatDate(start, locale),
		Paragraphs: []string{
			i18n.FormatTimeRange(start, invitation.EndsAt) + " " + i18n.FormatZone(start, locale),
			invitationPageBody.Get(locale),
		},
		Links: links,
		Note:  invitationPageNote.Get(locale),
	}
}

func (h ConsultationHandlers) getAppleAppSiteAssociation(c *gin.Context) {
	details := []gin.H{}
	if h.Apps.IOSAppID != "" {
		details = append(details, gin.H{
			"appIDs":     []string{h.Apps.IOSAppID},
			"components": []gin.H{{"/": consultation.LinkPath + "*"}},
		})
	}
	c.JSON(http.StatusOK, gin.H{"applinks": gin.H{"details": details}})
}

func (h ConsultationHandlers) getAndroidAssetLinks(c *gin.Context) {
	statements := []gin.H{}
	if h.Apps.AndroidPackage != "" && len(h.Apps.AndroidFingerprints) > 0 {
		statements = append(statements, gin.H{
			"relation": []string{"delegate_permission/common.handle_all_urls"},
			"target": gin.H{
				"namespace":                "android_app",
				"package_name":             h.Apps.AndroidPackage,
				"sha256_cert_fingerprints": h.Apps.AndroidFingerprints,
			},
		})
	}
	c.JSON(http.StatusOK, statements)
}
