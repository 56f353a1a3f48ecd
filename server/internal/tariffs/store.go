// Package tariffs serves the versions of the nomenclature with which phones score visits.
package tariffs

import (
	"context"
	"crypto/sha256"
	"fmt"
	"net/http"
	"reflect"
	"slices"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
)

type tariffTable struct {
	Version string
	Content api.TariffTable `gorm:"serializer:json"`
}

// Store holds the versions that ship with the server, followed by those published since.
type Store struct {
	database *gorm.DB
	shipped  shippedTables
}

// NewStore fails if a shipped tariff file is invalid.
func NewStore(database *gorm.DB) (*Store, error) {
	shipped, err := loadShippedTables()
	if err != nil {
		return nil, err
	}
	return &Store{database: database, shipped: shipped}, nil
}

// List returns every version in order of publication.
func (store *Store) List(ctx context.Context) ([]api.TariffTable, error) {
	var rows []tariffTable
	if err := store.database.WithContext(ctx).Order("id").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list tariff tables: %w", err)
	}
	tables := slices.Clone(store.shipped.tables)
	for _, row := range rows {
		// A release may ship a version that was first published at run time.
		if _, isShipped := findVersion(store.shipped.tables, row.Version); !isShipped {
			tables = append(tables, row.Content)
		}
	}
	return tables, nil
}

// ComputeETag identifies the result of List without reading the tables' content.
// The ETag is weak because the response may be compressed.
func (store *Store) ComputeETag(ctx context.Context) (string, error) {
	var versions []string
	err := store.database.WithContext(ctx).Model(&tariffTable{}).Order("id").Pluck("version", &versions).Error
	if err != nil {
		return "", fmt.Errorf("list tariff versions: %w", err)
	}
	return fmt.Sprintf(`W/"%x"`, sha256.Sum256(fmt.Appendf(nil, "%x %q", store.shipped.digest, versions))), nil
}

// Publish validates and stores a new version. Invoices cite versions, so one never
// changes: publishing it again succeeds only with the same content.
func (store *Store) Publish(ctx context.Context, table api.TariffTable) error {
	if err := validateTable(table); err != nil {
		return err
	}
	stored, isShipped := findVersion(store.shipped.tables, table.Version)
	if !isShipped {
		var err error
		if stored, err = store.insertIfAbsent(ctx, table); err != nil {
			return err
		}
	}
	if !reflect.DeepEqual(stored, table) {
		message := fmt.Sprintf("version %q is already published with other content", table.Version)
		return apierror.New(http.StatusConflict, "tariff_version_exists", message).WithField("version")
	}
	return nil
}

// insertIfAbsent returns the table that is stored under table.Version afterwards.
func (store *Store) insertIfAbsent(ctx context.Context, table api.TariffTable) (api.TariffTable, error) {
	database := store.database.WithContext(ctx)
	row := tariffTable{Version: table.Version, Content: table}
	if err := database.Clauses(clause.OnConflict{DoNothing: true}).Create(&row).Error; err != nil {
		return table, fmt.Errorf("insert tariff version %q: %w", table.Version, err)
	}
	var stored tariffTable
	if err := database.Where("version = ?", table.Version).Take(&stored).Error; err != nil {
		return table, fmt.Errorf("read tariff version %q: %w", table.Version, err)
	}
	return stored.Content, nil
}

func findVersion(tables []api.TariffTable, version string) (api.TariffTable, bool) {
	for _, table := range tables {
		if table.Version == version {
			return table, true
		}
	}
	return api.TariffTable{}, false
}
