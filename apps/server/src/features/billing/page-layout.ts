import escapeHtml from 'escape-html';

const STYLE_SHEET = `
  @font-face { font-family: Inter; font-weight: 100 900; font-display: swap;
    src: url(/fonts/inter-latin.woff2); }
  :root { color-scheme: light dark; --page: #F6F5F2; --card: #FFFFFF; --text: #15181D;
    --muted: #5B626C; --accent: #C2410C; --on-accent: #FFFFFF; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0F1114; --card: #1B1E23; --text: #F3F4F6;
      --muted: #A2A9B4; --accent: #FF8A4C; --on-accent: #15181D; }
  }
  body { margin: 0; padding: 32px 16px; background: var(--page); color: var(--text);
    font: 1rem/1.5 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
  main, form { display: grid; gap: 12px; }
  main { max-width: 400px; margin: 0 auto; padding: 24px; border-radius: 16px;
    background: var(--card); }
  h1, p { margin: 0; }
  h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.6px; }
  p { color: var(--muted); }
  .eyebrow { color: var(--accent); font-size: 0.875rem; font-weight: 600; }
  .action { padding: 14px 16px; border: 0; border-radius: 12px; background: none;
    color: var(--accent); font: inherit; font-weight: 600; text-align: center;
    text-decoration: none; cursor: pointer; }
  .action:active { opacity: 0.7; }
  .primary { margin-top: 12px; background: var(--accent); color: var(--on-accent); }`;

interface Page {
  eyebrow: string;
  title: string;
  paragraphs: string[];
  /** Inserted unescaped, unlike the other fields. */
  actionsHtml: string;
}

/** A page in the app's colors that needs no script. */
export function renderPage({ eyebrow, title, paragraphs, actionsHtml }: Page): string {
  return `<!doctype html>
    <html lang="en">
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <link rel="icon" href="data:,">
    <title>${escapeHtml(title)}</title>
    <style>${STYLE_SHEET}</style>
    <main>
      <p class="eyebrow">${escapeHtml(eyebrow)}</p>
      <h1>${escapeHtml(title)}</h1>
      ${paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('')}
      ${actionsHtml}
    </main>`;
}
