export function RestoreLink() {
  return null;
}
