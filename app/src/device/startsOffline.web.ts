/** Browsers offer service workers only over https and on localhost. */
export const startsOffline: boolean = window.isSecureContext;
