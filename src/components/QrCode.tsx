import {useImperativeHandle, useRef, type Ref} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type Svg from 'react-native-svg';
import {useTheme} from '../theme';

/** Four modules of a version 2 symbol, the smallest that holds a link or a ticket. Larger symbols get more. */
const QUIET_ZONE_RATIO = 4 / 25;

export type QrCodeHandle = {
  /** Resolves to the base64 of a PNG of the code at its rendered size, margin included. */
  exportPng: () => Promise<string>;
};

type Props = {
  value: string;
  /** The side length, margin included. */
  size: number;
  /** Read by screen readers; not displayed. */
  label: string;
  ref?: Ref<QrCodeHandle>;
};

/** Black on opaque white in both schemes, because scanners do not read inverted codes reliably. */
export function QrCode({value, size, label, ref}: Props) {
  const {colours} = useTheme();
  const svgRef = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    exportPng: () =>
      new Promise((resolve, reject) => {
        if (svgRef.current) {
          svgRef.current.toDataURL(resolve);
        } else {
          reject(new Error('exportPng was called after QrCode unmounted.'));
        }
      }),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{width: size, height: size}}>
      <QRCode
        value={value}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={colours.qrModule}
        backgroundColor={colours.qrBackground}
        getRef={(svg: Svg | null) => {
          svgRef.current = svg;
        }}
      />
    </View>
  );
}
