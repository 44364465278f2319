import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, ListGroup, StyledText, TopicEmblem, TouchTarget } from '../../components';
import type { Topic } from '../../domain/types';
import { useLocalizedText } from '../../i18n';

interface TopicChecklistProps {
  topics: Topic[];
  selectedIds: number[];
  onChange(selectedIds: number[]): void;
}

export function TopicChecklist({
  topics,
  selectedIds,
  onChange,
}: TopicChecklistProps): ReactElement {
  const localize = useLocalizedText();
  return (
    <ListGroup>
      {topics.map((topic) => {
        const isSelected = selectedIds.includes(topic.id);
        const otherIds = selectedIds.filter((id) => id !== topic.id);
        return (
          <TouchTarget
            key={topic.id}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={localize(topic, 'name')}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, topic.id])}
            className="flex-row items-center gap-3 py-1.5"
          >
            <TopicEmblem topicId={topic.id} size={36} />
            <StyledText className="flex-1">{localize(topic, 'name')}</StyledText>
            <View
              className={`h-[26px] w-[26px] items-center justify-center rounded-lg border-2 ${isSelected ? 'border-primary bg-primary' : 'border-outline'}`}
            >
              {isSelected && <Icon icon={Check} color="onPrimary" size={18} />}
            </View>
          </TouchTarget>
        );
      })}
    </ListGroup>
  );
}
