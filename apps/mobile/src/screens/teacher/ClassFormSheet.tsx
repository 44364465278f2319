import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionButton,
  BottomSheet,
  ClassNumberPicker,
  FieldError,
  TextField,
} from '../../components';
import { MAX_CLASS_NAME_LENGTH } from '../../domain/classroom';
import { findDisplayNameError, normalizeDisplayName } from '../../domain/displayName';
import type { SchoolClass } from '../../domain/types';
import { useDependencies } from '../../store/hooks';
import { useCreateClassMutation, useRenameClassMutation } from '../../store/teacherApi';
import { useErrorText } from './useErrorText';

interface ClassFormSheetProps {
  /** The class to rename. Without it, the sheet creates one. */
  schoolClass?: SchoolClass;
  onSaved?(schoolClass: SchoolClass): void;
  onClose(): void;
}

export function ClassFormSheet({
  schoolClass,
  onSaved,
  onClose,
}: ClassFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useDependencies().services;
  // One id for every retry, so that a lost response does not create a second class.
  const [classId] = useState(() => schoolClass?.id ?? system.createUuid());
  const [nameInput, setNameInput] = useState(schoolClass?.name ?? '');
  const [classNumber, setClassNumber] = useState(schoolClass?.classNumber);
  const [createClass, creation] = useCreateClassMutation();
  const [renameClass, renaming] = useRenameClassMutation();
  const mutation = schoolClass ? renaming : creation;
  const errorText = useErrorText(mutation);
  const nameError = findDisplayNameError(nameInput, MAX_CLASS_NAME_LENGTH);

  async function saveClass(): Promise<void> {
    if (classNumber === undefined) return;
    const name = normalizeDisplayName(nameInput);
    const { data } = await (schoolClass
      ? renameClass({ classId, name })
      : createClass({ id: classId, name, classNumber }));
    if (!data) return;
    onClose();
    onSaved?.(data);
  }

  const footer = (
    <>
      {errorText && <FieldError message={errorText} />}
      <ActionButton
        label={t('common.save')}
        isDisabled={nameError !== null || classNumber === undefined}
        isBusy={mutation.isLoading}
        onPress={saveClass}
      />
    </>
  );
  return (
    <BottomSheet
      isVisible
      title={t(schoolClass ? 'teacher.manage.rename' : 'teacher.classes.create')}
      onClose={onClose}
      footer={footer}
    >
      <View className="gap-3">
        <TextField
          label={t('teacher.form.name')}
          placeholder={t('teacher.form.placeholder')}
          value={nameInput}
          onChangeText={setNameInput}
          error={
            nameError && nameInput !== ''
              ? t(`onboarding.child.nameError.${nameError}`, { maxLength: MAX_CLASS_NAME_LENGTH })
              : undefined
          }
          autoCorrect={false}
          returnKeyType="done"
        />
        {!schoolClass && <ClassNumberPicker value={classNumber} onChange={setClassNumber} />}
      </View>
    </BottomSheet>
  );
}
