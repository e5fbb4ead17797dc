header {
  position: relative;
  padding-bottom: 36px;
  background: var(--header);
}
header.is-mismatch {
  background: var(--error-header);
  color: var(--on-solid);
}
.wave {
  position: absolute;
  bottom: -1px;
  width: 100%;
  height: 24px;
  fill: var(--background);
}
.top-bar {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 64px;
}
.brand {
  flex: 1;
  font-size: 1.125rem;
  font-weight: 700;
}
.language {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 48px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.language:hover,
.language:active {
  text-decoration: underline;
}
.hero,
.notices {
  display: grid;
  gap: 12px;
}
.trace-code {
  font-weight: 600;
  letter-spacing: 0.06em;
}
.notice {
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 6px;
  background: var(--tone-background);
  color: var(--tone);
}
.notice strong {
  font-size: 1rem;
  font-weight: 700;
}
.notice p {
  margin-top: 4px;
}
header:not(.is-mismatch) .recall {
  background: var(--tone-solid);
  color: var(--on-solid);
}
.verified {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 6px;
  background: var(--card);
  color: var(--text-secondary);
}
.verified .disc {
  width: 44px;
  height: 44px;
  background: var(--tone-solid);
  color: var(--on-solid);
}
.verified p {
  text-wrap: balance;
}
.verified strong {
  color: var(--tone);
  font-size: 1.125rem;
  font-weight: 700;
}
.mismatch {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding-top: 8px;
  text-align: center;
}
.mismatch strong {
  font-size: 1.75rem;
  font-weight: 700;
}

@media (min-width: 800px) {
  header {
    padding-bottom: 64px;
  }
  .wave {
    height: 40px;
  }
  .hero {
    grid-template-columns: 1fr 1fr;
    gap: 48px;
    align-items: center;
    padding-top: 16px;
  }
}
