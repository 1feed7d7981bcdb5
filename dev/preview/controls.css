.controls {
  position: absolute;
  display: grid;
  align-content: start;
  gap: 10px;
  overflow-y: auto;
  color: #f7f3ec;
  color-scheme: dark;

  [data-layout='framed'] & {
    top: calc(50% - min(422px, 50vh - 20px));
    left: calc(100% + var(--controls-gap));
    width: var(--controls-width);
    max-height: calc(100vh - 40px);
  }

  [data-layout='compact'] & {
    inset: 0;
    padding: 48px 20px 20px;
    background: #1d1a17;
  }

  header {
    display: grid;
    grid-template-columns: auto 1fr;
    gap: 0 12px;
    margin-bottom: 6px;

    img {
      grid-row: span 2;
    }

    p {
      color: #b5ab9d;
      font-size: 13px;
    }
  }

  h1,
  p {
    margin: 0;
  }

  h1 {
    font-size: 18px;
  }

  section {
    padding: 8px 14px;
    border: 1px solid #ffffff12;
    border-radius: 16px;
    background: #14110ecc;
  }

  .transport {
    gap: 0 16px;

    button {
      width: 40px;
      height: 40px;
      margin: -8px 0 4px;
    }

    svg {
      width: 18px;
    }
  }

  .notification {
    display: flex;
    align-items: center;
    gap: 6px;
    border-color: #ffb54755;

    p {
      flex: 1;
    }

    small {
      display: block;
      color: #ffc46b;
    }
  }
}

.app-switcher {
  display: flex;
  padding: 4px;
  border-radius: 22px;
  background: #14110ecc;

  button {
    flex: 1;
    height: 34px;
    border-radius: 17px;
    font-weight: 500;
  }

  [aria-pressed='true'] {
    background: #ffb547;
    color: #241500;
  }
}

.button-row {
  display: flex;
  gap: 8px;
  margin: 6px 0;

  button {
    flex: 1;
  }
}

.controls-toggle {
  position: absolute;
  top: calc(var(--inset-top) / 2 - 12px);
  left: calc(50% - 22px);
  display: grid;
  place-items: center;
  width: 44px;
  height: 24px;
  border: 0;
  border-radius: 12px;
  background: #0008;
  color: white;
}

.scenario-index {
  padding: 16px 24px;
  color: #f7f3ec;

  ul {
    padding: 0;
    columns: 240px;
    line-height: 28px;
    list-style: none;
  }

  a {
    color: #ffc46b;
  }
}
