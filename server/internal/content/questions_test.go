package content_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

// discussion is a tutorial on which author has asked question.
type discussion struct {
	author, colleague, agent *testserver.Client
	path                     string
	question                 api.NewQuestion
}

func startDiscussion(t *testing.T) discussion {
	t.Helper()
	server, author, agent := startWithAccounts(t)
	path := "/content/" + publishItem(t, agent, uuid.New(), buildDraft(api.ContentKindTutorial)).ID.String() + "/questions"
	question := api.NewQuestion{ID: uuid.New(), Text: "Et sans réseau ?"}
	require.Equal(t, http.StatusOK, author.Send(t, http.MethodPost, path, question).Status)
	return discussion{author: author, colleague: server.SignUpNurse(t), agent: agent, path: path, question: question}
}

func (discussion discussion) listQuestions(t *testing.T, nurse *testserver.Client) []api.Question {
	t.Helper()
	return testserver.Decode[api.QuestionPage](t, nurse.Send(t, http.MethodGet, discussion.path, nil)).Items
}

func (discussion discussion) updateQuestion(t *testing.T, resource string, body any) {
	t.Helper()
	response := discussion.agent.Send(t, http.MethodPut, "/agent/questions/"+discussion.question.ID.String()+"/"+resource, body)
	require.Equal(t, http.StatusOK, response.Status)
}

func TestUnansweredQuestionIsShownToItsAuthorOnly(t *testing.T) {
	discussion := startDiscussion(t)

	assert.Len(t, discussion.listQuestions(t, discussion.author), 1)
	assert.Empty(t, discussion.listQuestions(t, discussion.colleague))
}

func TestAnsweredQuestionIsShownToOtherNurses(t *testing.T) {
	discussion := startDiscussion(t)

	discussion.updateQuestion(t, "answer", api.QuestionAnswer{Text: "Elle attend."})

	actual := discussion.listQuestions(t, discussion.colleague)
	require.Len(t, actual, 1)
	assert.Equal(t, new("Elle attend."), actual[0].Answer)
	assert.False(t, actual[0].IsOwn)
}

func TestAnswerToAHiddenQuestionStaysPrivate(t *testing.T) {
	discussion := startDiscussion(t)

	discussion.updateQuestion(t, "visibility", api.QuestionVisibility{IsHidden: true})
	discussion.updateQuestion(t, "answer", api.QuestionAnswer{Text: "Elle attend."})

	assert.Equal(t, new("Elle attend."), discussion.listQuestions(t, discussion.author)[0].Answer)
	assert.Empty(t, discussion.listQuestions(t, discussion.colleague))
}

func TestQuestionIsAbsentFromOtherDiscussions(t *testing.T) {
	discussion := startDiscussion(t)
	otherItem := publishItem(t, discussion.agent, uuid.New(), buildDraft(api.ContentKindTutorial))
	discussion.path = "/content/" + otherItem.ID.String() + "/questions"

	assert.Empty(t, discussion.listQuestions(t, discussion.author))
}

func TestRepeatedQuestionIsStoredOnce(t *testing.T) {
	discussion := startDiscussion(t)

	require.Equal(t, http.StatusOK, discussion.author.Send(t, http.MethodPost, discussion.path, discussion.question).Status)

	response := discussion.agent.Send(t, http.MethodGet, "/agent/questions?status=unanswered", nil)
	assert.Len(t, testserver.Decode[api.QuestionPage](t, response).Items, 1)
}

func TestAnotherNursesQuestionIDIsRefused(t *testing.T) {
	discussion := startDiscussion(t)

	response := discussion.colleague.Send(t, http.MethodPost, discussion.path, discussion.question)

	assert.Equal(t, "id_taken", response.GetError(t).Code)
}

func TestTipHasNoDiscussion(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	tip := publishItem(t, agent, uuid.New(), buildDraft(api.ContentKindTip))

	response := nurse.Send(t, http.MethodPost, "/content/"+tip.ID.String()+"/questions", api.NewQuestion{ID: uuid.New(), Text: "Pourquoi ?"})

	assert.Equal(t, "no_discussion", response.GetError(t).Code)
}
