package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/internal/apierror"
)

// GetRow returns the row that query selects, or a 404 error that names resourceName and id.
func GetRow[Row any](query *gorm.DB, resourceName string, id uuid.UUID) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apierror.NotFound(fmt.Sprintf("%s %s does not exist", resourceName, id))
	}
	if err != nil {
		return row, fmt.Errorf("read %s %s: %w", resourceName, id, err)
	}
	return row, nil
}
