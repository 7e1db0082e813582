import { DARK_COLORS, LIGHT_COLORS } from '@ride/core/design/colors';
import { FONT_MODULES } from './registerPageAssetRoutes';

const declareVariables = (colors: Record<string, string>) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value}`)
    .join(';');

const fontFaces = Object.keys(FONT_MODULES).map(
  (name) => `@font-face{font-family:${name};src:url(/fonts/${name}.ttf);font-display:swap}`,
);

/** The app's design for the web. Each color token is a variable, such as `var(--textSecondary)`. */
export const PAGE_STYLES = `${fontFaces.join('')}
:root { color-scheme: light dark; ${declareVariables(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareVariables(DARK_COLORS)} } }
* { box-sizing: border-box }
body { margin: 0; background: var(--background); color: var(--text); font: 17px/1.45 Inter-Regular, system-ui, sans-serif; overflow-wrap: anywhere }
main { display: flex; flex-direction: column; gap: 16px; max-width: 600px; margin: 0 auto; padding: 20px 20px 32px }
h1, h2 { margin: 0; font: 32px/1.2 Fraunces-SemiBold, Georgia, serif }
h2 { font-size: 21px }
p, ul { margin: 0 }
a { color: var(--primary) }
strong, .button, .pill, .brand { font-family: Inter-SemiBold, system-ui, sans-serif; font-weight: normal }
.brand { display: flex; align-items: center; gap: 8px; color: var(--primary); font-size: 15px }
.secondary { color: var(--textSecondary); font-size: 15px }
.card { display: flex; flex-direction: column; gap: 12px; padding: 16px; border: 1px solid var(--border); border-radius: 20px; background: var(--surface) }
.button { display: flex; align-items: center; justify-content: center; min-height: 54px; padding: 8px 16px; border-radius: 18px; background: var(--primary); color: var(--onPrimary); text-decoration: none }
.pill { align-self: flex-start; padding: 3px 10px; border-radius: 14px; background: var(--primaryContainer); color: var(--primary); font-size: 13px }
.landscape { width: 100%; aspect-ratio: 1.7; border-radius: 28px }`;
