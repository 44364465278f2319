import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components';
import type { RootStackParams } from '../routes';
import { FirstChildScreen } from '../screens/onboarding/FirstChildScreen';
import { RoleChoiceScreen } from '../screens/onboarding/RoleChoiceScreen';
import { WelcomeScreen } from '../screens/onboarding/WelcomeScreen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectChildren } from '../store/selectors/children';
import { selectAuthState } from '../store/selectors/session';
import { noticeShown } from '../store/statusSlice';
import type { RootState } from '../store/store';
import { useNavigationTheme } from '../theme';
import { accountScreens } from './accountScreens';
import { familyScreens } from './familyScreens';
import { ParentGateProvider } from './ParentGateProvider';
import { Stack } from './stack';
import { teacherScreens } from './teacherScreens';
import { useReminderSchedule } from './useReminderSchedule';

type Flow = 'welcome' | 'roleChoice' | 'firstChild' | 'family' | 'teacher';

function selectFlow(state: RootState): Flow {
  switch (selectAuthState(state)) {
    case 'parent':
      return selectChildren(state).length > 0 ? 'family' : 'firstChild';
    case 'teacher':
      return 'teacher';
    case 'needsRole':
      return 'roleChoice';
    // An editor has no Apple identity, and so never signs in here.
    case 'editor':
    case 'signedOut':
      return 'welcome';
  }
}

const SCREENS_BY_FLOW: Record<Flow, ReactElement> = {
  welcome: <Stack.Screen name="Welcome" component={WelcomeScreen} />,
  roleChoice: <Stack.Screen name="RoleChoice" component={RoleChoiceScreen} />,
  firstChild: <Stack.Screen name="FirstChild" component={FirstChildScreen} />,
  family: familyScreens,
  teacher: teacherScreens,
};

function NoticePresenter(): null {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const dispatch = useAppDispatch();
  const errorCode = useAppSelector((state) => state.status.noticeCode);
  useEffect(() => {
    if (!errorCode) return;
    showSnackbar(t(`errors.${errorCode}`), 'error');
    dispatch(noticeShown());
  }, [errorCode, showSnackbar, dispatch, t]);
  return null;
}

export function RootNavigator(): ReactElement {
  const flow = useAppSelector(selectFlow);
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  useReminderSchedule();
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
    >
      <NoticePresenter />
      <ParentGateProvider navigationRef={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Group navigationKey={flow}>
            {SCREENS_BY_FLOW[flow]}
            {flow !== 'welcome' && accountScreens}
          </Stack.Group>
        </Stack.Navigator>
      </ParentGateProvider>
    </NavigationContainer>
  );
}
