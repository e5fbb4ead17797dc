.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  max-width: 440px;
  padding-top: 56px;
  text-align: center;
}
.empty p {
  color: var(--text-secondary);
}
.empty .sky {
  fill: var(--surface);
}
.empty .sun {
  fill: var(--sun);
}
.empty .water {
  fill: var(--header);
}
.empty .tree {
  color: var(--foliage);
}
