import type {SeatingRule} from '@foyer/domain/model';
import {isRuleBroken} from '@foyer/domain/seating';
import {FlashList} from '@shopify/flash-list';
import Link2 from 'lucide-react-native/icons/link-2';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import {View} from 'react-native';
import {
  createThemedStyles,
  IconButton,
  ListRow,
  Text,
} from '../../../components';
import type {Roster} from '../../../hooks/useRoster';
import {formatRuleGuests, RULE_TYPE_LABELS} from './ruleLabels';

type Props = {
  rules: SeatingRule[];
  roster: Roster;
  onDelete?: (rule: SeatingRule) => void;
};

export function RuleList({rules, roster, onDelete}: Props) {
  const styles = useStyles();
  const renderRule = ({item: rule}: {item: SeatingRule}) => {
    const guestNames = formatRuleGuests(rule, roster.guestsById);
    const isBroken = isRuleBroken(rule, roster.seatsByGuestId);
    return (
      <View style={styles.row}>
        <ListRow
          icon={rule.type === 'together' ? Link2 : Unlink}
          title={guestNames}
          subtitle={`${RULE_TYPE_LABELS[rule.type]}${isBroken ? ' · Not met' : ''}`}
          isDestructive={isBroken}
          actions={
            onDelete && (
              <IconButton
                variant="plain"
                icon={Trash}
                label={`Delete the rule for ${guestNames}`}
                onPress={() => onDelete(rule)}
              />
            )
          }
        />
      </View>
    );
  };
  return (
    <FlashList
      data={rules}
      keyExtractor={rule => rule.id}
      renderItem={renderRule}
      ListFooterComponent={
        <Text variant="small" colour="textSecondary">
          “Seat everyone” never breaks a rule. You get a warning if you do.
        </Text>
      }
    />
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  row: {paddingBottom: spacing.sm},
}));
