-- name: CreateNonce :exec
INSERT INTO nonces (nonce_hash, expires_at) VALUES ($1, $2);

-- name: ConsumeNonce :execrows
DELETE FROM nonces WHERE nonce_hash = $1 AND expires_at > sqlc.arg(now);

-- name: UpsertUser :one
INSERT INTO users (id, apple_sub, ui_language, email, apple_client_id, encrypted_apple_token, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7)
ON CONFLICT (apple_sub) DO UPDATE SET
    email = coalesce(excluded.email, users.email),
    apple_client_id = excluded.apple_client_id,
    encrypted_apple_token = excluded.encrypted_apple_token
RETURNING *;

-- name: GetUser :one
SELECT * FROM users WHERE id = $1;

-- name: ListUserIDsByEmail :many
SELECT id FROM users WHERE lower(email) = lower(@email) AND deleted_at IS NULL;

-- name: SwapUserEmail :one
UPDATE users SET email = $2
FROM (SELECT locked.id, locked.email FROM users locked WHERE locked.id = $1 FOR NO KEY UPDATE) previous
WHERE users.id = previous.id
RETURNING previous.email;

-- name: LockUser :one
SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE;

-- name: UpdateUser :exec
UPDATE users SET role = $2, ui_language = $3, consent_version = $4, consented_at = $5 WHERE id = $1;

-- name: MarkUserDeleted :exec
UPDATE users SET deleted_at = $2, apple_sub = NULL WHERE id = $1 AND deleted_at IS NULL;

-- name: DeleteChildrenOfParent :exec
DELETE FROM children WHERE parent_id = $1;

-- name: DeleteClassesOfTeacher :exec
DELETE FROM classes WHERE teacher_id = $1;

-- name: ListDeletedUserIDs :many
SELECT id FROM users WHERE deleted_at > sqlc.arg(after)::timestamptz AND deleted_at <= sqlc.arg(until)::timestamptz;

-- name: PurgeUser :exec
DELETE FROM users WHERE id = $1 AND deleted_at IS NOT NULL;

-- name: CreateSession :exec
INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3);

-- name: RotateSession :one
UPDATE sessions SET token_hash = @next_hash, previous_token_hash = @presented_hash, expires_at = @expires_at
WHERE (token_hash = @presented_hash OR previous_token_hash = @presented_hash) AND expires_at > sqlc.arg(now)
RETURNING user_id;

-- name: DeleteSession :exec
DELETE FROM sessions WHERE token_hash = $1 OR previous_token_hash = $1;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at <= $1;

-- name: DeleteExpiredNonces :exec
DELETE FROM nonces WHERE expires_at <= $1;
