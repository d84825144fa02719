<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Sinelight</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #070912;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: #2de2ff55;
      }
      :where(:focus-visible) {
        outline: 2px solid #2de2ff;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Sinelight needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
