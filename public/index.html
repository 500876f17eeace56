<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* A swipe turns a page or a tab, and must not go back in the browser's history. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
        background: #f5f5f5;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0d1a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The worker keeps the app for use offline. Without it, the app still works online.
      addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(() => {}));
    </script>
  </body>
</html>
