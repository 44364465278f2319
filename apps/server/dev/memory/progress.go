package memory

import (
	"context"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/child"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/progress"
)

type revisedRecord[Record any] struct {
	record   Record
	revision int64
}

// revisedMap holds records with the family revision of their last write.
type revisedMap[Record any] map[string]revisedRecord[Record]

func (m *revisedMap[Record]) merge(key string, record Record, revision int64, merge progress.Merger[Record]) Record {
	if *m == nil {
		*m = revisedMap[Record]{}
	}
	if stored, exists := (*m)[key]; exists {
		record = merge(stored.record, record)
	}
	(*m)[key] = revisedRecord[Record]{record: record, revision: revision}
	return record
}

func (m *revisedMap[Record]) appendAfter(records []Record, afterRevision int64) []Record {
	for _, stored := range *m {
		if stored.revision > afterRevision {
			records = append(records, stored.record)
		}
	}
	return records
}

func (s *Store) writeAtNextRevision(childID uuid.UUID, write func(row *childRow, revision int64)) error {
	defer s.lock()()
	row := s.children[childID]
	if row == nil {
		return child.NewDeletedError(childID)
	}
	s.users[row.parentID].syncRevision++
	write(row, s.users[row.parentID].syncRevision)
	return nil
}

func (s *Store) MergeLessonProgress(_ context.Context, _ uuid.UUID, record model.LessonProgress, merge progress.Merger[model.LessonProgress]) (model.LessonProgress, error) {
	err := s.writeAtNextRevision(record.ChildID, func(row *childRow, revision int64) {
		record = row.progress.merge(record.LessonID.String(), record, revision, merge)
	})
	return record, err
}

func (s *Store) MergeHomeTask(_ context.Context, _ uuid.UUID, task model.HomeTask, merge progress.Merger[model.HomeTask]) (model.HomeTask, error) {
	err := s.writeAtNextRevision(task.ChildID, func(row *childRow, revision int64) {
		task = row.homeTasks.merge(task.ID.String(), task, revision, merge)
	})
	return task, err
}

func (s *Store) MergeChildCard(_ context.Context, _ uuid.UUID, card model.ChildCard, merge progress.Merger[model.ChildCard]) (model.ChildCard, error) {
	err := s.writeAtNextRevision(card.ChildID, func(row *childRow, revision int64) {
		card = row.cards.merge(card.CardID, card, revision, merge)
	})
	return card, err
}

func (s *Store) PutLampDate(_ context.Context, _ uuid.UUID, lampDate model.LampDate) error {
	return s.writeAtNextRevision(lampDate.ChildID, func(row *childRow, revision int64) {
		row.lampDates.merge(lampDate.Date.String(), lampDate, revision, func(stored, _ model.LampDate) model.LampDate { return stored })
	})
}

func (s *Store) GetSyncRevision(_ context.Context, parentID uuid.UUID) (int64, error) {
	defer s.lock()()
	if s.users[parentID] == nil {
		return 0, apperror.NotFound("account", parentID)
	}
	return s.users[parentID].syncRevision, nil
}

func (s *Store) ListProgress(_ context.Context, parentID uuid.UUID, afterRevision int64) (model.FamilyProgress, error) {
	defer s.lock()()
	family := model.FamilyProgress{Progress: []model.LessonProgress{}, LampDates: []model.LampDate{}, Cards: []model.ChildCard{}}
	for _, row := range s.listChildRows(parentID) {
		family.Progress = row.progress.appendAfter(family.Progress, afterRevision)
		family.LampDates = row.lampDates.appendAfter(family.LampDates, afterRevision)
		family.Cards = row.cards.appendAfter(family.Cards, afterRevision)
	}
	return family, nil
}

func (s *Store) ListHomeTasks(_ context.Context, parentID uuid.UUID, afterRevision int64) ([]model.HomeTask, error) {
	defer s.lock()()
	tasks := []model.HomeTask{}
	for _, row := range s.listChildRows(parentID) {
		tasks = row.homeTasks.appendAfter(tasks, afterRevision)
	}
	return tasks, nil
}
