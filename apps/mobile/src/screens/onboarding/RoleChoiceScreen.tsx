import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  IconBadge,
  Illustration,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  StyledText,
  TouchTarget,
} from '../../components';
import { useRunThunk } from '../../store/hooks';
import { chooseRole, signOut } from '../../store/thunks/session';

const ROLES = ['parent', 'teacher'] as const;

type SelectableRole = (typeof ROLES)[number];

interface RoleOptionProps {
  accountRole: SelectableRole;
  isSelected: boolean;
  onPress(): void;
}

function RoleOption({ accountRole, isSelected, onPress }: RoleOptionProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`onboarding.role.${accountRole}.title`);
  return (
    <TouchTarget
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={title}
      onPress={onPress}
      className={`overflow-hidden rounded-panel border-2 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-divider'}`}
    >
      <Illustration
        name={accountRole === 'parent' ? 'roleParent' : 'roleTeacher'}
        className="aspect-[700/340] w-full"
      />
      <View className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <StyledText variant="titleMedium">{title}</StyledText>
          <StyledText variant="bodySmall" color="foregroundMuted">
            {t(`onboarding.role.${accountRole}.description`)}
          </StyledText>
        </View>
        {isSelected ? (
          <IconBadge size={28} />
        ) : (
          <View className="h-7 w-7 rounded-full border-2 border-outline" />
        )}
      </View>
    </TouchTarget>
  );
}

export function RoleChoiceScreen(): ReactElement {
  const { t } = useTranslation();
  const runThunk = useRunThunk();
  const [selectedRole, setSelectedRole] = useState<SelectableRole>('parent');
  const [isBusy, setIsBusy] = useState(false);

  async function saveRole(): Promise<void> {
    setIsBusy(true);
    await runThunk(chooseRole(selectedRole));
    setIsBusy(false);
  }

  return (
    <ScreenLayout
      header={<NavigationBar onBack={() => runThunk(signOut())} />}
      footer={
        <ActionFooter>
          <ActionButton label={t('common.continue')} onPress={saveRole} isBusy={isBusy} />
        </ActionFooter>
      }
    >
      <ScrollContent>
        <StyledText role="heading" variant="headlineLarge">
          {t('onboarding.role.title')}
        </StyledText>
        <StyledText color="foregroundMuted">{t('onboarding.role.description')}</StyledText>
        <View role="radiogroup" aria-label={t('onboarding.role.title')} className="mt-4 gap-4">
          {ROLES.map((accountRole) => (
            <RoleOption
              key={accountRole}
              accountRole={accountRole}
              isSelected={accountRole === selectedRole}
              onPress={() => setSelectedRole(accountRole)}
            />
          ))}
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}
