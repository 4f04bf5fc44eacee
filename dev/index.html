<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Preen preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/panel.css" />
  </head>
  <body>
    <iframe name="phone" title="Preen" src="/phone.html"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./preview/panelEntry.jsx"></script>
  </body>
</html>
