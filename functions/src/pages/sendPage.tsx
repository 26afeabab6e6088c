/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {Response} from 'express';
import type {ComponentChild} from 'preact';
import {render} from 'preact-render-to-string';
import type {Config} from '../services';
import {PublicBaseUrlContext} from './pageUrls';

export function renderHtml(
  {publicBaseUrl}: Config,
  content: ComponentChild,
): string {
  return render(
    <PublicBaseUrlContext.Provider value={publicBaseUrl}>
      {content}
    </PublicBaseUrlContext.Provider>,
  );
}

/** Uses `end`, because `send` would hash an ETag for a page that is never cached. */
export function sendHtml(
  response: Response,
  html: string,
  statusCode = 200,
): void {
  response.status(statusCode).type('html').end(`<!doctype html>${html}`);
}

export function sendPage(
  response: Response,
  config: Config,
  page: ComponentChild,
  statusCode?: number,
): void {
  sendHtml(response, renderHtml(config, page), statusCode);
}
