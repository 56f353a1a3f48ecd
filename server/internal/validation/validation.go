// Package validation checks decoded JSON values against the schemas of the OpenAPI file.
package validation

import (
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"

	"chevet.fr/server/internal/apierror"
)

const (
	localDateTimeLayout  = "2006-01-02T15:04"
	localDateTimePattern = `^\d{4}-\d\d-\d\dT\d\d:\d\d$`
	maxYear              = 9999
	canonicalUUIDLength  = 36
)

func init() {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(validateUUID))
	// The library's own formats accept year 0, which PostgreSQL refuses, and times that encoding/json refuses.
	defineTimeFormat("date", time.DateOnly, openapi3.FormatOfStringDate, "YYYY-MM-DD")
	defineTimeFormat("date-time", time.RFC3339, openapi3.FormatOfStringDateTime, "RFC 3339")
	defineTimeFormat("local-date-time", localDateTimeLayout, localDateTimePattern, "YYYY-MM-DDTHH:mm")
}

func validateUUID(text string) error {
	if len(text) != canonicalUUIDLength || uuid.Validate(text) != nil {
		return errors.New("expected a hyphenated UUID")
	}
	return nil
}

// defineTimeFormat needs pattern because time.Parse also accepts a one-digit hour.
func defineTimeFormat(name, layout, pattern, description string) {
	expression := regexp.MustCompile(pattern)
	openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if year := parsed.UTC().Year(); err != nil || year < 1 || year > maxYear || !expression.MatchString(text) {
			return fmt.Errorf("expected an existing date in the format %s", description)
		}
		return nil
	}))
}

// ValidateValue returns nil, or an error whose Field is the dotted path of the
// first invalid member of value. The error never quotes the value.
func ValidateValue(schema *openapi3.Schema, value any) *apierror.Error {
	if err := schema.VisitJSON(value, openapi3.DisableSchemaErrorDetails()); err != nil {
		return describeSchemaError(err)
	}
	if path, isFound := findNULCharacter(schema, value); isFound {
		return apierror.InvalidField(strings.Join(path, "."), "string contains a NUL character")
	}
	return nil
}

func describeSchemaError(err error) *apierror.Error {
	schemaError, isSchemaError := errors.AsType[*openapi3.SchemaError](err)
	if !isSchemaError {
		return apierror.InvalidField("", "value does not match its schema")
	}
	// The error of an allOf wraps that of the part, which has the whole path.
	if _, hasCause := errors.AsType[*openapi3.SchemaError](schemaError.Origin); hasCause {
		return describeSchemaError(schemaError.Origin)
	}
	return apierror.InvalidField(strings.Join(schemaError.JSONPointer(), "."), schemaError.Reason)
}

// findNULCharacter returns the path of a string that PostgreSQL cannot store.
// It skips members that the schema does not declare: their handler validates them.
func findNULCharacter(schema *openapi3.Schema, value any) (path []string, isFound bool) {
	for _, part := range schema.AllOf {
		if path, isFound := findNULCharacter(part.Value, value); isFound {
			return path, true
		}
	}
	switch typedValue := value.(type) {
	case string:
		return nil, strings.ContainsRune(typedValue, 0)
	case []any:
		if schema.Items == nil {
			return nil, false
		}
		for index, item := range typedValue {
			if path, isFound := findNULCharacter(schema.Items.Value, item); isFound {
				return append([]string{strconv.Itoa(index)}, path...), true
			}
		}
	case map[string]any:
		for name, property := range schema.Properties {
			if path, isFound := findNULCharacter(property.Value, typedValue[name]); isFound {
				return append([]string{name}, path...), true
			}
		}
	}
	return nil, false
}
