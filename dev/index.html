<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Cueline preview</title>
    <link rel="icon" href="./preview/logo.svg" />
  </head>
  <body>
    <main id="preview"></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
