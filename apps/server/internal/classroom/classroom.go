// Package classroom manages teachers' classes and their members.
package classroom

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/displayname"
	"sankalp.org/server/internal/model"
)

const (
	// MaxClassCount is the number of classes that one teacher can have.
	MaxClassCount = 30

	maxNameLength       = 40
	maxCodeAttemptCount = 5
)

// ErrCodeTaken reports that another class has the code.
var ErrCodeTaken = errors.New("class code is already in use")

// Class is a class with its owner.
type Class struct {
	model.SchoolClass
	TeacherID uuid.UUID
}

// JoinAttempt is one use of a class code.
type JoinAttempt struct {
	UserID      uuid.UUID
	HasFailed   bool
	AttemptedAt time.Time
	WindowStart time.Time
}

// Store persists classes and memberships. A missing class is an apperror.NotFound.
type Store interface {
	// InsertClass does nothing if the id exists. It and UpdateClassCode can fail with ErrCodeTaken.
	InsertClass(ctx context.Context, class Class, createdAt time.Time) error
	UpdateClassCode(ctx context.Context, classID uuid.UUID, code string) error
	UpdateClassName(ctx context.Context, classID uuid.UUID, name string) error
	GetClass(ctx context.Context, classID uuid.UUID) (Class, error)
	GetClassIDByCode(ctx context.Context, code string) (uuid.UUID, error)
	// ListClasses returns the oldest class first.
	ListClasses(ctx context.Context, teacherID uuid.UUID) ([]model.SchoolClass, error)
	// DeleteClass removes the memberships, and keeps the contests without a class id.
	DeleteClass(ctx context.Context, classID uuid.UUID) error

	// InsertClassMember does nothing if the child is a member.
	InsertClassMember(ctx context.Context, classID, childID uuid.UUID, joinedAt time.Time) error
	DeleteClassMember(ctx context.Context, classID, childID uuid.UUID) error
	// ListClassMembers orders by display name.
	ListClassMembers(ctx context.Context, classID uuid.UUID) ([]model.ClassMember, error)
	ListJoinedClasses(ctx context.Context, childID uuid.UUID) ([]model.JoinedClass, error)

	// RecordJoinAttempt returns false if the user has MaxFailedJoinCount failures after WindowStart.
	// Otherwise it stores a failed attempt, and deletes the expired ones. The calls for one user are
	// serialized.
	RecordJoinAttempt(ctx context.Context, attempt JoinAttempt) (isAllowed bool, err error)
}

// Service holds the rules for classes.
type Service struct {
	store        Store
	children     *child.Service
	generateCode func() string
	now          func() time.Time
}

// NewService returns a Service.
func NewService(store Store, children *child.Service, generateCode func() string, now func() time.Time) *Service {
	return &Service{store: store, children: children, generateCode: generateCode, now: now}
}

// GetClass returns a class of teacherID.
func (s *Service) GetClass(ctx context.Context, teacherID, classID uuid.UUID) (model.SchoolClass, error) {
	class, err := s.store.GetClass(ctx, classID)
	if err == nil && class.TeacherID != teacherID {
		return model.SchoolClass{}, apperror.NotFound("class", classID)
	}
	return class.SchoolClass, err
}

// GetTeacherID returns the owner of a class.
func (s *Service) GetTeacherID(ctx context.Context, classID uuid.UUID) (uuid.UUID, error) {
	class, err := s.store.GetClass(ctx, classID)
	return class.TeacherID, err
}

// ListClasses returns the classes of teacherID.
func (s *Service) ListClasses(ctx context.Context, teacherID uuid.UUID) ([]model.SchoolClass, error) {
	return s.store.ListClasses(ctx, teacherID)
}

// CreateClass returns the stored class if the teacher already has one with input.ID.
func (s *Service) CreateClass(ctx context.Context, teacherID uuid.UUID, input model.ClassInput) (model.SchoolClass, error) {
	name, err := displayname.Normalize(input.Name, maxNameLength)
	if err != nil {
		return model.SchoolClass{}, err
	}
	classes, err := s.store.ListClasses(ctx, teacherID)
	if err != nil {
		return model.SchoolClass{}, fmt.Errorf("list classes of teacher %s: %w", teacherID, err)
	}
	for _, class := range classes {
		if class.ID == input.ID {
			return class, nil
		}
	}
	if len(classes) >= MaxClassCount {
		return model.SchoolClass{}, apperror.New(model.ProblemCodeClassLimitReached, "a teacher has at most %d classes", MaxClassCount)
	}
	err = s.assignUnusedCode(func(code string) error {
		class := model.SchoolClass{ID: input.ID, Name: name, ClassNumber: input.ClassNumber, Code: code}
		return s.store.InsertClass(ctx, Class{SchoolClass: class, TeacherID: teacherID}, s.now())
	})
	if err != nil {
		return model.SchoolClass{}, fmt.Errorf("insert class %s: %w", input.ID, err)
	}
	return s.GetClass(ctx, teacherID, input.ID)
}

// RenameClass changes the name of a class.
func (s *Service) RenameClass(ctx context.Context, teacherID, classID uuid.UUID, name string) (model.SchoolClass, error) {
	class, err := s.GetClass(ctx, teacherID, classID)
	if err != nil {
		return model.SchoolClass{}, err
	}
	if class.Name, err = displayname.Normalize(name, maxNameLength); err != nil {
		return model.SchoolClass{}, err
	}
	return class, s.store.UpdateClassName(ctx, classID, class.Name)
}

// RegenerateCode invalidates the code of a class. Its members stay.
func (s *Service) RegenerateCode(ctx context.Context, teacherID, classID uuid.UUID) (model.SchoolClass, error) {
	class, err := s.GetClass(ctx, teacherID, classID)
	if err != nil {
		return model.SchoolClass{}, err
	}
	err = s.assignUnusedCode(func(code string) error {
		class.Code = code
		return s.store.UpdateClassCode(ctx, classID, code)
	})
	return class, err
}

// DeleteClass leaves the members their entries. Deleting a class that does not exist succeeds.
func (s *Service) DeleteClass(ctx context.Context, teacherID, classID uuid.UUID) error {
	ownerID, err := s.GetTeacherID(ctx, classID)
	switch {
	case apperror.IsNotFound(err):
		return nil
	case err != nil:
		return err
	case ownerID != teacherID:
		return apperror.NotFound("class", classID)
	}
	return s.store.DeleteClass(ctx, classID)
}

func (s *Service) assignUnusedCode(assign func(code string) error) error {
	for range maxCodeAttemptCount {
		if err := assign(s.generateCode()); !errors.Is(err, ErrCodeTaken) {
			return err
		}
	}
	return fmt.Errorf("generate %d codes: %w", maxCodeAttemptCount, ErrCodeTaken)
}
