package app_test

import (
	"context"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/internal/app"
)

// closeSignalingListener tells the test that the shutdown has begun.
type closeSignalingListener struct {
	net.Listener
	closed chan struct{}
}

func (l closeSignalingListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestServe_OnShutdown_FinishesRequestInProgress(t *testing.T) {
	tcpListener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := closeSignalingListener{Listener: tcpListener, closed: make(chan struct{})}
	ctx, beginShutdown := context.WithCancel(t.Context())
	defer beginShutdown()
	serveErrors := make(chan error, 1)
	go func() {
		serveErrors <- app.Serve(ctx, listener, http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			beginShutdown()
			<-listener.closed
			assert.NoError(t, r.Context().Err())
			w.WriteHeader(http.StatusNoContent)
		}))
	}()
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, "http://"+listener.Addr().String(), nil)
	require.NoError(t, err)

	response, err := (&http.Client{Timeout: time.Minute}).Do(request)

	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusNoContent, response.StatusCode)
	assert.NoError(t, <-serveErrors)
}
