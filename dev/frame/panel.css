.panel {
  display: grid;
  align-content: start;
  gap: 12px;
  width: 440px;
  padding: 16px;
  overflow-y: auto;
  scrollbar-width: thin;
}

.panel header h2 {
  font:
    17px/1.5 Inter-Bold,
    sans-serif;
  text-transform: uppercase;
}

.panel p,
.field span {
  color: var(--muted);
}

.panel section {
  display: grid;
  gap: 8px;
  margin-bottom: 12px;
  padding: 12px;
  break-inside: avoid;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}

.panel section h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  font:
    14px Inter-SemiBold,
    sans-serif;
}

.panel h2 .icon {
  padding: 6px;
  border-radius: 8px;
  background: color-mix(in srgb, var(--accent) 16%, transparent);
  color: var(--accent-ink);
}

/* Beside a narrow device there is room to show every control without scrolling. */
@media (min-width: 1700px) {
  .workbench:not(:has(.tabletLandscape)) .panel {
    width: 852px;
  }

  .sections {
    columns: 380px;
    column-gap: 12px;
  }
}

.actions,
.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}

.row {
  justify-content: space-between;
  font-family: Inter-Medium, sans-serif;
}

.row b {
  width: 34px;
  font-weight: normal;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

.choice {
  display: flex;
  padding: 2px;
  border-radius: 9px;
  background: var(--page);
}

.choice button {
  padding: 6px 10px;
  border: 0;
  border-radius: 7px;
  background: none;
  color: var(--muted);
  font:
    12px Inter-Medium,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}

.button {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 7px 12px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font:
    13px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}

.button:hover,
.choice button:hover {
  background: color-mix(in srgb, var(--accent) 16%, transparent);
}

.choice button[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.button input {
  position: absolute;
  width: 1px;
  opacity: 0;
}

.fix {
  display: grid;
  grid-template-columns: 3fr 3fr 2fr 2fr;
  gap: 8px;
}

.field {
  display: grid;
  gap: 3px;
  font-size: 12px;
}

.field input {
  width: 100%;
  padding: 7px 9px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: none;
  color: inherit;
  font:
    13px Inter-Regular,
    sans-serif;
}

.field input::-webkit-inner-spin-button {
  display: none;
}

[type='range'] {
  flex: 1;
  margin-left: 12px;
  accent-color: var(--primary);
}

[role='switch'] {
  width: 38px;
  height: 22px;
  border-radius: 11px;
  appearance: none;
  cursor: pointer;
  transition: background 0.15s;
  background: radial-gradient(circle, var(--white) 8px, transparent 8.5px) left / 22px no-repeat
    var(--edge);
}

[role='switch']:checked {
  background-color: var(--accent);
  background-position: right;
}

.shared {
  display: grid;
  gap: 6px;
  padding: 0;
  list-style: none;
}

.shared a {
  display: flex;
  gap: 8px;
  color: var(--accent-ink);
  font-family: Inter-Medium, sans-serif;
  overflow-wrap: anywhere;
  text-decoration: none;
}
