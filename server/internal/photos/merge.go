package photos

import (
	"fmt"
	"slices"

	"chevet.fr/server/internal/records"
)

const (
	photoIDsField = "photoIds"
	// maxPhotoCount is the limit of Prescription.photoIds in the API schema.
	maxPhotoCount = 50
)

// mergePhotoIDs applies only the pages that a phone added and removed, so that it keeps those of another phone.
func mergePhotoIDs(_ *records.Transaction, change *records.Change) error {
	if change.Operation != records.Update || change.Previous == nil {
		return nil
	}
	if change.IsDeleted {
		return records.ErrDiscard
	}
	if change.Stored == nil {
		return nil
	}
	storedIDs := change.Stored.IDs(photoIDsField)
	previousIDs := change.Previous.IDs(photoIDsField)
	phoneIDs := change.PhoneRecord.IDs(photoIDsField)
	mergedIDs := []any{}
	for _, id := range storedIDs {
		if slices.Contains(phoneIDs, id) || !slices.Contains(previousIDs, id) {
			mergedIDs = append(mergedIDs, id.String())
		}
	}
	for _, id := range phoneIDs {
		if !slices.Contains(storedIDs, id) && !slices.Contains(previousIDs, id) {
			mergedIDs = append(mergedIDs, id.String())
		}
	}
	if len(mergedIDs) > maxPhotoCount {
		return records.Refuse("invalid_field", photoIDsField, fmt.Sprintf("photoIds would list more than %d pages", maxPhotoCount))
	}
	change.Proposed[photoIDsField] = mergedIDs
	return nil
}
