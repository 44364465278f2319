import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { getErrorCode, type ErrorCode } from '../../api/errors';
import {
  ActionButton,
  ActionFooter,
  CodeInput,
  Illustration,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  StyledText,
  useSnackbar,
} from '../../components';
import { CLASS_CODE_LENGTH } from '../../domain/classCode';
import type { ScreenProps } from '../../routes';
import { useAppDispatch } from '../../store/hooks';
import { joinClass } from '../../store/thunks/contests';
import { useActiveChild } from '../shared/useActiveChild';

// Below this height the picture would push the code field under the keyboard.
const MIN_HEIGHT_FOR_PICTURE = 740;

export function JoinClassScreen({ navigation }: ScreenProps<'JoinClass'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const child = useActiveChild();
  const hasPicture = useWindowDimensions().height >= MIN_HEIGHT_FOR_PICTURE;
  const [code, setCode] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [errorCode, setErrorCode] = useState<ErrorCode>();
  const isComplete = code.length === CLASS_CODE_LENGTH;

  function changeCode(newCode: string): void {
    setCode(newCode);
    setErrorCode(undefined);
  }

  async function submitCode(): Promise<void> {
    if (!isComplete || isBusy) return;
    setIsBusy(true);
    setErrorCode(undefined);
    try {
      const { name } = await dispatch(joinClass(child.id, code));
      showSnackbar(t('contests.join.done', { className: name }), 'success');
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setErrorCode(getErrorCode(error));
      setIsBusy(false);
    }
  }

  const header = <NavigationBar title={t('contests.join.title')} onBack={navigation.goBack} />;
  const footer = (
    <ActionFooter>
      <ActionButton
        label={t('contests.join.submit')}
        isDisabled={!isComplete}
        isBusy={isBusy}
        onPress={submitCode}
      />
    </ActionFooter>
  );
  return (
    <ScreenLayout header={header} footer={footer}>
      <ScrollContent className="gap-3">
        <View className="items-center">
          {hasPicture && <Illustration name="contestWeekly" size={120} className="mb-2 mt-4" />}
          <StyledText role="heading" aria-level={2} variant="headlineSmall" className="text-center">
            {t('contests.join.heading')}
          </StyledText>
          <StyledText color="foregroundMuted" className="text-center">
            {t('contests.join.description')}
          </StyledText>
        </View>
        <CodeInput
          autoFocus
          value={code}
          onChange={changeCode}
          onSubmit={submitCode}
          accessibilityLabel={t('contests.join.field')}
          error={errorCode && t(`errors.${errorCode}`)}
        />
        <StyledText variant="bodySmall" color="foregroundMuted" className="text-center">
          {t(errorCode === 'class_code_not_found' ? 'contests.join.hint' : 'contests.join.privacy')}
        </StyledText>
      </ScrollContent>
    </ScreenLayout>
  );
}
