package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
)

var _ classroom.Store = (*Store)(nil)

func convertClass(row db.Class, memberCount int) model.SchoolClass {
	return model.SchoolClass{ID: row.ID, Name: row.Name, ClassNumber: row.ClassNumber, Code: row.Code, MemberCount: memberCount}
}

func mapCodeConflict(err error) error {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.ConstraintName == "classes_code_key" {
		return classroom.ErrCodeTaken
	}
	return err
}

// mapMissingReference converts the error of a write that raced with the deletion of what it refers to.
func mapMissingReference(err error, resource string, id any) error {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.ForeignKeyViolation {
		return apperror.NotFound(resource, id)
	}
	return err
}

func (s *Store) InsertClass(ctx context.Context, class classroom.Class, createdAt time.Time) error {
	return s.runWithUserLock(ctx, class.TeacherID, func(queries *db.Queries, _ db.User) error {
		return mapCodeConflict(queries.InsertClass(ctx, db.InsertClassParams{
			ID: class.ID, TeacherID: class.TeacherID, Name: class.Name, ClassNumber: class.ClassNumber, Code: class.Code, CreatedAt: createdAt,
		}))
	})
}

func (s *Store) UpdateClassCode(ctx context.Context, classID uuid.UUID, code string) error {
	return mapCodeConflict(s.queries.UpdateClassCode(ctx, classID, code))
}

func (s *Store) UpdateClassName(ctx context.Context, classID uuid.UUID, name string) error {
	return s.queries.UpdateClassName(ctx, classID, name)
}

func (s *Store) GetClass(ctx context.Context, classID uuid.UUID) (classroom.Class, error) {
	row, err := s.queries.GetClass(ctx, classID)
	class := classroom.Class{SchoolClass: convertClass(row.Class, row.MemberCount), TeacherID: row.Class.TeacherID}
	return class, mapNoRows(err, "class", classID)
}

func (s *Store) GetClassIDByCode(ctx context.Context, code string) (uuid.UUID, error) {
	classID, err := s.queries.GetClassIDByCode(ctx, code)
	return classID, mapNoRows(err, "class", "with this code")
}

func (s *Store) ListClasses(ctx context.Context, teacherID uuid.UUID) ([]model.SchoolClass, error) {
	rows, err := s.queries.ListClasses(ctx, teacherID)
	return convertRows(rows, func(row db.ListClassesRow) model.SchoolClass { return convertClass(row.Class, row.MemberCount) }), err
}

func (s *Store) DeleteClass(ctx context.Context, classID uuid.UUID) error {
	return s.queries.DeleteClass(ctx, classID)
}

func (s *Store) InsertClassMember(ctx context.Context, classID, childID uuid.UUID, joinedAt time.Time) error {
	return mapMissingReference(s.queries.InsertClassMember(ctx, classID, childID, joinedAt), "class or child of membership in", classID)
}

func (s *Store) DeleteClassMember(ctx context.Context, classID, childID uuid.UUID) error {
	return s.queries.DeleteClassMember(ctx, classID, childID)
}

func (s *Store) ListClassMembers(ctx context.Context, classID uuid.UUID) ([]model.ClassMember, error) {
	rows, err := s.queries.ListClassMembers(ctx, classID)
	return convertRows(rows, func(row db.ListClassMembersRow) model.ClassMember {
		return model.ClassMember{ChildID: row.ID, DisplayName: row.DisplayName, Avatar: model.Avatar(row.Avatar), JoinedAt: row.JoinedAt}
	}), err
}

func (s *Store) ListJoinedClasses(ctx context.Context, childID uuid.UUID) ([]model.JoinedClass, error) {
	rows, err := s.queries.ListJoinedClasses(ctx, childID)
	return convertRows(rows, func(row db.ListJoinedClassesRow) model.JoinedClass {
		return model.JoinedClass{ID: row.ID, Name: row.Name, ClassNumber: row.ClassNumber}
	}), err
}

func (s *Store) RecordJoinAttempt(ctx context.Context, attempt classroom.JoinAttempt) (isAllowed bool, err error) {
	err = s.runWithUserLock(ctx, attempt.UserID, func(queries *db.Queries, _ db.User) error {
		failureCount, err := queries.CountFailedJoins(ctx, attempt.UserID, attempt.WindowStart)
		isAllowed = failureCount < classroom.MaxFailedJoinCount
		if err != nil || !isAllowed || !attempt.HasFailed {
			return err
		}
		if err := queries.DeleteFailedJoinsUntil(ctx, attempt.UserID, attempt.WindowStart); err != nil {
			return err
		}
		return queries.InsertFailedJoin(ctx, attempt.UserID, attempt.AttemptedAt)
	})
	return isAllowed, err
}
