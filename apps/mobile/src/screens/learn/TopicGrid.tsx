import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, StyledText, TouchTarget } from '../../components';
import { useLocalizedText } from '../../i18n';
import type { TopicProgress } from '../../store/selectors/progress';
import { MAX_BAR_FONT_SCALE, useThemeColors, useTopicColors } from '../../theme';
import { TopicRing } from './TopicRing';

function TopicTile({ progress }: { progress: TopicProgress }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topic, lessons, completedCount } = progress;
  const { tint, accent } = useTopicColors(topic.id);
  const { screenBackground } = useThemeColors();
  const name = useLocalizedText()(topic, 'name');
  const count = lessons.length;
  return (
    <TouchTarget
      accessibilityLabel={`${name}, ${t('learn.lessonsDone', { completedCount, count })}`}
      onPress={() => navigation.navigate('Topic', { topicId: topic.id })}
      className="grow basis-2/5 items-center rounded-panel px-2 py-2.5"
      style={{ backgroundColor: tint }}
    >
      <View aria-hidden>
        <TopicRing progress={progress} size={84} trackColor={screenBackground} />
      </View>
      <View className="min-h-11 max-w-full grow justify-center pt-1">
        <StyledText
          variant="labelMedium"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="text-center"
        >
          {name}
        </StyledText>
      </View>
      <View className="absolute right-2 top-2">
        {count > 0 && completedCount === count ? (
          <View
            className="h-6 w-6 items-center justify-center rounded-full"
            style={{ backgroundColor: accent }}
          >
            <Icon icon={Check} color="onStatus" size={15} strokeWidth={3} />
          </View>
        ) : (
          <StyledText
            variant="labelSmall"
            color="foregroundMuted"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {completedCount}/{count}
          </StyledText>
        )}
      </View>
    </TouchTarget>
  );
}

export function TopicGrid({ topics }: { topics: TopicProgress[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-grid">
      {topics.map((progress) => (
        <TopicTile key={progress.topic.id} progress={progress} />
      ))}
    </View>
  );
}
