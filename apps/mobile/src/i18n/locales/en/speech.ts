export const speech = {
  title: 'Now you say it',
  privacy: 'Your voice is never saved or sent.',
  unavailable: 'Speaking practice is not available on this phone.',
  introduction: {
    title: 'Say the verse aloud',
    description:
      'This phone listens and shows how close you were. It needs the microphone for that.',
    action: 'Use the microphone',
  },
  denied: {
    title: 'The microphone is off',
    description:
      'Sankalp needs it to hear the verse. A parent can turn it on in settings. The rest of the lesson works without it.',
  },
  silence: {
    title: 'We didn’t hear you',
    description: 'Hold the phone a little closer and say the verse aloud.',
  },
  interrupted: {
    title: 'Listening stopped',
    description: 'Start again whenever you are ready.',
  },
  listening: {
    title: 'Listening…',
    remaining_one: '{{count}} second left',
    remaining_other: '{{count}} seconds left',
    finish: 'I have finished',
  },
  result: {
    match: 'match',
    score: '{{score}}% match',
    perfect: 'Every word, {{name}}!',
    passed: 'Very close, {{name}}!',
    retry: 'Good start. Listen once more.',
    wordCount: '{{matchedCount}} of {{wordCount}} words matched',
    wordMatched: '{{word}}, matched',
    wordMissed: '{{word}}, not matched',
  },
  repeat: {
    start: 'Listen and repeat',
    listen: 'Listen…',
    speak: 'Your turn. Say it aloud.',
  },
  review: {
    title: 'Verse review',
    description: 'From “{{title}}”. Listen, then say it yourself.',
    saved: 'Verse reviewed. Well remembered!',
  },
} as const;
