<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fulmara</title>
    <link rel="icon" href="/assets/icon.svg" />
    <link rel="stylesheet" href="/node_modules/leaflet/dist/leaflet.css" />
    <link rel="stylesheet" href="/dev/browser/app.css" />
  </head>
  <body>
    <div id="root" data-server-url="{{serverUrl}}"></div>
    <script src="/dev/preview.bundle?platform=web"></script>
  </body>
</html>
