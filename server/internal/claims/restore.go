package claims

import (
	"context"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/validation"
)

const (
	restoreConcurrency = 16
	insertBatchSize    = 1000
)

type invoiceNumber struct {
	NurseID   uuid.UUID
	Number    int
	InvoiceID uuid.UUID
}

// reserveNumbers skips a number that is taken, and an invoice that has one.
func reserveNumbers(database *gorm.DB, numbers []invoiceNumber) error {
	if err := database.Clauses(clause.OnConflict{DoNothing: true}).CreateInBatches(numbers, insertBatchSize).Error; err != nil {
		return fmt.Errorf("reserve %d invoice numbers: %w", len(numbers), err)
	}
	return nil
}

// reserveReceivedNumbers runs after a restore from backup. Each number that the gateway received
// after the backup stays with its invoice, even if no phone ever learned that number.
func (service *Service) reserveReceivedNumbers(ctx context.Context, database *gorm.DB) error {
	var highestNumbers []invoiceNumber
	err := database.Raw(`
		SELECT id AS nurse_id, (SELECT coalesce(max(number), 0) FROM invoice_numbers WHERE nurse_id = nurses.id) AS number
		FROM nurses`).Scan(&highestNumbers).Error
	if err != nil {
		return fmt.Errorf("read the highest invoice numbers: %w", err)
	}

	var mutex sync.Mutex
	var numbers []invoiceNumber
	group, groupContext := errgroup.WithContext(ctx)
	group.SetLimit(restoreConcurrency)
	for _, highest := range highestNumbers {
		group.Go(func() error {
			receivedNumbers, err := service.gateway.ListReceivedNumbers(groupContext, highest.NurseID, highest.Number)
			mutex.Lock()
			defer mutex.Unlock()
			for _, received := range receivedNumbers {
				numbers = append(numbers, invoiceNumber{highest.NurseID, received.Number, received.InvoiceID})
			}
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return fmt.Errorf("list the invoice numbers that the gateway received: %w", err)
	}
	return reserveNumbers(database, numbers)
}

// restoreInvoice takes back a numbered invoice that a phone offers after a restore. The content
// of the later revision wins, and the two event logs are merged.
func (service *Service) restoreInvoice(tx *records.Transaction, change *records.Change, stored invoice) error {
	offered, err := decodeOffer(change)
	if err != nil {
		return err
	}
	isQueuedSince := offered.Revision == stored.Revision && stored.Status == api.InvoiceStatusDraft
	if offered.Revision <= stored.Revision && !isQueuedSince {
		stored.Events.addEvents(offered.Events...)
		return proposeEditableFields(change, stored.Events)
	}
	// A number that is taken never reached the gateway with this invoice, which then gets a new one.
	if err := reserveNumbers(tx.DB(), []invoiceNumber{{tx.NurseID, offered.Number, offered.ID}}); err != nil {
		return err
	}
	offered.Events.addEvents(stored.Events...)
	if offered.Status == api.InvoiceStatusQueued {
		offered.addQueuedEvents()
	}
	change.Proposed = change.PhoneRecord
	return service.registerInvoice(tx, change, offered)
}

// decodeOffer validates the two server-owned fields that an offer is trusted with.
func decodeOffer(change *records.Change) (invoice, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return invoice{}, err
	}
	serverFields := change.Sent.Pick("number", "events")
	for name, value := range serverFields {
		if failure := validation.ValidateValue(document.Components.Schemas["Invoice"].Value.Properties[name].Value, value); failure != nil {
			return invoice{}, failure.WithField(name)
		}
	}
	return decodePhoneInvoice(change.PhoneRecord.With(serverFields))
}
