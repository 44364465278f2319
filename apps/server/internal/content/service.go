// Package content publishes and serves topics, lessons, questions and cards.
package content

import (
	"context"
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/model"
)

const (
	kindTopics       = "topics"
	kindCards        = "cards"
	kindLesson       = "lesson"
	kindQuestionBank = "questionBank"
)

// Document is a unit of content that is published atomically.
type Document struct {
	Kind    string
	Key     string
	Version int
	// Revision orders the changes of all documents.
	Revision int64
	Body     []byte
}

// Store persists documents.
type Store interface {
	// GetContentRevision returns the highest revision, or 0.
	GetContentRevision(ctx context.Context) (int64, error)
	ListDocuments(ctx context.Context) ([]Document, error)
	// PutDocument assigns the next version and revision, unless body equals the stored one.
	PutDocument(ctx context.Context, kind, key string, body []byte) (model.PublishResult, error)
}

// Service serves content from memory, and reloads it when the stored revision changes.
type Service struct {
	store  Store
	files  *media.Directory
	signer *media.Signer

	mutex   sync.Mutex
	catalog *catalog
}

// NewService returns a Service.
func NewService(store Store, files *media.Directory, signer *media.Signer) *Service {
	return &Service{store: store, files: files, signer: signer}
}

func (s *Service) getCatalog(ctx context.Context) (*catalog, error) {
	revision, err := s.store.GetContentRevision(ctx)
	if err != nil {
		return nil, fmt.Errorf("get content revision: %w", err)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.catalog != nil && s.catalog.revision == revision {
		return s.catalog, nil
	}
	documents, err := s.store.ListDocuments(ctx)
	if err != nil {
		return nil, fmt.Errorf("list content documents: %w", err)
	}
	s.catalog, err = buildCatalog(documents)
	return s.catalog, err
}

// ListTopics returns the topics in order.
func (s *Service) ListTopics(ctx context.Context) ([]model.Topic, error) {
	current, err := s.getCatalog(ctx)
	if err != nil {
		return nil, err
	}
	return current.topics, nil
}

// ListCards returns the cards in album order.
func (s *Service) ListCards(ctx context.Context) ([]model.Card, error) {
	current, err := s.getCatalog(ctx)
	if err != nil {
		return nil, err
	}
	return FileMapper(s.signer.SignFile).mapCards(current.cards), nil
}

// GetManifest lists the lessons of stage that changed after the revision since.
func (s *Service) GetManifest(ctx context.Context, stage model.Stage, since int64) (model.LessonManifest, error) {
	current, err := s.getCatalog(ctx)
	if err != nil {
		return model.LessonManifest{}, err
	}
	// A revision from the future means that the database was restored from a backup.
	if since > current.revision {
		since = 0
	}
	manifest := model.LessonManifest{Revision: current.revision, UrlsExpireAt: s.signer.ExpiresAt(), Lessons: []model.LessonSummary{}}
	for _, lesson := range current.lessons {
		if lesson.Stage != stage || lesson.revision <= since {
			continue
		}
		manifest.Lessons = append(manifest.Lessons, model.LessonSummary{
			ID: lesson.ID, Stage: lesson.Stage, TopicID: lesson.TopicID, Order: lesson.Order,
			Version: lesson.Version, IsPublished: lesson.isPublished,
			TitleHi: lesson.TitleHi, TitleEn: lesson.TitleEn,
			PracticeHi: lesson.PracticeHi, PracticeEn: lesson.PracticeEn,
			HomeTaskHi: lesson.HomeTaskHi, HomeTaskEn: lesson.HomeTaskEn,
			Picture: s.signer.SignFile(lesson.Picture), SizeBytes: lesson.sizeBytes,
		})
	}
	return manifest, nil
}

// GetLesson returns a published lesson.
func (s *Service) GetLesson(ctx context.Context, lessonID uuid.UUID) (model.Lesson, error) {
	current, err := s.getCatalog(ctx)
	if err != nil {
		return model.Lesson{}, err
	}
	lesson := current.lessonByID[lessonID]
	if lesson == nil || !lesson.isPublished {
		return model.Lesson{}, apperror.NotFound("lesson", lessonID)
	}
	return FileMapper(s.signer.SignFile).mapLesson(lesson.Lesson), nil
}

// RequireLesson fails unless the lesson exists. It may be unpublished.
func (s *Service) RequireLesson(ctx context.Context, lessonID uuid.UUID) error {
	current, err := s.getCatalog(ctx)
	if err == nil && current.lessonByID[lessonID] == nil {
		return apperror.NotFound("lesson", lessonID)
	}
	return err
}

// RequireCard fails unless the card exists.
func (s *Service) RequireCard(ctx context.Context, cardID string) error {
	current, err := s.getCatalog(ctx)
	if err == nil && !slices.ContainsFunc(current.cards, func(card model.Card) bool { return card.ID == cardID }) {
		return apperror.NotFound("card", fmt.Sprintf("%q", cardID))
	}
	return err
}

// ListBookletQuestions returns the lesson and booklet-only questions of stage, without URLs.
func (s *Service) ListBookletQuestions(ctx context.Context, stage model.Stage) ([]model.Question, error) {
	current, err := s.getCatalog(ctx)
	if err != nil {
		return nil, err
	}
	return current.listBookletQuestions(stage), nil
}

// ListContestOnlyQuestions returns the questions of stage for national contests, without URLs.
func (s *Service) ListContestOnlyQuestions(ctx context.Context, stage model.Stage) ([]model.Question, error) {
	current, err := s.getCatalog(ctx)
	if err != nil {
		return nil, err
	}
	return slices.Clone(current.bankByStage[stage].ContestQuestions), nil
}

// SignQuestions returns a copy of questions with signed media URLs.
func (s *Service) SignQuestions(questions []model.Question) []model.Question {
	return FileMapper(s.signer.SignFile).MapQuestions(questions)
}
