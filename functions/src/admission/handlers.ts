import type {admissionOperations} from '@foyer/domain/operations';
import type {OperationHandlers} from '../operations/context';
import {linkGuestPage, linkRegistrations} from './accountLinks';
import {addGuest} from './addGuest';
import {addToParties} from './addToParties';
import {deleteGuests} from './deleteGuests';
import {updateEventOptions} from './eventOptions';
import {importGuests} from './importGuests';
import {sendInvitations, sendReplyReminders} from './invitations';
import {registerGuest, resendGuestLink} from './registration';
import {setReply} from './replies';
import {holdTickets, resendTicket, sendTickets} from './ticketDelivery';
import {setGuestCategory, updateGuest} from './updateGuest';
import {admitWaitingParty, leaveWaitlist} from './waitlist';

export const admissionHandlers: OperationHandlers<typeof admissionOperations> =
  {
    addGuest,
    addToParties,
    admitWaitingParty,
    deleteGuests,
    holdTickets,
    importGuests,
    leaveWaitlist,
    linkGuestPage,
    linkRegistrations,
    registerGuest,
    resendGuestLink,
    resendTicket,
    sendInvitations,
    sendReplyReminders,
    sendTickets,
    setGuestCategory,
    setReply,
    updateEventOptions,
    updateGuest,
  };
