<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Amblekin</title>
    <link rel="icon" href="data:," />
    <script type="module" src="./desk/main.tsx"></script>
  </head>
  <body>
    <div id="desk"></div>
  </body>
</html>
