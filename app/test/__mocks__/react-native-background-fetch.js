/* eslint-env jest */
module.exports = {
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(async () => 2),
  stop: jest.fn(async () => true),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
};
