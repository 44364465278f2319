import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, AVATAR_IDS, IconBadge, StyledText, TouchTarget } from '../../components';
import type { AvatarId } from '../../domain/types';

interface AvatarPickerProps {
  value: AvatarId;
  onChange(avatar: AvatarId): void;
}

export function AvatarPicker({ value, onChange }: AvatarPickerProps): ReactElement {
  const { t } = useTranslation();
  const label = t('onboarding.child.picture');
  return (
    <View className="gap-1">
      <StyledText variant="labelMedium">{label}</StyledText>
      <View role="radiogroup" aria-label={label} className="-mx-1 flex-row flex-wrap">
        {AVATAR_IDS.map((avatar, index) => (
          <View key={avatar} className="w-1/4 items-center px-1 py-0.5">
            <TouchTarget
              role="radio"
              aria-checked={avatar === value}
              accessibilityLabel={t('onboarding.child.pictureOption', { number: index + 1 })}
              onPress={() => onChange(avatar)}
              className={`w-full max-w-20 rounded-full border-[3px] p-0.5 ${avatar === value ? 'border-primary' : 'border-screenBackground'}`}
            >
              <Avatar avatar={avatar} className="aspect-square w-full" />
              {avatar === value && (
                <View className="absolute -bottom-1 -right-1">
                  <IconBadge size={26} hasOutline />
                </View>
              )}
            </TouchTarget>
          </View>
        ))}
      </View>
    </View>
  );
}
