import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useRef} from 'react';
import {View} from 'react-native';
import type {
  Camera,
  CameraPermission,
  ScannerViewProps,
} from '../../../src/device';

const SCAN_INTERVAL_MS = 100;
const CONSTRAINTS = {video: {facingMode: 'environment'}};
const VIDEO_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;
const PERMISSIONS: Record<PermissionState, CameraPermission> = {
  granted: 'granted',
  prompt: 'notAsked',
  denied: 'blocked',
};

function stopStream(stream: MediaStream) {
  stream.getTracks().forEach(track => track.stop());
}

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const {videoWidth: width, videoHeight: height} = video;
  const context =
    width > 0 ? new OffscreenCanvas(width, height).getContext('2d') : null;
  if (!context) {
    return undefined;
  }
  context.drawImage(video, 0, 0);
  const {data} = context.getImageData(0, 0, width, height);
  return jsQR(data, width, height, {inversionAttempts: 'dontInvert'})?.data;
}

function ScannerView({isActive, onCode, onError, style}: ScannerViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportCode = useEffectEvent(onCode);
  const reportError = useEffectEvent((error: Error) => onError?.(error));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) {
      return undefined;
    }
    const streamPromise = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    streamPromise.then(
      stream => (video.srcObject = stream),
      error => reportError(error),
    );
    const timer = setInterval(() => {
      const code = decodeFrame(video);
      if (code) {
        reportCode(code);
      }
    }, SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      streamPromise.then(stopStream, () => undefined);
    };
  }, [isActive]);

  return (
    <View style={style}>
      <video ref={videoRef} style={VIDEO_STYLE} autoPlay muted aria-hidden />
    </View>
  );
}

async function getPermission(): Promise<CameraPermission> {
  const devices = await navigator.mediaDevices.enumerateDevices();
  if (!devices.some(device => device.kind === 'videoinput')) {
    return 'noCamera';
  }
  const {state} = await navigator.permissions.query({name: 'camera'});
  return PERMISSIONS[state];
}

async function requestPermission(): Promise<CameraPermission> {
  try {
    stopStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
    return 'granted';
  } catch {
    return (await getPermission()) === 'noCamera' ? 'noCamera' : 'blocked';
  }
}

export const camera: Camera = {getPermission, requestPermission, ScannerView};
