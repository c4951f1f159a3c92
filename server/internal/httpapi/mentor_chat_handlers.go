package httpapi

import (
	"context"

	"klasno/server/internal/auth"
	"klasno/server/internal/mentorchat"
)

// MentorChatHandlers serves the mentor chat.
type MentorChatHandlers struct {
	MentorChat *mentorchat.Service
}

// ListMentorThreads returns the caller's threads.
func (h MentorChatHandlers) ListMentorThreads(ctx context.Context, _ ListMentorThreadsRequestObject) (ListMentorThreadsResponseObject, error) {
	threads, err := h.MentorChat.ListThreads(ctx, auth.GetPrincipal(ctx))
	return ListMentorThreads200JSONResponse{Threads: threads}, err
}

// ListMentorMessages returns one page of a thread.
func (h MentorChatHandlers) ListMentorMessages(ctx context.Context, request ListMentorMessagesRequestObject) (ListMentorMessagesResponseObject, error) {
	page, err := h.MentorChat.ListMessages(ctx, auth.GetPrincipal(ctx), request.ID, request.Params.BeforeSequence)
	return ListMentorMessages200JSONResponse(page), err
}

// SendMentorMessage stores a message.
func (h MentorChatHandlers) SendMentorMessage(ctx context.Context, request SendMentorMessageRequestObject) (SendMentorMessageResponseObject, error) {
	message, err := h.MentorChat.SendMessage(ctx, auth.GetPrincipal(ctx), request.ID, *request.Body)
	return SendMentorMessage200JSONResponse(message), err
}

// MarkMentorThreadRead advances the caller's read position.
func (h MentorChatHandlers) MarkMentorThreadRead(ctx context.Context, request MarkMentorThreadReadRequestObject) (MarkMentorThreadReadResponseObject, error) {
	return MarkMentorThreadRead204Response{}, h.MentorChat.MarkRead(ctx, auth.GetPrincipal(ctx), request.ID, request.Body.Sequence)
}
