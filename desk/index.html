<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="only light" />
    <title>Desk · Warehouse Field Sales</title>
    <link rel="icon" type="image/svg+xml" href="/favicon.svg" />
    <script type="module" src="./src/main.tsx"></script>
  </head>
  <body>
    <noscript>The desk page needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
