@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  font-weight: 600;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Fraunces-SemiBold;
  src: url('../../assets/fonts/Fraunces-SemiBold.ttf');
}

:root {
  --page: #dadfd8;
  --card: #f5f6f2;
  --text: #14211b;
  --line: #c3cbc1;
  --primary: #1b5e42;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #232b27;
    --card: #18221d;
    --text: #eef3ef;
    --line: #3a4a41;
    --primary: #74cfa0;
  }
}

body {
  margin: 0;
  background: var(--page);
}
#root {
  display: flex;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 24px;
}

#phone {
  position: sticky;
  top: 24px;
  display: flex;
  flex: none;
  flex-direction: column;
  overflow: hidden;
  border-radius: 36px;
  box-shadow: 0 12px 40px #0003;
}
#phone * {
  scrollbar-width: none;
}
#phone :is(input, textarea):focus {
  outline: none;
}
/* A multiline field grows with its text on the iPhone. */
#phone textarea {
  field-sizing: content;
}
#phone .date-picker {
  position: relative;
  padding: 6px 12px;
  border-radius: 10px;
}
#phone .date-picker input {
  position: absolute;
  inset: -4px 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

/* These rules give React Navigation's web header the height and margins of the iPhone's navigation bar. */
#phone div:has(> div > div > h1[aria-level='1']) {
  height: auto !important;
}
#phone div:has(> div > h1[aria-level='1']) {
  flex: 0 0 48px;
  padding: 0 8px;
}

.status-bar,
.home-indicator {
  position: absolute;
  /* Black over a light screen, and white over a dark one. */
  backdrop-filter: grayscale(1) invert(1) contrast(100);
  pointer-events: none;
}
.status-bar {
  inset: 0 0 auto;
  mask:
    url('statusTime.svg') left 36px center no-repeat,
    url('statusIcons.svg') right 28px center no-repeat;
}
.home-indicator {
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
}

#device-panel {
  flex: 0 1 760px;
  columns: 300px 2;
  column-gap: 12px;
  color: var(--text);
  font: 13px/1.4 Inter-Regular;
  accent-color: var(--primary);
  color-scheme: light dark;
}
#device-panel h1 {
  column-span: all;
  margin: 0 0 12px;
  font: 24px Fraunces-SemiBold;
}
#device-panel h2 {
  flex-basis: 100%;
  margin: 0;
  font: 15px Inter-SemiBold;
}
#device-panel section {
  margin-bottom: 12px;
  padding: 14px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}
#device-panel :is(section, section > div) {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
#device-panel section > :is(div, p, ul) {
  flex-basis: 100%;
  min-width: 0;
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}
#device-panel li {
  padding: 6px 0;
  border-top: 1px solid var(--line);
}
#device-panel label {
  display: inline-flex;
  align-items: center;
  gap: 4px;
  max-width: 100%;
}
#device-panel :is(button, select, input:not([type='checkbox'], [type='radio'])) {
  min-width: 0;
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 10px;
  background: none;
  color: inherit;
  font: inherit;
}
#device-panel button {
  color: var(--primary);
  font-family: Inter-SemiBold;
  cursor: pointer;
}
#device-panel button:disabled {
  opacity: 0.5;
}
#device-panel a {
  color: var(--primary);
}

/* react-native-web draws a Material switch. These rules give it the size and look of the iPhone's. */
#phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
#phone div:has(> input[role='switch']) > div:first-child {
  top: 0;
  height: 100%;
  border-radius: 16px !important;
}
#phone div:has(> input[role='switch']) > div:nth-child(2) {
  width: 27px !important;
  height: 27px !important;
  margin: 2px !important;
  background: #fff !important;
}
#phone div:has(> input[role='switch']:checked) > div:nth-child(2) {
  margin-left: -29px !important;
}
