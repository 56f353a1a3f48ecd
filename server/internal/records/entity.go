package records

import (
	"fmt"
	"maps"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"chevet.fr/server/internal/validation"
)

// entity is a registration with what its OpenAPI schema says of it.
type entity struct {
	registration
	schemas map[string]*openapi3.Schema
	// fieldNames is sorted, so that generated statements are stable.
	fieldNames []string
	// columns maps each field name to its column name.
	columns map[string]string
	// defaults holds the value of each field that a new record may omit.
	defaults Fields
	// jsonExpression is the SQL expression that renders a row as the API's JSON.
	jsonExpression  string
	upsertStatement string
}

var capitalLetter = regexp.MustCompile("[A-Z]")

func newEntity(registered registration, document *openapi3.T) (*entity, error) {
	list := document.Components.Schemas["ChangedRecords"].Value.Properties[string(registered.name)]
	if list == nil {
		return nil, fmt.Errorf("schema ChangedRecords has no property %q", registered.name)
	}
	properties := list.Value.Items.Value.Properties
	result := &entity{
		registration: registered,
		schemas:      map[string]*openapi3.Schema{},
		fieldNames:   slices.Sorted(maps.Keys(properties)),
		columns:      map[string]string{},
		defaults:     Fields{},
	}
	selections := make([]string, 0, len(properties))
	for _, name := range result.fieldNames {
		schema := properties[name].Value
		result.schemas[name] = schema
		result.columns[name] = strings.ToLower(capitalLetter.ReplaceAllString(name, "_$0"))
		if value, hasDefault := findDefault(schema); hasDefault {
			result.defaults[name] = value
		}
		selections = append(selections, fmt.Sprintf("%s AS %q", formatColumn(result.columns[name], schema), name))
	}
	result.jsonExpression = fmt.Sprintf("(SELECT row_to_json(fields) FROM (SELECT %s) fields)", strings.Join(selections, ", "))
	result.upsertStatement = result.buildUpsert()
	return result, nil
}

func formatColumn(column string, schema *openapi3.Schema) string {
	switch schema.Format {
	case "date-time":
		return fmt.Sprintf(`to_char(%q AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`, column)
	case "local-date-time":
		return fmt.Sprintf(`to_char(%q, 'YYYY-MM-DD"T"HH24:MI')`, column)
	default:
		return fmt.Sprintf("%q", column)
	}
}

// findDefault gives server-owned fields their initial value, and lets an older app omit a newer field.
func findDefault(schema *openapi3.Schema) (any, bool) {
	switch {
	case schema.Default != nil || schema.Nullable:
		return schema.Default, true
	case schema.ReadOnly && schema.Type.Is(openapi3.TypeArray):
		return []any{}, true
	case schema.ReadOnly && schema.Type.Is(openapi3.TypeInteger):
		return 0.0, true
	default:
		return nil, false
	}
}

// readPhoneFields validates sent and returns it without the id and the server-owned fields.
func (entity *entity) readPhoneFields(sent Fields) (Fields, error) {
	fields := make(Fields, len(sent))
	for _, name := range slices.Sorted(maps.Keys(sent)) {
		schema := entity.schemas[name]
		if schema == nil {
			return nil, Refuse("unknown_field", "fields", fmt.Sprintf("%s has no field %.60q", entity.name, name))
		}
		if schema.ReadOnly || name == "id" {
			continue
		}
		if failure := validation.ValidateValue(schema, sent[name]); failure != nil {
			return nil, Refuse("invalid_field", name, fmt.Sprintf("%s.%s: %.200q", entity.name, name, failure.Message))
		}
		if !isStorableTime(schema.Format, sent.String(name)) {
			return nil, Refuse("invalid_field", name, fmt.Sprintf("%s.%s: expected a time in UTC", entity.name, name))
		}
		fields[name] = normalizeValue(schema.Format, sent[name])
	}
	return fields, nil
}

// normalizeValue returns a valid value as PostgreSQL renders it, so the phone that pushed it gets the same text as the others.
func normalizeValue(format string, value any) any {
	text, isText := value.(string)
	switch {
	case isText && format == "uuid":
		return strings.ToLower(text)
	case isText && format == "date-time":
		// Validation has already parsed text.
		timestamp, _ := time.Parse(time.RFC3339, text)
		return FormatTimestamp(timestamp)
	default:
		return value
	}
}

// isStorableTime is false for the times that RFC 3339 allows and that would abort a PostgreSQL transaction.
func isStorableTime(format, text string) bool {
	return format != "date-time" || text == "" || (strings.HasSuffix(text, "Z") && len(text) <= len(time.RFC3339Nano))
}

func (entity *entity) checkComplete(record Fields) error {
	for _, name := range entity.fieldNames {
		if _, isPresent := record[name]; !isPresent {
			return Refuse("invalid_field", name, fmt.Sprintf("%s.%s is missing", entity.name, name))
		}
	}
	return nil
}

// isCreatedByServer is true when a server-owned field has no initial value.
func (entity *entity) isCreatedByServer() bool {
	return slices.ContainsFunc(entity.fieldNames, func(name string) bool {
		_, hasDefault := entity.defaults[name]
		return entity.schemas[name].ReadOnly && !hasDefault
	})
}
