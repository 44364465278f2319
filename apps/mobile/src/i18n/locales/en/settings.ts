export const settings = {
  switchProfile: 'Switch',
  general: 'General',
  language: 'Language',
  soundEffects: 'Sound effects',
  reminder: {
    title: 'Reminder',
    daily: 'Daily reminder',
    time: 'Time',
    pickerTitle: 'Reminder time',
    period: 'Part of the day',
    beforeNoon: 'am',
    afterNoon: 'pm',
    hour: 'Hour',
    minute: 'Minutes',
    saveTime: 'Remind at {{time}}',
    denied: 'This phone blocks notifications from Sankalp. Allow them to get the reminder.',
    notificationTitle: 'Time to light today’s lamp',
    notificationBody: 'One story, one verse and one small resolve are waiting.',
  },
  downloads: {
    title: 'Downloads',
    storageUsed: 'Storage used',
    delete: 'Delete downloads',
    none: 'No lessons are downloaded',
    deleteTitle_one: 'Delete {{count}} downloaded lesson?',
    deleteTitle_other: 'Delete {{count}} downloaded lessons?',
    deleteDescription: 'Progress, points and cards stay. Each lesson will need internet once more.',
    deleted: 'Downloads deleted',
  },
  about: 'About',
  account: { parent: 'Account · for parents', teacher: 'Account' },
  signOut: {
    open: 'Sign out',
    title: 'Sign out of this phone?',
    description: {
      parent: 'Downloads are removed. Profiles and progress come back when you sign in again.',
      teacher: 'Your classes and results come back when you sign in again.',
    },
    unsent_one:
      '{{count}} change has not been sent yet, and will be lost. Connect to the internet first to keep it.',
    unsent_other:
      '{{count}} changes have not been sent yet, and will be lost. Connect to the internet first to keep them.',
    confirm: 'Yes, sign out',
    confirmUnsent: 'Sign out anyway',
  },
  deleteAccount: {
    open: 'Delete account',
    title: 'Delete your account?',
    description: {
      parent:
        'Every child’s profile, progress, cards and certificates are erased from this phone now, and from our servers within 30 days. It cannot be undone.',
      teacher:
        'Your classes, their codes and their results are removed now, and erased from our servers within 30 days. It cannot be undone.',
    },
    confirm: 'Delete for good',
    deleted: 'Your account has been deleted.',
  },
  version: 'Sankalp {{version}} · Free, with no ads',
  credits: {
    title: 'Credits and licences',
    text: {
      title: 'Stories and verses',
      body: 'The verses are public-domain Sanskrit, and each names its source. The stories, questions and meanings were written by an AI language model, and await review by a Sanskrit teacher.',
    },
    voices: {
      title: 'Voices',
      body: 'The voices are computer-made, with Festival from the University of Edinburgh (X11-style licence).\n\nHindi and Sanskrit: hindi_NSK_diphone, from IIT Madras DONLab and C-DAC Mumbai. © 2005 Chaitanya Kamisetty, © 2006 Priti Patil. This voice and the audio made with it are under the GNU GPL, version 2 or later, without any warranty.\n\nEnglish: cmu_us_slt_arctic_hts, from Carnegie Mellon University and the HTS working group (CMU and BSD-3-Clause licences).',
    },
    fonts: {
      title: 'Fonts',
      body: 'Mukta by Ek Type, and Tiro Devanagari Hindi by Tiro Typeworks. Certificates also use Noto Sans by the Noto Project Authors. All are under the SIL Open Font License 1.1.',
    },
    pictures: {
      title: 'Pictures and sounds',
      body: 'The pictures and sound effects were made for Sankalp. The icons are from Lucide.',
    },
    libraries: 'Open-source libraries',
  },
} as const;
