* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
  min-width: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 'Be Vietnam Pro',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  text-wrap: pretty;
}
h1 {
  font-size: 1.5rem;
  line-height: 1.3;
  text-wrap: balance;
}
h2 {
  margin-bottom: 12px;
  font-size: 1.125rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
ol,
ul {
  list-style: none;
}
:focus-visible {
  outline: 2px solid currentColor;
  outline-offset: 2px;
}
.container {
  max-width: 1040px;
  margin: 0 auto;
  padding: 0 20px;
}
.caption {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.icon {
  flex: none;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--tone-background);
  color: var(--tone);
}

.columns,
.column {
  display: grid;
  align-content: start;
  gap: 28px;
}
.columns {
  padding-top: 12px;
}
.is-mismatch + main .timeline {
  order: -1;
}
@media (min-width: 800px) {
  h1 {
    font-size: 2rem;
  }
  .columns {
    grid-template-columns: 1fr 1fr;
    gap: 40px 48px;
    padding-top: 24px;
  }
}
