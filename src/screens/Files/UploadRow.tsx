import {formatFileSize} from '@foyer/domain/files';
import {getErrorMessage, isTransientError} from '@foyer/domain/refusals';
import Upload from 'lucide-react-native/icons/upload';
import {
  Card,
  Icon,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../components';
import type {FileUpload} from './useFileUploads';

type Props = {upload: FileUpload; onRetry: () => void; onDismiss: () => void};

export function UploadRow({
  upload: {name, file, progress, error},
  onRetry,
  onDismiss,
}: Props) {
  if (error !== null) {
    return (
      <Notice
        tone="danger"
        title={`“${name}” wasn’t uploaded`}
        message={getErrorMessage(error)}
        action={
          isTransientError(error)
            ? {label: 'Try again', onPress: onRetry}
            : undefined
        }
        secondaryAction={{label: 'Dismiss', onPress: onDismiss}}
      />
    );
  }
  return (
    <Card>
      <Row>
        <Icon icon={Upload} colour="brandText" />
        <Stack gap="none" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" colour="textSecondary" isTabular>
            Uploading · {Math.round(progress * 100)}% of{' '}
            {formatFileSize(file.sizeBytes)}
          </Text>
        </Stack>
      </Row>
      <ProgressBar progress={progress} label={`Uploading ${name}`} />
    </Card>
  );
}
