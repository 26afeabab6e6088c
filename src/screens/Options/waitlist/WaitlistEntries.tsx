import type {Event, WaitlistEntry} from '@foyer/domain/model';
import {getErrorMessage} from '@foyer/domain/refusals';
import {FlashList} from '@shopify/flash-list';
import {
  Card,
  createThemedStyles,
  ProgressBar,
  Text,
  UpgradeNotice,
} from '../../../components';
import {formatPlacesTaken} from '../../Events/formatPlacesTaken';
import {useCanChangeEvent} from '../useCanChangeEvent';
import {useWaitlistActions} from './useWaitlistActions';
import {WaitlistRow} from './WaitlistRow';

type Props = {
  event: Event;
  entries: readonly WaitlistEntry[];
  headcount: number;
};

export function WaitlistEntries({event, entries, headcount}: Props) {
  const styles = useStyles();
  const canChange = useCanChangeEvent(event.id);
  const {admitParty, removeParty, upgradeError, isPending} = useWaitlistActions(
    event,
    headcount,
  );
  const {capacity} = event;

  const capacityCard =
    capacity === null ? null : (
      <Card style={styles.capacityCard}>
        <Text variant="subheading" isTabular>
          {formatPlacesTaken(headcount, capacity)}
        </Text>
        <ProgressBar progress={headcount / capacity} label="Places taken" />
        <Text variant="small" colour="textSecondary">
          When someone cancels or you raise the capacity, the earliest parties
          that fit are admitted and emailed.
        </Text>
      </Card>
    );

  return (
    <>
      {upgradeError !== null && (
        <UpgradeNotice message={getErrorMessage(upgradeError)} />
      )}
      <FlashList
        data={[...entries].sort(
          (first, second) => first.sequenceNumber - second.sequenceNumber,
        )}
        keyExtractor={entry => entry.id}
        ListHeaderComponent={capacityCard}
        renderItem={({item: entry, index}) => (
          <WaitlistRow
            entry={entry}
            position={index + 1}
            timeZone={event.timeZone}
            actions={
              canChange
                ? {
                    isDisabled: isPending,
                    onAdmit: () => admitParty(entry),
                    onRemove: () => removeParty(entry),
                  }
                : null
            }
          />
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  capacityCard: {gap: spacing.sm, marginBottom: spacing.md},
}));
