import type {SeatingRule} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import {createThemedStyles, Text} from '../../../components';
import type {Roster} from '../../../hooks/useRoster';
import {RuleCard} from './RuleCard';

type Props = {
  rules: SeatingRule[];
  roster: Roster;
  onDelete?: (rule: SeatingRule) => void;
};

export function RuleList({rules, ...cardProps}: Props) {
  const styles = useStyles();
  return (
    <FlashList
      data={rules}
      keyExtractor={rule => rule.id}
      renderItem={({item}) => <RuleCard rule={item} {...cardProps} />}
      ListFooterComponent={
        <Text variant="small" colour="textSecondary" style={styles.note}>
          “Seat everyone” follows every rule. Foyer warns you if a seat that you
          choose breaks one.
        </Text>
      }
    />
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  note: {paddingVertical: spacing.sm},
}));
