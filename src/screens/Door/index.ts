import type {Screens} from '../../navigation/routes';
import {AttendanceScreen} from './attendance/AttendanceScreen';
import {CheckInConflictsScreen} from './conflicts/CheckInConflictsScreen';
import {ScannerScreen} from './scanner/ScannerScreen';

export const doorScreens = {
  Attendance: AttendanceScreen,
  CheckInConflicts: CheckInConflictsScreen,
  Scanner: ScannerScreen,
} satisfies Screens;
