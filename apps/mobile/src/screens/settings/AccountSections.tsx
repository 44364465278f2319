import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmationDialog,
  Icon,
  ListGroup,
  ListItem,
  type ListItemProps,
} from '../../components';
import { useLanguage } from '../../i18n';
import { useAppSelector, useRunThunk } from '../../store/hooks';
import {
  selectAuthState,
  selectIsParentGateOpen,
  selectUnsentCount,
} from '../../store/selectors/session';
import { openPrivacyPolicy } from '../../store/thunks/links';
import { deleteAccount, signOut } from '../../store/thunks/session';
import { useConfirmedThunk } from '../shared/useConfirmedThunk';
import { useParentGate } from '../shared/useParentGate';

/** A row whose action is behind the parent gate. It shows a lock while the gate is closed. */
function GatedItem({ onPress, ...itemProps }: ListItemProps & { onPress(): void }): ReactElement {
  const runBehindGate = useParentGate();
  const isLocked = useAppSelector(
    (state) => selectAuthState(state) === 'parent' && !selectIsParentGateOpen(state),
  );
  return (
    <ListItem
      {...itemProps}
      trailing={isLocked ? <Icon icon={Lock} color="foregroundMuted" size={20} /> : undefined}
      onPress={() => runBehindGate(onPress)}
    />
  );
}

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  return (
    <ListGroup title={t('settings.about')}>
      <GatedItem
        icon={ShieldCheck}
        title={t('onboarding.welcome.privacy')}
        onPress={() => runThunk(openPrivacyPolicy(language))}
      />
      <ListItem
        icon={Info}
        title={t('settings.credits.title')}
        onPress={() => navigation.navigate('Credits')}
      />
    </ListGroup>
  );
}

function SignOutItem({ role }: { role: 'parent' | 'teacher' }): ReactElement {
  const { t } = useTranslation();
  const unsentCount = useAppSelector(selectUnsentCount);
  const { openDialog, dialogProps } = useConfirmedThunk(signOut());
  const hasUnsentChanges = unsentCount > 0;
  return (
    <>
      <GatedItem icon={LogOut} title={t('settings.signOut.open')} onPress={openDialog} />
      <ConfirmationDialog
        {...dialogProps}
        isDestructive={hasUnsentChanges}
        title={t('settings.signOut.title')}
        description={
          hasUnsentChanges
            ? t('settings.signOut.unsent', { count: unsentCount })
            : t(`settings.signOut.description.${role}`)
        }
        confirmLabel={t(
          hasUnsentChanges ? 'settings.signOut.confirmUnsent' : 'settings.signOut.confirm',
        )}
      />
    </>
  );
}

function DeleteAccountItem({ role }: { role: 'parent' | 'teacher' }): ReactElement {
  const { t } = useTranslation();
  const { openDialog, dialogProps } = useConfirmedThunk(
    deleteAccount(),
    t('settings.deleteAccount.deleted'),
  );
  return (
    <>
      <GatedItem
        isDestructive
        icon={UserX}
        title={t('settings.deleteAccount.open')}
        onPress={openDialog}
      />
      <ConfirmationDialog
        {...dialogProps}
        isDestructive
        title={t('settings.deleteAccount.title')}
        description={t(`settings.deleteAccount.description.${role}`)}
        confirmIcon={Trash}
        confirmLabel={t('settings.deleteAccount.confirm')}
      />
    </>
  );
}

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const role = useAppSelector(selectAuthState) === 'teacher' ? 'teacher' : 'parent';
  return (
    <ListGroup title={t(`settings.account.${role}`)}>
      <SignOutItem role={role} />
      <DeleteAccountItem role={role} />
    </ListGroup>
  );
}
