package mergerules_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"chevet.fr/server/internal/records"
)

var undo = records.Fields{"status": "done", "validatedAt": nil, "invoiceId": nil}

func TestStaleSkipLeavesAVisitValidated(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)

	fixture.Synchronize(t, fixture.plannedVisit.Update(records.Fields{"status": "skipped", "skipReason": "other"}))

	assert.Equal(t, fixture.validatedVisit.Fields, fixture.Find(fixture.plannedVisit))
}

func TestStaleDeletionKeepsAValidatedVisit(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)

	fixture.Synchronize(t, fixture.plannedVisit.Delete())

	assert.Equal(t, fixture.validatedVisit.Fields, fixture.Find(fixture.plannedVisit))
}

func TestValidationRecreatesADeletedVisit(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.plannedVisit.Delete())

	fixture.validateVisit(t)

	assert.Equal(t, fixture.validatedVisit.Fields, fixture.Find(fixture.plannedVisit))
}

func TestSkipDoesNotRecreateADeletedVisit(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.plannedVisit.Delete())

	fixture.Synchronize(t, fixture.plannedVisit.Update(records.Fields{"status": "skipped"}))

	assert.Nil(t, fixture.Find(fixture.plannedVisit))
}

func TestReplanningRecreatesADeletedVisit(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.plannedVisit.Delete())
	fixture.Synchronize(t, fixture.plannedVisit.Create())

	fixture.Cursor = nil
	fixture.Synchronize(t)

	assert.Equal(t, fixture.plannedVisit.Fields, fixture.Find(fixture.plannedVisit))
}

func TestValidationReplacesTheCareEnteredOnAnotherPhone(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.plannedVisit.Update(records.Fields{"status": "done", "isUrgent": true}))

	fixture.validateVisit(t)

	assert.Equal(t, fixture.validatedVisit.Fields, fixture.Find(fixture.plannedVisit))
}

func TestValidationKeepsANoteFromAnotherPhone(t *testing.T) {
	fixture := startPractice(t)
	fixture.Synchronize(t, fixture.plannedVisit.Update(records.Fields{"note": "Fièvre"}))

	fixture.validateVisit(t)

	assert.Equal(t, "Fièvre", fixture.Find(fixture.plannedVisit)["note"])
}

func TestUndoRemovesAValidationAndItsDraft(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)

	fixture.Synchronize(t, fixture.validatedVisit.Update(undo), fixture.draft.Delete())

	assert.Equal(t, "done", fixture.Find(fixture.plannedVisit)["status"])
	assert.Nil(t, fixture.Find(fixture.draft))
}

func TestUndoKeepsALaterValidationAndItsDraft(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)
	earlierValidation := fixture.validatedVisit.With(records.Fields{"validatedAt": "2027-01-08T08:01:00.000Z"})

	fixture.Synchronize(t, earlierValidation.Update(undo), fixture.draft.Delete())

	assert.Equal(t, fixture.validatedVisit.Fields, fixture.Find(fixture.plannedVisit))
	assert.Equal(t, fixture.draft.Fields, fixture.Find(fixture.draft))
}

func TestUndoKeepsABilledVisitAndItsInvoice(t *testing.T) {
	fixture := startPractice(t)
	fixture.billVisit(t)

	fixture.Synchronize(t, fixture.validatedVisit.Update(undo), fixture.draft.Delete())

	assert.Equal(t, fixture.validatedVisit.Fields, fixture.Find(fixture.plannedVisit))
	assert.Equal(t, "sent", fixture.Find(fixture.draft)["status"])
}

func TestSameValidationOfABilledVisitChangesNothing(t *testing.T) {
	fixture := startPractice(t)
	fixture.billVisit(t)
	fixture.validation["validatedAt"] = "2027-01-08T08:30:00.000Z"

	fixture.validateVisit(t)

	assert.Equal(t, fixture.validatedVisit.Fields, fixture.Find(fixture.plannedVisit))
	assert.Equal(t, "sent", fixture.Find(fixture.draft)["status"])
}

func TestOtherCareOnABilledVisitIsRefused(t *testing.T) {
	fixture := startPractice(t)
	fixture.billVisit(t)

	response := fixture.Exchange(t, fixture.plannedVisit.Update(fixture.validation.With(records.Fields{"isUrgent": true})))

	assert.Equal(t, []string{"visit_already_billed"}, response.ListRefusalCodes())
}

func TestEditOfAnUndoneDraftDoesNotRecreateIt(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)
	fixture.Synchronize(t, fixture.validatedVisit.Update(undo), fixture.draft.Delete())

	fixture.Synchronize(t, fixture.draft.Update(records.Fields{"mode": "degraded"}))

	assert.Nil(t, fixture.Find(fixture.draft))
}

func TestDraftsFromTwoPhonesAreNeverMixed(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)
	fixture.Synchronize(t, fixture.draft.Update(records.Fields{"tariffVersion": "2026-11"}))

	fixture.Synchronize(t, fixture.draft.Update(records.Fields{"careDate": "2026-10-05"}))

	expected := records.Fields{"tariffVersion": nil, "careDate": "2026-10-05"}
	assert.Equal(t, expected, fixture.Find(fixture.draft).Pick("tariffVersion", "careDate"))
}

func TestValidationUndoneOfflineKeepsAnotherPhonesValidation(t *testing.T) {
	fixture := startPractice(t)
	fixture.validateVisit(t)
	mistake := fixture.validation.With(records.Fields{"validatedAt": "2027-01-08T08:30:00.000Z"})

	fixture.Synchronize(t, fixture.plannedVisit.Update(mistake), fixture.plannedVisit.With(mistake).Update(undo))

	assert.Equal(t, "validated", fixture.Find(fixture.plannedVisit)["status"])
}
