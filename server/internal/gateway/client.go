// Package gateway is the client of the claims gateway that api/gateway.openapi.yaml describes.
package gateway

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/google/uuid"

	"chevet.fr/server/api"
)

const (
	idempotencyKeyHeader = "Idempotency-Key"
	maxResponseBytes     = 32 << 20
	maxIdleConnections   = 64
	idleTimeout          = 90 * time.Second
)

var (
	// ErrUnavailable means that the gateway gave no usable answer. It may still have processed the request.
	ErrUnavailable = errors.New("the gateway is unavailable")
	// ErrKeyReused means that the gateway holds other content under the submission's key.
	ErrKeyReused = errors.New("the idempotency key was used with other content")
)

// Client calls the gateway. It is safe for concurrent use.
type Client struct {
	baseURL string
	token   string
	http    *http.Client
}

// NewClient returns a client whose requests each end within timeout.
func NewClient(baseURL, token string, timeout time.Duration) *Client {
	transport := &http.Transport{Proxy: http.ProxyFromEnvironment, MaxIdleConnsPerHost: maxIdleConnections, IdleConnTimeout: idleTimeout}
	return &Client{baseURL: strings.TrimSuffix(baseURL, "/"), token: token, http: &http.Client{Transport: transport, Timeout: timeout}}
}

// SubmitClaim sends a submission. Repeating it is harmless and returns the first reply.
func (client *Client) SubmitClaim(ctx context.Context, submission Submission) (api.SendReply, error) {
	key := fmt.Sprintf("%s:%d:%d", submission.NurseID, submission.Number, submission.Revision)
	body, err := client.postJSON(ctx, "/submissions", http.Header{idempotencyKeyHeader: {key}}, submission)
	if err != nil {
		return api.SendReply{}, err
	}
	reply, err := decodeResponse[api.SendReply]("SendReply", body)
	if reply.Outcome == api.SendReplyOutcomeRejected && reply.RejectCode == nil {
		return api.SendReply{}, fmt.Errorf("%w: the rejection of %s has no rejectCode", ErrUnavailable, key)
	}
	return reply, err
}

// CheckEligibility asks the payers for a patient's rights.
func (client *Client) CheckEligibility(ctx context.Context, request api.EligibilityRequest) (api.Eligibility, error) {
	body, err := client.postJSON(ctx, "/eligibility", http.Header{}, request)
	if err != nil {
		return api.Eligibility{}, err
	}
	return decodeResponse[api.Eligibility]("Eligibility", body)
}

// ListReceivedNumbers returns the nurse's invoice numbers above aboveNumber that the gateway has seen.
func (client *Client) ListReceivedNumbers(ctx context.Context, nurseID uuid.UUID, aboveNumber int) ([]ReceivedNumber, error) {
	path := fmt.Sprintf("/nurses/%s/numbers?above=%d", nurseID, aboveNumber)
	body, err := client.sendRequest(ctx, http.MethodGet, path, http.Header{}, nil)
	if err != nil {
		return nil, err
	}
	return decodeResponse[[]ReceivedNumber]("ReceivedNumbers", body)
}

// ListEvents returns the page of events that follows cursor.
func (client *Client) ListEvents(ctx context.Context, cursor string) (EventPage, error) {
	body, err := client.sendRequest(ctx, http.MethodGet, "/events?since="+url.QueryEscape(cursor), http.Header{}, nil)
	if err != nil {
		return EventPage{}, err
	}
	return decodeEventPage(body)
}

func (client *Client) postJSON(ctx context.Context, path string, header http.Header, message any) ([]byte, error) {
	body, err := json.Marshal(message)
	if err != nil {
		return nil, fmt.Errorf("encode the body of POST %s: %w", path, err)
	}
	header.Set("Content-Type", "application/json")
	return client.sendRequest(ctx, http.MethodPost, path, header, body)
}

func (client *Client) sendRequest(ctx context.Context, method, path string, header http.Header, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, method, client.baseURL+path, bytes.NewReader(body))
	if err != nil {
		return nil, fmt.Errorf("build %s %s: %w", method, path, err)
	}
	request.Header = header
	request.Header.Set("Authorization", "Bearer "+client.token)

	response, err := client.http.Do(request)
	if err != nil {
		return nil, fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	switch {
	case err != nil:
		return nil, fmt.Errorf("%w: read the response to %s %s: %w", ErrUnavailable, method, path, err)
	case response.StatusCode == http.StatusUnprocessableEntity && header.Get(idempotencyKeyHeader) != "":
		return nil, ErrKeyReused
	case response.StatusCode != http.StatusOK:
		return nil, fmt.Errorf("%w: %s %s returned status %d", ErrUnavailable, method, path, response.StatusCode)
	}
	return responseBody, nil
}
