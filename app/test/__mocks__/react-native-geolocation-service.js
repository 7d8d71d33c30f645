module.exports = {
  requestAuthorization: jest.fn(async () => 'granted'),
  getCurrentPosition: jest.fn(),
};
