export const HELP = `League Manager: the server and browser app for amateur football leagues.

Usage:
  league-manager                Serve the API and the app
  league-manager backup FILE    Copy all data to FILE, also while the server runs
  league-manager restore FILE   Load a backup into a new folder or database
  league-manager --help
  league-manager --version

Settings are environment variables:
  PORT          Port to listen on (3000)
  HOST          Address to listen on (127.0.0.1; 0.0.0.0 for other machines)
  PUBLIC_URL    The address that people use, for links and pictures
  DATA_DIR      Folder of the SQLite database (~/.league-manager)
  DATABASE_URL  postgres://... to use PostgreSQL instead
  SMTP_URL      smtp://... for invites and password resets
  TRUST_PROXY   Addresses of the proxies in front of the server

docs/hosting.md lists the rest.`;
