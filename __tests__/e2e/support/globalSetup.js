import { signIn } from './api';

const DEMO_LOGINS = ['hatchery', 'farm', 'collector', 'plant', 'inspector', 'pending'];

/** A sign-in code is single use, so parallel workers cannot each sign in with one address. */
const storeDemoTokens = async () => {
  const tokens = {};
  for (const login of DEMO_LOGINS) {
    tokens[login] = (await signIn(`${login}@example.com`)).token;
  }
  process.env.DEMO_TOKENS = JSON.stringify(tokens);
};

export default storeDemoTokens;
