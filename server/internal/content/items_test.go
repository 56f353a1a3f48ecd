package content_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func startWithAccounts(t *testing.T) (server *testserver.Server, nurse, agent *testserver.Client) {
	t.Helper()
	server = testserver.Start(t, nil)
	return server, server.SignUpNurse(t), server.CreateAgent(t)
}

func buildDraft(kind api.ContentKind) api.ContentDraft {
	return api.ContentDraft{Kind: kind, Title: "Relire une ordonnance", Body: "Vérifiez les dates."}
}

func publishItem(t *testing.T, agent *testserver.Client, id uuid.UUID, draft api.ContentDraft) api.ContentItem {
	t.Helper()
	return testserver.Decode[api.ContentItem](t, agent.Send(t, http.MethodPut, "/agent/content/"+id.String(), draft))
}

func getPage(t *testing.T, client *testserver.Client, path string) api.ContentPage {
	t.Helper()
	return testserver.Decode[api.ContentPage](t, client.Send(t, http.MethodGet, path, nil))
}

func TestNewServerHasNoContent(t *testing.T) {
	response := testserver.Start(t, nil).SignUpNurse(t).Send(t, http.MethodGet, "/content", nil)

	assert.JSONEq(t, `{"items": [], "hasMore": false}`, string(response.Body))
}

func TestListKeepsTheRequestedKind(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	expected := publishItem(t, agent, uuid.New(), buildDraft(api.ContentKindTip))
	publishItem(t, agent, uuid.New(), buildDraft(api.ContentKindNews))

	assert.Equal(t, []api.ContentItem{expected}, getPage(t, nurse, "/content?kind=tip").Items)
}

func TestPagesSplitItemsPublishedAtOneInstant(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	draft := buildDraft(api.ContentKindTip)
	draft.PublishedAt = new(time.Now())
	expected := make([]api.ContentItem, 31)
	for index := range expected {
		expected[index] = publishItem(t, agent, uuid.New(), draft)
	}

	firstPage := getPage(t, nurse, "/content")
	require.True(t, firstPage.HasMore)
	secondPage := getPage(t, nurse, "/content?before="+firstPage.Items[29].SortKey)

	assert.ElementsMatch(t, expected, append(firstPage.Items, secondPage.Items...))
	assert.False(t, secondPage.HasMore)
}

func TestScheduledItemIsListedForAgentsOnly(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	draft := buildDraft(api.ContentKindNews)
	draft.PublishedAt = new(time.Now().Add(time.Hour))

	publishItem(t, agent, uuid.New(), draft)

	assert.Empty(t, getPage(t, nurse, "/content").Items)
	assert.Len(t, getPage(t, agent, "/agent/content").Items, 1)
}

func TestCorrectionKeepsThePublicationTime(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	draft := buildDraft(api.ContentKindTip)
	expected := publishItem(t, agent, uuid.New(), draft)
	draft.Title, expected.Title = "Titre corrigé", "Titre corrigé"

	publishItem(t, agent, expected.ID, draft)

	assert.Equal(t, []api.ContentItem{expected}, getPage(t, nurse, "/content").Items)
}

func TestWithdrawnItemIsNoLongerServed(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	itemPath := "/content/" + publishItem(t, agent, uuid.New(), buildDraft(api.ContentKindTip)).ID.String()

	agent.Send(t, http.MethodDelete, "/agent"+itemPath, nil)

	assert.Empty(t, getPage(t, nurse, "/content").Items)
	assert.Equal(t, http.StatusNotFound, nurse.Send(t, http.MethodGet, itemPath, nil).Status)
}

func TestWithdrawnItemCanBePublishedAgain(t *testing.T) {
	_, nurse, agent := startWithAccounts(t)
	item := publishItem(t, agent, uuid.New(), buildDraft(api.ContentKindTip))
	agent.Send(t, http.MethodDelete, "/agent/content/"+item.ID.String(), nil)

	publishItem(t, agent, item.ID, buildDraft(api.ContentKindTip))

	assert.Len(t, getPage(t, nurse, "/content").Items, 1)
}

func TestInvalidDraftNamesItsField(t *testing.T) {
	agent := testserver.Start(t, nil).CreateAgent(t)
	for field, editDraft := range map[string]func(*api.ContentDraft){
		"startsAt":    func(draft *api.ContentDraft) { draft.Kind = api.ContentKindWebinar },
		"mediaUrl":    func(draft *api.ContentDraft) { draft.MediaURL = new("http://video.example") },
		"title":       func(draft *api.ContentDraft) { draft.Title = strings.Repeat("a", 121) },
		"body":        func(draft *api.ContentDraft) { draft.Body = " \n" },
		"publishedAt": func(draft *api.ContentDraft) { draft.PublishedAt = new(time.Time{}) },
	} {
		t.Run(field, func(t *testing.T) {
			draft := buildDraft(api.ContentKindTip)
			editDraft(&draft)

			response := agent.Send(t, http.MethodPut, "/agent/content/"+uuid.NewString(), draft)

			assert.Equal(t, &field, response.GetError(t).Field)
		})
	}
}
