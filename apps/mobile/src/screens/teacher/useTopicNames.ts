import { useLocalizedText } from '../../i18n';
import { useListTopicsQuery } from '../../store/teacherApi';

/** "Truthful Speech · Self-control", or an empty string until the topics have loaded. */
export function useTopicNames(topicIds: number[]): string {
  const localize = useLocalizedText();
  const { data } = useListTopicsQuery(undefined, { refetchOnMountOrArgChange: false });
  return (data?.topics ?? [])
    .filter(({ id }) => topicIds.includes(id))
    .map((topic) => localize(topic, 'name'))
    .join(' · ');
}
