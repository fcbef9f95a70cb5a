.panel {
  display: flex;
  flex-direction: column;
  gap: 16px;
  box-sizing: border-box;
  width: 490px;
  max-height: calc(100dvh - 48px);
  padding: 24px;
  overflow-y: auto;
  border-radius: 24px;
  background: var(--card);
  color: var(--text);
  font:
    13px/18px Inter-Regular,
    sans-serif;

  h1,
  h2,
  p,
  dl,
  dd {
    margin: 0;
  }

  h1 {
    font:
      20px/26px Inter-Bold,
      sans-serif;
  }

  h2,
  strong {
    font:
      13px/18px Inter-SemiBold,
      sans-serif;
  }

  button {
    height: 34px;
    padding: 0 12px;
    border: 0;
    border-radius: 10px;
    background: var(--control);
    color: inherit;
    font:
      13px Inter-Medium,
      sans-serif;
    cursor: pointer;

    &:hover {
      background: var(--border);
    }

    &:active {
      opacity: 0.7;
    }

    &.primary {
      background: var(--accent);
      color: var(--on-accent);
    }

    &[aria-pressed='true'] {
      background: var(--text);
      color: var(--card);
    }
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }
}

.panel-warning {
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--warning-background);
  color: var(--warning);

  strong {
    display: block;
  }
}

.panel-credentials {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 6px 16px;

  dt {
    color: var(--text-secondary);
  }

  dd {
    font-family: Inter-Medium, sans-serif;
    user-select: all;
  }
}

.panel-section {
  display: grid;
  gap: 8px;
  padding-top: 14px;
  border-top: 1px solid var(--control);
}

.panel-controls {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.panel-toggle {
  display: flex;
  flex: 1 1 40%;
  flex-direction: row-reverse;
  align-items: center;
  justify-content: flex-end;
  gap: 10px;
  height: 26px;
  cursor: pointer;

  input {
    width: 34px;
    height: 20px;
    margin: 0;
    border-radius: 10px;
    background: radial-gradient(circle, white 7.5px, transparent 8px) left /
      20px no-repeat var(--border);
    transition: background 150ms;
    cursor: inherit;
    appearance: none;

    &:checked {
      background-color: var(--accent);
      background-position: right;
    }
  }
}

.panel-text-action {
  display: grid;
  grid-template-columns: 1fr 130px;
  gap: 8px;
  width: 100%;

  label {
    display: grid;
    grid-template-columns: 68px 1fr;
    align-items: center;
    color: var(--text-secondary);
  }

  input {
    min-width: 0;
    height: 32px;
    padding: 0 10px;
    border: 1px solid var(--border);
    border-radius: 10px;
    background: none;
    color: var(--text);
    font: inherit;
    text-overflow: ellipsis;
  }
}

.panel-report {
  position: sticky;
  bottom: 0;
  flex: none;
  min-height: 18px;
  color: var(--accent);

  &:not(:empty) {
    background: var(--card);
    box-shadow: 0 8px 0 16px var(--card);
  }
}
