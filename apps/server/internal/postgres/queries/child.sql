-- name: GetChild :one
SELECT * FROM children WHERE parent_id = $1 AND id = $2;

-- name: IsChildDeleted :one
SELECT EXISTS (SELECT FROM deleted_children WHERE parent_id = $1 AND id = $2);

-- name: ListChildren :many
SELECT * FROM children WHERE parent_id = $1 ORDER BY created_at, id;

-- name: ListDeletedChildIDs :many
SELECT id FROM deleted_children WHERE parent_id = $1 ORDER BY id;

-- name: UpsertChild :execrows
INSERT INTO children (id, parent_id, display_name, class_number, avatar, created_at, updated_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (id) DO UPDATE SET
    display_name = excluded.display_name,
    class_number = excluded.class_number,
    avatar = excluded.avatar,
    updated_at = excluded.updated_at
WHERE children.parent_id = excluded.parent_id;

-- name: IsChildOfAnotherParent :one
SELECT EXISTS (SELECT FROM children WHERE parent_id <> $1 AND id = $2);

-- name: DeleteChild :exec
WITH deleted AS (DELETE FROM children WHERE children.parent_id = $1 AND children.id = $2)
INSERT INTO deleted_children (parent_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING;
