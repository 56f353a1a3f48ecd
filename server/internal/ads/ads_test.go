package ads_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"chevet.fr/server/api"
	"chevet.fr/server/internal/testserver"
)

func buildDraft(t *testing.T, width, height int) api.AdDraft {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height))))
	return api.AdDraft{Advertiser: "Atelier Brumaille", Description: "Une mallette", TargetURL: "https://brumaille.example", Image: encoded.Bytes()}
}

func publishAd(t *testing.T, agent *testserver.Client, draft api.AdDraft) api.Ad {
	t.Helper()
	return testserver.Decode[api.Ad](t, agent.Send(t, http.MethodPost, "/agent/ads", draft))
}

func TestListedImageIsServedWithoutAToken(t *testing.T) {
	server := testserver.Start(t, nil)
	draft := buildDraft(t, 1200, 300)
	publishAd(t, server.CreateAgent(t), draft)
	anonymous := server.NewClient("")

	listed := testserver.Decode[api.AdList](t, anonymous.Send(t, http.MethodGet, "/ads", nil)).Ads[0]
	response := anonymous.Send(t, http.MethodGet, listed.ImagePath, nil)

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, draft.Image, response.Body)
}

func TestWithdrawnAdIsNoLongerServed(t *testing.T) {
	agent := testserver.Start(t, nil).CreateAgent(t)
	ad := publishAd(t, agent, buildDraft(t, 1200, 300))

	agent.Send(t, http.MethodDelete, "/agent/ads/"+ad.ID.String(), nil)

	assert.JSONEq(t, `{"ads": []}`, string(agent.Send(t, http.MethodGet, "/ads", nil).Body))
	assert.Equal(t, http.StatusNotFound, agent.Send(t, http.MethodGet, ad.ImagePath, nil).Status)
}

func TestUnsuitableImageIsRefused(t *testing.T) {
	agent := testserver.Start(t, nil).CreateAgent(t)
	vectorDraft := buildDraft(t, 1200, 300)
	vectorDraft.Image = []byte(`<svg xmlns="http://www.w3.org/2000/svg"/>`)
	for name, draft := range map[string]api.AdDraft{
		"svg":      vectorDraft,
		"square":   buildDraft(t, 300, 300),
		"too wide": buildDraft(t, 2401, 600),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, new("image"), agent.Send(t, http.MethodPost, "/agent/ads", draft).GetError(t).Field)
		})
	}
}

func TestTargetMustBeHTTPS(t *testing.T) {
	draft := buildDraft(t, 1200, 300)
	draft.TargetURL = "http://brumaille.example"

	response := testserver.Start(t, nil).CreateAgent(t).Send(t, http.MethodPost, "/agent/ads", draft)

	assert.Equal(t, new("targetUrl"), response.GetError(t).Field)
}

func TestTwentyFirstAdIsRefused(t *testing.T) {
	agent, draft := testserver.Start(t, nil).CreateAgent(t), buildDraft(t, 120, 30)
	for range 20 {
		publishAd(t, agent, draft)
	}

	assert.Equal(t, "too_many_ads", agent.Send(t, http.MethodPost, "/agent/ads", draft).GetError(t).Code)
}
