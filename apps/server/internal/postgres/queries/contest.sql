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
SELECT id FROM contests WHERE kind <> 'daily' AND (closed_at IS NULL OR is_summary_due) AND ends_at <= $1;

-- name: UpdateContestEnd :exec
UPDATE contests SET ends_at = $2 WHERE id = $1 AND closed_at IS NULL;

-- name: DeleteContest :exec
DELETE FROM contests WHERE id = $1;

-- name: MarkContestClosed :execrows
UPDATE contests SET closed_at = $2, is_summary_due = (class_id IS NOT NULL) WHERE id = $1 AND closed_at IS NULL;

-- name: InsertFinalRanks :exec
INSERT INTO final_ranks (contest_id, score, duration_ms, rank)
SELECT DISTINCT contest_id, score, duration_ms, rank() OVER (ORDER BY score DESC, duration_ms)
FROM entries WHERE entries.contest_id = $1;

-- name: ClearSummaryDue :execrows
UPDATE contests SET is_summary_due = false WHERE id = $1 AND is_summary_due;

-- name: InsertRegistration :exec
INSERT INTO registrations (child_id, round_id) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: ListRegisteredRoundIDs :many
SELECT round_id FROM registrations WHERE child_id = $1;

-- name: UpsertAttempt :one
INSERT INTO attempts (child_id, round_id, contest_id, started_at) VALUES ($1, $2, $3, $4)
ON CONFLICT (child_id, round_id) DO UPDATE SET started_at = attempts.started_at
RETURNING contest_id, started_at;

-- name: InsertEntries :many
INSERT INTO entries (
    child_id, round_id, contest_id, class_number, answers, score, duration_ms, submitted_at, certificate_id
)
SELECT s.child_id, s.round_id, s.contest_id, c.class_number, s.answers, s.score,
    greatest(s.min_duration_ms, least(s.duration_ms, extract(epoch FROM s.submitted_at - a.started_at) * 1000)),
    s.submitted_at, s.certificate_id
FROM json_to_recordset(@submissions::json) AS s (
    parent_id uuid, child_id uuid, round_id uuid, contest_id uuid, answers integer[], score integer,
    duration_ms integer, min_duration_ms integer, submitted_at timestamptz, certificate_id uuid,
    needs_attempt boolean
)
JOIN children c ON c.id = s.child_id AND c.parent_id = s.parent_id
LEFT JOIN attempts a ON a.child_id = s.child_id AND a.round_id = s.round_id AND a.contest_id = s.contest_id
WHERE a.child_id IS NOT NULL OR NOT s.needs_attempt
ON CONFLICT DO NOTHING
RETURNING child_id, round_id, duration_ms;

-- name: GetEntry :one
SELECT e.contest_id, e.answers, e.score, e.duration_ms, e.submitted_at, r.rank
FROM entries e LEFT JOIN final_ranks r USING (contest_id, score, duration_ms)
WHERE e.child_id = $1 AND e.round_id = $2;

-- name: CountEntries :one
SELECT count(*)::integer FROM entries WHERE contest_id = $1;

-- name: ListTopEntries :many
SELECT e.child_id, c.avatar, e.class_number, e.answers, e.score, e.duration_ms
FROM (
    SELECT child_id, class_number, answers, score, duration_ms FROM entries
    WHERE contest_id = $1 ORDER BY score DESC, duration_ms, child_id LIMIT sqlc.arg(row_count)::integer
) e JOIN children c ON c.id = e.child_id
ORDER BY e.score DESC, e.duration_ms, e.child_id;
