package lesson

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"
)

// drawSchoolTime draws a time after 05:00, an hour that exists exactly once on every day.
func drawSchoolTime(t *rapid.T, label string, location *time.Location) time.Time {
	return time.Date(2027, time.January, rapid.IntRange(1, 730).Draw(t, label+"Day"),
		rapid.IntRange(5, 23).Draw(t, label+"Hour"), rapid.IntRange(0, 59).Draw(t, label+"Minute"), 0, 0, location)
}

func drawLocation(t *rapid.T) *time.Location {
	name := rapid.SampledFrom([]string{"Europe/Kyiv", "America/New_York", "Australia/Lord_Howe", "UTC"}).Draw(t, "zone")
	location, err := time.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestWeeklyStartsKeepTheWeekdayAndTimeOfDay(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		first := drawSchoolTime(t, "first", drawLocation(t))
		dayCount := rapid.IntRange(0, maxSeriesDayCount).Draw(t, "dayCount")

		starts, err := listWeeklyStarts(first, time.Date(first.Year(), first.Month(), first.Day()+dayCount, 0, 0, 0, 0, time.UTC))

		require.NoError(t, err)
		require.Len(t, starts, dayCount/7+1)
		for _, start := range starts {
			require.Equal(t, first.Format("Mon 15:04"), start.Format("Mon 15:04"))
		}
	})
}

func TestMovedSeriesEqualsASeriesCreatedAtTheNewTime(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		location := drawLocation(t)
		oldFirst, newFirst := drawSchoolTime(t, "old", location), drawSchoolTime(t, "new", location)
		dayOffset := 7 * rapid.IntRange(0, 52).Draw(t, "weekIndex")
		expected := newFirst.AddDate(0, 0, dayOffset)

		actual := shiftStart(oldFirst.AddDate(0, 0, dayOffset).UTC(), oldFirst.UTC(), newFirst)

		require.Equal(t, expected, actual)
	})
}
