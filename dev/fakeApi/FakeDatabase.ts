import { v4 as createUuid } from 'uuid';

import type { Account, AuthSession, Member, WorkshopInput } from '../../src/services/api/records';
import { FakeWorkshop } from './FakeWorkshop';
import { FakeApiError } from './http';

export interface User {
  id: string;
  email: string;
  password: string;
}

export function createInviteCode(): string {
  return createUuid().slice(0, 8).toUpperCase();
}

export class FakeDatabase {
  users: User[] = [];
  workshops: FakeWorkshop[] = [];
  /** The refresh token of each access token. */
  readonly accessTokens = new Map<string, string>();
  readonly refreshTokens = new Map<string, User>();

  findUser(email: string): User | undefined {
    return this.users.find((user) => user.email === email.trim().toLowerCase());
  }

  addUser(email: string, password: string): User {
    if (this.findUser(email)) throw new FakeApiError(409, 'email_taken', 'email');
    const user = { id: createUuid(), email: email.trim().toLowerCase(), password };
    this.users.push(user);
    return user;
  }

  addWorkshop(owner: User, settings: WorkshopInput): FakeWorkshop {
    const workshop = new FakeWorkshop(settings.id, createInviteCode());
    this.addMember(workshop, owner, 'owner');
    workshop.save('workshop', [settings]);
    this.workshops.push(workshop);
    return workshop;
  }

  addMember(workshop: FakeWorkshop, user: User, role: Member['role']): void {
    if (this.findMembership(user)) throw new FakeApiError(409, 'already_member');
    workshop.members.push({
      id: createUuid(),
      workshopId: workshop.id,
      userId: user.id,
      email: user.email,
      role,
      joinedAt: new Date().toISOString(),
    });
  }

  findMembership(user: User): { workshop: FakeWorkshop; member: Member } | undefined {
    return this.workshops
      .flatMap((workshop) => workshop.members.map((member) => ({ workshop, member })))
      .find(({ member }) => member.userId === user.id);
  }

  getAccount(user: User): Account {
    const member = this.findMembership(user)?.member;
    const membership = member ? { workshopId: member.workshopId, role: member.role } : null;
    return { id: user.id, email: user.email, membership };
  }

  issueAccessToken(refreshToken: string): string {
    if (!this.refreshTokens.has(refreshToken)) throw new FakeApiError(401, 'invalid_token');
    const token = createUuid();
    this.accessTokens.set(token, refreshToken);
    return token;
  }

  startSession(user: User): AuthSession {
    const refreshToken = createUuid();
    this.refreshTokens.set(refreshToken, user);
    return {
      token: this.issueAccessToken(refreshToken),
      refreshToken,
      account: this.getAccount(user),
    };
  }

  endSessions(user: User): void {
    for (const [refreshToken, owner] of this.refreshTokens) {
      if (owner === user) this.refreshTokens.delete(refreshToken);
    }
  }

  getUser(token: string | null): User {
    const user = this.refreshTokens.get(this.accessTokens.get(token ?? '') ?? '');
    if (!user) throw new FakeApiError(401, 'invalid_token');
    return user;
  }

  getMembership(token: string | null): { workshop: FakeWorkshop; member: Member } {
    const membership = this.findMembership(this.getUser(token));
    if (!membership) throw new FakeApiError(403, 'no_workshop');
    return membership;
  }

  getWorkshop(token: string | null): FakeWorkshop {
    return this.getMembership(token).workshop;
  }
}
