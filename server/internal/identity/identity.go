// Package identity carries the authenticated caller of a request in its context.
package identity

import (
	"context"
	"net/http"

	"github.com/google/uuid"

	"chevet.fr/server/internal/apierror"
)

// Role is the kind of account that a token belongs to.
type Role string

// The roles.
const (
	RoleNurse Role = "nurse"
	RoleAgent Role = "agent"
)

// ErrUnauthorized answers a token that is missing, invalid, expired or revoked.
var ErrUnauthorized = apierror.New(http.StatusUnauthorized, "unauthorized", "the bearer token is missing, invalid, expired or revoked")

// Principal is an authenticated account and its session.
type Principal struct {
	Role      Role
	ID        uuid.UUID
	SessionID uuid.UUID
}

// Authenticator resolves a bearer token. It returns ErrUnauthorized for a bad
// token, and another error when the check could not run.
type Authenticator func(ctx context.Context, token string) (Principal, error)

// Caller is the origin of a request. A public operation has only ClientAddress.
type Caller struct {
	ClientAddress string
	Principal     Principal
	Token         string
	Authenticate  Authenticator
}

type callerKey struct{}

// WithCaller returns a context that carries caller.
func WithCaller(ctx context.Context, caller Caller) context.Context {
	return context.WithValue(ctx, callerKey{}, caller)
}

func getCaller(ctx context.Context) Caller {
	caller, _ := ctx.Value(callerKey{}).(Caller)
	return caller
}

// GetPrincipal returns the zero Principal for a public operation.
func GetPrincipal(ctx context.Context) Principal {
	return getCaller(ctx).Principal
}

// GetNurseID panics outside an operation secured by nurseToken, so that a wrong
// security scheme cannot run a query without an owner.
func GetNurseID(ctx context.Context) uuid.UUID {
	principal := GetPrincipal(ctx)
	if principal.Role != RoleNurse {
		panic("GetNurseID: the request is not authenticated as a nurse")
	}
	return principal.ID
}

// GetClientAddress returns the client's IP address, as reported by trusted proxies only.
func GetClientAddress(ctx context.Context) string {
	return getCaller(ctx).ClientAddress
}

// Reauthenticate checks the request's token again, for connections that outlive a revocation.
func Reauthenticate(ctx context.Context) error {
	caller := getCaller(ctx)
	if caller.Authenticate == nil {
		return ErrUnauthorized
	}
	_, err := caller.Authenticate(ctx, caller.Token)
	return err
}
