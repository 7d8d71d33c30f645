<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="no-referrer" />
    <meta name="color-scheme" content="only light" />
    <link rel="icon" href="../assets/icon.svg" />
    <title>City Data Explorer</title>
    <link rel="stylesheet" href="./src/page.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./src/main.ts"></script>
  </body>
</html>
