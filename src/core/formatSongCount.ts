export function formatSongCount(count: number): string {
  return count === 1 ? '1 song' : `${count.toLocaleString('en-US')} songs`;
}
