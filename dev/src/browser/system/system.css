.system-scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: var(--scrim);
}

.system-dialog {
  display: grid;
  gap: 12px;
  width: 280px;
  padding: 20px 16px 16px;
  border-radius: 20px;
  background: var(--sheet);
  color: var(--ink);
  font:
    14px/20px system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;

  & h2 {
    font-size: 16px;
    font-weight: 600;
  }

  & p {
    color: var(--ink-soft);
    white-space: pre-line;
  }

  & a {
    color: var(--sky-ink);
    text-decoration: underline;
  }

  & input {
    width: 100%;
    padding: 12px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--raised);
    font-size: 16px;
  }
}

.system-dialog input[type='file'] {
  font-size: 12px;
}

.system-sensor {
  justify-self: center;
  width: 64px;
  fill: none;
  stroke: var(--sky-ink);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.system-choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;

  & button {
    flex: 1 1 auto;
    min-width: 40%;
    min-height: 44px;
    padding: 0 12px;
    border-radius: 12px;
    background: var(--quiet);
  }

  & button:last-child {
    background: var(--sky);
    color: var(--on-hue);
    font-weight: 600;
  }

  & button:active {
    opacity: 0.7;
  }
}
