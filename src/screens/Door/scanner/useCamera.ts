import {useCallback, useEffect, useState} from 'react';
import type {CameraPermission} from '../../../device';
import {useDevice} from '../../../services';

/** `failed` is a permitted camera that reported an error. */
export type CameraStatus = CameraPermission | 'checking' | 'failed';

/** Reads the permission on mount and on each return to the foreground, as from the system settings. */
export function useCamera() {
  const {camera, lifecycle} = useDevice();
  const [status, setStatus] = useState<CameraStatus>('checking');
  const [isForeground, setIsForeground] = useState(true);
  const reportError = useCallback(() => setStatus('failed'), []);

  useEffect(() => lifecycle.subscribe(setIsForeground), [lifecycle]);
  useEffect(() => {
    if (isForeground) {
      camera.getPermission().then(setStatus, reportError);
    }
  }, [camera, isForeground, reportError]);

  return {
    status,
    isForeground,
    reportError,
    requestPermission: () =>
      camera.requestPermission().then(setStatus, reportError),
  };
}
