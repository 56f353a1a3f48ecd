package validation_test

import (
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/validation"
)

func TestValidateValueDoesNotQuoteTheValue(t *testing.T) {
	schemas := map[string]*openapi3.Schema{
		"type":            openapi3.NewIntegerSchema(),
		"maxLength":       openapi3.NewStringSchema().WithMaxLength(3),
		"pattern":         openapi3.NewStringSchema().WithPattern("^a$"),
		"enum":            openapi3.NewStringSchema().WithEnum("plain"),
		"uuid":            openapi3.NewStringSchema().WithFormat("uuid"),
		"date":            openapi3.NewStringSchema().WithFormat("date"),
		"date-time":       openapi3.NewStringSchema().WithFormat("date-time"),
		"local-date-time": openapi3.NewStringSchema().WithFormat("local-date-time"),
	}
	for name, schema := range schemas {
		t.Run(name, func(t *testing.T) {
			failure := validation.ValidateValue(schema, "248036912304549")

			require.NotNil(t, failure)
			assert.NotContains(t, failure.Message, "248036912304549")
		})
	}
}

func TestValidateValueRefusesALocalDateTimeThatIsNotInTheCalendar(t *testing.T) {
	assert.NotNil(t, validation.ValidateValue(openapi3.NewStringSchema().WithFormat("local-date-time"), "2027-02-30T07:00"))
}

func TestValidateValueLeavesUndeclaredMembersToTheHandler(t *testing.T) {
	schema := openapi3.NewObjectSchema().WithAnyAdditionalProperties()

	assert.Nil(t, validation.ValidateValue(schema, map[string]any{"note": "a\x00"}))
}
