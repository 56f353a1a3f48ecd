package claims

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/gateway"
)

// submissionKey is a claim's idempotency key, and the payload of its delivery task.
type submissionKey struct {
	NurseID  uuid.UUID `json:"nurseId"`
	Number   int       `json:"number"`
	Revision int       `json:"revision"`
}

func (key submissionKey) String() string {
	return fmt.Sprintf("%s:%d:%d", key.NurseID, key.Number, key.Revision)
}

type submission struct {
	Content      gateway.Submission `gorm:"serializer:json"`
	Reply        *api.SendReply     `gorm:"serializer:json"`
	AttemptCount int
	IsLeased     bool
}

func selectSubmission(database *gorm.DB, key submissionKey) *gorm.DB {
	return database.Model(&submission{}).Where("nurse_id = ? AND number = ? AND revision = ?", key.NurseID, key.Number, key.Revision)
}

func findSubmission(database *gorm.DB, key submissionKey) (submission, bool, error) {
	var found submission
	result := selectSubmission(database, key).Select("content, reply, attempt_count, leased_until > now() AS is_leased").Find(&found)
	if result.Error != nil {
		return found, false, fmt.Errorf("read submission %s: %w", key, result.Error)
	}
	found.Content.Number = key.Number
	return found, result.RowsAffected == 1, nil
}

// acquireLease returns false if the submission is answered, or if another delivery holds its lease.
// Its commit does not wait for the disk: a lost lease only allows a repeat, which the gateway deduplicates.
func acquireLease(database *gorm.DB, key submissionKey, duration time.Duration) (bool, error) {
	result := database.Exec(`
		UPDATE submissions SET leased_until = now() + make_interval(secs => ?), attempt_count = attempt_count + 1
		FROM set_config('synchronous_commit', 'off', true)
		WHERE nurse_id = ? AND number = ? AND revision = ? AND reply IS NULL AND leased_until <= now()`,
		duration.Seconds(), key.NurseID, key.Number, key.Revision)
	if result.Error != nil {
		return false, fmt.Errorf("lease submission %s: %w", key, result.Error)
	}
	return result.RowsAffected == 1, nil
}

func releaseLease(database *gorm.DB, key submissionKey) error {
	if err := selectSubmission(database, key).Update("leased_until", gorm.Expr("'-infinity'")).Error; err != nil {
		return fmt.Errorf("release the lease of submission %s: %w", key, err)
	}
	return nil
}

func saveReply(database *gorm.DB, key submissionKey, reply api.SendReply) error {
	if err := selectSubmission(database, key).Select("reply").Updates(submission{Reply: &reply}).Error; err != nil {
		return fmt.Errorf("store the reply to submission %s: %w", key, err)
	}
	return nil
}

// postponeDueSubmissions returns up to limit unanswered submissions that are due, and makes them due again after delay.
func postponeDueSubmissions(database *gorm.DB, limit int, delay time.Duration) ([]submissionKey, error) {
	var keys []submissionKey
	err := database.Raw(`
		WITH due AS MATERIALIZED (
			SELECT nurse_id, number, revision FROM submissions
			WHERE reply IS NULL AND due_at <= now() ORDER BY due_at LIMIT ? FOR UPDATE SKIP LOCKED
		)
		UPDATE submissions SET due_at = now() + make_interval(secs => ?)
		WHERE (nurse_id, number, revision) IN (TABLE due)
		RETURNING nurse_id, number, revision`, limit, delay.Seconds()).Scan(&keys).Error
	if err != nil {
		return nil, fmt.Errorf("select the due submissions: %w", err)
	}
	return keys, nil
}
