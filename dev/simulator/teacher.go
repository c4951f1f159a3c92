package main

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"klasno/server/dev/accounts"
	"klasno/server/internal/api"
)

const stepInterval = 20 * time.Second

// teacherBehavior holds a short lesson whenever a real user arrives, and answers their raised hand.
type teacherBehavior struct {
	answeredHands []api.Hand
}

func (*teacherBehavior) start(ctx context.Context, teacher *attendee) {
	go func() {
		for waitForRealUser(ctx, teacher, true) {
			holdLesson(ctx, teacher)
			waitForRealUser(ctx, teacher, false)
		}
	}()
}

func (b *teacherBehavior) handleEvent(ctx context.Context, teacher *attendee, event event) {
	if event.name != "hand" {
		return
	}
	hands := decodePayload[api.HandsEvent](event).Hands
	for _, hand := range hands {
		if !accounts.IsSimulated(hand.ParticipantID) && !slices.Contains(b.answeredHands, hand) {
			go answerHand(ctx, teacher, hand.ParticipantID)
		}
	}
	b.answeredHands = hands
}

// waitForRealUser waits until hasRealUser equals expected, and reports false if ctx ends first.
func waitForRealUser(ctx context.Context, teacher *attendee, expected bool) bool {
	for sleep(ctx, time.Second) {
		if teacher.hasRealUser() == expected {
			return true
		}
	}
	return false
}

// holdLesson shows each tool once. Each step leaves the room as it found it.
func holdLesson(ctx context.Context, teacher *attendee) {
	teacher.sendMessage(ctx, "Доброго дня, клас! Починаємо 🙂")
	teacher.speak(ctx, 4*time.Second)
	for _, runStep := range []func(context.Context, *attendee){runPoll, explainOnBoard, runGroups} {
		if !sleep(ctx, stepInterval) || !teacher.hasRealUser() {
			return
		}
		runStep(ctx, teacher)
	}
	teacher.sendMessage(ctx, "Чудова робота! Є запитання? Піднімайте руку ✋")
}

func runPoll(ctx context.Context, teacher *attendee) {
	pollID := uuid.New()
	teacher.sendCommand(ctx, "poll:open", api.PollOpenCommand{
		RoomID:   teacher.roomID,
		PollID:   pollID,
		Question: "Як вам домашнє завдання?",
		Options:  []string{"Усе вийшло", "Є запитання", "Ще не зроблено"},
	})
	sleep(ctx, stepInterval)
	teacher.sendCommand(ctx, "poll:close", api.PollReference{RoomID: teacher.roomID, PollID: pollID})
}

func explainOnBoard(ctx context.Context, teacher *attendee) {
	roomID := teacher.roomID
	teacher.sendCommand(ctx, "board:clear", api.BoardClearCommand{RoomID: roomID, SpaceID: roomID})
	teacher.sendCommand(ctx, "board:open", api.BoardOpenCommand{RoomID: roomID, SpaceID: roomID, IsOpen: true})
	for _, stroke := range []api.BoardStrokeCommand{
		newText("План уроку", api.BoardColorPurple, 3, 0.1, 0.08),
		newShape(api.BoardShapeLine, api.BoardColorPurple, 0.1, 0.17, 0.62, 0.17),
		newText("1. Повторення", api.BoardColorBlack, 2, 0.12, 0.25),
		newText("2. Нова тема", api.BoardColorBlack, 2, 0.12, 0.36),
		newText("3. Робота в парах", api.BoardColorBlack, 2, 0.12, 0.47),
		newShape(api.BoardShapeEllipse, api.BoardColorRed, 0.05, 0.43, 0.8, 0.56),
		newShape(api.BoardShapeArrow, api.BoardColorGreen, 0.75, 0.78, 0.55, 0.59),
	} {
		stroke.RoomID, stroke.SpaceID, stroke.ID = roomID, roomID, uuid.New()
		sleep(ctx, 1500*time.Millisecond)
		teacher.sendCommand(ctx, "board:stroke", stroke)
	}
	sleep(ctx, stepInterval)
	teacher.sendCommand(ctx, "board:open", api.BoardOpenCommand{RoomID: roomID, SpaceID: roomID, IsOpen: false})
}

func runGroups(ctx context.Context, teacher *attendee) {
	teacher.sendMessage(ctx, "Тепер пів хвилини працюємо в парах.")
	sleep(ctx, 3*time.Second)
	var assignment api.GroupAssignment
	err := teacher.getSocket().Send(ctx, "groups:preview", api.GroupPreviewCommand{RoomID: teacher.roomID, Size: 2}, &assignment)
	teacher.logError(err)
	if err == nil {
		teacher.sendCommand(ctx, "groups:assign", assignment)
		sleep(ctx, 30*time.Second)
	}
	teacher.sendCommand(ctx, "groups:return", api.RoomReference{RoomID: teacher.roomID})
}

func answerHand(ctx context.Context, teacher *attendee, participantID uuid.UUID) {
	sleep(ctx, 4*time.Second)
	teacher.sendMessage(ctx, "Бачу руку, слухаю!")
	sleep(ctx, 8*time.Second)
	teacher.sendCommand(ctx, "hand", api.HandCommand{RoomID: teacher.roomID, ParticipantID: &participantID})
	teacher.sendReaction(ctx, api.EmojiThumbsUp)
}

func newText(text string, color api.BoardColor, size api.BoardSize, points ...float64) api.BoardStrokeCommand {
	return api.BoardStrokeCommand{Tool: api.BoardToolText, Text: &text, Color: color, Size: size, Points: points}
}

func newShape(shape api.BoardShape, color api.BoardColor, points ...float64) api.BoardStrokeCommand {
	return api.BoardStrokeCommand{Tool: api.BoardToolShape, Shape: &shape, Color: color, Size: 2, Points: points}
}
