-- One row per unit that is published atomically: a lesson, a question bank, the topics, the cards.
CREATE TABLE content_documents (
    kind text NOT NULL,
    key text NOT NULL,
    version integer NOT NULL,
    revision bigint NOT NULL UNIQUE,
    body jsonb NOT NULL,
    PRIMARY KEY (kind, key)
);

CREATE TABLE lesson_progress (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    lesson_id uuid NOT NULL,
    step_reached integer NOT NULL,
    completed_at timestamptz,
    quiz_score integer NOT NULL,
    say_it_best integer NOT NULL,
    verse_reviewed_on date,
    updated_at timestamptz NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (child_id, lesson_id)
);

CREATE TABLE home_tasks (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    lesson_id uuid NOT NULL,
    created_at date NOT NULL,
    id uuid NOT NULL,
    confirmed_at timestamptz,
    confirmed_by uuid,
    revision bigint NOT NULL,
    PRIMARY KEY (child_id, lesson_id, created_at)
);
CREATE INDEX ON home_tasks (child_id, revision);

CREATE TABLE lamp_dates (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    date date NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (child_id, date)
);
CREATE INDEX ON lamp_dates (child_id, revision);

CREATE TABLE child_cards (
    child_id uuid NOT NULL REFERENCES children ON DELETE CASCADE,
    card_id text NOT NULL,
    earned_at timestamptz NOT NULL,
    is_revealed boolean NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (child_id, card_id)
);
