import {renderCoverSvg, type CoverName} from '@foyer/domain/covers';
import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop, SvgXml} from 'react-native-svg';

/** A generated cover that fills its parent. */
export function CoverArt({name}: {name: CoverName}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <SvgXml
        xml={renderCoverSvg(name, gradientId)}
        width="100%"
        height="100%"
      />
    </View>
  );
}

/** Darkens its parent towards the bottom, so that white text is legible on any picture. */
export function CoverScrim({topOpacity}: {topOpacity: number}) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor="black" stopOpacity={topOpacity} />
            <Stop offset={0.3} stopColor="black" stopOpacity={topOpacity} />
            <Stop offset={1} stopColor="black" stopOpacity={0.5 + topOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
