<!doctype html>
<html lang="vi">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gốc Tôm</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #e7edf0;
      }
      /* The transform keeps fixed-position modals inside the phone-wide body. */
      body {
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus border. */
      input:focus,
      textarea:focus {
        outline: none;
      }
      /* Chromium clips the stacked diacritics of Ấ to an input's line box. */
      input {
        line-height: 1.8 !important;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation-duration: 0s !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/index.js"></script>
  </body>
</html>
