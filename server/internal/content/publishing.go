package content

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/paging"
)

const (
	minYear = 2000
	maxYear = 2100
)

// PublishContent creates or replaces an item.
func (handler *Handler) PublishContent(ctx context.Context, request api.PublishContentRequestObject) (api.PublishContentResponseObject, error) {
	draft := *request.Body
	if err := validateDraft(draft); err != nil {
		return nil, err
	}
	publishedAt, err := handler.choosePublicationTime(ctx, request.ContentID, draft.PublishedAt)
	if err != nil {
		return nil, err
	}
	item := api.ContentItem{
		ID:          request.ContentID,
		Kind:        draft.Kind,
		Title:       draft.Title,
		Body:        draft.Body,
		MediaURL:    draft.MediaURL,
		PublishedAt: normalizeTime(publishedAt),
		SortKey:     paging.BuildSortKey(publishedAt, request.ContentID),
	}
	if draft.StartsAt != nil {
		item.StartsAt = new(normalizeTime(*draft.StartsAt))
	}
	err = handler.database.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&contentItem{ContentItem: item}).Error
	if err != nil {
		return nil, fmt.Errorf("store content %s: %w", item.ID, err)
	}
	return api.PublishContent200JSONResponse(item), nil
}

// WithdrawContent hides an item and keeps its discussion.
func (handler *Handler) WithdrawContent(ctx context.Context, request api.WithdrawContentRequestObject) (api.WithdrawContentResponseObject, error) {
	result := handler.database.WithContext(ctx).Model(&contentItem{}).Where("id = ?", request.ContentID).Update("is_withdrawn", true)
	if result.Error != nil {
		return nil, fmt.Errorf("withdraw content %s: %w", request.ContentID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, apierror.NotFound(fmt.Sprintf("content %s does not exist", request.ContentID))
	}
	return api.WithdrawContent204Response{}, nil
}

func validateDraft(draft api.ContentDraft) error {
	if isWebinar := draft.Kind == api.ContentKindWebinar; isWebinar != (draft.StartsAt != nil) {
		return apierror.InvalidField("startsAt", fmt.Sprintf("startsAt must be set for a webinar and only for a webinar; kind is %s", draft.Kind))
	}
	if err := validateYear("startsAt", draft.StartsAt); err != nil {
		return err
	}
	return validateYear("publishedAt", draft.PublishedAt)
}

func validateYear(field string, instant *time.Time) error {
	if instant != nil && (instant.Year() < minYear || instant.Year() > maxYear) {
		return apierror.InvalidField(field, fmt.Sprintf("%s is in year %d, expected %d to %d", field, instant.Year(), minYear, maxYear))
	}
	return nil
}

// choosePublicationTime keeps a corrected item at its position in the list.
func (handler *Handler) choosePublicationTime(ctx context.Context, contentID uuid.UUID, requested *time.Time) (time.Time, error) {
	if requested != nil {
		return *requested, nil
	}
	var storedTimes []time.Time
	if err := handler.selectItems(ctx).Where("id = ?", contentID).Pluck("published_at", &storedTimes).Error; err != nil {
		return time.Time{}, fmt.Errorf("read content %s: %w", contentID, err)
	}
	if len(storedTimes) == 0 {
		return time.Now(), nil
	}
	return storedTimes[0], nil
}

// normalizeTime gives instant the zone and precision of the API's date-time format.
func normalizeTime(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Millisecond)
}
