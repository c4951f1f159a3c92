package i18n

import (
	"fmt"
	"strings"
	"time"

	"klasno/server/internal/api"
)

const clockLayout = "15:04"

var weekdays = [7]Text{
	{"неділя", "воскресенье", "Sunday"},
	{"понеділок", "понедельник", "Monday"},
	{"вівторок", "вторник", "Tuesday"},
	{"середа", "среда", "Wednesday"},
	{"четвер", "четверг", "Thursday"},
	{"п’ятниця", "пятница", "Friday"},
	{"субота", "суббота", "Saturday"},
}

// Ukrainian and Russian months are in the genitive case, which follows a day number.
var months = [12]Text{
	{"січня", "января", "January"},
	{"лютого", "февраля", "February"},
	{"березня", "марта", "March"},
	{"квітня", "апреля", "April"},
	{"травня", "мая", "May"},
	{"червня", "июня", "June"},
	{"липня", "июля", "July"},
	{"серпня", "августа", "August"},
	{"вересня", "сентября", "September"},
	{"жовтня", "октября", "October"},
	{"листопада", "ноября", "November"},
	{"грудня", "декабря", "December"},
}

var zoneNames = map[string]Text{
	"Europe/Kyiv": {"за київським часом", "по киевскому времени", "Kyiv time"},
}

// FormatDate formats the date of t in t's location, for example "Monday, 11 January 2027".
func FormatDate(t time.Time, locale api.Locale) string {
	return fmt.Sprintf("%s, %d %s %d",
		weekdays[t.Weekday()].Get(locale), t.Day(), months[t.Month()-1].Get(locale), t.Year())
}

// FormatTime formats the time of day of t in t's location, for example "13:00".
func FormatTime(t time.Time) string {
	return t.Format(clockLayout)
}

// FormatTimeRange formats both times of day in start's location, for example "13:00–13:30".
func FormatTimeRange(start, end time.Time) string {
	return FormatTime(start) + "–" + FormatTime(end.In(start.Location()))
}

// FormatZone names t's location and its UTC offset at t, for example "Kyiv time (UTC+2)".
func FormatZone(t time.Time, locale api.Locale) string {
	name := t.Location().String()
	if translation, ok := zoneNames[name]; ok {
		name = translation.Get(locale)
	}
	offset := t.Format("-07:00")
	sign, digits := offset[:1], strings.TrimPrefix(offset[1:], "0")
	return fmt.Sprintf("%s (UTC%s%s)", name, sign, strings.TrimSuffix(digits, ":00"))
}
