package lesson

import (
	"time"

	"klasno/server/internal/api"
	"klasno/server/internal/apperror"
)

const (
	daysPerWeek       = 7
	maxSeriesDayCount = 366
)

// listWeeklyStarts returns firstStart and each later start through lastDate, at the same time of day
// in firstStart's location. Only the calendar date of lastDate counts.
func listWeeklyStarts(firstStart, lastDate time.Time) ([]time.Time, error) {
	dayCount := countDaysBetween(firstStart, lastDate)
	if dayCount < 0 || dayCount > maxSeriesDayCount {
		return nil, apperror.Invalid(api.ErrorCodeInvalidRepeatEnd,
			"repeatUntil is %d days after startsAt; it must be 0 to %d", dayCount, maxSeriesDayCount)
	}
	// AddDate would resolve a repeated hour at the end of daylight saving time, so the first start is kept as given.
	starts := []time.Time{firstStart}
	for dayOffset := daysPerWeek; dayOffset <= dayCount; dayOffset += daysPerWeek {
		starts = append(starts, firstStart.AddDate(0, 0, dayOffset))
	}
	return starts, nil
}

// shiftStart moves start as another lesson of its series moved from oldStart to newStart: by the
// same number of calendar days, to the same time of day in newStart's location.
func shiftStart(start, oldStart, newStart time.Time) time.Time {
	location := newStart.Location()
	if start.Equal(oldStart) {
		return newStart
	}
	return newStart.AddDate(0, 0, countDaysBetween(oldStart.In(location), start.In(location)))
}

// countDaysBetween subtracts the calendar dates of two times, each in its own location.
func countDaysBetween(from, to time.Time) int {
	toUTCDate := func(t time.Time) time.Time { return time.Date(t.Year(), t.Month(), t.Day(), 0, 0, 0, 0, time.UTC) }
	return int(toUTCDate(to).Sub(toUTCDate(from)) / (24 * time.Hour))
}
