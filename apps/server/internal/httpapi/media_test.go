package httpapi_test

import (
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/model"
)

const captions = "WEBVTT\n\n00:00.000 --> 00:01.000\nText\n"

func sendUpload(app *apptest.App, body []byte, contentType string) *httptest.ResponseRecorder {
	request := app.BuildRequest(http.MethodPost, "/admin/media", app.CreateUser(model.RoleEditor).AccessToken, body)
	request.Header.Set("Content-Type", contentType)
	return app.Serve(request)
}

func TestDownloadMedia_WithRange_ReturnsThoseBytesOfUpload(t *testing.T) {
	app := apptest.New(t)
	body, contentType := encodeUpload("file", captions)
	file := apptest.DecodeBody[model.MediaFile](t, sendUpload(app, body, contentType), http.StatusOK)
	request := app.BuildRequest(http.MethodGet, file.URL, "", nil)
	request.Header.Set("Range", "bytes=3-5")

	response := app.Serve(request)

	assert.Equal(t, http.StatusPartialContent, response.Code)
	assert.Equal(t, "text/vtt", response.Header().Get("Content-Type"))
	assert.Equal(t, "VTT", response.Body.String())
}

func TestUploadMedia_WithBadForm_IsInvalid(t *testing.T) {
	app := apptest.New(t)
	valid, validType := encodeUpload("file", captions)
	misnamed, misnamedType := encodeUpload("other", captions)
	page, pageType := encodeUpload("file", "<html></html>")
	for name, response := range map[string]*httptest.ResponseRecorder{
		"not a form":       sendUpload(app, []byte("{}"), "application/json"),
		"no boundary":      sendUpload(app, valid, "multipart/form-data"),
		"empty":            sendUpload(app, []byte{}, validType),
		"truncated":        sendUpload(app, valid[:len(valid)-70], validType),
		"wrong field name": sendUpload(app, misnamed, misnamedType),
		"unsupported type": sendUpload(app, page, pageType),
	} {
		assert.Equal(t, http.StatusBadRequest, response.Code, name)
	}
}

func TestUploadMedia_PastSizeLimit_IsTooLarge(t *testing.T) {
	body, contentType := encodeUpload("file", upload(captions+strings.Repeat(" ", media.MaxFileBytes)))

	response := sendUpload(apptest.New(t), body, contentType)

	assert.Equal(t, http.StatusRequestEntityTooLarge, response.Code)
}
