package router

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/validation"
)

// validatedBody lets the generated server bind the validated value without decoding the JSON again.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (body validatedBody) ValidatedValue() any { return body.value }

func (router *router) validateRequest(ctx *gin.Context) {
	operation := router.getOperation(ctx)
	if ctx.Request.ContentLength > operation.maxBodyBytes {
		router.writeError(ctx, &http.MaxBytesError{Limit: operation.maxBodyBytes})
		return
	}
	ctx.Request.Body = http.MaxBytesReader(ctx.Writer, ctx.Request.Body, operation.maxBodyBytes)

	err := validateParameters(ctx, operation.parameters)
	if err == nil && operation.bodySchema != nil {
		err = validateBody(ctx.Request, operation)
	}
	if err != nil {
		router.writeDecodingError(ctx, err)
	}
}

func validateParameters(ctx *gin.Context, parameters openapi3.Parameters) error {
	if len(parameters) == 0 {
		return nil
	}
	input := &openapi3filter.RequestValidationInput{Request: ctx.Request, PathParams: map[string]string{}}
	for _, parameter := range ctx.Params {
		input.PathParams[parameter.Key] = parameter.Value
	}
	for _, parameter := range parameters {
		if err := openapi3filter.ValidateParameter(ctx.Request.Context(), input, parameter.Value); err != nil {
			name := parameter.Value.Name
			return apierror.InvalidField(name, "parameter "+name+" is missing or does not match its schema")
		}
	}
	return nil
}

func validateBody(request *http.Request, operation *operation) error {
	content, err := io.ReadAll(request.Body)
	if err != nil {
		return err
	}
	if len(content) == 0 && !operation.isBodyRequired {
		return nil
	}
	var value any
	if err := json.Unmarshal(content, &value); err != nil {
		return errMalformedJSON
	}
	if failure := validation.ValidateValue(operation.bodySchema, value); failure != nil {
		return failure
	}
	request.Body = validatedBody{ReadCloser: io.NopCloser(bytes.NewReader(content)), value: value}
	return nil
}
