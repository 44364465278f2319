package postgres

import (
	"context"

	"github.com/google/uuid"

	"sankalp.org/server/internal/certificate"
	"sankalp.org/server/internal/model"
	"sankalp.org/server/internal/postgres/db"
)

var _ certificate.Store = (*Store)(nil)

func convertCertificate(row db.Certificate) certificate.Record {
	return certificate.Record{
		ID: *row.ID, ChildID: row.ChildID, ContestID: row.ContestID, IssuedAt: row.IssuedAt,
		Inscription: certificate.Inscription{
			ChildName: row.DisplayName, ClassNumber: row.ClassNumber, Stage: model.Stage(row.Stage), ContestDate: row.Date, Rank: row.Rank,
		},
	}
}

func (s *Store) ListCertificates(ctx context.Context, parentID uuid.UUID) ([]certificate.Record, error) {
	rows, err := s.queries.ListCertificates(ctx, parentID)
	return convertRows(rows, convertCertificate), err
}

func (s *Store) GetCertificate(ctx context.Context, certificateID uuid.UUID) (certificate.Record, error) {
	row, err := s.queries.GetCertificate(ctx, &certificateID)
	if err != nil {
		return certificate.Record{}, mapNoRows(err, "certificate", certificateID)
	}
	return convertCertificate(row), nil
}
