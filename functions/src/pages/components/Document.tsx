/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {MARK_PATH} from '@foyer/domain/brand';
import type {CoverName} from '@foyer/domain/covers';
import type {ComponentChildren} from 'preact';
import {useBasePath} from '../pageUrls';
import {STYLESHEETS} from '../styles';

type DocumentProps = {
  title: string;
  coverName?: CoverName;
  stylesheet?: keyof typeof STYLESHEETS;
  head?: ComponentChildren;
  /** A `foyer://` link to the same content. */
  appUrl?: string;
  children: ComponentChildren;
};

export function Mark({size}: {size: number}) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden="true">
      <path d={MARK_PATH} fill="currentColor" />
    </svg>
  );
}

export function Document({
  title,
  coverName = 'brand',
  stylesheet = 'common',
  head,
  appUrl,
  children,
}: DocumentProps) {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href={`${useBasePath()}/icon.svg`} />
        {head}
        <style dangerouslySetInnerHTML={{__html: STYLESHEETS[stylesheet]}} />
      </head>
      <body class={coverName}>
        {children}
        <footer>
          <span class="wordmark">
            <Mark size={22} />
            Foyer
          </span>
          {appUrl && (
            <a class="link" href={appUrl}>
              Open in the app
            </a>
          )}
        </footer>
      </body>
    </html>
  );
}
