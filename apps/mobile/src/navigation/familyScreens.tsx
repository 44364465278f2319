import { TopicScreen } from '../screens/learn/TopicScreen';
import { ChildFormScreen } from '../screens/onboarding/ChildFormScreen';
import { ProfilePickerScreen } from '../screens/onboarding/ProfilePickerScreen';
import { ActiveChildLayout } from './ActiveChildLayout';
import { HomeTabs } from './HomeTabs';
import { Stack } from './stack';

export const familyScreens = (
  <>
    <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
    <Stack.Screen name="ChildForm" component={ChildFormScreen} />

    <Stack.Group screenLayout={({ children }) => <ActiveChildLayout>{children}</ActiveChildLayout>}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Topic" component={TopicScreen} />
    </Stack.Group>
  </>
);
