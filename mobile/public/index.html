<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Erg Ladder</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f4f3f2, #161618);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Erg Ladder needs JavaScript.</noscript>
    <div id="root"></div>
    <script src="/register-worker.js" defer></script>
  </body>
</html>
