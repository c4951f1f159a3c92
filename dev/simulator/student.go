package main

import (
	"context"
	"math/rand/v2"
	"time"

	"klasno/server/dev/accounts"
	"klasno/server/internal/api"
)

var (
	mainRoomMessages = []string{
		"Добрий день! 👋",
		"Можна ще раз останній приклад?",
		"У мене вийшло так само",
		"Це буде на контрольній?",
		"Тепер зрозуміло, дякую!",
		"Яка сторінка в підручнику?",
		"Зачекайте, будь ласка, я ще записую",
		"У мене ненадовго зникало світло, я вже тут",
	}
	groupMessages = []string{"Привіт! Хто починає?", "Давай я перше завдання, а ти друге", "Пиши на дошці, я перевірю"}
	replyMessages = []string{"Так!", "І в мене так", "Точно 👍", "Гарне питання"}
	emojis        = []api.Emoji{api.EmojiThumbsUp, api.EmojiHeart, api.EmojiLaugh, api.EmojiClap, api.EmojiSurprise}
)

// studentBehavior votes, answers, and acts at random while a real user is in the room.
type studentBehavior struct{}

func (studentBehavior) start(ctx context.Context, student *attendee) {
	go func() {
		for sleepRandomly(ctx, 5*time.Second, 70*time.Second) {
			if student.hasRealUser() {
				actRandomly(ctx, student)
			}
		}
	}()
}

func (studentBehavior) handleEvent(ctx context.Context, student *attendee, event event) {
	switch event.name {
	case "poll:open":
		go vote(ctx, student, decodePayload[api.PollEvent](event).Poll)
	case "chat:message":
		if !accounts.IsSimulated(decodePayload[api.ChatMessage](event).SenderID) && rand.N(4) == 0 {
			go replyLater(ctx, student, replyMessages)
		}
	case "room:snapshot":
		if student.getSnapshot().SpaceID != student.roomID {
			go replyLater(ctx, student, groupMessages)
		}
	}
}

func actRandomly(ctx context.Context, student *attendee) {
	switch rand.N(5) {
	case 0:
		student.setHand(ctx, true)
		if sleepRandomly(ctx, 20*time.Second, 40*time.Second) {
			student.speak(ctx, 3*time.Second)
			student.setHand(ctx, false)
		}
	case 1:
		student.sendMessage(ctx, pickRandomly(mainRoomMessages))
	case 2:
		student.speak(ctx, 4*time.Second)
	default:
		student.sendReaction(ctx, pickRandomly(emojis))
	}
}

func vote(ctx context.Context, student *attendee, poll api.Poll) {
	if sleepRandomly(ctx, time.Second, 8*time.Second) {
		// The smaller of two draws favours the first options, as a real class favours the right answer.
		optionIndex := min(rand.N(len(poll.Options)), rand.N(len(poll.Options)))
		student.sendCommand(ctx, "poll:vote", api.PollVoteCommand{RoomID: student.roomID, PollID: poll.ID, OptionIndex: optionIndex})
	}
}

func replyLater(ctx context.Context, student *attendee, messages []string) {
	if sleepRandomly(ctx, 2*time.Second, 8*time.Second) {
		student.sendMessage(ctx, pickRandomly(messages))
	}
}
