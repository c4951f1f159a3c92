// Package upload stores users' files on the server's disk, at uploads/<owner ID>/<upload ID>.
// The features that attach files decide who may read them.
package upload

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

const (
	// MaxSizeBytes is the size of the largest accepted file.
	MaxSizeBytes = 20 << 20
	// maxUnattachedCount bounds the disk space that one user can fill between sweeps.
	maxUnattachedCount = 50
	unattachedLifetime = 24 * time.Hour
)

// ErrTooLarge refuses a file above MaxSizeBytes.
var ErrTooLarge = apperror.New(http.StatusRequestEntityTooLarge, api.ErrorCodeFileTooLarge,
	"the file exceeds %d bytes", MaxSizeBytes)

// Upload is a row of uploads.
type Upload struct {
	ID         uuid.UUID
	OwnerID    uuid.UUID
	Name       string
	SizeBytes  int64
	Mime       string
	LastUsedAt time.Time
}

// ToAPI returns the wire form.
func (u Upload) ToAPI() api.FileRef {
	return api.FileRef{ID: u.ID, Path: "/files/" + u.ID.String(), Name: u.Name, SizeBytes: u.SizeBytes, Mime: u.Mime}
}

// Service writes the uploads table and the files behind it.
type Service struct {
	db        *gorm.DB
	clock     clockwork.Clock
	directory string
}

// NewService returns a Service that keeps its files under dataDirectory.
func NewService(db *gorm.DB, clock clockwork.Clock, dataDirectory string) *Service {
	return &Service{db: db, clock: clock, directory: filepath.Join(dataDirectory, "uploads")}
}

// CheckQuota refuses an owner who has too many unattached uploads. Call it before reading a body.
func (s *Service) CheckQuota(ctx context.Context, ownerID uuid.UUID) error {
	var count int64
	if err := s.db.WithContext(ctx).Table("unattached_uploads").Where("owner_id = ?", ownerID).Count(&count).Error; err != nil {
		return fmt.Errorf("count unattached uploads: %w", err)
	}
	if count >= maxUnattachedCount {
		return apperror.Conflict(api.ErrorCodeUploadQuotaExceeded,
			"the user has %d unattached uploads; the limit is %d", count, maxUnattachedCount)
	}
	return nil
}

// Store saves content as an unattached upload. name and mime are the client's unchecked values.
func (s *Service) Store(ctx context.Context, ownerID uuid.UUID, name, mime string, content io.Reader) (Upload, error) {
	name = normalizeName(name)
	upload := Upload{ID: uuid.New(), OwnerID: ownerID, Name: name, Mime: resolveMime(mime, name), LastUsedAt: s.clock.Now()}
	// The row comes first, so that the sweep finds the file if the process stops while writing it.
	db := s.db.WithContext(ctx)
	if err := db.Create(&upload).Error; err != nil {
		return Upload{}, fmt.Errorf("insert upload: %w", err)
	}
	var err error
	if upload.SizeBytes, err = writeFile(s.getPath(upload), content); err != nil {
		return Upload{}, errors.Join(err, s.removeFile(upload), db.Delete(&upload).Error)
	}
	return upload, db.Model(&upload).Update("size_bytes", upload.SizeBytes).Error
}

func writeFile(path string, content io.Reader) (sizeBytes int64, err error) {
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return 0, err
	}
	file, err := os.OpenFile(filepath.Clean(path), os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return 0, err
	}
	defer func() { err = errors.Join(err, file.Close()) }()

	sizeBytes, err = io.Copy(file, io.LimitReader(content, MaxSizeBytes+1))
	switch {
	case err != nil:
		return 0, err
	case sizeBytes > MaxSizeBytes:
		return 0, ErrTooLarge
	case sizeBytes == 0:
		return 0, apperror.Invalid(api.ErrorCodeFileEmpty, "the file has 0 bytes")
	}
	return sizeBytes, file.Sync()
}

// GetByID returns the upload, or not_found.
func (s *Service) GetByID(ctx context.Context, id uuid.UUID) (Upload, error) {
	var upload Upload
	err := s.db.WithContext(ctx).Take(&upload, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Upload{}, apperror.NotFound("file %s does not exist", id)
	}
	return upload, err
}

// OpenContent opens the upload's file. The caller closes it.
func (s *Service) OpenContent(upload Upload) (*os.File, error) {
	return os.Open(s.getPath(upload))
}

func (s *Service) getOwnerDirectory(ownerID uuid.UUID) string {
	return filepath.Join(s.directory, ownerID.String())
}

func (s *Service) getPath(upload Upload) string {
	return filepath.Join(s.getOwnerDirectory(upload.OwnerID), upload.ID.String())
}

func (s *Service) removeFile(upload Upload) error {
	if err := os.Remove(s.getPath(upload)); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
