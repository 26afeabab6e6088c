import {guestDeletionJob} from '../admission/deleteGuests';
import {seatingModeJob} from '../admission/eventOptions';
import {invitationJob, replyReminderJob} from '../admission/invitations';
import {ticketDeliveryJob} from '../admission/ticketDelivery';
import {waitlistAdmissionJob} from '../admission/waitlist';
import {arrivalReminderJob} from '../attendance/sendArrivalReminders';
import {categoryRemovalJob} from '../categories/deleteCategory';
import {readDocument} from '../documents';
import {cancellationNoticeJob, changeNoticeJob} from '../events/notices';
import {draftTicketJob} from '../events/publishEvent';
import {announcementJob} from '../messages/sendAnnouncement';
import {ticketSyncJob} from '../seating/changeTables';
import type {Services} from '../services';
import {getJobPath, type Job} from './job';
import {runJob} from './runJob';

export const JOBS: readonly Job<unknown>[] = [
  announcementJob,
  arrivalReminderJob,
  cancellationNoticeJob,
  categoryRemovalJob,
  changeNoticeJob,
  draftTicketJob,
  guestDeletionJob,
  invitationJob,
  replyReminderJob,
  seatingModeJob,
  ticketDeliveryJob,
  ticketSyncJob,
  waitlistAdmissionJob,
];

/** Finishes a job whose request may have stopped. Throws on a failure, which makes the platform redeliver the trigger. */
export async function resumeJob(
  services: Services,
  target: {eventId: string; jobId: string},
): Promise<void> {
  const path = getJobPath(target.eventId, target.jobId);
  const record = await readDocument(services.firestore, path);
  if (record === null) {
    return;
  }
  const job = JOBS.find(({name}) => name === record.name);
  if (job === undefined) {
    throw new Error(`Unknown job: name=${record.name} path=${path}`);
  }
  await runJob(services, job, target);
}
