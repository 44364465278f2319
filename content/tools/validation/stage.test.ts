import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { formatIssue } from '../issues';
import { createContentFixture, LESSON_DIRECTORY, LESSON_FILE } from '../testing/contentFixture';
import { checkBudgets, measureContentSize } from './budgets';
import { validateStage } from './stage';

async function createGeneratedFixture(context) {
  const fixture = createContentFixture(context);
  await fixture.runAudioGenerator();
  const listErrors = async (pattern) =>
    (await validateStage(fixture.contentDirectory, 'bal'))
      .map((issue) => formatIssue(issue).replace(`${LESSON_DIRECTORY}/`, ''))
      .filter((line) => pattern.test(line));
  return { ...fixture, listErrors };
}

test('freshly generated audio is valid', async (context) => {
  const { listErrors } = await createGeneratedFixture(context);

  assert.deepEqual(await listErrors(/mp3|vtt/), []);
});

test('audio of an earlier text is stale', async (context) => {
  const { listErrors, writeLesson } = await createGeneratedFixture(context);
  writeLesson({ story: { hi: 'आशा आई।\n\nमटका टूटा।', en: 'Asha ran.' } });

  assert.deepEqual(await listErrors(/mp3/), [
    'story.en.mp3: is stale; run "npm run audio -w content"',
  ]);
});

test('generated timing beside a recording is reported', async (context) => {
  const { listErrors, writeFile } = await createGeneratedFixture(context);
  writeFile(`${LESSON_DIRECTORY}/verse.mp3`, 'recording');

  assert.match(
    (await listErrors(/^verse/)).join(),
    /^verse.vtt: was generated for a file that a recording replaced/,
  );
});

test("an editor's timing must spell the text", async (context) => {
  const { listErrors, writeFile } = await createGeneratedFixture(context);
  const header = 'WEBVTT\n\n00:00.000 --> 00:02.000\n';
  writeFile(`${LESSON_DIRECTORY}/verse.vtt`, `${header}सत्यं वद धर्मं चर\n`);
  writeFile(`${LESSON_DIRECTORY}/story.en.vtt`, `${header}Asha came.\n`);

  assert.deepEqual(await listErrors(/vtt/), [
    'story.en.vtt: cues differ from the text of story.en',
  ]);
});

test('a recording with a misspelt name is reported', async (context) => {
  const { listErrors, writeFile } = await createGeneratedFixture(context);
  writeFile(`${LESSON_DIRECTORY}/story-hi.mp3`, 'recording');

  assert.deepEqual(await listErrors(/mp3/), ['story-hi.mp3: is not used by any text']);
});

test('a recorded video needs captions and the other language', async (context) => {
  const { listErrors, writeFile } = await createGeneratedFixture(context);
  writeFile(`${LESSON_DIRECTORY}/video.hi.mp4`, 'recording');

  assert.deepEqual(await listErrors(/mp4/), [
    'video.hi.mp4: needs captions in video.hi.vtt',
    'video.en.mp4: needs a recording, as in the other language',
  ]);
});

test('a picture must be a 4:3 WebP image', async (context) => {
  const { listErrors, writeFile } = await createGeneratedFixture(context);
  const image = sharp({ create: { width: 4, height: 3, channels: 3, background: 'white' } });
  writeFile(`${LESSON_DIRECTORY}/picture.webp`, await image.png().toBuffer());

  assert.deepEqual(await listErrors(/webp/), [
    'picture.webp: expected a 4:3 webp image, got a 4x3 png image',
  ]);
});

test('a character that the font lacks is reported', async (context) => {
  const { listErrors, writeLesson } = await createGeneratedFixture(context);
  writeLesson({ homeTask: { hi: 'दीया जलाओ।', en: 'Light a 🪔' } });

  assert.deepEqual(await listErrors(/glyph/), [
    'lesson.yaml: homeTask.en: Mukta has no glyph for "🪔" (U+1FA94)',
  ]);
});

test('English in a Hindi field is reported', async (context) => {
  const { listErrors, writeLesson } = await createGeneratedFixture(context);
  writeLesson({ homeTask: { hi: 'Light a lamp.', en: 'Light a lamp.' } });

  assert.deepEqual(await listErrors(/homeTask/), [
    'lesson.yaml: homeTask.hi: must be written in Devanagari',
  ]);
});

test('a story outside its word range is reported', async (context) => {
  const { listErrors } = await createGeneratedFixture(context);

  assert.deepEqual(await listErrors(/story\.hi:/), [
    'lesson.yaml: story.hi: expected 110 to 160 words, got 4',
  ]);
});

test('a topic with too few lessons is reported', async (context) => {
  const { listErrors } = await createGeneratedFixture(context);

  assert.deepEqual(await listErrors(/topicId 1/), [
    'lessons/bal: expected 3 valid lessons with topicId 1, got 1',
  ]);
});

test('videos count towards the total size but not the mean lesson size', (context) => {
  const { contentDirectory, writeFile } = createContentFixture(context);
  writeFile(LESSON_FILE, 'x'.repeat(10));
  writeFile(`${LESSON_DIRECTORY}/video.hi.mp4`, 'x'.repeat(90));

  assert.deepEqual(measureContentSize(contentDirectory), { meanLessonBytes: 10, totalBytes: 100 });
});

test('each budget is reported once it is exceeded', () => {
  assert.equal(checkBudgets({ meanLessonBytes: 700_000, totalBytes: 90_000_000 }).length, 0);
  assert.equal(checkBudgets({ meanLessonBytes: 700_001, totalBytes: 90_000_001 }).length, 2);
});
