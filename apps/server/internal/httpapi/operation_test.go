package httpapi_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"maps"
	"mime"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

// operation is one method and path of api/openapi.yaml.
type operation struct {
	*openapi3.Operation
	method, path string
}

var operations = loadOperations()

func loadOperations() []operation {
	var result []operation
	paths := must(openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")).Paths.Map()
	for _, path := range slices.Sorted(maps.Keys(paths)) {
		byMethod := paths[path].Operations()
		for _, method := range slices.Sorted(maps.Keys(byMethod)) {
			result = append(result, operation{Operation: byMethod[method], method: method, path: path})
		}
	}
	return result
}

func forEachOperation(t *testing.T, isSelected func(operation) bool, test func(t *testing.T, o operation)) {
	for _, o := range operations {
		if isSelected(o) {
			t.Run(o.OperationID, func(t *testing.T) { test(t, o) })
		}
	}
}

func (o operation) needsToken() bool {
	return o.Security == nil || len(*o.Security) > 0
}

func (o operation) isWebSocket() bool {
	return o.Responses.Status(http.StatusSwitchingProtocols) != nil
}

func (o operation) isSigned() bool {
	return o.Parameters.GetByInAndName("query", "signature") != nil
}

func (o operation) hasJSONBody() bool {
	return o.RequestBody != nil && o.RequestBody.Value.Content.Get("application/json") != nil
}

func (o operation) buildTarget(values parameters) string {
	path, query := o.path, url.Values{}
	for name, value := range values {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func encodeUpload(fieldName string, data upload) (body []byte, contentType string) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	must(must(form.CreateFormFile(fieldName, "file")).Write([]byte(data)))
	must(0, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

// sendCall makes c as its user, or without a token if it has none.
func (s *scenario) sendCall(t *testing.T, o operation, c call) *httptest.ResponseRecorder {
	t.Helper()
	accessToken := ""
	if c.userID != uuid.Nil {
		accessToken = must(s.Tokens.SignAccessToken(c.userID))
	}
	return s.sendCallWithToken(t, o, c, accessToken)
}

// sendCallWithToken also checks the response against the contract.
func (s *scenario) sendCallWithToken(t *testing.T, o operation, c call, accessToken string) *httptest.ResponseRecorder {
	t.Helper()
	body, contentType := c.body, "application/json"
	if data, isUpload := body.(upload); isUpload {
		body, contentType = encodeUpload("file", data)
	}
	request := s.BuildRequest(o.method, o.buildTarget(c.parameters), accessToken, body)
	request.Header.Set("Content-Type", contentType)
	if o.isWebSocket() {
		request.Header.Set("Sec-WebSocket-Protocol", "bearer, "+accessToken)
	}
	response := s.Serve(request)
	requireMatchesContract(t, o, response)
	return response
}

func requireMatchesContract(t *testing.T, o operation, response *httptest.ResponseRecorder) {
	t.Helper()
	expected := o.Responses.Status(response.Code)
	if response.Code >= http.StatusBadRequest {
		expected = o.Responses.Default()
	}
	require.NotNil(t, expected, "status %d is not in the contract", response.Code)
	if response.Body.Len() == 0 && response.Code < http.StatusBadRequest {
		return
	}
	mediaType, _, _ := mime.ParseMediaType(response.Header().Get("Content-Type"))
	content := expected.Value.Content.Get(mediaType)
	require.NotNil(t, content, "type %q is not in the contract for status %d", mediaType, response.Code)
	if strings.HasSuffix(mediaType, "json") {
		var body any
		require.NoError(t, json.Unmarshal(response.Body.Bytes(), &body))
		require.NoError(t, content.Schema.Value.VisitJSON(body))
	}
}
