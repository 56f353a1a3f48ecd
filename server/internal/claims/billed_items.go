package claims

import (
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// formatBilledItemIDs returns, as a PostgreSQL array literal, the ids of what no other invoice may bill:
// each visit that has a line, and the patient's daily fee for each date (NGAP article 23.3).
func (claim *invoice) formatBilledItemIDs() string {
	var itemIDs []string
	for _, line := range claim.Lines {
		itemIDs = append(itemIDs, line.VisitID.String())
		if line.Reason == api.LineReasonDailyFee {
			date, _, _ := strings.Cut(line.PerformedAt, "T")
			itemIDs = append(itemIDs, uuid.NewSHA1(claim.PatientID, []byte("daily_fee/"+date)).String())
		}
	}
	slices.Sort(itemIDs)
	return "{" + strings.Join(slices.Compact(itemIDs), ",") + "}"
}

// releaseDroppedItems lets another invoice bill what an earlier revision billed and this one does not.
func releaseDroppedItems(tx *records.Transaction, claim invoice) error {
	if claim.Revision == 1 {
		return nil
	}
	err := tx.DB().Exec("DELETE FROM billed_items WHERE nurse_id = ? AND invoice_id = ? AND item_id <> ALL (CAST(? AS uuid[]))",
		tx.NurseID, claim.ID, claim.formatBilledItemIDs()).Error
	if err != nil {
		return fmt.Errorf("release the items that invoice %s no longer bills: %w", claim.ID, err)
	}
	return nil
}
