export const DEMO_LOGIN = { email: 'demo@example.com', password: 'cuachuan-demo' };
