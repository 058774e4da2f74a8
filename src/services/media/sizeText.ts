/** "7.4 MB", "620 MB" or "5.0 GB". Anything at all is at least "0.1 MB". */
export function sizeText(bytes: number): string {
  if (bytes === 0) return '0 MB';
  if (bytes < 1e7) return `${Math.max(0.1, bytes / 1e6).toFixed(1)} MB`;
  return bytes < 1e9 ? `${Math.round(bytes / 1e6)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}
