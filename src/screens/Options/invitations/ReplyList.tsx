import {formatCount, type Guest, type ReplyStatus} from '@foyer/domain/model';
import {FlashList} from '@shopify/flash-list';
import {useCallback, useState, type ReactNode} from 'react';
import {EmptyState, Stack, Text, useTheme} from '../../../components';
import {useIsEventReadOnly} from '../../../hooks/useEvent';
import type {Tone} from '../../../theme';
import {GuestRow} from '../../Guests/GuestRow';
import {GuestSheet} from '../../Guests/sheet/GuestSheet';
import type {GuestData} from '../../Guests/useGuestData';
import {ReplyTiles} from './ReplyTiles';

const EMPTY_STATES = {
  noReply: {
    illustration: 'success',
    title: 'Everyone has replied',
    message: 'Guests you add or import wait here for their invitation.',
  },
  coming: {
    illustration: 'guests',
    title: 'No confirmations yet',
    message: 'Guests appear here when they confirm or register.',
  },
  notComing: {
    illustration: 'guests',
    title: 'Nobody has declined',
    message: 'Guests who decline or cancel appear here.',
  },
} as const;

function getInvitationStatus(guest: Guest): {
  statusLabel?: string;
  statusTone?: Tone;
} {
  if (guest.replyStatus !== 'noReply') {
    return {};
  }
  if (guest.email === null) {
    return {statusLabel: 'No email', statusTone: 'neutral'};
  }
  if (guest.lastEmailStatus === 'failed') {
    return {statusLabel: 'Email failed', statusTone: 'danger'};
  }
  return guest.invitedAt === null
    ? {statusLabel: 'Not invited', statusTone: 'brand'}
    : {
        statusLabel: 'Invited',
        statusTone: 'info',
      };
}

type Props = GuestData & {
  /** Shown above the tiles, and scrolled with the list. */
  notices: ReactNode;
};

export function ReplyList({event, roster, notices}: Props) {
  const {spacing} = useTheme();
  const isReadOnly = useIsEventReadOnly(event.id);
  const [replyStatus, setReplyStatus] = useState<ReplyStatus>('noReply');
  const [openedGuestId, setOpenedGuestId] = useState('');
  const openGuest = useCallback(({id}: Guest) => setOpenedGuestId(id), []);
  const openedGuest = roster.guestsById.get(openedGuestId);
  const guests = roster.guests.filter(
    guest => guest.replyStatus === replyStatus,
  );
  const noEmailCount = guests.filter(({email}) => email === null).length;

  return (
    <>
      <FlashList
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <Stack style={{marginBottom: spacing.md}}>
            {notices}
            <ReplyTiles
              guests={roster.guests}
              value={replyStatus}
              onChange={setReplyStatus}
            />
            {replyStatus === 'noReply' && noEmailCount > 0 && !isReadOnly && (
              <Text variant="small" colour="textSecondary">
                {formatCount(noEmailCount, 'guest has', 'guests have')} no
                email. Tap a name to share their link or record their reply.
              </Text>
            )}
          </Stack>
        }
        data={guests}
        keyExtractor={guest => guest.id}
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[replyStatus]} />}
        renderItem={({item: guest}) => (
          <GuestRow
            guest={guest}
            subtitle={guest.email ?? guest.phone}
            colour={
              roster.categories.find(({id}) => id === guest.categoryId)?.colour
            }
            {...getInvitationStatus(guest)}
            onPress={openGuest}
          />
        )}
      />
      {openedGuest && (
        <GuestSheet
          event={event}
          roster={roster}
          guest={openedGuest}
          isReadOnly={isReadOnly}
          onClose={() => setOpenedGuestId('')}
        />
      )}
    </>
  );
}
