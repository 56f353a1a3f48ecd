package support

import (
	"fmt"
	"net/mail"
	"net/url"
	"regexp"
	"strings"

	"chevet.fr/server/api"
)

var (
	phoneSeparators = strings.NewReplacer(" ", "", ".", "", "-", "")
	phonePattern    = regexp.MustCompile(`^\+?\d{4,15}$`)
)

// Settings holds the contacts of the support team. The app hides the button of one that is unset.
type Settings struct {
	Phone string `env:"SUPPORT_PHONE"`
	Email string `env:"SUPPORT_EMAIL"`
	// SocialLinks is a comma-separated list of Name=URL.
	SocialLinks []string `env:"SUPPORT_SOCIAL_LINKS"`
}

func parseContacts(settings Settings) (api.SupportContacts, error) {
	contacts := api.SupportContacts{SocialLinks: []api.SocialLink{}}
	if phone := phoneSeparators.Replace(settings.Phone); phone != "" {
		if !phonePattern.MatchString(phone) {
			return contacts, fmt.Errorf("SUPPORT_PHONE is %q, expected digits after an optional +", settings.Phone)
		}
		contacts.Phone = &phone
	}
	if settings.Email != "" {
		address, err := mail.ParseAddress(settings.Email)
		if err != nil {
			return contacts, fmt.Errorf("SUPPORT_EMAIL is %q, expected name@domain", settings.Email)
		}
		contacts.Email = &address.Address
	}
	for _, entry := range settings.SocialLinks {
		link, err := parseSocialLink(entry)
		if err != nil {
			return contacts, err
		}
		contacts.SocialLinks = append(contacts.SocialLinks, link)
	}
	return contacts, nil
}

func parseSocialLink(entry string) (api.SocialLink, error) {
	name, address, _ := strings.Cut(strings.TrimSpace(entry), "=")
	parsed, err := url.Parse(address)
	if err != nil || name == "" || parsed.Scheme != "https" || parsed.Host == "" {
		return api.SocialLink{}, fmt.Errorf("SUPPORT_SOCIAL_LINKS has the entry %q, expected Name=https://host/path", entry)
	}
	return api.SocialLink{Name: name, URL: parsed.String()}, nil
}
