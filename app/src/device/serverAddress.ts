import app from '../../app.json';

/** Where the server is, with no slash at the end. Set it in app/app.json. */
export const serverAddress: string = app.serverAddress;
