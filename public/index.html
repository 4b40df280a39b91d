<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--background);
      }
      #root {
        display: flex;
      }
      /* React Native's layout defaults, for src/components/primitives.web.tsx. */
      :where(.view) {
        position: relative;
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
        text-align: start;
      }
      :where(.text) {
        position: relative;
        min-width: 0;
        max-width: 100%;
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Arial, sans-serif;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // Lets the app open with no network. Only a full build has the worker.
      addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(() => {}));
    </script>
  </body>
</html>
