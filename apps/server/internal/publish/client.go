package publish

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"path"
	"strings"
	"time"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const requestTimeout = 5 * time.Minute

// Report is the outcome of publishing a content directory.
type Report struct {
	ChangedUnitNames  []string
	UploadedFileCount int
	Problems          []string
}

// Client calls the editor endpoints.
type Client struct {
	baseURL     string
	accessToken string
	httpClient  *http.Client
}

// NewClient returns a Client for the API at baseURL, with an editor's access token.
func NewClient(baseURL, accessToken string) *Client {
	return &Client{
		baseURL:     strings.TrimRight(baseURL, "/"),
		accessToken: strings.TrimSpace(accessToken),
		httpClient:  &http.Client{Timeout: requestTimeout},
	}
}

// Publish sends each unit that has no problem. It stops at the first request that fails.
func (c *Client) Publish(ctx context.Context, units []*Unit) (Report, error) {
	var report Report
	for _, unit := range units {
		if len(unit.Problems) > 0 {
			report.Problems = append(report.Problems, unit.Problems...)
			continue
		}
		if err := c.publishUnit(ctx, unit, &report); err != nil {
			return report, fmt.Errorf("publish %s: %w", unit.Name, err)
		}
	}
	return report, nil
}

func (c *Client) publishUnit(ctx context.Context, unit *Unit, report *Report) error {
	for sha256Hex, filePath := range unit.pathBySha256 {
		err := c.send(ctx, http.MethodGet, "/media/"+sha256Hex+"/reference", "", nil, &model.MediaFile{})
		if apperror.IsNotFound(err) {
			err = c.uploadFile(ctx, unit, filePath)
			report.UploadedFileCount++
		}
		if err != nil {
			return fmt.Errorf("upload %s: %w", filePath, err)
		}
	}
	body, err := json.Marshal(unit.body)
	if err != nil {
		return fmt.Errorf("encode body: %w", err)
	}
	var result model.PublishResult
	if err := c.send(ctx, http.MethodPut, unit.route, "application/json", bytes.NewReader(body), &result); err != nil {
		return err
	}
	if result.HasChanged {
		report.ChangedUnitNames = append(report.ChangedUnitNames, unit.Name)
	}
	return nil
}

func (c *Client) uploadFile(ctx context.Context, unit *Unit, filePath string) error {
	data, err := unit.readFile(filePath)
	if err != nil {
		return err
	}
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", path.Base(filePath))
	if err != nil {
		return err
	}
	if _, err := part.Write(data); err != nil {
		return err
	}
	if err := form.Close(); err != nil {
		return err
	}
	return c.send(ctx, http.MethodPost, "/admin/media", form.FormDataContentType(), &body, &model.MediaFile{})
}

func (c *Client) send(ctx context.Context, method, route, contentType string, body io.Reader, result any) error {
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+route, body)
	if err != nil {
		return err
	}
	request.Header.Set("Authorization", "Bearer "+c.accessToken)
	request.Header.Set("Content-Type", contentType)
	response, err := c.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode == http.StatusOK {
		return json.NewDecoder(response.Body).Decode(result)
	}
	var problem model.Problem
	if err := json.NewDecoder(response.Body).Decode(&problem); err != nil || problem.Detail == nil {
		return fmt.Errorf("%s %s returned status %d", method, route, response.StatusCode)
	}
	return apperror.New(problem.Code, "%s", *problem.Detail)
}
