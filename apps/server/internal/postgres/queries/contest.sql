-- name: InsertContest :exec
INSERT INTO contests (id, kind, class_id, stage, date, starts_at, ends_at, topic_ids, question_ids, questions)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING;

-- name: GetContest :one
SELECT * FROM contests WHERE id = $1;

-- name: ListStageContests :many
SELECT id, kind, class_id, stage, date, starts_at, ends_at, topic_ids, question_ids, closed_at FROM contests
WHERE kind = $1 AND stage = $2 AND date >= sqlc.arg(from_date) ORDER BY starts_at, id;

-- name: ListClassContests :many
SELECT id, kind, class_id, stage, date, starts_at, ends_at, topic_ids, question_ids, closed_at FROM contests
WHERE class_id = $1 ORDER BY starts_at, id;

-- name: ListDueContestIDs :many
SELECT id FROM contests WHERE kind <> 'daily' AND closed_at IS NULL AND ends_at < $1;

-- name: ListSummaryDueContestIDs :many
-- The condition on kind matches the partial index on ends_at.
SELECT id FROM contests WHERE kind <> 'daily' AND is_summary_due;

-- name: UpdateContestQuestions :exec
UPDATE contests SET question_ids = $2, questions = $3 WHERE id = $1;

-- name: ExtendContest :exec
UPDATE contests SET ends_at = $2 WHERE id = $1 AND closed_at IS NULL AND ends_at < $2;

-- name: DeleteContest :exec
DELETE FROM contests WHERE id = $1;

-- name: LockContest :exec
-- Unlike the lock of an UPDATE, this one conflicts with the FOR KEY SHARE of InsertEntries.
SELECT FROM contests WHERE id = $1 FOR UPDATE;

-- name: MarkContestClosed :execrows
UPDATE contests SET closed_at = $2, is_summary_due = (class_id IS NOT NULL) WHERE id = $1 AND closed_at IS NULL;

-- name: InsertFinalRanks :execrows
INSERT INTO final_ranks (contest_id, score, duration_ms, rank)
SELECT DISTINCT contest_id, score, duration_ms, rank() OVER (ORDER BY score DESC, duration_ms)
FROM entries WHERE entries.contest_id = $1;

-- name: ClearSummaryDue :execrows
UPDATE contests SET is_summary_due = false WHERE id = $1 AND is_summary_due;

-- name: InsertRegistration :exec
INSERT INTO registrations (child_id, round_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: ListRegisteredRoundIDs :many
SELECT round_id FROM registrations WHERE child_id = $1;

-- name: InsertAttempts :many
-- Returns the indexes of the attempts that were stored. See InsertEntries.
WITH batch AS (
    SELECT generate_subscripts(@child_ids::uuid[], 1) - 1 AS batch_index,
        unnest(@child_ids::uuid[]) AS child_id,
        unnest(@round_ids::uuid[]) AS round_id,
        unnest(@contest_ids::uuid[]) AS contest_id,
        unnest(@start_times::timestamptz[]) AS started_at
), accepted AS (
    SELECT DISTINCT ON (child_id, round_id) * FROM batch ORDER BY child_id, round_id, batch_index
), inserted AS (
    INSERT INTO attempts (child_id, round_id, contest_id, started_at)
    SELECT child_id, round_id, contest_id, started_at FROM accepted
    ON CONFLICT (child_id, round_id) DO NOTHING
    RETURNING child_id, round_id
)
SELECT batch_index::integer FROM accepted
WHERE ((child_id, round_id) IN (SELECT inserted.child_id, inserted.round_id FROM inserted)) IS TRUE;

-- name: GetAttempt :one
SELECT * FROM attempts WHERE child_id = $1 AND round_id = $2;

-- name: InsertEntries :many
-- Each array has one element per submission, and `answers` holds array literals. The result names
-- the submissions that were stored. Sorting by key keeps concurrent batches from deadlocking.
WITH submissions AS (
    SELECT unnest(@batch_indexes::integer[]) AS batch_index,
        unnest(@child_ids::uuid[]) AS child_id,
        unnest(@parent_ids::uuid[]) AS parent_id,
        unnest(@round_ids::uuid[]) AS round_id,
        unnest(@contest_ids::uuid[]) AS contest_id,
        unnest(@answers::text[]) AS answers,
        unnest(@scores::integer[]) AS score,
        unnest(@durations_ms::integer[]) AS duration_ms,
        unnest(@min_durations_ms::integer[]) AS min_duration_ms,
        unnest(@submission_times::timestamptz[]) AS submitted_at
), unclosed_contests AS (
    SELECT id, kind FROM contests WHERE id = ANY(@contest_ids::uuid[]) AND closed_at IS NULL FOR KEY SHARE
), accepted AS (
    SELECT DISTINCT ON (s.child_id, s.round_id)
        s.batch_index, s.child_id, s.round_id, s.contest_id, c.class_number, s.answers, s.score, s.submitted_at, t.kind,
        greatest(s.min_duration_ms, least(s.duration_ms, extract(epoch FROM s.submitted_at - a.started_at) * 1000)) AS duration_ms
    FROM submissions s
    JOIN unclosed_contests t ON t.id = s.contest_id
    JOIN children c ON c.id = s.child_id AND c.parent_id = s.parent_id
    LEFT JOIN attempts a ON a.child_id = s.child_id AND a.round_id = s.round_id
    WHERE t.kind = 'daily' OR a.contest_id = s.contest_id
    ORDER BY s.child_id, s.round_id, s.batch_index
), inserted AS (
    INSERT INTO entries (child_id, round_id, contest_id, class_number, answers, score, duration_ms, submitted_at, certificate_id)
    SELECT child_id, round_id, contest_id, class_number, answers::integer[], score, duration_ms, submitted_at,
        CASE WHEN kind = 'yearly' THEN gen_random_uuid() END
    FROM accepted
    ON CONFLICT (child_id, round_id) DO NOTHING
    RETURNING child_id, round_id
)
-- IS TRUE makes the planner hash the subquery. It would run a join as a quadratic nested loop.
SELECT batch_index::integer AS batch_index, duration_ms::integer AS duration_ms FROM accepted
WHERE ((child_id, round_id) IN (SELECT inserted.child_id, inserted.round_id FROM inserted)) IS TRUE;

-- name: GetEntry :one
SELECT e.contest_id, e.answers, e.score, e.duration_ms, e.submitted_at, r.rank
FROM entries e
LEFT JOIN final_ranks r USING (contest_id, score, duration_ms)
JOIN children c ON c.id = e.child_id
WHERE c.parent_id = $1 AND e.child_id = $2 AND e.round_id = $3;

-- name: CountEntries :one
SELECT count(*)::integer FROM entries WHERE contest_id = $1;

-- name: CountMemberEntries :many
SELECT t.id, count(*)::integer AS entry_count
FROM contests t
JOIN entries e ON e.contest_id = t.id
JOIN class_members m ON m.class_id = t.class_id AND m.child_id = e.child_id
WHERE t.class_id = $1 GROUP BY t.id;

-- name: ListTopEntrants :many
SELECT e.child_id, c.avatar, e.class_number, e.answers, e.score, e.duration_ms, r.rank
FROM (
    SELECT contest_id, child_id, class_number, answers, score, duration_ms FROM entries
    WHERE entries.contest_id = $1 ORDER BY score DESC, duration_ms, child_id LIMIT sqlc.arg(max_count)::integer
) e
LEFT JOIN final_ranks r USING (contest_id, score, duration_ms)
JOIN children c ON c.id = e.child_id
ORDER BY e.score DESC, e.duration_ms, e.child_id;
