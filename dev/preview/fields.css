:where(.controls, .player, .system-settings, .system-bars) button {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;

  &:active {
    opacity: 0.7;
  }
}

button.text-button {
  padding: 8px 14px;
  border-radius: 16px;
  background: #ffffff14;
  font-size: 13px;
  font-weight: 500;

  &:hover {
    background: #ffffff24;
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 36px;

  select {
    width: 172px;
    padding: 6px 8px;
    border: 0;
    border-radius: 8px;
    background: #2c2621;
    color: inherit;
    font: inherit;
    text-overflow: ellipsis;
    cursor: pointer;
  }

  input {
    width: 38px;
    height: 22px;
    margin: 0;
    appearance: none;
    border-radius: 11px;
    background: radial-gradient(circle, #b5ab9d 7px, transparent 8px) left / 22px no-repeat #453d35;
    transition: background-position 0.15s;
    cursor: pointer;

    &:checked {
      background: radial-gradient(circle, #241500 7px, transparent 8px) right / 22px no-repeat
        #ffb547;
    }
  }
}
