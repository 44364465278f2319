-- name: ListCertificates :many
SELECT e.certificate_id, e.child_id, e.contest_id, c.display_name, e.class_number, t.stage, t.date, e.submitted_at, r.rank
FROM entries e
LEFT JOIN final_ranks r USING (contest_id, score, duration_ms)
JOIN children c ON c.id = e.child_id
JOIN contests t ON t.id = e.contest_id
WHERE c.parent_id = $1 AND e.certificate_id IS NOT NULL ORDER BY e.submitted_at DESC;

-- name: GetCertificateParentID :one
SELECT c.parent_id FROM entries e JOIN children c ON c.id = e.child_id WHERE e.certificate_id = $1;
