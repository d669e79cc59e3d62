import { html } from './html';
import { FONT_PATH } from './paths';

export const style = html`<style>
  @font-face {
    font-family: 'DM Sans';
    src: url('${FONT_PATH}') format('woff2');
    font-weight: 100 1000;
    font-display: swap;
  }
  :root {
    color-scheme: light dark;
    --page: #f4f3f2;
    --input: #ffffff;
    --edge: #8a8a8a;
    --text: #000000;
    --quiet: #626262;
    --accent: #306e6f;
    --link: #2b6667;
    --alert: #b82318;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #161618;
      --input: #242426;
      --edge: #6c6c70;
      --text: #ffffff;
      --quiet: #9e9ea4;
      --link: #5fb0b1;
      --alert: #ff7a70;
    }
  }
  * {
    box-sizing: border-box;
    margin: 0;
  }
  body {
    background: var(--page);
    color: var(--text);
    font:
      1rem/1.4 'DM Sans',
      system-ui,
      sans-serif;
    overflow-wrap: anywhere;
  }
  main {
    max-width: 26rem;
    margin: 0 auto;
    padding: min(10vh, 5rem) 1rem 2rem;
  }
  header {
    margin-bottom: 1.75rem;
    text-align: center;
  }
  svg {
    display: block;
    width: 4rem;
    margin: 0 auto 1rem;
  }
  h1 {
    margin-bottom: 0.375rem;
    font-size: 1.75rem;
    font-weight: 900;
    letter-spacing: -0.03em;
    line-height: 1.15;
  }
  p {
    color: var(--quiet);
    font-size: 0.9375rem;
  }
  .field {
    margin-bottom: 1rem;
  }
  label {
    display: block;
    margin-bottom: 0.375rem;
    font-size: 0.875rem;
    font-weight: 700;
  }
  input,
  button {
    width: 100%;
    min-height: 3.125rem;
    font: inherit;
  }
  input {
    padding: 0 1rem;
    border: 1px solid var(--edge);
    border-radius: 0.75rem;
    background: var(--input);
    color: inherit;
  }
  input[aria-invalid='true'] {
    border-color: var(--alert);
  }
  .field p {
    margin-top: 0.375rem;
    font-size: 0.8125rem;
  }
  .field .error {
    color: var(--alert);
    font-weight: 500;
  }
  button {
    margin: 0.5rem 0 0.75rem;
    border: 0;
    border-radius: 2rem;
    background: var(--accent);
    color: #ffffff;
    font-weight: 700;
    cursor: pointer;
  }
  a {
    display: block;
    padding: 0.75rem;
    color: var(--link);
    font-size: 0.9375rem;
    font-weight: 700;
    text-align: center;
    text-decoration: none;
  }
  a:active,
  button:active {
    opacity: 0.8;
  }
  :focus-visible {
    outline: 2px solid var(--link);
    outline-offset: 1px;
  }
</style>`;
