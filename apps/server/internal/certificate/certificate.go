// Package certificate lists and draws the certificates of the yearly contest.
package certificate

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/media"
	"sankalp.org/server/internal/model"
)

const (
	// Rendering is CPU-bound, so further requests block on a semaphore.
	maxConcurrentRenderCount = 2
	revisionByteCount        = 6
)

// Record is a certificate as stored. Its Rank is the final rank of the entry, however low.
type Record struct {
	Inscription
	ID        uuid.UUID
	ChildID   uuid.UUID
	ContestID uuid.UUID
	IssuedAt  time.Time
}

// Store reads the certificates that contest.Store.InsertEntry issues.
type Store interface {
	// ListCertificates returns the latest first.
	ListCertificates(ctx context.Context, parentID uuid.UUID) ([]Record, error)
	GetCertificate(ctx context.Context, certificateID uuid.UUID) (Record, error)
}

// Service renders a certificate on each request, so no image outlives its child.
type Service struct {
	store       Store
	signer      *media.Signer
	renderSlots *semaphore.Weighted
}

// NewService returns a Service.
func NewService(store Store, signer *media.Signer) *Service {
	return &Service{store: store, signer: signer, renderSlots: semaphore.NewWeighted(maxConcurrentRenderCount)}
}

// ListCertificates returns the certificates of all children of parentID.
func (s *Service) ListCertificates(ctx context.Context, parentID uuid.UUID) ([]model.Certificate, error) {
	records, err := s.store.ListCertificates(ctx, parentID)
	if err != nil {
		return nil, fmt.Errorf("list certificates of user %s: %w", parentID, err)
	}
	certificates := make([]model.Certificate, len(records))
	for index, record := range records {
		inscription := removeLowRank(record.Inscription)
		revision := computeRevision(inscription)
		certificates[index] = model.Certificate{
			ID: record.ID, ChildID: record.ChildID, ContestID: record.ContestID, Stage: record.Stage,
			Year: record.ContestDate.Year(), Rank: inscription.Rank, IssuedAt: record.IssuedAt, Revision: revision,
			// The server ignores `revision`, which only keeps an image cache from showing an older one.
			FileURL: s.signer.SignPath(fmt.Sprintf("/certificates/%s/image", record.ID)) + "&revision=" + revision,
		}
	}
	return certificates, nil
}

// RenderCertificate returns the PNG. The caller has verified the signature of its URL.
func (s *Service) RenderCertificate(ctx context.Context, certificateID uuid.UUID) ([]byte, error) {
	record, err := s.store.GetCertificate(ctx, certificateID)
	if err != nil {
		return nil, err
	}
	if err := s.renderSlots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait to render certificate %s: %w", certificateID, err)
	}
	defer s.renderSlots.Release(1)
	return Render(removeLowRank(record.Inscription))
}

func removeLowRank(inscription Inscription) Inscription {
	if inscription.Rank != nil && *inscription.Rank > contest.TopCount {
		inscription.Rank = nil
	}
	return inscription
}

// computeRevision covers the two parts of an inscription that can change.
func computeRevision(inscription Inscription) string {
	rank := 0
	if inscription.Rank != nil {
		rank = *inscription.Rank
	}
	hash := sha256.Sum256(fmt.Appendf(nil, "%d/%s", rank, inscription.ChildName))
	return hex.EncodeToString(hash[:revisionByteCount])
}
