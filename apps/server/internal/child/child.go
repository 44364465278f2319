// Package child manages the child profiles of a parent's account.
package child

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/displayname"
	"sankalp.org/server/internal/model"
)

const (
	// MaxChildCount is the number of children that one account can have.
	MaxChildCount = 10

	maxDisplayNameLength = 20
)

// Store persists children. A child of another parent is an apperror.NotFound.
type Store interface {
	GetChild(ctx context.Context, parentID, childID uuid.UUID) (model.Child, error)
	IsChildDeleted(ctx context.Context, parentID, childID uuid.UUID) (bool, error)
	ListChildren(ctx context.Context, parentID uuid.UUID) (model.ChildList, error)
	// PutChild stores the child that decide returns, while the family cannot change.
	PutChild(ctx context.Context, parentID uuid.UUID, decide func(family model.ChildList) (model.Child, error)) (model.Child, error)
	// DeleteChild removes the child with all its records, and leaves a tombstone.
	DeleteChild(ctx context.Context, parentID, childID uuid.UUID) error
}

// Service holds the rules for children.
type Service struct {
	store Store
	now   func() time.Time
}

// NewService returns a Service.
func NewService(store Store, now func() time.Time) *Service {
	return &Service{store: store, now: now}
}

// GetChild returns a child of parentID. A deleted child gives child_deleted, any other not_found.
func (s *Service) GetChild(ctx context.Context, parentID, childID uuid.UUID) (model.Child, error) {
	child, err := s.store.GetChild(ctx, parentID, childID)
	if !apperror.IsNotFound(err) {
		return child, err
	}
	isDeleted, tombstoneErr := s.store.IsChildDeleted(ctx, parentID, childID)
	if tombstoneErr != nil {
		return model.Child{}, fmt.Errorf("look up tombstone of child %s: %w", childID, tombstoneErr)
	}
	if isDeleted {
		return model.Child{}, NewDeletedError(childID)
	}
	return model.Child{}, err
}

// ListChildren returns the children of parentID and the ids of the deleted ones.
func (s *Service) ListChildren(ctx context.Context, parentID uuid.UUID) (model.ChildList, error) {
	return s.store.ListChildren(ctx, parentID)
}

// PutChild creates or updates a child. The latest write wins, but a deletion is final.
func (s *Service) PutChild(ctx context.Context, parentID uuid.UUID, input model.ChildInput) (model.Child, error) {
	displayName, err := displayname.Normalize(input.DisplayName, maxDisplayNameLength)
	if err != nil {
		return model.Child{}, err
	}
	updatedAt := model.ClampInstant(input.UpdatedAt, s.now())
	child := model.Child{
		ID:          input.ID,
		DisplayName: displayName,
		ClassNumber: input.ClassNumber,
		Stage:       model.StageOf(input.ClassNumber),
		Avatar:      input.Avatar,
		CreatedAt:   updatedAt,
		UpdatedAt:   updatedAt,
	}
	return s.store.PutChild(ctx, parentID, func(family model.ChildList) (model.Child, error) {
		return mergeChild(family, child)
	})
}

// DeleteChild also accepts an unknown id, since the request that creates it may still arrive.
func (s *Service) DeleteChild(ctx context.Context, parentID, childID uuid.UUID) error {
	return s.store.DeleteChild(ctx, parentID, childID)
}

// NewDeletedError tells a phone to remove the child.
func NewDeletedError(childID uuid.UUID) error {
	return apperror.New(model.ProblemCodeChildDeleted, "child %s has been deleted", childID)
}

func mergeChild(family model.ChildList, incoming model.Child) (model.Child, error) {
	if slices.Contains(family.DeletedChildIds, incoming.ID) {
		return model.Child{}, NewDeletedError(incoming.ID)
	}
	for _, stored := range family.Children {
		if stored.ID != incoming.ID {
			continue
		}
		if stored.UpdatedAt.After(incoming.UpdatedAt) {
			return stored, nil
		}
		incoming.CreatedAt = stored.CreatedAt
		return incoming, nil
	}
	if len(family.Children) >= MaxChildCount {
		return model.Child{}, apperror.New(model.ProblemCodeChildLimitReached, "an account has at most %d children", MaxChildCount)
	}
	return incoming, nil
}
