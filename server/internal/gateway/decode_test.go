package gateway

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAPageWithoutACursorIsNoAnswer(t *testing.T) {
	_, err := decodeEventPage([]byte(`{"events": []}`))

	assert.ErrorIs(t, err, ErrUnavailable)
}
