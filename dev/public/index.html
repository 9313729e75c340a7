<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Laurel</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        font:
          14px/1.5 system-ui,
          sans-serif;
        color: #ecedee;
        background: #1b3a27;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      #root * {
        scrollbar-width: none;
      }
      /* A covered screen keeps its layout, as on a phone. A list would otherwise lose its position. */
      div[aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
      /* Gives the browser's switch the shape of the phone's. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        width: 27px !important;
        height: 27px !important;
        margin: 2px !important;
        background: #fff !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        margin-left: -29px !important;
      }
      div:has(> input[role='switch']:disabled) {
        opacity: 0.4;
      }
      @media (prefers-color-scheme: dark) {
        div:has(> input[role='switch']) > div:nth-child(2) {
          background: #0a1612 !important;
        }
      }
      #status {
        position: fixed;
        inset: 0;
        display: grid;
        place-content: center;
        padding: 24px;
        white-space: pre-wrap;
        pointer-events: none;
      }
      aside {
        display: none;
      }
      @media (min-width: 900px) {
        /* The app takes its width from the root element. */
        html {
          width: 390px;
          margin: auto;
          background: #3d4842;
        }
        body {
          display: grid;
          align-items: center;
          background: none;
        }
        #root {
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          background: #1b3a27;
        }
        aside {
          display: block;
          position: fixed;
          top: 20vh;
          left: calc(50vw + 227px);
          max-width: 210px;
        }
        aside h2 {
          font-size: 14px;
        }
        aside a,
        aside button {
          display: block;
          padding: 4px 0;
          border: 0;
          font: inherit;
          text-align: left;
          text-decoration: underline;
          color: inherit;
          background: none;
          cursor: pointer;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <aside>
      <h2>Scenario</h2>
      <nav id="scenarios"></nav>
      <h2>Stand-ins</h2>
      <div id="actions"></div>
    </aside>
    <div id="status" role="status">Loading…</div>
  </body>
</html>
