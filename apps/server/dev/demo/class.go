package demo

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"sankalp.org/server/dev/devapp"
	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	classCode   = "K7P2QX"
	classNumber = 5
)

var classmateNames = []string{"Aarav", "Diya", "Farhan", "Gurpreet", "Ishaan", "Meera", "Tenzin", "क्षितिज", "श्रुति"}

// student is a child with the account that acts for it.
type student struct {
	parentID uuid.UUID
	childID  uuid.UUID
}

type demoClass struct {
	id        uuid.UUID
	teacherID uuid.UUID
	// classmates belong to no test login. ownChildren are the demo parent's children in the class.
	classmates  []student
	ownChildren []student
}

// createClass returns nil if the demo teacher has any class, so that a restart undoes no change.
func createClass(ctx context.Context, application *devapp.App, teacherID uuid.UUID, classmates []student) (*demoClass, error) {
	classes, err := application.Classes.ListClasses(ctx, teacherID)
	if err != nil || len(classes) > 0 {
		return nil, err
	}
	if err := application.SetNextClassCode(ctx, classCode); err != nil {
		return nil, err
	}
	created, err := application.Classes.CreateClass(ctx, teacherID, model.ClassInput{ID: uuid.New(), Name: "Class 5 B", ClassNumber: classNumber})
	if err != nil {
		return nil, err
	}
	class := &demoClass{id: created.ID, teacherID: teacherID, classmates: classmates}
	if class.ownChildren, err = listOwnChildren(ctx, application); err != nil {
		return nil, err
	}
	for _, member := range class.listMembers() {
		if _, err := application.Classes.JoinClass(ctx, member.parentID, model.JoinClassRequest{Code: classCode, ChildID: member.childID}); err != nil {
			return nil, err
		}
	}
	return class, nil
}

func (c *demoClass) listMembers() []student {
	return slices.Concat(c.ownChildren, c.classmates)
}

// findClass returns nil if no class of the demo teacher has the demo code.
func findClass(ctx context.Context, application *devapp.App, teacherID uuid.UUID, classmates []student) (*demoClass, error) {
	classID, err := application.Store.GetClassIDByCode(ctx, classCode)
	if err == nil {
		_, err = application.Classes.GetClass(ctx, teacherID, classID)
	}
	if apperror.IsNotFound(err) {
		return nil, nil
	}
	return &demoClass{id: classID, teacherID: teacherID, classmates: classmates}, err
}

func putClassmates(ctx context.Context, application *devapp.App) ([]student, error) {
	session, err := application.SignIn(ctx, "demo-classmates", model.RoleParent)
	if err != nil {
		return nil, err
	}
	classmates := make([]student, len(classmateNames))
	for index, name := range classmateNames {
		classmates[index] = student{parentID: session.User.ID, childID: uuid.NewSHA1(session.User.ID, []byte(name))}
		_, err := application.Children.PutChild(ctx, session.User.ID, model.ChildInput{
			ID: classmates[index].childID, DisplayName: name, ClassNumber: classNumber,
			Avatar: model.Avatar(fmt.Sprintf("avatar-%02d", index+2)), UpdatedAt: application.Now(),
		})
		if err != nil {
			return nil, fmt.Errorf("put demo classmate %d: %w", index, err)
		}
	}
	return classmates, nil
}

func listOwnChildren(ctx context.Context, application *devapp.App) ([]student, error) {
	session, err := application.SignIn(ctx, devapp.DemoParentSubject, model.RoleParent)
	if err != nil {
		return nil, err
	}
	family, err := application.Children.ListChildren(ctx, session.User.ID)
	var children []student
	for _, child := range family.Children {
		if child.ClassNumber == classNumber {
			children = append(children, student{parentID: session.User.ID, childID: child.ID})
		}
	}
	return children, err
}
