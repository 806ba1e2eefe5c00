<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="only light" />
    <meta name="referrer" content="no-referrer" />
    <title>Warehouse Field Sales</title>
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <noscript>Warehouse Field Sales needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
