<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Preen</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <script>
      navigator.serviceWorker.register('/pickedMediaWorker.js');
    </script>
    <script type="module" src="./previewEntry.jsx"></script>
  </body>
</html>
