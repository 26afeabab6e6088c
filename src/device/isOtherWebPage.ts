function removeQueryAndFragment(url: string): string {
  return url.replace(/[?#].*/, '');
}

/** Whether `targetUrl` is an HTTP URL with another origin or path than `pageUrl`. */
export function isOtherWebPage(pageUrl: string, targetUrl: string): boolean {
  return (
    /^https?:/.test(targetUrl) &&
    removeQueryAndFragment(targetUrl) !== removeQueryAndFragment(pageUrl)
  );
}
