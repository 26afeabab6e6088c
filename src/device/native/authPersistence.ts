import {getReactNativePersistence, type Persistence} from 'firebase/auth';
import type {Storage} from '../system';
import {storage} from './system';

// The SDK's React Native build exports this function, but its types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: Storage): Persistence;
}

export const authPersistence = getReactNativePersistence(storage);
