// Package content holds the articles, webinars and tutorials of Discover, and their discussions.
package content

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/database"
	"chevet.fr/server/internal/paging"
	"chevet.fr/server/internal/ratelimit"
)

type contentItem struct {
	api.ContentItem
	IsWithdrawn bool
}

// Handler serves /content, /agent/content and /agent/questions.
type Handler struct {
	database *gorm.DB
	limiter  *ratelimit.Limiter
}

// NewHandler returns a Handler on database.
func NewHandler(database *gorm.DB, limiter *ratelimit.Limiter) *Handler {
	return &Handler{database: database, limiter: limiter}
}

// ListContent returns a page of the published items.
func (handler *Handler) ListContent(ctx context.Context, request api.ListContentRequestObject) (api.ListContentResponseObject, error) {
	page, err := readContentPage(handler.selectPublishedItems(ctx), request.Params.Kind, request.Params.Before)
	return api.ListContent200JSONResponse(page), err
}

// ListAgentContent returns a page of the published and scheduled items.
func (handler *Handler) ListAgentContent(ctx context.Context, request api.ListAgentContentRequestObject) (api.ListAgentContentResponseObject, error) {
	page, err := readContentPage(handler.selectItems(ctx), request.Params.Kind, request.Params.Before)
	return api.ListAgentContent200JSONResponse(page), err
}

// GetContent returns one published item.
func (handler *Handler) GetContent(ctx context.Context, request api.GetContentRequestObject) (api.GetContentResponseObject, error) {
	item, err := handler.getPublishedItem(ctx, request.ContentID)
	return api.GetContent200JSONResponse(item), err
}

func (handler *Handler) selectItems(ctx context.Context) *gorm.DB {
	return handler.database.WithContext(ctx).Table("content_items").Where("NOT is_withdrawn")
}

func (handler *Handler) selectPublishedItems(ctx context.Context) *gorm.DB {
	return handler.selectItems(ctx).Where("published_at <= ?", time.Now())
}

func (handler *Handler) getPublishedItem(ctx context.Context, contentID uuid.UUID) (api.ContentItem, error) {
	return database.GetRow[api.ContentItem](handler.selectPublishedItems(ctx).Where("id = ?", contentID), "published content", contentID)
}

func readContentPage(query *gorm.DB, kind *api.ContentKind, before *api.SortKey) (api.ContentPage, error) {
	if kind != nil {
		query = query.Where("kind = ?", *kind)
	}
	items, hasMore, err := paging.ReadPage[api.ContentItem](query, before)
	return api.ContentPage{Items: items, HasMore: hasMore}, err
}
