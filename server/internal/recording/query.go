package recording

import (
	"context"
	"fmt"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/event"
	"klasno/server/internal/recording/render"
)

const pageSize = 20

const selectDetails = `
	SELECT recordings.*, lessons.title, lessons.teacher_id, teachers.display_name AS teacher_name,
		classes.name AS class_name, coalesce(position_sec, 0) AS position_sec
	FROM recordings
	JOIN lessons ON lessons.id = lesson_id
	JOIN users AS teachers ON teachers.id = teacher_id
	JOIN classes ON classes.id = lessons.class_id
	LEFT JOIN recording_progress ON recording_id = recordings.id AND user_id = @userID
	WHERE `

const newestFirst = " ORDER BY recordings.created_at DESC, recordings.id DESC"

// selectViewableIDs and selectViewerIDs state one rule in its two directions: a recording is for the
// lesson's teacher, its enrolled students, the class's current students, and their mentors.
//
// selectViewableIDs returns the newest @rowLimit viewable recordings that match the filter %[1]s. It
// reads each class from its newest recording and stops at the limit. Enrollments matter only in a
// class that the students have left, and only for recordings new enough to enter the result.
// With IN instead of ANY(ARRAY()), PostgreSQL overestimates the sets and scans whole tables.
const selectViewableIDs = `
	WITH students AS (SELECT id FROM users WHERE id = @userID OR mentor_id = @userID),
	current_classes AS (
		SELECT DISTINCT class_id FROM class_members WHERE user_id = ANY(ARRAY(SELECT id FROM students))),
	former_classes AS (
		SELECT class_id, array_agg(user_id) AS student_ids FROM former_class_members
		WHERE user_id = ANY(ARRAY(SELECT id FROM students)) AND class_id NOT IN (SELECT class_id FROM current_classes)
		GROUP BY class_id),
	by_teacher AS (
		SELECT id, created_at FROM recordings
		WHERE lesson_id = ANY(ARRAY(SELECT id FROM lessons WHERE teacher_id = @userID)) AND %[1]s),
	by_membership AS (
		SELECT recordings.* FROM current_classes, LATERAL (
			SELECT id, created_at FROM recordings WHERE class_id = current_classes.class_id AND %[1]s
			` + newestFirst + ` LIMIT @rowLimit) AS recordings),
	by_enrollment AS (
		SELECT recordings.* FROM former_classes, LATERAL (
			SELECT id, created_at FROM recordings WHERE class_id = former_classes.class_id AND %[1]s
				AND created_at >= coalesce(
					(SELECT created_at FROM by_membership ORDER BY created_at DESC OFFSET @rowLimit - 1 LIMIT 1), '-infinity')
				AND student_ids && ARRAY(SELECT user_id FROM enrollments WHERE lesson_id = recordings.lesson_id)
			` + newestFirst + ` LIMIT @rowLimit) AS recordings)
	SELECT id FROM (TABLE by_teacher UNION TABLE by_membership UNION TABLE by_enrollment) AS recordings
	` + newestFirst + ` LIMIT @rowLimit`

const selectViewerIDs = `
	WITH students AS (SELECT id, mentor_id FROM users WHERE id IN (
		SELECT user_id FROM enrollments WHERE lesson_id = @lessonID
		UNION SELECT user_id FROM class_members JOIN lessons USING (class_id) WHERE lessons.id = @lessonID))
	SELECT teacher_id FROM lessons WHERE id = @lessonID
	UNION SELECT id FROM students
	UNION SELECT mentor_id FROM students WHERE mentor_id IS NOT NULL`

const isShareable = `recordings.status = 'ready'
	AND recordings.class_id = (SELECT class_id FROM lessons WHERE id = @sharingLessonID)`

// selectShareableIDs is like selectViewableIDs, for the teacher of lesson @sharingLessonID.
const selectShareableIDs = `
	SELECT id FROM recordings
	WHERE ` + isShareable + ` AND %[1]s
		AND EXISTS (SELECT FROM lessons WHERE id = @sharingLessonID AND teacher_id = @userID)
	` + newestFirst + ` LIMIT @rowLimit`

// buildIDCondition matches the recordings that selectIDs returns for filter, so that only those
// rows are joined with their details.
func buildIDCondition(selectIDs, filter string) string {
	return "recordings.id = ANY(ARRAY(" + fmt.Sprintf(selectIDs, filter) + "))"
}

type detailsRow struct {
	Recording
	Title       string
	TeacherID   uuid.UUID
	TeacherName string
	ClassName   string
	PositionSec int
}

// ListRecordings returns one page of the recordings that principal may view, newest first.
func (l *Library) ListRecordings(ctx context.Context, principal auth.Principal, params api.ListRecordingsParams) (api.RecordingList, error) {
	arguments := map[string]any{
		"userID": principal.ID, "lessonID": params.LessonID, "sharingLessonID": params.ShareableInLessonID, "rowLimit": pageSize + 1,
	}
	selectIDs, filter := selectViewableIDs, "true"
	if params.ShareableInLessonID != nil {
		selectIDs = selectShareableIDs
	}
	if params.LessonID != nil {
		filter += " AND recordings.lesson_id = @lessonID"
	}
	if params.Cursor != nil {
		createdAt, id, err := parseCursor(*params.Cursor)
		if err != nil {
			return api.RecordingList{}, err
		}
		filter += " AND (recordings.created_at, recordings.id) < (@cursorTime, @cursorID)"
		arguments["cursorTime"], arguments["cursorID"] = createdAt, id
	}
	rows, err := l.listDetails(ctx, buildIDCondition(selectIDs, filter)+newestFirst, arguments)
	if err != nil {
		return api.RecordingList{}, err
	}
	page := api.RecordingList{Recordings: []api.Recording{}}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = new(formatCursor(rows[pageSize-1].Recording))
	}
	for _, row := range rows {
		page.Recordings = append(page.Recordings, l.convertToAPI(row))
	}
	return page, nil
}

// GetRecording returns a recording and, when it is ready, its playback URL.
func (l *Library) GetRecording(ctx context.Context, principal auth.Principal, id uuid.UUID) (api.RecordingDetail, error) {
	row, err := l.getViewable(ctx, principal, id)
	if err != nil {
		return api.RecordingDetail{}, err
	}
	detail := api.RecordingDetail{Recording: l.convertToAPI(row), AspectRatio: row.AspectRatio}
	if row.Status == api.RecordingStatusReady {
		detail.PlaybackURL = new(l.signURL(row.PlaybackID, render.VideoFileName))
	}
	return detail, nil
}

// SaveProgress stores where principal stopped watching, at most at the end of the recording.
func (l *Library) SaveProgress(ctx context.Context, principal auth.Principal, id uuid.UUID, positionSec int) error {
	row, err := l.getViewable(ctx, principal, id)
	if err != nil {
		return err
	}
	return l.db.WithContext(ctx).Exec(`
		INSERT INTO recording_progress (recording_id, user_id, position_sec) VALUES (?, ?, ?)
		ON CONFLICT (recording_id, user_id) DO UPDATE SET position_sec = excluded.position_sec`,
		id, principal.ID, min(positionSec, row.getDurationSec())).Error
}

// Shareable is a recording as a lesson's shared video.
type Shareable struct {
	Title string
	// PlaybackURL is the same throughout a clock hour. It expires, so do not store it.
	PlaybackURL string
}

// GetShareable returns a ready recording of the class of lesson lessonID, or not_found.
func (l *Library) GetShareable(ctx context.Context, lessonID, recordingID uuid.UUID) (Shareable, error) {
	row, err := l.getDetails(ctx, recordingID, isShareable, map[string]any{"userID": uuid.Nil, "sharingLessonID": lessonID})
	if err != nil {
		return Shareable{}, err
	}
	return Shareable{Title: row.Title, PlaybackURL: l.signURL(row.PlaybackID, render.VideoFileName)}, nil
}

// publishChange tells everyone who may view the lesson's recordings to read them again.
func (l *Library) publishChange(ctx context.Context, events event.Publisher, lessonID uuid.UUID) error {
	var viewerIDs []uuid.UUID
	if err := l.db.WithContext(ctx).Raw(selectViewerIDs, map[string]any{"lessonID": lessonID}).Scan(&viewerIDs).Error; err != nil {
		return fmt.Errorf("list viewers of lesson %s: %w", lessonID, err)
	}
	events.Publish("recordings:changed", api.Empty{}, event.UserChannels(viewerIDs)...)
	return nil
}

// getViewable returns not_found to anyone who may not view the recording, whether or not it exists.
func (l *Library) getViewable(ctx context.Context, principal auth.Principal, id uuid.UUID) (detailsRow, error) {
	isViewable := buildIDCondition(selectViewableIDs, "recordings.id = @id")
	return l.getDetails(ctx, id, isViewable, map[string]any{"userID": principal.ID, "rowLimit": 1})
}

func (l *Library) getDetails(ctx context.Context, id uuid.UUID, condition string, arguments map[string]any) (detailsRow, error) {
	arguments["id"] = id
	rows, err := l.listDetails(ctx, "recordings.id = @id AND "+condition, arguments)
	if err != nil {
		return detailsRow{}, err
	}
	if len(rows) == 0 {
		return detailsRow{}, apperror.NotFound("recording %s does not exist or is not available to the caller", id)
	}
	return rows[0], nil
}

func (l *Library) listDetails(ctx context.Context, condition string, arguments map[string]any) ([]detailsRow, error) {
	var rows []detailsRow
	if err := l.db.WithContext(ctx).Raw(selectDetails+condition, arguments).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("read recordings: %w", err)
	}
	return rows, nil
}

func (l *Library) convertToAPI(row detailsRow) api.Recording {
	recording := api.Recording{
		ID:          row.ID,
		LessonID:    row.LessonID,
		Title:       row.Title,
		ClassName:   row.ClassName,
		Teacher:     api.Person{ID: row.TeacherID, DisplayName: row.TeacherName},
		Status:      row.Status,
		CreatedAt:   row.CreatedAt,
		DurationSec: row.getDurationSec(),
		PositionSec: row.PositionSec,
	}
	if row.Status == api.RecordingStatusReady {
		recording.ThumbnailURL = new(l.signURL(row.PlaybackID, render.ThumbnailFileName))
	}
	return recording
}

func formatCursor(last Recording) string {
	return fmt.Sprintf("%d_%s", last.CreatedAt.UnixMicro(), last.ID)
}

func parseCursor(cursor string) (time.Time, uuid.UUID, error) {
	timeText, idText, _ := strings.Cut(cursor, "_")
	// 56 bits keep the time within the range of a PostgreSQL timestamp.
	microseconds, timeErr := strconv.ParseUint(timeText, 10, 56)
	id, idErr := uuid.Parse(idText)
	if timeErr != nil || idErr != nil {
		return time.Time{}, uuid.Nil, apperror.Invalid(api.ErrorCodeInvalidRequest, "cursor must be the nextCursor of an earlier page")
	}
	return time.UnixMicro(int64(microseconds)), id, nil
}
