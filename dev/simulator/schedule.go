package main

import (
	"context"
	"errors"
	"log"
	"net/http"
	"net/url"
	"sync"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/lesson"
)

const (
	schedulePollInterval = 5 * time.Second
	maxLessonDuration    = 9 * time.Hour
)

// followSchedule attends each lesson of the user from the start of its join window. A teacher also
// opens and ends their own lessons on time.
func followSchedule(ctx context.Context, user user, userID uuid.UUID, clips *clipLibrary, newBehavior func() behavior) {
	var attendees sync.WaitGroup
	defer attendees.Wait()
	isAttended := map[uuid.UUID]bool{}
	for {
		lessons, err := listCurrentLessons(ctx, user)
		for _, details := range lessons {
			if details.Teacher.ID == userID {
				err = errors.Join(err, updateLessonStatus(ctx, user, details))
			}
			if isJoinable(details) && !isAttended[details.ID] {
				isAttended[details.ID] = true
				attendees.Go(func() { newAttendee(user, details.ID, clips, newBehavior()).attend(ctx) })
			}
		}
		if err != nil {
			log.Printf("%s: %v", user.name, err)
		}
		if !sleep(ctx, schedulePollInterval) {
			return
		}
	}
}

func listCurrentLessons(ctx context.Context, user user) ([]api.Lesson, error) {
	query := url.Values{
		"from": {time.Now().Add(-maxLessonDuration).Format(time.RFC3339)},
		"to":   {time.Now().Add(lesson.JoinLeadTime).Format(time.RFC3339)},
	}
	var list api.LessonList
	err := user.api.Call(ctx, http.MethodGet, "/lessons?"+query.Encode(), nil, &list)
	return list.Lessons, err
}

func isJoinable(details api.Lesson) bool {
	isUpcoming := details.Status == api.LessonStatusScheduled && time.Now().Before(details.EndsAt)
	return isUpcoming || details.Status == api.LessonStatusLive
}

func updateLessonStatus(ctx context.Context, user user, details api.Lesson) error {
	path := "/lessons/" + details.ID.String()
	switch now := time.Now(); {
	case details.Status == api.LessonStatusScheduled && isJoinable(details) && now.After(details.StartsAt):
		return user.api.Call(ctx, http.MethodPost, path+"/open", nil, nil)
	case details.Status == api.LessonStatusLive && now.After(details.EndsAt):
		return user.api.Call(ctx, http.MethodPost, path+"/end", nil, nil)
	}
	return nil
}

// sleep reports false if ctx ends before the duration has passed.
func sleep(ctx context.Context, duration time.Duration) bool {
	select {
	case <-ctx.Done():
		return false
	case <-time.After(duration):
		return true
	}
}
