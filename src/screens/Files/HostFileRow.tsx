import {formatFileSummary} from '@foyer/domain/files';
import type {EventFile} from '@foyer/domain/model';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {
  IconButton,
  OptionSheet,
  useConfirm,
  useToast,
  type Option,
} from '../../components';
import {useOperation} from '../../hooks/useOperation';
import {EventFileRow} from './EventFileRow';
import {RenameFileSheet} from './RenameFileSheet';
import {useFileDownload} from './useFileDownload';

const MENU_OPTIONS: Option<'rename' | 'save' | 'delete'>[] = [
  {value: 'rename', label: 'Rename', icon: Pencil},
  {value: 'save', label: 'Save to phone', icon: Download},
  {value: 'delete', label: 'Delete', icon: Trash, isDestructive: true},
];

export function HostFileRow({file}: {file: EventFile}) {
  const toast = useToast();
  const confirm = useConfirm();
  const {saveFile} = useFileDownload();
  const deletion = useOperation('deleteFile');
  const [openSheet, setOpenSheet] = useState<'menu' | 'rename' | null>(null);

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: `Delete “${file.name}”?`,
      message: 'Your guests will no longer be able to open it.',
      confirmLabel: 'Delete file',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion
        .run({eventId: file.eventId, fileId: file.id})
        .catch(toast.showError);
    }
  }

  const menuActions = {
    rename: () => setOpenSheet('rename'),
    save: () => saveFile(file),
    delete: confirmDeletion,
  };

  return (
    <>
      <EventFileRow
        file={file}
        actions={
          <IconButton
            icon={Ellipsis}
            label={`Options for ${file.name}`}
            variant="plain"
            isDisabled={deletion.isPending}
            onPress={() => setOpenSheet('menu')}
          />
        }
      />
      <OptionSheet
        isVisible={openSheet === 'menu'}
        title={file.name}
        subtitle={formatFileSummary(file)}
        options={MENU_OPTIONS}
        onSelect={action => menuActions[action]()}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'rename' && (
        <RenameFileSheet file={file} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
