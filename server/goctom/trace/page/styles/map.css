.map {
  display: block;
  width: 100%;
  border-radius: 6px;
  background: var(--map-water);
  outline: 1px solid var(--divider);
}
.map .land {
  fill: var(--map-land);
  stroke: var(--map-coast);
  stroke-linejoin: round;
}
.map .route {
  fill: none;
  stroke: var(--text);
  stroke-width: 1.5;
  stroke-dasharray: 2 4;
  stroke-linecap: round;
}
.map .town,
.map .scale text {
  fill: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  text-anchor: middle;
}
.map .town text {
  paint-order: stroke;
  stroke: var(--map-land);
  stroke-width: 3;
  stroke-linejoin: round;
}
.map .scale path {
  fill: none;
  stroke: var(--text-secondary);
  stroke-width: 1.5;
}
.marker {
  color: var(--on-solid);
}
.marker > circle {
  fill: var(--tone-solid);
  stroke: currentColor;
  stroke-width: 2;
}
.marker text {
  fill: currentColor;
  font-size: 13px;
  font-weight: 700;
  text-anchor: middle;
}
