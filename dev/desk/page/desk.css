@font-face {
  font-family: Manrope;
  font-weight: 500;
  src: url('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf');
}

@font-face {
  font-family: Manrope;
  font-weight: 700;
  src: url('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf');
}

:root {
  color-scheme: light dark;
  --navy: #1f3d63;
  --lime: #cff56a;
  --page: light-dark(#fff, #1f3d63);
  --well: light-dark(#f3f6fa, #193253);
  --band: light-dark(#1f3d63, #11233c);
  --text: light-dark(#1f3d63, #fff);
  --quiet: light-dark(#526884, #c7cfd8);
  --hairline: light-dark(#1f3d6324, #ffffff2e);
  --alarm: light-dark(#b3261e, #ffb4a9);
  --alarm-wash: light-dark(#fcedeb, #3d2b3a);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font:
    500 14px/20px Manrope,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

header,
main {
  padding: 24px max(16px, 50% - 600px);
}

header,
.clock {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 8px;
}

header {
  justify-content: space-between;
  background: var(--band);
  color: #fff;

  .capitals {
    color: var(--lime);
  }

  button {
    border-color: #ffffff4d;
    background: none;
  }
}

main,
section,
article {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
}

h1 {
  font-size: 26px;
  line-height: 32px;
}

h2,
time {
  margin-right: 12px;
  font-size: 20px;
  font-weight: 700;
  line-height: 32px;
}

h3 {
  font-size: 15px;
}

article {
  gap: 8px;
  padding: 16px;
  border: 1px solid var(--hairline);
  border-radius: 14px;
}

textarea {
  box-sizing: border-box;
  width: 100%;
}

button,
select,
textarea,
input {
  min-height: 44px;
  padding: 8px 14px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  background: var(--well);
  color: inherit;
  font: inherit;
}

button,
summary {
  font-weight: 700;
  cursor: pointer;
}

button:active,
button:disabled {
  opacity: 0.6;
}

.trays {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
  gap: 24px;
  margin-top: 8px;
}

.capitals {
  font-size: 11px;
  font-weight: 700;
  letter-spacing: 1.2px;
  line-height: 16px;
  text-transform: uppercase;
  white-space: nowrap;
}

.quiet,
.empty {
  color: var(--quiet);
  font-size: 13px;
}

.empty {
  padding: 24px 16px;
  border: 1px dashed var(--quiet);
  border-radius: 14px;
  text-align: center;
}

.written {
  white-space: pre-wrap;
}

.copy {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  text-align: left;
}

.code {
  border-color: transparent;
  background: var(--lime);
  color: var(--navy);
  font-size: 26px;
  letter-spacing: 4px;
  line-height: 32px;
}

.alarm {
  padding: 4px 8px;
  border-radius: 6px;
  background: var(--alarm-wash);
  color: var(--alarm);
}

.line {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-top: 24px;
}

[aria-pressed='true'] {
  background: var(--text);
  color: var(--page);
}

.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;

  details {
    grid-column: 1 / -1;
  }

  select,
  input {
    width: 100%;
    color: var(--text);
  }
}
