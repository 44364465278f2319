// Package postgres implements the stores of the domain packages with sqlc on pgx.
package postgres

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"

	"sankalp.org/server/internal/apperror"
	"sankalp.org/server/internal/contest"
	"sankalp.org/server/internal/postgres/db"
)

const connectTimeout = 5 * time.Second

// Store implements every Store interface on one connection pool.
type Store struct {
	pool    *pgxpool.Pool
	queries *db.Queries

	attemptWriter *batchWriter[contest.Attempt, bool]
	entryWriter   *batchWriter[contest.Submission, *contest.Entry]
	stopWriters   context.CancelFunc
}

// Open connects to the database at databaseURL, with at most poolSize connections.
func Open(ctx context.Context, databaseURL string, poolSize int32) (*Store, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.MaxConns = poolSize
	config.ConnConfig.ConnectTimeout = connectTimeout
	config.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		codec := &pgtype.TimestamptzCodec{ScanLocation: time.UTC}
		connection.TypeMap().RegisterType(&pgtype.Type{Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: codec})
		// Otherwise pgx formats each uuid.UUID as text, and parses it again to send it in binary.
		pgxuuid.Register(connection.TypeMap())
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	writerContext, stopWriters := context.WithCancel(context.WithoutCancel(ctx))
	store := &Store{pool: pool, queries: db.New(pool), stopWriters: stopWriters}
	store.attemptWriter = startBatchWriter(writerContext, store.insertAttempts)
	store.entryWriter = startBatchWriter(writerContext, store.insertEntries)
	return store, nil
}

// Close waits for the running queries, and closes the connections.
func (s *Store) Close() {
	s.stopWriters()
	s.pool.Close()
}

// Ping fails if the database is unreachable.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.Ping(ctx)
}

func (s *Store) runInTransaction(ctx context.Context, work func(queries *db.Queries) error) error {
	return pgx.BeginFunc(ctx, s.pool, func(transaction pgx.Tx) error {
		return work(s.queries.WithTx(transaction))
	})
}

// mapNoRows converts the error of a query that found no row to apperror.NotFound.
func mapNoRows(err error, resource string, id any) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return apperror.NotFound(resource, id)
	}
	return err
}

// convertRows never returns nil, which would be encoded as null instead of an empty array.
func convertRows[Row, Record any](rows []Row, convert func(Row) Record) []Record {
	records := make([]Record, len(rows))
	for index, row := range rows {
		records[index] = convert(row)
	}
	return records
}
