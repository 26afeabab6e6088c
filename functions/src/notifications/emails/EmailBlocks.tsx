/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {isLongTicketValue, type TicketField} from '@foyer/domain/guestView';
import type {ComponentChildren} from 'preact';
import {TICKET_CONTENT_ID, type EmailContent} from './emailContent';
import {styles} from './emailStyles';

const QR_CODE_SIZE = 240;

/** Outlook lays out tables only. */
export function Table({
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
export function Lines({text}: {text: string}) {
  return (
    <>
      {text
        .split('\n')
        .map((line, index) => (index === 0 ? line : [<br />, line]))}
    </>
  );
}

function Field({caption, value, isText}: TicketField & {isText: boolean}) {
  return (
    <div style={styles.ticketField}>
      <div style={styles.caption} class="secondary">
        {caption}
      </div>
      <div style={isText ? styles.ticketText : styles.ticketValue}>{value}</div>
    </div>
  );
}

export function Ticket({
  partyName,
  fields,
}: NonNullable<EmailContent['ticket']>) {
  return (
    <Table style={styles.ticket} class="border">
      <tr>
        <td style={styles.ticketFields}>
          <div style={styles.ticketGuest}>
            <Field caption="Guest" value={partyName} isText />
          </div>
          <div style={styles.ticketSeat}>
            {fields.map(field => (
              <Field {...field} isText={isLongTicketValue(field.value)} />
            ))}
          </div>
        </td>
      </tr>
      <tr>
        <td style={styles.ticketCode} class="border">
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

export function Details({details}: Pick<EmailContent, 'details'>) {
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

export function Action({label, url}: NonNullable<EmailContent['action']>) {
  return (
    <Table style={styles.action}>
      <tr>
        <td style={styles.actionCell}>
          <a href={url} style={styles.actionLink}>
            {label}
          </a>
        </td>
      </tr>
    </Table>
  );
}
