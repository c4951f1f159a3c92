package httpapi

import (
	"context"

	"klasno/server/internal/auth"
	"klasno/server/internal/homework"
	"klasno/server/internal/upload"
)

// HomeworkHandlers serves homework, files and the mentor chat.
type HomeworkHandlers struct {
	MentorChatHandlers
	Homework *homework.Service
	Uploads  *upload.Service
}

// ListHomework returns one page of the caller's homework.
func (h HomeworkHandlers) ListHomework(ctx context.Context, request ListHomeworkRequestObject) (ListHomeworkResponseObject, error) {
	page, err := h.Homework.List(ctx, auth.GetPrincipal(ctx), request.Params)
	return ListHomework200JSONResponse(page), err
}

// GetHomework returns one homework.
func (h HomeworkHandlers) GetHomework(ctx context.Context, request GetHomeworkRequestObject) (GetHomeworkResponseObject, error) {
	result, err := h.Homework.Get(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetHomework200JSONResponse{HomeworkResponseJSONResponse(result)}, err
}

// SaveHomework creates or replaces homework.
func (h HomeworkHandlers) SaveHomework(ctx context.Context, request SaveHomeworkRequestObject) (SaveHomeworkResponseObject, error) {
	result, err := h.Homework.Save(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return SaveHomework200JSONResponse{HomeworkResponseJSONResponse(result)}, err
}

// SaveSubmissionDraft stores the student's draft.
func (h HomeworkHandlers) SaveSubmissionDraft(ctx context.Context, request SaveSubmissionDraftRequestObject) (SaveSubmissionDraftResponseObject, error) {
	submission, err := h.Homework.SaveDraft(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return SaveSubmissionDraft200JSONResponse{SubmissionResponseJSONResponse(submission)}, err
}

// SubmitHomework submits or resubmits the student's answer.
func (h HomeworkHandlers) SubmitHomework(ctx context.Context, request SubmitHomeworkRequestObject) (SubmitHomeworkResponseObject, error) {
	submission, err := h.Homework.Submit(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return SubmitHomework200JSONResponse{SubmissionResponseJSONResponse(submission)}, err
}

// ListHomeworkStudents returns who has submitted.
func (h HomeworkHandlers) ListHomeworkStudents(ctx context.Context, request ListHomeworkStudentsRequestObject) (ListHomeworkStudentsResponseObject, error) {
	students, err := h.Homework.ListStudents(ctx, auth.GetPrincipal(ctx), request.ID)
	return ListHomeworkStudents200JSONResponse{Students: students}, err
}

// GetSubmission returns a submitted version to its reviewer.
func (h HomeworkHandlers) GetSubmission(ctx context.Context, request GetSubmissionRequestObject) (GetSubmissionResponseObject, error) {
	submission, err := h.Homework.GetSubmission(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetSubmission200JSONResponse{SubmissionResponseJSONResponse(submission)}, err
}

// ReviewSubmission stores a grade and a comment.
func (h HomeworkHandlers) ReviewSubmission(ctx context.Context, request ReviewSubmissionRequestObject) (ReviewSubmissionResponseObject, error) {
	submission, err := h.Homework.Review(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return ReviewSubmission200JSONResponse{SubmissionResponseJSONResponse(submission)}, err
}

// DeleteHomework deletes the author's homework.
func (h HomeworkHandlers) DeleteHomework(ctx context.Context, request DeleteHomeworkRequestObject) (DeleteHomeworkResponseObject, error) {
	return DeleteHomework204Response{}, h.Homework.Delete(ctx, auth.GetPrincipal(ctx), request.ID)
}
