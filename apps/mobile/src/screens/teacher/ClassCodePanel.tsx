import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  Avatar,
  CodeCells,
  Icon,
  Panel,
  StyledText,
  TouchTarget,
  useSnackbar,
} from '../../components';
import type { SchoolClass } from '../../domain/types';
import { useDependencies } from '../../store/hooks';
import { useListClassMembersQuery } from '../../store/teacherApi';

const AVATAR_COUNT = 3;

function MembersLink({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const members = useListClassMembersQuery(schoolClass.id).data?.members;
  const label = t('teacher.code.joinedCount', {
    memberCount: members?.length ?? schoolClass.memberCount,
  });
  return (
    <TouchTarget
      accessibilityLabel={`${t('teacher.members.title')}, ${label}`}
      onPress={() => navigation.navigate('ClassMembers', { classId: schoolClass.id })}
      className="-mr-1 flex-row items-center pl-2"
    >
      {members?.slice(0, AVATAR_COUNT).map(({ childId, avatar }) => (
        <View key={childId} className="-ml-2 rounded-full border-2 border-containerBackground">
          <Avatar avatar={avatar} size={28} />
        </View>
      ))}
      <StyledText variant="bodySmall" color="foregroundMuted" className="pl-1.5">
        {label}
      </StyledText>
      <Icon icon={ChevronRight} color="foregroundMuted" size={20} />
    </TouchTarget>
  );
}

export function ClassCodePanel({ schoolClass }: { schoolClass: SchoolClass }): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { sharing } = useDependencies().services;
  const { code, name } = schoolClass;
  const showFailure = (): void => showSnackbar(t('errors.unknown'), 'error');

  function copyCode(): void {
    sharing
      .copyText(code)
      .then(() => showSnackbar(t('teacher.code.copied'), 'success'), showFailure);
  }

  function shareCode(): void {
    sharing.shareText(t('teacher.code.invitation', { className: name, code })).catch(showFailure);
  }

  const buttonProps = { variant: 'bordered', isCompact: true, className: 'grow' } as const;
  return (
    <Panel className="px-4 pb-4 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <StyledText variant="labelMedium" color="foregroundMuted">
          {t('teacher.code.title')}
        </StyledText>
        <MembersLink schoolClass={schoolClass} />
      </View>
      <CodeCells code={code} />
      <View className="mt-3 flex-row flex-wrap gap-grid">
        <ActionButton
          {...buttonProps}
          icon={Copy}
          label={t('teacher.code.copy')}
          onPress={copyCode}
        />
        <ActionButton
          {...buttonProps}
          icon={Share2}
          label={t('common.share')}
          onPress={shareCode}
        />
      </View>
    </Panel>
  );
}
