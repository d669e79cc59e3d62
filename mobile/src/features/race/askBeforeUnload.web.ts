/** Has the browser ask before the tab is closed, reloaded or taken elsewhere, until stopped. */
export function askBeforeUnload() {
  const ask = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
