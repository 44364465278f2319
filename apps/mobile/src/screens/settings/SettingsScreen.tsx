import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionButton,
  Avatar,
  LanguageSwitch,
  ListGroup,
  ListItem,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  StyledText,
  SwitchItem,
  TitleBar,
  useStageAndClassLabel,
} from '../../components';
import type { ScreenProps } from '../../routes';
import { useAppSelector, useDependencies, useRunThunk } from '../../store/hooks';
import { selectAuthState, selectPreferences } from '../../store/selectors/session';
import { updatePreferences } from '../../store/thunks/preferences';
import { SyncBanner } from '../shared/SyncBanner';
import { useActiveChild } from '../shared/useActiveChild';
import { AboutSection, AccountSection } from './AccountSections';
import { DownloadsSection } from './DownloadsSection';
import { ReminderSection } from './ReminderSection';

interface SettingsLayoutProps {
  topBar: ReactElement;
  /** A row above the settings. */
  children?: ReactNode;
}

/** A teacher has no lessons, and so no sound, reminder or download settings. */
function SettingsLayout({ topBar, children }: SettingsLayoutProps): ReactElement {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const { appVersion } = useDependencies().services.system;
  const { areSoundEffectsEnabled } = useAppSelector(selectPreferences);
  const isParent = useAppSelector(selectAuthState) === 'parent';

  const header = (
    <>
      {topBar}
      <SyncBanner />
    </>
  );
  return (
    <ScreenLayout header={header}>
      <ScrollContent>
        <ListGroup>
          {children}
          <ListGroup title={t('settings.general')}>
            <ListItem
              icon={Languages}
              title={t('settings.language')}
              trailing={<LanguageSwitch />}
            />
            {isParent && (
              <SwitchItem
                icon={Volume2}
                title={t('settings.soundEffects')}
                isOn={areSoundEffectsEnabled}
                onChange={(isOn) => runThunk(updatePreferences({ areSoundEffectsEnabled: isOn }))}
              />
            )}
          </ListGroup>
          {isParent && <ReminderSection />}
          {isParent && <DownloadsSection />}
          <AboutSection />
          <AccountSection />
          <StyledText variant="labelSmall" color="foregroundMuted" className="pt-3 text-center">
            {t('settings.version', { version: appVersion })}
          </StyledText>
        </ListGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}

/** The Settings tab of a child. */
export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const child = useActiveChild();
  const stageAndClass = useStageAndClassLabel()(child.classNumber);
  return (
    <SettingsLayout topBar={<TitleBar title={t('common.tabs.settings')} trailing={null} />}>
      <ListItem
        leading={<Avatar avatar={child.avatar} size={56} />}
        title={child.displayName}
        description={stageAndClass}
        trailing={
          <ActionButton
            isCompact
            variant="neutral"
            label={t('settings.switchProfile')}
            onPress={() => navigation.navigate('ProfilePicker', undefined, { pop: true })}
          />
        }
      />
    </SettingsLayout>
  );
}

/** The same settings without a child, for a teacher or from the parent area. */
export function AccountSettingsScreen({
  navigation,
}: ScreenProps<'AccountSettings'>): ReactElement {
  const { t } = useTranslation();
  const topBar = (
    <NavigationBar title={t('common.tabs.settings')} onBack={navigation.goBack} trailing={null} />
  );
  return <SettingsLayout topBar={topBar} />;
}
