.facts .row {
  padding: 10px 0;
  border-top: 1px solid var(--divider);
}
.highlights {
  display: grid;
  gap: 8px;
}
.highlights li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--divider);
  border-radius: 6px;
}
.photos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(30%, 1fr));
  gap: 8px;
  margin-bottom: 12px;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 3 / 2;
  border-radius: 6px;
  background: var(--surface);
  object-fit: cover;
}
.explanation {
  padding: 16px;
  border-radius: 6px;
  background: var(--surface);
}
.explanation h2 {
  margin-bottom: 0;
  font-size: 1rem;
}
.explanation p {
  margin-top: 8px;
}
footer.container {
  padding-block: 28px;
  text-align: center;
}
