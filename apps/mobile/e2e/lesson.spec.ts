import type { Page } from '@playwright/test';
import { computePoints } from '../src/domain/points';
import type { Lesson, LessonProgress } from '../src/domain/types';
import { expect, test, type Phone } from './support/fixtures';
import { openProfile } from './support/flows';
import {
  advanceToStep,
  findLesson,
  finishQuiz,
  getButton,
  getStartButton,
  signInStudent,
  waitForStep,
  type Student,
} from './support/lessons';

async function fetchProgress({ parent }: Student): Promise<LessonProgress[]> {
  return (await parent.http.GET('/progress')).data!.progress;
}

async function openTopic(page: Page, { parent }: Student, lesson: Lesson): Promise<void> {
  const { topics } = (await parent.http.GET('/topics')).data!;
  const { nameEn } = topics.find(({ id }) => id === lesson.topicId)!;
  await page.getByRole('button', { name: `${nameEn}, 0 of` }).click();
}

async function restartApp(phone: Phone): Promise<void> {
  await phone.launchApp();
  await openProfile(phone.page);
}

function getFirstWords(text: string): string {
  return text.split(/\s+/).slice(0, 4).join(' ');
}

test('acceptance check 2: the language toggle turns buttons, topics and the story to Hindi', async ({
  page,
  phone,
}) => {
  const { parent, lesson } = await signInStudent(phone);
  const { topics } = (await parent.http.GET('/topics')).data!;

  await getButton(page, 'Switch to Hindi').click();

  for (const { nameHi } of topics) {
    await expect(page.getByRole('button', { name: `${nameHi}, ` })).toBeVisible();
  }
  await page.getByRole('button', { name: lesson.titleHi }).click();
  await getButton(page, 'कहानी सुनें').click();
  await expect(page.getByText(getFirstWords(lesson.storyHi)).first()).toBeVisible();
  await expect(page.getByRole('button', { name: /[A-Za-z]/ })).toHaveCount(0);
  await getButton(page, 'कहानी चलाएँ').click();
  await phone.waitForPlayback(lesson.storyAudioHi.file);
});

for (const isRestarted of [false, true]) {
  const suffix = isRestarted ? ' after a restart' : '';

  test(`acceptance check 3: a downloaded lesson plays offline${suffix}`, async ({
    page,
    phone,
  }) => {
    const student = await signInStudent(phone);
    const { lesson } = student;
    await openTopic(page, student, lesson);
    await getButton(page, `Download “${lesson.titleEn}”`).click();
    await expect(page.getByText(/Downloaded$/)).toBeVisible();

    await phone.setConnection('none');
    if (isRestarted) await restartApp(phone);
    await getStartButton(page, lesson).click();

    const picture = page.getByRole('img', { name: lesson.pictureDescriptionEn }).locator('img');
    await expect
      .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBeGreaterThan(0);
    await advanceToStep(page, 2);
    await getButton(page, 'Play the story').click();
    await phone.waitForPlayback(lesson.storyAudioEn.file);
    await advanceToStep(page, 3, 2);
    await getButton(page, 'Listen').click();
    await phone.waitForPlayback(lesson.verseAudio.file);
  });

  test(`acceptance check 4: a missing lesson needs internet once${suffix}`, async ({
    page,
    phone,
  }) => {
    const { lesson } = await signInStudent(phone);
    await phone.setConnection('none');
    if (isRestarted) await restartApp(phone);

    await getStartButton(page, lesson).click();

    await expect(page.getByRole('heading', { name: 'Needs internet once' })).toBeVisible();
  });
}

test('a missing lesson opens once an unreachable API answers again', async ({ page, phone }) => {
  const { lesson } = await signInStudent(phone);
  phone.setApiReachable(false);
  await getStartButton(page, lesson).click();
  await expect(page.getByRole('heading', { name: 'Needs internet once' })).toBeVisible();

  await phone.setConnection('cellular');

  await waitForStep(page, 1);
});

test('acceptance check 5: a recitation gets a percentage and leaves no audio or text', async ({
  page,
  phone,
}) => {
  // The verse itself is stored with the lesson, so an extra word identifies the transcript.
  const marker = 'zxqmarker';
  const requests: { url: string; text: string }[] = [];
  page.on('request', (request) => {
    const text = [request.url(), JSON.stringify(request.headers()), request.postData()].join(' ');
    requests.push({ url: request.url(), text });
  });
  const logLines: string[] = [];
  page.on('console', (message) => logLines.push(message.text()));
  const student = await signInStudent(phone);
  const { lesson } = student;
  await getStartButton(page, lesson).click();
  await advanceToStep(page, 3);
  const listNonImageFiles = async () =>
    (await phone.listFiles()).map(({ name }) => name).filter((name) => !name.includes('.webp'));
  const previousFileNames = await listNonImageFiles();

  await getButton(page, 'Now you say it').click();
  await getButton(page, 'Use the microphone').click();
  await phone.speakText(`${lesson.verseDevanagari.replace(/\s+/g, ' ')} ${marker}`);
  await getButton(page, 'I have finished').click();

  await expect(page.getByText('100%', { exact: true })).toBeVisible();
  await expect.poll(() => fetchProgress(student)).toMatchObject([{ sayItBest: 100 }]);
  expect((await listNonImageFiles()).sort()).toEqual(previousFileNames.sort());
  expect(await phone.readDatabaseText()).not.toContain(marker);
  expect(logLines.join('\n')).not.toContain(marker);
  const spokenText = new RegExp(`${marker}|${lesson.verseDevanagari.split(/\s/)[0]}`);
  expect(requests.filter(({ text }) => spokenText.test(text))).toEqual([]);
  const localUrl = /^(blob:|data:|http:\/\/(localhost|127\.0\.0\.1):)/;
  expect(requests.filter(({ url }) => !localUrl.test(url))).toEqual([]);
});

test('acceptance check 7: paging through a lesson with wrong answers earns no points', async ({
  page,
  phone,
}) => {
  const student = await signInStudent(phone);
  await getStartButton(page, student.lesson).click();

  await advanceToStep(page, 5);
  await finishQuiz(page, student.lesson, false);

  await getButton(page, 'Continue').click();
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await expect(page.getByText('0 points', { exact: true })).toBeVisible();
  await expect
    .poll(() => fetchProgress(student))
    .toMatchObject([{ completedAt: expect.any(String) }]);
  const progress = await fetchProgress(student);
  expect(computePoints({ progress, homeTasks: [], contestEntries: [] })).toBe(0);
});

for (const classNumber of [1, 5, 8, 11]) {
  test(`a child in class ${classNumber} finishes a lesson and lights the lamp`, async ({
    page,
    phone,
  }) => {
    const student = await signInStudent(phone, classNumber);
    await getStartButton(page, student.lesson).click();

    await advanceToStep(page, 5);
    await finishQuiz(page, student.lesson, true);

    await expect(page.getByRole('heading', { name: 'Your lamp is lit!' })).toBeVisible();
    await expect(page.getByText('+3', { exact: true })).toBeVisible();
    await expect.poll(() => fetchProgress(student)).toMatchObject([{ quizScore: 100 }]);
  });
}

test('a drag moves to the next step', async ({ page, phone }) => {
  const { lesson } = await signInStudent(phone);
  await getStartButton(page, lesson).click();
  await waitForStep(page, 1);
  await getButton(page, 'Hear the story').hover();

  await page.mouse.move(340, 720);
  await page.mouse.down();
  await page.mouse.move(60, 720, { steps: 8 });
  await page.mouse.up();

  await waitForStep(page, 2);
});

test('seeking scrolls the current sentence into view', async ({ page, phone }) => {
  const { lesson } = await signInStudent(phone);
  await getStartButton(page, lesson).click();
  await advanceToStep(page, 2);
  const seekBar = page.getByRole('slider', { name: 'Story position' });
  await expect(seekBar).not.toHaveAttribute('aria-valuemax', '0');
  const { width } = (await seekBar.boundingBox())!;

  await seekBar.click({ position: { x: width * 0.9, y: 22 } });

  await expect(page.getByTestId('current-sentence')).toBeInViewport({ ratio: 1 });
  expect(Number(await seekBar.getAttribute('aria-valuenow'))).toBeGreaterThan(0);
});

test('a story video plays with captions, and again offline', async ({ page, phone }) => {
  const student = await signInStudent(phone);
  const lesson = await findLesson(student.parent, 'bal', ({ videoEn }) => videoEn !== undefined);
  await openTopic(page, student, lesson);
  await page.getByRole('button', { name: `${lesson.titleEn}, ` }).click();
  await advanceToStep(page, 2);
  const video = page.getByLabel(`Story video: ${lesson.titleEn}`);
  const isPlayingWithCaptions = () =>
    video.evaluate(
      ({ currentTime, textTracks }: HTMLVideoElement) =>
        currentTime > 0 && Boolean(textTracks[0].cues?.length),
    );

  await getButton(page, 'Video').click();
  await expect.poll(isPlayingWithCaptions).toBe(true);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await phone.setConnection('none');
  await getButton(page, 'Video').click();

  await expect.poll(isPlayingWithCaptions).toBe(true);
});
