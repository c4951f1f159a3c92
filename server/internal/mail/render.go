package mail

import (
	"bytes"
	_ "embed"
	"fmt"
	htmltemplate "html/template"
	"mime"
	"strings"
	texttemplate "text/template"

	"github.com/jordan-wright/email"

	"klasno/server/internal/i18n"
)

// maxSubjectLength keeps an encoded subject under SMTP's line limit of 998 bytes.
const maxSubjectLength = 120

var (
	//go:embed layout.html
	htmlSource string
	//go:embed layout.txt
	textSource string
	//go:embed logo.png
	logoImage []byte

	htmlLayout = htmltemplate.Must(htmltemplate.New("html").Parse(htmlSource))
	textLayout = texttemplate.Must(texttemplate.New("text").Parse(textSource))

	linkHint = i18n.Text{
		UK: "Якщо кнопка не працює, відкрийте це посилання:",
		RU: "Если кнопка не работает, откройте эту ссылку:",
		EN: "If the button does not work, open this link:",
	}
	footer = i18n.Text{
		UK: "Цей лист надіслав Klasno, застосунок вашої школи. Відповідати на нього не потрібно.",
		RU: "Это письмо отправил Klasno, приложение вашей школы. Отвечать на него не нужно.",
		EN: "Sent by Klasno, your school’s app. There is no need to reply.",
	}
)

type layoutData struct {
	Message
	LinkHint string
	Footer   string
}

// renderMessage returns the MIME encoding of row, with a text part and an HTML part.
func renderMessage(from string, row outgoingMail) ([]byte, error) {
	locale := row.Content.Locale
	data := layoutData{Message: row.Content, LinkHint: linkHint.Get(locale), Footer: footer.Get(locale)}
	var text, html bytes.Buffer
	if err := textLayout.Execute(&text, data); err != nil {
		return nil, fmt.Errorf("render text part: %w", err)
	}
	if err := htmlLayout.Execute(&html, data); err != nil {
		return nil, fmt.Errorf("render HTML part: %w", err)
	}

	message := email.NewEmail()
	message.From = from
	message.To = []string{row.Recipient}
	message.Subject = encodeSubject(row.Content.Subject)
	message.Headers.Set("Auto-Submitted", "auto-generated")
	message.Text = text.Bytes()
	message.HTML = html.Bytes()
	logo, err := message.Attach(bytes.NewReader(logoImage), "logo.png", "image/png")
	if err != nil {
		return nil, fmt.Errorf("attach logo: %w", err)
	}
	logo.HTMLRelated = true
	return message.Bytes()
}

func encodeSubject(subject string) string {
	line := []rune(strings.Join(strings.Fields(subject), " "))
	if len(line) > maxSubjectLength {
		line = append(line[:maxSubjectLength-1], '…')
	}
	return mime.BEncoding.Encode("UTF-8", string(line))
}
