import {createContext} from 'preact';
import {useContext} from 'preact/hooks';

export const PublicBaseUrlContext = createContext('');

/** The path prefix of `publicBaseUrl`. Pages link by path, so they stay on the origin that served them. */
export function getBasePath(publicBaseUrl: string): string {
  return new URL(publicBaseUrl).pathname.replace(/\/$/, '');
}

export function useBasePath(): string {
  return getBasePath(useContext(PublicBaseUrlContext));
}
