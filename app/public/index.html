<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#2B0540" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #2b0540;
      }
      #root {
        display: flex;
      }
      /* The splash, until the app has drawn. */
      #root:empty {
        background: url('/icon-192.png') center / 128px no-repeat;
      }
      /* One scrollbar that suits dark and light pages; the browser's own has a white track. */
      * {
        scrollbar-width: thin;
        scrollbar-color: #8f7fa0 transparent;
      }
      noscript {
        color: white;
      }
    </style>
  </head>
  <body>
    <noscript>Fantasy Cricket League needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
