export const SETTINGS_HELP = `
Settings, read from the environment:
  HOST, PORT           where to listen (127.0.0.1, 8080)
  PUBLIC_URL           the address that people use, and that links start with
  TRUST_PROXY          how many proxies stand in front, or their addresses
  DATA_DIR             the folder of the SQLite database (./data)
  DATABASE_URL         a postgres:// address, to use PostgreSQL instead
  SMTP_URL             the smtp:// or smtps:// server for invitations
  MAIL_FROM            the sender of that mail
  TEXT_CHANNEL_URL     where texts to guests are posted
  TEXT_CHANNEL_SECRET  the whsec_ key that signs them
  IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256
                       the installed apps that mailed links may open
  LOG_LEVEL            debug, info, warn, error or silent (info)`;
