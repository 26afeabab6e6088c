import {View} from 'react-native';
import {createThemedStyles} from '../theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props<Value> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="label"
                colour={isSelected ? 'text' : 'textSecondary'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({colours, radii, shadows, sizes, spacing}) => ({
    track: {
      flexDirection: 'row',
      borderRadius: radii.tile,
      backgroundColor: colours.surfaceMuted,
    },
    segment: {flex: 1, minHeight: sizes.touchTarget, padding: spacing.xs},
    thumb: {flexGrow: 1, justifyContent: 'center', borderRadius: radii.chip},
    selectedThumb: {
      backgroundColor: colours.surfaceRaised,
      boxShadow: shadows.card,
    },
  }),
);
