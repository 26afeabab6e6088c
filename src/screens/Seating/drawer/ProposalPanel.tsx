import {formatCount} from '@foyer/domain/model';
import {getRefusalMessage} from '@foyer/domain/refusals';
import type {SeatingProposal} from '@foyer/domain/seating';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type {ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {
  ButtonRow,
  createThemedStyles,
  IconButton,
  Notice,
  Row,
  Stack,
  Text,
} from '../../../components';
import type {ProposalControls} from '../editing/useProposal';
import type {SeatingData} from '../useSeatingData';
import {BottomPanel} from './BottomPanel';
import {MAX_DRAWER_FONT_SCALE} from './fontScale';
import {UnseatedGuests} from './UnseatedGuests';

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
      ? 'Nobody sits apart from their category.'
      : `${formatCount(score.isolatedCount, 'person sits', 'people sit')} apart from their category.`;
  return `${formatCount(headcount, 'person', 'people')} at ${formatCount(tableCount, 'table')}. ${isolation}`;
}

export function ProposalPanel({proposal, controls, seating, ticketBar}: Props) {
  const styles = useStyles();
  const {placements} = proposal;
  const {isRequesting, isApplying, requestProposal, discardProposal} = controls;
  const isStale = controls.isStale && !isApplying;

  return (
    <BottomPanel>
      <Row style={styles.header}>
        <Stack isFlexible>
          <Text
            role="heading"
            variant="subheading"
            maxFontSizeMultiplier={MAX_DRAWER_FONT_SCALE}>
            {placements.length > 0
              ? `Seats for ${formatCount(placements.length, 'guest')}`
              : 'No seats found'}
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
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}>
        <Text variant="small" colour="textSecondary">
          {placements.length > 0
            ? formatSummary(proposal)
            : 'Add tables or change the rules, then try again.'}
        </Text>
        {isStale ? (
          <Notice tone="danger" message={getRefusalMessage('proposal_stale')} />
        ) : (
          <UnseatedGuests
            unseatedGuests={proposal.unseatedGuests}
            seating={seating}
          />
        )}
      </ScrollView>
      <Stack gap="xs" style={styles.footer}>
        {ticketBar}
        <ButtonRow
          buttons={[
            {
              label: 'Discard',
              variant: 'neutral',
              isDisabled: isApplying,
              onPress: discardProposal,
            },
            isStale && {
              label: 'Suggest again',
              isLoading: isRequesting,
              onPress: requestProposal,
            },
            !isStale &&
              placements.length > 0 && {
                label: 'Apply',
                isLoading: isApplying || isRequesting,
                onPress: () => controls.applyProposal(proposal),
              },
          ]}
        />
      </Stack>
    </BottomPanel>
  );
}

const useStyles = createThemedStyles(({spacing}) => ({
  header: {paddingTop: spacing.md},
  details: {flexGrow: 0},
  detailsContent: {gap: spacing.sm},
  footer: {paddingBottom: spacing.md},
}));
