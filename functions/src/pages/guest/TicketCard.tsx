/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {getTicketFields, type GuestStatus} from '@foyer/domain/guestView';
import {formatPartyName} from '@foyer/domain/model';
import {formatDateTime} from '@foyer/domain/time';
import {
  Armchair,
  CalendarCheck,
  CalendarX,
  Check,
  Hourglass,
  MailOpen,
  Ticket,
} from 'lucide-preact';
import {Hero} from '../components/Hero';
import {Outcome} from '../components/Notice';
import type {GuestPageData} from './readGuestPage';

/** A longer value, such as "Head table", is set in the smaller type of a name. */
const MAX_LARGE_VALUE_LENGTH = 5;

const STATUS_ICONS = {
  waitlisted: Hourglass,
  invited: MailOpen,
  notComing: CalendarX,
  awaitingTicket: Armchair,
  ticketed: Ticket,
  checkedIn: Check,
  ended: CalendarCheck,
};

function TicketField({
  caption,
  value,
  isText,
}: {
  caption: string;
  value: string;
  isText: boolean;
}) {
  return (
    <div>
      <dt class="caption secondary">{caption}</dt>
      <dd class={isText ? 'text' : undefined}>{value}</dd>
    </div>
  );
}

export function TicketCard({
  data,
  status,
}: {
  data: GuestPageData;
  status: GuestStatus;
}) {
  const {event, registrant, guest, ticketSvg, waitlistPosition} = data;
  const fields = guest?.ticketCode ? getTicketFields(guest) : [];
  const isTicketIcon =
    status.state === 'awaitingTicket' && event.seatingMode === 'open';
  return (
    <article class="card ticket">
      <Hero event={event}>
        <h1 dir="auto">{event.title}</h1>
        <p>
          {[formatDateTime(event.startAt, event.timeZone), event.venueName]
            .filter(Boolean)
            .join(' · ')}
        </p>
      </Hero>
      <dl>
        <TicketField
          caption="Guest"
          value={formatPartyName(registrant)}
          isText
        />
        {fields.map(field => (
          <TicketField
            {...field}
            isText={field.value.length > MAX_LARGE_VALUE_LENGTH}
          />
        ))}
        {waitlistPosition && (
          <TicketField
            caption="In line"
            value={`#${waitlistPosition}`}
            isText={false}
          />
        )}
      </dl>
      {ticketSvg && status.state !== 'ended' ? (
        <div class="outcome">
          <div
            class="qr-code"
            role="img"
            aria-label="Ticket QR code"
            dangerouslySetInnerHTML={{__html: ticketSvg}}
          />
          <p
            class={status.state === 'checkedIn' ? 'chip success' : 'secondary'}>
            {status.message}
          </p>
        </div>
      ) : (
        <Outcome
          icon={isTicketIcon ? Ticket : STATUS_ICONS[status.state]}
          title={status.title}>
          {status.message}
        </Outcome>
      )}
    </article>
  );
}
