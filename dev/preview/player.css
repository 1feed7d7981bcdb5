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
    margin-top: auto;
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

@container phone (orientation: landscape) {
  .player {
    display: grid;
    grid-template: auto minmax(0, 1fr) / 64cqh minmax(0, 1fr);
    gap: 12px 48px;
    padding-inline: 48px;

    header {
      grid-column: span 2;
    }

    footer {
      margin: auto 0;
    }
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
