import {ResourceView, Screen} from '../../../components';
import {getResourceData} from '../../../hooks/resource';
import type {ScreenProps} from '../../../navigation/routes';
import {ChangeNotice} from '../../Guests/ChangeNotice';
import {useGuestData} from '../../Guests/useGuestData';
import {useCanChangeEvent} from '../useCanChangeEvent';
import {RegistrationSection} from './RegistrationSection';
import {SeatingSection} from './SeatingSection';

export function EventOptionsScreen({route}: ScreenProps<'EventOptions'>) {
  const {eventId} = route.params;
  const resource = useGuestData(eventId);
  const isDisabled = !useCanChangeEvent(eventId);
  return (
    <Screen
      title="Event options"
      subtitle={getResourceData(resource)?.event.title}>
      <ResourceView resource={resource}>
        {data => (
          <>
            <ChangeNotice eventId={eventId} />
            <SeatingSection {...data} isDisabled={isDisabled} />
            <RegistrationSection event={data.event} isDisabled={isDisabled} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
