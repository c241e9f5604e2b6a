/* Shared by every page of the website. */
.container {
  max-width: var(--container-width);
  margin-inline: auto;
  padding-inline: 16px;
}
.banner {
  border-radius: 0 0 32px 32px;
  background: var(--header);
  color: var(--on-header);
}
.banner .text-link {
  color: inherit;
}
.banner :focus-visible {
  outline-color: var(--on-header);
}
.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: 24px;
  padding-block: 12px;
}
.top-bar .brand {
  margin-right: auto;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 48px;
  color: inherit;
  font-size: 1.25rem;
  font-weight: 800;
  text-decoration: none;
}
.brand img {
  width: 36px;
  height: 36px;
  padding: 3px;
  border-radius: 25%;
  background: var(--on-header);
}
.text-link {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  text-decoration: none;
}
.text-link:is(:hover, :active) {
  text-decoration: underline;
}

.select-input,
.password-input {
  position: relative;
}
.field .select-input select {
  padding-right: 40px;
  appearance: none;
}
.select-input::after {
  position: absolute;
  top: 19px;
  right: 18px;
  pointer-events: none;
}
.field input[readonly] {
  border-color: var(--divider);
  background: var(--background);
}
.field .password-input input {
  padding-right: 80px;
}
.password-input button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 80px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-size: 0.875rem;
  font-weight: 700;
  cursor: pointer;
}

details {
  margin-bottom: -16px;
  border-top: 1px solid var(--divider);
}
details[open] {
  padding-bottom: 16px;
}
summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
  padding: 16px 4px 16px 0;
  font-weight: 700;
  overflow-wrap: anywhere;
  cursor: pointer;
}
summary small {
  display: block;
  color: var(--muted-text);
  font-size: 0.875rem;
  font-weight: 400;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after,
.select-input::after {
  content: '';
  flex: none;
  width: 9px;
  height: 9px;
  border: solid var(--muted-text);
  border-width: 0 2px 2px 0;
  rotate: 45deg;
}
details[open] summary::after {
  rotate: 225deg;
}
