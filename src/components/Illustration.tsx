import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {useTheme, type Theme} from '../theme';

const SEAT_ANGLES = [0, 60, 120, 180, 240, 300];

/** Each drawing fits a 180 × 160 view box. */
const DRAWINGS = {
  door: colours => (
    <>
      <Path
        d="M50 140V68a40 40 0 0 1 80 0v72Z"
        fill={colours.brandTintStrong}
      />
      <Path d="M66 140V72a24 24 0 0 1 48 0v68Z" fill={colours.brand} />
      <Circle cx={105} cy={102} r={3} fill={colours.onBrand} />
      <Path d="M22 140h136" stroke={colours.text} />
    </>
  ),
  guests: colours => (
    <>
      <G fill={colours.brandTintStrong}>
        <Circle cx={55} cy={72} r={14} />
        <Circle cx={125} cy={72} r={14} />
        <Path d="M31 126v-10a24 24 0 0 1 48 0v10ZM101 126v-10a24 24 0 0 1 48 0v10Z" />
      </G>
      <Circle cx={90} cy={60} r={19} fill={colours.brand} />
      <Path d="M58 126v-9a32 32 0 0 1 64 0v9Z" fill={colours.brand} />
      <Path d="M83 65q7 7 14 0" stroke={colours.onBrand} />
      <Path d="M24 126h132" stroke={colours.text} />
    </>
  ),
  ticket: colours => (
    <>
      <Rect
        x={42}
        y={46}
        width={100}
        height={58}
        rx={10}
        fill={colours.brandTintStrong}
        transform="rotate(-12 90 80)"
      />
      <Path
        d="M46 58h88a8 8 0 0 1 8 8v14a8 8 0 0 0 0 16v14a8 8 0 0 1-8 8H46a8 8 0 0 1-8-8V96a8 8 0 0 0 0-16V66a8 8 0 0 1 8-8Z"
        fill={colours.brand}
      />
      <Path
        d="M58 80h36M58 94h22M114 68v4M114 80v4M114 92v4M114 104v4"
        stroke={colours.onBrand}
      />
    </>
  ),
  seating: colours => (
    <>
      {SEAT_ANGLES.map(angle => (
        <Circle
          key={angle}
          cx={90}
          cy={33}
          r={12}
          fill={colours.brandTintStrong}
          transform={`rotate(${angle} 90 80)`}
        />
      ))}
      <Circle cx={90} cy={80} r={29} fill={colours.brand} />
      <Path d="M80 80h20M90 70v20" stroke={colours.onBrand} />
    </>
  ),
  categories: colours => (
    <>
      <Path
        d="M64 42h58a8 8 0 0 1 8 8v30a8 8 0 0 1-8 8H64L42 65Z"
        fill={colours.brandTintStrong}
        transform="rotate(-14 90 65)"
      />
      <Path
        d="M66 70h64a8 8 0 0 1 8 8v34a8 8 0 0 1-8 8H66L42 95Z"
        fill={colours.brand}
      />
      <Circle cx={66} cy={95} r={4} fill={colours.onBrand} />
      <Path d="M86 88h34M86 102h20" stroke={colours.onBrand} />
    </>
  ),
  files: colours => (
    <>
      <Rect
        x={48}
        y={34}
        width={66}
        height={86}
        rx={10}
        fill={colours.brandTintStrong}
        transform="rotate(-10 81 77)"
      />
      <Path
        d="M74 42h36l22 22v56a10 10 0 0 1-10 10H74a10 10 0 0 1-10-10V52a10 10 0 0 1 10-10Z"
        fill={colours.brand}
      />
      <Path d="M80 82h36M80 96h36M80 110h20" stroke={colours.onBrand} />
    </>
  ),
  messages: colours => (
    <>
      <Path
        d="M92 72h38a16 16 0 0 1 16 16v44l-16-12H92a16 16 0 0 1-16-16V88a16 16 0 0 1 16-16Z"
        fill={colours.brandTintStrong}
      />
      <Path
        d="M54 40h52a16 16 0 0 1 16 16v24a16 16 0 0 1-16 16H56l-18 14V56a16 16 0 0 1 16-16Z"
        fill={colours.brand}
      />
      <Path d="M60 61h40M60 75h24" stroke={colours.onBrand} />
    </>
  ),
  notifications: colours => (
    <>
      <Circle cx={90} cy={116} r={14} fill={colours.brandTintStrong} />
      <Path
        d="M90 36a30 30 0 0 1 30 30v22l10 18a5 5 0 0 1-4 8H54a5 5 0 0 1-4-8l10-18V66a30 30 0 0 1 30-30Z"
        fill={colours.brand}
      />
      <Path d="M74 68a16 16 0 0 1 12-16" stroke={colours.onBrand} />
    </>
  ),
  search: colours => (
    <>
      <Path d="m106 96 24 26" stroke={colours.text} strokeWidth={9} />
      <Circle
        cx={82}
        cy={72}
        r={32}
        fill={colours.brandTintStrong}
        stroke={colours.brand}
        strokeWidth={10}
      />
      <Path d="M66 70a16 16 0 0 1 14-14" stroke={colours.text} />
    </>
  ),
  camera: colours => (
    <>
      <Path
        d="M48 56h16l8-14h36l8 14h16a10 10 0 0 1 10 10v44a10 10 0 0 1-10 10H48a10 10 0 0 1-10-10V66a10 10 0 0 1 10-10Z"
        fill={colours.brand}
      />
      <Circle
        cx={90}
        cy={86}
        r={20}
        fill={colours.onBrandSurface}
        stroke={colours.onBrand}
      />
      <Circle cx={126} cy={70} r={3} fill={colours.onBrand} />
    </>
  ),
  success: colours => (
    <>
      <Circle cx={90} cy={80} r={52} fill={colours.brandTintStrong} />
      <Circle cx={90} cy={80} r={38} fill={colours.brand} />
      <Path d="m74 81 11 11 21-23" stroke={colours.onBrand} strokeWidth={5} />
    </>
  ),
  offline: colours => (
    <>
      <Circle cx={116} cy={60} r={22} fill={colours.brandTintStrong} />
      <Path
        d="M60 114a22 22 0 0 1-2-44 30 30 0 0 1 58 4 20 20 0 0 1 4 40Z"
        fill={colours.brand}
      />
      <Path d="m79 78 18 18M97 78 79 96" stroke={colours.onBrand} />
    </>
  ),
  error: colours => (
    <>
      <Path
        d="m90 42 42 72H48Z"
        fill={colours.brand}
        stroke={colours.brand}
        strokeWidth={16}
      />
      <Path d="M90 68v22M90 104v.5" stroke={colours.onBrand} strokeWidth={5} />
    </>
  ),
} satisfies Record<string, (colours: Theme['colours']) => ReactNode>;

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  width,
}: {
  name: IllustrationName;
  width: number;
}) {
  const {colours} = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 160) / 180} viewBox="0 0 180 160">
        <G
          fill="none"
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round">
          <Circle cx={90} cy={80} r={76} fill={colours.brandTint} />
          <Path
            d="m22 42 9 5M9 88l9-3M146 38l5-8M162 76h10"
            stroke={colours.brandText}
            strokeWidth={4}
          />
          {DRAWINGS[name](colours)}
        </G>
      </Svg>
    </View>
  );
}
