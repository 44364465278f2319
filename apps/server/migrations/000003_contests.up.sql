CREATE TABLE classes (
    id uuid PRIMARY KEY,
    teacher_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    class_number integer NOT NULL CHECK (class_number BETWEEN 1 AND 12),
    code text NOT NULL CONSTRAINT classes_code_key UNIQUE,
    created_at timestamptz NOT NULL
);
CREATE INDEX ON classes (teacher_id);

CREATE TABLE class_members (
    class_id uuid NOT NULL REFERENCES classes ON DELETE CASCADE,
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    joined_at timestamptz NOT NULL,
    PRIMARY KEY (class_id, child_id)
);
CREATE INDEX ON class_members (child_id);

CREATE TABLE failed_joins (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    failed_at timestamptz NOT NULL
);
CREATE INDEX ON failed_joins (user_id, failed_at);

CREATE TABLE contests (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('daily', 'weekly', 'monthly', 'yearly')),
    -- A contest outlives its class, because its entries are worth points.
    class_id uuid REFERENCES classes ON DELETE SET NULL,
    stage text NOT NULL,
    date date NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    -- Set for a weekly contest.
    topic_ids integer[],
    question_ids uuid[] NOT NULL,
    questions jsonb NOT NULL,
    closed_at timestamptz,
    is_summary_due boolean NOT NULL DEFAULT false,
    UNIQUE (class_id, date)
);
CREATE INDEX ON contests (kind, stage, date);
CREATE INDEX ON contests (ends_at) WHERE kind <> 'daily' AND (closed_at IS NULL OR is_summary_due);

CREATE TABLE registrations (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    round_id uuid NOT NULL,
    PRIMARY KEY (child_id, round_id)
);

-- round_id is shared by the contests of one kind and date in all stages, so that a change of class
-- gives no second attempt. A weekly contest is its own round.
CREATE TABLE attempts (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    round_id uuid NOT NULL,
    contest_id uuid NOT NULL,
    started_at timestamptz NOT NULL,
    PRIMARY KEY (child_id, round_id)
);

CREATE TABLE entries (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    round_id uuid NOT NULL,
    contest_id uuid NOT NULL REFERENCES contests,
    class_number integer NOT NULL,
    answers integer[] NOT NULL,
    score integer NOT NULL,
    duration_ms integer NOT NULL,
    submitted_at timestamptz NOT NULL,
    -- Set for a yearly entry, which is also the record of its certificate.
    certificate_id uuid,
    PRIMARY KEY (child_id, round_id)
);
CREATE INDEX ON entries (contest_id, score DESC, duration_ms);
CREATE UNIQUE INDEX ON entries (certificate_id) WHERE certificate_id IS NOT NULL;

-- Written once, at close. Equal results share a row and a rank.
CREATE TABLE final_ranks (
    contest_id uuid NOT NULL,
    score integer NOT NULL,
    duration_ms integer NOT NULL,
    rank integer NOT NULL,
    PRIMARY KEY (contest_id, score, duration_ms)
);

CREATE VIEW certificates AS
SELECT e.certificate_id AS id, c.parent_id, e.child_id, e.contest_id, c.display_name, e.class_number,
    t.stage, t.date, e.submitted_at AS issued_at, r.rank
FROM entries e
LEFT JOIN final_ranks r USING (contest_id, score, duration_ms)
JOIN children c ON c.id = e.child_id
JOIN contests t ON t.id = e.contest_id
WHERE e.certificate_id IS NOT NULL;
