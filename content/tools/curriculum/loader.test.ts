import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildLesson,
  buildQuestion,
  createContentFixture,
  LESSON_FILE,
  SLUG,
} from '../testing/contentFixture';
import { loadLesson } from './loader';

function listIssues(context, overrides, stage = 'bal') {
  const fixture = createContentFixture(context);
  fixture.writeLesson(overrides, `lessons/${stage}/${SLUG}/lesson.yaml`);
  const issues = [];
  loadLesson(fixture.contentDirectory, stage, SLUG, issues);
  return issues.map(({ field, message }) => `${field}: ${message}`);
}

test('every defect of a lesson is reported with its field', (context) => {
  const questions = buildLesson().questions.with(2, buildQuestion({ correctIndex: 2 }));

  assert.deepEqual(listIssues(context, { title: { hi: ' ' }, questions }), [
    'title.hi: must not be empty',
    'title.en: is required',
    'questions[2].correctIndex: must be less than the number of options',
  ]);
});

test('an unknown field is an error', (context) => {
  assert.match(listIssues(context, { homework: 'x' })[0], /Unrecognized key: "homework"/);
});

test('Tarun requires a context and a reflection', (context) => {
  assert.deepEqual(listIssues(context, {}, 'tarun'), [
    'verse.context: is required',
    'reflection: is required',
  ]);
});

test('Bal refuses a reflection', (context) => {
  assert.deepEqual(listIssues(context, { reflection: { hi: 'क्यों?', en: 'Why?' } }), [
    'reflection: is allowed only in kishor and tarun',
  ]);
});

test('Shishu requires a picture for each option', (context) => {
  const issues = listIssues(context, { questions: buildLesson().questions.slice(1) }, 'shishu');

  assert.equal(issues.length, 6);
  assert.equal(issues[0], 'questions[0].options[0].picture: is required');
});

test('a file that is not UTF-8 is refused with the cause', (context) => {
  const fixture = createContentFixture(context);
  fixture.writeFile(LESSON_FILE, Buffer.from('\ufefftopicId: 1', 'utf16le'));
  const issues = [];

  loadLesson(fixture.contentDirectory, 'bal', SLUG, issues);

  assert.match(issues[0].message, /not valid for encoding utf-8/);
});
