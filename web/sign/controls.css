:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

input,
textarea,
select {
  font: inherit;
  color: inherit;
  accent-color: var(--brand);
}

fieldset {
  padding: 0;
  border: 0;
}

.label {
  display: block;
  margin-bottom: 4px;
  padding: 0;
}

.field input,
.field textarea,
.language select,
.choice,
.pad {
  min-height: 52px;
  border: 1.5px solid var(--fieldLine);
  border-radius: var(--fieldRadius);
  background: var(--surface);
}

.field input,
.field textarea {
  display: block;
  width: 100%;
  padding: 12px 14px;
  appearance: none;
  resize: vertical;
}

.field [data-invalid='true'],
.pad[data-invalid='true'] {
  border-color: var(--bad);
}

.language {
  position: relative;
  display: flex;
  align-items: center;
}

.language svg {
  position: absolute;
  left: 12px;
  width: 22px;
  stroke-width: 1.6;
  color: var(--brand);
  pointer-events: none;
}

.language select {
  padding: 0 8px 0 38px;
}

.checkbox,
.choice {
  display: flex;
  gap: 12px;
  cursor: pointer;
}

.checkbox {
  min-height: 48px;
  margin: -4px 0;
  padding: 12px 0;
}

.checkbox input,
.choice input {
  flex: none;
  width: 24px;
  height: 24px;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.choice {
  flex: 1 1 auto;
  align-items: center;
  gap: 8px;
  padding: 0 12px;
}

.choice:has(:checked) {
  border-color: var(--brand);
  color: var(--brand);
  background: var(--brandTint);
}

.pad {
  position: relative;
  height: 180px;
  overflow: hidden;
}

/* The line to sign on. */
.pad::before {
  content: '';
  position: absolute;
  inset: auto 20px 44px;
  border-top: 1.5px dashed var(--fieldLine);
}

.pad-footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  margin-top: 4px;
}

.button {
  flex: none;
  min-height: 52px;
  padding: 14px 24px;
  border: 0;
  border-radius: var(--fieldRadius);
  font-size: 1rem;
  text-decoration: none;
  color: var(--surface);
  background: var(--brand);
  cursor: pointer;
}

.button:active,
.button[aria-disabled='true'] {
  opacity: 0.7;
}

.button.danger {
  color: var(--bad);
  background: var(--badTint);
}

.button.plain {
  padding-inline: 12px;
  color: var(--brand);
  background: none;
}
