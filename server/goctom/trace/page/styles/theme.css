/* The colours are those of the app's src/themes. */
@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 400;
  font-display: swap;
  src: url('/assets/BeVietnamPro-Regular.woff2');
}
@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 600;
  font-display: swap;
  src: url('/assets/BeVietnamPro-SemiBold.woff2');
}
@font-face {
  font-family: 'Be Vietnam Pro';
  font-weight: 700;
  font-display: swap;
  src: url('/assets/BeVietnamPro-Bold.woff2');
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --header: #a5e3da;
  --surface: #e3f6f3;
  --card: #ffffff;
  --text: #0b3b4a;
  --text-secondary: #3f6b7a;
  --divider: #dfe9ec;
  --error-header: #a11a2b;
  --map-water: #cde9f2;
  --map-land: #f5f8ee;
  --map-coast: #b3d3d9;
  --sun: #fff3d6;
  --foliage: #2f9488;
  --on-solid: #ffffff;
}
.tone-verified,
.tone-farm {
  --tone: #17693c;
  --tone-background: #dff3e5;
  --tone-solid: #17693c;
}
.tone-mismatch {
  --tone: #a11a2b;
  --tone-background: #fce8ea;
  --tone-solid: #a11a2b;
}
.tone-warning {
  --tone: #7a4a00;
  --tone-background: #fff3d6;
}
.tone-hatchery {
  --tone: #6b4fbb;
  --tone-background: #eee9fb;
  --tone-solid: #6b4fbb;
}
.tone-transport {
  --tone: #1b63a8;
  --tone-background: #e0eefb;
  --tone-solid: #1b63a8;
}
.tone-plant {
  --tone: #a8480f;
  --tone-background: #fdebdc;
  --tone-solid: #a8480f;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1c22;
    --header: #12424a;
    --surface: #12303a;
    --card: #0e252d;
    --text: #e8f5f4;
    --text-secondary: #a3c2c9;
    --divider: #22414b;
    --error-header: #8a1826;
    --map-water: #0e2c3a;
    --map-land: #1d3a36;
    --map-coast: #35605f;
    --sun: #f3e8c8;
    --foliage: #247a72;
  }
  .tone-verified,
  .tone-farm {
    --tone: #86dda8;
    --tone-background: #123a27;
    --tone-solid: #1f7f4a;
  }
  .tone-mismatch {
    --tone: #ffa3ac;
    --tone-background: #451920;
    --tone-solid: #bc2a3c;
  }
  .tone-warning {
    --tone: #f5cb78;
    --tone-background: #3b2d0e;
  }
  .tone-hatchery {
    --tone: #c6b5f7;
    --tone-background: #2d2550;
    --tone-solid: #765ac7;
  }
  .tone-transport {
    --tone: #9ccbf7;
    --tone-background: #14314d;
    --tone-solid: #2670b5;
  }
  .tone-plant {
    --tone: #f8b688;
    --tone-background: #432612;
    --tone-solid: #b65316;
  }
}
