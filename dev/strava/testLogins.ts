/** The logins that the stand-in Strava takes. */

export const TEST_SECRET = 'lanenote-test-secret';

export const TEST_CLIENT_IDS = {
    working: '1001',
    offline: '1002',
    rateLimited: '1003',
    revoked: '1004',
    slow: '1005',
};
