/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
  formatEventByline,
  getTicketFields,
  GUEST_STATUS_TONES,
  isLongTicketValue,
  type GuestStatus,
} from '@foyer/domain/guestView';
import {formatPartyName} from '@foyer/domain/model';
import {
  CalendarCheck,
  CalendarX,
  CircleCheck,
  Clock,
  Hourglass,
  MailOpen,
  Ticket,
} from 'lucide-preact';
import {formatTimeAndVenue} from '../components/EventDetails';
import {Hero} from '../components/Hero';
import {Outcome} from '../components/Outcome';
import type {GuestPageData} from './readGuestPage';

const STATUS_ICONS = {
  waitlisted: Hourglass,
  invited: MailOpen,
  notComing: CalendarX,
  awaitingTicket: Clock,
  ticketed: Ticket,
  checkedIn: CircleCheck,
  ended: CalendarCheck,
};

type Props = {data: GuestPageData; status: GuestStatus};

export function TicketCard({data, status}: Props) {
  const {event, registrant, guest, waitlistPosition} = data;
  const ticketSvg = status.state === 'ended' ? null : data.ticketSvg;
  const fields = guest && ticketSvg ? getTicketFields(guest) : [];
  if (waitlistPosition !== null) {
    fields.push({caption: 'In line', value: `#${waitlistPosition}`});
  }
  return (
    <article class="card ticket">
      <Hero event={event}>
        {!ticketSvg && <p class="caption">{formatEventByline(event)}</p>}
        <h1 dir="auto">{event.title}</h1>
        <p class="summary">{formatTimeAndVenue(event)}</p>
      </Hero>
      <dl>
        <div>
          <dt class="caption secondary">Guest</dt>
          <dd class="text">{formatPartyName(registrant)}</dd>
        </div>
        {fields.map(({caption, value}) => (
          <div>
            <dt class="caption secondary">{caption}</dt>
            <dd class={isLongTicketValue(value) ? 'text' : undefined}>
              {value}
            </dd>
          </div>
        ))}
      </dl>
      {ticketSvg ? (
        <div class="outcome">
          <div
            class="qr-code"
            role="img"
            aria-label="Ticket QR code"
            dangerouslySetInnerHTML={{__html: ticketSvg}}
          />
          <p
            class={
              status.state === 'checkedIn' ? 'chip success-tone' : 'secondary'
            }>
            {status.message}
          </p>
        </div>
      ) : (
        <Outcome
          icon={STATUS_ICONS[status.state]}
          tone={GUEST_STATUS_TONES[status.state]}
          title={status.title}>
          {status.message}
        </Outcome>
      )}
    </article>
  );
}
