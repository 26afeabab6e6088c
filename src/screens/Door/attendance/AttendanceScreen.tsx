import {ResourceView, Screen} from '../../../components';
import type {ScreenProps} from '../../../navigation/routes';
import {useDoorData} from '../useDoorData';
import {AttendanceOverview} from './AttendanceOverview';
import {useAttendanceRequery} from './useAttendanceRequery';

export function AttendanceScreen({route}: ScreenProps<'Attendance'>) {
  const resource = useDoorData(route.params.eventId);
  useAttendanceRequery(route.params.eventId);
  if (resource.status === 'ready') {
    return <AttendanceOverview data={resource.data} />;
  }
  return (
    <Screen title="Attendance">
      <ResourceView resource={resource}>{() => null}</ResourceView>
    </Screen>
  );
}
