export * from './checkAdmission';
export * from './partySchemas';
export * from './recipients';
export {
  MAX_BULK_GUEST_COUNT,
  type ImportResult,
  type PartyAdditionResult,
  type RegistrationResult,
} from './operations';
