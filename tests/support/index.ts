/*
 * Test support without React Native; `renderApp` is in ./renderApp. Everything
 * except `setUpTestBackend` also works in a plain script.
 *
 *   const backend = setUpTestBackend(); // or `await startTestBackend()` and `backend.stop()`
 *
 *   const host = await createHost(backend, {plan: {guestLimitPerEvent: 5000}});
 *   const event = await createPublishedEvent(host, {capacity: 6});
 *   const guest = await registerGuest(backend, event, {partySize: 2});
 *   await seatGuest(host, guest, await addTable(host, event), 2);
 *
 *   await host.call('publishEvent', {eventId}); // a refusal rejects with {reason, details}
 *   await backend.call('registerGuest', input); // signed out
 *   await backend.readCollection(collections.guests(event.id));
 *   await readEmails(backend, guest.email);
 *
 * Faults: `backend.{inbox,fileServer,pushSender}.setAvailable(false)`,
 * `backend.inbox.rejectedAddresses`, `backend.dropNextResponse(name)`,
 * `backend.outbox.{pause,resume,flush,redeliverAll}` and `backend.clock`.
 */
export * from './startTestBackend';
export * from './accountFixtures';
export * from './emails';
export * from './eventFixtures';
export * from './guestFixtures';
export * from './seatingFixtures';
export * from './setUpTestBackend';
export * from './waitUntil';
