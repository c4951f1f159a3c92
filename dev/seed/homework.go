package main

import (
	"bytes"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"klasno/server/internal/api"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/homework"
	"klasno/server/internal/upload"
)

type assignmentSeed struct {
	title, body  string
	dueInDays    int
	hasWorksheet bool
	answer       string
	hasPhoto     bool
	// School.Students[firstSubmitter:] submit, except every fourth.
	firstSubmitter int
	isReviewed     bool
	// draft is the unsubmitted answer of School.Student.
	draft string
}

var assignmentSeeds = []assignmentSeed{
	{
		title: "Прямокутні трикутники", dueInDays: 1, hasWorksheet: true, hasPhoto: true, firstSubmitter: 9,
		body:   "Перекресліть три трикутники з робочого аркуша, виміряйте їхні сторони та знайдіть периметри.",
		answer: "Креслення на фото. Периметр першого трикутника 12 см.",
		draft:  "Щодо третього трикутника я не впевнена, тому виміряла його двічі.",
	},
	{
		title: "Лінійні рівняння", dueInDays: 4, firstSubmitter: 14,
		body:   "Підручник, § 12, вправи 214–218. До кожного рівняння зробіть перевірку.",
		answer: "214: x = 4; 215: x = −3; 216: x = 0,5; 217: коренів немає; 218: x = 12.",
	},
	{
		title: "Симетрія навколо нас", dueInDays: -2, firstSubmitter: 1, isReviewed: true,
		body:   "Знайдіть удома або надворі три симетричні предмети й опишіть, де проходить вісь симетрії.",
		answer: "Кленовий листок, метелик і вікно в моїй кімнаті. У вікна дві осі симетрії.",
	},
	{
		title: "Дії з дробами", dueInDays: -1,
		body:   "Підручник, § 9, вправи 161–164. Відповіді запишіть нескоротними дробами.",
		answer: "161: 5/6; 162: 7/12; 163: 3/4; 164: 2/9.",
	},
	{
		title: "Вимірювання кутів", dueInDays: -6, hasPhoto: true, isReviewed: true,
		body:   "Накресліть три трикутники, виміряйте транспортиром їхні кути та знайдіть суму.",
		answer: "У двох вийшло 180°, а в третьому 178°.",
	},
}

var reviewSeeds = []api.ReviewInput{
	{Grade: "11", Comment: "Охайна робота. Перевір останнє завдання: там є невелика неточність."},
	{Grade: "9", Comment: "Відповіді правильні, але бракує пояснень."},
	{Grade: "12", Comment: "Чудово!"},
}

// discardPublisher drops events, because no client is connected to the seed.
type discardPublisher struct{ event.Publisher }

func (discardPublisher) Publish(string, any, ...event.Channel) {}

func toPrincipal(account Account, role api.Role) auth.Principal {
	return auth.Principal{ID: account.ID, DisplayName: account.DisplayName, Role: role}
}

// seedHomework uses the product's services, so the rows obey its rules.
func seedHomework(ctx context.Context, school *School) error {
	for _, seed := range assignmentSeeds {
		if err := seedAssignment(ctx, school, seed); err != nil {
			return err
		}
	}
	return seedMentorChat(ctx, school)
}

type assignmentSeeder struct {
	assignmentSeed
	id      uuid.UUID
	teacher auth.Principal
	uploads *upload.Service
	service *homework.Service
}

func seedAssignment(ctx context.Context, school *School, seed assignmentSeed) error {
	year, month, day := school.Now.Date()
	dueAt := time.Date(year, month, day+seed.dueInDays, 18, 0, 0, 0, school.Now.Location())
	clock := clockwork.NewFakeClockAt(slices.MinFunc([]time.Time{dueAt, school.Now}, time.Time.Compare).Add(-5 * time.Hour))
	uploads := upload.NewService(school.DB, clock, school.DataDirectory)
	seeder := assignmentSeeder{
		assignmentSeed: seed, id: uuid.New(), teacher: toPrincipal(school.Teacher, api.RoleTeacher),
		uploads: uploads, service: homework.NewService(school.DB, clock, discardPublisher{}, uploads),
	}
	err := seeder.assign(ctx, school, dueAt)
	for index, student := range school.Students {
		clock.Advance(7 * time.Minute)
		err = errors.Join(err, seeder.answerAs(ctx, toPrincipal(student, api.RoleStudent), index))
	}
	return err
}

func (s assignmentSeeder) assign(ctx context.Context, school *School, dueAt time.Time) error {
	input := api.HomeworkInput{Title: s.title, Body: s.body, ClassID: school.ClassID, DueAt: dueAt}
	if s.hasWorksheet {
		file, err := s.uploads.Store(ctx, s.teacher.ID, "Робочий аркуш.png", "image/png", bytes.NewReader(drawTriangles(worksheetStyle)))
		if err != nil {
			return err
		}
		input.FileIds = api.FileIDs{file.ID}
		for _, lesson := range school.PastLessons {
			if lesson.TeacherID == s.teacher.ID {
				input.LessonID = &lesson.ID
			}
		}
	}
	_, err := s.service.Save(ctx, s.teacher, s.id, input)
	return err
}

func (s assignmentSeeder) answerAs(ctx context.Context, student auth.Principal, index int) error {
	if index == 0 && s.draft != "" {
		_, err := s.service.SaveDraft(ctx, student, s.id, api.AnswerInput{Text: s.draft})
		return err
	}
	if index < s.firstSubmitter || index%4 == 3 {
		return nil
	}
	answer := api.AnswerInput{Text: s.answer}
	if s.hasPhoto {
		file, err := s.uploads.Store(ctx, student.ID, "Фото 1.png", "image/png", bytes.NewReader(drawNotebookPage()))
		if err != nil {
			return err
		}
		answer.FileIds = api.FileIDs{file.ID}
	}
	submission, err := s.service.Submit(ctx, student, s.id, answer)
	if err != nil || !s.isReviewed {
		return err
	}
	review := reviewSeeds[index%len(reviewSeeds)]
	review.Version = submission.Version
	_, err = s.service.Review(ctx, s.teacher, submission.ID, review)
	return err
}
