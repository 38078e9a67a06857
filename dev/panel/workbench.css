/* The app's page loads this file too, so every rule is scoped to the workbench. */
.workbench {
  --card: #2c3322;
  --line: #414a33;
  --well: #1c2115;
  --text: #f3ecda;
  --muted: #bcc2a4;
  --accent: #e39a3b;
  flex: 1;
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 48px;
  color: var(--text);
  background: radial-gradient(circle at 35% 30%, #313c22, #161a10 75%);
  font:
    14px/1.3 Roboto,
    sans-serif;

  & * {
    box-sizing: border-box;
  }
  & button {
    border: 0;
    color: inherit;
    background: none;
    font: inherit;
    cursor: pointer;
  }
  & :focus-visible {
    outline: 2px solid var(--text);
    outline-offset: 2px;
  }

  & .phone {
    position: relative;
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    overflow: hidden;
    border-radius: 46px;
    background: #13100a;
    box-shadow:
      0 0 0 9px #0a0a08,
      0 0 0 11px #565a4b,
      0 30px 70px #000a;
  }
  & iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
  & .system-bars,
  & .camera-cutout,
  & .system-bars > * {
    position: absolute;
    pointer-events: none;
  }
  & .system-bars {
    inset: 0;
    color: #fff;
    mix-blend-mode: difference;
  }
  & time {
    top: 15px;
    left: 44px;
    font-size: 15px;
    font-weight: 600;
  }
  & .battery {
    top: 20px;
    right: 44px;
    width: 20px;
    height: 9px;
    border-radius: 2px;
    outline: 1px solid;
    outline-offset: 1px;
    background: currentColor;
  }
  & .home-indicator {
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }
  & .camera-cutout {
    inset: 11px 145px auto;
    height: 28px;
    border-radius: 14px;
    background: #000;
  }

  & .panel {
    width: 450px;
    max-height: 100vh;
    padding: 16px 0;
    overflow-y: auto;
  }
  & .panel-toggle {
    display: none;
  }
  & header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
  }
  & h1 {
    margin: 0;
    font:
      27px PanelTitle,
      serif;
  }
  & h2 {
    margin: 18px 4px 7px;
    color: var(--muted);
    font-size: 11px;
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }
  & small {
    color: var(--muted);
  }
  & .task-status {
    margin: 0;
    padding: 6px 12px;
    border-radius: 16px;
    color: var(--muted);
    background: var(--card);
    font-size: 13px;
  }
  & .task-status[data-running='true'] {
    color: #1c2115;
    background: #a5c27c;
    font-weight: 600;
  }
  & .card {
    border: 1px solid var(--line);
    border-radius: 18px;
    background: var(--card);
  }
  & .card[data-flashing='true'] {
    animation: workbench-flash 2.5s ease-in;
  }
  & .row {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 48px;
    padding: 7px 8px 7px 16px;
  }
  & .row + .row {
    border-top: 1px solid var(--line);
  }
  & .row-controls {
    display: flex;
    flex-wrap: wrap;
    justify-content: end;
    gap: 6px;
  }
  & .row img {
    display: block;
    width: 34px;
    height: 34px;
    border-radius: 8px;
    object-fit: cover;
  }
  & [role='alert'] {
    flex-basis: 100%;
    max-height: 6em;
    margin: 0;
    overflow: auto;
    color: #f5a896;
    font-size: 12px;
  }
  & .segments {
    display: flex;
    padding: 2px;
    border-radius: 11px;
    background: var(--well);
  }
  & .segments button {
    padding: 6px 11px;
    border-radius: 9px;
    color: var(--muted);
    white-space: nowrap;
  }
  & .segments button:hover {
    color: var(--text);
  }
  & .segments button[aria-pressed='true'] {
    color: #2a1b09;
    background: var(--text);
  }
  & .action {
    padding: 8px 12px;
    border-radius: 11px;
    background: var(--line);
  }
  & .action.primary {
    color: #2a1b09;
    background: var(--accent);
    font-weight: 600;
  }
  & .action:hover {
    filter: brightness(1.15);
  }
  & .action:disabled {
    opacity: 0.5;
    cursor: progress;
  }

  @media (width < 920px) {
    & .panel {
      position: fixed;
      inset: 0;
      display: none;
      width: auto;
      padding: 16px 28px 16px 12px;
      background: var(--well);
    }
    &[data-panel-open='true'] .panel {
      display: block;
    }
    & .panel-toggle {
      position: fixed;
      top: 38%;
      right: 0;
      z-index: 1;
      display: block;
      padding: 10px 3px;
      border-radius: 8px 0 0 8px;
      background: var(--line);
      font-size: 11px;
      writing-mode: vertical-rl;
    }
    & .row,
    & .segments {
      flex-wrap: wrap;
    }
  }

  @media (width < 520px) {
    & .phone {
      width: 100vw;
      height: 100dvh;
      border-radius: 0;
      box-shadow: none;
    }
    & .system-bars,
    & .camera-cutout {
      display: none;
    }
  }
}

@keyframes workbench-flash {
  from {
    box-shadow: inset 0 0 0 4px var(--accent);
  }
}
