import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { AccountSettingsScreen } from '../screens/settings/SettingsScreen';
import { Stack } from './stack';

/** Part of every flow of a signed-in account. */
export const accountScreens = (
  <>
    <Stack.Screen name="AccountSettings" component={AccountSettingsScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
  </>
);
