import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {createThemedStyles} from '../theme';
import {Icon} from './Icon';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** A category colour, shown as a dot. */
  colour?: string;
  isDestructive?: boolean;
};

type Props<Value> = {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  options: readonly Option<Value>[];
  /** The option to mark. Omit it for a menu of actions. */
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect: (value: Value) => void;
};

/** Every option of a list with colours has a marker, so that the labels align. */
function OptionMarker({
  icon,
  colour,
}: Pick<Option<unknown>, 'icon' | 'colour'>) {
  const styles = useStyles();
  return icon ? (
    <Icon icon={icon} colour="brandText" />
  ) : (
    <View
      style={[styles.dot, colour ? {backgroundColor: colour} : styles.emptyDot]}
    />
  );
}

/** A single-choice picker or a menu of actions. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: Props<Value>) {
  const styles = useStyles();
  const hasColours = options.some(option => option.colour);
  return (
    <Sheet {...sheetProps}>
      <View style={styles.list}>
        {options.map(
          ({value, label, description, icon, colour, isDestructive}, index) => (
            <ListRow
              key={index}
              variant="plain"
              title={label}
              subtitle={description}
              icon={hasColours ? undefined : icon}
              isDestructive={isDestructive}
              accessibilityLabel={
                value === selectedValue
                  ? [label, description, 'selected'].filter(Boolean).join(', ')
                  : undefined
              }
              leading={
                hasColours && <OptionMarker icon={icon} colour={colour} />
              }
              trailing={
                value === selectedValue && (
                  <Icon icon={Check} colour="brandText" />
                )
              }
              onPress={() => {
                sheetProps.onClose();
                onSelect(value);
              }}
            />
          ),
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  list: {gap: spacing.xs},
  dot: {
    width: sizes.iconSmall,
    height: sizes.iconSmall,
    margin: (sizes.icon - sizes.iconSmall) / 2,
    borderRadius: radii.full,
  },
  emptyDot: {borderWidth: 1, borderColor: colours.inputBorder},
}));
