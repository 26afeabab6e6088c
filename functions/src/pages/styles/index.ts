import {createHash} from 'node:crypto';
import {baseStyles} from './base';
import {formStyles} from './forms';
import {guestPageStyles} from './guestPage';

/** Inlined in each page, which then renders after one request. */
export const STYLESHEETS = {
  common: baseStyles + formStyles,
  guestPage: baseStyles + formStyles + guestPageStyles,
};

/** Content security policy sources that allow exactly those style sheets. */
export const STYLESHEET_HASHES = Object.values(STYLESHEETS).map(
  stylesheet =>
    `'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`,
);
