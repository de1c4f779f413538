<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#06443A" />
    <title>آصال</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #032a24;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>يحتاج آصال إلى تفعيل جافاسكربت في المتصفح.</noscript>
    <div id="root"></div>
  </body>
</html>
