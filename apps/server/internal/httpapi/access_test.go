package httpapi_test

import (
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/model"
)

// A recorded response cannot be upgraded, so the WebSocket is opened only by its own tests.
func isPlainHTTP(o operation) bool {
	return !o.isWebSocket()
}

func (s *scenario) getRole(userID uuid.UUID) model.Role {
	return *must(s.Accounts.GetAccount(s.t.Context(), userID)).Role
}

func TestRouter_HasExactlyTheRoutesOfTheContract(t *testing.T) {
	var expected, actual []string
	for _, o := range operations {
		expected = append(expected, o.method+" "+o.path)
	}

	err := chi.Walk(apptest.New(t).Router.(chi.Routes), func(method, route string, _ http.Handler, _ ...func(http.Handler) http.Handler) error {
		actual = append(actual, method+" "+route)
		return nil
	})

	require.NoError(t, err)
	assert.ElementsMatch(t, expected, actual)
}

func TestRouter_HasNoDevRoute(t *testing.T) {
	response := apptest.New(t).Send(http.MethodPost, "/dev/tokens", "", map[string]string{"subject": "meera"})

	assert.Equal(t, http.StatusNotFound, response.Code)
}

func TestOperation_WithValidCall_Succeeds(t *testing.T) {
	forEachOperation(t, isPlainHTTP, func(t *testing.T, o operation) {
		t.Parallel()
		apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
			s := newScenario(t, app)

			response := s.sendCall(t, o, s.getCall(o.OperationID))

			assert.Less(t, response.Code, http.StatusMultipleChoices, response.Body.String())
		})
	})
}

func TestOperation_WithoutValidToken_IsUnauthorized(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	forEachOperation(t, operation.needsToken, func(t *testing.T, o operation) {
		c := s.getCall(o.OperationID)
		expiredToken := must(s.Tokens.SignAccessToken(c.userID))
		s.Clock.Advance(account.AccessTokenLifetime)

		for _, accessToken := range []string{"", "invalid", expiredToken} {
			assert.Equal(t, http.StatusUnauthorized, s.sendCallWithToken(t, o, c, accessToken).Code)
		}
	})
}

func TestOperation_WithWrongRole_IsRefused(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	forEachOperation(t, operation.needsToken, func(t *testing.T, o operation) {
		c := s.getCall(o.OperationID)
		callerRole := s.getRole(c.userID)
		for _, role := range []model.Role{"", model.RoleParent, model.RoleTeacher, model.RoleEditor} {
			if role == callerRole {
				continue
			}
			c.userID = s.CreateUser(role).User.ID

			response := s.sendCall(t, o, c)

			expected := map[access][]int{anyone: {200, 204}, sameRole: {403}, owner: {403, 404}}[c.access]
			assert.Contains(t, expected, response.Code, "role %q", role)
		}
	})
}

func TestOperation_FromAnotherAccount_RevealsNothing(t *testing.T) {
	apptest.ForEachStore(t, func(t *testing.T, app *apptest.App) {
		s := newScenario(t, app)
		forEachOperation(t, operation.needsToken, func(t *testing.T, o operation) {
			c := s.getCall(o.OperationID)
			c.userID = s.CreateUser(s.getRole(c.userID)).User.ID

			response := s.sendCall(t, o, c)

			if c.access == owner {
				assert.Equal(t, http.StatusNotFound, response.Code, response.Body.String())
				return
			}
			assert.NotContains(t, response.Body.String(), s.child.ID.String())
			assert.NotContains(t, response.Body.String(), s.class.ID.String())
		})
	})
}

func TestOperation_FromDeletedAccount_IsGone(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	for _, userID := range []uuid.UUID{s.parentID, s.teacherID, s.editorID} {
		require.NoError(t, s.Accounts.DeleteAccount(t.Context(), userID))
	}
	forEachOperation(t, operation.needsToken, func(t *testing.T, o operation) {
		response := s.sendCall(t, o, s.getCall(o.OperationID))

		assert.Equal(t, model.ProblemCodeAccountDeleted, apptest.DecodeBody[model.Problem](t, response, http.StatusGone).Code)
	})
}

func TestSignedOperation_WithAlteredParameter_IsForbidden(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	forEachOperation(t, operation.isSigned, func(t *testing.T, o operation) {
		valid := s.getCall(o.OperationID).parameters
		for name := range valid {
			altered := maps.Clone(valid)
			altered[name] = "9999999999"

			assert.Equal(t, http.StatusForbidden, s.sendCall(t, o, call{parameters: altered}).Code, name)
		}
	})
}

func TestSignedOperation_AfterExpiry_IsForbidden(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	s.Clock.Advance(8 * 24 * time.Hour)
	forEachOperation(t, operation.isSigned, func(t *testing.T, o operation) {
		assert.Equal(t, http.StatusForbidden, s.sendCall(t, o, s.getCall(o.OperationID)).Code)
	})
}

func TestLogs_HoldNoCredentialOrPersonalData(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	signatures := []string{"signature=", s.getCall("downloadMedia").parameters["signature"].(string)}
	const jwtPrefix = "eyJ"

	for _, o := range operations {
		if o.method != http.MethodDelete {
			s.sendCall(t, o, s.getCall(o.OperationID))
		}
	}

	require.Contains(t, s.Logs.String(), "GET /media/{sha256}")
	for _, secret := range append(signatures, jwtPrefix, s.parent.RefreshToken, "@sankalp.example", s.child.DisplayName, s.class.Code) {
		assert.NotContains(t, s.Logs.String(), secret)
	}
}
