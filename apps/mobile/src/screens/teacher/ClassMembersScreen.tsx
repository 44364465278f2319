import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  IconButton,
  ListItem,
  NavigationBar,
  ScreenLayout,
  StatusView,
} from '../../components';
import { toLocalDate } from '../../domain/dates';
import type { ClassMember } from '../../domain/types';
import { formatDayAndMonth, useLanguage } from '../../i18n';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { getQueryErrorCode } from '../../store/onlineApi';
import { selectToday } from '../../store/selectors/session';
import { useListClassMembersQuery, useRemoveClassMemberMutation } from '../../store/teacherApi';
import { PendingContent } from '../shared/PendingContent';
import { ClassDataList } from './ClassDataList';
import { MutationDialog } from './MutationDialog';

function MemberItem({ member, onRemove }: { member: ClassMember; onRemove(): void }): ReactElement {
  const { t } = useTranslation();
  const { utcOffsetMinutes } = useAppSelector(selectToday);
  const joinDate = toLocalDate(Date.parse(member.joinedAt), utcOffsetMinutes);
  const date = formatDayAndMonth(joinDate, useLanguage());
  return (
    <ListItem
      leading={<Avatar avatar={member.avatar} size={44} />}
      title={member.displayName}
      description={t('teacher.members.joinedOn', { date })}
      trailing={
        <IconButton
          icon={UserMinus}
          accessibilityLabel={t('teacher.members.removeLabel', { name: member.displayName })}
          onPress={onRemove}
          className="-mr-3"
        />
      }
    />
  );
}

export function ClassMembersScreen({
  route,
  navigation,
}: ScreenProps<'ClassMembers'>): ReactElement {
  const { t } = useTranslation();
  const { classId } = route.params;
  const query = useListClassMembersQuery(classId);
  const [removeMember] = useRemoveClassMemberMutation();
  const [memberToRemove, setMemberToRemove] = useState<ClassMember>();
  const members = query.data?.members;

  const title = members?.length
    ? t('teacher.studentCount', { count: members.length })
    : t('teacher.members.title');
  const placeholder = members ? (
    <StatusView
      illustration="empty"
      title={t('teacher.members.emptyTitle')}
      description={t('teacher.members.emptyDescription')}
    />
  ) : (
    <PendingContent
      errorCode={getQueryErrorCode(query)}
      failureTitle={t('teacher.members.loadFailed')}
      onRetry={query.refetch}
    />
  );
  return (
    <ScreenLayout header={<NavigationBar title={title} onBack={navigation.goBack} />}>
      <ClassDataList
        data={members}
        keyExtractor={({ childId }) => childId}
        renderItem={({ item }) => (
          <MemberItem member={item} onRemove={() => setMemberToRemove(item)} />
        )}
        ListEmptyComponent={placeholder}
      />
      {memberToRemove && (
        <MutationDialog
          leading={<Avatar avatar={memberToRemove.avatar} size={56} />}
          title={t('teacher.members.removeTitle', { name: memberToRemove.displayName })}
          description={t('teacher.members.removeDescription')}
          confirmLabel={t('teacher.members.remove')}
          runMutation={() => removeMember({ classId, childId: memberToRemove.childId })}
          onClose={() => setMemberToRemove(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
