package main

import (
	"time"

	"klasno/server/dev/accounts"
)

type subject struct {
	name    string
	teacher Account
	class   class
	// topics repeat in this order.
	topics []string
}

var (
	algebra = subject{"Алгебра", accounts.Teacher, juniorClass, []string{
		"лінійні рівняння", "задачі на рух", "степені", "одночлени", "многочлени", "різниця квадратів", "графік функції",
	}}
	geometry = subject{"Геометрія", accounts.Teacher, juniorClass, []string{
		"суміжні кути", "паралельні прямі", "рівність трикутників", "сума кутів трикутника", "коло й дотична",
	}}
	english = subject{"Англійська", accounts.EnglishTeacher, juniorClass, []string{
		"Present Perfect", "Past Simple", "Speaking club", "Travel stories", "My hometown",
	}}
	history = subject{"Історія", accounts.HistoryTeacher, juniorClass, []string{
		"Київська Русь", "Ярослав Мудрий", "король Данило", "середньовічне місто", "перші літописи",
	}}
	biology = subject{"Біологія", accounts.BiologyTeacher, juniorClass, []string{
		"будова клітини", "фотосинтез", "комахи", "птахи України", "екосистеми",
	}}
	ukrainian = subject{"Українська мова", accounts.UkrainianTeacher, juniorClass, []string{
		"дієприкметник", "прислівник", "пишемо есе", "фразеологізми", "прийменник",
	}}
	seniorAlgebra = subject{"Алгебра", accounts.Teacher, seniorClass, []string{
		"нерівності", "квадратична функція", "системи рівнянь", "прогресії", "імовірність",
	}}
)

// periodStarts are the start times of a day's lessons, as hour and minute.
var periodStarts = [][2]int{{9, 0}, {10, 0}, {11, 15}, {12, 30}}

var timetable = map[time.Weekday][]subject{
	time.Monday:    {algebra, english, history, seniorAlgebra},
	time.Tuesday:   {ukrainian, geometry, biology},
	time.Wednesday: {algebra, history, english, seniorAlgebra},
	time.Thursday:  {biology, geometry, ukrainian},
	time.Friday:    {english, algebra, ukrainian, seniorAlgebra},
}

func (s subject) getTitle(topicIndex int) string {
	return s.name + ": " + s.topics[topicIndex%len(s.topics)]
}
