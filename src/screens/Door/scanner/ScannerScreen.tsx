import {EmptyState, ResourceView, Screen} from '../../../components';
import type {Resource} from '../../../hooks/resource';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import type {ScreenProps} from '../../../navigation/routes';
import {ThemeProvider} from '../../../theme';
import type {DoorData} from '../doorData';
import {useDoorData} from '../useDoorData';
import {Scanner} from './Scanner';
import {ScannerSkeleton} from './ScannerSkeleton';

function ScannerUnavailable({
  resource,
  navigation,
  route,
}: ScreenProps<'Scanner'> & {resource: Resource<DoorData>}) {
  if (resource.status === 'offline') {
    return (
      <EmptyState
        illustration="offline"
        title="The guest list isn’t on this phone yet"
        message="Connect to the internet for a moment to download it. After that, check-in works without signal."
      />
    );
  }
  return (
    <ResourceView resource={resource} skeleton={<ScannerSkeleton />}>
      {() => (
        <EmptyState
          illustration="door"
          title="This event has ended"
          message="Check-in is closed. Anything scanned earlier still syncs."
          action={{
            label: 'See attendance',
            onPress: () => navigation.replace('Attendance', route.params),
          }}
        />
      )}
    </ResourceView>
  );
}

export function ScannerScreen(props: ScreenProps<'Scanner'>) {
  const {eventId} = props.route.params;
  const resource = useDoorData(eventId);
  const isEnded = useIsEventReadOnly(eventId);
  return (
    <ThemeProvider scheme="dark">
      {resource.status === 'ready' && !isEnded ? (
        <Scanner data={resource.data} />
      ) : (
        <Screen title="Check-in">
          <ScannerUnavailable {...props} resource={resource} />
        </Screen>
      )}
    </ThemeProvider>
  );
}
