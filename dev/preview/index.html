<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./controls/controls.css" />
    <title>Chevet preview</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./controls/main.tsx"></script>
  </body>
</html>
