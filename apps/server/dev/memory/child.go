package memory

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/model"
)

func (s *Store) listChildRows(parentID uuid.UUID) []*childRow {
	var rows []*childRow
	if user := s.users[parentID]; user != nil {
		for _, childID := range user.childIDs {
			rows = append(rows, s.children[childID])
		}
	}
	return rows
}

func (s *Store) buildChildList(parentID uuid.UUID) model.ChildList {
	family := model.ChildList{Children: []model.Child{}, DeletedChildIds: []uuid.UUID{}}
	for _, row := range s.listChildRows(parentID) {
		family.Children = append(family.Children, row.Child)
	}
	slices.SortStableFunc(family.Children, func(a, b model.Child) int { return a.CreatedAt.Compare(b.CreatedAt) })
	if user := s.users[parentID]; user != nil {
		family.DeletedChildIds = append(family.DeletedChildIds, user.deletedChildIDs...)
	}
	return family
}

func (s *Store) GetChild(_ context.Context, parentID, childID uuid.UUID) (model.Child, error) {
	defer s.lock()()
	if row := s.children[childID]; row != nil && row.parentID == parentID {
		return row.Child, nil
	}
	return model.Child{}, apperror.NotFound("child", childID)
}

func (s *Store) IsChildDeleted(_ context.Context, parentID, childID uuid.UUID) (bool, error) {
	defer s.lock()()
	return slices.Contains(s.buildChildList(parentID).DeletedChildIds, childID), nil
}

func (s *Store) ListChildren(_ context.Context, parentID uuid.UUID) (model.ChildList, error) {
	defer s.lock()()
	return s.buildChildList(parentID), nil
}

func (s *Store) PutChild(_ context.Context, parentID uuid.UUID, decide func(model.ChildList) (model.Child, error)) (model.Child, error) {
	defer s.lock()()
	user, err := s.getLiveUser(parentID)
	if err != nil {
		return model.Child{}, err
	}
	child, err := decide(s.buildChildList(parentID))
	if err != nil {
		return model.Child{}, err
	}
	switch row := s.children[child.ID]; {
	case row == nil:
		s.children[child.ID] = &childRow{Child: child, parentID: parentID}
		user.childIDs = append(user.childIDs, child.ID)
	case row.parentID == parentID:
		row.Child = child
	default:
		return model.Child{}, apperror.NotFound("child", child.ID)
	}
	return child, nil
}

func (s *Store) DeleteChild(_ context.Context, parentID, childID uuid.UUID) error {
	defer s.lock()()
	user, err := s.getLiveUser(parentID)
	if err != nil {
		return err
	}
	if row := s.children[childID]; row != nil && row.parentID != parentID {
		return apperror.NotFound("child", childID)
	}
	delete(s.children, childID)
	user.childIDs = slices.DeleteFunc(user.childIDs, func(id uuid.UUID) bool { return id == childID })
	if !slices.Contains(user.deletedChildIDs, childID) {
		user.deletedChildIDs = append(user.deletedChildIDs, childID)
	}
	return nil
}
