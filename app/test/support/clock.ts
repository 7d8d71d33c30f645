/** Moves the clock on for the rest of the test. Fake timers would stall the database's queue. */
export function passHours(hours) {
  const now = jest.isMockFunction(Date.now)
    ? Date.now.getMockImplementation()
    : Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + hours * 3600_000);
}

afterEach(() => Date.now.mockRestore?.());
