/** Starts the real server for each test file, outside Jest's module sandbox. */
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');
const { register } = require('tsx/esm/api');

const typescriptLoader = register({ namespace: 'screen-tests' });

module.exports = class ServerEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    const { startSite, PASSWORD } = await typescriptLoader.import('../site.ts', module.filename);
    const uploads = await typescriptLoader.import('../uploads.ts', module.filename);
    this.site = await startSite();
    this.global.host = { site: this.site, password: PASSWORD, fetch, uploads };
  }

  async teardown() {
    await this.site?.stop();
    await super.teardown();
  }
};
