package photos_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
)

// pushPhotoIDs sends photoIDs from a phone that holds the fixture's two pages.
func (f fixture) pushPhotoIDs(t *testing.T, photoIDs ...string) testphone.Response {
	t.Helper()
	previous := readFields(t, "prescription.json").With(records.Fields{
		"patientId": f.patientID,
		"photoIds":  []string{f.photoID, f.secondPhotoID},
	})
	return testphone.New(f.nurse).Exchange(t, api.Mutation{
		ID:        uuid.New(),
		Entity:    string(api.EntityNamePrescription),
		RecordID:  uuid.MustParse(f.prescriptionID),
		Operation: api.MutationOperationUpdate,
		Fields:    records.Fields{"photoIds": photoIDs},
		Previous:  new(map[string]any(previous)),
	})
}

func getPhotoIDs(response testphone.Response) any {
	return response.Records[api.EntityNamePrescription][0]["photoIds"]
}

func TestPagesAddedOnTwoPhonesAreBothKept(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	thirdID, fourthID := uuid.NewString(), uuid.NewString()
	f.pushPhotoIDs(t, f.photoID, f.secondPhotoID, thirdID)

	actual := f.pushPhotoIDs(t, f.photoID, f.secondPhotoID, fourthID)

	assert.Equal(t, []any{f.photoID, f.secondPhotoID, thirdID, fourthID}, getPhotoIDs(actual))
}

func TestPageRemovedOnAnotherPhoneStaysRemoved(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	thirdID := uuid.NewString()
	f.pushPhotoIDs(t, f.secondPhotoID)

	actual := f.pushPhotoIDs(t, f.photoID, f.secondPhotoID, thirdID)

	assert.Equal(t, []any{f.secondPhotoID, thirdID}, getPhotoIDs(actual))
}

func TestPageDoesNotRecreateADeletedPrescription(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.pushMutation(t, "delete", "prescription", f.prescriptionID, records.Fields{})

	actual := f.pushPhotoIDs(t, uuid.NewString())

	assert.Empty(t, actual.Records[api.EntityNamePrescription])
}

func TestMergePastThePageLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	photoIDs := make([]string, 50)
	for index := range photoIDs {
		photoIDs[index] = uuid.NewString()
	}
	f.pushPhotoIDs(t, photoIDs...)

	actual := f.pushPhotoIDs(t, uuid.NewString())

	assert.Equal(t, []string{"invalid_field"}, actual.ListRefusalCodes())
}
