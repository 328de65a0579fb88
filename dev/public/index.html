<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Feverlight</title>
    <style>
      html {
        height: 100%;
        color-scheme: dark light;
        background: light-dark(#f8fafc, #0a0a0b);
      }
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      #root {
        display: flex;
        overflow: hidden;
      }
      :is(input, textarea):focus-visible {
        outline: 2px solid light-dark(#0f766e, #00d1ff);
        outline-offset: -1px;
      }
      #tools {
        display: none;
      }
      #tools,
      .message {
        font:
          14px/1.45 Inter_400Regular,
          system-ui,
          sans-serif;
      }
      .message {
        margin: auto;
        padding: 32px;
        text-align: center;
      }

      @media (min-width: 900px) {
        html {
          display: grid;
          place-items: center;
          background: light-dark(#e2e8f0, #17181c);
        }
        /* The body is the phone. Its transform keeps the app's sheets and dialogs inside it. */
        body {
          width: 390px;
          height: min(844px, 100vh - 40px);
          transform: translateX(-210px);
          border-radius: 28px;
          box-shadow: 0 0 0 8px light-dark(#0f172a, #303137);
        }
        #root,
        [aria-modal] {
          border-radius: 28px;
          overflow: hidden;
        }
        #tools {
          display: block;
          position: absolute;
          inset: 0 auto 0 430px;
          width: 380px;
          overflow-y: auto;
        }
      }

      #tools h1 {
        font-size: 20px;
        margin: 0;
      }
      #tools h2 {
        margin: 20px 0 6px;
        font-size: 12px;
        letter-spacing: 1px;
        text-transform: uppercase;
        color: light-dark(#0b5f58, #00d1ff);
      }
      #tools p {
        margin: 4px 0;
      }
      #tools form {
        display: flex;
      }
      #tools form input {
        flex: 1;
      }
      #tools :is(button, input) {
        margin: 3px 6px 3px 0;
        padding: 7px 11px;
        font: inherit;
        text-align: left;
        border: 1px solid light-dark(#94a3b8, #44454c);
        border-radius: 10px;
        background: light-dark(#fff, #222329);
      }
      #tools button {
        cursor: pointer;
      }
    </style>
  </head>
  <body>
    <template>
      <main class="message">
        <h1>Feverlight is open in another tab</h1>
        <p>One tab at a time can use its database. Close the other tab, and this one takes over.</p>
        <p>For a second phone, use a private window or another browser profile.</p>
      </main>
    </template>
    <div id="root"></div>
    <aside id="tools" aria-label="Preview tools"></aside>
  </body>
</html>
