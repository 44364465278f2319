package memory

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/classroom"
	"sankalp.org/server/internal/model"
)

type membershipRow struct {
	classID  uuid.UUID
	joinedAt time.Time
}

// findFirst returns the zero value if no row matches.
func findFirst[Row any](rows []Row, matches func(Row) bool) (row Row, isFound bool) {
	if index := slices.IndexFunc(rows, matches); index >= 0 {
		return rows[index], true
	}
	return row, false
}

func (r *childRow) findMembership(classID uuid.UUID) (membershipRow, bool) {
	return findFirst(r.memberships, func(membership membershipRow) bool { return membership.classID == classID })
}

func (r *childRow) deleteMembership(classID uuid.UUID) {
	r.memberships = slices.DeleteFunc(r.memberships, func(membership membershipRow) bool { return membership.classID == classID })
}

func (s *Store) findClass(classID uuid.UUID) (*classroom.Class, bool) {
	return findFirst(s.classes, func(class *classroom.Class) bool { return class.ID == classID })
}

func (s *Store) findClassByCode(code string) (*classroom.Class, bool) {
	return findFirst(s.classes, func(class *classroom.Class) bool { return class.Code == code })
}

func (s *Store) listMembers(classID uuid.UUID) []model.ClassMember {
	members := []model.ClassMember{}
	for _, row := range s.children {
		if membership, isMember := row.findMembership(classID); isMember {
			members = append(members, model.ClassMember{ChildID: row.ID, DisplayName: row.DisplayName, Avatar: row.Avatar, JoinedAt: membership.joinedAt})
		}
	}
	return members
}

func (s *Store) attachMemberCount(class classroom.Class) classroom.Class {
	class.MemberCount = len(s.listMembers(class.ID))
	return class
}

func (s *Store) deleteClasses(matches func(*classroom.Class) bool) {
	for _, class := range s.classes {
		if !matches(class) {
			continue
		}
		for _, row := range s.children {
			row.deleteMembership(class.ID)
		}
		for _, row := range s.contests {
			if row.BelongsTo(class.ID) {
				row.ClassID = nil
			}
		}
	}
	s.classes = slices.DeleteFunc(s.classes, matches)
}

func (s *Store) InsertClass(_ context.Context, class classroom.Class, _ time.Time) error {
	defer s.lock()()
	if _, err := s.getLiveUser(class.TeacherID); err != nil {
		return err
	}
	if _, exists := s.findClass(class.ID); exists {
		return nil
	}
	if _, isTaken := s.findClassByCode(class.Code); isTaken {
		return classroom.ErrCodeTaken
	}
	s.classes = append(s.classes, &class)
	return nil
}

func (s *Store) UpdateClassCode(_ context.Context, classID uuid.UUID, code string) error {
	defer s.lock()()
	if holder, isTaken := s.findClassByCode(code); isTaken && holder.ID != classID {
		return classroom.ErrCodeTaken
	}
	if class, exists := s.findClass(classID); exists {
		class.Code = code
	}
	return nil
}

func (s *Store) UpdateClassName(_ context.Context, classID uuid.UUID, name string) error {
	defer s.lock()()
	if class, exists := s.findClass(classID); exists {
		class.Name = name
	}
	return nil
}

func (s *Store) GetClass(_ context.Context, classID uuid.UUID) (classroom.Class, error) {
	defer s.lock()()
	if class, exists := s.findClass(classID); exists {
		return s.attachMemberCount(*class), nil
	}
	return classroom.Class{}, apperror.NotFound("class", classID)
}

func (s *Store) GetClassIDByCode(_ context.Context, code string) (uuid.UUID, error) {
	defer s.lock()()
	if class, exists := s.findClassByCode(code); exists {
		return class.ID, nil
	}
	return uuid.Nil, apperror.NotFound("class", "with this code")
}

func (s *Store) ListClasses(_ context.Context, teacherID uuid.UUID) ([]model.SchoolClass, error) {
	defer s.lock()()
	classes := []model.SchoolClass{}
	for _, class := range s.classes {
		if class.TeacherID == teacherID {
			classes = append(classes, s.attachMemberCount(*class).SchoolClass)
		}
	}
	return classes, nil
}

func (s *Store) DeleteClass(_ context.Context, classID uuid.UUID) error {
	defer s.lock()()
	s.deleteClasses(func(class *classroom.Class) bool { return class.ID == classID })
	return nil
}

func (s *Store) InsertClassMember(_ context.Context, classID, childID uuid.UUID, joinedAt time.Time) error {
	defer s.lock()()
	row := s.children[childID]
	if _, exists := s.findClass(classID); !exists || row == nil {
		return apperror.NotFound("class or child of membership in", classID)
	}
	if _, isMember := row.findMembership(classID); !isMember {
		row.memberships = append(row.memberships, membershipRow{classID: classID, joinedAt: joinedAt})
	}
	return nil
}

func (s *Store) DeleteClassMember(_ context.Context, classID, childID uuid.UUID) error {
	defer s.lock()()
	if row := s.children[childID]; row != nil {
		row.deleteMembership(classID)
	}
	return nil
}

func (s *Store) ListClassMembers(_ context.Context, classID uuid.UUID) ([]model.ClassMember, error) {
	defer s.lock()()
	members := s.listMembers(classID)
	slices.SortFunc(members, func(a, b model.ClassMember) int {
		return cmp.Or(cmp.Compare(strings.ToLower(a.DisplayName), strings.ToLower(b.DisplayName)), compareIDs(a.ChildID, b.ChildID))
	})
	return members, nil
}

func (s *Store) ListJoinedClasses(_ context.Context, childID uuid.UUID) ([]model.JoinedClass, error) {
	defer s.lock()()
	classes := []model.JoinedClass{}
	for _, membership := range s.getChildRowOrEmpty(childID).memberships {
		class, _ := s.findClass(membership.classID)
		classes = append(classes, model.JoinedClass{ID: class.ID, Name: class.Name, ClassNumber: class.ClassNumber})
	}
	return classes, nil
}

func (s *Store) RecordJoinAttempt(_ context.Context, attempt classroom.JoinAttempt) (bool, error) {
	defer s.lock()()
	user := s.users[attempt.UserID]
	user.failedJoinTimes = listTimesAfter(user.failedJoinTimes, attempt.WindowStart)
	isAllowed := len(user.failedJoinTimes) < classroom.MaxFailedJoinCount
	if isAllowed && attempt.HasFailed {
		user.failedJoinTimes = append(user.failedJoinTimes, attempt.AttemptedAt)
	}
	return isAllowed, nil
}

func (s *Store) getChildRowOrEmpty(childID uuid.UUID) *childRow {
	return cmp.Or(s.children[childID], &childRow{})
}

func listTimesAfter(times []time.Time, after time.Time) []time.Time {
	return slices.DeleteFunc(slices.Clone(times), func(instant time.Time) bool { return !instant.After(after) })
}

func compareIDs(a, b uuid.UUID) int {
	return slices.Compare(a[:], b[:])
}
