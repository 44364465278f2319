package apptest

import (
	"bytes"
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
)

// BuildRequest sends a []byte body as it is, and encodes any other that is not nil as JSON.
func (a *App) BuildRequest(method, target, accessToken string, body any) *http.Request {
	a.t.Helper()
	data, isEncoded := body.([]byte)
	if body != nil && !isEncoded {
		var err error
		data, err = json.Marshal(body)
		require.NoError(a.t, err)
	}
	request := httptest.NewRequestWithContext(a.t.Context(), method, target, bytes.NewReader(data))
	request.Header.Set("Content-Type", "application/json")
	if accessToken != "" {
		request.Header.Set("Authorization", "Bearer "+accessToken)
	}
	return request
}

// Serve passes request to Router.
func (a *App) Serve(request *http.Request) *httptest.ResponseRecorder {
	response := httptest.NewRecorder()
	a.Router.ServeHTTP(response, request)
	return response
}

// Send serves the result of BuildRequest.
func (a *App) Send(method, target, accessToken string, body any) *httptest.ResponseRecorder {
	a.t.Helper()
	return a.Serve(a.BuildRequest(method, target, accessToken, body))
}

// DecodeBody fails the test unless response has expectedStatus and a JSON body.
func DecodeBody[Body any](t *testing.T, response *httptest.ResponseRecorder, expectedStatus int) Body {
	t.Helper()
	require.Equal(t, expectedStatus, response.Code, response.Body.String())
	var body Body
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
	return body
}
