import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ListGroup, ListItem } from '../../components';
import type { SchoolClass } from '../../domain/types';
import { useDeleteClassMutation, useRegenerateClassCodeMutation } from '../../store/teacherApi';
import { ClassFormSheet } from './ClassFormSheet';
import { MutationDialog } from './MutationDialog';

interface ClassOptionsSheetProps {
  schoolClass: SchoolClass;
  onClose(): void;
}

export function ClassOptionsSheet({ schoolClass, onClose }: ClassOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [option, setOption] = useState<'rename' | 'regenerate' | 'delete'>();
  const [regenerateCode] = useRegenerateClassCodeMutation();
  const [deleteClass] = useDeleteClassMutation();
  const { id, name, code } = schoolClass;

  switch (option) {
    case 'rename':
      return <ClassFormSheet schoolClass={schoolClass} onClose={onClose} />;
    case 'regenerate':
      return (
        <MutationDialog
          title={t('teacher.manage.regenerateTitle')}
          description={t('teacher.manage.regenerateDescription', { code })}
          confirmLabel={t('teacher.manage.regenerateConfirm')}
          runMutation={() => regenerateCode(id)}
          onClose={onClose}
        />
      );
    case 'delete':
      return (
        <MutationDialog
          title={t('teacher.manage.deleteTitle', { className: name })}
          description={t('teacher.manage.deleteDescription')}
          confirmLabel={t('teacher.manage.delete')}
          confirmIcon={Trash}
          runMutation={() => deleteClass(id)}
          onClose={onClose}
        />
      );
    case undefined:
      return (
        <BottomSheet isVisible title={t('teacher.manage.open')} onClose={onClose}>
          <ListGroup>
            <ListItem
              icon={Pencil}
              title={t('teacher.manage.rename')}
              onPress={() => setOption('rename')}
            />
            <ListItem
              icon={RefreshCw}
              title={t('teacher.manage.regenerate')}
              onPress={() => setOption('regenerate')}
            />
            <ListItem
              isDestructive
              icon={Trash}
              title={t('teacher.manage.delete')}
              onPress={() => setOption('delete')}
            />
          </ListGroup>
        </BottomSheet>
      );
  }
}
