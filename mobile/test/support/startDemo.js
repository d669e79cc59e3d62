const { require: requireTypeScript } = require('tsx/cjs/api');

/** The screens are tested against the demo server, so that no answer is made up by hand. */
module.exports = async () => {
  const { startDemo } = requireTypeScript('../../../e2e/support/demo.ts', __filename);
  globalThis.demo = await startDemo();
  process.env.DEMO_URL = globalThis.demo.url;
  process.env.DEMO_TOKENS = JSON.stringify(globalThis.demo.tokens);
};
