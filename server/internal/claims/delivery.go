package claims

import (
	"context"
	"errors"
	"fmt"
	"time"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/gateway"
	"chevet.fr/server/internal/records"
)

const (
	// leaseMargin is the time that a delivery has to store the reply, after the gateway's timeout.
	leaseMargin       = 5 * time.Second
	replyPollInterval = 50 * time.Millisecond
	// duplicateRejectCode is the funds' code for a number that they are already processing.
	duplicateRejectCode = "0180 051"
)

// deliverSubmission returns the gateway's reply, calling the gateway only if none is stored and no
// other delivery is in progress. The send operation and the delivery task both use it.
func (service *Service) deliverSubmission(ctx context.Context, key submissionKey, stored submission) (api.SendReply, error) {
	if stored.Reply != nil {
		return *stored.Reply, nil
	}
	leaseDuration := service.settings.GatewayTimeout + leaseMargin
	hasLease, err := acquireLease(service.database.WithContext(ctx), key, leaseDuration)
	if err != nil {
		return api.SendReply{}, err
	}
	if !hasLease {
		return service.waitForReply(ctx, key)
	}

	// The reply is stored even if the phone disconnects.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), leaseDuration)
	defer cancel()
	reply, err := service.gateway.SubmitClaim(ctx, stored.Content)
	if errors.Is(err, gateway.ErrKeyReused) {
		// Only a restore can lose a revision that the gateway holds. Retrying would never succeed.
		reply = api.SendReply{Outcome: api.SendReplyOutcomeRejected, RejectCode: new(duplicateRejectCode)}
	} else if err != nil {
		return api.SendReply{}, errors.Join(err, releaseLease(service.database.WithContext(ctx), key))
	}
	return reply, service.recordReply(ctx, key, stored.Content, reply)
}

// waitForReply gives a concurrent repeat the outcome of the delivery that holds the lease.
func (service *Service) waitForReply(ctx context.Context, key submissionKey) (api.SendReply, error) {
	deadline := time.Now().Add(service.settings.GatewayTimeout)
	for {
		stored, _, err := findSubmission(service.database.WithContext(ctx), key)
		switch {
		case err != nil:
			return api.SendReply{}, err
		case stored.Reply != nil:
			return *stored.Reply, nil
		case !stored.IsLeased || time.Now().After(deadline):
			return api.SendReply{}, fmt.Errorf("%w: a concurrent delivery of submission %s got no reply", gateway.ErrUnavailable, key)
		}
		time.Sleep(replyPollInterval)
	}
}

func (service *Service) recordReply(ctx context.Context, key submissionKey, content gateway.Submission, reply api.SendReply) error {
	var events []api.InvoiceEvent
	for _, share := range content.Shares {
		eventType := api.InvoiceEventTypeSent
		if reply.Outcome == api.SendReplyOutcomeRejected {
			eventType = api.InvoiceEventTypeRejected
		}
		event := newServerEvent(eventType, key.Revision, share.Payer)
		event.RejectCode, event.RejectText = reply.RejectCode, reply.RejectText
		events = append(events, event)
	}
	return service.store.Write(ctx, key.NurseID, func(tx *records.Transaction) error {
		if err := saveReply(tx.DB(), key, reply); err != nil {
			return err
		}
		return appendInvoiceEvents(tx, content.InvoiceID, events...)
	})
}
