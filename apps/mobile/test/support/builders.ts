import { createHash } from 'node:crypto';
import { getStage } from '../../src/domain/stage';

export const TODAY = '2027-01-11';
export const NOW = '2027-01-11T03:30:00.000Z';

/** The bytes of a built media file are its `url`, so that its hash can be verified. */
export function buildMediaFile(name, contentType = 'image/webp') {
  const url = `/media/${name}`;
  const sha256 = createHash('sha256').update(url).digest('hex');
  return { url, sha256, sizeBytes: url.length, contentType };
}

export function buildTrack(name, overrides = {}) {
  return { file: buildMediaFile(name, 'audio/mpeg'), isSynthesized: true, ...overrides };
}

export function buildAccount(overrides = {}) {
  return {
    id: 'user-1',
    role: 'parent',
    uiLanguage: 'en',
    createdAt: NOW,
    consentVersion: 1,
    isSessionExpired: false,
    ...overrides,
  };
}

export function buildChild({ classNumber = 5, ...overrides } = {}) {
  return {
    id: 'child-1',
    displayName: 'Asha',
    classNumber,
    stage: getStage(classNumber),
    avatar: 'avatar-01',
    createdAt: NOW,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildTopics() {
  return [1, 2, 3, 4, 5, 6, 7, 8].map((id) => ({
    id,
    nameHi: `विषय ${id}`,
    nameEn: `Topic ${id}`,
    taglineHi: 'परिचय',
    taglineEn: 'Tagline',
  }));
}

export function buildCard(overrides = {}) {
  return {
    id: 'first-resolve',
    nameHi: 'पहला संकल्प',
    nameEn: 'First Resolve',
    descriptionHi: 'विवरण',
    descriptionEn: 'Description',
    rarity: 'common',
    unlockRule: 'first-task',
    image: buildMediaFile('card'),
    ...overrides,
  };
}

/** The first option, "Right", is the correct one. */
export function buildQuestion(number = 1, overrides = {}) {
  return {
    id: `question-${number}`,
    topicId: 1,
    promptHi: `सवाल ${number}?`,
    promptEn: `Prompt ${number}?`,
    options: [
      { hi: 'सही', en: 'Right' },
      { hi: 'गलत', en: 'Wrong' },
    ],
    correctIndex: 0,
    explanationHi: `कारण ${number}`,
    explanationEn: `Reason ${number}`,
    ...overrides,
  };
}

export function buildLesson({ id = 'lesson-1', ...overrides } = {}) {
  return {
    id,
    stage: 'bal',
    topicId: 1,
    order: 1,
    version: 1,
    titleHi: 'टूटा मटका',
    titleEn: 'The broken pot',
    picture: buildMediaFile(`${id}-picture`),
    pictureDescriptionHi: 'फ़र्श पर टूटा मटका।',
    pictureDescriptionEn: 'A broken pot on the floor.',
    storyHi: 'मटका टूट गया। मीरा ने सच बताया।',
    storyEn: 'The pot broke. Meera told the truth.',
    storyAudioHi: buildTrack(`${id}-story-hi`),
    storyAudioEn: buildTrack(`${id}-story-en`),
    verseDevanagari: 'सत्यं वद ।\nधर्मं चर ।',
    verseTranslit: 'satyaṃ vada\ndharmaṃ cara',
    verseMeaningHi: 'सच बोलो। सही काम करो।',
    verseMeaningEn: 'Speak the truth. Do what is right.',
    wordMeanings: [{ word: 'सत्यम्', hi: 'सच', en: 'the truth' }],
    sourceRefHi: 'तैत्तिरीय उपनिषद् 1.11.1',
    sourceRefEn: 'Taittiriya Upanishad 1.11.1',
    verseAudio: buildTrack(`${id}-verse`),
    practiceHi: 'आज मुझे सच बोलना है।',
    practiceEn: 'I will tell the truth today.',
    homeTaskHi: 'अपनी एक गलती बताइए।',
    homeTaskEn: 'Own up to one mistake.',
    questions: [1, 2, 3].map((number) => buildQuestion(number)),
    ...overrides,
  };
}

export function buildLessonSummary(overrides = {}) {
  return { isPublished: true, sizeBytes: 600_000, ...buildLesson(overrides) };
}

export function buildProgress(overrides = {}) {
  return {
    childId: 'child-1',
    lessonId: 'lesson-1',
    stepReached: 1,
    quizScore: 0,
    sayItBest: 0,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildHomeTask(overrides = {}) {
  return {
    childId: 'child-1',
    lessonId: 'lesson-1',
    createdAt: TODAY,
    state: 'pending',
    ...overrides,
  };
}

export function buildConfirmedTask(overrides = {}) {
  return buildHomeTask({ state: 'confirmed', confirmedAt: NOW, ...overrides });
}

export function buildContestEntry(overrides = {}) {
  return {
    contestId: 'contest-1',
    childId: 'child-1',
    kind: 'daily',
    date: TODAY,
    score: 4,
    questionCount: 5,
    durationMs: 40_000,
    submittedAt: NOW,
    ...overrides,
  };
}
