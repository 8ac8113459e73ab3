export interface Login {
  email: string;
  password: string;
}

export const DEMO_LOGIN: Login = { email: 'demo@example.com', password: 'cuachuan-demo' };
