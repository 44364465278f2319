import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Stage } from './domain/types';

export type HomeTabParams = {
  Learn: undefined;
  Contests: undefined;
  Rewards: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  RoleChoice: undefined;
  FirstChild: undefined;

  ProfilePicker: undefined;
  /** Adds a child if `childId` is absent. */
  ChildForm: { childId?: string } | undefined;
  ParentArea: { childId?: string } | undefined;

  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  Topic: { topicId: number };

  Lesson: { lessonId: string };
  VerseReview: { lessonId: string };

  CardReveal: undefined;
  Booklet: undefined;
  BookletTopic: { stage: Stage; topicId: number };
  Certificate: { childId: string; certificateId: string };

  JoinClass: undefined;
  ContestRunner: { contestId: string };
  ContestResult: { contestId: string };
  ContestReview: { contestId: string };

  Classes: undefined;
  ClassDetail: { classId: string };
  ClassMembers: { classId: string };
  ClassResults: { classId: string; contestId: string };

  AccountSettings: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
