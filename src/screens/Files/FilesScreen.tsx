import {
  collections,
  MAX_FILE_BYTES,
  MAX_FILE_COUNT,
  MEGABYTE,
} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import Upload from 'lucide-react-native/icons/upload';
import {
  Button,
  EmptyState,
  Notice,
  OfflineNotice,
  ReadOnlyNotice,
  ResourceView,
  Screen,
  Text,
} from '../../components';
import {combineResources, getResourceData} from '../../hooks/resource';
import {useEvent, useIsEventReadOnly} from '../../hooks/useEvent';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCollection} from '../../hooks/useSubscription';
import type {ScreenProps} from '../../navigation/routes';
import {EventFileRow} from './EventFileRow';
import {HostFileRow} from './HostFileRow';
import {UploadRow} from './UploadRow';
import {useFileUploads} from './useFileUploads';

const UPLOAD_HINT = `PDFs, images and Office documents, up to ${MAX_FILE_BYTES / MEGABYTE} MB each.`;

export function FilesScreen({route}: ScreenProps<'Files'>) {
  const {eventId} = route.params;
  const resource = combineResources({
    event: useEvent(eventId),
    files: useCollection(collections.files(eventId)),
  });
  const isReadOnly = useIsEventReadOnly(eventId);
  const isOnline = useIsOnline();
  const {uploads, pickAndUploadFile, retryUpload, removeUpload} =
    useFileUploads(eventId);

  const fileCount = getResourceData(resource)?.files.length ?? 0;
  const isEmpty = fileCount + uploads.length === 0;
  const isFull = fileCount >= MAX_FILE_COUNT;
  const canEdit = isOnline && !isReadOnly;
  const uploadAction = {
    label: 'Upload a file',
    icon: Upload,
    onPress: pickAndUploadFile,
  };

  return (
    <Screen
      title="Files"
      subtitle={
        fileCount > 0 ? `${fileCount} of ${MAX_FILE_COUNT} shared` : undefined
      }
      footer={
        !isEmpty &&
        !isReadOnly && (
          <Button {...uploadAction} isDisabled={!isOnline || isFull} />
        )
      }>
      <ResourceView resource={resource}>
        {({files}) => (
          <>
            {isReadOnly && <ReadOnlyNotice />}
            {!isOnline && (
              <OfflineNotice message="You’re offline. Files need a connection." />
            )}
            {isFull && canEdit && (
              <Notice message={getRefusalMessage('file_limit_reached')} />
            )}
            {isEmpty && (
              <EmptyState
                illustration="files"
                title="No files yet"
                message={
                  isReadOnly
                    ? undefined
                    : `Share a programme, menu or map with your guests. ${UPLOAD_HINT}`
                }
                action={canEdit ? uploadAction : undefined}
              />
            )}
            {uploads.map(upload => (
              <UploadRow
                key={upload.requestId}
                upload={upload}
                onRetry={() => retryUpload(upload)}
                onDismiss={() => removeUpload(upload.requestId)}
              />
            ))}
            {[...files]
              .sort((first, second) => second.uploadedAt - first.uploadedAt)
              .map(file =>
                canEdit ? (
                  <HostFileRow key={file.id} file={file} />
                ) : (
                  <EventFileRow key={file.id} file={file} />
                ),
              )}
            {!isEmpty && !isReadOnly && (
              <Text variant="small" colour="textSecondary" align="center">
                Only this event’s guests can open these. {UPLOAD_HINT}
              </Text>
            )}
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
