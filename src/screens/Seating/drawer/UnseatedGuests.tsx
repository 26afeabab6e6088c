import {formatCount, formatPartyName} from '@foyer/domain/model';
import type {SeatingProposal} from '@foyer/domain/seating';
import type {UnseatedReason} from '@foyer/domain/solver';
import {FlashList} from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useState} from 'react';
import {Avatar, ListRow, Sheet} from '../../../components';
import type {SeatingData} from '../useSeatingData';

const REASON_LABELS: Record<UnseatedReason, string> = {
  contradictory_rules: 'Their seating rules contradict each other',
  party_too_large: 'Their party is bigger than any table',
  group_too_large: 'Their keep-together group is bigger than any table',
  partner_table_unavailable:
    'They must sit with someone whose table is full or reserved',
  apart_rules: 'Every table with room has someone they must be apart from',
  no_free_seats: 'No table has enough free seats',
};

type Props = Pick<SeatingProposal, 'unseatedGuests'> & {seating: SeatingData};

/** The number of guests that a proposal leaves without a seat. It opens the list with each reason. */
export function UnseatedGuests({unseatedGuests, seating}: Props) {
  const [isListOpen, setIsListOpen] = useState(false);
  if (unseatedGuests.length === 0) {
    return null;
  }
  const title = `${formatCount(unseatedGuests.length, 'guest')} couldn’t be seated`;
  return (
    <>
      <ListRow
        variant="plain"
        isDestructive
        icon={CircleAlert}
        title={title}
        onPress={() => setIsListOpen(true)}
      />
      <Sheet
        isVisible={isListOpen}
        isScrollable={false}
        title={title}
        subtitle="Add seats or change the rules, then try again."
        onClose={() => setIsListOpen(false)}>
        <FlashList
          data={unseatedGuests}
          keyExtractor={({guestId}) => guestId}
          renderItem={({item: {guestId, reason}}) => {
            const guest = seating.guestsById.get(guestId);
            return guest ? (
              <ListRow
                variant="plain"
                leading={
                  <Avatar
                    name={guest.name}
                    colour={seating.getGuestColour(guest)}
                  />
                }
                title={formatPartyName(guest)}
                subtitle={REASON_LABELS[reason]}
              />
            ) : null;
          }}
        />
      </Sheet>
    </>
  );
}
