.dev-panel {
  position: fixed;
  top: 50%;
  right: 0;
  z-index: 100000;
  display: flex;
  align-items: center;
  transform: translateY(-50%);
  font:
    13px Manrope-Medium,
    sans-serif;
  color: #1e293b;
}

.dev-tab {
  padding: 12px 1px;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: #facc15;
  font:
    11px Manrope-ExtraBold,
    sans-serif;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.dev-body {
  display: grid;
  gap: 6px;
  width: 270px;
  max-height: 88vh;
  padding: 4px 14px 14px;
  overflow-y: auto;
  border: 2px solid #facc15;
  border-radius: 12px 0 0 12px;
  background: #fffbeb;

  h2 {
    margin: 10px 0 0;
    font:
      13px Manrope-ExtraBold,
      sans-serif;
  }

  button,
  select {
    padding: 6px 8px;
    border: 1px solid #cbd5e1;
    border-radius: 8px;
    background: white;
    font: inherit;
    cursor: pointer;
  }

  button,
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }

  select {
    width: 170px;
  }

  p {
    margin: 4px 0;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }
}
