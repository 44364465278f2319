import Pencil from 'lucide-react-native/icons/pencil';
import Settings from 'lucide-react-native/icons/settings';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import {
  ChildTabs,
  Divider,
  ListGroup,
  ListItem,
  NavigationBar,
  ScreenLayout,
  ScrollContent,
} from '../../components';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { selectChildren } from '../../store/selectors/children';
import { selectPendingHomeTasks } from '../../store/selectors/progress';
import { MAX_CHILD_COUNT } from '../../store/thunks/children';
import { CertificateList } from '../rewards/CertificateList';
import { SyncBanner } from '../shared/SyncBanner';
import { ChildProgress } from './ChildProgress';
import { JoinedClasses } from './JoinedClasses';
import { PendingTasks } from './PendingTasks';
import { SpeechModelOffer } from './SpeechModelOffer';
import { TaskHistory } from './TaskHistory';

export function ParentAreaScreen({
  navigation,
  route,
}: ScreenProps<'ParentArea'>): ReactElement | null {
  const { t } = useTranslation();
  const children = useAppSelector(selectChildren);
  const pendingTaskCounts = useAppSelector(
    (state) => children.map(({ id }) => selectPendingHomeTasks(state, id).length),
    shallowEqual,
  );
  const tabs = children.map((child, index) => ({
    ...child,
    pendingTaskCount: pendingTaskCounts[index],
  }));
  const [selectedId, setSelectedId] = useState(
    route.params?.childId ?? tabs.find(({ pendingTaskCount }) => pendingTaskCount > 0)?.id,
  );
  const child = children.find(({ id }) => id === selectedId) ?? children.at(0);
  if (!child) return null;

  const header = (
    <>
      <NavigationBar title={t('parent.title')} onBack={navigation.goBack} />
      <SyncBanner />
      <ChildTabs tabs={tabs} selectedId={child.id} onSelect={setSelectedId} />
    </>
  );
  return (
    <ScreenLayout header={header}>
      <ScrollContent key={child.id}>
        <PendingTasks child={child} />
        <Divider />
        <ChildProgress child={child} />
        <Divider />
        <TaskHistory childId={child.id} />
        <CertificateList childId={child.id} />
        <Divider />
        <JoinedClasses child={child} />
        <SpeechModelOffer />
        <ListGroup>
          <ListItem
            icon={Pencil}
            title={t('parent.editProfile', { name: child.displayName })}
            onPress={() => navigation.navigate('ChildForm', { childId: child.id })}
          />
          {children.length < MAX_CHILD_COUNT && (
            <ListItem
              icon={UserPlus}
              title={t('onboarding.child.addTitle')}
              onPress={() => navigation.navigate('ChildForm')}
            />
          )}
          <ListItem
            icon={Settings}
            title={t('parent.settings')}
            onPress={() => navigation.navigate('AccountSettings')}
          />
        </ListGroup>
      </ScrollContent>
    </ScreenLayout>
  );
}
