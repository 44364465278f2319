package httpapi_test

import (
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/dev/contesttest"
	"sankalp.org/server/dev/memory"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/postgrestest"
)

// serveStandings returns a function that opens a socket to target, and also returns the HTTP status.
func serveStandings(t *testing.T, application *apptest.App, target contest.Contest) func(subprotocols ...string) (*websocket.Conn, int) {
	t.Helper()
	server := httptest.NewServer(application.NewRouter())
	t.Cleanup(server.Close)
	return func(subprotocols ...string) (*websocket.Conn, int) {
		dialer := websocket.Dialer{Subprotocols: subprotocols}
		socket, response, err := dialer.DialContext(t.Context(), fmt.Sprintf("ws://%s/contests/%s/standings/live", server.Listener.Addr(), target.ID), nil)
		require.NotNil(t, response, err)
		require.NoError(t, response.Body.Close())
		if socket != nil {
			t.Cleanup(func() { _ = socket.Close() })
		}
		return socket, response.StatusCode
	}
}

func readStandings(t *testing.T, socket *websocket.Conn) model.Standings {
	t.Helper()
	var standings model.Standings
	require.NoError(t, socket.SetReadDeadline(time.Now().Add(time.Minute)))
	require.NoError(t, socket.ReadJSON(&standings))
	return standings
}

func TestWatchStandings_EntryOnAnotherReplica_IsPushed(t *testing.T) {
	f := contesttest.New(t, apptest.New(t))
	replica := apptest.NewWithStore(t, postgrestest.OpenStore(t, f.DatabaseURL))
	monthly := f.OpenMonthly()
	socket, _ := serveStandings(t, replica, monthly)("bearer", f.CreateStudent("Asha").AccessToken)
	require.Empty(t, readStandings(t, socket).Top)

	f.Play(monthly, f.CreateStudent("Kabir"), 9, 60_000)

	pushed := readStandings(t, socket)
	require.Len(t, pushed.Top, 1)
	assert.Equal(t, 9, pushed.Top[0].Score)
}

func TestWatchStandings_SelectsTheBearerSubprotocol(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		socket, _ := serveStandings(t, f.App, f.OpenMonthly())("bearer", f.CreateStudent("Asha").AccessToken)

		assert.Equal(t, "bearer", socket.Subprotocol())
	})
}

func TestWatchStandings_WithoutAValidToken_Is401(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		dial := serveStandings(t, f.App, f.OpenMonthly())

		for _, subprotocols := range [][]string{nil, {"bearer"}, {"bearer", "invalid"}} {
			_, status := dial(subprotocols...)

			assert.Equal(t, http.StatusUnauthorized, status)
		}
	})
}

func TestWatchStandings_WeeklyOfAnotherClass_Is404(t *testing.T) {
	contesttest.ForEachStore(t, func(t *testing.T, f *contesttest.Fixture) {
		_, status := serveStandings(t, f.App, f.ScheduleWeekly(f.CreateClass(), 0))("bearer", f.CreateStudent("Asha").AccessToken)

		assert.Equal(t, http.StatusNotFound, status)
	})
}

func TestWatchStandings_AtTheSocketLimit_Is503UntilOneCloses(t *testing.T) {
	f := contesttest.New(t, apptest.NewWithStore(t, memory.NewStore()))
	f.Limits.MaxSockets = 1
	dial, accessToken := serveStandings(t, f.App, f.OpenMonthly()), f.CreateStudent("Asha").AccessToken
	first, _ := dial("bearer", accessToken)

	_, status := dial("bearer", accessToken)
	require.NoError(t, first.Close())

	assert.Equal(t, http.StatusServiceUnavailable, status)
	assert.Eventually(t, func() bool {
		_, status := dial("bearer", accessToken)
		return status == http.StatusSwitchingProtocols
	}, time.Minute, 10*time.Millisecond)
}
