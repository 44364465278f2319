import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  IconButton,
  LanguageSwitch,
  ListItem,
  ScreenLayout,
  StatusView,
  StyledText,
  TitleBar,
} from '../../components';
import type { SchoolClass } from '../../domain/types';
import type { ScreenProps } from '../../routes';
import { getQueryErrorCode } from '../../store/onlineApi';
import { useListClassesQuery } from '../../store/teacherApi';
import { MAX_BAR_FONT_SCALE } from '../../theme';
import { PendingContent } from '../shared/PendingContent';
import { ClassDataList } from './ClassDataList';
import { ClassFormSheet } from './ClassFormSheet';

function ClassItem({
  schoolClass,
  onPress,
}: {
  schoolClass: SchoolClass;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { name, classNumber, memberCount, code } = schoolClass;
  const badge = (
    <View className="h-14 w-14 items-center justify-center rounded-full bg-primaryContainer">
      <StyledText
        variant="headlineSmall"
        color="onPrimaryContainer"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {classNumber}
      </StyledText>
    </View>
  );
  const description = `${t('teacher.studentCount', { count: memberCount })} · ${code}`;
  return <ListItem leading={badge} title={name} description={description} onPress={onPress} />;
}

export function ClassesScreen({ navigation }: ScreenProps<'Classes'>): ReactElement {
  const { t } = useTranslation();
  const query = useListClassesQuery();
  const [isCreating, setIsCreating] = useState(false);
  const openClass = ({ id }: SchoolClass): void =>
    navigation.navigate('ClassDetail', { classId: id });

  const toolbar = (
    <View className="flex-row items-center">
      <IconButton
        icon={Settings}
        accessibilityLabel={t('common.tabs.settings')}
        onPress={() => navigation.navigate('AccountSettings')}
      />
      <LanguageSwitch />
    </View>
  );
  const footer = query.data && (
    <ActionFooter>
      <ActionButton
        icon={Plus}
        label={t('teacher.classes.create')}
        onPress={() => setIsCreating(true)}
      />
    </ActionFooter>
  );
  const placeholder = query.data ? (
    <StatusView
      illustration="empty"
      title={t('teacher.classes.emptyTitle')}
      description={t('teacher.classes.emptyDescription')}
    />
  ) : (
    <PendingContent
      errorCode={getQueryErrorCode(query)}
      failureTitle={t('teacher.classes.loadFailed')}
      onRetry={query.refetch}
    />
  );
  return (
    <ScreenLayout
      header={<TitleBar title={t('teacher.classes.title')} trailing={toolbar} />}
      footer={footer}
    >
      <ClassDataList
        data={query.data?.classes}
        renderItem={({ item }) => <ClassItem schoolClass={item} onPress={() => openClass(item)} />}
        ListEmptyComponent={placeholder}
      />
      {isCreating && <ClassFormSheet onSaved={openClass} onClose={() => setIsCreating(false)} />}
    </ScreenLayout>
  );
}
