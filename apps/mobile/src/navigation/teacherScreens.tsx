import { ClassesScreen } from '../screens/teacher/ClassesScreen';
import { ClassDetailScreen } from '../screens/teacher/ClassDetailScreen';
import { ClassMembersScreen } from '../screens/teacher/ClassMembersScreen';
import { ClassResultsScreen } from '../screens/teacher/ClassResultsScreen';
import { Stack } from './stack';

export const teacherScreens = (
  <>
    <Stack.Screen name="Classes" component={ClassesScreen} />
    <Stack.Screen name="ClassDetail" component={ClassDetailScreen} />
    <Stack.Screen name="ClassMembers" component={ClassMembersScreen} />
    <Stack.Screen name="ClassResults" component={ClassResultsScreen} />
  </>
);
