/* The build defines a custom property on :root for each color of the theme. */
@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('@fontsource/poppins/files/poppins-latin-600-normal.woff2');
}

@font-face {
  font-family: Poppins;
  font-weight: 600;
  src: url('@fontsource/poppins/files/poppins-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: 'Inter Map';
  font-weight: 400;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  margin: 0;
  background: var(--brand);
  color: var(--text);
  font:
    0.875rem/1.45 'Inter Map',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
ul {
  margin: 0;
  padding: 0;
}

h1,
h2,
strong,
.logo,
.hiker-name {
  font-family: Poppins, system-ui, sans-serif;
  font-weight: 600;
}

h1 {
  font-size: 1.5rem;
  line-height: 1.3;
}

h2 {
  margin-bottom: 8px;
  color: var(--secondaryText);
  font-size: 0.75rem;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}

strong {
  display: block;
  color: var(--title-color, var(--text));
  font-size: 0.9375rem;
}

.logo {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 12px 20px;
  color: var(--onBrand);
  font-size: 1rem;
}

.logo svg {
  width: 22px;
  fill: currentColor;
}

.trip-header {
  margin-top: -6px;
  padding: 0 20px 16px;
  color: var(--onBrandSecondary);
}

.trip-header h1 {
  color: var(--onBrand);
  text-align: left;
}

.panel {
  flex: 1;
  overflow: clip;
  border-radius: 16px 16px 0 0;
  background: var(--surface);
}

#map {
  height: 42dvh;
  min-height: 240px;
}

.details {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 16px;
}

.card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  list-style: none;
}

.card > li {
  padding: 12px;
}

.card > li + li {
  border-top: 1px solid var(--border);
}

.explanations {
  color: var(--secondaryText);
}

.notice {
  --title-color: var(--brand);
  padding: 12px;
  border-radius: 12px;
  background: var(--brandSoft);
}

.notice.is-warning {
  --title-color: var(--warning);
  background: var(--warningSoft);
}

.inactive-panel {
  display: grid;
  place-content: center;
  gap: 12px;
  padding: 24px 24px 20dvh;
  text-align: center;
}

.inactive-panel p {
  max-width: 28rem;
  color: var(--secondaryText);
  font-size: 1rem;
}

@media (min-width: 720px) {
  body {
    height: 100dvh;
  }

  .trip-panel {
    display: grid;
    grid-template: 100% / 1fr min(50%, 35rem);
    min-height: 0;
  }

  #map {
    height: auto;
    min-height: 0;
  }

  .details {
    overflow-y: auto;
  }
}
