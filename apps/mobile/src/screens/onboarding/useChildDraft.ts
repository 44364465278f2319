import { useState } from 'react';
import { AVATAR_IDS } from '../../components';
import { findDisplayNameError, type DisplayNameError } from '../../domain/displayName';
import type { AvatarId, Child } from '../../domain/types';
import { useAppSelector } from '../../store/hooks';
import { selectChildren } from '../../store/selectors/children';
import type { ChildForm } from '../../store/thunks/children';

interface DraftValues {
  displayName: string;
  classNumber?: number;
  avatar: AvatarId;
}

export interface ChildDraft {
  values: DraftValues;
  nameError: DisplayNameError | null;
  /** Null until the values can be saved. */
  form: ChildForm | null;
  hasChanges: boolean;
  update(changes: Partial<DraftValues>): void;
}

export function useChildDraft(child?: Child): ChildDraft {
  const siblings = useAppSelector(selectChildren);
  const [initialValues] = useState<DraftValues>(() => {
    const unusedAvatar = AVATAR_IDS.find((id) => !siblings.some(({ avatar }) => avatar === id));
    return child ?? { displayName: '', avatar: unusedAvatar ?? AVATAR_IDS[0] };
  });
  const [values, setValues] = useState(initialValues);
  const { displayName, classNumber, avatar } = values;
  const nameError = findDisplayNameError(displayName);
  return {
    values,
    nameError,
    form: nameError || classNumber === undefined ? null : { displayName, classNumber, avatar },
    hasChanges:
      displayName !== initialValues.displayName ||
      classNumber !== initialValues.classNumber ||
      avatar !== initialValues.avatar,
    update: (changes) => setValues((previous) => ({ ...previous, ...changes })),
  };
}
