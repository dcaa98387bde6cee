/** Whether the app opens with no connection. */
export const startsOffline: boolean = true;
