<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Sinelight</title>
    <!-- Inline, since a browser asks for an icon file again at every change of route. -->
    <link
      rel="icon"
      href="data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 56 56' fill='none' stroke-width='7' stroke-linecap='round'%3E%3Crect width='56' height='56' rx='12' fill='%23070912'/%3E%3Cpath d='M28 28C34 45 41 45 47 28' stroke='%23FF4FD8'/%3E%3Cpath d='M9 28C15 11 22 11 28 28' stroke='%232DE2FF'/%3E%3C/svg%3E"
    />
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
