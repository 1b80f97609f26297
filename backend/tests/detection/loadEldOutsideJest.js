// Jest's module system cannot run import(), and Babel is slow on eld's 4 MB database. jest.config.js
// maps loadEld.ts to this file, which loads the same source with Node's own module system.
const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);

module.exports = nodeRequire('tsx/cjs/api').require('../../src/detection/loadEld.ts', __filename);
