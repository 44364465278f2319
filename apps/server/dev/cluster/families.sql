-- Adds the families numbered from {{.First}} to {{.Last}}. Each has one child in Class 5 with two
-- finished lessons, a card, a class of 40 and an entry in that class's last weekly contest.
-- An id is the MD5 of a name and a number, which families.go computes too.

-- The rows are consistent by construction, and checking their foreign keys would double the time.
SET LOCAL session_replication_role = replica;

CREATE TEMPORARY TABLE families ON COMMIT DROP AS
SELECT n, md5('parent' || n)::uuid AS parent_id, md5('child' || n)::uuid AS child_id, n / {{.ClassSize}} AS class_index
FROM generate_series({{.First}}, {{.Last}}) n ORDER BY child_id;

CREATE TEMPORARY TABLE new_classes ON COMMIT DROP AS
SELECT DISTINCT class_index, md5('teacher' || class_index)::uuid AS teacher_id, md5('class' || class_index)::uuid AS class_id,
    md5('weekly' || class_index)::uuid AS contest_id
FROM families;

INSERT INTO users (id, apple_sub, role, ui_language, apple_client_id, sync_revision, created_at)
SELECT parent_id, 'parent' || n, 'parent', 'en', '', 1, now() FROM families
UNION ALL SELECT teacher_id, 'teacher' || class_index, 'teacher', 'en', '', 0, now() FROM new_classes;

INSERT INTO sessions (token_hash, user_id, expires_at)
SELECT sha256(convert_to('refresh' || n, 'UTF8')), parent_id, now() + interval '30 days' FROM families;

INSERT INTO children (id, parent_id, display_name, class_number, avatar, created_at, updated_at)
SELECT child_id, parent_id, 'Child ' || n, 5, 'avatar-0' || n % 9 + 1, now(), now() FROM families;

INSERT INTO lesson_progress (child_id, lesson_id, step_reached, completed_at, quiz_score, say_it_best, updated_at, revision)
SELECT child_id, md5('lesson' || age)::uuid, 5, now(), 75, 80, now(), 1 FROM families, generate_series(1, 2) age;

INSERT INTO home_tasks (child_id, lesson_id, created_at, id, revision)
SELECT child_id, md5('lesson' || age)::uuid, current_date - age, gen_random_uuid(), 1 FROM families, generate_series(1, 2) age;

INSERT INTO lamp_dates (child_id, date, revision)
SELECT child_id, current_date - age, 1 FROM families, generate_series(1, 2) age;

INSERT INTO child_cards (child_id, card_id, earned_at, is_revealed, revision)
SELECT child_id, 'level-1', now(), true, 1 FROM families;

INSERT INTO classes (id, teacher_id, name, class_number, code, created_at)
SELECT class_id, teacher_id, 'Class 5', 5, lpad(class_index::text, 6, '0'), now() FROM new_classes;

INSERT INTO class_members (class_id, child_id, joined_at)
SELECT class_id, child_id, now() FROM families JOIN new_classes USING (class_index);

-- Every weekly contest takes the first ten questions of a monthly one.
INSERT INTO contests (id, kind, class_id, stage, date, starts_at, ends_at, topic_ids, question_ids, questions, closed_at)
SELECT contest_id, 'weekly', class_id, 'bal', current_date - 7, current_date - 7, current_date - 6, '{1}', question_ids, questions, now()
FROM new_classes, (
    SELECT question_ids[1:10], jsonb_path_query_array(questions, '$[0 to 9]') AS questions
    FROM contests WHERE kind = 'monthly' AND stage = 'bal' LIMIT 1
) monthly;

INSERT INTO entries (child_id, round_id, contest_id, class_number, answers, score, duration_ms, submitted_at)
SELECT child_id, contest_id, contest_id, 5, array_fill(0, '{10}'), n % 11, 60000 + n % 997, current_date - 7
FROM families JOIN new_classes USING (class_index);
