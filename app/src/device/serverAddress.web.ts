/** The browser build talks to the server that served it. */
export const serverAddress: string = window.location.origin;

let reachable = serverAddress;

// Opened on the server's own machine, the page has an address that no other device can use.
if (['localhost', '127.0.0.1', '[::1]'].includes(window.location.hostname)) {
  fetch('/health')
    .then(reply => reply.json())
    .then(({ publicUrl = serverAddress }) => (reachable = publicUrl))
    .catch(console.warn);
}

/** What links for other people start with. */
export const linkAddress = (): string => reachable;
