<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Douz</title>
    <link rel="icon" href="data:," />
    <script defer src="/dev-assets/libraries.js"></script>
    <script defer src="/dev-assets/app.js"></script>
  </head>
  <body>
    <div id="phone">
      <div id="app"></div>
      <div id="system" lang="en" dir="ltr"></div>
    </div>
    <div id="panel" lang="en" dir="ltr"></div>
  </body>
</html>
