package httpapi

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"klasno/server/internal/account"
	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/user"
	"klasno/server/internal/webpage"
)

const appHomeURL = appScheme + "/"

var errPasswordMismatch = errors.New("password and confirmation differ")

// servePasswordPage shows the form on GET, which a mail scanner may send, and sets the password on POST.
func (h SchoolHandlers) servePasswordPage(c *gin.Context) {
	isSubmitted := c.Request.Method == http.MethodPost
	owner, err := h.Passwords.GetLinkOwner(c.Request.Context(), c.Query("token"))
	if err == nil && isSubmitted {
		err = h.submitPassword(c)
	}

	locale := webpage.SelectLocale(c.Request, owner.Locale)
	status, page := http.StatusUnprocessableEntity, newPasswordFormPage(owner, locale)
	passwordField, confirmationField := &page.Form.Fields[0], &page.Form.Fields[1]
	switch {
	case err == nil && isSubmitted:
		status, page = http.StatusOK, newPasswordSavedPage(owner, locale)
		page.Links = append(page.Links, listStoreLinks(h.Apps)...)
	case err == nil:
		status = http.StatusOK
	case errors.Is(err, account.ErrPasswordTooShort):
		passwordField.Error = passwordPageText.tooShortError.Get(locale)
	case errors.Is(err, account.ErrPasswordTooLong):
		passwordField.Error = passwordPageText.tooLongError.Get(locale)
	case errors.Is(err, errPasswordMismatch):
		confirmationField.Error = passwordPageText.mismatchError.Get(locale)
	case errors.Is(err, account.ErrInvalidLink):
		status, page = http.StatusGone, newInvalidPasswordLinkPage(locale)
	default:
		_ = c.Error(err) // observeRequest logs it
		status, page = apperror.From(err).Status, newPasswordFailurePage(c.Request, locale)
	}
	if err := webpage.Render(c.Writer, c.Request, status, page); err != nil {
		_ = c.Error(err)
	}
}

func (h SchoolHandlers) submitPassword(c *gin.Context) error {
	password := c.PostForm("password")
	if password != c.PostForm("confirmation") {
		return errPasswordMismatch
	}
	return h.Passwords.SetPassword(c.Request.Context(), c.Query("token"), password)
}

func newPasswordFormPage(owner user.User, locale api.Locale) webpage.Page {
	newField := func(name, label, hint string) webpage.Field {
		return webpage.Field{Name: name, Type: "password", Autocomplete: "new-password", Label: label, Hint: hint}
	}
	return webpage.Page{
		Locale:  locale,
		Icon:    webpage.IconKey,
		Heading: passwordPageText.formHeading.Get(locale),
		Chip:    owner.Email,
		Form: &webpage.Form{
			Username: owner.Email,
			Fields: []webpage.Field{
				newField("password", passwordPageText.passwordLabel.Get(locale), passwordPageText.passwordHint.Get(locale)),
				newField("confirmation", passwordPageText.confirmationLabel.Get(locale), ""),
			},
			SubmitLabel: passwordPageText.submitLabel.Get(locale),
		},
	}
}

func newPasswordSavedPage(owner user.User, locale api.Locale) webpage.Page {
	page := webpage.Page{
		Locale:        locale,
		IsLocaleFixed: true, // the switcher would reload a link that is now used
		Icon:          webpage.IconCheck,
		Heading:       passwordPageText.savedHeading.Get(locale),
		Chip:          owner.Email,
		Paragraphs:    []string{passwordPageText.savedBody.Get(locale)},
		Links:         []webpage.Link{newOpenAppLink(locale)},
	}
	if owner.PasswordHash != "" {
		page.Note = passwordPageText.savedNote.Get(locale)
	}
	return page
}

func newInvalidPasswordLinkPage(locale api.Locale) webpage.Page {
	return webpage.Page{
		Locale:     locale,
		Icon:       webpage.IconLink,
		Heading:    invalidLinkHeading.Get(locale),
		Paragraphs: []string{passwordPageText.invalidBody.Get(locale)},
		Links:      []webpage.Link{newOpenAppLink(locale)},
	}
}

func newPasswordFailurePage(request *http.Request, locale api.Locale) webpage.Page {
	return webpage.Page{
		Locale:     locale,
		Icon:       webpage.IconAlert,
		Heading:    passwordPageText.failureHeading.Get(locale),
		Paragraphs: []string{passwordPageText.failureBody.Get(locale)},
		Links: []webpage.Link{
			{Label: passwordPageText.retryLabel.Get(locale), URL: "?" + request.URL.Query().Encode(), Primary: true},
		},
	}
}

func newOpenAppLink(locale api.Locale) webpage.Link {
	return webpage.Link{Label: passwordPageText.openAppLabel.Get(locale), URL: appHomeURL, Primary: true}
}
