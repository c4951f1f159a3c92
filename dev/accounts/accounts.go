// Package accounts lists the people of the development school.
package accounts

import (
	"slices"

	"github.com/google/uuid"
)

// Password is the password of every account.
const Password = "klasno-dev"

// Account is a seeded user.
type Account struct {
	ID          uuid.UUID
	Email       string
	DisplayName string
	// Portrait is the number of the clip that the simulator publishes for this account.
	Portrait int
}

// The test logins, which the simulator never uses.
var (
	Teacher       = newAccount("teacher", "Олена Коваленко", 1)
	Mentor        = newAccount("mentor", "Ірина Бондаренко", 5)
	Student       = newAccount("student", "Софія Марченко", 3)
	SecondStudent = newAccount("student2", "Андрій Левченко", 6)
)

// The teachers that the simulator plays.
var (
	EnglishTeacher   = newAccount("savchenko", "Наталія Савченко", 1)
	HistoryTeacher   = newAccount("melnyk", "Андрій Мельник", 6)
	BiologyTeacher   = newAccount("lytvyn", "Оксана Литвин", 5)
	UkrainianTeacher = newAccount("kravets", "Тетяна Кравець", 3)

	SimulatedTeachers = []Account{EnglishTeacher, HistoryTeacher, BiologyTeacher, UkrainianTeacher}
)

// SimulatedStudents are the classmates of Student that the simulator plays.
var SimulatedStudents = []Account{
	newAccount("tkachenko", "Максим Ткаченко", 2),
	newAccount("shevchuk", "Анна Шевчук", 3),
	newAccount("boiko", "Данило Бойко", 4),
	newAccount("lysenko", "Марія Лисенко", 5),
	newAccount("moroz", "Артем Мороз", 6),
	newAccount("rudenko", "Вікторія Руденко", 1),
	newAccount("polishchuk", "Назар Поліщук", 2),
}

// SeniorStudents form a second class, which joins no lesson.
var SeniorStudents = []Account{
	newAccount("klymenko", "Єва Клименко", 3),
	newAccount("pavlenko", "Тимофій Павленко", 2),
	newAccount("kuzmenko", "Злата Кузьменко", 5),
	newAccount("oliinyk", "Богдан Олійник", 4),
	newAccount("havryliuk", "Поліна Гаврилюк", 1),
}

// IsSimulated reports whether the simulator plays the user with this ID.
func IsSimulated(id uuid.UUID) bool {
	hasID := func(account Account) bool { return account.ID == id }
	return slices.ContainsFunc(SimulatedStudents, hasID) || slices.ContainsFunc(SimulatedTeachers, hasID)
}

// DeriveID returns the same ID for the same name in every run.
func DeriveID(name string) uuid.UUID {
	return uuid.NewSHA1(uuid.NameSpaceURL, []byte(name))
}

func newAccount(mailbox, displayName string, portrait int) Account {
	email := mailbox + "@klasno.test"
	return Account{ID: DeriveID(email), Email: email, DisplayName: displayName, Portrait: portrait}
}
