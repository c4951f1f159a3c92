package breakout

import (
	"flag"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

func createIDs(count int) []uuid.UUID {
	ids := make([]uuid.UUID, count)
	for index := range ids {
		ids[index] = uuid.UUID{byte(index + 1)}
	}
	return ids
}

func listSizes(groups [][]uuid.UUID) []int {
	var sizes []int
	for _, group := range groups {
		sizes = append(sizes, len(group))
	}
	return sizes
}

// checkAssignments runs property on seeded assignments of 2 to 100 students.
func checkAssignments(t *testing.T, property func(t *rapid.T, studentIDs []uuid.UUID, size int, groups [][]uuid.UUID)) {
	require.NoError(t, flag.Set("rapid.seed", "1"))
	require.NoError(t, flag.Set("rapid.checks", "500"))
	rapid.Check(t, func(t *rapid.T) {
		studentIDs := createIDs(rapid.IntRange(2, 100).Draw(t, "studentCount"))
		size := rapid.IntRange(2, 3).Draw(t, "size")
		groups, err := ShuffleIntoGroups(studentIDs, size, rand.New(rand.NewPCG(rapid.Uint64().Draw(t, "seed"), 0)))
		require.NoError(t, err)
		property(t, studentIDs, size, groups)
	})
}

func TestAssignsEveryStudentExactlyOnce(t *testing.T) {
	checkAssignments(t, func(t *rapid.T, studentIDs []uuid.UUID, _ int, groups [][]uuid.UUID) {
		require.ElementsMatch(t, studentIDs, slices.Concat(groups...))
	})
}

func TestOnlyLastGroupDiffersInSizeAndNobodyIsAlone(t *testing.T) {
	checkAssignments(t, func(t *rapid.T, _ []uuid.UUID, size int, groups [][]uuid.UUID) {
		sizes := listSizes(groups)
		last := len(sizes) - 1
		require.True(t, slices.Equal(slices.Repeat([]int{size}, last), sizes[:last]), "sizes: %v", sizes)
		require.True(t, sizes[last] >= 2 && sizes[last] <= size+1, "sizes: %v", sizes)
	})
}

func TestResolvesUnchangedPreviewToItself(t *testing.T) {
	checkAssignments(t, func(t *rapid.T, studentIDs []uuid.UUID, _ int, groups [][]uuid.UUID) {
		actual, err := ResolveAssignment(groups, studentIDs)
		require.NoError(t, err)
		require.Equal(t, groups, actual)
	})
}

func TestDistributesRemainder(t *testing.T) {
	for _, testCase := range []struct {
		studentCount, size int
		expected           []int
	}{{7, 2, []int{2, 2, 3}}, {7, 3, []int{3, 4}}, {8, 3, []int{3, 3, 2}}, {2, 3, []int{2}}} {
		groups, err := ShuffleIntoGroups(createIDs(testCase.studentCount), testCase.size, rand.New(rand.NewPCG(1, 0)))
		require.NoError(t, err)
		require.Equal(t, testCase.expected, listSizes(groups))
	}
}

func TestAddsStudentWhoJoinedAfterPreviewToSmallestGroup(t *testing.T) {
	ids := createIDs(6)

	actual, err := ResolveAssignment([][]uuid.UUID{ids[:3], ids[3:5]}, ids)

	require.NoError(t, err)
	require.Equal(t, [][]uuid.UUID{ids[:3], ids[3:]}, actual)
}

func TestDropsGroupWhoseStudentsLeftAfterPreview(t *testing.T) {
	ids := createIDs(4)

	actual, err := ResolveAssignment([][]uuid.UUID{ids[:2], ids[2:]}, ids[2:])

	require.NoError(t, err)
	require.Equal(t, [][]uuid.UUID{ids[2:]}, actual)
}

func TestRejectsStudentInTwoGroups(t *testing.T) {
	ids := createIDs(3)

	_, err := ResolveAssignment([][]uuid.UUID{ids[:2], ids[1:]}, ids)

	require.True(t, apperror.HasCode(err, api.ErrorCodeInvalidRequest))
}
