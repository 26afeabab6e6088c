export {commitEventChange} from './commitEventChange';
export type {EventDraft} from './EventDraft';
