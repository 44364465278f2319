package postgres

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"
)

// writeConcurrently queues 1 to 8 while a first batch is being written, and returns each outcome.
func writeConcurrently(t *testing.T, getError func(inputs []int) error) (outputs []int, errs []error, batchSizes []int) {
	t.Helper()
	writer := startBatchWriter(t.Context(), func(_ context.Context, inputs []int) ([]int, error) {
		time.Sleep(time.Millisecond)
		batchSizes = append(batchSizes, len(inputs))
		return convertRows(inputs, func(input int) int { return input * 10 }), getError(inputs)
	})
	outputs, errs = make([]int, 9), make([]error, 9)
	var group sync.WaitGroup
	for input := range 9 {
		group.Go(func() { outputs[input], errs[input] = writer.write(t.Context(), input) })
		synctest.Wait()
	}
	group.Wait()
	return outputs, errs, batchSizes
}

func TestBatchWriter_RowsThatWait_ShareOneStatement(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		outputs, _, batchSizes := writeConcurrently(t, func([]int) error { return nil })

		assert.Equal(t, []int{1, 8}, batchSizes)
		assert.Equal(t, []int{0, 10, 20, 30, 40, 50, 60, 70, 80}, outputs)
	})
}

func TestBatchWriter_OneFailingRow_FailsNoOther(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		rowError := &pgconn.PgError{Code: pgerrcode.ForeignKeyViolation}

		outputs, errs, _ := writeConcurrently(t, func(inputs []int) error {
			if slices.Contains(inputs, 3) {
				return rowError
			}
			return nil
		})

		assert.Equal(t, []int{0, 10, 20, 0, 40, 50, 60, 70, 80}, outputs)
		assert.Equal(t, []error{3: rowError, 8: nil}, errs)
	})
}

func TestBatchWriter_ConnectionFailure_FailsTheBatchWithoutSplittingIt(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connectionError := errors.New("connection lost")

		_, errs, batchSizes := writeConcurrently(t, func([]int) error { return connectionError })

		assert.Equal(t, []int{1, 8}, batchSizes)
		assert.Equal(t, slices.Repeat([]error{connectionError}, 9), errs)
	})
}
