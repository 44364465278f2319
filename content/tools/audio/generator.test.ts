import assert from 'node:assert/strict';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import {
  buildQuestion,
  createContentFixture,
  LESSON_DIRECTORY,
  LESSON_FILE,
} from '../testing/contentFixture';

const SHISHU_DIRECTORY = 'lessons/shishu/shishu-example-1';

function writeShishuLesson(fixture, keys) {
  const options = buildQuestion().options.map((option) => ({ ...option, picture: 'fruit' }));
  const questions = keys.map((key) => buildQuestion({ key, options }));
  fixture.writeLesson({ questions }, `${SHISHU_DIRECTORY}/lesson.yaml`);
}

async function createGeneratedFixture(context) {
  const fixture = createContentFixture(context);
  await fixture.runAudioGenerator();
  return fixture;
}

test('a Bal lesson gets two narrations and a verse', async (context) => {
  const result = await createContentFixture(context).runAudioGenerator();

  assert.deepEqual(result, {
    generatedNames: ['story.en.mp3', 'story.hi.mp3', 'verse.mp3'],
    errors: [],
  });
});

test('a Shishu question is read with its prompt and then each option', async (context) => {
  const fixture = createContentFixture(context);
  writeShishuLesson(fixture, ['q1', 'q2', 'q3']);

  await fixture.runAudioGenerator('shishu-example');

  const plan = JSON.parse(
    readFileSync(fixture.resolvePath(`${SHISHU_DIRECTORY}/q1.hi.mp3`), 'utf8'),
  );
  assert.deepEqual(
    plan.utterances.map(({ words }) => words.join(' ')),
    ['सच बोलो।', 'आम', 'सेब'],
  );
});

test('a second run generates nothing', async (context) => {
  const fixture = await createGeneratedFixture(context);

  assert.deepEqual((await fixture.runAudioGenerator()).generatedNames, []);
});

test('a byte-order mark and CRLF line ends change nothing', async (context) => {
  const fixture = await createGeneratedFixture(context);
  for (const name of ['lesson.yaml', 'generated.json', 'story.hi.vtt']) {
    const file = `${LESSON_DIRECTORY}/${name}`;
    fixture.writeFile(
      file,
      `\ufeff${readFileSync(fixture.resolvePath(file), 'utf8').replaceAll('\n', '\r\n')}`,
    );
  }

  assert.deepEqual(await fixture.runAudioGenerator(), { generatedNames: [], errors: [] });
});

test('a text change regenerates only its own file', async (context) => {
  const fixture = await createGeneratedFixture(context);
  fixture.writeLesson({ story: { hi: 'आशा आई।\n\nमटका टूटा।', en: 'Asha ran.\n\nThe pot broke.' } });

  assert.deepEqual((await fixture.runAudioGenerator()).generatedNames, ['story.en.mp3']);
});

test('a lexicon entry regenerates the texts that use it', async (context) => {
  const fixture = await createGeneratedFixture(context);
  fixture.writeFile('tools/audio/lexicon/bal.yaml', 'asha: AA1 SH AA0');

  assert.deepEqual((await fixture.runAudioGenerator()).generatedNames, ['story.en.mp3']);
});

test('an unused lexicon entry regenerates nothing', async (context) => {
  const fixture = await createGeneratedFixture(context);
  fixture.writeFile('tools/audio/lexicon/bal.yaml', 'ravi: R AH1 V IY0');

  assert.deepEqual((await fixture.runAudioGenerator()).generatedNames, []);
});

test('an invalid lexicon entry is reported with its word', async (context) => {
  const fixture = createContentFixture(context);
  fixture.writeFile('tools/audio/lexicon/bal.yaml', 'asha: AA SH AA');

  const { errors } = await fixture.runAudioGenerator();

  assert.match(errors[0], /^tools\/audio\/lexicon\/bal.yaml: asha: must be ARPAbet/);
});

test('a recording survives a text change', async (context) => {
  const fixture = await createGeneratedFixture(context);
  fixture.writeFile(`${LESSON_DIRECTORY}/story.hi.mp3`, 'recording');
  fixture.writeLesson({ story: { hi: 'आशा दौड़ी।', en: 'Asha ran.' } });

  await fixture.runAudioGenerator();

  assert.equal(
    readFileSync(fixture.resolvePath(`${LESSON_DIRECTORY}/story.hi.mp3`), 'utf8'),
    'recording',
  );
});

test('the generated timing of a recording is deleted', async (context) => {
  const fixture = await createGeneratedFixture(context);
  fixture.writeFile(`${LESSON_DIRECTORY}/verse.mp3`, 'recording');

  await fixture.runAudioGenerator();

  assert.equal(existsSync(fixture.resolvePath(`${LESSON_DIRECTORY}/verse.vtt`)), false);
});

test("an editor's timing is kept with the recording", async (context) => {
  const fixture = await createGeneratedFixture(context);
  fixture.writeFile(`${LESSON_DIRECTORY}/verse.mp3`, 'recording');
  fixture.writeFile(`${LESSON_DIRECTORY}/verse.vtt`, 'WEBVTT\n\nNOTE edited\n');

  await fixture.runAudioGenerator();

  assert.equal(existsSync(fixture.resolvePath(`${LESSON_DIRECTORY}/verse.vtt`)), true);
});

test('a deleted file is generated again', async (context) => {
  const fixture = await createGeneratedFixture(context);
  rmSync(fixture.resolvePath(`${LESSON_DIRECTORY}/verse.mp3`));

  assert.deepEqual((await fixture.runAudioGenerator()).generatedNames, ['verse.mp3']);
});

test('the generated audio of a removed question is deleted, but not its recording', async (context) => {
  const fixture = createContentFixture(context);
  writeShishuLesson(fixture, ['q1', 'q2', 'q3']);
  await fixture.runAudioGenerator('shishu-example');
  fixture.writeFile(`${SHISHU_DIRECTORY}/q3.hi.mp3`, 'recording');
  writeShishuLesson(fixture, ['q1', 'q2', 'q4']);

  await fixture.runAudioGenerator('shishu-example');

  assert.equal(existsSync(fixture.resolvePath(`${SHISHU_DIRECTORY}/q3.en.mp3`)), false);
  assert.equal(existsSync(fixture.resolvePath(`${SHISHU_DIRECTORY}/q3.hi.mp3`)), true);
});

test('an invalid lesson keeps its audio', async (context) => {
  const fixture = await createGeneratedFixture(context);
  fixture.writeFile(LESSON_FILE, 'title: [');

  const { errors } = await fixture.runAudioGenerator();

  assert.equal(errors.length, 1);
  assert.equal(existsSync(fixture.resolvePath(`${LESSON_DIRECTORY}/verse.mp3`)), true);
});

test('every unpronounceable word is reported, and the other clips are generated', async (context) => {
  const fixture = createContentFixture(context);
  fixture.writeLesson({ story: { hi: 'वह TV देखे। फिर 5 बजे।', en: 'It cost ₹5.' } });

  const { errors, generatedNames } = await fixture.runAudioGenerator();

  assert.deepEqual(errors, [
    `${LESSON_FILE}: story.hi: cannot pronounce "TV": unsupported character "T"`,
    `${LESSON_FILE}: story.hi: cannot pronounce "5": unsupported character "5"`,
    `${LESSON_FILE}: story.en: cannot pronounce "₹5.": write "₹" in words`,
  ]);
  assert.deepEqual(generatedNames, ['verse.mp3']);
});

test('a synthesizer failure is reported for each clip', async (context) => {
  const fixture = createContentFixture(context);

  const { errors } = await fixture.runAudioGenerator('bal', () =>
    Promise.reject(new Error('failed')),
  );

  assert.deepEqual(
    errors.sort(),
    ['story.en', 'story.hi', 'verse.devanagari'].map((field) => `${LESSON_FILE}: ${field}: failed`),
  );
});
