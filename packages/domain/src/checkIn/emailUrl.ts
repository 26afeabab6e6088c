/** Escaping keeps an address such as `a?bcc=b@example.test` from adding headers. */
export function buildEmailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
