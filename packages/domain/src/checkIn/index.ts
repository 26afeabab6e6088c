export * from './attendance';
export * from './conflicts';
export * from './frameFilter';
export * from './queueEntry';
export * from './reminders';
export * from './scanDecision';
export * from './scans';
export * from './ticketPayload';
