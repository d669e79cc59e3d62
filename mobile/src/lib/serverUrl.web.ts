/** The browser app is served by the server it talks to. */
export const serverUrl = window.location.origin;
