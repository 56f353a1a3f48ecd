package records

import (
	"encoding/json"
	"fmt"
	"maps"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
)

// Fields is a record, or part of one, as encoding/json decodes it. Keys are the API's field names.
type Fields map[string]any

// String returns "" for a null or absent field.
func (fields Fields) String(name string) string {
	text, _ := fields[name].(string)
	return text
}

// Int returns 0 for a null or absent field.
func (fields Fields) Int(name string) int {
	if number, isInt := fields[name].(int); isInt {
		return number
	}
	number, _ := fields[name].(float64)
	return int(number)
}

// ID returns uuid.Nil for a field that is not a UUID.
func (fields Fields) ID(name string) uuid.UUID {
	return parseID(fields[name])
}

// IDs returns the UUIDs of an array field.
func (fields Fields) IDs(name string) []uuid.UUID {
	values, _ := fields[name].([]any)
	ids := make([]uuid.UUID, len(values))
	for index, value := range values {
		ids[index] = parseID(value)
	}
	return ids
}

// With returns a copy of fields with changes on top.
func (fields Fields) With(changes Fields) Fields {
	merged := make(Fields, max(len(fields), len(changes)))
	maps.Copy(merged, fields)
	maps.Copy(merged, changes)
	return merged
}

// Pick returns a copy that holds only the named fields.
func (fields Fields) Pick(names ...string) Fields {
	picked := make(Fields, len(names))
	for _, name := range names {
		picked[name] = fields[name]
	}
	return picked
}

// Equal reports whether both hold the same values.
func (fields Fields) Equal(other Fields) bool {
	return reflect.DeepEqual(fields, other)
}

// FormatTimestamp returns the text of a date-time field: UTC, with three decimals.
func FormatTimestamp(timestamp time.Time) string {
	return timestamp.UTC().Format("2006-01-02T15:04:05.000Z")
}

// Decode converts fields to a generated API type.
func Decode[Record any](fields Fields) (Record, error) {
	return convertThroughJSON[Record](fields)
}

// Encode converts a generated API type, or a map of any JSON values, to Fields.
func Encode(record any) (Fields, error) {
	fields, isFields := record.(Fields)
	if !isFields {
		return convertThroughJSON[Fields](record)
	}
	// Most values come from a request or a row, and need no conversion.
	typedFields := maps.Clone(fields)
	maps.DeleteFunc(typedFields, func(_ string, value any) bool { return !hasTypedValue(value) })
	encodedFields, err := convertThroughJSON[Fields](typedFields)
	return fields.With(encodedFields), err
}

// hasTypedValue is false when value holds only the types that encoding/json decodes to.
func hasTypedValue(value any) bool {
	switch value := value.(type) {
	case nil, bool, float64, string:
		return false
	case []any:
		return value == nil || slices.ContainsFunc(value, hasTypedValue)
	case map[string]any:
		return value == nil || slices.ContainsFunc(slices.Collect(maps.Values(value)), hasTypedValue)
	default:
		return true
	}
}

func convertThroughJSON[Target any](source any) (Target, error) {
	var target Target
	encoded, err := json.Marshal(source)
	if err != nil {
		return target, fmt.Errorf("encode %T: %w", source, err)
	}
	if err := json.Unmarshal(encoded, &target); err != nil {
		return target, fmt.Errorf("decode %T: %w", target, err)
	}
	return target, nil
}

func parseID(value any) uuid.UUID {
	text, _ := value.(string)
	id, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return id
}
