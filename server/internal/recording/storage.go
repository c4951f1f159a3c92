package recording

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"os"
	"syscall"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

// DeleteExpired deletes the recordings that are older than the retention period, if one is set.
func (l *Library) DeleteExpired(ctx context.Context) error {
	retentionDays := int(l.settings.Recording.RetentionDays)
	if retentionDays == 0 {
		return nil
	}
	return l.deleteRecordings(ctx, "created_at < ? AND NOT is_capturing", l.clock.Now().AddDate(0, 0, -retentionDays))
}

// EraseHostRecordings deletes the recordings of the lessons that userID teaches. Call it before
// deleting the user, whose cascade would leave the files behind.
func (l *Library) EraseHostRecordings(ctx context.Context, userID uuid.UUID) error {
	return l.deleteRecordings(ctx, "lesson_id IN (SELECT id FROM lessons WHERE teacher_id = ?)", userID)
}

// deleteRecordings removes the files before the row, so an interrupted call can be repeated.
func (l *Library) deleteRecordings(ctx context.Context, condition string, arguments ...any) error {
	var recordings []Recording
	if err := l.db.WithContext(ctx).Where(condition, arguments...).Find(&recordings).Error; err != nil {
		return fmt.Errorf("list recordings to delete: %w", err)
	}
	for _, recording := range recordings {
		if err := l.removeFiles(recording); err != nil {
			return err
		}
		if err := l.db.WithContext(ctx).Delete(&recording).Error; err != nil {
			return fmt.Errorf("delete recording %s: %w", recording.ID, err)
		}
	}
	return nil
}

func (l *Library) removeFiles(recording Recording) error {
	return errors.Join(os.RemoveAll(l.GetSegmentDirectory(recording.ID)), os.RemoveAll(l.GetMediaDirectory(recording.PlaybackID)))
}

// requireFreeSpace returns recording_storage_full if the disk has less than minMegabytes available.
func (l *Library) requireFreeSpace(minMegabytes uint32) error {
	if err := os.MkdirAll(l.getSegmentRoot(), 0o700); err != nil {
		return fmt.Errorf("create recordings directory: %w", err)
	}
	var disk syscall.Statfs_t
	if err := syscall.Statfs(l.getSegmentRoot(), &disk); err != nil {
		return fmt.Errorf("read free disk space: %w", err)
	}
	if freeMegabytes := disk.Bavail * uint64(disk.Bsize) >> 20; freeMegabytes < uint64(minMegabytes) {
		return apperror.New(http.StatusConflict, api.ErrorCodeRecordingStorageFull,
			"the disk has %d MB free; recording needs %d MB", freeMegabytes, minMegabytes)
	}
	return nil
}
