import type { AuthSession } from '../../src/services/api/records';
import { MIN_PASSWORD_LENGTH } from '../../src/services/limits';
import type { FakeDatabase, User } from './FakeDatabase';
import { FakeApiError, type Routes } from './http';

/** The fake sends no mail, and accepts this code for every password reset. */
const FAKE_RESET_CODE = '12345678';

function checkPassword(user: User, password: string, field: string): void {
  if (user.password !== password) throw new FakeApiError(422, 'wrong_password', field);
}

export function createAccountRoutes(database: FakeDatabase): Routes {
  function replacePassword(user: User, password: string): AuthSession {
    user.password = password;
    database.endSessions(user);
    return database.startSession(user);
  }

  return {
    '/auth/signup': {
      post({ body: { email, password } }) {
        if (password.length < MIN_PASSWORD_LENGTH) {
          throw new FakeApiError(422, 'validation_error', 'password');
        }
        return database.startSession(database.addUser(email, password));
      },
    },
    '/auth/login': {
      post({ body }) {
        const user = database.findUser(body.email);
        if (user?.password !== body.password) throw new FakeApiError(401, 'invalid_credentials');
        return database.startSession(user);
      },
    },
    '/auth/refresh': {
      post: ({ body }) => ({ token: database.issueAccessToken(body.refreshToken) }),
    },
    '/auth/logout': { post: ({ body }) => void database.refreshTokens.delete(body.refreshToken) },
    '/auth/password': {
      post({ body, token }) {
        const user = database.getUser(token);
        checkPassword(user, body.currentPassword, 'currentPassword');
        return replacePassword(user, body.newPassword);
      },
    },
    '/auth/reset': { post: () => undefined },
    '/auth/reset/confirm': {
      post({ body }) {
        const user = database.findUser(body.email);
        if (!user || body.code.replace(/\s/g, '') !== FAKE_RESET_CODE) {
          throw new FakeApiError(422, 'invalid_reset_code', 'code');
        }
        return replacePassword(user, body.newPassword);
      },
    },
    '/account': {
      get: ({ token }) => database.getAccount(database.getUser(token)),
      delete({ body, token }) {
        const user = database.getUser(token);
        checkPassword(user, body.password, 'password');
        const { workshop, member } = database.findMembership(user) ?? {};
        if (member?.role === 'owner') {
          if (!body.confirmWorkshopDeletion) throw new FakeApiError(409, 'confirmation_required');
          database.workshops = database.workshops.filter((other) => other !== workshop);
        }
        if (workshop) workshop.members = workshop.members.filter((other) => other !== member);
        database.endSessions(user);
        database.users = database.users.filter((other) => other !== user);
      },
    },
    '/account/deletion': {
      get({ token }) {
        const membership = database.findMembership(database.getUser(token));
        const workshop = membership?.member.role === 'owner' ? membership.workshop : undefined;
        return {
          deletesWorkshop: workshop !== undefined,
          memberCount: workshop ? workshop.members.length - 1 : 0,
          projectCount: workshop?.list('projects').length ?? 0,
        };
      },
    },
  };
}
