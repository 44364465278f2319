-- name: InsertClass :exec
INSERT INTO classes (id, teacher_id, name, class_number, code, created_at) VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (id) DO NOTHING;

-- name: UpdateClassName :exec
UPDATE classes SET name = $2 WHERE id = $1;

-- name: UpdateClassCode :exec
UPDATE classes SET code = $2 WHERE id = $1;

-- name: GetClass :one
SELECT sqlc.embed(c), (SELECT count(*) FROM class_members WHERE class_id = c.id)::integer AS member_count
FROM classes c WHERE c.id = $1;

-- name: GetClassIDByCode :one
SELECT id FROM classes WHERE code = $1;

-- name: ListClasses :many
SELECT sqlc.embed(c), (SELECT count(*) FROM class_members WHERE class_id = c.id)::integer AS member_count
FROM classes c WHERE c.teacher_id = $1 ORDER BY c.created_at, c.id;

-- name: DeleteClass :exec
DELETE FROM classes WHERE id = $1;

-- name: InsertClassMember :exec
INSERT INTO class_members (class_id, child_id, joined_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: DeleteClassMember :exec
DELETE FROM class_members WHERE class_id = $1 AND child_id = $2;

-- name: ListClassMembers :many
SELECT c.id, c.display_name, c.avatar, m.joined_at
FROM class_members m JOIN children c ON c.id = m.child_id
WHERE m.class_id = $1 ORDER BY lower(c.display_name) COLLATE "C", c.id;

-- name: ListJoinedClasses :many
SELECT c.id, c.name, c.class_number FROM class_members m JOIN classes c ON c.id = m.class_id
WHERE m.child_id = $1 ORDER BY m.joined_at, c.id;

-- name: InsertFailedJoin :exec
INSERT INTO failed_joins (user_id, failed_at) VALUES ($1, $2);

-- name: DeleteFailedJoinsUntil :exec
DELETE FROM failed_joins WHERE user_id = $1 AND failed_at <= $2;

-- name: CountFailedJoins :one
SELECT count(*)::integer FROM failed_joins WHERE user_id = $1 AND failed_at > $2;
