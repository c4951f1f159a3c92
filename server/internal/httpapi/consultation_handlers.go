package httpapi

import (
	"context"
	"log/slog"

	"github.com/google/uuid"

	"klasno/server/internal/auth"
	"klasno/server/internal/config"
	"klasno/server/internal/consultation"
	"klasno/server/internal/roomlifecycle"
)

// ConsultationHandlers serves the consultation operations and the pages behind their links.
type ConsultationHandlers struct {
	Consultations *consultation.Service
	Lifecycle     *roomlifecycle.Service
	Apps          config.Consultation
}

func (h ConsultationHandlers) ListConsultations(ctx context.Context, request ListConsultationsRequestObject) (ListConsultationsResponseObject, error) {
	consultations, err := h.Consultations.List(ctx, auth.GetPrincipal(ctx), request.Params.From, request.Params.To)
	return ListConsultations200JSONResponse{Consultations: consultations}, err
}

func (h ConsultationHandlers) CreateConsultation(ctx context.Context, request CreateConsultationRequestObject) (CreateConsultationResponseObject, error) {
	if err := h.Consultations.Create(ctx, auth.GetPrincipal(ctx), *request.Body); err != nil {
		return nil, err
	}
	response, err := h.readConsultation(ctx, request.Body.ID)
	return CreateConsultation200JSONResponse{response}, err
}

func (h ConsultationHandlers) GetConsultation(ctx context.Context, request GetConsultationRequestObject) (GetConsultationResponseObject, error) {
	response, err := h.readConsultation(ctx, request.ID)
	return GetConsultation200JSONResponse{response}, err
}

func (h ConsultationHandlers) GetConsultationLink(ctx context.Context, request GetConsultationLinkRequestObject) (GetConsultationLinkResponseObject, error) {
	url, err := h.Consultations.GetLink(ctx, auth.GetPrincipal(ctx), request.ID)
	return GetConsultationLink200JSONResponse{URL: url}, err
}

func (h ConsultationHandlers) ResendInvitation(ctx context.Context, request ResendInvitationRequestObject) (ResendInvitationResponseObject, error) {
	if err := h.Consultations.Resend(ctx, auth.GetPrincipal(ctx), request.ID); err != nil {
		return nil, err
	}
	h.evictRevokedGuest(ctx, request.ID)
	response, err := h.readConsultation(ctx, request.ID)
	return ResendInvitation200JSONResponse{response}, err
}

func (h ConsultationHandlers) OpenConsultation(ctx context.Context, request OpenConsultationRequestObject) (OpenConsultationResponseObject, error) {
	response, err := h.changeConsultationStatus(ctx, request.ID, h.Consultations.Open)
	return OpenConsultation200JSONResponse{response}, err
}

func (h ConsultationHandlers) EndConsultation(ctx context.Context, request EndConsultationRequestObject) (EndConsultationResponseObject, error) {
	response, err := h.changeConsultationStatus(ctx, request.ID, h.Consultations.End)
	return EndConsultation200JSONResponse{response}, err
}

func (h ConsultationHandlers) CancelConsultation(ctx context.Context, request CancelConsultationRequestObject) (CancelConsultationResponseObject, error) {
	response, err := h.changeConsultationStatus(ctx, request.ID, h.Consultations.Cancel)
	return CancelConsultation200JSONResponse{response}, err
}

func (h ConsultationHandlers) DescribeInvitation(ctx context.Context, request DescribeInvitationRequestObject) (DescribeInvitationResponseObject, error) {
	invitation, err := h.Consultations.DescribeInvitation(ctx, request.Body.Token)
	return DescribeInvitation200JSONResponse(invitation), err
}

func (h ConsultationHandlers) RedeemInvitation(ctx context.Context, request RedeemInvitationRequestObject) (RedeemInvitationResponseObject, error) {
	session, err := h.Consultations.Redeem(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	h.evictRevokedGuest(ctx, session.ConsultationID)
	return RedeemInvitation200JSONResponse(session), nil
}

// evictRevokedGuest only logs a failure: the revocation is committed, and the periodic sweep retries.
func (h ConsultationHandlers) evictRevokedGuest(ctx context.Context, id uuid.UUID) {
	if err := h.Lifecycle.SweepRoom(ctx, id); err != nil {
		slog.WarnContext(ctx, "evict revoked guest", "room_id", id, "error", err)
	}
}

func (h ConsultationHandlers) changeConsultationStatus(ctx context.Context, id uuid.UUID, commitStatus func(context.Context, auth.Principal, uuid.UUID) error) (ConsultationResponseJSONResponse, error) {
	if err := commitStatus(ctx, auth.GetPrincipal(ctx), id); err != nil {
		return ConsultationResponseJSONResponse{}, err
	}
	if err := h.Lifecycle.ApplyStatus(ctx, id); err != nil {
		return ConsultationResponseJSONResponse{}, err
	}
	return h.readConsultation(ctx, id)
}

func (h ConsultationHandlers) readConsultation(ctx context.Context, id uuid.UUID) (ConsultationResponseJSONResponse, error) {
	details, err := h.Consultations.Get(ctx, auth.GetPrincipal(ctx), id)
	return ConsultationResponseJSONResponse(details), err
}
