package memory

import (
	"bytes"
	"context"
	"slices"

	"sankalp.org/server/internal/content"
	"sankalp.org/server/internal/model"
)

func (s *Store) GetContentRevision(context.Context) (int64, error) {
	defer s.lock()()
	return s.contentRevision, nil
}

func (s *Store) ListDocuments(context.Context) ([]content.Document, error) {
	defer s.lock()()
	return slices.Clone(s.documents), nil
}

func (s *Store) PutDocument(_ context.Context, kind, key string, body []byte) (model.PublishResult, error) {
	defer s.lock()()
	index := slices.IndexFunc(s.documents, func(stored content.Document) bool { return stored.Kind == kind && stored.Key == key })
	if index < 0 {
		index = len(s.documents)
		s.documents = append(s.documents, content.Document{Kind: kind, Key: key})
	}
	document := &s.documents[index]
	hasChanged := !bytes.Equal(document.Body, body)
	if hasChanged {
		s.contentRevision++
		document.Version, document.Revision, document.Body = document.Version+1, s.contentRevision, body
	}
	return model.PublishResult{Version: document.Version, HasChanged: hasChanged}, nil
}
