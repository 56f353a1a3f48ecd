package claims

import (
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// invoice holds the fields of api.Invoice that the server acts on. Number is 0 until one is assigned.
type invoice struct {
	ID                      uuid.UUID
	PatientID               uuid.UUID
	VisitIDs                []uuid.UUID
	Number                  int
	Revision                int
	Status                  api.InvoiceStatus
	Mode                    api.InvoiceMode
	Lines                   []api.InvoiceLine
	TotalCents              int
	FundShareCents          int
	ComplementaryShareCents int
	PatientShareCents       int
	Patient                 api.InvoicePatient
	Prescriptions           []api.InvoicePrescription
	WriteOffs               []api.WriteOff
	Events                  eventLog
}

// insurers are the payers that are billed through the gateway.
var insurers = []api.Payer{api.PayerFund, api.PayerComplementary}

func (claim *invoice) getShareCents(insurer api.Payer) int {
	if insurer == api.PayerFund {
		return claim.FundShareCents
	}
	return claim.ComplementaryShareCents
}

// decodePhoneInvoice refuses an invoice whose amounts do not add up.
func decodePhoneInvoice(fields records.Fields) (invoice, error) {
	claim, err := records.Decode[invoice](fields)
	if err != nil {
		return claim, err
	}
	return claim, claim.checkAmounts()
}

func (claim *invoice) checkAmounts() error {
	lineSum := 0
	for _, line := range claim.Lines {
		if !slices.Contains(claim.VisitIDs, line.VisitID) {
			return records.Refuse("invoice_inconsistent", "lines", fmt.Sprintf("a line bills visit %s, which is not in visitIds", line.VisitID))
		}
		lineSum += line.AmountCents
	}
	if lineSum != claim.TotalCents {
		return records.Refuse("invoice_inconsistent", "totalCents", fmt.Sprintf("totalCents is %d, but the lines add up to %d", claim.TotalCents, lineSum))
	}
	if shareSum := claim.FundShareCents + claim.ComplementaryShareCents + claim.PatientShareCents; shareSum != claim.TotalCents {
		return records.Refuse("invoice_inconsistent", "totalCents", fmt.Sprintf("totalCents is %d, but the shares add up to %d", claim.TotalCents, shareSum))
	}
	return nil
}

// hasSameContent ignores times and the card mode, which differ when two phones bill the same care.
func (claim *invoice) hasSameContent(other invoice) bool {
	return slices.Equal(claim.VisitIDs, other.VisitIDs) &&
		claim.FundShareCents == other.FundShareCents &&
		claim.ComplementaryShareCents == other.ComplementaryShareCents &&
		slices.EqualFunc(claim.Lines, other.Lines, isSameLine) &&
		reflect.DeepEqual(claim.Patient, other.Patient) &&
		reflect.DeepEqual(claim.Prescriptions, other.Prescriptions)
}

func isSameLine(first, second api.InvoiceLine) bool {
	return first.LetterKey == second.LetterKey && first.AmountCents == second.AmountCents && reflect.DeepEqual(first.ActCode, second.ActCode)
}

// listBilledLines leaves out the acts that are not paid, which a claim must not list (NGAP article 11B).
func (claim *invoice) listBilledLines() []api.InvoiceLine {
	return slices.DeleteFunc(slices.Clone(claim.Lines), func(line api.InvoiceLine) bool { return line.AmountCents == 0 })
}
