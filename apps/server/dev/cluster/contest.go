package cluster

import (
	"context"
	"math/rand/v2"
	"net/http"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/dev/load"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/model"
)

const (
	// playDuration exceeds every duration that BuildEntry claims, so that the server lowers none.
	playDuration = 8 * time.Minute
	// closeTimeout covers a failed task, which is enqueued again after two minutes.
	closeTimeout = 3 * time.Minute
)

// Contest builds the requests of a national contest.
type Contest struct {
	model.Contest
}

// OpenContest creates an open contest of the Bal stage that no family has entered.
func (c *Cluster) OpenContest(ctx context.Context, kind model.ContestKind) (Contest, error) {
	// A child enters one contest of a kind per date, so each starts a day before the previous one.
	c.contestCount++
	now := c.App.Now()
	created, err := c.App.Contests.CreateNationalContest(ctx, model.NationalContestInput{
		ID: uuid.New(), Kind: kind, Stage: model.StageBal, StartsAt: now.AddDate(0, 0, -c.contestCount), EndsAt: now.Add(time.Hour),
	})
	return Contest{created}, err
}

// StartAttempts sends the attempt of each family, and backdates them.
func (c *Cluster) StartAttempts(ctx context.Context, replica *Replica, target Contest, families []Family) error {
	_, err := SendForEach(ctx, replica, families, target.BuildAttempt)
	if err != nil {
		return err
	}
	return c.BackdateAttempts(ctx, target)
}

// BackdateAttempts stands in for the minutes that the children spend on the questions.
func (c *Cluster) BackdateAttempts(ctx context.Context, target Contest) error {
	_, err := c.Pool.Exec(ctx, "UPDATE attempts SET started_at = started_at - $2::interval WHERE contest_id = $1", target.ID, playDuration)
	return err
}

// EndContest moves the end of the grace period to now, which leaves the closing to the replicas.
func (c *Cluster) EndContest(ctx context.Context, target Contest) error {
	_, err := c.Pool.Exec(ctx, "UPDATE contests SET ends_at = $2 WHERE id = $1", target.ID, c.App.Now().Add(-contest.GracePeriod))
	return err
}

// SendForEach sends one request per family, over load.DefaultConnectionCount connections.
func SendForEach(ctx context.Context, replica *Replica, families []Family, buildRequest func(Family) load.Request) (load.Result, error) {
	return load.Run(ctx, load.Plan{
		Addresses: []string{replica.Address}, ConnectionCount: load.DefaultConnectionCount, OperationCount: len(families),
		RunOperation: func(connection *load.Connection, index int) error {
			_, err := connection.Send(buildRequest(families[index]))
			return err
		},
	})
}

// WaitUntilFinal polls the standings as family until they are final.
func (c Contest) WaitUntilFinal(ctx context.Context, replica *Replica, family Family) (standings model.Standings, err error) {
	connection := load.NewConnection(replica.Address)
	defer connection.Close()
	err = WaitUntil(ctx, closeTimeout, func() (bool, error) {
		standings, err = load.Fetch[model.Standings](connection, c.BuildStandingsRead(family))
		return standings.IsFinal, err
	})
	return standings, err
}

// GetPath returns the path of a resource of the contest.
func (c Contest) GetPath(resource string) string {
	return "/contests/" + c.ID.String() + "/" + resource
}

// BuildAttempt starts the contest for the family's child.
func (c Contest) BuildAttempt(family Family) load.Request {
	return family.BuildRequest(http.MethodPost, c.GetPath("attempts"), model.ChildReference{ChildID: family.ChildID})
}

// BuildEntry gives a child the same pseudorandom answers and duration on every call.
func (c Contest) BuildEntry(family Family) load.Request {
	random := rand.New(rand.NewPCG(uint64(family.ChildID.ID()), 0))
	answers := make([]int, c.QuestionCount)
	for index := range answers {
		answers[index] = random.IntN(2)
	}
	input := model.EntryInput{ChildID: family.ChildID, Answers: answers, DurationMs: new(30_000 + random.IntN(400_000))}
	return family.BuildRequest(http.MethodPost, c.GetPath("entries"), input)
}

// BuildStandingsRead reads the top 100.
func (c Contest) BuildStandingsRead(family Family) load.Request {
	return family.BuildRequest(http.MethodGet, c.GetPath("standings"), nil)
}

// BuildOwnStandingRead reads the top 100 with the standing of the family's child.
func (c Contest) BuildOwnStandingRead(family Family) load.Request {
	return family.BuildChildRead(c.GetPath("standings"))
}

// BuildRequest returns a request of the parent.
func (f Family) BuildRequest(method, path string, body any) load.Request {
	return load.Request{Method: method, Path: path, AccessToken: f.AccessToken, Body: body}
}

// BuildChildRead returns a GET request with the childId parameter.
func (f Family) BuildChildRead(path string) load.Request {
	return f.BuildRequest(http.MethodGet, path+"?childId="+f.ChildID.String(), nil)
}
