package devapp

import (
	"context"
	"encoding/json"
	"net/http"
	"net/url"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/cors"
	"github.com/google/uuid"

	"sankalp.org/server/dev/issuer"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/validation"
)

// The subjects of the accounts that the demo data creates.
const (
	DemoParentSubject  = "demo-parent"
	DemoTeacherSubject = "demo-teacher"
)

type login struct {
	Subject     string `json:"subject"`
	Label       string `json:"label"`
	Description string `json:"description"`
}

type credentialRequest struct {
	Subject string `json:"subject" validate:"required"`
	Nonce   string `json:"nonce" validate:"required"`
}

type tokenRequest struct {
	Subject string     `json:"subject" validate:"required"`
	Role    model.Role `json:"role" validate:"omitempty,oneof=parent teacher editor"`
}

// IsLoopbackOrigin reports whether origin is a page on this machine, such as the browser preview.
func IsLoopbackOrigin(origin string) bool {
	originURL, err := url.Parse(origin)
	return err == nil && (originURL.Hostname() == "localhost" || originURL.Hostname() == "127.0.0.1")
}

// NewDevRouter returns the production routes, the /dev routes, and CORS for the browser preview.
func (a *App) NewDevRouter() http.Handler {
	router := chi.NewRouter()
	router.Get("/dev/logins", listLogins)
	router.Post("/dev/apple-credentials", handleJSON(func(_ context.Context, request credentialRequest) (issuer.Credential, error) {
		return a.Issuer.SignCredential(a.Issuer.BuildClaims(request.Subject, request.Nonce))
	}))
	router.Post("/dev/tokens", handleJSON(func(ctx context.Context, request tokenRequest) (model.TokenPair, error) {
		session, err := a.SignIn(ctx, request.Subject, request.Role)
		return model.TokenPair{AccessToken: session.AccessToken, RefreshToken: session.RefreshToken}, err
	}))
	router.Post("/dev/contests", handleJSON(a.createContest))
	router.Post("/dev/class-codes", handleJSON(a.setNextClassCode))

	a.CheckSocketOrigin = isAllowedSocketOrigin
	mux := http.NewServeMux()
	mux.Handle("/dev/", router)
	mux.Handle("/", a.NewRouter())
	return cors.Handler(cors.Options{
		AllowOriginFunc: func(_ *http.Request, origin string) bool { return IsLoopbackOrigin(origin) },
		AllowedMethods:  []string{"GET", "POST", "PUT", "PATCH", "DELETE"},
		AllowedHeaders:  []string{"*"},
		ExposedHeaders:  []string{"Retry-After"},
	})(mux)
}

func listLogins(w http.ResponseWriter, _ *http.Request) {
	writeJSON(w, map[string][]login{"logins": {
		{Subject: "new-" + uuid.NewString(), Label: "New account", Description: "Starts at the role choice"},
		{Subject: DemoParentSubject, Label: "Parent", Description: "Four children with some history"},
		{Subject: DemoTeacherSubject, Label: "Teacher", Description: "Class K7P2QX with results"},
	}})
}

func handleJSON[Request, Response any](handle func(context.Context, Request) (Response, error)) http.HandlerFunc {
	return func(w http.ResponseWriter, r *http.Request) {
		var request Request
		var response Response
		err := json.NewDecoder(r.Body).Decode(&request)
		if err == nil {
			err = validation.Check(request)
		}
		if err == nil {
			response, err = handle(r.Context(), request)
		}
		if err != nil {
			http.Error(w, err.Error(), http.StatusBadRequest)
			return
		}
		writeJSON(w, response)
	}
}

func writeJSON(w http.ResponseWriter, body any) {
	w.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(w).Encode(body)
}
