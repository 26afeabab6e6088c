/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import type {PublicEvent} from '@foyer/domain/guestView';
import type {ComponentChild} from 'preact';
import type {Config} from '../../services';
import {renderHtml} from '../sendPage';
import {RegistrationPage} from './RegistrationPage';

/** Event text cannot contain it, because rendering escapes `<`. */
const CARD_SLOT = '<slot></slot>';

// Simultaneous requests share one `event` object, so a rush renders the page around the card once.
const pagePartsByEvent = new WeakMap<PublicEvent, string[]>();

export function renderRegistrationPage(
  config: Config,
  event: PublicEvent,
  card: ComponentChild,
): string {
  const pageParts =
    pagePartsByEvent.get(event) ??
    renderHtml(
      config,
      <RegistrationPage event={event}>
        <slot />
      </RegistrationPage>,
    ).split(CARD_SLOT);
  pagePartsByEvent.set(event, pageParts);
  return pageParts.join(renderHtml(config, card));
}
