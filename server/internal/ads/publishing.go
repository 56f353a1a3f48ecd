package ads

import (
	"bytes"
	"context"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"net/http"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
)

const (
	maxAdCount    = 20
	maxImageWidth = 2400
	// A banner spans the screen, so a taller image would push the nurse's work out of view.
	minAspectRatio = 2
	maxAspectRatio = 8
)

// PublishAd adds a banner to the rotation.
func (handler *Handler) PublishAd(ctx context.Context, request api.PublishAdRequestObject) (api.PublishAdResponseObject, error) {
	created, err := buildAd(*request.Body)
	if err != nil {
		return nil, err
	}
	err = handler.database.WithContext(ctx).Transaction(func(transaction *gorm.DB) error {
		// Blocks other writers, not readers, so that the count stays true until the commit.
		if err := transaction.Exec("LOCK TABLE ads IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		var adCount int64
		if err := transaction.Model(&ad{}).Count(&adCount).Error; err != nil {
			return err
		}
		if adCount >= maxAdCount {
			return apierror.New(http.StatusConflict, "too_many_ads", fmt.Sprintf("%d ads are published, which is the limit", adCount))
		}
		return transaction.Create(&created).Error
	})
	return api.PublishAd200JSONResponse(describeAd(created)), err
}

// WithdrawAd deletes a banner and its image.
func (handler *Handler) WithdrawAd(ctx context.Context, request api.WithdrawAdRequestObject) (api.WithdrawAdResponseObject, error) {
	result := handler.database.WithContext(ctx).Where("id = ?", request.AdID).Delete(&ad{})
	if result.Error != nil {
		return nil, fmt.Errorf("delete ad %s: %w", request.AdID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, apierror.NotFound(fmt.Sprintf("ad %s does not exist", request.AdID))
	}
	return api.WithdrawAd204Response{}, nil
}

func buildAd(draft api.AdDraft) (ad, error) {
	size, format, err := image.DecodeConfig(bytes.NewReader(draft.Image))
	if err != nil || (format != "png" && format != "jpeg") {
		return ad{}, apierror.InvalidField("image", "image is not a PNG or JPEG file")
	}
	if size.Height == 0 || size.Width > maxImageWidth || size.Width < minAspectRatio*size.Height || size.Width > maxAspectRatio*size.Height {
		return ad{}, apierror.InvalidField("image", fmt.Sprintf(
			"image is %d by %d pixels, expected a width of at most %d and %d to %d times the height",
			size.Width, size.Height, maxImageWidth, minAspectRatio, maxAspectRatio,
		))
	}
	return ad{
		ID:          uuid.New(),
		Advertiser:  draft.Advertiser,
		Description: draft.Description,
		TargetURL:   draft.TargetURL,
		Image:       draft.Image,
		ImageType:   "image/" + format,
		ImageWidth:  size.Width,
		ImageHeight: size.Height,
	}, nil
}
