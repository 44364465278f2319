package progress

import (
	"fmt"
	"time"

	"sankalp.org/server/internal/apperror"
)

// An entry is stamped before it commits, so each pull repeats the entries of this last interval.
const entryOverlap = time.Minute

// cursor marks how much of a family's history a phone has. Contest entries are tracked by time,
// so that storing one needs no lock on the family's revision.
type cursor struct {
	revision     int64
	entriesAfter time.Time
}

func (c cursor) String() string {
	return fmt.Sprintf("%d.%d", c.revision, c.entriesAfter.Unix())
}

func parseCursor(text *string) (cursor, error) {
	if text == nil || *text == "" {
		return cursor{}, nil
	}
	var revision int64
	var entriesAfterUnix uint32
	_, err := fmt.Sscanf(*text, "%d.%d", &revision, &entriesAfterUnix)
	parsed := cursor{revision: revision, entriesAfter: time.Unix(int64(entriesAfterUnix), 0)}
	if err != nil || parsed.String() != *text {
		return cursor{}, apperror.Invalid("since is not a cursor that this server issued")
	}
	return parsed, nil
}
