package httpapi

import (
	"bytes"
	"context"
	"encoding/json"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

const (
	// A browser cannot set headers on a WebSocket, so the token follows this subprotocol.
	bearerSubprotocol = "bearer"

	socketWriteTimeout = 10 * time.Second
	socketPingInterval = 30 * time.Second
	socketReadTimeout  = 2*socketPingInterval + socketWriteTimeout
	// Clients send only control frames, whose payload is at most 125 bytes.
	socketReadLimitBytes = 256
)

// encodedStandings is a response that needs no encoding per request.
type encodedStandings []byte

func (e encodedStandings) VisitGetStandingsResponse(w http.ResponseWriter) error {
	return writeEncodedBody(w, "application/json", e)
}

func writeEncodedBody(w http.ResponseWriter, contentType string, body []byte) error {
	w.Header().Set("Content-Type", contentType)
	w.Header().Set("Content-Length", strconv.Itoa(len(body)))
	_, err := w.Write(body) //nolint:gosec // body is JSON or PNG, never HTML.
	return err
}

func (s *Server) GetStandings(ctx context.Context, request GetStandingsRequestObject) (GetStandingsResponseObject, error) {
	snapshot, own, err := s.Contests.GetStandings(ctx, getUserID(ctx), request.ID, request.Params.ChildID)
	if err != nil {
		return nil, err
	}
	if own == nil {
		return encodedStandings(snapshot.JSON), nil
	}
	ownJSON, err := json.Marshal(own)
	unclosedObject := bytes.TrimSuffix(snapshot.JSON, []byte("}"))
	return encodedStandings(slices.Concat(unclosedObject, []byte(`,"own":`), ownJSON, []byte("}"))), err
}

// newStandingsSocketHandler returns a handler whose sockets share one limit.
func (s *Server) newStandingsSocketHandler() http.HandlerFunc {
	slots := make(chan struct{}, s.Limits.MaxSockets)
	upgrader := websocket.Upgrader{
		HandshakeTimeout: socketWriteTimeout,
		ReadBufferSize:   socketReadLimitBytes,
		WriteBufferPool:  &sync.Pool{},
		Subprotocols:     []string{bearerSubprotocol},
		CheckOrigin:      s.CheckSocketOrigin,
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			s.writeError(w, r, apperror.Invalid("%v", reason))
		},
	}
	return func(w http.ResponseWriter, r *http.Request) {
		select {
		case slots <- struct{}{}:
		default:
			s.writeError(w, r, errOverloaded)
			return
		}
		subscription, err := s.subscribeToStandings(r)
		if err != nil {
			<-slots
			s.writeError(w, r, err)
			return
		}
		release := func() {
			subscription.Cancel()
			<-slots
		}
		socket, err := upgrader.Upgrade(w, r, nil)
		if err != nil {
			release()
			return
		}
		// Returning frees the request and its buffers for the lifetime of the socket.
		go func() {
			defer release()
			streamStandings(socket, subscription)
		}()
	}
}

func (s *Server) subscribeToStandings(r *http.Request) (*contest.Subscription, error) {
	subprotocols := websocket.Subprotocols(r)
	if len(subprotocols) != 2 || subprotocols[0] != bearerSubprotocol {
		return nil, apperror.New(model.ProblemCodeUnauthorized, "offer the subprotocols %q and the access token", bearerSubprotocol)
	}
	userID, err := s.Accounts.Authenticate(subprotocols[1])
	if err != nil {
		return nil, err
	}
	contestID, err := parseIDParameter(r)
	if err != nil {
		return nil, err
	}
	return s.Contests.WatchStandings(r.Context(), userID, contestID)
}

// streamStandings is the only writer of socket. It ends when a token would have expired, so that
// the client reconnects and its access is checked again.
func streamStandings(socket *websocket.Conn, subscription *contest.Subscription) {
	defer socket.Close()
	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		readUntilDisconnected(socket)
	}()
	writeMessage := func(messageType int, data []byte) error {
		if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
			return err
		}
		return socket.WriteMessage(messageType, data)
	}

	pings, expiry := time.Tick(socketPingInterval), time.After(account.AccessTokenLifetime)
	var sentJSON []byte
	for err := error(nil); err == nil; {
		select {
		case snapshot := <-subscription.Snapshots:
			if !bytes.Equal(snapshot.JSON, sentJSON) {
				err = writeMessage(websocket.TextMessage, snapshot.JSON)
			}
			sentJSON = snapshot.JSON
		case <-pings:
			err = writeMessage(websocket.PingMessage, nil)
		case <-expiry:
			_ = writeMessage(websocket.CloseMessage, websocket.FormatCloseMessage(websocket.CloseGoingAway, "reconnect with a current token"))
			return
		case <-disconnected:
			return
		}
	}
}

// readUntilDisconnected is needed because control frames are processed only during a read.
func readUntilDisconnected(socket *websocket.Conn) {
	renewDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(socketReadTimeout)) }
	socket.SetReadLimit(socketReadLimitBytes)
	socket.SetPongHandler(renewDeadline)
	for err := renewDeadline(""); err == nil; {
		_, _, err = socket.NextReader()
	}
}
