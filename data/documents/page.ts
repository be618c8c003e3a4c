import { compact } from 'es-toolkit';

import { opening } from '../text/opening';
import { houseStyle } from './houseStyle';
import { html, type Markup } from './html';

/** `name` is that of the file, with no extension. A wide document lies on its side. */
export type Printable = { name: string; html: string; isWide: boolean };

export type Tally = { value: string | number; label: string };

type Cover = { eyebrow: string; title: string; detail: string; isWide?: boolean };

const MOST_ROOMY_COLUMNS = 10;

/** Takes out what a file's name cannot hold on some system. */
export const fileNameFrom = (...parts: string[]): string =>
  opening(
    compact(parts)
      .join(' - ')
      .replace(/[^\p{L}\p{M}\d -]+/gu, ' ')
      .trim(),
    70,
  );

export const printedTallies = (tallies: Tally[]): Markup =>
  html`<div class="tallies">
    ${tallies.map(({ value, label }) => html`<div><b>${value}</b><span class="capitals">${label}</span></div>`)}
  </div>`;

export const printedTable = (headings: string[], rows: (string | number)[][]): Markup =>
  html`<table class="${headings.length > MOST_ROOMY_COLUMNS && 'crowded'}">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`;

/** An A4 document in the house style. It can run no script and fetch nothing. */
export const printable = (
  { eyebrow, title, detail, isWide = false }: Cover,
  ...body: Markup[]
): Printable => ({
  name: fileNameFrom(title, eyebrow),
  isWide,
  html: html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${fileNameFrom(title, eyebrow)}</title>
        <style>
          @page {
            size: A4 ${isWide ? 'landscape' : 'portrait'};
            margin: 36pt;
          }
        </style>
        ${houseStyle}
      </head>
      <body>
        <header>
          <p class="capitals">${eyebrow}</p>
          <h1>${title}</h1>
          <p class="quiet">${detail}</p>
        </header>
        ${body}
      </body>
    </html>`.markup,
});
