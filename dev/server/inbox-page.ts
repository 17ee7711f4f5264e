import { escape } from 'es-toolkit';
import type { CaughtMessage } from './inbox';

const MOST_SHOWN = 200;

const STYLE = `
  :root { color-scheme: light dark; font: 16px/1.45 system-ui, sans-serif; }
  body { max-width: 46rem; margin: 0 auto; padding: 2rem 1rem; }
  h1 { margin: 0; padding-bottom: .5rem; border-bottom: 2px solid; }
  h2 { margin: .5rem 0 0; font-size: 1.15rem; }
  article { padding: 1.25rem 0; border-top: 1px solid #8884; }
  header { display: flex; flex-wrap: wrap; gap: .75rem; align-items: baseline; }
  header b { padding: .1rem .5rem; border-radius: 4px; background: #0050c8; color: #fff; font-size: .8rem; }
  header time { margin-left: auto; opacity: .75; }
  article p { margin: .5rem 0 0; white-space: pre-wrap; overflow-wrap: anywhere; }
`;

function article({ channel, to, subject, text, at }: CaughtMessage): string {
  const linked = escape(text.trim()).replace(
    /https?:\/\/\S+/g,
    '<a href="$&" target="_blank">$&</a>',
  );
  return `<article>
    <header>
      <b>${channel === 'sms' ? 'SMS' : 'E-mail'}</b> ${escape(to)}
      <time>${new Date(at).toLocaleString()}</time>
    </header>
    ${subject ? `<h2>${escape(subject)}</h2>` : ''}
    <p>${linked}</p>
  </article>`;
}

export function inboxPage(messages: CaughtMessage[]): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width">
    <meta http-equiv="refresh" content="10">
    <link rel="icon" href="data:,">
    <title>Inbox · Ronde</title>
    <style>${STYLE}</style>
    <h1>Inbox</h1>
    <p>The e-mail and SMS that the development server has sent, newest first. None of it leaves this computer.</p>
    ${messages.slice(-MOST_SHOWN).reverse().map(article).join('') || '<article>Nothing yet. Invite someone from Employees.</article>'}
    </html>`;
}
