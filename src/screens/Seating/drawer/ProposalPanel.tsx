import {formatCount, formatPartyName} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import type {SeatingProposal} from '@foyer/domain/seating';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {FlashList} from '@shopify/flash-list';
import {useState, type ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {
  Avatar,
  Button,
  createThemedStyles,
  IconButton,
  ListRow,
  Notice,
  Row,
  Sheet,
  Stack,
  Text,
} from '../../../components';
import type {ProposalControls} from '../editing/useProposal';
import {UNSEATED_REASON_LABELS} from '../labels';
import type {SeatingData} from '../useSeatingData';
import {BottomPanel} from './BottomPanel';

/** More than this many unseated guests are listed in a sheet. */
const MAX_INLINE_GUEST_COUNT = 2;

type Props = {
  proposal: SeatingProposal;
  controls: ProposalControls;
  seating: SeatingData;
  ticketBar: ReactNode;
};

function formatSummary({placements, score}: SeatingProposal): string {
  const headcount = placements.reduce(
    (sum, {seatIndexes}) => sum + seatIndexes.length,
    0,
  );
  const tableCount = new Set(placements.map(({tableId}) => tableId)).size;
  const isolation =
    score.isolatedCount === 0
      ? 'Nobody is the only one of their category at a table.'
      : `${formatCount(score.isolatedCount, 'person is', 'people are')} the only one of their category at a table.`;
  return `${formatCount(headcount, 'person', 'people')} at ${formatCount(tableCount, 'table')}. ${isolation}`;
}

export function ProposalPanel({proposal, controls, seating, ticketBar}: Props) {
  const styles = useStyles();
  const [isListOpen, setIsListOpen] = useState(false);
  const {placements, unseatedGuests} = proposal;
  const {isRequesting, isApplying, requestProposal, discardProposal} = controls;
  const isStale = controls.isStale && !isApplying;
  const unseatedTitle = `${formatCount(unseatedGuests.length, 'guest')} couldn’t be seated`;

  function renderUnseatedGuest({
    guestId,
    reason,
  }: SeatingProposal['unseatedGuests'][number]) {
    const guest = seating.guestsById.get(guestId);
    return guest ? (
      <ListRow
        key={guestId}
        variant="plain"
        leading={
          <Avatar name={guest.name} colour={seating.getGuestColour(guest)} />
        }
        title={formatPartyName(guest)}
        subtitle={UNSEATED_REASON_LABELS[reason]}
      />
    ) : null;
  }

  return (
    <BottomPanel>
      <Row style={styles.header}>
        <Stack gap="none" isFlexible>
          <Text role="heading" variant="subheading">
            {placements.length > 0
              ? `Seats for ${formatCount(placements.length, 'guest')}`
              : 'No seats found'}
          </Text>
          <Text variant="small" colour="textSecondary">
            {placements.length > 0
              ? formatSummary(proposal)
              : 'Add tables or change the rules, then try again.'}
          </Text>
        </Stack>
        {placements.length > 0 && (
          <IconButton
            icon={RefreshCw}
            label="Suggest another plan"
            isDisabled={isRequesting || isApplying}
            onPress={requestProposal}
          />
        )}
      </Row>
      <ScrollView alwaysBounceVertical={false} style={styles.details}>
        {isStale && (
          <Notice tone="danger" message={getRefusalMessage('proposal_stale')} />
        )}
        {!isStale && unseatedGuests.length > MAX_INLINE_GUEST_COUNT && (
          <ListRow
            variant="plain"
            isDestructive
            title={unseatedTitle}
            onPress={() => setIsListOpen(true)}
          />
        )}
        {!isStale &&
          unseatedGuests.length > 0 &&
          unseatedGuests.length <= MAX_INLINE_GUEST_COUNT && (
            <>
              <Text variant="label" colour="dangerText">
                {unseatedTitle}
              </Text>
              {unseatedGuests.map(renderUnseatedGuest)}
            </>
          )}
        {ticketBar}
      </ScrollView>
      <Row gap="sm" style={styles.buttons}>
        <Button
          label="Discard"
          variant="neutral"
          style={styles.button}
          isDisabled={isApplying}
          onPress={discardProposal}
        />
        {isStale && (
          <Button
            label="Suggest again"
            style={styles.button}
            isLoading={isRequesting}
            onPress={requestProposal}
          />
        )}
        {!isStale && placements.length > 0 && (
          <Button
            label="Apply"
            style={styles.button}
            isLoading={isApplying || isRequesting}
            onPress={() => controls.applyProposal(proposal)}
          />
        )}
      </Row>
      <Sheet
        isVisible={isListOpen}
        isScrollable={false}
        title={unseatedTitle}
        onClose={() => setIsListOpen(false)}>
        <FlashList
          data={unseatedGuests}
          keyExtractor={({guestId}) => guestId}
          renderItem={({item}) => renderUnseatedGuest(item)}
        />
      </Sheet>
    </BottomPanel>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  header: {paddingTop: spacing.lg, paddingBottom: spacing.xs},
  details: {flexGrow: 0},
  buttons: {paddingTop: spacing.xs, paddingBottom: spacing.md},
  button: {flexGrow: 1},
}));
