// Package ads holds the advertising banners. It records no impression and no click.
package ads

import (
	"bytes"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/database"
)

type ad struct {
	ID          uuid.UUID
	Advertiser  string
	Description string
	TargetURL   string
	Image       []byte
	ImageType   string
	ImageWidth  int
	ImageHeight int
	CreatedAt   time.Time
}

// Handler serves /ads and /agent/ads.
type Handler struct {
	database *gorm.DB
}

// NewHandler returns a Handler on database.
func NewHandler(database *gorm.DB) *Handler {
	return &Handler{database: database}
}

// ListAds returns every banner, oldest first.
func (handler *Handler) ListAds(ctx context.Context, _ api.ListAdsRequestObject) (api.ListAdsResponseObject, error) {
	var rows []ad
	if err := handler.database.WithContext(ctx).Omit("image").Order("created_at").Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list the ads: %w", err)
	}
	ads := make([]api.Ad, len(rows))
	for index, row := range rows {
		ads[index] = describeAd(row)
	}
	return api.ListAds200JSONResponse{Ads: ads}, nil
}

// GetAdImage returns a banner's image.
func (handler *Handler) GetAdImage(ctx context.Context, request api.GetAdImageRequestObject) (api.GetAdImageResponseObject, error) {
	row, err := database.GetRow[ad](handler.database.WithContext(ctx).Where("id = ?", request.AdID), "ad", request.AdID)
	if err != nil {
		return nil, err
	}
	return api.GetAdImage200ImageResponse{
		Body:          bytes.NewReader(row.Image),
		ContentType:   row.ImageType,
		ContentLength: int64(len(row.Image)),
		Headers:       api.GetAdImage200ResponseHeaders{CacheControl: "public, max-age=604800, immutable"},
	}, nil
}

func describeAd(row ad) api.Ad {
	return api.Ad{
		ID:          row.ID,
		Advertiser:  row.Advertiser,
		Description: row.Description,
		TargetURL:   row.TargetURL,
		ImagePath:   fmt.Sprintf("/ads/%s/image", row.ID),
		ImageWidth:  row.ImageWidth,
		ImageHeight: row.ImageHeight,
	}
}
