<!doctype html>
<html lang="ar" dir="rtl">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>آصال (تطوير)</title>
  </head>
  <body style="margin: 0; overflow: hidden; background: #032a24">
    <div id="root" style="display: flex; height: 100dvh"></div>
  </body>
</html>
