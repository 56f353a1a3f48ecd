package accounts

import (
	"context"
	"fmt"
	"net/mail"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
)

type nurse struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// profile has the fields of api.Profile, with GORM's tags.
type profile struct {
	BillingID      string
	Coordinates    *api.Coordinates `gorm:"serializer:json"`
	FirstName      string
	ID             uuid.UUID
	LastName       string
	Postcode       string
	ProfessionalID string
	Rpps           *string
	Zone           api.TravelZone
}

func validateEmail(email string) error {
	if address, err := mail.ParseAddress(email); err != nil || address.Address != email {
		return apierror.InvalidField("email", "email is not an address of the form name@domain")
	}
	return nil
}

// findNurseByEmail returns the zero nurse for an unknown address, so that
// callers can follow the same steps whether or not the account exists.
func findNurseByEmail(ctx context.Context, database *gorm.DB, email string) (nurse, error) {
	var found nurse
	if err := database.WithContext(ctx).Where("email = ?", email).Find(&found).Error; err != nil {
		return nurse{}, fmt.Errorf("find a nurse by email: %w", err)
	}
	return found, nil
}

func getNurse(ctx context.Context, database *gorm.DB, nurseID uuid.UUID) (nurse, error) {
	var found nurse
	if err := database.WithContext(ctx).Where("id = ?", nurseID).Take(&found).Error; err != nil {
		return nurse{}, fmt.Errorf("read nurse %s: %w", nurseID, err)
	}
	return found, nil
}

// FindAccount returns the account, whose Profile is nil until the nurse has saved one.
func FindAccount(ctx context.Context, database *gorm.DB, nurseID uuid.UUID) (api.Account, error) {
	owner, err := getNurse(ctx, database, nurseID)
	if err != nil {
		return api.Account{}, err
	}
	var profiles []profile
	if err := database.WithContext(ctx).Where("nurse_id = ? AND id = ?", nurseID, nurseID).Find(&profiles).Error; err != nil {
		return api.Account{}, fmt.Errorf("read the profile of nurse %s: %w", nurseID, err)
	}
	account := api.Account{ID: owner.ID, Email: owner.Email, CreatedAt: owner.CreatedAt}
	if len(profiles) > 0 {
		account.Profile = new(api.Profile(profiles[0]))
	}
	return account, nil
}

// DeleteNurse deletes the account, and by cascade her rows in every table.
func DeleteNurse(transaction *gorm.DB, nurseID uuid.UUID) error {
	if err := transaction.Where("id = ?", nurseID).Delete(&nurse{}).Error; err != nil {
		return fmt.Errorf("delete nurse %s: %w", nurseID, err)
	}
	return nil
}
