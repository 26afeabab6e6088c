export * from './guestStatus';
export * from './registrationView';
