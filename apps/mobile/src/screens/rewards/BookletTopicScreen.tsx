import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { Divider, NavigationBar, ScreenLayout, useContentContainerStyle } from '../../components';
import { useLocalizedText } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectTopic } from '../../store/selectors/content';
import { selectRecord } from '../../store/selectors/records';
import { BookletQuestion } from './BookletQuestion';

export function BookletTopicScreen({
  navigation,
  route,
}: ScreenProps<'BookletTopic'>): ReactElement {
  const { stage, topicId } = route.params;
  const localize = useLocalizedText();
  const contentContainerStyle = useContentContainerStyle();
  const topic = useAppSelector((state) => selectTopic(state, topicId));
  const booklet = useAppSelector((state) => selectRecord(state, 'booklets', stage));
  return (
    <ScreenLayout
      header={<NavigationBar title={topic && localize(topic, 'name')} onBack={navigation.goBack} />}
    >
      <FlatList
        data={booklet?.questions.filter((question) => question.topicId === topicId)}
        renderItem={({ item, index }) => <BookletQuestion question={item} number={index + 1} />}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={contentContainerStyle}
      />
    </ScreenLayout>
  );
}
