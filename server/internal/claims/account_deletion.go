package claims

import (
	"fmt"
	"net/http"

	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/records"
)

// CheckAllDelivered returns a 409 error while the gateway has not answered one of the nurse's submissions.
func CheckAllDelivered(tx *records.Transaction) error {
	var submissionCount int64
	if err := tx.DB().Model(&submission{}).Where("nurse_id = ? AND reply IS NULL", tx.NurseID).Count(&submissionCount).Error; err != nil {
		return fmt.Errorf("count the undelivered submissions: %w", err)
	}
	if submissionCount > 0 {
		return apierror.New(http.StatusConflict, "claims_undelivered", fmt.Sprintf("%d submissions are not delivered yet", submissionCount))
	}
	return nil
}
