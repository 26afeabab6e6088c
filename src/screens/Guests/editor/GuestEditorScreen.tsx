import {paths} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import {EmptyState, ResourceView, Screen} from '../../../components';
import {combineResources} from '../../../hooks/resource';
import {useDocument} from '../../../hooks/useSubscription';
import type {ScreenProps} from '../../../navigation/routes';
import {useGuestData} from '../useGuestData';
import {GuestForm} from './GuestForm';

const NO_NOTE = {status: 'ready', data: null} as const;

export function GuestEditorScreen({
  route,
  navigation,
}: ScreenProps<'GuestEditor'>) {
  const {eventId, guestId} = route.params;
  const noteResource = useDocument(
    guestId ? paths.guestNote(eventId, guestId) : null,
  );
  const resource = combineResources({
    guestData: useGuestData(eventId),
    guestNote: guestId ? noteResource : NO_NOTE,
  });
  const title = guestId ? 'Edit guest' : 'Add guest';

  if (resource.status === 'ready') {
    const {guestData, guestNote} = resource.data;
    const guest = guestId ? guestData.roster.guestsById.get(guestId) : null;
    if (guest !== undefined) {
      return (
        <GuestForm
          {...guestData}
          title={title}
          guest={guest && {...guest, note: guestNote?.note ?? null}}
        />
      );
    }
  }
  return (
    <Screen title={title}>
      <ResourceView resource={resource}>
        {() => (
          <EmptyState
            illustration="guests"
            title="Guest not found"
            message={getRefusalMessage('guest_not_found')}
            action={{label: 'Back to guests', onPress: navigation.goBack}}
          />
        )}
      </ResourceView>
    </Screen>
  );
}
