const { once } = require('node:events');

module.exports = async () => {
  globalThis.pleatServer.disconnect();
  await once(globalThis.pleatServer, 'exit');
};
