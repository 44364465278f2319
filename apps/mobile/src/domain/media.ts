import type { Certificate, ContestQuestion, Lesson, MediaFile } from './types';

// Players on both platforms select a decoder by file extension.
const EXTENSION_BY_CONTENT_TYPE: Record<string, string> = {
  'audio/mpeg': '.mp3',
  'image/jpeg': '.jpg',
  'image/png': '.png',
  'image/webp': '.webp',
  'text/vtt': '.vtt',
  'video/mp4': '.mp4',
};

export function getMediaFileName({ sha256, contentType }: MediaFile): string {
  return sha256 + (EXTENSION_BY_CONTENT_TYPE[contentType.split(';')[0]] ?? '');
}

export function getCertificateFileName({ id, revision }: Certificate): string {
  return `certificate-${id}-${revision}.png`;
}

export function listDistinctFiles(files: (MediaFile | undefined)[]): MediaFile[] {
  const definedFiles = files.filter((file) => file !== undefined);
  return [...new Map(definedFiles.map((file) => [file.sha256, file])).values()];
}

export function sumFileSizes(files: readonly { sizeBytes: number }[]): number {
  return files.reduce((sum, file) => sum + file.sizeBytes, 0);
}

export function listOptionImages(questions: readonly ContestQuestion[]): MediaFile[] {
  return listDistinctFiles(questions.flatMap(({ options }) => options.map(({ image }) => image)));
}

export function listQuestionFiles(questions: readonly ContestQuestion[]): MediaFile[] {
  return listDistinctFiles([
    ...listOptionImages(questions),
    ...questions.flatMap((question) => [
      question.promptAudioHi?.file,
      question.promptAudioEn?.file,
    ]),
  ]);
}

/** The files of a download: both languages, without video. */
export function listLessonFiles(lesson: Lesson): MediaFile[] {
  return listDistinctFiles([
    lesson.picture,
    lesson.storyAudioHi.file,
    lesson.storyAudioEn.file,
    lesson.verseAudio.file,
    lesson.practiceAudioHi?.file,
    lesson.practiceAudioEn?.file,
    ...listQuestionFiles(lesson.questions),
  ]);
}

export function listVideoFiles({ videoHi, videoEn }: Lesson): MediaFile[] {
  return listDistinctFiles([videoHi?.file, videoHi?.captions, videoEn?.file, videoEn?.captions]);
}
