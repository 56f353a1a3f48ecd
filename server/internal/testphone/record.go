package testphone

import (
	"regexp"
	"slices"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/records"
)

// Record is a record as a phone holds it.
type Record struct {
	records.Key
	Fields records.Fields
}

// BuildRecord returns the smallest record that the entity's schema accepts. It ignores the
// overrides that are not fields of the entity.
func BuildRecord(t testing.TB, name api.EntityName, overrides records.Fields) Record {
	t.Helper()
	fields := records.Fields{}
	for fieldName, property := range GetSchemas(t)[name].Properties {
		value, isOverridden := overrides[fieldName]
		if !isOverridden {
			value = buildValue(property.Value)
		}
		fields[fieldName] = value
	}
	fields, err := records.Encode(fields)
	require.NoError(t, err)
	return Record{Key: records.Key{Entity: name, ID: fields.ID("id")}, Fields: fields}
}

// GetSchemas returns the schema of every entity of the OpenAPI file.
func GetSchemas(t testing.TB) map[api.EntityName]*openapi3.Schema {
	t.Helper()
	document, err := api.LoadDocument()
	require.NoError(t, err)
	schemas := map[api.EntityName]*openapi3.Schema{}
	for name, list := range document.Components.Schemas["ChangedRecords"].Value.Properties {
		schemas[api.EntityName(name)] = list.Value.Items.Value
	}
	return schemas
}

// With returns a copy of the record with changes on top.
func (record Record) With(changes records.Fields) Record {
	return Record{Key: record.Key, Fields: record.Fields.With(changes)}
}

// Create returns the mutation that creates the record.
func (record Record) Create() api.Mutation {
	return record.buildMutation(api.MutationOperationCreate, record.Fields)
}

// Update returns the mutation that applies changes to the record.
func (record Record) Update(changes records.Fields) api.Mutation {
	return record.buildMutation(api.MutationOperationUpdate, changes)
}

// Delete returns the mutation that deletes the record.
func (record Record) Delete() api.Mutation {
	return record.buildMutation(api.MutationOperationDelete, records.Fields{})
}

func (record Record) buildMutation(operation api.MutationOperation, fields records.Fields) api.Mutation {
	mutation := api.Mutation{ID: uuid.New(), Entity: string(record.Entity), RecordID: record.ID, Operation: operation, Fields: fields}
	isMergedAsUnit := record.Entity == api.EntityNameVisit || record.Entity == api.EntityNameInvoice
	if isMergedAsUnit && operation != api.MutationOperationCreate {
		mutation.Previous = new(map[string]any(record.Fields))
	}
	return mutation
}

func buildValue(schema *openapi3.Schema) any {
	switch {
	case schema.Nullable:
		return nil
	case len(schema.AllOf) > 0:
		return buildValue(schema.AllOf[0].Value)
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeString):
		return buildString(schema)
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Type.Is(openapi3.TypeArray):
		items := []any{}
		for range schema.MinItems {
			items = append(items, buildValue(schema.Items.Value))
		}
		return items
	case schema.Type.Is(openapi3.TypeObject):
		object := map[string]any{}
		for name, property := range schema.Properties {
			object[name] = buildValue(property.Value)
		}
		return object
	case schema.Min != nil:
		return max(*schema.Min, 0)
	default:
		return 0
	}
}

// patternSamples holds a match for each pattern of the OpenAPI file.
var patternSamples = []string{"Gleizé", "69400", "09:00", "016910000", "10003456789", "248036912304549"}

func buildString(schema *openapi3.Schema) string {
	switch schema.Format {
	case "uuid":
		return uuid.NewString()
	case "date":
		return Today
	case "local-date-time":
		return Today + "T09:00"
	case "date-time":
		return Today + "T08:00:00.250Z"
	default:
		pattern := regexp.MustCompile(schema.Pattern)
		return patternSamples[slices.IndexFunc(patternSamples, func(sample string) bool {
			return pattern.MatchString(sample) && uint64(len([]rune(sample))) >= schema.MinLength
		})]
	}
}
