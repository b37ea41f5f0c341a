<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Amblekin phone</title>
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./handset/main.tsx"></script>
  </body>
</html>
