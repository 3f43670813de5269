const { fork } = require('node:child_process');

// Jest cannot load the server, which is an ES module, so it runs in a process of its own.
module.exports = async () => {
  const server = fork(require.resolve('./server.ts'), { execArgv: ['--import', 'tsx'] });
  globalThis.pleatServer = server;
  const details = await new Promise((resolve, reject) => {
    server.once('message', resolve).once('exit', () => reject(new Error('The test server did not start')));
  });
  process.env.PHONE_TEST_SERVER = JSON.stringify(details);
};
