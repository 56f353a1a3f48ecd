package tokens_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/tokens"
)

const secret = "q7Zp1vX9cL3mB8nT5rW2yH6kD4fJ0sGa"

func buildClaims(audience string, expiresAt *jwt.NumericDate) jwt.RegisteredClaims {
	return jwt.RegisteredClaims{Audience: jwt.ClaimStrings{audience}, Subject: uuid.NewString(), ID: uuid.NewString(), ExpiresAt: expiresAt}
}

func TestVerifyReturnsTheSignedPrincipal(t *testing.T) {
	signer := tokens.NewSigner(secret, identity.RoleNurse)
	expected := identity.Principal{Role: identity.RoleNurse, ID: uuid.New(), SessionID: uuid.New()}
	token, err := signer.Sign(expected, time.Now().Add(time.Hour))
	require.NoError(t, err)

	actual, err := signer.Verify(token)

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestVerifyRefusesAToken(t *testing.T) {
	future, past := jwt.NewNumericDate(time.Now().Add(time.Hour)), jwt.NewNumericDate(time.Now().Add(-time.Hour))
	cases := map[string]struct {
		method jwt.SigningMethod
		key    any
		claims jwt.RegisteredClaims
	}{
		"that has expired":       {jwt.SigningMethodHS256, []byte(secret), buildClaims("nurse", past)},
		"without an expiry":      {jwt.SigningMethodHS256, []byte(secret), buildClaims("nurse", nil)},
		"of another role":        {jwt.SigningMethodHS256, []byte(secret), buildClaims("agent", future)},
		"with another secret":    {jwt.SigningMethodHS256, []byte("another secret"), buildClaims("nurse", future)},
		"with another algorithm": {jwt.SigningMethodHS512, []byte(secret), buildClaims("nurse", future)},
		"without a signature":    {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, buildClaims("nurse", future)},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = tokens.NewSigner(secret, identity.RoleNurse).Verify(token)

			assert.ErrorIs(t, err, identity.ErrUnauthorized)
		})
	}
}
