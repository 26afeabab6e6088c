import type {Role} from '@foyer/domain/model';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Ticket from 'lucide-react-native/icons/ticket';
import {
  createThemedStyles,
  Icon,
  Row,
  Text,
  Touchable,
  useIsLargeText,
} from '../../components';

const ROLE_OPTIONS = [
  {role: 'host', label: 'I’m hosting', icon: CalendarHeart},
  {role: 'guest', label: 'I’m a guest', icon: Ticket},
] as const;

export function RolePicker({
  value,
  onChange,
}: {
  value: Role;
  onChange: (role: Role) => void;
}) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <Row
      role="radiogroup"
      aria-label="Account type"
      align="stretch"
      canWrap={isLargeText}>
      {ROLE_OPTIONS.map(({role, label, icon}) => (
        <Touchable
          key={role}
          role="radio"
          aria-checked={role === value}
          onPress={() => onChange(role)}
          style={[
            styles.option,
            isLargeText && styles.fullWidthOption,
            role === value && styles.selectedOption,
          ]}>
          <Icon
            icon={icon}
            colour={role === value ? 'brandText' : 'textSecondary'}
          />
          <Text variant="label" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({colours, radii, sizes, spacing}) => ({
  option: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.input,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colours.border,
    borderRadius: radii.button,
    backgroundColor: colours.surface,
  },
  fullWidthOption: {flexBasis: '100%'},
  selectedOption: {
    borderColor: colours.brandText,
    backgroundColor: colours.brandTint,
  },
  label: {flexShrink: 1},
}));
