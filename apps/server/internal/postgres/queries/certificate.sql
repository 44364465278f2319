-- name: ListCertificates :many
SELECT * FROM certificates WHERE parent_id = $1 ORDER BY issued_at DESC, id;

-- name: GetCertificate :one
SELECT * FROM certificates WHERE id = $1;
