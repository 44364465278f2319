// Package demo creates the accounts behind the test logins.
package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/internal/model"
)

type demoChild struct {
	displayName          string
	classNumber          int
	avatar               model.Avatar
	completedLessonCount int
}

var demoChildren = []demoChild{
	{"Asha", 5, model.AvatarAvatar01, 10},
	{"कबीर", 2, model.AvatarAvatar02, 3},
	{"Zoya", 8, model.AvatarAvatar07, 1},
	{"Riya", 11, model.AvatarAvatar11, 6},
}

// pendingTaskCount is the number of most recent lessons whose task awaits the parent.
const pendingTaskCount = 2

// CreateFamily gives the demo parent one child per stage, unless that account has been used.
func CreateFamily(ctx context.Context, application *devapp.App) error {
	session, err := application.SignIn(ctx, devapp.DemoParentSubject, model.RoleParent)
	if err != nil || session.User.ConsentVersion != nil {
		return err
	}
	parentID := session.User.ID
	if _, err := application.Accounts.UpdateUser(ctx, parentID, model.UserUpdate{ConsentVersion: new(1)}); err != nil {
		return err
	}
	for index, profile := range demoChildren {
		child, err := application.Children.PutChild(ctx, parentID, model.ChildInput{
			ID: uuid.New(), DisplayName: profile.displayName, ClassNumber: profile.classNumber, Avatar: profile.avatar,
			UpdatedAt: application.Now().AddDate(0, -1, index),
		})
		if err != nil {
			return fmt.Errorf("create demo child %d: %w", index, err)
		}
		if err := createHistory(ctx, application, parentID, child, profile.completedLessonCount); err != nil {
			return fmt.Errorf("create history of demo child %d: %w", index, err)
		}
	}
	return nil
}

// createHistory completes one lesson on each of the days up to yesterday.
func createHistory(ctx context.Context, application *devapp.App, parentID uuid.UUID, child model.Child, lessonCount int) error {
	manifest, err := application.Content.GetManifest(ctx, child.Stage, 0)
	if err != nil {
		return err
	}
	lessons := manifest.Lessons[:min(lessonCount, len(manifest.Lessons)/2)]
	for index, lesson := range lessons {
		ageDays := len(lessons) - index
		completedAt := application.Now().AddDate(0, 0, -ageDays)
		date := model.DateOf(completedAt.In(time.Local))
		_, err := application.Progress.PutLessonProgress(ctx, parentID, model.LessonProgress{
			ChildID: child.ID, LessonID: lesson.ID, StepReached: 5, CompletedAt: &completedAt,
			QuizScore: new(75), SayItBest: new(60 + index%3*15), UpdatedAt: completedAt,
		})
		if err != nil {
			return err
		}
		task := model.HomeTaskInput{ChildID: child.ID, LessonID: lesson.ID, CreatedAt: date, State: model.HomeTaskStatePending}
		if ageDays > pendingTaskCount {
			task.State, task.ConfirmedAt = model.HomeTaskStateConfirmed, &completedAt
		}
		if _, err := application.Progress.PutHomeTask(ctx, parentID, task); err != nil {
			return err
		}
		if err := application.Progress.PutLampDate(ctx, parentID, model.LampDate{ChildID: child.ID, Date: date}); err != nil {
			return err
		}
	}
	return nil
}
