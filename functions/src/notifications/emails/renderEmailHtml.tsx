/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {ComponentChildren} from 'preact';
import {render} from 'preact-render-to-string';
import {TICKET_CONTENT_ID, type EmailContent} from './emailContent';
import {DARK_STYLESHEET, styles} from './emailStyles';

const QR_CODE_SIZE = 240;

/** Outlook lays out tables only. */
function Table({
  style,
  class: className,
  children,
}: {
  style?: string;
  class?: string;
  children: ComponentChildren;
}) {
  return (
    <table
      role="presentation"
      width="100%"
      cellPadding="0"
      cellSpacing="0"
      style={style}
      class={className}>
      {children}
    </table>
  );
}

/** Mail clients ignore `white-space`, so line breaks become elements. */
function Lines({text}: {text: string}) {
  return (
    <>
      {text
        .split('\n')
        .map((line, index) => (index === 0 ? line : [<br />, line]))}
    </>
  );
}

function Ticket({partyName, fields}: NonNullable<EmailContent['ticket']>) {
  return (
    <Table style={styles.ticket} class="border">
      <tr>
        {[{caption: 'Guest', value: partyName}, ...fields].map(
          ({caption, value}, index) => (
            <td style={styles.ticketField}>
              <div style={styles.caption} class="secondary">
                {caption}
              </div>
              <div style={index === 0 ? styles.ticketName : styles.ticketValue}>
                {value}
              </div>
            </td>
          ),
        )}
      </tr>
      <tr>
        <td
          colSpan={fields.length + 1}
          style={styles.ticketCode}
          class="border">
          <img
            src={`cid:${TICKET_CONTENT_ID}`}
            alt="Ticket QR code"
            width={QR_CODE_SIZE}
            height={QR_CODE_SIZE}
            style={styles.qrCode}
          />
        </td>
      </tr>
    </Table>
  );
}

function Details({details}: Pick<EmailContent, 'details'>) {
  return (
    <Table style={styles.details}>
      {details.map(({caption, lines: [firstLine, ...otherLines]}) => (
        <tr>
          <td style={styles.detailCaption} class="secondary border">
            {caption}
          </td>
          <td style={styles.detailValue} class="border">
            <b>{firstLine}</b>
            {otherLines.map(line => (
              <div style={styles.detailLine} class="secondary">
                {line}
              </div>
            ))}
          </td>
        </tr>
      ))}
    </Table>
  );
}

function Card({
  imageUrl,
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
          <h1 style={styles.heading}>{heading}</h1>
          {paragraphs.map(text => (
            <p style={styles.paragraph}>
              <Lines text={text} />
            </p>
          ))}
          {quote && (
            <div style={styles.quote} class="quote">
              <Lines text={quote} />
            </div>
          )}
          {ticket && <Ticket {...ticket} />}
          {action && (
            <a href={action.url} style={styles.button}>
              {action.label}
            </a>
          )}
          {details.length > 0 && <Details details={details} />}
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
