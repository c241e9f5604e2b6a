body {
  --container-width: 1120px;
  background: var(--surface);
}
h1 {
  font-size: clamp(2.125rem, 5vw, 3.5rem);
  line-height: 1.1;
  letter-spacing: -0.02em;
}
h2 {
  font-size: clamp(1.75rem, 3.5vw, 2.5rem);
  letter-spacing: -0.01em;
  text-wrap: balance;
}
ul,
figure {
  margin: 0;
  padding: 0;
  list-style: none;
}
main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: clamp(64px, 9vw, 112px);
  padding-block: 128px 80px;
}
section {
  scroll-margin-top: 32px;
}
footer {
  border-top: 1px solid var(--divider);
  background: var(--background);
}
.lead {
  font-size: clamp(1.0625rem, 2vw, 1.25rem);
}
.eyebrow {
  margin-bottom: -8px;
  color: var(--primary);
  font-weight: 800;
}
.button.accent {
  min-height: 56px;
  padding-inline: 32px;
  background: var(--on-header);
  color: var(--header);
  font-size: 1.125rem;
  font-weight: 800;
}

.hero,
.feature,
.office,
.pricing,
.capabilities {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 32px;
}
.hero {
  padding-top: 24px;
}
.hero-text {
  display: grid;
  align-content: center;
  gap: 20px;
}
.hero-text .small {
  margin-top: -8px;
  text-align: center;
}
.hero-screens {
  display: grid;
  grid-template-columns: 1fr 1fr;
  align-items: start;
  gap: 4%;
  max-width: 540px;
  margin: 0 auto -64px;
}
.hero-screens .phone:first-child {
  margin-top: 40px;
}

/* A device frame is dark in both color schemes. */
.phone,
.office img {
  display: block;
  height: auto;
  border: clamp(4px, 0.7vw, 8px) solid black;
  border-radius: clamp(18px, 2.6vw, 32px);
  background: black;
  box-shadow: 0 16px 40px rgb(0 0 0 / 20%);
}
.office img {
  border-radius: clamp(10px, 1.6vw, 20px);
}
.office figcaption {
  margin-top: 20px;
  text-align: center;
}
.feature-screen {
  height: clamp(440px, 48vw, 560px);
  padding: 32px 24px 0;
  overflow: hidden;
  border-radius: 32px;
  background: var(--primary-container);
}
.reversed .feature-screen {
  background: var(--warning-container);
}
.feature-screen .phone {
  width: 330px;
  margin-inline: auto;
}

.checklist {
  display: grid;
  gap: 10px;
  font-weight: 700;
}
.checklist li {
  display: flex;
  gap: 16px;
}
.checklist li::before {
  content: '';
  flex: none;
  width: 8px;
  height: 15px;
  margin: 2px 0 0 4px;
  border: solid var(--success);
  border-width: 0 3px 3px 0;
  rotate: 45deg;
}
.capabilities {
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
}
.capabilities h3 {
  margin-bottom: 8px;
  font-size: 1.25rem;
}

.pricing .card {
  align-self: start;
  padding: clamp(20px, 4vw, 40px);
  border-radius: 32px;
  background: var(--background);
}
.pricing .button {
  margin-top: 12px;
}
.price {
  margin-right: 4px;
  font-size: 3.5rem;
  font-weight: 800;
  line-height: 1;
}

@media (max-width: 767.9px) {
  .wide-only {
    display: none;
  }
  footer .brand {
    width: 100%;
  }
}

@media (min-width: 768px) {
  .banner {
    border-radius: 0 0 64px 64px;
  }
  .hero,
  .feature,
  .pricing {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: clamp(32px, 5vw, 64px);
  }
  main {
    padding-top: 160px;
  }
  .hero-text {
    justify-items: start;
    padding-bottom: 48px;
  }
  .feature {
    align-items: center;
  }
  .reversed .feature-screen {
    order: -1;
  }
  .section-heading {
    text-align: center;
  }
}
