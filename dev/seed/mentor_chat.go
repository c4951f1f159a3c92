package main

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"klasno/server/internal/api"
	"klasno/server/internal/mentorchat"
)

// conversationSeeds holds the thread of each of the first School.Students. The mentor writes first
// and the two alternate; only the last message is unread.
var conversationSeeds = []struct {
	age   time.Duration
	texts []string
}{
	{2 * time.Hour, []string{
		"Привіт! Як минула контрольна з геометрії?",
		"Краще, ніж я думала 😊",
		"Молодець! Напиши, якщо щось досі незрозуміло.",
		"Можемо разом розібрати п’яту задачу?",
		"Звісно. Тобі зручно завтра після уроків?",
	}},
	{time.Hour, []string{
		"Привіт! Бачу, що роботу з дробами вже здано. Усе вийшло?",
		"Майже. Плутаюся, коли знаменники різні",
	}},
	{26 * time.Hour, []string{
		"Тебе не було на англійській. Усе гаразд?",
		"Вимикали світло. Уже дивлюся запис уроку",
	}},
	{72 * time.Hour, []string{"Привіт! Я твоя менторка цього року. Пиши з будь-якими запитаннями."}},
}

func seedMentorChat(ctx context.Context, school *School) error {
	// Oldest first, because the thread list is ordered by insertion.
	for index := len(conversationSeeds) - 1; index >= 0; index-- {
		seed := conversationSeeds[index]
		if err := seedConversation(ctx, school, school.Students[index], school.Now.Add(-seed.age), seed.texts); err != nil {
			return err
		}
	}
	return nil
}

func seedConversation(ctx context.Context, school *School, account Account, startsAt time.Time, texts []string) error {
	clock := clockwork.NewFakeClockAt(startsAt)
	service := mentorchat.NewService(school.DB, clock, discardPublisher{})
	sender, recipient := toPrincipal(school.Mentor, api.RoleMentor), toPrincipal(account, api.RoleStudent)
	threads, err := service.ListThreads(ctx, recipient)
	if err != nil {
		return err
	}
	for _, text := range texts {
		message, err := service.SendMessage(ctx, sender, threads[0].ID, api.MentorMessageInput{ClientID: uuid.New(), Text: text})
		if err != nil {
			return err
		}
		if err := service.MarkRead(ctx, sender, threads[0].ID, message.Sequence); err != nil {
			return err
		}
		sender, recipient = recipient, sender
		clock.Advance(6 * time.Minute)
	}
	return nil
}
