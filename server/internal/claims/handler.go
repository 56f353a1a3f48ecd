package claims

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/ratelimit"
	"chevet.fr/server/internal/records"
)

// eligibilityLimit is far above a day's bills, and stops an account from reading rights in bulk.
var eligibilityLimit = ratelimit.Rule{Name: "eligibility", Limit: 300, Window: time.Hour}

// Handler serves the claim operations of the API.
type Handler struct {
	service *Service
	limiter *ratelimit.Limiter
}

// NewHandler returns the HTTP operations of service.
func NewHandler(service *Service, limiter *ratelimit.Limiter) *Handler {
	return &Handler{service: service, limiter: limiter}
}

// SendInvoice implements POST /invoices/{number}/send.
func (handler *Handler) SendInvoice(ctx context.Context, request api.SendInvoiceRequestObject) (api.SendInvoiceResponseObject, error) {
	service := handler.service
	key := submissionKey{NurseID: identity.GetNurseID(ctx), Number: request.Number, Revision: request.Body.Revision}
	stored, isFound, err := findSubmission(service.database.WithContext(ctx), key)
	if err != nil {
		return nil, err
	}
	if !isFound {
		return nil, apierror.NotFound(fmt.Sprintf("revision %d of invoice number %d has no submission", key.Revision, key.Number))
	}
	if content := stored.Content; content.InvoiceID != request.Body.InvoiceID || content.TotalCents != request.Body.TotalCents {
		return nil, apierror.New(http.StatusUnprocessableEntity, "idempotency_key_reused", fmt.Sprintf(
			"revision %d of invoice number %d was queued with invoiceId %s and totalCents %d", key.Revision, key.Number, content.InvoiceID, content.TotalCents))
	}

	reply, err := service.deliverSubmission(ctx, key, stored)
	if err == nil {
		return api.SendInvoice200JSONResponse(reply), nil
	}
	if isFirstAttempt := stored.AttemptCount == 0; isFirstAttempt {
		err = errors.Join(err, service.enqueueDelivery(context.WithoutCancel(ctx), key, firstRetryDelay))
	}
	return nil, handler.translateGatewayError(ctx, err)
}

// ListInvoices implements GET /invoices.
func (handler *Handler) ListInvoices(ctx context.Context, request api.ListInvoicesRequestObject) (api.ListInvoicesResponseObject, error) {
	page, err := handler.service.store.PullEntity(ctx, identity.GetNurseID(ctx), api.EntityNameInvoice, request.Params.Since)
	if errors.Is(err, records.ErrInvalidCursor) {
		return nil, apierror.InvalidField("since", "since is not a cursor that this server issued")
	}
	if err != nil {
		return nil, err
	}
	return api.ListInvoices200JSONResponse{Invoices: page.Records, Cursor: page.Cursor, HasMore: page.HasMore}, nil
}

// CheckEligibility implements POST /eligibility.
func (handler *Handler) CheckEligibility(ctx context.Context, request api.CheckEligibilityRequestObject) (api.CheckEligibilityResponseObject, error) {
	if err := handler.limiter.Consume(ctx, eligibilityLimit, identity.GetNurseID(ctx).String()); err != nil {
		return nil, err
	}
	eligibility, err := handler.service.gateway.CheckEligibility(ctx, *request.Body)
	if err != nil {
		return nil, handler.translateGatewayError(ctx, err)
	}
	return api.CheckEligibility200JSONResponse(eligibility), nil
}

func (handler *Handler) translateGatewayError(ctx context.Context, err error) error {
	if !errors.Is(err, gateway.ErrUnavailable) {
		return err
	}
	handler.service.logger.WarnContext(ctx, "gateway request failed", "error", err)
	return apierror.New(http.StatusServiceUnavailable, "gateway_unavailable", "the claims gateway did not answer")
}
