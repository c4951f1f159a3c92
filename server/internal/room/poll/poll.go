package poll

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/room"
	"klasno/server/internal/text"
)

const (
	maxQuestionLength = 200
	maxOptionLength   = 100
)

type poll struct {
	ID        uuid.UUID
	RoomID    uuid.UUID
	Question  string
	Options   []string `gorm:"serializer:json"`
	Status    api.PollStatus
	CreatedAt time.Time

	// optionIndexes holds the votes, by voter ID.
	optionIndexes map[uuid.UUID]int
}

type pollVote struct {
	PollID      uuid.UUID
	VoterID     uuid.UUID
	VoterUserID *uuid.UUID
	OptionIndex int
}

func newPoll(command api.PollOpenCommand, now time.Time) (*poll, error) {
	question, err := text.ParseLine("question", command.Question, maxQuestionLength)
	if err != nil {
		return nil, err
	}
	options := make([]string, 0, len(command.Options))
	for index, value := range command.Options {
		option, err := text.ParseLine(fmt.Sprintf("options[%d]", index), value, maxOptionLength)
		if err != nil {
			return nil, err
		}
		if slices.Contains(options, option) {
			return nil, apperror.Invalid(api.ErrorCodePollDuplicateOption, "options[%d] repeats an earlier option", index)
		}
		options = append(options, option)
	}
	return &poll{
		ID:        command.PollID,
		RoomID:    command.RoomID,
		Question:  question,
		Options:   options,
		Status:    api.PollStatusOpen,
		CreatedAt: now,
	}, nil
}

// findLatestPoll returns the newest poll that query selects, with its votes, or nil.
func findLatestPoll(db *gorm.DB, query string, arguments ...any) (*poll, error) {
	var polls []*poll
	if err := db.Where(query, arguments...).Order("sequence DESC").Limit(1).Find(&polls).Error; err != nil || len(polls) == 0 {
		return nil, err
	}
	found := polls[0]
	var votes []pollVote
	if err := db.Find(&votes, "poll_id = ?", found.ID).Error; err != nil {
		return nil, err
	}
	found.optionIndexes = make(map[uuid.UUID]int, len(votes))
	for _, vote := range votes {
		found.optionIndexes[vote.VoterID] = vote.OptionIndex
	}
	return found, nil
}

func getPoll(db *gorm.DB, roomID, pollID uuid.UUID) (*poll, error) {
	found, err := findLatestPoll(db, "room_id = ? AND id = ?", roomID, pollID)
	if err == nil && found == nil {
		return nil, apperror.NotFound("pollId %s is not a poll of room %s", pollID, roomID)
	}
	return found, err
}

func (p *poll) countVotes() []int {
	counts := make([]int, len(p.Options))
	for _, optionIndex := range p.optionIndexes {
		counts[optionIndex]++
	}
	return counts
}

// hidesResultsFrom keeps the counts from a student until their vote or the close, so that the
// majority does not sway their answer.
func (p *poll) hidesResultsFrom(viewer *room.Participant) bool {
	_, hasVoted := p.optionIndexes[viewer.ID]
	return p.Status == api.PollStatusOpen && !hasVoted && !viewer.IsHost()
}

func (p *poll) toAPI(viewer *room.Participant) api.Poll {
	view := api.Poll{ID: p.ID, Question: p.Question, Options: p.Options, Status: p.Status}
	if optionIndex, hasVoted := p.optionIndexes[viewer.ID]; hasVoted {
		view.OwnOptionIndex = &optionIndex
	}
	if !p.hidesResultsFrom(viewer) {
		view.VoteCounts = new(p.countVotes())
	}
	return view
}

func (p *poll) publishResults(current *room.Room, eventName string) {
	results := api.PollResultsEvent{RoomID: p.RoomID, PollID: p.ID, VoteCounts: p.countVotes()}
	current.PublishTo(eventName, results, slices.DeleteFunc(current.ListPresent(), p.hidesResultsFrom)...)
}
