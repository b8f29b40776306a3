<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#1b2668" />
    <title>Cloche</title>
    <link rel="icon" href="../static/icon.svg" />
    <link rel="stylesheet" href="../static/call.css" />
    <script type="module" src="../static/call.js"></script>
  </head>
  <body data-view="loading">
    <header>
      <h1 id="restaurant-name" dir="auto"></h1>
      <p id="table-label"></p>
    </header>
    <main>
      <svg id="illustration" viewBox="0 0 100 100" aria-hidden="true">
        <circle id="progress" cx="50" cy="50" r="49" pathLength="60" />
        <path class="called" d="M35 52l10 10 21-24" />
        <path class="alreadyCalled" d="M50 32a18 18 0 1 0 0 36 18 18 0 0 0 0-36M50 39v12l7 4" />
        <use class="attended" href="#logo" transform="matrix(.42 0 0 .42 29 33)" />
        <path class="notOpen" d="M35 32v9a6 6 0 0 0 12 0v-9M41 32v36M64 68V32c-6 3-8 11-8 21h8" />
        <path
          class="unknownCode"
          d="M34 34h12v12H34zM54 34h12v12H54zM34 54h12v12H34zM55 55l10 10M65 55L55 65"
        />
        <path
          class="offline"
          d="M31 45a28 28 0 0 1 38 0M37 52a19 19 0 0 1 26 0M44 59a9 9 0 0 1 12 0M50 66v.1M34 32l33 34"
        />
      </svg>
      <div role="status">
        <h2 id="title"></h2>
        <p id="detail"></p>
      </div>
      <p id="timer" role="timer"></p>
      <div id="requests" role="group" aria-labelledby="request-prompt" hidden>
        <p id="request-prompt"></p>
        <button id="check"></button>
        <button id="water"></button>
        <button id="menu"></button>
      </div>
      <button id="action" hidden>
        <svg viewBox="0 0 100 72" aria-hidden="true"><use href="#logo" /></svg>
        <span id="action-label"></span>
      </button>
      <p id="hint"></p>
      <noscript>Turn on JavaScript to call a waiter.</noscript>
    </main>
    <p id="notice" role="alert"></p>
    <footer dir="ltr">
      <svg viewBox="0 0 100 72" aria-hidden="true">
        <path
          id="logo"
          fill-rule="evenodd"
          d="M44 7a6 6 0 1 0 12 0a6 6 0 1 0-12 0zM10 56a40 40 0 0 1 80 0zM20 48a2.4 2.4 0 0 0 4.6 1.3 26.5 26.5 0 0 1 15-17.6 2.4 2.4 0 0 0-1.9-4.4A31.3 31.3 0 0 0 20 48zM6 62h88a4 4 0 0 1 0 8H6a4 4 0 0 1 0-8z"
        />
      </svg>
      Cloche
    </footer>
  </body>
</html>
