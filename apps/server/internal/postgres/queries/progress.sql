-- name: GetSyncRevision :one
SELECT sync_revision FROM users WHERE id = $1;

-- name: IncrementSyncRevision :one
UPDATE users SET sync_revision = sync_revision + 1 WHERE id = $1 RETURNING sync_revision;

-- name: GetLessonProgress :one
SELECT * FROM lesson_progress WHERE child_id = $1 AND lesson_id = $2;

-- name: UpsertLessonProgress :exec
INSERT INTO lesson_progress (
    child_id, lesson_id, step_reached, completed_at, quiz_score, say_it_best, verse_reviewed_on, updated_at, revision
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
ON CONFLICT (child_id, lesson_id) DO UPDATE SET
    step_reached = $3, completed_at = $4, quiz_score = $5, say_it_best = $6, verse_reviewed_on = $7,
    updated_at = $8, revision = $9;

-- name: ListLessonProgress :many
SELECT p.* FROM lesson_progress p JOIN children c ON c.id = p.child_id
WHERE c.parent_id = $1 AND p.revision > $2;

-- name: GetHomeTask :one
SELECT * FROM home_tasks WHERE child_id = $1 AND lesson_id = $2 AND created_at = $3;

-- name: UpsertHomeTask :exec
INSERT INTO home_tasks (child_id, lesson_id, created_at, id, confirmed_at, confirmed_by, revision)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (child_id, lesson_id, created_at) DO UPDATE SET confirmed_at = $5, confirmed_by = $6, revision = $7;

-- name: ListHomeTasks :many
SELECT t.* FROM home_tasks t JOIN children c ON c.id = t.child_id
WHERE c.parent_id = $1 AND t.revision > $2;

-- name: InsertLampDate :exec
INSERT INTO lamp_dates (child_id, date, revision) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: ListLampDates :many
SELECT l.* FROM lamp_dates l JOIN children c ON c.id = l.child_id
WHERE c.parent_id = $1 AND l.revision > $2;

-- name: GetChildCard :one
SELECT * FROM child_cards WHERE child_id = $1 AND card_id = $2;

-- name: UpsertChildCard :exec
INSERT INTO child_cards (child_id, card_id, earned_at, is_revealed, revision) VALUES ($1, $2, $3, $4, $5)
ON CONFLICT (child_id, card_id) DO UPDATE SET earned_at = $3, is_revealed = $4, revision = $5;

-- name: ListChildCards :many
SELECT k.* FROM child_cards k JOIN children c ON c.id = k.child_id
WHERE c.parent_id = $1 AND k.revision > $2;

-- name: ListFamilyEntries :many
SELECT e.contest_id, e.child_id, t.kind, t.date, e.score, cardinality(e.answers)::integer AS question_count,
    e.duration_ms, e.submitted_at
FROM entries e JOIN children c ON c.id = e.child_id JOIN contests t ON t.id = e.contest_id
WHERE c.parent_id = $1 AND e.submitted_at > $2;
