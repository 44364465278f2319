import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ListGroup,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  SectionHeader,
  StyledText,
} from '../../components';
import type { ScreenProps } from '../../routes';
import { LIBRARIES_BY_LICENSE } from './libraries';

const SECTION_NAMES = ['text', 'voices', 'fonts', 'pictures'] as const;

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenLayout
      header={<NavigationBar title={t('settings.credits.title')} onBack={navigation.goBack} />}
    >
      <ScrollContent>
        <ListGroup>
          {SECTION_NAMES.map((name) => (
            <View key={name} className="pb-4">
              <SectionHeader title={t(`settings.credits.${name}.title`)} />
              <StyledText color="foregroundMuted">{t(`settings.credits.${name}.body`)}</StyledText>
            </View>
          ))}
          <View>
            <SectionHeader title={t('settings.credits.libraries')} />
            {Object.entries(LIBRARIES_BY_LICENSE).map(([license, libraries]) => (
              <View key={license} className="pb-3">
                <StyledText variant="labelLarge">{license}</StyledText>
                <StyledText variant="bodySmall" color="foregroundMuted">
                  {libraries.join('\n')}
                </StyledText>
              </View>
            ))}
          </View>
        </ListGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}
