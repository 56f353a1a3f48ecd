package support

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
)

func TestContactsAreNormalizedForLinks(t *testing.T) {
	expected := api.SupportContacts{
		Phone:       new("+33199001234"),
		Email:       new("aide@chevet.example"),
		SocialLinks: []api.SocialLink{{Name: "Facebook", URL: "https://social.example/page?id=7"}},
	}

	actual, err := parseContacts(Settings{
		Phone:       "+33 1 99.00.12-34",
		Email:       "Chevet <aide@chevet.example>",
		SocialLinks: []string{" Facebook=https://social.example/page?id=7"},
	})

	require.NoError(t, err)
	assert.Equal(t, expected, actual)
}

func TestMalformedContactNamesItsVariable(t *testing.T) {
	for variable, settings := range map[string]Settings{
		"SUPPORT_PHONE":        {Phone: "call us"},
		"SUPPORT_EMAIL":        {Email: "chevet.example"},
		"SUPPORT_SOCIAL_LINKS": {SocialLinks: []string{"Facebook=http://social.example"}},
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := parseContacts(settings)

			assert.ErrorContains(t, err, variable)
		})
	}
}
