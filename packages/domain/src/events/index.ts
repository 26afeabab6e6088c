export * from './eventDetails';
export * from './status';
