import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  ActionFooter,
  Avatar,
  BrandBar,
  Icon,
  ScreenLayout,
  ScrollContent,
  StreakBadge,
  StyledText,
  TouchTarget,
  useStageAndClassLabel,
} from '../../components';
import type { Child } from '../../domain/types';
import type { ScreenProps } from '../../routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { childSelected } from '../../store/profileSlice';
import { selectChildren } from '../../store/selectors/children';
import { selectLamp } from '../../store/selectors/progress';
import { MAX_CHILD_COUNT } from '../../store/thunks/children';
import { SyncBanner } from '../shared/SyncBanner';
import { useParentGate } from '../shared/useParentGate';

const TILE_CLASS_NAME = 'w-1/2 items-center px-2 py-3';
const PICTURE_CLASS_NAME = 'mb-2 aspect-square w-full max-w-[136px]';

function ProfileTile({ child, onPress }: { child: Child; onPress(): void }): ReactElement {
  const stageAndClass = useStageAndClassLabel()(child.classNumber);
  const lamp = useAppSelector((state) => selectLamp(state, child.id));
  return (
    <View className={TILE_CLASS_NAME}>
      <TouchTarget
        accessibilityLabel={`${child.displayName}, ${stageAndClass}`}
        onPress={onPress}
        className="w-full items-center"
      >
        <View className={PICTURE_CLASS_NAME}>
          <Avatar avatar={child.avatar} className="aspect-square w-full" />
          {lamp.streakDays > 0 && (
            <StreakBadge lamp={lamp} className="absolute -right-2 bottom-0" />
          )}
        </View>
        <StyledText variant="headlineSmall" className="text-center">
          {child.displayName}
        </StyledText>
        <StyledText variant="bodySmall" color="foregroundMuted" className="text-center">
          {stageAndClass}
        </StyledText>
      </TouchTarget>
    </View>
  );
}

function AddChildTile({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const label = t('onboarding.child.addTitle');
  return (
    <View className={TILE_CLASS_NAME}>
      <TouchTarget accessibilityLabel={label} onPress={onPress} className="w-full items-center">
        <View
          className={`${PICTURE_CLASS_NAME} items-center justify-center rounded-full bg-fillMuted`}
        >
          <Icon icon={Plus} color="foregroundMuted" size={44} />
        </View>
        <StyledText variant="labelLarge" color="foregroundMuted" className="text-center">
          {label}
        </StyledText>
      </TouchTarget>
    </View>
  );
}

export function ProfilePickerScreen({ navigation }: ScreenProps<'ProfilePicker'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runBehindGate = useParentGate();
  const children = useAppSelector(selectChildren);

  function openProfile(childId: string): void {
    dispatch(childSelected(childId));
    navigation.reset({ index: 1, routes: [{ name: 'ProfilePicker' }, { name: 'Home' }] });
  }

  const header = (
    <>
      <BrandBar />
      <SyncBanner />
    </>
  );
  const footer = (
    <ActionFooter>
      <ActionButton
        variant="bordered"
        icon={Lock}
        label={t('onboarding.picker.parentArea')}
        onPress={() => runBehindGate(() => navigation.navigate('ParentArea'))}
      />
    </ActionFooter>
  );
  return (
    <ScreenLayout header={header} footer={footer}>
      <ScrollContent className="justify-center">
        <StyledText role="heading" variant="headlineLarge" className="mb-4 text-center">
          {t('onboarding.picker.title')}
        </StyledText>
        <View className="flex-row flex-wrap">
          {children.map((child) => (
            <ProfileTile key={child.id} child={child} onPress={() => openProfile(child.id)} />
          ))}
          {children.length < MAX_CHILD_COUNT && (
            <AddChildTile onPress={() => runBehindGate(() => navigation.navigate('ChildForm'))} />
          )}
        </View>
      </ScrollContent>
    </ScreenLayout>
  );
}
