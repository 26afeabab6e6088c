export * from './ticketPayload';
