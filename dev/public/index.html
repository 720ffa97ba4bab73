<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Landfold preview</title>
    <link rel="icon" href="data:," />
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
      #root:empty::before {
        content: 'Building the preview…';
        margin: auto;
        font: 14px system-ui;
        color: #6b6560;
      }
      /* A phone draws no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      /* A browser scrolls a clipping view to reveal a focused field, which displaces a sliding sheet. */
      #root div[style*='overflow: hidden'] {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script
      src="/dev/preview/index.bundle?platform=web&dev=true&hot=false&lazy=true"
      defer
    ></script>
  <!-- The body has no end tag, because Expo would insert the phone entry before it. -->
</html>
