/* Shared by the website and the client page. The server derives colors.css from core/src/brand.ts. */
@import url('/static/colors.css');

@font-face {
  font-family: Nunito;
  font-weight: 400;
  font-display: swap;
  src: url('/static/fonts/nunito-latin-400-normal.woff2') format('woff2');
}
@font-face {
  font-family: Nunito;
  font-weight: 700;
  font-display: swap;
  src: url('/static/fonts/nunito-latin-700-normal.woff2') format('woff2');
}
@font-face {
  font-family: Nunito;
  font-weight: 800;
  font-display: swap;
  src: url('/static/fonts/nunito-latin-800-normal.woff2') format('woff2');
}

*,
::before,
::after {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Nunito,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1,
h2,
h3 {
  font-weight: 800;
  line-height: 1.2;
}
h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.25rem;
}
h3 {
  font-size: 1.0625rem;
}
a {
  color: var(--primary);
  font-weight: 700;
}
img {
  max-width: 100%;
}
:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--muted-text);
}
.small {
  font-size: 0.875rem;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.card {
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border: 1px solid transparent;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 700;
  line-height: 1.25;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.95);
}
.button:active {
  filter: brightness(0.85);
}
.button.tonal {
  background: var(--primary-container);
  color: var(--on-primary-container);
}
.button.outlined {
  border-color: var(--muted-text);
  background: none;
  color: var(--primary);
}
.button.danger {
  background: var(--error);
  color: var(--surface);
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 700;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 52px;
  padding: 12px 14px;
  border: 1px solid var(--muted-text);
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
.field :is(input, select, textarea):focus-visible {
  outline-width: 2px;
  outline-offset: -1px;
}
.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}
.field-hint,
.field-error {
  font-size: 0.875rem;
}
.field-hint {
  color: var(--muted-text);
}
.field-error {
  color: var(--error);
  font-weight: 700;
}

.notice,
.chip {
  background: var(--primary-container);
  color: var(--on-primary-container);
}
.notice {
  padding: 12px 16px;
  border-radius: 12px;
}
.notice a {
  color: inherit;
}
.chip {
  display: inline-block;
  padding: 2px 12px;
  border-radius: 999px;
  font-size: 0.875rem;
  font-weight: 700;
}
:is(.notice, .chip).success {
  background: var(--success-container);
  color: var(--success);
}
:is(.notice, .chip).warning {
  background: var(--warning-container);
  color: var(--warning);
}
:is(.notice, .chip).error {
  background: var(--error-container);
  color: var(--error);
}
