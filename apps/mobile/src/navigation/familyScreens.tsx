import { ContestResultScreen } from '../screens/contests/ContestResultScreen';
import { ContestReviewScreen } from '../screens/contests/ContestReviewScreen';
import { ContestRunnerScreen } from '../screens/contests/ContestRunnerScreen';
import { JoinClassScreen } from '../screens/contests/JoinClassScreen';
import { TopicScreen } from '../screens/learn/TopicScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { ChildFormScreen } from '../screens/onboarding/ChildFormScreen';
import { ProfilePickerScreen } from '../screens/onboarding/ProfilePickerScreen';
import { VerseReviewScreen } from '../screens/speech/VerseReviewScreen';
import { ParentAreaScreen } from '../screens/parent/ParentAreaScreen';
import { BookletScreen } from '../screens/rewards/BookletScreen';
import { BookletTopicScreen } from '../screens/rewards/BookletTopicScreen';
import { CardRevealScreen } from '../screens/rewards/CardRevealScreen';
import { CertificateScreen } from '../screens/rewards/CertificateScreen';
import { ActiveChildLayout } from './ActiveChildLayout';
import { HomeTabs } from './HomeTabs';
import { Stack } from './stack';

export const familyScreens = (
  <>
    <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
    <Stack.Screen name="ChildForm" component={ChildFormScreen} />
    <Stack.Screen name="ParentArea" component={ParentAreaScreen} />
    <Stack.Screen name="Certificate" component={CertificateScreen} />

    <Stack.Group screenLayout={({ children }) => <ActiveChildLayout>{children}</ActiveChildLayout>}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="CardReveal"
        component={CardRevealScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="Booklet" component={BookletScreen} />
      <Stack.Screen name="BookletTopic" component={BookletTopicScreen} />
      <Stack.Screen name="Topic" component={TopicScreen} />
      {/* The back swipe of iOS would compete with the pager. */}
      <Stack.Screen name="Lesson" component={LessonScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="VerseReview" component={VerseReviewScreen} />
      <Stack.Screen name="JoinClass" component={JoinClassScreen} />
      <Stack.Screen name="ContestRunner" component={ContestRunnerScreen} />
      <Stack.Screen name="ContestResult" component={ContestResultScreen} />
      <Stack.Screen name="ContestReview" component={ContestReviewScreen} />
    </Stack.Group>
  </>
);
