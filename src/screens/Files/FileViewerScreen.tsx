import {formatFileSummary, getFileType} from '@foyer/domain/files';
import {paths, type EventFile} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {
  Button,
  EmptyState,
  IconButton,
  ResourceView,
  Screen,
} from '../../components';
import {getResourceData} from '../../hooks/resource';
import {useDocument} from '../../hooks/useSubscription';
import type {ScreenProps} from '../../navigation/routes';
import {useDevice} from '../../services';
import {FilePreview} from './FilePreview';
import {useFileDownload} from './useFileDownload';

export function FileViewerScreen({
  navigation,
  route,
}: ScreenProps<'FileViewer'>) {
  const {views} = useDevice();
  const resource = useDocument(
    paths.file(route.params.eventId, route.params.fileId),
  );
  const loadedFile = getResourceData(resource);
  const {saveFile, shareFile, isDownloading} = useFileDownload();
  const canPreview =
    loadedFile !== null &&
    (getFileType(loadedFile).kind === 'pdf' ||
      views.canWebViewDisplay(loadedFile.mimeType));

  function renderFile(file: EventFile | null) {
    if (file === null) {
      return (
        <EmptyState
          illustration="files"
          title="File not found"
          message={getRefusalMessage('file_not_found')}
          action={{label: 'Go back', onPress: navigation.goBack}}
        />
      );
    }
    if (canPreview) {
      return <FilePreview file={file} />;
    }
    return (
      <EmptyState
        illustration="files"
        title={`${getFileType(file).label} file`}
        message="Foyer can’t show it on this phone, but another app can."
        action={{
          label: 'Open in another app',
          icon: Share,
          isLoading: isDownloading,
          onPress: () => shareFile(file),
        }}
      />
    );
  }

  return (
    <Screen
      layout={canPreview ? 'bleed' : 'scroll'}
      title={loadedFile?.name ?? 'File'}
      subtitle={loadedFile ? formatFileSummary(loadedFile) : undefined}
      actions={
        loadedFile && (
          <IconButton
            icon={Share}
            label="Share"
            isDisabled={isDownloading}
            onPress={() => shareFile(loadedFile)}
          />
        )
      }
      footer={
        loadedFile && (
          <Button
            label="Save to phone"
            variant="secondary"
            icon={Download}
            isLoading={isDownloading}
            onPress={() => saveFile(loadedFile)}
          />
        )
      }>
      <ResourceView resource={resource}>{renderFile}</ResourceView>
    </Screen>
  );
}
