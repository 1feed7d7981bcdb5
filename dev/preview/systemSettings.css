.system-settings {
  padding: var(--inset-top) 24px;
  overflow-y: auto;
  background: #1b1c20;
  color: #e4e5ea;
  font-size: 18px;

  button {
    flex: none;
    width: 48px;
    height: 56px;
    text-align: left;
  }

  h1 {
    font-size: 30px;
    font-weight: 400;
  }

  figure {
    display: grid;
    justify-items: center;
    gap: 10px;
    margin: 16px 0 32px;
  }

  .field {
    padding: 20px;
    border-radius: 24px;
    background: #2d2f36;
  }

  p {
    font-size: 14px;
    line-height: 20px;
    opacity: 0.7;
  }
}
