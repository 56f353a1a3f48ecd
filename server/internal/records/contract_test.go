package records_test

import (
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
	"chevet.fr/server/internal/testphone"
	"chevet.fr/server/internal/testserver"
)

// entityFixture is a new nurse with one stored record of an entity, and a phone that has pulled it.
type entityFixture struct {
	server *testserver.Server
	phone  *testphone.Phone
	schema *openapi3.Schema
	record testphone.Record
}

func storeRecords(t *testing.T, server *testserver.Server, nurse *testserver.Client, list ...testphone.Record) {
	t.Helper()
	require.NoError(t, server.App.Records.Write(t.Context(), nurse.ID, func(tx *records.Transaction) error {
		for _, record := range list {
			require.NoError(t, tx.Put(record.Entity, record.Fields))
		}
		return nil
	}))
}

// runForEachEntity takes the entities from the OpenAPI file, so a new one is covered without a new test.
func runForEachEntity(t *testing.T, check func(*testing.T, entityFixture)) {
	t.Helper()
	server := testserver.Start(t, nil)
	for name, schema := range testphone.GetSchemas(t) {
		t.Run(string(name), func(t *testing.T) {
			nurse := server.SignUpNurse(t)
			patient := testphone.BuildRecord(t, api.EntityNamePatient, nil)
			overrides := records.Fields{"patientId": patient.ID, "payer": "patient", "method": "cash"}
			if name == api.EntityNameProfile {
				overrides["id"] = nurse.ID
			}
			record := testphone.BuildRecord(t, name, overrides)
			storeRecords(t, server, nurse, patient, record)
			phone := testphone.New(nurse)
			phone.Synchronize(t)
			check(t, entityFixture{server: server, phone: phone, schema: schema, record: record})
		})
	}
}

func (fixture entityFixture) assertUnchanged(t *testing.T) {
	t.Helper()
	newPhone := testphone.New(fixture.phone.Client)
	newPhone.Synchronize(t)
	assert.Equal(t, fixture.record.Fields, newPhone.Find(fixture.record))
}

func TestEveryEntityIsPulledAsItWasStored(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, fixture entityFixture) {
		assert.Equal(t, fixture.record.Fields, fixture.phone.Find(fixture.record))
	})
}

func TestCreatingAnExistingRecordTakesNoVersion(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, fixture entityFixture) {
		expected := *fixture.phone.Cursor

		actual := fixture.phone.Exchange(t, fixture.record.Create()).Cursor

		assert.Equal(t, expected, actual)
	})
}

func TestEveryDeletionIsPulledAsATombstone(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, fixture entityFixture) {
		require.NoError(t, fixture.server.App.Records.Write(t.Context(), fixture.phone.ID, func(tx *records.Transaction) error {
			return tx.Delete(fixture.record.Entity, fixture.record.ID)
		}))

		response := fixture.phone.Exchange(t)

		assert.Equal(t, []api.Tombstone{{Entity: fixture.record.Entity, RecordID: fixture.record.ID}}, response.Tombstones)
	})
}

func TestAnotherNurseNeitherReadsNorChangesARecord(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, fixture entityFixture) {
		otherPhone := testphone.New(fixture.server.SignUpNurse(t))

		otherPhone.Exchange(t, fixture.record.Update(records.Fields{}))
		otherPhone.Exchange(t, fixture.record.Update(fixture.record.Fields), fixture.record.Delete())

		assert.Empty(t, otherPhone.Records)
		fixture.assertUnchanged(t)
	})
}

func TestPhoneCannotWriteAServerOwnedField(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, fixture entityFixture) {
		for name, property := range fixture.schema.Properties {
			if property.Value.ReadOnly {
				for _, value := range []any{7, "2020-02-02", "fund", []any{map[string]any{}}} {
					fixture.phone.Exchange(t, fixture.record.Update(records.Fields{name: value}))
				}
			}
		}

		fixture.assertUnchanged(t)
	})
}

func TestEveryFieldRefusesAValueThatPostgreSQLCannotStore(t *testing.T) {
	runForEachEntity(t, func(t *testing.T, fixture entityFixture) {
		var mutations []api.Mutation
		var expected, actual []string
		for name, property := range fixture.schema.Properties {
			if name == "id" || property.Value.ReadOnly {
				continue
			}
			values := []any{"nul\x00byte", 3e9, -3e9, strings.Repeat("x", 10_001), []any{[]any{}}}
			if strings.Contains(property.Value.Format, "date") {
				for _, date := range []string{"2027-02-30", "0000-01-01"} {
					values = append(values, date, date+"T09:00", date+"T09:00:00.000Z")
				}
				values = append(values, "2027-01-08T09:00:00.000+23:00")
			}
			for _, value := range values {
				mutations = append(mutations, fixture.record.Update(records.Fields{name: value}))
				expected = append(expected, "invalid_field "+name)
			}
		}

		for _, refusal := range fixture.phone.Exchange(t, mutations...).Refusals {
			actual = append(actual, refusal.Error.Code+" "+*refusal.Error.Field)
		}

		assert.Equal(t, expected, actual)
	})
}
