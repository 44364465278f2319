package devapp

import (
	"context"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/model"
)

type contestRequest struct {
	Kind     model.ContestKind `json:"kind" validate:"oneof=monthly yearly"`
	Stage    model.Stage       `json:"stage" validate:"oneof=shishu bal kishor tarun"`
	StartsAt time.Time         `json:"startsAt" validate:"required"`
	EndsAt   time.Time         `json:"endsAt" validate:"gtfield=StartsAt"`
}

type classCodeRequest struct {
	Code string `json:"code" validate:"len=6,alphanum,uppercase"`
}

type classCodeGenerator struct {
	nextCode atomic.Pointer[string]
}

func (g *classCodeGenerator) generate() string {
	if code := g.nextCode.Swap(nil); code != nil {
		return *code
	}
	return classroom.GenerateCode()
}

// SetNextClassCode gives code to the next class that is created or regenerated. A class that has
// it now receives a random one.
func (a *App) SetNextClassCode(ctx context.Context, code string) error {
	classID, err := a.Store.GetClassIDByCode(ctx, code)
	if err == nil {
		err = a.Store.UpdateClassCode(ctx, classID, classroom.GenerateCode())
	}
	if err != nil && !apperror.IsNotFound(err) {
		return err
	}
	a.classCodes.nextCode.Store(&code)
	return nil
}

func (a *App) setNextClassCode(ctx context.Context, request classCodeRequest) (classCodeRequest, error) {
	return request, a.SetNextClassCode(ctx, request.Code)
}

func (a *App) createContest(ctx context.Context, request contestRequest) (model.Contest, error) {
	return a.Contests.CreateNationalContest(ctx, model.NationalContestInput{
		ID: uuid.New(), Kind: request.Kind, Stage: request.Stage, StartsAt: request.StartsAt, EndsAt: request.EndsAt,
	})
}

// isAllowedSocketOrigin admits the browser preview, and a phone, which sends no origin or the host.
func isAllowedSocketOrigin(r *http.Request) bool {
	origin := r.Header.Get("Origin")
	return origin == "" || origin == "http://"+r.Host || IsLoopbackOrigin(origin)
}
