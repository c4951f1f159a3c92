package postgres

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray binds as one uuid[] parameter, as in `id = ANY(?)`. GORM expands a plain slice to one
// parameter per element, which PostgreSQL limits to 65,535.
type UUIDArray []uuid.UUID

// Value returns the array literal.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}
