import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@ride/core/accounts/accountFields';
import { DARK_COLORS, LIGHT_COLORS as COLORS } from '@ride/core/design/colors';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Mail } from '../../mail/Mailer';

const APP_NAME = 'Horse Riding Tracker';
const INSTRUCTION = `Enter this code in the app to sign in. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const WARNING = 'If you didn’t ask for a code, you can ignore this email. We will never ask you to share it.';

// Some mail clients drop style sheets, web fonts and SVG, so the design is inline styles on system fonts.
const TITLE_FONT = 'Georgia, serif';
const STYLES = {
  body: {
    margin: 0,
    padding: '32px 16px',
    background: COLORS.background,
    color: COLORS.text,
    font: '16px/1.5 -apple-system, Helvetica, Arial, sans-serif',
  },
  card: { maxWidth: 480, margin: '0 auto', borderRadius: 20, overflow: 'hidden', background: COLORS.surface },
  header: { padding: 28, background: COLORS.heroBackground, borderBottom: `4px solid ${COLORS.heroAccent}` },
  brand: { margin: 0, color: COLORS.onHero, font: `bold 22px/1.3 ${TITLE_FONT}` },
  tagline: { margin: '4px 0 0', color: COLORS.onHeroSecondary, fontSize: 14 },
  content: { padding: 28 },
  title: { margin: '0 0 8px', font: `bold 26px/1.25 ${TITLE_FONT}` },
  code: {
    margin: '24px 0',
    padding: '18px 0 18px 10px',
    borderRadius: 14,
    background: COLORS.primaryContainer,
    color: COLORS.primary,
    fontSize: 36,
    fontWeight: 'bold',
    letterSpacing: 10,
    textAlign: 'center',
  },
  note: { margin: 0, color: COLORS.textSecondary, fontSize: 14 },
} as const;

/** For the clients that support it, such as Apple Mail. Only `!important` overrides an inline style. */
const DARK_STYLE_SHEET = `@media (prefers-color-scheme: dark) {
  body { background: ${DARK_COLORS.background} !important; color: ${DARK_COLORS.text} !important }
  .card { background: ${DARK_COLORS.surface} !important }
  .code { background: ${DARK_COLORS.primaryContainer} !important; color: ${DARK_COLORS.primary} !important }
  .note { color: ${DARK_COLORS.textSecondary} !important }
}`;

export function buildCodeMail(to: string, code: string): Mail {
  const subject = `${code} is your ${APP_NAME} code`;
  const html = renderToStaticMarkup(
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>{subject}</title>
        <style>{DARK_STYLE_SHEET}</style>
      </head>
      <body style={STYLES.body}>
        <div className="card" style={STYLES.card}>
          <div style={STYLES.header}>
            <p style={STYLES.brand}>{APP_NAME}</p>
            <p style={STYLES.tagline}>Two athletes. One timeline.</p>
          </div>
          <div style={STYLES.content}>
            <h1 style={STYLES.title}>Your sign-in code</h1>
            <p style={{ margin: 0 }}>{INSTRUCTION}</p>
            <p className="code" style={STYLES.code}>
              {code}
            </p>
            <p className="note" style={STYLES.note}>
              {WARNING}
            </p>
          </div>
        </div>
      </body>
    </html>,
  );
  const text = `Your ${APP_NAME} code is ${code}\n\n${INSTRUCTION}\n\n${WARNING}\n`;
  return { to, subject, text, html: `<!doctype html>${html}` };
}
