import {paths} from '@foyer/domain/model';
import {RefusalError} from '@foyer/domain/refusals';
import {DAY_MS} from '@foyer/domain/time';
import {createFunctions} from '../../../functions/src/createFunctions';
import {getJobsPath} from '../../../functions/src/jobs/job';
import {JOBS} from '../../../functions/src/jobs/resumeJob';
import {setUpTestBackend} from '../../support';
import {JOB_CASES, setUpGuests} from './jobCases';

// The test backend does not run `resumeJob`, so an interrupted job stays unfinished.
const backend = setUpTestBackend({deliversNotifications: false});
const jobNames = JOBS.map(({name}) => name);

afterEach(() => jest.restoreAllMocks());

const listJobs = eventId => backend.readCollection(getJobsPath(eventId));

function resumeJob(eventId, jobId) {
  return createFunctions(() => backend.services).resumeJob.run({
    params: {eventId, jobId},
  });
}

/** Five guests then take three commits. */
function reduceChunkSize(jobName) {
  const job = JOBS.find(({name}) => name === jobName);
  jest.replaceProperty(job, 'chunkSize', 2);
  return job;
}

/** Commits the first chunk only, and returns the job's ID. */
async function interruptJob(jobName, {eventId, callAsHost, request}) {
  const job = reduceChunkSize(jobName);
  const {applyChunk} = job;
  const spy = jest
    .spyOn(job, 'applyChunk')
    .mockImplementationOnce(applyChunk)
    .mockRejectedValue(new RefusalError('unavailable'));
  await Promise.allSettled([callAsHost(...request)]);
  spy.mockRestore();
  const records = await listJobs(eventId);
  expect(records).toMatchObject([{name: jobName, nextIndex: 2}]);
  return records[0].id;
}

it('has a case for every job', () => {
  expect(Object.keys(JOB_CASES).sort()).toEqual(jobNames.toSorted());
});

it.each(jobNames)(
  'applies an interrupted %s job once, with a repeated request and a repeated trigger',
  async jobName => {
    const jobCase = await JOB_CASES[jobName](backend);
    const {eventId, callAsHost, request} = jobCase;
    const jobId = await interruptJob(jobName, jobCase);

    await Promise.all([
      Promise.allSettled([callAsHost(...request)]),
      resumeJob(eventId, jobId),
      resumeJob(eventId, jobId),
    ]);

    expect(await jobCase.readResult()).toMatchObject(jobCase.expectedResult);
  },
);

it('commits every chunk before it answers the request', async () => {
  const {eventId, callAsHost, request, readResult} =
    await JOB_CASES.seatingMode(backend);
  reduceChunkSize('seatingMode');

  await callAsHost(...request);

  expect(await readResult()).toEqual([1, 1, 1, 1, 1]);
  expect(await listJobs(eventId)).toEqual([]);
});

it('finishes a job by its trigger alone', async () => {
  const jobCase = await JOB_CASES.eventChanged(backend);

  await resumeJob(jobCase.eventId, await interruptJob('eventChanged', jobCase));

  expect(await jobCase.readResult()).toEqual([1, 1, 1, 1, 1]);
});

it('queues the remaining cancellation notices before a resumed deletion removes the guests', async () => {
  const jobCase = await JOB_CASES.eventCancelled(backend);
  await interruptJob('eventCancelled', jobCase);

  await jobCase.callAsHost('deleteEvent', {
    confirmationTitle: 'Spring Seminar',
  });

  expect(await jobCase.readResult()).toEqual([1, 1, 1, 1, 1]);
  expect(await jobCase.readEvent()).toBeNull();
});

it('skips a guest who arrived between two chunks', async () => {
  const jobCase = await JOB_CASES.arrivalReminders(backend);
  const {eventId, guestIds} = jobCase;
  const jobId = await interruptJob('arrivalReminders', jobCase);
  await backend.firestore
    .doc(paths.guest(eventId, guestIds[4]))
    .update({checkedInAt: Date.now()});

  await resumeJob(eventId, jobId);

  expect(await jobCase.readResult()).toEqual([1, 1, 1, 1, 0]);
});

it.each([
  ['is marked for deletion', {deletedAt: 1}],
  ['has ended', {endAt: 1}],
])('sends no further invitation once the event %s', async (_state, fields) => {
  const jobCase = await JOB_CASES.invitations(backend);
  const {eventId, listEmailTypes} = jobCase;
  const jobId = await interruptJob('invitations', jobCase);
  await backend.firestore.doc(paths.event(eventId)).update(fields);

  await resumeJob(eventId, jobId);

  expect(await listEmailTypes()).toHaveLength(2);
});

it('resumes a job that reached the email quota in the next window', async () => {
  const {host, eventId, callAsHost, countEmails} = await setUpGuests(backend);
  await backend.firestore.doc(`rateLimits/${host.userId}`).update({
    hostInitiatedEmails: {count: 5997, expiresAt: Date.now() + DAY_MS},
  });
  reduceChunkSize('invitations');
  await expect(callAsHost('sendInvitations')).rejects.toMatchObject({
    reason: 'daily_email_limit_reached',
  });
  const [{id: jobId}] = await listJobs(eventId);
  backend.clock.advance(DAY_MS);

  await resumeJob(eventId, jobId);

  expect(await countEmails('invitation')).toEqual([1, 1, 1, 1, 1]);
});
