package apptest

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
	"klasno/server/internal/user"
)

// createNumberedClasses stores the classes 1-B to 60-B and returns them with a teacher.
func createNumberedClasses(t *testing.T) (*actor, []user.Class) {
	h := startHarness(t)
	classes := make([]user.Class, 60)
	for index := range classes {
		classes[index] = user.Class{ID: uuid.New(), Name: fmt.Sprintf("%d-B", index+1)}
	}
	require.NoError(t, h.DB.Create(&classes).Error)
	return h.createUser(api.RoleTeacher, "Olena Marchenko"), classes
}

func TestListsFirstFiftyClassesInNumericOrder(t *testing.T) {
	teacher, classes := createNumberedClasses(t)

	actual := decode[api.ClassList](teacher.get("/classes"))

	require.True(t, actual.HasMore)
	require.Len(t, actual.Classes, 50)
	for index, class := range actual.Classes {
		require.Equal(t, classes[index].Name, class.Name)
	}
}

func TestClassSearchIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	teacher, classes := createNumberedClasses(t)

	actual := decode[api.ClassList](teacher.get("/classes?search=+57-b+"))

	require.Equal(t, []api.Class{{ID: classes[56].ID, Name: "57-B"}}, actual.Classes)
}

func TestClassListNamesSelectedClassBeyondPage(t *testing.T) {
	teacher, classes := createNumberedClasses(t)

	actual := decode[api.ClassList](teacher.get("/classes?selectedId=" + classes[59].ID.String()))

	require.Equal(t, &api.Class{ID: classes[59].ID, Name: "60-B"}, actual.Selected)
}
