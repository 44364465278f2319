import { expect, test } from '../support/fixtures';
import {
  advanceToStep,
  answerQuestion,
  finishQuiz,
  getButton,
  getStartButton,
  leaveQuestion,
  signInStudent,
} from '../support/lessons';
import { captureScreen } from './captureScreen';

const CLASS_NUMBER_BY_STAGE = { shishu: 1, bal: 5, tarun: 11 };

for (const [stage, classNumber] of Object.entries(CLASS_NUMBER_BY_STAGE)) {
  test(`${stage} lesson`, async ({ page, phone }) => {
    const { lesson } = await signInStudent(phone, classNumber);
    const [firstQuestion, secondQuestion, ...questions] = lesson.questions;
    await getStartButton(page, lesson).click();
    await advanceToStep(page, 1);
    await captureScreen(page, `lesson-${stage}-1-picture`);

    await advanceToStep(page, 2);
    if (stage !== 'shishu') await getButton(page, 'Play the story').click();
    await captureScreen(page, `lesson-${stage}-2-story`);

    await advanceToStep(page, 3, 2);
    await captureScreen(page, `lesson-${stage}-3-verse`);
    await page.getByText('Source', { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen(page, `lesson-${stage}-3-words`);

    await advanceToStep(page, 4, 3);
    await captureScreen(page, `lesson-${stage}-4-resolve`);

    await advanceToStep(page, 5, 4);
    await captureScreen(page, `lesson-${stage}-5-a-question`);
    await answerQuestion(page, firstQuestion, true);
    await captureScreen(page, `lesson-${stage}-5-correct`);
    await leaveQuestion(page);
    await answerQuestion(page, secondQuestion, false);
    await captureScreen(page, `lesson-${stage}-5-incorrect`);
    await leaveQuestion(page);

    await finishQuiz(page, { ...lesson, questions }, true);
    await expect(page.getByText('Your lamp is lit!')).toBeVisible();
    await captureScreen(page, `lesson-${stage}-6-complete`);
  });
}

test('say it', async ({ page, phone }) => {
  const { lesson } = await signInStudent(phone);
  const words = lesson.verseTranslit.split(/\s+/);
  await getStartButton(page, lesson).click();
  await advanceToStep(page, 3);
  await getButton(page, 'Now you say it').click();
  await captureScreen(page, 'speech-introduction');

  await getButton(page, 'Use the microphone').click();
  await getButton(page, 'I have finished').click();
  await captureScreen(page, 'speech-silence');

  for (const [name, wordCount] of Object.entries({ low: 3, high: words.length - 1 })) {
    await getButton(page, 'Try again').click();
    await phone.speakText(words.slice(0, wordCount).join(' '));
    await getButton(page, 'I have finished').click();
    await captureScreen(page, `speech-result-${name}`);
  }

  await getButton(page, 'Try again').click();
  await captureScreen(page, 'speech-listening');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await phone.updateDeviceState({ microphonePermission: 'denied' });
  await getButton(page, 'Now you say it').click();
  await captureScreen(page, 'speech-denied');
  await getButton(page, 'Not now').click();

  await phone.updateDeviceState({ speechAvailability: 'unavailable' });
  await getButton(page, 'Back').click();
  await advanceToStep(page, 3, 2);
  await getButton(page, 'Listen and repeat').click();
  await captureScreen(page, 'speech-unavailable');
});

test('verse review', async ({ page, phone }) => {
  const { lesson } = await signInStudent(phone);
  await getStartButton(page, lesson).click();
  await advanceToStep(page, 5);
  await finishQuiz(page, lesson, false);
  await getButton(page, 'Continue').click();
  await phone.setConnection('none');
  await page.clock.setSystemTime(Date.now() + 2 * 86_400_000);
  await phone.setForeground(false);
  await phone.setForeground(true);
  await page.getByRole('button', { name: 'Say this verse again' }).click();
  await captureScreen(page, 'speech-review');

  await getButton(page, 'Done').click();
  await page.getByRole('button', { name: /^Start “/ }).click();
  await captureScreen(page, 'lesson-offline');
});

test('downloads', async ({ page, phone }) => {
  const { lesson } = await signInStudent(phone);
  const { freeBytes } = await phone.readDeviceState();
  await phone.updateDeviceState({ freeBytes: 0 });
  await getStartButton(page, lesson).click();
  await expect(page.getByText('This phone is full')).toBeVisible();
  await captureScreen(page, 'lesson-storage-full');

  await phone.updateDeviceState({ freeBytes });
  await getButton(page, 'Retry').click();
  await advanceToStep(page, 2);
  await phone.setConnection('none');
  await getButton(page, 'Video').click();
  await captureScreen(page, 'lesson-video-offline');

  await phone.setConnection('wifi');
  await page.getByLabel(/^Story video/).waitFor();
  await captureScreen(page, 'lesson-video');
});
