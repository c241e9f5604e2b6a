/* The page on which a client reads and signs a proposal or a change order. It builds on base.css. */
body {
  background: var(--surface);
}
h2 {
  font-size: 1rem;
  font-weight: 700;
  line-height: 1.5;
}
fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
fieldset:disabled .button {
  opacity: 0.5;
  cursor: not-allowed;
}
footer {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
  text-align: center;
}

.document {
  max-width: 720px;
  margin: 0 auto;
  padding: 24px 16px;
}
.document .card {
  padding: 16px;
  background: var(--background);
}
.notice strong,
.letterhead strong {
  display: block;
}
.heading h1 {
  margin: 2px 0;
}
.user-text {
  white-space: pre-wrap;
}

.letterhead {
  display: flex;
  align-items: center;
  gap: 12px;
  line-height: 1.3;
}
.letterhead p {
  min-width: 0;
}
.letterhead a {
  display: inline-block;
  padding: 3px 0;
  color: var(--muted-text);
  font-weight: 400;
  text-decoration: none;
}
.letterhead img {
  max-width: 144px;
  max-height: 48px;
  border-radius: 8px;
}
.initials,
.error-mark {
  display: grid;
  flex: none;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 12px;
  background: var(--text);
  color: var(--surface);
  font-weight: 800;
}

table {
  width: 100%;
  border-collapse: collapse;
}
th {
  padding: 0 16px 0 0;
  font-weight: inherit;
  text-align: left;
  overflow-wrap: anywhere;
}
td {
  padding: 0;
  text-align: right;
  white-space: nowrap;
}
.lines :is(th, td) {
  padding-block: 12px;
  border-bottom: 1px solid var(--divider);
  vertical-align: top;
}
.totals :is(th, td) {
  padding-top: 10px;
}
.totals .emphasized {
  font-size: 1.25rem;
  font-weight: 800;
}

.document .card .signature {
  font:
    italic 1.5rem/1.2 Georgia,
    'Times New Roman',
    serif;
}
.signature-line {
  margin-bottom: 8px;
  padding-bottom: 8px;
  border-bottom: 1px solid var(--muted-text);
}
.paper-signature {
  display: none;
}

.actions {
  display: flex;
  flex-wrap: wrap;
}
.actions > * {
  flex: 1 1 50%;
}
.actions details[open] {
  flex-basis: 100%;
}
.button.plain {
  display: flex;
  padding-inline: 8px;
  background: none;
  color: var(--primary);
}
summary::-webkit-details-marker {
  display: none;
}

.error-page {
  justify-items: center;
  padding-block: 96px;
  text-align: center;
}
.error-mark {
  width: 72px;
  height: 72px;
  border-radius: 24px;
  background: var(--warning-container);
  color: var(--warning);
  font-size: 2rem;
}

@media screen and (min-width: 768px) {
  body {
    background: var(--background);
  }
  .document {
    gap: 20px;
    margin-block: 40px;
    padding: 40px 48px;
    border: 1px solid var(--divider);
    border-radius: 16px;
    background: var(--surface);
  }
  .heading h1 {
    font-size: 2rem;
  }
}

@media print {
  :root {
    color-scheme: light;
  }
  /* A printer leaves out backgrounds, so light text would vanish. */
  body,
  body * {
    background: none !important;
    color: black !important;
  }
  form,
  .actions {
    display: none;
  }
  tr,
  .card,
  .totals {
    break-inside: avoid;
  }
  .document {
    max-width: none;
  }
  .initials,
  .notice {
    border: 1px solid;
  }
  .paper-signature {
    display: flex;
    gap: 32px;
    margin-top: 56px;
  }
  .paper-signature span {
    flex: 1;
    border-top: 1px solid;
  }
}
