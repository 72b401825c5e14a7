@import '../fonts.css';
@import './controls.css';

* {
  box-sizing: border-box;
  margin: 0;
}

html {
  color-scheme: only light;
  background: var(--ink);
}

body {
  font:
    1rem/1.5 Manrope-Medium,
    system-ui,
    sans-serif;
  color: var(--body);
  overflow-wrap: anywhere;
}

/* The entry stage: an indigo and an emerald disc on the dark gradient. */
body::before {
  content: '';
  position: fixed;
  inset: 0;
  z-index: -1;
  background:
    radial-gradient(
      circle at calc(100% - 90px) 70px,
      #6366f159 179px,
      transparent 180px
    ),
    radial-gradient(
      circle at 60px calc(100% - 80px),
      #10b98159 179px,
      transparent 180px
    ),
    var(--stage);
}

#root {
  display: flex;
  min-height: 100vh;
  padding: 24px 12px;
}

h1,
.brand {
  font-family: Manrope-ExtraBold, system-ui, sans-serif;
  font-weight: bold;
  line-height: 1.25;
  color: var(--ink);
}

h1 {
  margin-bottom: 8px;
  font-size: 1.5rem;
}

h1:focus-visible {
  outline: none;
}

strong,
.label,
.error,
.choice,
.button {
  font-family: Manrope-Bold, system-ui, sans-serif;
  font-weight: bold;
}

p,
dd {
  white-space: pre-line;
}

hr {
  border: 0;
  border-top: 1px solid var(--line);
}

svg {
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.panel,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.panel {
  gap: 24px;
  width: 100%;
  max-width: 640px;
  margin: auto;
  padding: 28px clamp(20px, 5vw, 40px);
  border-radius: var(--panelRadius);
  background: var(--surface);
  box-shadow: var(--panelShadow);
}

.header,
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}

.header {
  flex-wrap: wrap;
  justify-content: space-between;
}

.accent {
  color: var(--brand);
}

.quiet,
.hint,
.label {
  color: var(--quiet);
}

.hint,
.label,
.error {
  font-size: 0.875rem;
}

.error {
  color: var(--bad);
}

.notice {
  padding: 12px 16px;
  border-radius: var(--fieldRadius);
  background: var(--cautionTint);
}

.failure {
  color: var(--bad);
  background: var(--badTint);
}

.signature {
  max-width: 220px;
  max-height: 72px;
}

.outcome {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 16px 0;
  text-align: center;
}

.mark {
  width: 72px;
  padding: 16px;
  border-radius: 22px;
  stroke-width: 2.5;
  color: var(--caution);
  background: var(--cautionTint);
}

.success {
  color: var(--good);
  background: var(--goodTint);
}

.spinner {
  width: 36px;
  height: 36px;
  margin: 48px auto;
  border: 4px solid var(--brandTint);
  border-top-color: var(--brand);
  border-radius: 50%;
  animation: spin 1s linear infinite;
}

@keyframes spin {
  to {
    transform: rotate(1turn);
  }
}
