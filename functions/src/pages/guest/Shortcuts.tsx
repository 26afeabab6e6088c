/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {
  CalendarPlus,
  Download,
  Map as MapIcon,
  MessageCircle,
} from 'lucide-preact';
import type {GuestPageData} from './readGuestPage';

type Props = {data: GuestPageData; pagePath: string};

export function Shortcuts({data: {guest, floorPlan, thread}, pagePath}: Props) {
  const unreadCount = thread?.guestUnread ?? 0;
  return (
    <nav class="actions" aria-label="Shortcuts">
      {floorPlan && (
        <a href="#seat">
          <MapIcon size={22} />
          Find my seat
        </a>
      )}
      {guest?.ticketCode && (
        <a href={`${pagePath}/ticket.png`}>
          <Download size={22} />
          Save ticket
        </a>
      )}
      <a href={`${pagePath}/calendar.ics`}>
        <CalendarPlus size={22} />
        Add to calendar
      </a>
      <a href="#compose">
        <MessageCircle size={22} />
        Message host
        {unreadCount > 0 && (
          <span
            class="unread-count"
            role="img"
            aria-label={`${unreadCount} unread`}>
            {unreadCount}
          </span>
        )}
      </a>
    </nav>
  );
}
