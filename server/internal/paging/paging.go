// Package paging reads lists newest first, by a sort_key column.
package paging

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
)

const pageSize = 30

// BuildSortKey returns a unique key whose byte order is the order of instant, from 1970 to 2286.
func BuildSortKey(instant time.Time, id uuid.UUID) api.SortKey {
	return fmt.Sprintf("%013d_%s", instant.UnixMilli(), id)
}

// ReadPage returns the rows of query that precede the sort key before, or the newest rows if it is nil.
func ReadPage[Row any](query *gorm.DB, before *api.SortKey) (rows []Row, hasMore bool, err error) {
	if before != nil {
		query = query.Where("sort_key < ?", *before)
	}
	if err := query.Order("sort_key DESC").Limit(pageSize + 1).Find(&rows).Error; err != nil {
		return nil, false, fmt.Errorf("read a page of %s: %w", query.Statement.Table, err)
	}
	return rows[:min(len(rows), pageSize)], len(rows) > pageSize, nil
}
