package homework

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/auth"
	"klasno/server/internal/text"
)

type homeworkRow struct {
	AuthorID    *uuid.UUID
	AuthorName  string
	ClassID     uuid.UUID
	ClassName   string
	LessonID    *uuid.UUID
	LessonTitle *string
	Title       string
	Body        string
	DueAt       time.Time
}

// Get returns the homework, with the viewer's own submission if they have one.
func (s *Service) Get(ctx context.Context, viewer auth.Principal, id uuid.UUID) (api.Homework, error) {
	if err := s.requireVisible(ctx, viewer.ID, id); err != nil {
		return api.Homework{}, err
	}
	db := s.db.WithContext(ctx)
	var row homeworkRow
	err := db.Raw(`
		SELECT h.*, users.display_name AS author_name, classes.name AS class_name, lessons.title AS lesson_title
		FROM homework h
		JOIN classes ON classes.id = h.class_id
		LEFT JOIN users ON users.id = h.author_id
		LEFT JOIN lessons ON lessons.id = h.lesson_id
		WHERE h.id = ?`, id).Scan(&row).Error
	if err != nil {
		return api.Homework{}, fmt.Errorf("read homework: %w", err)
	}
	homework := api.Homework{
		ID: id, Title: row.Title, Body: row.Body, DueAt: row.DueAt,
		ClassID: row.ClassID, ClassName: row.ClassName, LessonID: row.LessonID, LessonTitle: row.LessonTitle,
	}
	if row.AuthorID != nil {
		homework.Author = &api.Person{ID: *row.AuthorID, DisplayName: row.AuthorName}
	}
	if homework.Attachments, err = listHomeworkFiles(db, id); err != nil {
		return api.Homework{}, err
	}
	submission, err := getOwnSubmission(db, id, viewer.ID)
	if apperror.HasCode(err, api.ErrorCodeNotFound) {
		return homework, nil
	}
	homework.Submission = &submission
	return homework, err
}

// Save creates the homework with the given ID, or replaces it if author created it.
func (s *Service) Save(ctx context.Context, author auth.Principal, id uuid.UUID, input api.HomeworkInput) (api.Homework, error) {
	err := author.RequireStaff()
	if err != nil {
		return api.Homework{}, err
	}
	if input.Title, err = text.ParseLine("title", input.Title, maxTitleLength); err != nil {
		return api.Homework{}, err
	}
	if input.Body, err = text.ParseOptional("body", input.Body, maxTextLength); err != nil {
		return api.Homework{}, err
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := s.upsertHomework(tx, author.ID, id, input); err != nil {
			return err
		}
		if err := requireSameClass(tx, id, input.ClassID); err != nil {
			return err
		}
		// Reassigned homework keeps the files that its previous author uploaded.
		var attachedIDs []uuid.UUID
		if err := tx.Raw("SELECT upload_id FROM homework_files WHERE homework_id = ?", id).Scan(&attachedIDs).Error; err != nil {
			return err
		}
		if err := s.uploads.Claim(tx, author.ID, input.FileIds, attachedIDs...); err != nil {
			return err
		}
		return replaceHomeworkFiles(tx, id, input.FileIds)
	})
	if err != nil {
		return api.Homework{}, err
	}
	if err := s.notifyAudience(ctx, id, nil); err != nil {
		return api.Homework{}, err
	}
	return s.Get(ctx, author, id)
}

func (s *Service) upsertHomework(tx *gorm.DB, authorID, id uuid.UUID, input api.HomeworkInput) error {
	result := tx.Exec(`
		INSERT INTO homework (id, author_id, class_id, lesson_id, title, body, due_at, created_at)
		VALUES (?, ?, ?, ?, ?, ?, ?, ?)
		ON CONFLICT (id) DO UPDATE
			SET lesson_id = excluded.lesson_id, title = excluded.title, body = excluded.body, due_at = excluded.due_at
			WHERE homework.author_id = excluded.author_id`,
		id, authorID, input.ClassID, input.LessonID, input.Title, input.Body, input.DueAt, s.clock.Now())
	switch {
	case errors.Is(result.Error, gorm.ErrForeignKeyViolated):
		return apperror.NotFound("classId or lessonId does not exist")
	case result.Error != nil:
		return fmt.Errorf("save homework: %w", result.Error)
	case result.RowsAffected == 0:
		return apperror.Forbidden(api.ErrorCodeForbidden, "only the author may edit homework %s", id)
	}
	return nil
}

// requireSameClass checks that the stored homework and its lesson both belong to classID.
func requireSameClass(tx *gorm.DB, id, classID uuid.UUID) error {
	var isSameClass bool
	err := tx.Raw(`
		SELECT h.class_id = ? AND h.class_id = coalesce(lessons.class_id, h.class_id)
		FROM homework h LEFT JOIN lessons ON lessons.id = h.lesson_id WHERE h.id = ?`, classID, id).Scan(&isSameClass).Error
	if err == nil && !isSameClass {
		return apperror.Invalid(api.ErrorCodeInvalidRequest, "classId cannot change, and lessonId must be a lesson of that class")
	}
	return err
}

// Delete deletes the author's homework with its submissions. The sweep deletes their files.
func (s *Service) Delete(ctx context.Context, author auth.Principal, id uuid.UUID) error {
	if err := author.RequireStaff(); err != nil {
		return err
	}
	if err := s.requireVisible(ctx, author.ID, id); err != nil {
		return err
	}
	audience, err := s.listAudience(ctx, id, nil)
	if err != nil {
		return err
	}
	result := s.db.WithContext(ctx).Exec("DELETE FROM homework WHERE id = ? AND author_id = ?", id, author.ID)
	if result.Error != nil {
		return fmt.Errorf("delete homework: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return apperror.Forbidden(api.ErrorCodeForbidden, "only the author may delete homework %s", id)
	}
	s.publishChange(id, audience)
	return nil
}
