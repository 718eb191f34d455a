<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Fulmara preview</title>
    <link rel="icon" href="/assets/icon.svg" />
    <style>
      body {
        display: grid;
        place-content: center;
        justify-items: center;
        gap: 12px;
        height: 100vh;
        margin: 0;
        background: #566079;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 72px);
        border: 0;
        border-radius: 20px;
        background: #101a33;
      }
    </style>
  </head>
  <body>
    <!-- React Native's CLI answers the bare path `/` with its own page. -->
    <iframe title="Fulmara" src="/?app"></iframe>
    <div id="toolbar"></div>
  </body>
</html>
