<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="stylesheet" href="/static/colors.css" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* The logo shows until the first screen covers it. */
      body {
        overflow: hidden;
        background: var(--background) url('/static/logo.svg') center / 96px no-repeat;
      }
      #root {
        display: flex;
      }
      #root > progress {
        width: 96px;
        margin: auto;
        translate: 0 64px;
        accent-color: var(--primary);
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Finish Tally.</noscript>
    <div id="root"><progress aria-label="Loading"></progress></div>
  </body>
</html>
