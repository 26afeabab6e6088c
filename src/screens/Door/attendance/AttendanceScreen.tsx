import {
  ResourceView,
  Screen,
  SkeletonCard,
  SkeletonList,
} from '../../../components';
import type {ScreenProps} from '../../../navigation/routes';
import {useDoorData} from '../useDoorData';
import {AttendanceOverview} from './AttendanceOverview';
import {useAttendanceRequery} from './useAttendanceRequery';

const SUMMARY_SKELETON_HEIGHT = 156;

export function AttendanceScreen({route}: ScreenProps<'Attendance'>) {
  const resource = useDoorData(route.params.eventId);
  useAttendanceRequery(route.params.eventId);
  if (resource.status === 'ready') {
    return <AttendanceOverview data={resource.data} />;
  }
  const skeleton = (
    <>
      <SkeletonCard height={SUMMARY_SKELETON_HEIGHT} />
      <SkeletonCard height={SUMMARY_SKELETON_HEIGHT} />
      <SkeletonList rowCount={4} />
    </>
  );
  return (
    <Screen title="Attendance">
      <ResourceView resource={resource} skeleton={skeleton}>
        {() => null}
      </ResourceView>
    </Screen>
  );
}
