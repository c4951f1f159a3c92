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
)

const (
	schedulePollInterval = 5 * time.Second
	joinWindow           = 15 * time.Minute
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
		for _, lesson := range lessons {
			if lesson.Teacher.ID == userID {
				err = errors.Join(err, updateLessonStatus(ctx, user, lesson))
			}
			if isJoinable(lesson) && !isAttended[lesson.ID] {
				isAttended[lesson.ID] = true
				attendees.Go(func() { newAttendee(user, lesson.ID, clips, newBehavior()).attend(ctx) })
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
		"to":   {time.Now().Add(joinWindow).Format(time.RFC3339)},
	}
	var list api.LessonList
	err := user.api.Call(ctx, http.MethodGet, "/lessons?"+query.Encode(), nil, &list)
	return list.Lessons, err
}

func isJoinable(lesson api.Lesson) bool {
	isUpcoming := lesson.Status == api.LessonStatusScheduled && time.Now().Before(lesson.EndsAt)
	return isUpcoming || lesson.Status == api.LessonStatusLive
}

func updateLessonStatus(ctx context.Context, user user, lesson api.Lesson) error {
	path := "/lessons/" + lesson.ID.String()
	switch now := time.Now(); {
	case lesson.Status == api.LessonStatusScheduled && isJoinable(lesson) && now.After(lesson.StartsAt):
		return user.api.Call(ctx, http.MethodPost, path+"/open", nil, nil)
	case lesson.Status == api.LessonStatusLive && now.After(lesson.EndsAt):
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
