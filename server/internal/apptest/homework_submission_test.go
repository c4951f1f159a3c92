package apptest

import (
	"fmt"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klasno/server/internal/api"
)

func TestSubmissionOfFiveFilesKeepsTheirOrder(t *testing.T) {
	f := startHarness(t).createHomework()
	expected := f.student.createUploads(5)

	actual := decode[api.Submission](f.submit("", expected...))

	assert.Equal(t, api.SubmissionStatusSubmitted, actual.Status)
	assert.Equal(t, expected, actual.Files)
}

func TestSubmissionOfASixthFileIsRefusedAndChangesNothing(t *testing.T) {
	f := startHarness(t).createHomework()
	files := f.student.createUploads(6)

	f.submit("", files...).requireCode(api.ErrorCodeTooManyFiles)
	f.saveDraft("", files...).requireCode(api.ErrorCodeTooManyFiles)

	assert.Nil(t, f.getOwnSubmission())
}

func TestSubmissionNeedsTextOrAFile(t *testing.T) {
	startHarness(t).createHomework().submit(" \n ").requireCode(api.ErrorCodeSubmissionEmpty)
}

func TestSubmissionTextIsLimitedTo20000CodePoints(t *testing.T) {
	f := startHarness(t).createHomework()

	f.submit(strings.Repeat("😀", 20_000)).requireOK()
	f.submit(strings.Repeat("😀", 20_001)).requireCode(api.ErrorCodeTextTooLong)
}

func TestSubmissionCannotAttachAnotherUsersFile(t *testing.T) {
	f := startHarness(t).createHomework()

	f.submit("", f.classmate.createUpload()).requireCode(api.ErrorCodeFileUnavailable)
}

func TestDraftKeepsItsTextAndFiles(t *testing.T) {
	f := startHarness(t).createHomework()
	files := f.student.createUploads(2)

	f.saveDraft("Task 1: 90°", files...).requireOK()

	assert.Equal(t, &api.Answer{Text: "Task 1: 90°", Files: files}, f.getOwnSubmission().Draft)
}

func TestDraftIsHiddenFromTheTeacher(t *testing.T) {
	f := startHarness(t).createHomework()

	draft := decode[api.Submission](f.saveDraft("Not ready"))

	f.teacher.get(getSubmissionPath(draft)).requireCode(api.ErrorCodeNotFound)
	students := decode[api.HomeworkStudentList](f.teacher.get(f.path + "/students")).Students
	assert.Nil(t, students[1].Submission)
}

func TestDraftEqualToTheSubmittedVersionIsDiscarded(t *testing.T) {
	f := startHarness(t).createHomework()
	f.submit("First").requireOK()
	f.saveDraft("Second").requireOK()

	assert.Nil(t, decode[api.Submission](f.saveDraft("First")).Draft)
}

func TestSubmissionEditsAreHiddenUntilResubmitted(t *testing.T) {
	f := startHarness(t).createHomework()
	expected := decode[api.Submission](f.submit("First"))

	f.saveDraft("Second", f.student.createUpload()).requireOK()

	assert.Equal(t, expected, decode[api.Submission](f.teacher.get(getSubmissionPath(expected))))
}

func TestSubmissionIsLateOnlyAfterTheDeadline(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()

	h.clock.Advance(24 * time.Hour)
	assert.False(t, decode[api.Submission](f.submit("At the deadline")).IsLate)
	h.clock.Advance(time.Second)
	assert.True(t, decode[api.Submission](f.submit("After the deadline")).IsLate)
}

func TestSubmissionRepeatedAfterTheDeadlineKeepsItsVersionAndTime(t *testing.T) {
	h := startHarness(t)
	f := h.createHomework()
	expected := decode[api.Submission](f.submit("Answer"))
	h.clock.Advance(48 * time.Hour)

	assert.Equal(t, expected, decode[api.Submission](f.submit("Answer")))
}

func TestSubmissionsSentConcurrentlyBecomeVersionsOfOne(t *testing.T) {
	f := startHarness(t).createHomework()

	var group sync.WaitGroup
	for index := range 4 {
		group.Go(func() { f.submit(fmt.Sprint("Answer ", index)) })
	}
	group.Wait()

	assert.Equal(t, 4, f.getOwnSubmission().Version)
}

func TestReviewReachesTheStudent(t *testing.T) {
	f := startHarness(t).createHomework()

	f.mentor.reviewSubmission(decode[api.Submission](f.submit("Answer")), " 11 ").requireOK()

	actual := f.getOwnSubmission()
	require.Equal(t, api.SubmissionStatusReviewed, actual.Status)
	assert.Equal(t, "11", actual.Review.Grade)
	assert.Equal(t, "Check task 4.", actual.Review.Comment)
	assert.Equal(t, "Natalia Koval", *actual.Review.ReviewerName)
}

func TestReviewCanBeCorrected(t *testing.T) {
	f := startHarness(t).createHomework()
	submission := decode[api.Submission](f.submit("Answer"))
	f.teacher.reviewSubmission(submission, "1").requireOK()

	assert.Equal(t, "11", decode[api.Submission](f.teacher.reviewSubmission(submission, "11")).Review.Grade)
}

func TestReviewOfAChangedVersionIsRefused(t *testing.T) {
	f := startHarness(t).createHomework()
	first := decode[api.Submission](f.submit("First"))
	f.submit("Second").requireOK()

	f.teacher.reviewSubmission(first, "11").requireCode(api.ErrorCodeSubmissionChanged)
}

func TestReviewNeedsAGradeOf1To20CodePoints(t *testing.T) {
	f := startHarness(t).createHomework()
	submission := decode[api.Submission](f.submit("Answer"))

	f.teacher.reviewSubmission(submission, " ").requireCode(api.ErrorCodeTextEmpty)
	f.teacher.reviewSubmission(submission, strings.Repeat("я", 21)).requireCode(api.ErrorCodeTextTooLong)
	f.teacher.reviewSubmission(submission, strings.Repeat("я", 20)).requireOK()
}

func TestReviewedSubmissionCannotBeEdited(t *testing.T) {
	f := startHarness(t).createHomework()
	f.teacher.reviewSubmission(decode[api.Submission](f.submit("First")), "7").requireOK()

	f.saveDraft("Second").requireCode(api.ErrorCodeSubmissionReviewed)
	f.submit("Second").requireCode(api.ErrorCodeSubmissionReviewed)
}

func TestReviewByTheMentorOfAClassmateIsRefused(t *testing.T) {
	f := startHarness(t).createHomework()
	submission := decode[api.Submission](f.classmate.post(f.path+"/submit", newAnswer("Answer")))

	f.mentor.reviewSubmission(submission, "11").requireCode(api.ErrorCodeForbidden)
}

func TestSubmissionIsAnnouncedToItsReviewersButNotToClassmates(t *testing.T) {
	f := startHarness(t).createHomework()
	teacher, mentor, classmate := f.teacher.connect(), f.mentor.connect(), f.classmate.connect()

	f.submit("Answer").requireOK()

	expected := []api.HomeworkChangedEvent{{HomeworkID: f.id}}
	assert.Equal(t, expected, drain[api.HomeworkChangedEvent](teacher, "homework:changed"))
	assert.Equal(t, expected, drain[api.HomeworkChangedEvent](mentor, "homework:changed"))
	assert.Empty(t, drain[api.HomeworkChangedEvent](classmate, "homework:changed"))
}
