import { RoleChoiceScreen } from '../screens/onboarding/RoleChoiceScreen';
import { Stack } from './stack';

export const teacherScreens = <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />;
