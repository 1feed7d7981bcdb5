.player {
  gap: 24px;
  padding: calc(var(--inset-top) + 12px) 28px calc(var(--inset-bottom) + 28px);
  background: linear-gradient(
    hsl(calc(var(--hue) - 100) 42% 26%),
    hsl(calc(var(--hue) - 116) 32% 9%)
  );
  color: white;

  header {
    font-size: 13px;
    text-align: center;
    opacity: 0.8;
  }

  .cover {
    flex: 0 1 auto;
    align-self: center;
    width: min(100%, 334px);
    min-height: 0;
    aspect-ratio: 1;
    overflow: hidden;
    border-radius: 12px;
    background: #fff1;
    box-shadow: 0 20px 48px #0005;
  }

  img {
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  footer {
    margin-top: auto;
  }

  h1,
  p {
    margin: 0 0 4px;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  h1 {
    font-size: 20px;
  }

  p {
    font-size: 15px;
    opacity: 0.8;
  }
}

.transport {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 0 32px;

  button {
    display: grid;
    place-items: center;
    width: 48px;
    height: 48px;
    border-radius: 50%;
  }

  .play-button {
    width: 64px;
    height: 64px;
    background: white;
    color: #1b1428;
  }
}

.seek-bar {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  width: 100%;

  input {
    width: 100%;
    height: 24px;
    margin: 6px 0 0;
    appearance: none;
    background: linear-gradient(90deg, white var(--progress), #fff3 0) center / 100% 4px no-repeat;
    cursor: pointer;
  }

  input::-webkit-slider-thumb {
    width: 14px;
    height: 14px;
    appearance: none;
    border-radius: 50%;
    background: white;
  }

  time {
    font-size: 12px;
    font-variant-numeric: tabular-nums;
    opacity: 0.7;
  }
}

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
