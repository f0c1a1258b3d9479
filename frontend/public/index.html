<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: var(--color-page, #0e0e0e);
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone's defaults for a view. */
      .view {
        position: relative;
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      button.view {
        touch-action: manipulation;
        user-select: none;
      }
      .bare-text {
        position: relative;
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      /* It grows with its text, as a phone's does. */
      textarea {
        field-sizing: content;
      }
      :focus-visible {
        outline: 2px solid var(--color-ink);
        outline-offset: -2px;
      }
      @media (prefers-reduced-motion: no-preference) {
        .appear-rise {
          animation: rise 180ms ease-out;
        }
        .appear-grow {
          animation: grow 180ms ease-out;
        }
      }
      @keyframes rise {
        from {
          translate: 0 24px;
        }
      }
      @keyframes grow {
        from {
          scale: 0.6;
        }
      }
      /* Tabs stay mounted behind the open one; this spares their layout, and takes them out of the keyboard's order. */
      [aria-hidden='true'] main {
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
