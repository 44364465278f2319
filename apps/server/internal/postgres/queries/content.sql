-- name: GetContentRevision :one
SELECT coalesce(max(revision), 0)::bigint FROM content_documents;

-- name: ListContentDocuments :many
SELECT * FROM content_documents ORDER BY kind, key;

-- name: LockContentDocuments :exec
LOCK TABLE content_documents IN EXCLUSIVE MODE;

-- name: UpsertContentDocument :execrows
INSERT INTO content_documents AS stored (kind, key, version, revision, body)
VALUES ($1, $2, 1, (SELECT coalesce(max(revision), 0) + 1 FROM content_documents), $3)
ON CONFLICT (kind, key) DO UPDATE
SET version = stored.version + 1, revision = excluded.revision, body = excluded.body
WHERE stored.body <> excluded.body;

-- name: GetContentVersion :one
SELECT version FROM content_documents WHERE kind = $1 AND key = $2;
