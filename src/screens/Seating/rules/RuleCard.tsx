import type {SeatingRule} from '@foyer/domain/model';
import {isRuleBroken} from '@foyer/domain/seating';
import Link2 from 'lucide-react-native/icons/link-2';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Unlink from 'lucide-react-native/icons/unlink';
import {
  Card,
  Chip,
  createThemedStyles,
  IconButton,
  Row,
  Stack,
  Text,
} from '../../../components';
import type {Roster} from '../../../hooks/useRoster';
import {formatRuleGuests, RULE_TYPE_LABELS} from './ruleLabels';

const TYPE_ICONS = {together: Link2, apart: Unlink};

type Props = {
  rule: SeatingRule;
  roster: Roster;
  onDelete?: (rule: SeatingRule) => void;
};

function formatRuleTables(
  {guestIds}: SeatingRule,
  {seatsByGuestId}: Roster,
): string {
  const [first, second] = guestIds.map(id => seatsByGuestId.get(id));
  if (!first || !second) {
    const seat = first ?? second;
    return seat ? `Only one is seated, at ${seat.tableLabel}` : 'No seats yet';
  }
  return first.tableId === second.tableId
    ? `Both at ${first.tableLabel}`
    : `At ${first.tableLabel} and ${second.tableLabel}`;
}

export function RuleCard({rule, roster, onDelete}: Props) {
  const styles = useStyles();
  const guestNames = formatRuleGuests(rule, roster.guestsById);
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Stack gap="sm" isFlexible>
          <Row gap="sm" canWrap>
            <Chip
              label={RULE_TYPE_LABELS[rule.type]}
              icon={TYPE_ICONS[rule.type]}
              tone={rule.type === 'together' ? 'info' : 'neutral'}
            />
            {isRuleBroken(rule, roster.seatsByGuestId) && (
              <Chip label="Not met" icon={TriangleAlert} tone="danger" />
            )}
          </Row>
          <Stack gap="none">
            <Text variant="bodyStrong">{guestNames}</Text>
            <Text variant="small" colour="textSecondary">
              {formatRuleTables(rule, roster)}
            </Text>
          </Stack>
        </Stack>
        {onDelete && (
          <IconButton
            variant="plain"
            icon={Trash}
            label={`Delete the rule for ${guestNames}`}
            onPress={() => onDelete(rule)}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  card: {marginBottom: spacing.sm, paddingRight: spacing.sm},
}));
