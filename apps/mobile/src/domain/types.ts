import type { components } from '../api/schema.gen';

export type Schemas = components['schemas'];

export type AudioTrack = Schemas['AudioTrack'];
export type AvatarId = Schemas['Avatar'];
export type Card = Schemas['Card'];
export type Certificate = Schemas['Certificate'];
export type Child = Schemas['Child'];
export type ChildCard = Schemas['ChildCard'];
export type ClassContest = Schemas['ClassContest'];
export type ClassMember = Schemas['ClassMember'];
export type ClassResults = Schemas['ClassResults'];
export type Contest = Schemas['Contest'];
export type ContestEntry = Schemas['ContestEntry'];
export type ContestKind = Schemas['ContestKind'];
export type ContestQuestion = Schemas['ContestQuestion'];
export type ContestReview = Schemas['ContestReview'];
export type DailyContest = Schemas['DailyContest'];
export type JoinedClass = Schemas['JoinedClass'];
export type LampDate = Schemas['LampDate'];
export type Language = Schemas['Language'];
export type Lesson = Schemas['Lesson'];
export type LessonProgress = Schemas['LessonProgress'];
export type LessonSummary = Schemas['LessonSummary'];
export type MediaFile = Schemas['MediaFile'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type Question = Schemas['Question'];
export type Role = Schemas['Role'];
export type SchoolClass = Schemas['SchoolClass'];
export type Stage = Schemas['Stage'];
export type Standing = Schemas['Standing'];
export type Standings = Schemas['Standings'];
export type Topic = Schemas['Topic'];
export type User = Schemas['User'];

/** Identified by childId, lessonId and createdAt, so two phones create the same task. */
export type HomeTask = Schemas['HomeTaskInput'];

/** A calendar date as YYYY-MM-DD. Such strings sort chronologically. */
export type LocalDate = string;

/** The current date where the phone is. */
export interface LocalDay {
  date: LocalDate;
  utcOffsetMinutes: number;
}
