/** Adds the identity provider, which also has to run outside Jest's module sandbox. */
const { tsImport } = require('tsx/esm/api');
const ServerEnvironment = require('./environment.cjs');

module.exports = class SsoEnvironment extends ServerEnvironment {
  async setup() {
    await super.setup();
    this.global.host.sso = await tsImport('../sso.ts', module.filename);
  }
};
