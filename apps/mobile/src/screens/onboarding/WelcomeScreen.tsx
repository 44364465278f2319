import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  ActionFooter,
  BrandBar,
  Illustration,
  ScreenLayout,
  ScrollContent,
  StyledText,
  TopicEmblem,
  TouchTarget,
  useSnackbar,
} from '../../components';
import { getErrorCode } from '../../api/errors';
import { useLanguage } from '../../i18n';
import type { RequestCredential } from '../../services';
import { useAppDispatch, useDependencies, useRunThunk } from '../../store/hooks';
import { openPrivacyPolicy } from '../../store/thunks/links';
import { signIn } from '../../store/thunks/session';

const MAX_COMPACT_HEIGHT = 700;
const TOPIC_IDS = [1, 2, 3, 4, 5, 6, 7, 8];

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const runThunk = useRunThunk();
  const { services } = useDependencies();
  const { height } = useWindowDimensions();
  const isCompact = height <= MAX_COMPACT_HEIGHT;
  const [isBusy, setIsBusy] = useState(false);

  async function handleSignIn(requestCredential: RequestCredential): Promise<void> {
    setIsBusy(true);
    try {
      await dispatch(signIn(requestCredential, language));
    } catch (error) {
      const isOffline = getErrorCode(error) === 'network';
      showSnackbar(t(isOffline ? 'errors.network' : 'onboarding.welcome.signInFailed'), 'error');
    }
    setIsBusy(false);
  }

  const footer = (
    <ActionFooter>
      <StyledText variant="bodySmall" color="foregroundMuted" className="text-center">
        {t('onboarding.welcome.note')}
      </StyledText>
      <services.SignInButton
        label={t('onboarding.welcome.signIn')}
        isBusy={isBusy}
        onPress={handleSignIn}
      />
      <TouchTarget
        role="link"
        accessibilityLabel={t('onboarding.welcome.privacy')}
        onPress={() => runThunk(openPrivacyPolicy(language))}
        className="-my-2 justify-center self-center px-4"
      >
        <StyledText variant="labelMedium" color="foregroundMuted" className="underline">
          {t('onboarding.welcome.privacy')}
        </StyledText>
      </TouchTarget>
    </ActionFooter>
  );
  return (
    <ScreenLayout header={<BrandBar />} footer={footer}>
      <ScrollContent>
        <View className="-mx-gutter" style={{ height: height * (isCompact ? 0.25 : 0.36) }}>
          <Illustration name="welcome" className="h-full w-full" />
        </View>
        <View className="grow justify-center gap-1 pt-3">
          <StyledText
            role="heading"
            variant={isCompact ? 'titleMedium' : 'headlineLarge'}
            className="text-center"
          >
            {t('onboarding.welcome.title')}
          </StyledText>
          <StyledText
            variant={isCompact ? 'bodySmall' : 'bodyLarge'}
            color="foregroundMuted"
            className="text-center"
          >
            {t('onboarding.welcome.description')}
          </StyledText>
          <View className="mt-2 flex-row flex-wrap justify-center gap-1">
            {TOPIC_IDS.map((topicId) => (
              <TopicEmblem key={topicId} topicId={topicId} size={30} />
            ))}
          </View>
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}
