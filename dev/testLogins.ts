export const TEST_LOGIN_PASSWORD = 'paint-the-town';

export const TEST_LOGIN_EMAILS = { owner: 'maria@example.com', office: 'pat@example.com', worker: 'luis@example.com' };
