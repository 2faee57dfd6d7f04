.panel {
  height: 100%;
  padding: 16px 24px;
  overflow-y: auto;
  border-inline-start: 6px solid;
  border-image: repeating-linear-gradient(
      45deg,
      var(--sun) 0 8px,
      var(--page) 8px 16px
    )
    6;
  background: var(--page);
  color: var(--ink);
  font:
    13px/20px system-ui,
    sans-serif;

  & > * {
    max-width: 960px;
  }

  & :is(button, select, a) {
    padding: 4px 10px;
    border-radius: 6px;
    background: var(--hairline);
    white-space: nowrap;
  }

  & :is(button:enabled, select, a):hover {
    filter: brightness(1.15);
  }

  & button:is(:active, :disabled) {
    opacity: 0.5;
  }

  & select {
    flex: 1;
    min-width: 0;
  }

  & hr {
    border-color: var(--hairline);
  }

  & .main {
    background: var(--lime);
    color: var(--on-hue);
    font-weight: 600;
  }

  & .copyable {
    padding: 2px 0;
    overflow: hidden;
    background: none;
    color: var(--sky-ink);
    font-family: ui-monospace, monospace;
    text-overflow: ellipsis;
    cursor: copy;
  }

  & .soft {
    color: var(--ink-soft);
  }

  & :is(.one-line, summary, bdi) {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  & :is(h2, .reading) {
    font-size: 16px;
    font-weight: 600;
  }
}

.panel-top {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  margin-bottom: 12px;

  & div {
    flex: auto;
  }
}

.tools {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(360px, 1fr));
  column-gap: 12px;
}

.tool {
  display: flex;
  flex-direction: column;
  gap: 6px;
  margin-bottom: 12px;
  padding: 12px 16px;
  border-radius: 10px;
  background: var(--sheet);

  & h3 {
    color: var(--sun);
    font:
      600 12px/20px ui-monospace,
      monospace;
    text-transform: uppercase;
  }

  & :is(.line, .buttons) {
    display: flex;
    align-items: center;
    gap: 6px;
  }

  & .line > span {
    flex: 0 0 116px;
  }

  & .line > .main {
    margin-inline-start: auto;
  }

  & .outcome {
    padding: 6px 10px;
    border-radius: 6px;
    font-weight: 600;
  }

  & .granted {
    background: var(--success-tint);
    color: var(--success-ink);
  }

  & .denied {
    background: var(--danger-tint);
    color: var(--danger-ink);
  }
}

.tool .message {
  display: flex;
  align-items: start;
  gap: 12px;
  padding: 6px 0;
  border-top: 1px solid var(--hairline);

  & details {
    flex: 1;
    min-width: 0;
  }

  & summary {
    cursor: pointer;
  }

  & bdi {
    display: block;
  }

  & p {
    margin-top: 6px;
    overflow-wrap: anywhere;
    white-space: pre-line;
  }

  & .copyable {
    padding-block: 10px;
    font-size: 18px;
  }
}
