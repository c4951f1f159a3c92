package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"klasno/server/dev/accounts"
	"klasno/server/internal/api"
	"klasno/server/internal/recording"
	"klasno/server/internal/recording/render"
	"klasno/server/internal/room/board"
)

const (
	recordingCount = 6
	// recordedLessonInterval spreads the recordings over two weeks of the timetable.
	recordedLessonInterval = 3
	strokeInterval         = 3 * time.Second
)

// seedRecordings gives recent lessons a playable recording, and geometry a board to replay.
func seedRecordings(ctx context.Context, school *School) error {
	library := recording.NewLibrary(school.DB, clockwork.NewRealClock(), school.Settings)
	for index, lesson := range selectRecordedLessons(school.PastLessons) {
		duration := 4*time.Minute + time.Duration(index)*37*time.Second
		stored := recording.Recording{
			ID: uuid.New(), LessonID: lesson.ID, PlaybackID: uuid.New(), Status: api.RecordingStatusReady,
			DurationMs: duration.Milliseconds(), AspectRatio: new(16.0 / 9), CreatedAt: lesson.StartsAt,
		}
		if err := writeRecordingFiles(ctx, school, lesson, duration, library.GetMediaDirectory(stored.PlaybackID)); err != nil {
			return err
		}
		if err := school.DB.Create(&stored).Error; err != nil {
			return fmt.Errorf("insert recording of %q: %w", lesson.Title, err)
		}
		if lesson.TeacherID == school.Teacher.ID {
			if err := seedBoard(school, lesson); err != nil {
				return fmt.Errorf("insert board of %q: %w", lesson.Title, err)
			}
		}
	}
	return nil
}

// selectRecordedLessons returns the latest geometry lesson and a sample of the other teachers' lessons.
func selectRecordedLessons(pastLessons []Lesson) []Lesson {
	var selected []Lesson
	hasGeometry := false
	for index, lesson := range slices.Backward(pastLessons) {
		isGeometry := strings.HasPrefix(lesson.Title, geometry.name)
		isSampled := lesson.TeacherID != geometry.teacher.ID && index%recordedLessonInterval == 0
		if (isGeometry && !hasGeometry) || (isSampled && len(selected) < recordingCount) {
			selected = append(selected, lesson)
			hasGeometry = hasGeometry || isGeometry
		}
	}
	return selected
}

// writeRecordingFiles encodes the teacher's clip once and repeats it without encoding again.
func writeRecordingFiles(ctx context.Context, school *School, lesson Lesson, duration time.Duration, directory string) error {
	teachers := append([]Account{school.Teacher}, accounts.SimulatedTeachers...)
	teacher := teachers[slices.IndexFunc(teachers, func(account Account) bool { return account.ID == lesson.TeacherID })]
	clipPath := filepath.Join(school.ClipDirectory, fmt.Sprintf("portrait-%d.webm", teacher.Portrait))
	loopPath := filepath.Join(directory, "loop.mp4")
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return err
	}
	for _, arguments := range [][]string{
		{"-i", clipPath, "-i", filepath.Join(school.ClipDirectory, "voice.ogg"), "-preset", "veryfast", "-crf", "28", "-b:a", "32k", loopPath},
		{"-stream_loop", "-1", "-i", loopPath, "-t", strconv.Itoa(int(duration.Seconds())), "-c", "copy", "-movflags", "+faststart", filepath.Join(directory, render.VideoFileName)},
		{"-i", loopPath, "-frames:v", "1", filepath.Join(directory, render.ThumbnailFileName)},
	} {
		command := exec.CommandContext(ctx, school.Settings.Recording.FFmpegPath, append([]string{"-nostdin", "-v", "error"}, arguments...)...)
		if output, err := command.CombinedOutput(); err != nil {
			return fmt.Errorf("run ffmpeg: %w: %s", err, output)
		}
	}
	return os.Remove(loopPath)
}

func createLine(color api.BoardColor, points ...float64) api.BoardStrokeCommand {
	return api.BoardStrokeCommand{Tool: api.BoardToolShape, Shape: new(api.BoardShapeLine), Color: color, Size: 2, Points: points}
}

func createLabel(color api.BoardColor, text string, points ...float64) api.BoardStrokeCommand {
	return api.BoardStrokeCommand{Tool: api.BoardToolText, Text: &text, Color: color, Size: 2, Points: points}
}

var triangleStrokes = []api.BoardStrokeCommand{
	createLine(api.BoardColorBlue, 0.15, 0.55, 0.85, 0.55),
	createLine(api.BoardColorBlue, 0.85, 0.55, 0.4, 0.17),
	createLine(api.BoardColorBlue, 0.4, 0.17, 0.15, 0.55),
	createLabel(api.BoardColorBlack, "A", 0.08, 0.56),
	createLabel(api.BoardColorBlack, "B", 0.38, 0.1),
	createLabel(api.BoardColorBlack, "C", 0.86, 0.56),
	createLabel(api.BoardColorRed, "64°", 0.22, 0.49),
	createLabel(api.BoardColorRed, "48°", 0.66, 0.49),
	createLabel(api.BoardColorBlack, "A + B + C = 180°", 0.15, 0.7),
	createLabel(api.BoardColorGreen, "B = 68°", 0.15, 0.8),
}

func seedBoard(school *School, lesson Lesson) error {
	strokes := make([]board.Stroke, len(triangleStrokes))
	for index, command := range triangleStrokes {
		command.ID, command.SpaceID = uuid.New(), lesson.ID
		stroke, err := board.NewStroke(command, lesson.TeacherID)
		if err != nil {
			return err
		}
		stroke.Revision, stroke.AuthorUserID = index+1, &lesson.TeacherID
		stroke.CreatedAt = lesson.StartsAt.Add(time.Duration(index+1) * strokeInterval)
		strokes[index] = stroke
	}
	return errors.Join(
		school.DB.Exec("INSERT INTO rooms (id, host_id, closed_at) VALUES (?, ?, ?)", lesson.ID, lesson.TeacherID, lesson.EndsAt).Error,
		school.DB.Create(&board.Board{SpaceID: lesson.ID, RoomID: lesson.ID, Revision: len(strokes)}).Error,
		school.DB.Create(&strokes).Error,
	)
}
