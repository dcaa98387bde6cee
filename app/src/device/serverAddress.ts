import app from '../../app.json';

/** Where the server is, with no slash at the end. Set it in app/app.json. */
export const serverAddress: string = app.serverAddress;

/** What links for other people start with. */
export const linkAddress = (): string => serverAddress;
