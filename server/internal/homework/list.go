package homework

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
)

const pageSize = 30

// A list is ordered by rank, then by sort_key, then by ID. Each rank belongs to one section.
var (
	studentSections = []api.HomeworkSection{
		api.HomeworkSectionTodo, api.HomeworkSectionTodo, api.HomeworkSectionWaiting, api.HomeworkSectionReviewed,
	}
	staffSections = []api.HomeworkSection{
		api.HomeworkSectionToReview, api.HomeworkSectionUpcoming, api.HomeworkSectionPast,
	}
)

// pageSQL selects one page from ranked. Upcoming homework sorts by the nearest deadline, and
// everything else by the latest event.
const pageSQL = `
	page AS (
		SELECT * FROM (
			SELECT id, rank, CAST(extract(epoch FROM sort_time) * CASE WHEN is_ascending THEN 1 ELSE -1 END AS bigint) AS sort_key
			FROM ranked
		) keyed
		WHERE (rank, sort_key, id) > (@rank, @sortKey, @id)
		ORDER BY rank, sort_key, id LIMIT @limit
	)
`

const listFilterSQL = `
	WHERE h.id IN (` + visibleHomeworkSQL + `) AND (CAST(@lesson AS uuid) IS NULL OR h.lesson_id = @lesson)
`

const studentListSQL = `
	WITH ranked AS (
		SELECT h.id,
			CASE WHEN s.status = 'reviewed' THEN 3 WHEN s.status = 'submitted' THEN 2 WHEN h.due_at < @now THEN 1 ELSE 0 END AS rank,
			coalesce(s.reviewed_at, s.submitted_at, h.due_at) AS sort_time,
			s.submitted_at IS NULL AND h.due_at >= @now AS is_ascending
		FROM homework h
		LEFT JOIN submissions s ON s.homework_id = h.id AND s.student_id = @viewer` + listFilterSQL + `
	),` + pageSQL + `
	SELECT page.*, h.title, h.due_at, classes.name AS class_name,` + listColumns + `
	FROM page
	JOIN homework h USING (id)
	JOIN classes ON classes.id = h.class_id
	LEFT JOIN submissions s ON s.homework_id = h.id AND s.student_id = @viewer
		AND (s.status <> 'draft' OR s.draft_text IS NOT NULL)
	ORDER BY rank, sort_key, page.id`

const staffListSQL = `
	WITH visible AS MATERIALIZED (
		SELECT h.id, h.due_at, EXISTS (
			SELECT FROM submissions s
			JOIN users student ON student.id = s.student_id AND student.deactivated_at IS NULL
			WHERE s.homework_id = h.id AND s.status = 'submitted' AND` + mayReviewSQL + `
		) AS has_unreviewed
		FROM homework h` + listFilterSQL + `
	), ranked AS (
		SELECT id, CASE WHEN has_unreviewed THEN 0 WHEN due_at >= @now THEN 1 ELSE 2 END AS rank,
			due_at AS sort_time, has_unreviewed OR due_at >= @now AS is_ascending
		FROM visible
	),` + pageSQL + `
	SELECT page.*, h.title, h.due_at, classes.name AS class_name, progress.*
	FROM page
	JOIN homework h USING (id)
	JOIN classes ON classes.id = h.class_id,
	LATERAL (
		SELECT count(*) AS student_count, count(s.id) AS submitted_count,
			count(*) FILTER (WHERE s.status = 'submitted') AS unreviewed_count` + reviewableStudentsSQL + `
	) progress
	ORDER BY rank, sort_key, page.id`

// cursor is the position of a list item.
type cursor struct {
	Rank    int8
	SortKey int64
	ID      uuid.UUID
}

const cursorFormat = "%d_%d_%s"

func parseCursor(value *string) (cursor, error) {
	if value == nil {
		return cursor{Rank: -1}, nil
	}
	var parsed cursor
	var id string
	_, err := fmt.Sscanf(*value, cursorFormat, &parsed.Rank, &parsed.SortKey, &id)
	if err == nil {
		parsed.ID, err = uuid.Parse(id)
	}
	if err != nil {
		return cursor{}, apperror.Invalid(api.ErrorCodeInvalidRequest, "cursor is not a nextCursor of this list")
	}
	return parsed, nil
}

type listRow struct {
	Cursor    cursor `gorm:"embedded"`
	Title     string
	ClassName string
	DueAt     time.Time
	Summary   summaryRow           `gorm:"embedded"`
	Progress  api.HomeworkProgress `gorm:"embedded"`
}

// List returns one page of the viewer's homework, with the most urgent section first.
func (s *Service) List(ctx context.Context, viewer auth.Principal, query api.ListHomeworkParams) (api.HomeworkPage, error) {
	after, err := parseCursor(query.Cursor)
	if err != nil {
		return api.HomeworkPage{}, err
	}
	isStudent := viewer.Role == api.RoleStudent
	listSQL, sections := staffListSQL, staffSections
	if isStudent {
		listSQL, sections = studentListSQL, studentSections
	}
	var rows []listRow
	err = s.db.WithContext(ctx).Raw(listSQL, parameters{
		"viewer": viewer.ID, "lesson": query.LessonID, "now": s.clock.Now(),
		"rank": after.Rank, "sortKey": after.SortKey, "id": after.ID, "limit": pageSize + 1,
	}).Scan(&rows).Error
	if err != nil {
		return api.HomeworkPage{}, fmt.Errorf("list homework: %w", err)
	}

	page := api.HomeworkPage{Items: []api.HomeworkSummary{}}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		last := rows[pageSize-1].Cursor
		page.NextCursor = new(fmt.Sprintf(cursorFormat, last.Rank, last.SortKey, last.ID))
	}
	for _, row := range rows {
		item := api.HomeworkSummary{
			ID: row.Cursor.ID, Title: row.Title, ClassName: row.ClassName, DueAt: row.DueAt,
			Section: sections[row.Cursor.Rank], Submission: row.Summary.toAPI(),
		}
		if !isStudent {
			item.Progress = &row.Progress
		}
		page.Items = append(page.Items, item)
	}
	return page, nil
}
