<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>Hotcue</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid #0073e6;
        outline-offset: 2px;
      }
      :is(input, textarea, select):focus-visible {
        outline-offset: -1px;
      }
      /* Two 12-hour inputs fit side by side on a 320 px screen only without their icons. */
      @media (max-width: 359px) {
        ::-webkit-calendar-picker-indicator {
          display: none;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Hotcue.</noscript>
    <div id="root"></div>
  </body>
</html>
