/**
 * On a phone a covered screen keeps its layout. The web build of react-native-screens sets `display: none`, under which
 * a FlashList measures its rows as empty and mounts all of them.
 */
export function keepHiddenScreensLaidOut(): void {
  const style = document.createElement("style");
  style.textContent = 'div[style*="display: none"] { display: flex !important; visibility: hidden; }';
  document.head.append(style);
}
