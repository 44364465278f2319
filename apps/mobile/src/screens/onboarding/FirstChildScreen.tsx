import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  IconButton,
  LanguageSwitch,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  Skeleton,
} from '../../components';
import type { ScreenProps } from '../../routes';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import { selectHasPulledFamily, selectSyncErrorCode } from '../../store/selectors/session';
import { addChild, type ChildForm } from '../../store/thunks/children';
import { SyncBanner } from '../shared/SyncBanner';
import { ChildFields } from './ChildFields';
import { useChildDraft } from './useChildDraft';

/** Shown while the account has no child. Saving one switches the navigator to the profile picker. */
export function FirstChildScreen({ navigation }: ScreenProps<'FirstChild'>): ReactElement {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const draft = useChildDraft();
  const [isSaving, setIsSaving] = useState(false);
  // On a new phone, the account's children may not have been pulled yet.
  const isRestoring = useAppSelector(
    (state) => !selectHasPulledFamily(state) && selectSyncErrorCode(state) === null,
  );

  async function saveChild(form: ChildForm): Promise<void> {
    setIsSaving(true);
    await runThunk(addChild(form));
    setIsSaving(false);
  }

  const trailing = (
    <View className="flex-row items-center">
      <IconButton
        icon={Settings}
        accessibilityLabel={t('common.tabs.settings')}
        onPress={() => navigation.navigate('AccountSettings')}
      />
      <LanguageSwitch />
    </View>
  );
  const header = (
    <>
      <NavigationBar
        title={isRestoring ? '' : t('onboarding.child.addTitle')}
        trailing={trailing}
      />
      <SyncBanner />
    </>
  );
  const footer = (
    <ActionFooter hasDivider>
      <ActionButton
        label={t('common.save')}
        isDisabled={!draft.form}
        isBusy={isSaving}
        onPress={() => draft.form && saveChild(draft.form)}
      />
    </ActionFooter>
  );
  return (
    <ScreenLayout header={header} footer={!isRestoring && footer}>
      <ScrollContent>
        {isRestoring ? <Skeleton /> : <ChildFields draft={draft} isNewChild />}
      </ScrollContent>
    </ScreenLayout>
  );
}
