package postgres

import (
	"context"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
)

var _ child.Store = (*Store)(nil)

func convertChild(row db.Child) model.Child {
	return model.Child{
		ID:          row.ID,
		DisplayName: row.DisplayName,
		ClassNumber: row.ClassNumber,
		Stage:       model.StageOf(row.ClassNumber),
		Avatar:      model.Avatar(row.Avatar),
		CreatedAt:   row.CreatedAt,
		UpdatedAt:   row.UpdatedAt,
	}
}

func listChildren(ctx context.Context, queries *db.Queries, parentID uuid.UUID) (model.ChildList, error) {
	rows, err := queries.ListChildren(ctx, parentID)
	if err != nil {
		return model.ChildList{}, err
	}
	deletedChildIDs, err := queries.ListDeletedChildIDs(ctx, parentID)
	return model.ChildList{Children: convertRows(rows, convertChild), DeletedChildIds: deletedChildIDs}, err
}

func (s *Store) GetChild(ctx context.Context, parentID, childID uuid.UUID) (model.Child, error) {
	row, err := s.queries.GetChild(ctx, parentID, childID)
	if err != nil {
		return model.Child{}, mapNoRows(err, "child", childID)
	}
	return convertChild(row), nil
}

func (s *Store) IsChildDeleted(ctx context.Context, parentID, childID uuid.UUID) (bool, error) {
	return s.queries.IsChildDeleted(ctx, parentID, childID)
}

func (s *Store) ListChildren(ctx context.Context, parentID uuid.UUID) (model.ChildList, error) {
	return listChildren(ctx, s.queries, parentID)
}

func (s *Store) PutChild(ctx context.Context, parentID uuid.UUID, decide func(model.ChildList) (model.Child, error)) (model.Child, error) {
	var result model.Child
	err := s.runWithUserLock(ctx, parentID, func(queries *db.Queries, _ db.User) error {
		family, err := listChildren(ctx, queries, parentID)
		if err != nil {
			return err
		}
		if result, err = decide(family); err != nil {
			return err
		}
		rowCount, err := queries.UpsertChild(ctx, db.UpsertChildParams{
			ID:          result.ID,
			ParentID:    parentID,
			DisplayName: result.DisplayName,
			ClassNumber: result.ClassNumber,
			Avatar:      string(result.Avatar),
			CreatedAt:   result.CreatedAt,
			UpdatedAt:   result.UpdatedAt,
		})
		if err == nil && rowCount == 0 {
			return apperror.NotFound("child", result.ID)
		}
		return err
	})
	return result, err
}

func (s *Store) DeleteChild(ctx context.Context, parentID, childID uuid.UUID) error {
	return s.runWithUserLock(ctx, parentID, func(queries *db.Queries, _ db.User) error {
		hasAnotherParent, err := queries.IsChildOfAnotherParent(ctx, parentID, childID)
		if err != nil {
			return err
		}
		if hasAnotherParent {
			return apperror.NotFound("child", childID)
		}
		return queries.DeleteChild(ctx, parentID, childID)
	})
}
