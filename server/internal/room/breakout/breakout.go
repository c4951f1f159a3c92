// Package breakout decides which students share a group.
package breakout

import (
	"math/rand/v2"
	"slices"

	"github.com/google/uuid"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

const minStudentCount = 2

// ShuffleIntoGroups splits studentIDs at random into groups of size. A remainder of one joins the
// last group; a larger remainder is a group of its own.
func ShuffleIntoGroups(studentIDs []uuid.UUID, size int, random *rand.Rand) ([][]uuid.UUID, error) {
	if err := checkStudentCount(len(studentIDs)); err != nil {
		return nil, err
	}
	shuffledIDs := slices.Clone(studentIDs)
	random.Shuffle(len(shuffledIDs), func(left, right int) {
		shuffledIDs[left], shuffledIDs[right] = shuffledIDs[right], shuffledIDs[left]
	})
	groups := slices.Collect(slices.Chunk(shuffledIDs, size))
	if last := len(groups) - 1; len(groups[last]) == 1 {
		groups[last-1] = append(groups[last-1], groups[last][0])
		groups = groups[:last]
	}
	return groups, nil
}

// ResolveAssignment applies the host's preview to the students who are present now. Absent
// students and empty groups are dropped, and each unassigned student joins the smallest group.
func ResolveAssignment(preview [][]uuid.UUID, studentIDs []uuid.UUID) ([][]uuid.UUID, error) {
	if err := checkStudentCount(len(studentIDs)); err != nil {
		return nil, err
	}
	isAssigned := map[uuid.UUID]bool{}
	var groups [][]uuid.UUID
	for _, previewIDs := range preview {
		var group []uuid.UUID
		for _, id := range previewIDs {
			if isAssigned[id] {
				return nil, apperror.Invalid(api.ErrorCodeInvalidRequest, "groups names participant %s twice", id)
			}
			isAssigned[id] = true
			if slices.Contains(studentIDs, id) {
				group = append(group, id)
			}
		}
		if len(group) > 0 {
			groups = append(groups, group)
		}
	}
	if len(groups) == 0 {
		return nil, apperror.Invalid(api.ErrorCodeInvalidRequest, "groups names no student who is in the room")
	}
	for _, id := range studentIDs {
		if !isAssigned[id] {
			index := findSmallestGroupIndex(groups)
			groups[index] = append(groups[index], id)
		}
	}
	return groups, nil
}

func findSmallestGroupIndex(groups [][]uuid.UUID) int {
	smallestIndex := 0
	for index, group := range groups {
		if len(group) < len(groups[smallestIndex]) {
			smallestIndex = index
		}
	}
	return smallestIndex
}

func checkStudentCount(studentCount int) error {
	if studentCount < minStudentCount {
		return apperror.Conflict(api.ErrorCodeTooFewStudents, "the room has %d students; groups need %d", studentCount, minStudentCount)
	}
	return nil
}
