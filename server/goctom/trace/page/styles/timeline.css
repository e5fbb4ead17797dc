.stage {
  position: relative;
  display: grid;
  grid-template-columns: 40px 1fr;
  gap: 12px;
  padding-bottom: 20px;
}
.stage:last-child {
  padding-bottom: 0;
}
.stage:not(:last-child)::before {
  content: '';
  position: absolute;
  inset: 40px auto 0 19px;
  width: 2px;
  background: var(--divider);
}
.stage summary {
  display: block;
  min-height: 48px;
  cursor: pointer;
}
.stage summary::-webkit-details-marker {
  display: none;
}
.stage-title,
.stage-text {
  display: flex;
  gap: 8px;
}
.stage-title strong {
  font-size: 1rem;
}
.stage-title .icon {
  display: block;
  margin-top: 3px;
  color: var(--tone);
}
.stage-heading {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
}
.stage-text {
  justify-content: space-between;
  color: var(--text-secondary);
}
.stage-text .icon {
  margin-top: 2px;
}
details[open] .stage-text .icon {
  transform: rotate(180deg);
}
.sites {
  margin-top: 8px;
  padding: 4px 12px;
  border-radius: 6px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  padding: 6px 0;
}
.row > :last-child {
  text-align: right;
}
.row dt {
  color: var(--text-secondary);
}
.row dd {
  font-weight: 600;
}
.remark {
  display: flex;
  gap: 8px;
  width: fit-content;
  margin-top: 8px;
  padding: 4px 10px;
  border-radius: 6px;
  background: var(--tone-background);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 600;
}
.remark .icon {
  margin-top: 2px;
}
.failure {
  margin-top: 8px;
  padding: 12px;
  border-radius: 6px;
  background: var(--tone-background);
}
.failure > strong {
  color: var(--tone);
  font-size: 1rem;
}
.failure .row {
  padding-bottom: 0;
}
