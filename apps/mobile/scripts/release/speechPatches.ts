import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { resolvePackageDirectory } from './commands';

const KOTLIN_DIRECTORY = 'android/src/main/java/expo/modules/speechrecognition';

const REQUIRED_EDITS = [
  {
    description: 'iOS refuses to start without an on-device model',
    filePath: 'ios/ExpoSpeechRecognizer.swift',
    pattern:
      /guard let recognizer, recognizer\.isAvailable, recognizer\.supportsOnDeviceRecognition else/,
  },
  {
    description: 'iOS lists only locales with an on-device model as installed',
    filePath: 'ios/ExpoSpeechRecognitionModule.swift',
    pattern: /let installedLocales = supportedLocales\.filter \{[^}]*supportsOnDeviceRecognition/,
  },
  {
    description: 'Android logs no transcript',
    filePath: `${KOTLIN_DIRECTORY}/ExpoSpeechService.kt`,
    pattern: /private fun log\(message: String\) \{\s*\/\/.*\s*\}/,
  },
  {
    description: 'Android deletes its temporary audio file',
    filePath: `${KOTLIN_DIRECTORY}/ExpoAudioRecorder.kt`,
    pattern: /if \(outputFilePath == null\) \{\s*tempPcmFile\.delete\(\)/,
  },
];

export function checkSpeechPatches(): string {
  const packageDirectory = resolvePackageDirectory('expo-speech-recognition');
  for (const { description, filePath, pattern } of REQUIRED_EDITS) {
    const source = readFileSync(path.join(packageDirectory, filePath), 'utf8');
    assert(pattern.test(source), `${filePath} lacks the edit "${description}"; run npm ci`);
  }
  return `${REQUIRED_EDITS.length} edits present`;
}
