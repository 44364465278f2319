import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ClassNumberPicker, Icon, StatusChip, StyledText, TextField } from '../../components';
import {
  countNameCharacters,
  MAX_DISPLAY_NAME_LENGTH,
  normalizeDisplayName,
} from '../../domain/displayName';
import { getStage } from '../../domain/stage';
import { useAppSelector } from '../../store/hooks';
import { selectAccount } from '../../store/selectors/session';
import { CONSENT_VERSION } from '../../store/thunks/children';
import { AvatarPicker } from './AvatarPicker';
import type { ChildDraft } from './useChildDraft';

function StageSummary({ classNumber }: { classNumber: number }): ReactElement {
  const { t } = useTranslation();
  const stage = getStage(classNumber);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <StatusChip
        tone="primary"
        label={t('onboarding.child.stage', { stage: t(`common.stage.${stage}`) })}
      />
      <StyledText variant="bodySmall" color="foregroundMuted">
        {t(`onboarding.child.stageDescription.${stage}`)}
      </StyledText>
    </View>
  );
}

function ConsentNotice(): ReactElement | null {
  const { t } = useTranslation();
  const consentVersion = useAppSelector(selectAccount)?.consentVersion ?? 0;
  if (consentVersion >= CONSENT_VERSION) return null;
  return (
    <View className="flex-row gap-2">
      <Icon icon={ShieldCheck} color="foregroundMuted" size={20} />
      <StyledText
        variant="labelSmall"
        color="foregroundMuted"
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {t('onboarding.child.consent')}
      </StyledText>
    </View>
  );
}

interface ChildFieldsProps {
  draft: ChildDraft;
  isNewChild: boolean;
}

export function ChildFields({ draft, isNewChild }: ChildFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, nameError, update } = draft;
  const characterCount = countNameCharacters(normalizeDisplayName(values.displayName));
  const errorText =
    nameError && values.displayName !== ''
      ? t(`onboarding.child.nameError.${nameError}`, { maxLength: MAX_DISPLAY_NAME_LENGTH })
      : undefined;
  return (
    <View className="gap-3">
      <AvatarPicker value={values.avatar} onChange={(avatar) => update({ avatar })} />
      <TextField
        label={t('onboarding.child.name')}
        value={values.displayName}
        onChangeText={(displayName) => update({ displayName })}
        counter={`${characterCount}/${MAX_DISPLAY_NAME_LENGTH}`}
        error={errorText}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <ClassNumberPicker
        value={values.classNumber}
        onChange={(classNumber) => update({ classNumber })}
      />
      {values.classNumber !== undefined && <StageSummary classNumber={values.classNumber} />}
      {isNewChild && <ConsentNotice />}
    </View>
  );
}
