import { palette } from '@amblekin/core/rules/palette';
import type { Request } from 'express';
import { html, type Html } from './html';

interface PageContent {
  title: string;
  body: Html;
  status?: number;
  /** Lets search engines and caches keep it. */
  isListed?: boolean;
}

/** A page for a browser. It needs no session, and runs no script. */
export interface PublicPage {
  path: string;
  render(params: Request['params']): PageContent | Promise<PageContent>;
}

const style = html`<style>
  :root {
    color-scheme: light dark;
    --page: #fff;
    --panel: #f8f9fa;
    --text: #111827;
    --quiet: #666;
    --accent: ${palette.teal};
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #101214;
      --panel: #1a1f23;
      --text: #f9fafb;
      --quiet: #9fb0b8;
      --accent: ${palette.turquoise};
    }
  }
  body {
    max-width: 36rem;
    margin: auto;
    padding: 24px 20px;
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.55 -apple-system,
      Roboto,
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  header,
  h1,
  h2 {
    font-family: Comfortaa, ui-rounded, sans-serif;
    font-weight: 700;
    line-height: 1.25;
  }
  header {
    color: var(--accent);
    font-size: 1.25rem;
  }
  header,
  h1,
  footer,
  .centred {
    text-align: center;
  }
  h1 {
    margin: 28px 0 16px;
    font-size: 1.75rem;
  }
  h2 {
    margin-top: 32px;
    font-size: 1.125rem;
  }
  li {
    margin: 8px 0;
  }
  a {
    color: var(--accent);
  }
  footer {
    margin-top: 32px;
  }
  footer a {
    display: inline-block;
    padding: 10px;
  }
  .quiet,
  footer {
    color: var(--quiet);
  }
  .code {
    padding: 20px 8px;
    border: 1px solid ${palette.turquoise};
    border-radius: 12px;
    background: var(--panel);
    font:
      700 2rem ui-monospace,
      monospace;
    letter-spacing: 0.08em;
    text-align: center;
    user-select: all;
  }
  .art {
    display: block;
    width: 100%;
    height: auto;
    border-radius: 20px;
  }
</style>`;

export const framed = ({ title, body }: PageContent) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Amblekin</title>
        ${style}
      </head>
      <body>
        <header>Amblekin</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
        <footer>
          Walk together, wherever you are.<br /><a href="/privacy">Privacy</a>
          <a href="/terms">Terms</a>
        </footer>
      </body>
    </html>`.markup;
