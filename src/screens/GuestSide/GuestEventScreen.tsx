import {
  getGuestStatus,
  getTicketFields,
  GUEST_STATUS_TONES,
  isGuest,
  isLongTitle,
  isReplyPending,
} from '@foyer/domain/guestView';
import Share from 'lucide-react-native/icons/share';
import {
  Button,
  IconButton,
  Notice,
  Screen,
  Section,
  Text,
} from '../../components';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useAppNavigation, type ScreenProps} from '../../navigation/routes';
import type {Registration} from '../../store/ticketsSlice';
import {EventDetails} from './components/EventDetails';
import {FileSection} from './components/FileSection';
import {Outcome} from './components/Outcome';
import {PartySection} from './components/PartySection';
import {QuickActions} from './components/QuickActions';
import {RegistrationGate} from './components/RegistrationGate';
import {ReplyButtons} from './components/ReplyButtons';
import {STATUS_ICONS} from './components/StatusChip';
import {TicketCard} from './components/TicketCard';
import {TicketCode} from './components/TicketCode';
import {WaitlistPosition} from './components/WaitlistPosition';
import {useCancelRegistration} from './useCancelRegistration';
import {useShareTicket} from './useShareTicket';

function GuestEvent({event, registrant}: Registration) {
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const {qrCodeRef, shareTicket} = useShareTicket(event.title);
  const cancelButtonProps = useCancelRegistration(registrant);
  const status = getGuestStatus(event, registrant, now);
  const {state} = status;
  const guest = isGuest(registrant) ? registrant : null;
  const ticketCode = state === 'ended' ? null : (guest?.ticketCode ?? null);
  const isOpenToChanges = state !== 'ended' && state !== 'checkedIn';
  const needsReply = isOpenToChanges && isReplyPending(registrant);
  const canCancel = isOpenToChanges && !needsReply && state !== 'notComing';
  const params = {eventId: event.id, guestId: registrant.id};
  const openReply = () => navigation.navigate('GuestReply', params);

  const ticketHeader = {
    title: 'Your ticket',
    subtitle: 'Works without signal',
    actions: (
      <IconButton icon={Share} label="Share ticket" onPress={shareTicket} />
    ),
  };
  const replyButtons = (needsReply || state === 'notComing') && (
    <ReplyButtons event={event} registrant={registrant} />
  );

  return (
    <Screen
      {...(ticketCode
        ? ticketHeader
        : {
            title:
              state === 'invited' ? 'Your invitation' : 'Your registration',
          })}
      footer={!ticketCode && replyButtons}>
      {ticketCode && state === 'checkedIn' && (
        <Notice tone="success" message={status.message} />
      )}
      <TicketCard
        event={event}
        registrant={registrant}
        now={now}
        fields={guest && ticketCode ? getTicketFields(guest) : []}>
        {ticketCode ? (
          <TicketCode
            ref={qrCodeRef}
            eventId={event.id}
            ticketCode={ticketCode}
          />
        ) : (
          <Outcome
            icon={STATUS_ICONS[state]}
            tone={GUEST_STATUS_TONES[state]}
            title={status.title}
            message={status.message}>
            {state === 'waitlisted' && <WaitlistPosition {...params} />}
          </Outcome>
        )}
      </TicketCard>
      {/* A footer would cover the QR code on a small screen. */}
      {ticketCode !== null && replyButtons}
      {guest && (
        <>
          <QuickActions event={event} guest={guest} now={now} />
          <FileSection eventId={event.id} />
        </>
      )}
      <Section title="About">
        {/* The ticket truncates a long title. */}
        {ticketCode !== null && isLongTitle(event.title) && (
          <Text variant="bodyStrong">{event.title}</Text>
        )}
        <EventDetails event={event} />
      </Section>
      <PartySection
        event={event}
        registrant={registrant}
        onEdit={guest && canCancel ? openReply : null}
      />
      {canCancel && <Button {...cancelButtonProps} variant="dangerText" />}
    </Screen>
  );
}

export function GuestEventScreen({route}: ScreenProps<'GuestEvent'>) {
  return (
    <RegistrationGate {...route.params}>
      {registration => <GuestEvent {...registration} />}
    </RegistrationGate>
  );
}
