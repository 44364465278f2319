import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ChoiceGroup,
  ListGroup,
  ListItem,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
  StatusView,
  TopicEmblem,
} from '../../components';
import type { Booklet } from '../../domain/localRecords';
import { STAGES } from '../../domain/stage';
import { useLocalizedText } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectTopics } from '../../store/selectors/content';
import { selectRecord } from '../../store/selectors/records';
import { fetchBooklet } from '../../store/thunks/booklet';
import { useActiveChild } from '../shared/useActiveChild';
import { ResourceLoader } from './ResourceLoader';

function BookletTopics({ stage, questions }: Booklet): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const topics = useAppSelector(selectTopics);
  if (questions.length === 0) {
    return <StatusView illustration="empty" title={t('rewards.booklet.empty')} />;
  }
  return (
    <ListGroup>
      {topics.map((topic) => {
        const count = questions.filter(({ topicId }) => topicId === topic.id).length;
        return (
          count > 0 && (
            <ListItem
              key={topic.id}
              leading={<TopicEmblem topicId={topic.id} size={52} />}
              title={localize(topic, 'name')}
              description={t('rewards.booklet.questionCount', { count })}
              onPress={() => navigation.navigate('BookletTopic', { stage, topicId: topic.id })}
            />
          )
        );
      })}
    </ListGroup>
  );
}

export function BookletScreen({ navigation }: ScreenProps<'Booklet'>): ReactElement {
  const { t } = useTranslation();
  const [stage, setStage] = useState(useActiveChild().stage);
  const booklet = useAppSelector((state) => selectRecord(state, 'booklets', stage));

  const header = (
    <>
      <NavigationBar title={t('rewards.booklet.title')} onBack={navigation.goBack} />
      <View className="px-gutter pb-2">
        <ChoiceGroup
          accessibilityLabel={t('rewards.booklet.stage')}
          choices={STAGES.map((value) => ({ value, label: t(`common.stage.${value}`) }))}
          value={stage}
          onChange={setStage}
        />
      </View>
    </>
  );
  return (
    <ScreenLayout header={header}>
      <ScrollContent key={stage}>
        {booklet ? (
          <BookletTopics {...booklet} />
        ) : (
          <ResourceLoader
            fetchResource={fetchBooklet(stage)}
            failureTitle={t('rewards.booklet.notStored')}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
