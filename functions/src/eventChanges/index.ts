export {commitEventChange, type ChangeOptions} from './commitEventChange';
export type {EventDraft} from './EventDraft';
