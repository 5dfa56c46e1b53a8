<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Hourfern</title>
    <meta name="description" content="Unload your tasks. Hourfern decides what is done when." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#E9ECE7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#121614" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <script src="/warm-up-intl.js" async></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#e9ece7, #121614);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Hourfern needs JavaScript to run.</noscript>
    <div id="root"></div>
  </body>
</html>
