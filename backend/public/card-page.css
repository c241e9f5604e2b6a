/* Pages with one card: sign-in, sign-up, password reset, invite and errors. */
.card-page .banner {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: 32px 16px 64px;
  border-radius: 0 0 48px 48px;
  text-align: center;
}
.card-page .brand {
  flex-direction: column;
  gap: 4px;
  font-size: 2rem;
}
.card-page .brand img {
  width: 72px;
  height: 72px;
  padding: 6px;
}
.card-page main {
  width: 100%;
  max-width: 472px;
  margin: -40px auto 0;
  padding: 0 16px 16px;
}
.card-page .card > .text-link {
  margin-block: -8px;
}
.alternative {
  display: grid;
  gap: 8px;
  margin-top: 8px;
  text-align: center;
}

.status-code {
  order: -1;
  color: var(--primary);
  font-size: 4rem;
  font-weight: 800;
  line-height: 1;
}
.invite-code {
  display: grid;
  padding: 12px;
  border-radius: 12px;
  background: var(--background);
  text-align: center;
}
.invite-code strong {
  font-size: clamp(1.375rem, 7vw, 2rem);
  font-weight: 800;
  letter-spacing: 0.06em;
  user-select: all;
}

/* Shows the rule of the selected state without a script. */
.overtime-rules p {
  display: none;
  margin-top: 8px;
}
form:has(.federal:checked) p.federal,
form:has(.california:checked) p.california,
form:has(.alaska:checked) p.alaska,
form:has(.nevada:checked) p.nevada,
form:has(.colorado:checked) p.colorado {
  display: block;
}

@media (min-width: 900px) {
  .card-page {
    display: grid;
    grid-template-columns: 5fr 6fr;
  }
  .card-page .banner {
    position: sticky;
    top: 0;
    height: 100vh;
    padding: 32px;
    border-radius: 0 48px 48px 0;
    font-size: 1.25rem;
  }
  .card-page .brand {
    gap: 12px;
    font-size: 3rem;
  }
  .card-page .brand img {
    width: 112px;
    height: 112px;
    padding: 10px;
  }
  .card-page main {
    margin: auto;
    padding-block: 32px 16px;
  }
  .card-page .card {
    padding: 28px;
  }
}
