import {formatFileSummary, getFileType} from '@foyer/domain/files';
import type {EventFile} from '@foyer/domain/model';
import Download from 'lucide-react-native/icons/download';
import type {ReactNode} from 'react';
import {ActivityIndicator} from 'react-native';
import {IconButton, ListRow, useTheme} from '../../components';
import {useAppNavigation} from '../../navigation/routes';
import {FILE_ICONS} from './fileIcons';
import {useFileDownload} from './useFileDownload';

/** Opens the viewer. `actions` replaces the save button. */
export function EventFileRow({
  file,
  actions,
}: {
  file: EventFile;
  actions?: ReactNode;
}) {
  const navigation = useAppNavigation();
  const {colours, sizes} = useTheme();
  const {saveFile, isDownloading} = useFileDownload();
  const saveButton = isDownloading ? (
    <ActivityIndicator
      aria-label="Downloading"
      color={colours.brandText}
      style={{width: sizes.touchTarget}}
    />
  ) : (
    <IconButton
      icon={Download}
      label={`Save ${file.name}`}
      variant="plain"
      onPress={() => saveFile(file)}
    />
  );
  return (
    <ListRow
      icon={FILE_ICONS[getFileType(file).kind]}
      title={file.name}
      subtitle={formatFileSummary(file)}
      onPress={() =>
        navigation.navigate('FileViewer', {
          eventId: file.eventId,
          fileId: file.id,
        })
      }
      actions={actions ?? saveButton}
    />
  );
}
