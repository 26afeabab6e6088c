/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {Document, Mark} from './Document';

/** A whole page for a link that leads to no event, or for a failure. */
export function MessagePage({
  title,
  message,
}: {
  title: string;
  message: string;
}) {
  return (
    <Document title={`${title} · Foyer`}>
      <main class="message-page">
        <Mark size={120} />
        <h1>{title}</h1>
        <p class="secondary">{message}</p>
      </main>
    </Document>
  );
}
