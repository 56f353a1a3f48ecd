package mail

import (
	"testing"

	"github.com/stretchr/testify/assert"
	gomail "github.com/wneessen/go-mail"
)

func TestSelectTLSPolicy(t *testing.T) {
	cases := map[string]gomail.TLSPolicy{
		"127.0.0.1":           gomail.NoTLS,
		"localhost":           gomail.NoTLS,
		"192.0.2.25":          gomail.TLSMandatory,
		"smtp.chevet.example": gomail.TLSMandatory,
	}
	for host, expected := range cases {
		t.Run(host, func(t *testing.T) { assert.Equal(t, expected, selectTLSPolicy(host)) })
	}
}
