import type { learn as english } from '../en/learn';
import type { Translation } from '../translation';

export const learn: Translation<typeof english> = {
  todaysLesson: 'आज का पाठ · {{topic}}',
  startLesson: '“{{title}}” शुरू करें',
  continueLesson: '“{{title}}” जारी रखें',
  topics: 'विषय',
  lessonCount_one: '{{count}} में से {{completedCount}} पाठ',
  lessonCount_other: '{{count}} में से {{completedCount}} पाठ',
  lessonsDone_one: '{{count}} में से {{completedCount}} पाठ पूरे',
  lessonsDone_other: '{{count}} में से {{completedCount}} पाठ पूरे',
  resolve: {
    today: 'आज का संकल्प · पुष्टि बाकी है',
    earlier: 'आपका संकल्प · पुष्टि बाकी है',
  },
  verseReview: 'यह श्लोक दोहराइए',
  allDone: {
    title: 'सारे पाठ पूरे हो गए!',
    description: 'दीपक जलाए रखने के लिए कोई भी पाठ और उसका संकल्प फिर से कीजिए।',
  },
  unavailable: {
    offlineTitle: 'पाठ पाने के लिए इंटरनेट से जुड़िए',
    offlineDescription: 'इंटरनेट केवल पहली बार चाहिए।',
    errorTitle: 'पाठ लोड नहीं हुए',
  },
  noLessons: {
    title: 'यहाँ अभी कोई पाठ नहीं है',
    description: 'नए पाठ यहाँ अपने आप आ जाएँगे।',
  },
  topic: {
    lessons: 'पाठ',
    downloadAll: 'सब डाउनलोड करें · {{size}}',
    done: 'पूरा हुआ',
    upNext: 'अगला पाठ',
  },
  download: {
    status: {
      none: 'फ़ोन में नहीं · {{size}}',
      waiting: 'इंटरनेट का इंतज़ार है',
      downloading: 'डाउनलोड जारी · {{percent}}%',
      ready: 'फ़ोन में है',
      updating: 'अपडेट जारी · {{percent}}%',
      failed: 'डाउनलोड नहीं हो सका',
      updateFailed: 'अपडेट नहीं हो सका। पुराना पाठ चलता रहेगा।',
      storageFull: 'फ़ोन भर गया है। थोड़ी जगह खाली कीजिए।',
    },
    start: '“{{title}}” डाउनलोड करें',
    cancel: '“{{title}}” का डाउनलोड रोकें',
    retry: '“{{title}}” फिर से डाउनलोड करें',
  },
};
