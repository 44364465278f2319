package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	maxBatchSize = 500
	batchTimeout = 8 * time.Second
)

type writeResult[Output any] struct {
	output Output
	err    error
}

type pendingWrite[Input, Output any] struct {
	input  Input
	result chan writeResult[Output]
}

// batchWriter stores all waiting rows in one statement, so that they share a commit. It has no
// timer: a batch is whatever arrived while the previous one was written.
type batchWriter[Input, Output any] struct {
	// writeRows returns one output per input, in order.
	writeRows func(ctx context.Context, inputs []Input) ([]Output, error)
	queue     chan pendingWrite[Input, Output]
}

// startBatchWriter runs a writer until ctx ends.
func startBatchWriter[Input, Output any](ctx context.Context, writeRows func(context.Context, []Input) ([]Output, error)) *batchWriter[Input, Output] {
	writer := &batchWriter[Input, Output]{writeRows: writeRows, queue: make(chan pendingWrite[Input, Output], maxBatchSize)}
	go writer.run(ctx)
	return writer
}

// write returns after the commit. If ctx ends first, the row may still be stored.
func (w *batchWriter[Input, Output]) write(ctx context.Context, input Input) (output Output, err error) {
	pending := pendingWrite[Input, Output]{input: input, result: make(chan writeResult[Output], 1)}
	select {
	case w.queue <- pending:
	case <-ctx.Done():
		return output, ctx.Err()
	}
	select {
	case result := <-pending.result:
		return result.output, result.err
	case <-ctx.Done():
		return output, ctx.Err()
	}
}

func (w *batchWriter[Input, Output]) run(ctx context.Context) {
	for {
		select {
		case <-ctx.Done():
			return
		case first := <-w.queue:
			batch := []pendingWrite[Input, Output]{first}
			for range min(len(w.queue), maxBatchSize-1) {
				batch = append(batch, <-w.queue)
			}
			w.writeBatch(ctx, batch)
		}
	}
}

func (w *batchWriter[Input, Output]) writeBatch(ctx context.Context, batch []pendingWrite[Input, Output]) {
	statementContext, cancel := context.WithTimeout(ctx, batchTimeout)
	defer cancel()
	outputs, err := w.writeRows(statementContext, convertRows(batch, func(pending pendingWrite[Input, Output]) Input { return pending.input }))
	if len(batch) > 1 && isRowError(err) {
		// Halving isolates the failing row in a few statements, and stores the others.
		w.writeBatch(ctx, batch[:len(batch)/2])
		w.writeBatch(ctx, batch[len(batch)/2:])
		return
	}
	for index, pending := range batch {
		if err != nil {
			pending.result <- writeResult[Output]{err: err}
		} else {
			pending.result <- writeResult[Output]{output: outputs[index]}
		}
	}
}

// isRowError reports whether one row can have caused err, as when its child is deleted meanwhile.
func isRowError(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (pgerrcode.IsIntegrityConstraintViolation(pgError.Code) ||
		pgerrcode.IsDataException(pgError.Code) ||
		pgerrcode.IsTransactionRollback(pgError.Code))
}
