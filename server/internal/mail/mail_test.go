package mail_test

import (
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/mail"
	"klasno/server/internal/mail/mailtest"
	"klasno/server/internal/postgres/postgrestest"
)

const (
	senderAddress    = "Школа Klasno <no-reply@school.example>"
	recipientAddress = "sofia@school.example"
)

type fixture struct {
	t     *testing.T
	db    *gorm.DB
	clock *clockwork.FakeClock
	sink  *mailtest.Sink
}

func newFixture(t *testing.T) fixture {
	t.Parallel()
	return fixture{t: t, db: postgrestest.Open(t), clock: clockwork.NewFakeClock(), sink: mailtest.NewSink(t)}
}

func (f fixture) enqueue(messages ...mail.Message) {
	require.NoError(f.t, mail.NewOutbox(f.clock).Enqueue(f.db, messages...))
}

// deliver uses a new Sender each time, as a restarted server does.
func (f fixture) deliver() error {
	sender, err := mail.NewSender(f.db, f.clock, f.sink.URL(), senderAddress)
	require.NoError(f.t, err)
	return sender.DeliverDue(f.t.Context())
}

func (f fixture) deliverOne(message mail.Message) mailtest.Message {
	message.To = recipientAddress
	f.enqueue(message)
	require.NoError(f.t, f.deliver())
	return f.sink.WaitForMessage(f.t, recipientAddress)
}

func (f fixture) countQueued() (count int64) {
	require.NoError(f.t, f.db.Table("outgoing_mail").Count(&count).Error)
	return count
}

func TestMessageHasTextAndHTMLPartsInItsLanguage(t *testing.T) {
	link := "https://school.example/password?token=abc"

	actual := newFixture(t).deliverOne(mail.Message{
		Locale: api.LocaleUk, Subject: "Ласкаво просимо", Action: &mail.Action{Label: "Створити пароль", URL: link},
	})

	assert.Equal(t, "Ласкаво просимо", actual.Subject)
	assert.Equal(t, link, actual.Link())
	assert.Contains(t, actual.HTML, `href="`+link+`"`)
	assert.Contains(t, actual.Text, "застосунок вашої школи")
}

func TestSentMessageIsNotKept(t *testing.T) {
	f := newFixture(t)

	f.deliverOne(mail.Message{Subject: "Hello"})

	assert.Zero(t, f.countQueued())
}

func TestMessageOfARolledBackTransactionIsNotQueued(t *testing.T) {
	f := newFixture(t)

	err := f.db.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, mail.NewOutbox(f.clock).Enqueue(tx, mail.Message{To: recipientAddress}))
		return errors.New("roll back")
	})

	require.Error(t, err)
	assert.Zero(t, f.countQueued())
}

func TestMessageSurvivesAnOutageAndARestart(t *testing.T) {
	f := newFixture(t)
	f.enqueue(mail.Message{To: recipientAddress})
	f.sink.IsDown.Store(true)
	require.Error(t, f.deliver())

	f.sink.IsDown.Store(false)
	require.NoError(t, f.deliver())

	assert.Len(t, f.sink.ListMessages(), 1)
}

func TestMessageIsDroppedInsteadOfSentLate(t *testing.T) {
	f := newFixture(t)
	f.enqueue(mail.Message{To: recipientAddress, NotAfter: f.clock.Now().Add(time.Minute)})

	f.clock.Advance(2 * time.Minute)
	require.NoError(t, f.deliver())

	assert.Empty(t, f.sink.ListMessages())
	assert.Zero(t, f.countQueued())
}

func TestRefusedMessageDelaysNoOtherAndIsRetriedLater(t *testing.T) {
	f := newFixture(t)
	f.enqueue(mail.Message{To: "full@school.example"}, mail.Message{To: recipientAddress})
	f.sink.RefusedRecipients.Store("full@school.example", true)
	require.NoError(t, f.deliver())
	f.sink.WaitForMessage(t, recipientAddress)

	f.sink.RefusedRecipients.Clear()
	f.clock.Advance(time.Minute)
	require.NoError(t, f.deliver())

	f.sink.WaitForMessage(t, "full@school.example")
}

func TestMessageThatIsAlwaysRefusedIsDroppedWithinADay(t *testing.T) {
	f := newFixture(t)
	f.enqueue(mail.Message{To: recipientAddress})
	f.sink.RefusedRecipients.Store(recipientAddress, true)

	for range 48 {
		require.NoError(t, f.deliver())
		f.clock.Advance(30 * time.Minute)
	}

	assert.Zero(t, f.countQueued())
}

func TestBulkMessagesWaitForOthers(t *testing.T) {
	f := newFixture(t)
	f.enqueue(mail.Message{To: "bulk@school.example", IsBulk: true}, mail.Message{To: recipientAddress})

	require.NoError(t, f.deliver())

	assert.Equal(t, recipientAddress, f.sink.ListMessages()[0].To)
}

func TestMarkupInANameStaysText(t *testing.T) {
	name := `<a href="x">Sofia</a>`

	actual := newFixture(t).deliverOne(mail.Message{Subject: name, Heading: name, Details: []mail.Detail{{Value: name}}})

	assert.NotContains(t, actual.HTML, name)
	assert.Contains(t, actual.HTML, "&lt;a href=&#34;x&#34;&gt;Sofia&lt;/a&gt;")
	assert.Contains(t, actual.Text, name)
}

func TestLineBreakInASubjectAddsNoHeader(t *testing.T) {
	actual := newFixture(t).deliverOne(mail.Message{Subject: "Sofia\r\nBcc: other@school.example"})

	assert.Equal(t, "Sofia Bcc: other@school.example", actual.Subject)
	assert.Empty(t, actual.Header.Get("Bcc"))
}

func TestLongSubjectFitsTheSMTPLineLimit(t *testing.T) {
	actual := newFixture(t).deliverOne(mail.Message{Subject: strings.Repeat("🙂", 300)})

	assert.Less(t, len("Subject: "+actual.Header.Get("Subject")), 998)
}

func TestDescribeTimeNamesTheZone(t *testing.T) {
	kyiv, err := time.LoadLocation("Europe/Kyiv")
	require.NoError(t, err)
	start := time.Date(2027, time.January, 11, 11, 0, 0, 0, time.UTC)

	actual := mail.DescribeTime(start.In(kyiv), start.Add(30*time.Minute), api.LocaleEn)

	assert.Equal(t, []mail.Detail{{Label: "Date", Value: "Monday, 11 January 2027"}, {Label: "Time", Value: "13:00–13:30 Kyiv time (UTC+2)"}}, actual)
}

func TestNormalizeAddressRefusesAnythingButOneBareAddress(t *testing.T) {
	for _, text := range []string{"", "sofia", "sofia@school", "Sofia <a@school.example>", "a@school.example, b@school.example", "a@school.example\nb"} {
		_, ok := mail.NormalizeAddress(text)
		assert.False(t, ok, text)
	}
}
