package router

import (
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"runtime/debug"
	"strconv"

	"github.com/gin-gonic/gin"

	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/database"
)

// nginx's status for a request that the client abandoned. It reaches only logs and metrics.
const statusClientClosedRequest = 499

var (
	errMalformedJSON    = apierror.New(http.StatusBadRequest, "malformed_request", "the request body is not valid JSON")
	errMalformedRequest = apierror.New(http.StatusBadRequest, "malformed_request", "the request cannot be decoded")
	errMethodNotAllowed = apierror.New(http.StatusMethodNotAllowed, "method_not_allowed", "no operation of this path has this method")
	errCanceled         = apierror.New(statusClientClosedRequest, "canceled", "the client closed the connection")
	errInternal         = apierror.New(http.StatusInternalServerError, "internal_error", "the server failed; its log has the cause")
	errUnavailable      = apierror.New(http.StatusServiceUnavailable, "unavailable", "the server is temporarily unavailable")
)

// writeError answers with an ErrorBody. The text of an unexpected error goes to the log only.
func (router *router) writeError(ctx *gin.Context, err error) {
	failure, isExpected := findClientError(err)
	switch {
	case isExpected:
	case ctx.Request.Context().Err() != nil:
		failure = errCanceled
	case database.IsUnavailable(err):
		failure = errUnavailable
		router.Logger.Error("dependency unavailable", "operation", router.getOperation(ctx).id, "error", err)
	default:
		failure = errInternal
		router.Logger.Error("request failed", "operation", router.getOperation(ctx).id, "error", err)
	}

	ctx.Abort()
	if ctx.Writer.Written() {
		return
	}
	if failure.RetryAfter > 0 {
		ctx.Header("Retry-After", strconv.Itoa(int(failure.RetryAfter.Seconds())))
	}
	ctx.JSON(failure.Status, failure.Body())
}

// writeDecodingError answers a request that could not be read, which is always the client's fault.
func (router *router) writeDecodingError(ctx *gin.Context, err error) {
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError {
		err = apierror.InvalidField(typeError.Field, "value does not fit type "+typeError.Type.String())
	} else if _, isExpected := findClientError(err); !isExpected {
		err = errMalformedRequest
	}
	router.writeError(ctx, err)
}

func findClientError(err error) (*apierror.Error, bool) {
	if sizeError, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		message := fmt.Sprintf("the request body exceeds %d bytes", sizeError.Limit)
		return apierror.New(http.StatusRequestEntityTooLarge, "body_too_large", message), true
	}
	return errors.AsType[*apierror.Error](err)
}

// recoverPanic replaces gin.Recovery, which prints the request's headers and query string.
func (router *router) recoverPanic(ctx *gin.Context) {
	defer func() {
		if cause := recover(); cause != nil {
			router.writeError(ctx, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
		}
	}()
	ctx.Next()
}
