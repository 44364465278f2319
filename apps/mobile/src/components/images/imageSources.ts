// Metro bundles an asset only if its path is a string literal.
import type { AvatarId } from '../../domain/types';

export type FigurePose = 'resolve' | 'cheer' | 'think';

export const avatarSources: Record<AvatarId, Record<'face' | FigurePose, number>> = {
  'avatar-01': {
    face: require('../../../assets/images/avatar-01.webp'),
    resolve: require('../../../assets/images/figure-01-resolve.webp'),
    cheer: require('../../../assets/images/figure-01-cheer.webp'),
    think: require('../../../assets/images/figure-01-think.webp'),
  },
  'avatar-02': {
    face: require('../../../assets/images/avatar-02.webp'),
    resolve: require('../../../assets/images/figure-02-resolve.webp'),
    cheer: require('../../../assets/images/figure-02-cheer.webp'),
    think: require('../../../assets/images/figure-02-think.webp'),
  },
  'avatar-03': {
    face: require('../../../assets/images/avatar-03.webp'),
    resolve: require('../../../assets/images/figure-03-resolve.webp'),
    cheer: require('../../../assets/images/figure-03-cheer.webp'),
    think: require('../../../assets/images/figure-03-think.webp'),
  },
  'avatar-04': {
    face: require('../../../assets/images/avatar-04.webp'),
    resolve: require('../../../assets/images/figure-04-resolve.webp'),
    cheer: require('../../../assets/images/figure-04-cheer.webp'),
    think: require('../../../assets/images/figure-04-think.webp'),
  },
  'avatar-05': {
    face: require('../../../assets/images/avatar-05.webp'),
    resolve: require('../../../assets/images/figure-05-resolve.webp'),
    cheer: require('../../../assets/images/figure-05-cheer.webp'),
    think: require('../../../assets/images/figure-05-think.webp'),
  },
  'avatar-06': {
    face: require('../../../assets/images/avatar-06.webp'),
    resolve: require('../../../assets/images/figure-06-resolve.webp'),
    cheer: require('../../../assets/images/figure-06-cheer.webp'),
    think: require('../../../assets/images/figure-06-think.webp'),
  },
  'avatar-07': {
    face: require('../../../assets/images/avatar-07.webp'),
    resolve: require('../../../assets/images/figure-07-resolve.webp'),
    cheer: require('../../../assets/images/figure-07-cheer.webp'),
    think: require('../../../assets/images/figure-07-think.webp'),
  },
  'avatar-08': {
    face: require('../../../assets/images/avatar-08.webp'),
    resolve: require('../../../assets/images/figure-08-resolve.webp'),
    cheer: require('../../../assets/images/figure-08-cheer.webp'),
    think: require('../../../assets/images/figure-08-think.webp'),
  },
  'avatar-09': {
    face: require('../../../assets/images/avatar-09.webp'),
    resolve: require('../../../assets/images/figure-09-resolve.webp'),
    cheer: require('../../../assets/images/figure-09-cheer.webp'),
    think: require('../../../assets/images/figure-09-think.webp'),
  },
  'avatar-10': {
    face: require('../../../assets/images/avatar-10.webp'),
    resolve: require('../../../assets/images/figure-10-resolve.webp'),
    cheer: require('../../../assets/images/figure-10-cheer.webp'),
    think: require('../../../assets/images/figure-10-think.webp'),
  },
  'avatar-11': {
    face: require('../../../assets/images/avatar-11.webp'),
    resolve: require('../../../assets/images/figure-11-resolve.webp'),
    cheer: require('../../../assets/images/figure-11-cheer.webp'),
    think: require('../../../assets/images/figure-11-think.webp'),
  },
  'avatar-12': {
    face: require('../../../assets/images/avatar-12.webp'),
    resolve: require('../../../assets/images/figure-12-resolve.webp'),
    cheer: require('../../../assets/images/figure-12-cheer.webp'),
    think: require('../../../assets/images/figure-12-think.webp'),
  },
};

/** Indexed by topic id minus 1. */
export const topicSources: readonly number[] = [
  require('../../../assets/images/topic-1.webp'),
  require('../../../assets/images/topic-2.webp'),
  require('../../../assets/images/topic-3.webp'),
  require('../../../assets/images/topic-4.webp'),
  require('../../../assets/images/topic-5.webp'),
  require('../../../assets/images/topic-6.webp'),
  require('../../../assets/images/topic-7.webp'),
  require('../../../assets/images/topic-8.webp'),
];

export const illustrationSources = {
  appIcon: require('../../../assets/images/app-icon.webp'),
  certificate: require('../../../assets/images/certificate.webp'),
  contestDaily: require('../../../assets/images/contest-daily.webp'),
  contestDailyComplete: require('../../../assets/images/contest-daily-complete.webp'),
  contestMonthly: require('../../../assets/images/contest-monthly.webp'),
  contestWeekly: require('../../../assets/images/contest-weekly.webp'),
  contestYearly: require('../../../assets/images/contest-yearly.webp'),
  homeTask: require('../../../assets/images/home-task.webp'),
  lampLit: require('../../../assets/images/lamp-lit.webp'),
  lampUnlit: require('../../../assets/images/lamp-unlit.webp'),
  parentGate: require('../../../assets/images/parent-gate.webp'),
  quizBooklet: require('../../../assets/images/quiz-booklet.webp'),
  roleParent: require('../../../assets/images/role-parent.webp'),
  roleTeacher: require('../../../assets/images/role-teacher.webp'),
  welcome: require('../../../assets/images/welcome.webp'),
  empty: require('../../../assets/images/state-empty.webp'),
  error: require('../../../assets/images/state-error.webp'),
  offline: require('../../../assets/images/state-offline.webp'),
} satisfies Record<string, number>;
