export * from './guestStatus';
export * from './partySummary';
export * from './registrationView';
export * from './ticketLayout';
