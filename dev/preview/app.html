<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Child Travel Time</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Fredoka-SemiBold;
        src: url('../../assets/fonts/Fredoka-SemiBold.ttf');
      }
      @font-face {
        font-family: Nunito-SemiBold;
        src: url('../../assets/fonts/Nunito-SemiBold.ttf');
      }
      @font-face {
        font-family: Nunito-ExtraBold;
        src: url('../../assets/fonts/Nunito-ExtraBold.ttf');
      }
      html,
      body,
      #root {
        display: flex;
        flex-direction: column;
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      /* A phone draws neither scroll bars nor a focus ring around a text field. */
      * {
        scrollbar-width: none;
      }
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
