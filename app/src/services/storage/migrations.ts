/** Append only: a database's `user_version` counts the ones that it has had. */
export const migrations = [
  `CREATE TABLE rows (type TEXT NOT NULL, id TEXT NOT NULL, body TEXT NOT NULL, PRIMARY KEY (type, id));
   CREATE TABLE queue (position INTEGER PRIMARY KEY, body TEXT NOT NULL);
   CREATE TABLE photos (address TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);
   CREATE TABLE checkpoint (id INTEGER PRIMARY KEY CHECK (id = 1), body TEXT NOT NULL);`,
  'CREATE TABLE proposals (id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);',
  'CREATE TABLE outbox (client_id TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);',
  'CREATE TABLE replies (path TEXT PRIMARY KEY NOT NULL, body TEXT NOT NULL);',
];
