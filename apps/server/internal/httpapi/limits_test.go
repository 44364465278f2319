package httpapi_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/model"
)

func TestRequest_AtConcurrencyLimit_IsUnavailableWithRetryAfter(t *testing.T) {
	app := apptest.New(t)
	app.Limits.MaxConcurrentRequests = 1
	app.Router = app.NewRouter()
	bodyReader, bodyWriter := io.Pipe()
	var slowRequest sync.WaitGroup
	slowRequest.Go(func() {
		app.Serve(httptest.NewRequestWithContext(t.Context(), http.MethodPost, "/auth/refresh", bodyReader))
	})
	must(bodyWriter.Write([]byte("{")))

	duringOverload := app.Send(http.MethodPost, "/auth/nonce", "", nil)
	must(0, bodyWriter.Close())
	slowRequest.Wait()
	afterOverload := app.Send(http.MethodPost, "/auth/nonce", "", nil)

	assert.Equal(t, http.StatusServiceUnavailable, duringOverload.Code)
	assert.Equal(t, "2", duringOverload.Header().Get("Retry-After"))
	assert.Equal(t, http.StatusOK, afterOverload.Code)
}

func TestRequest_PastAccountLimit_LimitsOnlyThatAccount(t *testing.T) {
	app := apptest.New(t)
	app.Limits.AccountRequestsPerMinute = 1
	app.Router = app.NewRouter()
	accessToken := app.CreateUser(model.RoleParent).AccessToken
	app.Send(http.MethodGet, "/me", accessToken, nil)

	limited := app.Send(http.MethodGet, "/me", accessToken, nil)
	other := app.Send(http.MethodGet, "/me", app.CreateUser(model.RoleParent).AccessToken, nil)

	assert.Equal(t, http.StatusTooManyRequests, limited.Code)
	assert.NotEmpty(t, limited.Header().Get("Retry-After"))
	assert.Equal(t, http.StatusOK, other.Code)
}

func TestSignIn_IsLimitedPerClient(t *testing.T) {
	type client struct{ remoteAddress, forwardedFor string }
	trustedProxy := []string{"10.0.0.0/8"}
	for name, test := range map[string]struct {
		proxyRanges    []string
		first, second  client
		expectedStatus int
	}{
		"same IPv4 address":     {nil, client{"192.0.2.1:1", ""}, client{"192.0.2.1:2", ""}, 429},
		"other IPv4 address":    {nil, client{"192.0.2.1:1", ""}, client{"192.0.2.2:1", ""}, 200},
		"other mapped address":  {nil, client{"[::ffff:192.0.2.1]:1", ""}, client{"[::ffff:192.0.2.2]:1", ""}, 200},
		"same IPv6 prefix":      {nil, client{"[2001:db8::1]:1", ""}, client{"[2001:db8::2]:1", ""}, 429},
		"other IPv6 prefix":     {nil, client{"[2001:db8::1]:1", ""}, client{"[2001:db8:0:1::1]:1", ""}, 200},
		"header without proxy":  {nil, client{"192.0.2.1:1", "192.0.2.7"}, client{"192.0.2.1:1", "192.0.2.8"}, 429},
		"other client of proxy": {trustedProxy, client{"10.0.0.1:1", "192.0.2.7"}, client{"10.0.0.1:1", "192.0.2.8"}, 200},
		"prepended address":     {trustedProxy, client{"10.0.0.1:1", "192.0.2.7"}, client{"10.0.0.1:1", "192.0.2.8, 192.0.2.7"}, 429},
	} {
		t.Run(name, func(t *testing.T) {
			app := apptest.New(t)
			app.Limits.SignInRequestsPerMinute, app.Limits.TrustedProxyRanges = 1, test.proxyRanges
			app.Router = app.NewRouter()
			requestNonce := func(from client) int {
				request := app.BuildRequest(http.MethodPost, "/auth/nonce", "", nil)
				request.RemoteAddr = from.remoteAddress
				request.Header.Set("X-Forwarded-For", from.forwardedFor)
				return app.Serve(request).Code
			}
			requestNonce(test.first)

			assert.Equal(t, test.expectedStatus, requestNonce(test.second))
		})
	}
}
