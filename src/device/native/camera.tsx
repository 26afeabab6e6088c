import {useEffect, useRef, useState} from 'react';
import {View} from 'react-native';
import {
  Camera as CameraView,
  getDefaultCameraDevice,
  useCameraDevice,
  VisionCamera,
  type CameraRef,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type {Camera, CameraPermission, ScannerViewProps} from '../camera';
import {useQrCodeOutput} from './useQrCodeOutput';

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'notAsked',
  authorized: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
};

function ScannerView({
  isActive,
  isTorchOn,
  onCode,
  onError,
  style,
}: ScannerViewProps) {
  const device = useCameraDevice('back');
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const output = useQrCodeOutput(codes => {
    // With two tickets in view, alternating codes would check in both.
    const code = codes.length === 1 ? codes[0] : undefined;
    if (code && isActive) {
      onCode(code);
    }
  });

  // The `torchMode` prop would pass a rejection to `onError`, as if the camera had
  // failed. Android rejects a change that a later change or a stop supersedes.
  const canSetTorch = !!device?.hasTorch && isActive && isRunning;
  useEffect(() => {
    if (canSetTorch) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => undefined);
    }
  }, [canSetTorch, isTorchOn]);

  if (!device) {
    return <View style={style} />;
  }
  return (
    <CameraView
      ref={cameraRef}
      style={style}
      device={device}
      outputs={[output]}
      isActive={isActive}
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onError}
    />
  );
}

async function getPermission(): Promise<CameraPermission> {
  return (await getDefaultCameraDevice('back'))
    ? PERMISSIONS[VisionCamera.cameraPermissionStatus]
    : 'noCamera';
}

async function requestPermission(): Promise<CameraPermission> {
  await VisionCamera.requestCameraPermission();
  const permission = await getPermission();
  // After a first refusal, Android reports `not-determined` again.
  return permission === 'notAsked' ? 'denied' : permission;
}

export const camera: Camera = {getPermission, requestPermission, ScannerView};
