import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { Child } from '../../domain/types';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { StyledText } from '../base/StyledText';
import { TouchTarget } from '../base/TouchTarget';
import { Avatar } from '../images/Avatar';

interface ChildTab extends Pick<Child, 'id' | 'displayName' | 'avatar'> {
  pendingTaskCount?: number;
}

interface ChildTabsProps {
  tabs: readonly ChildTab[];
  selectedId: string;
  onSelect(childId: string): void;
}

/** Has its own side padding, so that it scrolls to the edges of the screen. */
export function ChildTabs({ tabs, selectedId, onSelect }: ChildTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View role="tablist" className="flex-row gap-2 px-gutter py-1.5">
        {tabs.map(({ id, displayName: name, avatar, pendingTaskCount: count = 0 }) => {
          const isSelected = id === selectedId;
          return (
            <TouchTarget
              key={id}
              role="tab"
              aria-selected={isSelected}
              accessibilityLabel={count > 0 ? t('common.pendingTasks', { name, count }) : name}
              onPress={() => onSelect(id)}
              className={`min-w-[110px] flex-row items-center gap-1.5 rounded-full border-2 py-1 pl-1.5 pr-4 ${isSelected ? 'border-primary bg-primaryContainer' : 'border-divider'}`}
            >
              <Avatar avatar={avatar} size={38} />
              <StyledText variant="labelLarge">{name}</StyledText>
              {count > 0 && (
                <View className="absolute -right-1 -top-2 min-h-6 min-w-6 items-center justify-center rounded-full bg-inverseBackground px-1.5">
                  <StyledText
                    variant="labelSmall"
                    color="inverseForeground"
                    maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                  >
                    {count}
                  </StyledText>
                </View>
              )}
            </TouchTarget>
          );
        })}
      </View>
    </ScrollView>
  );
}
