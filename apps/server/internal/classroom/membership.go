package classroom

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

const (
	// MaxMemberCount is the number of children that one class can have.
	MaxMemberCount = 200
	// MaxJoinedClassCount is the number of classes that one child can join.
	MaxJoinedClassCount = 10
	// MaxFailedJoinCount is the number of unknown codes that an account can try in FailedJoinWindow.
	MaxFailedJoinCount = 10
	// FailedJoinWindow is how long a failed join counts.
	FailedJoinWindow = time.Hour
)

// JoinClass makes a child of parentID a member of the class with request.Code.
func (s *Service) JoinClass(ctx context.Context, parentID uuid.UUID, request model.JoinClassRequest) (model.JoinedClass, error) {
	if _, err := s.children.GetChild(ctx, parentID, request.ChildID); err != nil {
		return model.JoinedClass{}, err
	}
	class, err := s.findClassByCode(ctx, parentID, request.Code)
	if err != nil {
		return model.JoinedClass{}, err
	}
	joinedClasses, err := s.store.ListJoinedClasses(ctx, request.ChildID)
	if err != nil {
		return model.JoinedClass{}, fmt.Errorf("list classes of child %s: %w", request.ChildID, err)
	}
	joinedClass := model.JoinedClass{ID: class.ID, Name: class.Name, ClassNumber: class.ClassNumber}
	switch {
	case containsClass(joinedClasses, class.ID):
		return joinedClass, nil
	case len(joinedClasses) >= MaxJoinedClassCount:
		return model.JoinedClass{}, apperror.New(model.ProblemCodeClassLimitReached, "a child joins at most %d classes", MaxJoinedClassCount)
	case class.MemberCount >= MaxMemberCount:
		return model.JoinedClass{}, apperror.New(model.ProblemCodeClassFull, "a class has at most %d members", MaxMemberCount)
	}
	return joinedClass, s.store.InsertClassMember(ctx, class.ID, request.ChildID, s.now())
}

// ListMembers returns the members of a class of teacherID.
func (s *Service) ListMembers(ctx context.Context, teacherID, classID uuid.UUID) ([]model.ClassMember, error) {
	if _, err := s.GetClass(ctx, teacherID, classID); err != nil {
		return nil, err
	}
	return s.store.ListClassMembers(ctx, classID)
}

// RemoveMember is open to the teacher of the class and to the parent of the child.
func (s *Service) RemoveMember(ctx context.Context, userID, classID, childID uuid.UUID) error {
	_, err := s.GetClass(ctx, userID, classID)
	if apperror.IsNotFound(err) {
		_, err = s.children.GetChild(ctx, userID, childID)
	}
	if err != nil {
		return err
	}
	return s.store.DeleteClassMember(ctx, classID, childID)
}

// ListJoinedClasses returns the classes of a child whose parent the caller has checked.
func (s *Service) ListJoinedClasses(ctx context.Context, childID uuid.UUID) ([]model.JoinedClass, error) {
	return s.store.ListJoinedClasses(ctx, childID)
}

// IsMember reports whether the child has joined the class.
func (s *Service) IsMember(ctx context.Context, classID, childID uuid.UUID) (bool, error) {
	joinedClasses, err := s.store.ListJoinedClasses(ctx, childID)
	return containsClass(joinedClasses, classID), err
}

// findClassByCode limits the failures of an account, so that codes cannot be enumerated.
func (s *Service) findClassByCode(ctx context.Context, userID uuid.UUID, input string) (Class, error) {
	var classID uuid.UUID
	if code, isValid := ParseCode(input); isValid {
		var err error
		if classID, err = s.store.GetClassIDByCode(ctx, code); err != nil && !apperror.IsNotFound(err) {
			return Class{}, fmt.Errorf("look up class code: %w", err)
		}
	}
	now := s.now()
	attempt := JoinAttempt{UserID: userID, HasFailed: classID == uuid.Nil, AttemptedAt: now, WindowStart: now.Add(-FailedJoinWindow)}
	isAllowed, err := s.store.RecordJoinAttempt(ctx, attempt)
	switch {
	case err != nil:
		return Class{}, fmt.Errorf("record join attempt of user %s: %w", userID, err)
	case !isAllowed:
		return Class{}, apperror.New(model.ProblemCodeRateLimited, "%d unknown class codes were tried in one hour", MaxFailedJoinCount)
	case attempt.HasFailed:
		return Class{}, apperror.New(model.ProblemCodeClassCodeNotFound, "no class has this code")
	}
	return s.store.GetClass(ctx, classID)
}

func containsClass(classes []model.JoinedClass, classID uuid.UUID) bool {
	return slices.ContainsFunc(classes, func(class model.JoinedClass) bool { return class.ID == classID })
}
