/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {Response} from 'express';
import type {ComponentChild} from 'preact';
import {render} from 'preact-render-to-string';
import type {Config} from '../services';
import {PublicBaseUrlContext} from './pageUrls';

export function sendPage(
  response: Response,
  {publicBaseUrl}: Config,
  page: ComponentChild,
  statusCode = 200,
): void {
  const html = render(
    <PublicBaseUrlContext.Provider value={publicBaseUrl}>
      {page}
    </PublicBaseUrlContext.Provider>,
  );
  response.status(statusCode).type('html').send(`<!doctype html>${html}`);
}
