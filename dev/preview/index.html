<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Foyer preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: light-dark(#e8e6e1, #2a2a2a);
        color-scheme: light dark;
      }
      iframe {
        width: 100vw;
        height: 100dvh;
        border: 0;
      }
      @media (min-width: 480px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 40px);
          border: 8px solid #111;
          border-radius: 48px;
          box-shadow: 0 24px 60px #0004;
        }
      }
    </style>
  </head>
  <body>
    <!-- In a frame, the app's window dimensions and modals are the phone's. -->
    <iframe
      title="Foyer"
      allow="camera; clipboard-read; clipboard-write"></iframe>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>
