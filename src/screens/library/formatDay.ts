// Each formatter is built once, because on Hermes its constructor is a call into Java.
const dayFormat = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'short' });
const dayAndYearFormat = new Intl.DateTimeFormat('en-GB', {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Formats `timestamp` as "Today", "Yesterday" or "6 Jan", with the year once it is ambiguous. */
export function formatDay(timestamp: number, now = Date.now()): string {
  const date = new Date(timestamp);
  const today = new Date(now);
  const [year, month, day] = [today.getFullYear(), today.getMonth(), today.getDate()];
  if (date.toDateString() === today.toDateString()) return 'Today';
  if (date.toDateString() === new Date(year, month, day - 1).toDateString()) return 'Yesterday';
  const isRecent = date >= new Date(year, month - 11);
  return (isRecent ? dayFormat : dayAndYearFormat).format(date);
}
