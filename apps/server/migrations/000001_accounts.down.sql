DROP TABLE deleted_children, children, sessions, nonces, users;
