<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Termlark</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <header class="visually-hidden"><h1>Termlark preview</h1></header>
    <div id="root"></div>
  </body>
</html>
