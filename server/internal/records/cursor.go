package records

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"chevet.fr/server/internal/apierror"
)

var (
	// ErrInvalidCursor is the error for a cursor that the server did not issue.
	ErrInvalidCursor = apierror.InvalidField("cursor", "cursor was not issued by this server")
	errEpochChanged  = apierror.New(http.StatusConflict, "epoch_changed", "the server was restored from a backup; offer the records again")
)

// fullPullPhase tells which existing records a phone is still owed.
type fullPullPhase uint8

const (
	phaseComplete fullPullPhase = iota
	phaseWorkingSet
	phaseHistory
)

// cursor is a phone's position. It has every change up to Version, except what its full pull still owes.
type cursor struct {
	Epoch    uuid.UUID
	Version  int64
	FullPull fullPull
}

// fullPull reads the rows that existed when it started, newest first, in two phases.
// A row that changes meanwhile gets a version above StartVersion and arrives as an ordinary change.
type fullPull struct {
	Phase        fullPullPhase
	StartVersion int64
	// NextVersion is the highest version that the current phase has not read.
	NextVersion int64
	// TodayUnix fixes the working set, so that each row belongs to one phase.
	TodayUnix      uint32
	RemainingCount int64
}

func (position cursor) encode() string {
	var encoded bytes.Buffer
	// Writing a fixed-size struct to a buffer cannot fail.
	_ = binary.Write(&encoded, binary.BigEndian, position)
	return base64.RawURLEncoding.EncodeToString(encoded.Bytes())
}

func decodeCursor(text string) (cursor, error) {
	var position cursor
	encoded, err := base64.RawURLEncoding.DecodeString(text)
	if err != nil {
		return position, ErrInvalidCursor
	}
	if _, err := binary.Decode(encoded, binary.BigEndian, &position); err != nil || position.FullPull.Phase > phaseHistory {
		return position, ErrInvalidCursor
	}
	return position, nil
}

// readCursor decodes text and checks that it continues the server's history.
func readCursor(text string, counter versionCounter) (cursor, error) {
	position, err := decodeCursor(text)
	switch {
	case err != nil:
		return position, err
	case position.Epoch != counter.Epoch:
		return position, errEpochChanged
	case position.Version > counter.Version:
		return position, apierror.New(http.StatusServiceUnavailable, "restore_required", fmt.Sprintf(
			"cursor version %d is above the stored version %d; run `chevet-server restore`", position.Version, counter.Version))
	default:
		return position, nil
	}
}
