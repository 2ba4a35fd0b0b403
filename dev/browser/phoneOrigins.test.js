import { claimOrigin } from './phoneOrigins.js';

function createWindow({ href, isLockAvailable }) {
  const request = (name, options, callback) => callback(isLockAvailable ? { name } : null);
  return { navigator: { locks: { request } }, location: { href, replace: jest.fn() } };
}

test('keeps the first tab on its origin', () => {
  const window = createWindow({ href: 'http://localhost:8081/', isLockAvailable: true });

  claimOrigin(window);

  expect(window.location.replace).not.toHaveBeenCalled();
});

test.each([
  ['http://localhost:8081/?panel=Watch', 'http://phone2.localhost:8081/?panel=Watch'],
  ['http://phone2.localhost:8081/', 'http://phone3.localhost:8081/'],
])('redirects a second tab of %s to %s', (href, expectedUrl) => {
  const window = createWindow({ href, isLockAvailable: false });

  claimOrigin(window);

  expect(window.location.replace).toHaveBeenCalledWith(expectedUrl);
});
