/* The colours are those of the app's src/themes. */
@font-face { font-family: 'Be Vietnam Pro'; font-weight: 400; font-display: swap; src: url('/assets/BeVietnamPro-Regular.woff2'); }
@font-face { font-family: 'Be Vietnam Pro'; font-weight: 600; font-display: swap; src: url('/assets/BeVietnamPro-SemiBold.woff2'); }
@font-face { font-family: 'Be Vietnam Pro'; font-weight: 700; font-display: swap; src: url('/assets/BeVietnamPro-Bold.woff2'); }

:root {
  color-scheme: light dark;
  --background: #ffffff; --header: #a5e3da; --surface: #e3f6f3; --card: #ffffff; --text: #0b3b4a; --text-secondary: #3f6b7a; --divider: #dfe9ec; --error-header: #a11a2b;
  --map-water: #cde9f2; --map-land: #f5f8ee; --map-coast: #b3d3d9; --sun: #fff3d6; --foliage: #2f9488; --on-solid: #ffffff;
}
.tone-verified, .tone-farm { --tone: #17693c; --tone-background: #dff3e5; --tone-solid: #17693c; }
.tone-mismatch { --tone: #a11a2b; --tone-background: #fce8ea; --tone-solid: #a11a2b; }
.tone-warning { --tone: #7a4a00; --tone-background: #fff3d6; }
.tone-hatchery { --tone: #6b4fbb; --tone-background: #eee9fb; --tone-solid: #6b4fbb; }
.tone-transport { --tone: #1b63a8; --tone-background: #e0eefb; --tone-solid: #1b63a8; }
.tone-plant { --tone: #a8480f; --tone-background: #fdebdc; --tone-solid: #a8480f; }

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1c22; --header: #12424a; --surface: #12303a; --card: #0e252d; --text: #e8f5f4; --text-secondary: #a3c2c9; --divider: #22414b; --error-header: #8a1826;
    --map-water: #0e2c3a; --map-land: #1d3a36; --map-coast: #35605f; --sun: #f3e8c8; --foliage: #247a72;
  }
  .tone-verified, .tone-farm { --tone: #86dda8; --tone-background: #123a27; --tone-solid: #1f7f4a; }
  .tone-mismatch { --tone: #ffa3ac; --tone-background: #451920; --tone-solid: #bc2a3c; }
  .tone-warning { --tone: #f5cb78; --tone-background: #3b2d0e; }
  .tone-hatchery { --tone: #c6b5f7; --tone-background: #2d2550; --tone-solid: #765ac7; }
  .tone-transport { --tone: #9ccbf7; --tone-background: #14314d; --tone-solid: #2670b5; }
  .tone-plant { --tone: #f8b688; --tone-background: #432612; --tone-solid: #b65316; }
}

* { box-sizing: border-box; margin: 0; padding: 0; min-width: 0; }
body { background: var(--background); color: var(--text); font: 0.9375rem/1.45 'Be Vietnam Pro', system-ui, sans-serif; overflow-wrap: break-word; }
h1 { font-size: 1.5rem; line-height: 1.3; }
h2 { margin-bottom: 12px; font-size: 1.125rem; font-weight: 600; }
strong { font-weight: 600; }
ol, ul { list-style: none; }
:focus-visible { outline: 2px solid currentColor; outline-offset: 2px; }
.container { max-width: 1040px; margin: 0 auto; padding: 0 20px; }
.caption { color: var(--text-secondary); font-size: 0.8125rem; }
.icon { flex: none; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.disc { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 50%; background: var(--tone-background); color: var(--tone); }

/* Header band */
header { position: relative; padding-bottom: 36px; background: var(--header); }
header.is-mismatch { background: var(--error-header); color: var(--on-solid); }
.wave { position: absolute; bottom: -1px; width: 100%; height: 24px; fill: var(--background); }
.top-bar { display: flex; align-items: center; gap: 10px; min-height: 64px; }
.brand { flex: 1; font-size: 1.125rem; font-weight: 700; }
.language { display: flex; align-items: center; gap: 6px; min-height: 48px; color: inherit; font-weight: 600; text-decoration: none; }
.language:hover, .language:active { text-decoration: underline; }
.hero, .notices { display: grid; gap: 12px; }
.trace-code { font-weight: 600; letter-spacing: 0.06em; }
.notice { display: flex; gap: 12px; padding: 12px 16px; border-radius: 6px; background: var(--tone-background); color: var(--tone); }
.notice strong { font-size: 1rem; font-weight: 700; }
header:not(.is-mismatch) .recall { background: var(--tone-solid); color: var(--on-solid); }
.verified { display: flex; align-items: center; gap: 12px; padding: 12px; border-radius: 6px; background: var(--card); color: var(--text-secondary); }
.verified .disc { width: 44px; height: 44px; background: var(--tone-solid); color: var(--on-solid); }
.verified strong { color: var(--tone); font-size: 1.125rem; font-weight: 700; }
.mismatch { display: grid; justify-items: center; gap: 4px; padding-top: 8px; text-align: center; }
.mismatch strong { font-size: 1.75rem; font-weight: 700; }

/* Map */
.columns, .column { display: grid; align-content: start; gap: 28px; }
.columns { padding-top: 12px; }
.map { display: block; width: 100%; border-radius: 6px; background: var(--map-water); outline: 1px solid var(--divider); }
.map .land { fill: var(--map-land); stroke: var(--map-coast); stroke-linejoin: round; }
.map .route { fill: none; stroke: var(--text); stroke-width: 1.5; stroke-dasharray: 2 4; stroke-linecap: round; }
.map .town, .map .scale text { fill: var(--text-secondary); font-size: 12px; font-weight: 600; text-anchor: middle; }
.map .town text { paint-order: stroke; stroke: var(--map-land); stroke-width: 3; stroke-linejoin: round; }
.map .scale path { fill: none; stroke: var(--text-secondary); stroke-width: 1.5; }
.marker { color: var(--on-solid); }
.marker > circle { fill: var(--tone-solid); stroke: currentColor; stroke-width: 2; }
.marker text { fill: currentColor; font-size: 13px; font-weight: 700; text-anchor: middle; }

/* Timeline */
.stage { position: relative; display: grid; grid-template-columns: 40px 1fr; gap: 12px; padding-bottom: 20px; }
.stage:last-child { padding-bottom: 0; }
.stage:not(:last-child)::before { content: ''; position: absolute; inset: 40px auto 0 19px; width: 2px; background: var(--divider); }
.stage summary { display: block; min-height: 48px; cursor: pointer; }
.stage summary::-webkit-details-marker { display: none; }
.stage-title, .stage-text { display: flex; gap: 8px; }
.stage-title { align-items: center; }
.stage-title strong { flex: 1; font-size: 1rem; }
.stage-title .icon { color: var(--tone); }
.stage-text { justify-content: space-between; color: var(--text-secondary); }
.stage-text .icon { margin-top: 2px; }
details[open] .stage-text .icon { transform: rotate(180deg); }
.sites { margin-top: 8px; padding: 4px 12px; border-radius: 6px; background: var(--surface); }
.row { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; padding: 6px 0; }
.row > :last-child { text-align: right; }
.row dt { color: var(--text-secondary); }
.row dd { font-weight: 600; }
.remark { display: flex; gap: 8px; width: fit-content; margin-top: 8px; padding: 4px 10px; border-radius: 6px; background: var(--tone-background); color: var(--tone); font-size: 0.8125rem; font-weight: 600; }
.remark .icon { margin-top: 2px; }
.failure { margin-top: 8px; padding: 12px; border-radius: 6px; background: var(--tone-background); }
.failure > strong { color: var(--tone); font-size: 1rem; }
.failure .row { padding-bottom: 0; }

/* Product */
.facts .row { padding: 10px 0; border-top: 1px solid var(--divider); }
.highlights { display: grid; gap: 8px; }
.highlights li { display: flex; align-items: center; gap: 12px; padding: 12px; border: 1px solid var(--divider); border-radius: 6px; }
.photos { display: grid; grid-template-columns: repeat(auto-fit, minmax(30%, 1fr)); gap: 8px; margin-bottom: 12px; }
.photos img { display: block; width: 100%; aspect-ratio: 3 / 2; border-radius: 6px; background: var(--surface); object-fit: cover; }
.explanation { padding: 16px; border-radius: 6px; background: var(--surface); }
.explanation h2 { margin-bottom: 0; font-size: 1rem; }
.explanation p { margin-top: 8px; }
footer.container { padding-block: 28px; text-align: center; }

/* Not found */
.empty { display: grid; justify-items: center; gap: 12px; max-width: 440px; padding-top: 56px; text-align: center; }
.empty p { color: var(--text-secondary); }
.empty .sky { fill: var(--surface); }
.empty .sun { fill: var(--sun); }
.empty .water { fill: var(--header); }
.empty .tree { color: var(--foliage); }

@media (min-width: 800px) {
  h1 { font-size: 2rem; }
  header { padding-bottom: 64px; }
  .wave { height: 40px; }
  .hero, .columns { grid-template-columns: 1fr 1fr; gap: 40px 48px; }
  .hero { align-items: center; padding-top: 16px; }
  .columns { padding-top: 24px; }
}
