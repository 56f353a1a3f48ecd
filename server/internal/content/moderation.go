package content

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/identity"
	"chevet.fr/server/internal/paging"
)

// ListAgentQuestions returns a page of the questions of all discussions.
func (handler *Handler) ListAgentQuestions(ctx context.Context, request api.ListAgentQuestionsRequestObject) (api.ListAgentQuestionsResponseObject, error) {
	query := handler.selectQuestions(ctx)
	if request.Params.Status != nil {
		query = query.Where("status = ?", *request.Params.Status)
	}
	items, hasMore, err := paging.ReadPage[api.Question](query, request.Params.Before)
	return api.ListAgentQuestions200JSONResponse{Items: items, HasMore: hasMore}, err
}

// AnswerQuestion sets or replaces the answer.
func (handler *Handler) AnswerQuestion(ctx context.Context, request api.AnswerQuestionRequestObject) (api.AnswerQuestionResponseObject, error) {
	columns := map[string]any{"answer": request.Body.Text, "agent_id": identity.GetPrincipal(ctx).ID}
	question, err := handler.updateQuestion(ctx, request.QuestionID, columns)
	return api.AnswerQuestion200JSONResponse(question), err
}

// ModerateQuestion hides a question or shows it again.
func (handler *Handler) ModerateQuestion(ctx context.Context, request api.ModerateQuestionRequestObject) (api.ModerateQuestionResponseObject, error) {
	question, err := handler.updateQuestion(ctx, request.QuestionID, map[string]any{"is_hidden": request.Body.IsHidden})
	return api.ModerateQuestion200JSONResponse(question), err
}

func (handler *Handler) updateQuestion(ctx context.Context, questionID uuid.UUID, columns map[string]any) (api.Question, error) {
	if err := handler.database.WithContext(ctx).Model(&discussionQuestion{}).Where("id = ?", questionID).Updates(columns).Error; err != nil {
		return api.Question{}, fmt.Errorf("update question %s: %w", questionID, err)
	}
	return handler.getQuestion(ctx, questionID)
}
