body {
  --container-width: 920px;
}
.banner {
  padding-bottom: 24px;
}
.banner h1 {
  margin-top: 8px;
  font-size: 2rem;
}
main {
  padding-block: 16px 40px;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.figure {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.25;
}
.card-columns,
.actions {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.actions {
  gap: 12px;
}
.destructive {
  color: var(--error);
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  margin-block: 4px 8px;
  overflow: hidden;
  border: 0;
  border-radius: 4px;
  background: var(--primary-container);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

@media (min-width: 768px) {
  main {
    padding-top: 24px;
  }
  .card-columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .plan-figures {
    column-gap: 58px;
  }
  .actions {
    justify-items: start;
  }
}
