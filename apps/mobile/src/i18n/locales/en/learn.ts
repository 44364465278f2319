export const learn = {
  todaysLesson: 'Today’s lesson · {{topic}}',
  startLesson: 'Start “{{title}}”',
  continueLesson: 'Continue “{{title}}”',
  topics: 'Topics',
  lessonCount_one: '{{completedCount}} of {{count}} lesson',
  lessonCount_other: '{{completedCount}} of {{count}} lessons',
  lessonsDone_one: '{{completedCount}} of {{count}} lesson done',
  lessonsDone_other: '{{completedCount}} of {{count}} lessons done',
  resolve: {
    today: 'Today’s resolve · waiting for a parent',
    earlier: 'Your resolve · waiting for a parent',
  },
  verseReview: 'Say this verse again',
  allDone: {
    title: 'Every lesson is done!',
    description: 'Do any lesson again, with its resolve, to keep your lamp lit.',
  },
  unavailable: {
    offlineTitle: 'Connect to get your lessons',
    offlineDescription: 'They need internet only the first time.',
    errorTitle: 'Lessons did not load',
  },
  noLessons: {
    title: 'No lessons here yet',
    description: 'New lessons will appear here by themselves.',
  },
  topic: {
    lessons: 'Lessons',
    downloadAll: 'Download all · {{size}}',
    done: 'Done',
    upNext: 'Up next',
  },
  download: {
    status: {
      none: 'Not downloaded · {{size}}',
      waiting: 'Waiting for internet',
      downloading: 'Downloading · {{percent}}%',
      ready: 'Downloaded',
      updating: 'Updating · {{percent}}%',
      failed: 'Download failed',
      updateFailed: 'Update failed. The old version still works.',
      storageFull: 'The phone is full. Free up some space.',
    },
    start: 'Download “{{title}}”',
    cancel: 'Stop downloading “{{title}}”',
    retry: 'Retry “{{title}}”',
  },
} as const;
