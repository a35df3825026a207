<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B0E11" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#F6F4EF" media="(prefers-color-scheme: light)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>Car Convoy Social</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        color-scheme: dark light;
        background: light-dark(#f6f4ef, #0b0e11);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Car Convoy Social needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
