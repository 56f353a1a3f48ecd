package router

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"chevet.fr/server/internal/identity"
)

const (
	authenticationTimeout = 15 * time.Second
	bearerScheme          = "bearer"
)

func (router *router) authenticateRequest(ctx *gin.Context) {
	caller := identity.Caller{ClientAddress: ctx.ClientIP(), Authenticate: router.getOperation(ctx).authenticate}
	if caller.Authenticate != nil {
		timeoutContext, cancel := context.WithTimeout(ctx.Request.Context(), authenticationTimeout)
		defer cancel()

		var err error
		caller.Token = getBearerToken(ctx.Request)
		if caller.Principal, err = caller.Authenticate(timeoutContext, caller.Token); err != nil {
			router.writeError(ctx, err)
			return
		}
	}
	ctx.Request = ctx.Request.WithContext(identity.WithCaller(ctx.Request.Context(), caller))
}

// getBearerToken reads the Authorization header. The standard WebSocket API
// cannot set it, so a websocket may offer the subprotocols "bearer" and its token.
func getBearerToken(request *http.Request) string {
	if scheme, token, _ := strings.Cut(request.Header.Get("Authorization"), " "); strings.EqualFold(scheme, bearerScheme) {
		return token
	}
	if subprotocols := websocket.Subprotocols(request); len(subprotocols) == 2 && subprotocols[0] == bearerScheme {
		return subprotocols[1]
	}
	return ""
}
