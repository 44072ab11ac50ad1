* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible,
.button:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

.workbench {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) auto;
  height: 100vh;
  background: var(--page);
  color: var(--ink);
  font:
    13px/1.4 Inter-Regular,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}

.icon {
  font: 17px/1 MaterialDesignIcons;
}

.top {
  grid-column: 1 / -1;
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px 16px 8px 12px;
  background: var(--header);
  color: var(--white);
}

.top img {
  width: 42px;
}

.top img + div {
  flex: 1;
  margin-left: -4px;
}

.top h1 {
  font:
    18px/1.2 Inter-Bold,
    sans-serif;
}

.top p {
  color: var(--header-muted);
}

.top .choice {
  --page: color-mix(in srgb, var(--white) 10%, transparent);
  --muted: var(--header-muted);
  --primary: var(--lime);
  --on-primary: var(--header);
}

.top .choice button {
  padding: 7px 12px;
  font-size: 13px;
}

.stage {
  position: relative;
  overflow: clip;
  background:
    radial-gradient(closest-side, color-mix(in srgb, var(--accent) 22%, transparent), transparent),
    var(--line);
}

.device {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  display: flex;
  flex-direction: column;
  background: var(--black);
  box-shadow:
    0 0 0 10px var(--black),
    0 0 0 12px var(--edge),
    0 24px 56px 8px color-mix(in srgb, var(--band) 40%, transparent);
}

.device iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
  border-bottom-left-radius: inherit;
  border-bottom-right-radius: inherit;
}

/* This and the status bar's shadow cover the pale seam around a scaled iframe. */
.device::after {
  content: '';
  position: absolute;
  inset: -2px;
  border: 3px solid var(--black);
  border-radius: inherit;
  pointer-events: none;
}

.status-bar {
  position: relative;
  border-top-left-radius: inherit;
  border-top-right-radius: inherit;
  background: var(--header);
  box-shadow: 0 2px var(--header);
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 14px;
  color: var(--white);
  font:
    13px Inter-SemiBold,
    sans-serif;
}

.status-bar time {
  flex: 1;
}

.phone .status-bar {
  padding: 4px 28px 0 36px;
  font-size: 15px;
}

.phone .status-bar::before {
  content: '';
  position: absolute;
  left: calc(50% - 52px);
  width: 104px;
  height: 28px;
  border-radius: 14px;
  background: var(--black);
}

.measure {
  position: absolute;
  bottom: 8px;
  left: 16px;
  color: var(--muted);
  font-size: 12px;
}
