/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {isLongTitle} from '@foyer/domain/guestView';
import {render} from 'preact-render-to-string';
import {Action, Details, Lines, Table, Ticket} from './EmailBlocks';
import type {EmailContent} from './emailContent';
import {DARK_STYLESHEET, styles} from './emailStyles';

function Card({
  imageUrl,
  overline,
  heading,
  paragraphs,
  quote,
  ticket,
  details,
  action,
}: EmailContent) {
  return (
    <Table style={styles.card} class="card border">
      {imageUrl && (
        <tr>
          <td>
            <img src={imageUrl} alt="" width={520} style={styles.cover} />
          </td>
        </tr>
      )}
      <tr>
        <td style={styles.content}>
          {overline && (
            <p style={styles.overline} class="brand">
              {overline}
            </p>
          )}
          <h1
            dir="auto"
            style={isLongTitle(heading) ? styles.longHeading : styles.heading}>
            {heading}
          </h1>
          {paragraphs.map(text => (
            <p style={styles.paragraph}>
              <Lines text={text} />
            </p>
          ))}
          {quote && (
            <div dir="auto" style={styles.quote} class="quote">
              <Lines text={quote} />
            </div>
          )}
          {details.length > 0 && <Details details={details} />}
          {ticket && <Ticket {...ticket} />}
          {action && <Action {...action} />}
        </td>
      </tr>
    </Table>
  );
}

export function renderEmailHtml(content: EmailContent): string {
  return `<!doctype html>${render(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{content.subject}</title>
        <style dangerouslySetInnerHTML={{__html: DARK_STYLESHEET}} />
      </head>
      <body style={styles.body} class="page">
        <div role="main" style={styles.column}>
          <div style={styles.preheader}>{content.preheader}</div>
          <div style={styles.wordmark} class="brand">
            Foyer
          </div>
          <Card {...content} />
          <p style={styles.footnote} class="secondary">
            {content.footnote}
          </p>
        </div>
      </body>
    </html>,
  )}`;
}
