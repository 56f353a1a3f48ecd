package syncapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

func TestSavedProfileIsPulledByPhones(t *testing.T) {
	phone := testphone.New(testserver.Start(t, nil).SignUpNurse(t))
	profile := testphone.BuildRecord(t, api.EntityNameProfile, records.Fields{"id": phone.ID})

	phone.Send(t, http.MethodPut, "/me", profile.Fields)
	phone.Synchronize(t)

	assert.Equal(t, profile.Fields, phone.Find(profile))
}

func TestPushedProfileIsReturnedWithTheAccount(t *testing.T) {
	phone := testphone.New(testserver.Start(t, nil).SignUpNurse(t))
	phone.Synchronize(t, testphone.BuildRecord(t, api.EntityNameProfile, records.Fields{"id": phone.ID, "lastName": "Roux"}).Create())

	account := testserver.Decode[api.Account](t, phone.Send(t, http.MethodGet, "/me", nil))

	assert.Equal(t, "Roux", account.Profile.LastName)
}

func TestProfileWithAnotherIDIsRefused(t *testing.T) {
	nurse := testserver.Start(t, nil).SignUpNurse(t)

	response := nurse.Send(t, http.MethodPut, "/me", testphone.BuildRecord(t, api.EntityNameProfile, nil).Fields)

	assert.Equal(t, "id", *response.GetError(t).Field)
}
