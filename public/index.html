<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0b1118" />
    <meta name="referrer" content="strict-origin" />
    <title>Duck ID &amp; Hunt Log</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="preload" href="/inter.woff2" as="font" type="font/woff2" crossorigin />
    <style>
      @font-face {
        font-family: Inter;
        font-weight: 100 900;
        font-display: swap;
        src: url("/inter.woff2") format("woff2");
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f9fafb, #0b1118);
      }
      html[data-scheme="light"] {
        color-scheme: light;
      }
      html[data-scheme="dark"] {
        color-scheme: dark;
      }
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
    </style>
    <script>
      document.documentElement.dataset.scheme = localStorage.getItem("scheme") ?? "";
      addEventListener("load", () => {
        navigator.serviceWorker?.register("/sw.js").catch(console.warn);
        navigator.storage?.persist();
      });
    </script>
  </head>
  <body>
    <noscript>Duck ID &amp; Hunt Log needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
