export function RemindLaterLink() {
  return null;
}
