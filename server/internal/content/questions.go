package content

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/apierror"
	"chevet.fr/server/internal/database"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/paging"
	"chevet.fr/server/internal/ratelimit"
)

var questionsPerNurseRule = ratelimit.Rule{Name: "discussion_questions", Limit: 50, Window: 15 * time.Minute}

type discussionQuestion struct {
	ID        uuid.UUID
	ContentID uuid.UUID
	NurseID   uuid.UUID
	Text      string
	AskedAt   time.Time
	Answer    *string
	AgentID   *uuid.UUID
	IsHidden  bool
	SortKey   api.SortKey
}

// ListQuestions returns a page of a discussion. Other nurses see a question only after an agent
// has read and answered it, so one that names a patient is never shown to them.
func (handler *Handler) ListQuestions(ctx context.Context, request api.ListQuestionsRequestObject) (api.ListQuestionsResponseObject, error) {
	if _, err := handler.getPublishedItem(ctx, request.ContentID); err != nil {
		return nil, err
	}
	query := handler.selectQuestions(ctx).
		Where("content_id = ?", request.ContentID).
		Where("status = 'answered' OR question.nurse_id = ?", identity.GetNurseID(ctx))
	items, hasMore, err := paging.ReadPage[api.Question](query, request.Params.Before)
	return api.ListQuestions200JSONResponse{Items: items, HasMore: hasMore}, err
}

// AskQuestion adds a question, or returns the one that the request repeats.
func (handler *Handler) AskQuestion(ctx context.Context, request api.AskQuestionRequestObject) (api.AskQuestionResponseObject, error) {
	nurseID, questionID := identity.GetNurseID(ctx), request.Body.ID
	if err := handler.limiter.Consume(ctx, questionsPerNurseRule, nurseID.String()); err != nil {
		return nil, err
	}
	item, err := handler.getPublishedItem(ctx, request.ContentID)
	if err != nil {
		return nil, err
	}
	if item.Kind != api.ContentKindWebinar && item.Kind != api.ContentKindTutorial {
		return nil, apierror.New(http.StatusConflict, "no_discussion", fmt.Sprintf("content %s has kind %s, expected webinar or tutorial", item.ID, item.Kind))
	}

	now := normalizeTime(time.Now())
	question := discussionQuestion{
		ID: questionID, ContentID: item.ID, NurseID: nurseID, Text: request.Body.Text,
		AskedAt: now, SortKey: paging.BuildSortKey(now, questionID),
	}
	if err := handler.database.WithContext(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&question).Error; err != nil {
		return nil, fmt.Errorf("store question %s: %w", questionID, err)
	}
	stored, err := handler.getQuestion(ctx, questionID)
	if err == nil && !stored.IsOwn {
		return nil, apierror.New(http.StatusConflict, "id_taken", fmt.Sprintf("id %s is not available", questionID)).WithField("id")
	}
	return api.AskQuestion200JSONResponse(stored), err
}

// selectQuestions selects the columns of api.Question.
func (handler *Handler) selectQuestions(ctx context.Context) *gorm.DB {
	return handler.database.WithContext(ctx).Table("discussion_questions AS question").
		Select("question.*, question.nurse_id = ? AS is_own, profiles.first_name AS author_name, agents.name AS agent_name", identity.GetPrincipal(ctx).ID).
		Joins("LEFT JOIN profiles ON profiles.nurse_id = question.nurse_id AND profiles.id = question.nurse_id").
		Joins("LEFT JOIN agents ON agents.id = question.agent_id")
}

func (handler *Handler) getQuestion(ctx context.Context, questionID uuid.UUID) (api.Question, error) {
	return database.GetRow[api.Question](handler.selectQuestions(ctx).Where("question.id = ?", questionID), "question", questionID)
}
