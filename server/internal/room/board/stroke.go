package board

import (
	"time"

	"github.com/google/uuid"
	"github.com/twpayne/go-polyline"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
	"klasno/server/internal/text"
)

const maxTextLength = 200

// An encoded point takes about 3 bytes, against 14 as JSON numbers.
var pathCodec = polyline.Codec{Dim: 2, Scale: 1e4}

// Board is the row of one space's board. The first change creates it.
type Board struct {
	SpaceID         uuid.UUID `gorm:"primaryKey"`
	RoomID          uuid.UUID
	Revision        int
	ClearedRevision int
	OpenedAt        *time.Time
}

// Stroke is the row of a pen stroke, shape or text.
type Stroke struct {
	SpaceID         uuid.UUID
	Revision        int
	ID              uuid.UUID
	AuthorID        uuid.UUID
	AuthorUserID    *uuid.UUID
	Tool            api.BoardTool
	Shape           *api.BoardShape
	Color           api.BoardColor
	Size            int
	Path            string
	Text            *string
	CreatedAt       time.Time
	DeletedAt       *time.Time
	DeletedRevision *int
}

// TableName implements gorm's Tabler.
func (Stroke) TableName() string { return "board_strokes" }

// NewStroke validates command and returns its row, without Revision, AuthorUserID and CreatedAt.
func NewStroke(command api.BoardStrokeCommand, authorID uuid.UUID) (Stroke, error) {
	path, err := encodePath(command.Tool, command.Shape, command.Points)
	if err != nil {
		return Stroke{}, err
	}
	content, err := parseText(command.Tool, command.Text)
	if err != nil {
		return Stroke{}, err
	}
	return Stroke{
		SpaceID:  command.SpaceID,
		ID:       command.ID,
		AuthorID: authorID,
		Tool:     command.Tool,
		Shape:    command.Shape,
		Color:    command.Color,
		Size:     command.Size,
		Path:     path,
		Text:     content,
	}, nil
}

func (s Stroke) toAPI() api.BoardStroke {
	return api.BoardStroke{
		ID:       s.ID,
		Revision: s.Revision,
		AuthorID: s.AuthorID,
		Tool:     s.Tool,
		Shape:    s.Shape,
		Color:    s.Color,
		Size:     s.Size,
		Path:     s.Path,
		Text:     s.Text,
	}
}

func encodePath(tool api.BoardTool, shape *api.BoardShape, coordinates []float64) (string, error) {
	switch {
	case (tool == api.BoardToolShape) != (shape != nil):
		return "", apperror.Invalid(api.ErrorCodeInvalidRequest, "shape must be set if and only if tool is shape")
	case len(coordinates)%2 != 0:
		return "", apperror.Invalid(api.ErrorCodeInvalidRequest, "points has %d coordinates; expected an even count", len(coordinates))
	case tool == api.BoardToolShape && len(coordinates) != 4:
		return "", apperror.Invalid(api.ErrorCodeInvalidRequest, "points has %d coordinates; a shape needs 4", len(coordinates))
	case tool == api.BoardToolText && len(coordinates) != 2:
		return "", apperror.Invalid(api.ErrorCodeInvalidRequest, "points has %d coordinates; a text needs 2", len(coordinates))
	}
	for index, coordinate := range coordinates {
		if isOnBoard := coordinate >= 0 && coordinate <= 1; !isOnBoard {
			return "", apperror.Invalid(api.ErrorCodeInvalidRequest, "points[%d] is %g; expected 0 to 1", index, coordinate)
		}
	}
	path, err := pathCodec.EncodeFlatCoords(nil, coordinates)
	return string(path), err
}

func parseText(tool api.BoardTool, value *string) (*string, error) {
	if (tool == api.BoardToolText) != (value != nil) {
		return nil, apperror.Invalid(api.ErrorCodeInvalidRequest, "text must be set if and only if tool is text")
	}
	if value == nil {
		return nil, nil
	}
	line, err := text.ParseLine("text", *value, maxTextLength)
	return &line, err
}
