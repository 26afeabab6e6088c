export {commitEventChange, type ChangeOptions} from './commitEventChange';
export type {EventDraft, Listings} from './EventDraft';
