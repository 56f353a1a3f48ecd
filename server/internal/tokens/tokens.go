// Package tokens signs and verifies session tokens.
package tokens

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"chevet.fr/server/internal/identity"
)

// Signer issues the tokens of one role, and refuses those of any other.
type Signer struct {
	secret []byte
	role   identity.Role
	parser *jwt.Parser
}

// NewSigner returns a Signer of HS256 tokens whose audience is role.
func NewSigner(secret string, role identity.Role) *Signer {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithAudience(string(role)),
	)
	return &Signer{secret: []byte(secret), role: role, parser: parser}
}

// Sign returns a token for the principal's session.
func (signer *Signer) Sign(principal identity.Principal, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Audience:  jwt.ClaimStrings{string(signer.role)},
		Subject:   principal.ID.String(),
		ID:        principal.SessionID.String(),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(signer.secret)
	if err != nil {
		return "", fmt.Errorf("sign the token of session %s: %w", principal.SessionID, err)
	}
	return token, nil
}

// Verify checks the signature, audience and expiry. The caller checks that the session is not revoked.
func (signer *Signer) Verify(token string) (identity.Principal, error) {
	var claims jwt.RegisteredClaims
	getSecret := func(*jwt.Token) (any, error) { return signer.secret, nil }
	if _, err := signer.parser.ParseWithClaims(token, &claims, getSecret); err != nil {
		return identity.Principal{}, identity.ErrUnauthorized
	}
	accountID, accountErr := uuid.Parse(claims.Subject)
	sessionID, sessionErr := uuid.Parse(claims.ID)
	if accountErr != nil || sessionErr != nil {
		return identity.Principal{}, identity.ErrUnauthorized
	}
	return identity.Principal{Role: signer.role, ID: accountID, SessionID: sessionID}, nil
}
