@font-face {
  font-family: Fraunces;
  font-weight: 600;
  font-display: swap;
  src: url(fonts/fraunces-600.woff2);
}

:root {
  --glow: #27348b;
  --navy: #1b2668;
  --night: #0e1440;
  --gold: #ddb84a;
  --gold-text: #f3dfa2;
  --gold-ring: #ddb84a1c;
  --on-gold: #1a1504;
  --text: #fff;
  --text-muted: #ccd2f2;
  --surface: #ffffff17;
  --surface-ring: #ffffff0a;
  --border: #ffffff38;
  --serif: Fraunces, Georgia, serif;
  --gap: clamp(12px, 7vh - 26px, 36px);
  color-scheme: dark;
  background: var(--night);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  min-height: 100dvh;
  padding: calc(var(--gap) + 8px) 16px var(--gap);
  background: radial-gradient(circle at 50% 30%, var(--glow), var(--navy) 36%, var(--night) 84%);
  color: var(--text-muted);
  font:
    1rem/1.4 system-ui,
    sans-serif;
  text-align: center;
  text-wrap: balance;
  overflow-wrap: anywhere;
}

h1,
h2 {
  color: var(--text);
  font: 600 clamp(1.5rem, 8vw, 2rem) / 1.2 var(--serif);
}

h2 {
  font-size: clamp(1.375rem, 7vw, 1.75rem);
  word-break: auto-phrase;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  padding-block: var(--gap);
}

footer {
  font: 600 0.9375rem var(--serif);
}

svg {
  fill: currentColor;
}

footer svg {
  width: 19px;
  margin-right: 3px;
}

button {
  min-height: 48px;
  padding: 8px clamp(10px, 9vw - 19px, 18px);
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
  touch-action: manipulation;
  transition: scale 150ms;
  -webkit-tap-highlight-color: transparent;
}

button:active,
button[aria-busy='true'] {
  scale: 0.96;
}

button:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 3px;
}

button[aria-pressed='true'] {
  border-color: var(--gold);
  background: var(--gold);
  color: var(--on-gold);
}

#table-label {
  display: inline-block;
  margin-top: 12px;
  padding: 5px 14px;
  border-radius: 999px;
  background: var(--surface);
  color: var(--gold-text);
  font-weight: 600;
}

#illustration {
  width: clamp(88px, 21vh - 26px, 150px);
  margin-block: 14px calc(var(--gap) + 10px);
  border-radius: 50%;
  background: var(--surface);
  box-shadow: 0 0 0 min(2vh, 16px) var(--surface-ring);
  fill: none;
  stroke: var(--gold);
  stroke-width: 2.6;
  stroke-linecap: round;
  stroke-linejoin: round;
}

#illustration use {
  fill: var(--gold);
  stroke: none;
}

#illustration [class],
[data-view='ready'] #illustration,
body:not([data-view='ready']) #action svg {
  display: none;
}

#illustration .current {
  display: inline;
}

/* One unit of the circle's pathLength is one second of the cooldown. */
#progress {
  rotate: -90deg;
  transform-origin: center;
  stroke-width: 2;
  stroke-linecap: butt;
  stroke-dasharray: var(--cooldown-seconds) 60;
}

[data-view='loading'] #progress {
  stroke-dasharray: 15 60;
  animation: spin 1s linear infinite;
}

#detail,
#timer {
  max-width: 24rem;
  margin-top: min(1.5vh, 14px);
}

#requests {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 10px 8px;
  margin-top: var(--gap);
  font-size: clamp(0.8125rem, 4vw, 0.9375rem);
  animation: appear 400ms;
}

#request-prompt {
  width: 100%;
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 600;
}

#action {
  min-width: 220px;
  min-height: 54px;
  margin-top: calc(var(--gap) + 4px);
  border-color: var(--gold);
  background: none;
  color: var(--gold-text);
}

[data-view='ready'] #action {
  width: min(13.75rem, 75vw);
  aspect-ratio: 1;
  margin: 34px 0;
  padding: 20px;
  background: var(--gold);
  box-shadow:
    0 0 0 16px var(--gold-ring),
    0 0 0 34px var(--gold-ring);
  color: var(--on-gold);
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.2;
}

[data-view='ready'] #action[aria-busy='true'] {
  animation: pulse 500ms infinite alternate;
}

#action svg {
  display: block;
  width: 76px;
  margin: 0 auto 8px;
}

[data-view='ready'] #hint {
  margin-top: min(var(--gap), 28px);
}

#notice {
  position: fixed;
  inset: auto 0 0;
  padding: 12px 16px;
  background: var(--gold-text);
  color: var(--on-gold);
  font-weight: 600;
}

#notice:not(:empty) + footer {
  visibility: hidden;
}

[hidden],
:is(h1, h2, p):empty {
  display: none !important;
}

@keyframes spin {
  to {
    rotate: 270deg;
  }
}

@keyframes pulse {
  to {
    box-shadow:
      0 0 0 6px var(--gold-ring),
      0 0 0 16px var(--gold-ring);
  }
}

/* Ignores the second half of a double tap on the call button, which was in the same position. */
@keyframes appear {
  from {
    opacity: 0;
    pointer-events: none;
  }
  to {
    pointer-events: none;
  }
}

@media (prefers-reduced-motion: reduce) {
  #action,
  #progress {
    animation: none !important;
  }
}
