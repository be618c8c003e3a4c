import { html } from './html';

export const houseStyle = html`<style>
  * {
    box-sizing: border-box;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  body {
    margin: 0;
    background: #fff;
    color: #1f3d63;
    font:
      500 10pt/1.4 Manrope,
      -apple-system,
      Roboto,
      'Segoe UI',
      sans-serif;
    font-variant-numeric: tabular-nums;
    overflow-wrap: break-word;
  }
  header {
    padding: 14pt 16pt;
    margin-bottom: 12pt;
    border-radius: 10pt;
    background: #1f3d63;
    color: #fff;
  }
  h1,
  p {
    margin: 0;
  }
  h1 {
    font-size: 20pt;
    font-weight: 800;
    letter-spacing: -0.02em;
  }
  h2 {
    margin: 16pt 0 4pt;
    font-size: 12pt;
    font-weight: 800;
    break-after: avoid;
  }
  th,
  .capitals {
    font-size: 7.5pt;
    font-weight: 800;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
  th,
  .capitals,
  .quiet {
    color: #526884;
  }
  header .capitals {
    color: #cff56a;
  }
  header .quiet {
    color: #c7cfd8;
  }
  table {
    width: 100%;
    border-collapse: collapse;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 4pt 8pt 4pt 0;
    border-bottom: 0.5pt solid #d5dce5;
    text-align: left;
    vertical-align: top;
  }
  td {
    white-space: pre-line;
  }
  .crowded,
  .crowded th {
    font-size: 6pt;
    letter-spacing: 0;
    overflow-wrap: anywhere;
  }
  .tallies {
    display: flex;
    flex-wrap: wrap;
    gap: 6pt;
    margin-bottom: 8pt;
  }
  .tallies div {
    flex: 1 0 80pt;
    padding: 8pt 10pt;
    border-radius: 8pt;
    background: #f3f6fa;
  }
  .tallies b {
    display: block;
    font-size: 16pt;
    font-weight: 800;
  }
</style>`;
