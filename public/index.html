<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <!-- resizes-content keeps a form's fields and buttons above the on-screen keyboard. -->
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      /* The theme's page colours, so that nothing flashes before the app draws. */
      html {
        background: #f5f7fb;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #0e1422;
        }
      }
      /* react-native-web's reset: the root fills the window, and each ScrollView scrolls by itself. */
      html,
      body {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
    </style>
  </head>

  <body>
    <noscript>
      Turn on JavaScript to use this app.
      <span lang="hi">यह ऐप चलाने के लिए JavaScript चालू करें।</span>
    </noscript>
    <div id="root"></div>
  </body>
</html>
