<!doctype html>
<html lang="fr">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Noticlair</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./appEntry.tsx"></script>
  </body>
</html>
