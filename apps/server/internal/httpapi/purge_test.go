package httpapi_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sankalp.org/server/dev/apptest"
	"sankalp.org/server/internal/account"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/jobs/jobstest"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/postgrestest"
)

const redisDatabaseNumber = 2

// listTablesContaining searches every column of every table, so that a new table is covered too.
func listTablesContaining(t *testing.T, connection *pgx.Conn, values []string) []string {
	rows := must(connection.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'"))
	var matchingTables []string
	for _, table := range must(pgx.CollectRows(rows, pgx.RowTo[string])) {
		query := "SELECT FROM " + pgx.Identifier{table}.Sanitize() + " stored WHERE stored::text ~ $1"
		if must(connection.Exec(t.Context(), query, strings.Join(values, "|"))).RowsAffected() > 0 {
			matchingTables = append(matchingTables, table)
		}
	}
	return matchingTables
}

func (s *scenario) addHistory() {
	ctx := s.t.Context()
	must(s.Progress.PutLessonProgress(ctx, s.parentID, s.getCall("putLessonProgress").body.(model.LessonProgress)))
	must(s.Progress.PutHomeTask(ctx, s.parentID, s.getCall("putHomeTask").body.(model.HomeTaskInput)))
	must(s.Progress.PutChildCard(ctx, s.parentID, model.ChildCard{ChildID: s.child.ID, CardID: "level-1"}))
	must(0, s.Progress.PutLampDate(ctx, s.parentID, model.LampDate{ChildID: s.child.ID, Date: s.getDate(0)}))
	must(0, s.Children.DeleteChild(ctx, s.parentID, uuid.New()))
	_, err := s.Classes.JoinClass(ctx, s.parentID, model.JoinClassRequest{ChildID: s.child.ID, Code: "ZZZZZZ"})
	apptest.RequireCode(s.t, err, model.ProblemCodeClassCodeNotFound)
}

func (s *scenario) deleteParentAndTeacher() {
	for _, userID := range []uuid.UUID{s.parentID, s.teacherID} {
		require.Equal(s.t, http.StatusNoContent, s.Send(http.MethodDelete, "/me", must(s.Tokens.SignAccessToken(userID)), nil).Code)
	}
	s.Clock.Advance(account.PurgeDelay)
}

func (s *scenario) startBackgroundWork(redisURL string) (stop func()) {
	return jobstest.StartWorker(s.t, func(ctx context.Context) error { return s.RunBackgroundWork(ctx, redisURL) })
}

func (s *scenario) arePurged() bool {
	_, parentErr := s.Store.GetAccount(s.t.Context(), s.parentID)
	_, teacherErr := s.Store.GetAccount(s.t.Context(), s.teacherID)
	return apperror.IsNotFound(parentErr) && apperror.IsNotFound(teacherErr)
}

func TestDeleteUser_AfterPurgeJob_LeavesNoRowInAnyTable(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	s.addHistory()
	connection := postgrestest.Connect(t, s.DatabaseURL)
	values := []string{s.parentID.String(), s.teacherID.String(), s.child.ID.String(), s.class.ID.String(), s.child.DisplayName, "@sankalp.example"}
	require.Subset(t, listTablesContaining(t, connection, values), []string{"users", "sessions", "home_tasks", "entries", "failed_joins"})
	s.deleteParentAndTeacher()

	s.startBackgroundWork(jobstest.OpenRedis(t, redisDatabaseNumber))

	require.Eventually(t, s.arePurged, time.Minute, 20*time.Millisecond)
	assert.Empty(t, listTablesContaining(t, connection, values))
}

func TestDeleteUser_WhenRedisLosesPurgeTask_IsStillPurged(t *testing.T) {
	s := newScenario(t, apptest.New(t))
	redisURL := jobstest.OpenRedis(t, redisDatabaseNumber)
	s.deleteParentAndTeacher()
	s.Mailer.SetError(errors.New("connection refused"))
	stop := s.startBackgroundWork(redisURL)
	require.Eventually(t, func() bool { return strings.Contains(s.Logs.String(), "connection refused") }, time.Minute, 20*time.Millisecond)
	stop()
	jobstest.FlushRedis(t, redisURL)
	s.Mailer.SetError(nil)

	s.startBackgroundWork(redisURL)

	require.Eventually(t, s.arePurged, time.Minute, 20*time.Millisecond)
	assert.Len(t, s.Mailer.ListMessages(), 2)
}
