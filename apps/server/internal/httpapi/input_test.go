package httpapi_test

import (
	"encoding/json"
	"maps"
	"math"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/model"
)

var extremeValues = []any{
	nil, true, []any{}, []any{nil}, map[string]any{},
	-1, 0, math.MaxInt32 + 1, math.MaxInt64, math.MinInt64, 1e308,
	" ", "a\x00", "\xff", strings.Repeat("क", 3_000), "00000000-0000-0000-0000-000000000000",
	"0000-01-01", "9999-12-31", "2027-02-30", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59",
}

func decodeObject(body any) map[string]any {
	var object map[string]any
	must(0, json.Unmarshal(must(json.Marshal(body)), &object))
	return object
}

// listMutations returns copies of a JSON value, each with one node replaced by an extreme value.
// The first item of an array stands for all of them.
func listMutations(value any) []any {
	mutations := slices.Clone(extremeValues)
	switch node := value.(type) {
	case map[string]any:
		for _, key := range slices.Sorted(maps.Keys(node)) {
			for _, replacement := range listMutations(node[key]) {
				mutation := maps.Clone(node)
				mutation[key] = replacement
				mutations = append(mutations, mutation)
			}
		}
	case []any:
		for _, replacement := range listMutations(node[0]) {
			mutations = append(mutations, append([]any{replacement}, node[1:]...))
		}
	}
	return mutations
}

func TestOperation_WithMalformedBody_IsInvalid(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	deeplyNested := strings.Repeat("[", 7_000) + strings.Repeat("]", 7_000)
	forEachOperation(t, operation.hasJSONBody, func(t *testing.T, o operation) {
		c := s.getCall(o.OperationID)
		for _, body := range []string{"", "{", `{"a":`, "[]", "text", "\x00", deeplyNested, `{"a":` + strings.Repeat("[", 15_000)} {
			c.body = []byte(body)

			assert.Equal(t, http.StatusBadRequest, s.sendCall(t, o, c).Code, "body %.20q", body)
		}
	})
}

func TestOperation_WithOversizedBody_IsTooLarge(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	oversized := []byte(`{"a":"` + strings.Repeat("a", 4_000_000) + `"}`)
	forEachOperation(t, operation.hasJSONBody, func(t *testing.T, o operation) {
		c := s.getCall(o.OperationID)
		c.body = oversized

		assert.Equal(t, http.StatusRequestEntityTooLarge, s.sendCall(t, o, c).Code)
	})
}

func TestOperation_WithoutRequiredField_IsRefused(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	forEachOperation(t, operation.hasJSONBody, func(t *testing.T, o operation) {
		c := s.getCall(o.OperationID)
		valid := decodeObject(c.body)
		for _, name := range o.RequestBody.Value.Content.Get("application/json").Schema.Value.Required {
			// An omitted false loses nothing.
			if valid[name] == false {
				continue
			}
			incomplete := maps.Clone(valid)
			delete(incomplete, name)
			c.body = incomplete

			response := s.sendCall(t, o, c)

			// The contract makes an empty class code a 404, like any other that matches no class.
			assert.Contains(t, []int{http.StatusBadRequest, http.StatusNotFound}, response.Code, "without %s: %s", name, response.Body)
		}
	})
}

func TestOperation_WithExtremeBodyValue_NeverFails(t *testing.T) {
	forEachOperation(t, operation.hasJSONBody, func(t *testing.T, o operation) {
		t.Parallel()
		s := newScenario(t, apptest.New(t))
		c := s.getCall(o.OperationID)
		for _, mutation := range listMutations(decodeObject(c.body)) {
			body := must(json.Marshal(mutation))
			c.body = body

			assert.Less(t, s.sendCall(t, o, c).Code, http.StatusInternalServerError, "body %.500s", body)
		}
	})
}

func TestOperation_WithExtremeParameter_NeverFails(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	forEachOperation(t, func(o operation) bool { return len(o.Parameters) > 0 }, func(t *testing.T, o operation) {
		c := s.getCall(o.OperationID)
		valid := c.parameters
		for name := range valid {
			for _, value := range extremeValues {
				c.parameters = maps.Clone(valid)
				c.parameters[name] = value

				assert.Less(t, s.sendCall(t, o, c).Code, http.StatusInternalServerError, "%s is %.40v", name, value)
			}
		}
	})
}

func TestUpdateUser_ToEditorRole_IsInvalid(t *testing.T) {
	app := apptest.New(t)

	response := app.Send(http.MethodPatch, "/me", app.CreateUser("").AccessToken, model.UserUpdate{Role: new(model.RoleEditor)})

	assert.Equal(t, http.StatusBadRequest, response.Code)
}

func TestPublishLesson_WithoutCorrectIndex_NamesField(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	s.lesson.Questions[2].CorrectIndex = nil

	response := s.Send(http.MethodPut, "/admin/lessons", must(s.Tokens.SignAccessToken(s.editorID)), s.getCall("publishLesson").body)

	assert.Contains(t, *apptest.DecodeBody[model.Problem](t, response, http.StatusBadRequest).Detail, "lesson.questions[2].correctIndex")
}
