package postgres

import (
	"context"

	"sankalp.org/server/internal/content"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
)

var _ content.Store = (*Store)(nil)

func (s *Store) GetContentRevision(ctx context.Context) (int64, error) {
	return s.queries.GetContentRevision(ctx)
}

func (s *Store) ListDocuments(ctx context.Context) ([]content.Document, error) {
	rows, err := s.queries.ListContentDocuments(ctx)
	return convertRows(rows, func(row db.ContentDocument) content.Document { return content.Document(row) }), err
}

func (s *Store) PutDocument(ctx context.Context, kind, key string, body []byte) (model.PublishResult, error) {
	var result model.PublishResult
	err := s.runInTransaction(ctx, func(queries *db.Queries) error {
		// The lock admits readers, and makes revisions commit in order.
		if err := queries.LockContentDocuments(ctx); err != nil {
			return err
		}
		rowCount, err := queries.UpsertContentDocument(ctx, kind, key, body)
		if err != nil {
			return err
		}
		result.HasChanged = rowCount > 0
		result.Version, err = queries.GetContentVersion(ctx, kind, key)
		return err
	})
	return result, err
}
