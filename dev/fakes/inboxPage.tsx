/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {createServer} from 'node:http';
import express from 'express';
import type {ComponentChildren} from 'preact';
import {renderToString} from 'preact-render-to-string';
import type {BackendSettings} from '../backendSettings';
import {requestJson} from '../fetchOrThrow';
import {closeHttpServer, listenOnLoopback} from '../loopback';
import type {ReceivedEmail} from './smtpInbox';

/** The Auth emulator sends no email; it lists the links that it would send. */
type AuthLink = {email: string; requestType: string; oobLink: string};

const AUTH_SUBJECTS: Record<string, string> = {
  VERIFY_EMAIL: 'Verify your email',
  PASSWORD_RESET: 'Reset your password (put the new one in the link)',
};

const STYLE = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui; }
  body { max-width: 56rem; margin: 2rem auto; padding: 0 1rem; }
  table { width: 100%; border-collapse: collapse; }
  td { padding: .5rem .75rem .5rem 0; border-top: 1px solid GrayText; }
  iframe { width: 100%; height: 75vh; border: 1px solid GrayText; background: white; }
  input, button { font: inherit; }
  pre { white-space: pre-wrap; }
`;

function renderPage(title: string, content: ComponentChildren): string {
  return `<!doctype html>${renderToString(
    <html lang="en">
      <meta name="viewport" content="width=device-width" />
      <title>{title}</title>
      <style dangerouslySetInnerHTML={{__html: STYLE}} />
      <h1>{title}</h1>
      {content}
    </html>,
  )}`;
}

function renderList(
  emails: ReceivedEmail[],
  authLinks: AuthLink[],
  query: string,
) {
  const rows = [
    ...emails.map(({to, subject}, index) => ({
      to,
      subject,
      url: `/emails/${index}`,
    })),
    ...authLinks.map(({email, requestType, oobLink}) => ({
      to: email,
      subject: AUTH_SUBJECTS[requestType] ?? requestType,
      url: oobLink,
    })),
  ]
    .filter(({to, subject}) =>
      `${to} ${subject}`.toLowerCase().includes(query.toLowerCase()),
    )
    .reverse();
  return renderPage(
    `Inbox (${rows.length})`,
    <>
      <form>
        <p>
          <input
            name="query"
            value={query}
            aria-label="Recipient or subject"
            placeholder="Recipient or subject"
          />{' '}
          <button>Search or refresh</button>
        </p>
      </form>
      <table>
        {rows.map(({to, subject, url}) => (
          <tr key={url}>
            <td>{to}</td>
            <td>
              <a href={url}>{subject}</a>
            </td>
          </tr>
        ))}
      </table>
    </>,
  );
}

function renderEmail({to, subject, html, text, attachments}: ReceivedEmail) {
  const parts = attachments.map(({cid, filename, contentType, content}) => ({
    cid,
    filename,
    url: `data:${contentType};base64,${content.toString('base64')}`,
  }));
  const inlinedHtml = parts.reduce(
    (result, {cid, url}) => result.replaceAll(`cid:${cid}`, url),
    html,
  );
  return renderPage(
    subject,
    <>
      <p>
        <a href="/">Inbox</a> · To {to}
        {parts.map(({filename, url}) => (
          <span key={url}>
            {' · '}
            <a href={url} download={filename}>
              {filename}
            </a>
          </span>
        ))}
      </p>
      <iframe
        title="Message"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc={`${inlinedHtml}<base target="_blank">`}
      />
      <details>
        <summary>Plain text</summary>
        <pre>{text}</pre>
      </details>
    </>,
  );
}

export async function startInboxPage(
  port: number,
  emails: ReceivedEmail[],
  {authEmulatorHost, projectId}: BackendSettings,
) {
  const app = express()
    .get('/', async ({query}, response) => {
      const {oobCodes} = await requestJson<{oobCodes: AuthLink[]}>(
        'GET',
        `http://${authEmulatorHost}/emulator/v1/projects/${projectId}/oobCodes`,
      );
      response.send(renderList(emails, oobCodes, `${query.query ?? ''}`));
    })
    .get('/emails/:index', ({params}, response) => {
      const email = emails[Number(params.index)];
      return email
        ? response.send(renderEmail(email))
        : response.sendStatus(404);
    });
  const server = createServer(app);
  return {
    url: `http://${await listenOnLoopback(server, port)}`,
    stop: () => closeHttpServer(server),
  };
}
