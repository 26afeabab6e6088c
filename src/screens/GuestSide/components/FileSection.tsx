import {collections} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {Notice, OfflineNotice, Section} from '../../../components';
import {useCollection} from '../../../hooks/useSubscription';
import {EventFileRow} from '../../Files/EventFileRow';

/** Most events have no files, so loading and empty render nothing. */
export function FileSection({eventId}: {eventId: string}) {
  const files = useCollection(collections.files(eventId));

  switch (files.status) {
    case 'loading':
      return null;
    case 'offline':
      return (
        <OfflineNotice message="You’re offline. Files and messages load when you’re back." />
      );
    case 'error':
      return (
        <Notice
          tone="danger"
          title="The files didn’t load"
          message={getErrorMessage(files.error)}
          action={{label: 'Try again', onPress: files.retry}}
        />
      );
    case 'ready':
      return files.data.length === 0 ? null : (
        <Section title="Files">
          {[...files.data]
            .sort((first, second) => first.uploadedAt - second.uploadedAt)
            .map(file => (
              <EventFileRow key={file.id} file={file} />
            ))}
        </Section>
      );
  }
}
