import { v4 as createUuid } from 'uuid';

import type { Member, Workshop, WorkshopInput } from '../../src/services/api/records';
import { createInviteCode, type FakeDatabase } from './FakeDatabase';
import { groupRows, type FakeWorkshop } from './FakeWorkshop';
import { FakeApiError, type Routes } from './http';

const DEFAULT_SETTINGS: Omit<WorkshopInput, 'id' | 'name' | 'kerfMm'> = {
  currency: 'VND',
  endTrimMm: 0,
  wastePct: 0,
  defaultMarginPct: 20,
  labourPerM2: 0,
  vatPct: 8,
  address: '',
  phone: '',
  bankDetails: '',
  quoteTerms: '',
  quoteValidityDays: 7,
  logoUri: null,
};

function getMember(workshop: FakeWorkshop, memberId: string): Member {
  const member = workshop.members.find(({ id }) => id === memberId);
  if (!member) throw new FakeApiError(404, 'not_found');
  return member;
}

function removeMember(workshop: FakeWorkshop, member: Member): void {
  if (member.role === 'owner') throw new FakeApiError(409, 'owner_cannot_leave');
  workshop.members = workshop.members.filter((other) => other !== member);
}

export function createWorkshopRoutes(database: FakeDatabase): Routes {
  function getOwnedWorkshop(token: string | null): FakeWorkshop {
    const { workshop, member } = database.getMembership(token);
    if (member.role !== 'owner') throw new FakeApiError(403, 'owner_required');
    return workshop;
  }

  function getTeam(token: string | null): { members: Member[]; inviteCode: string | null } {
    const { workshop, member } = database.getMembership(token);
    const inviteCode = member.role === 'owner' ? workshop.inviteCode : null;
    return { members: workshop.members, inviteCode };
  }

  return {
    '/workshops': {
      post({ body, token }) {
        const user = database.getUser(token);
        database.addWorkshop(user, { ...DEFAULT_SETTINGS, ...body, id: createUuid() });
        return database.getAccount(user);
      },
    },
    '/workshops/join': {
      post({ body, token }) {
        const user = database.getUser(token);
        const code = body.inviteCode.replace(/\s/g, '').toUpperCase();
        const workshop = database.workshops.find(({ inviteCode }) => inviteCode === code);
        if (!workshop) throw new FakeApiError(422, 'invalid_invite_code', 'inviteCode');
        database.addMember(workshop, user, 'member');
        return database.getAccount(user);
      },
    },
    '/workshop/team': { get: ({ token }) => getTeam(token) },
    '/workshop/invite-code': {
      post({ token }) {
        const workshop = getOwnedWorkshop(token);
        workshop.inviteCode = createInviteCode();
        return getTeam(token);
      },
    },
    '/workshop/invitations': { post: ({ token }) => void getOwnedWorkshop(token) },
    '/workshop/members/{id}': {
      delete({ params, token }) {
        const workshop = getOwnedWorkshop(token);
        removeMember(workshop, getMember(workshop, params.id));
        workshop.inviteCode = createInviteCode();
        return getTeam(token);
      },
    },
    '/workshop/leave': {
      post({ token }) {
        const { workshop, member } = database.getMembership(token);
        removeMember(workshop, member);
      },
    },
    '/workshop/ownership': {
      post({ body, token }) {
        const workshop = getOwnedWorkshop(token);
        const owner = getMember(workshop, body.memberId);
        for (const member of workshop.members) member.role = member === owner ? 'owner' : 'member';
        return getTeam(token);
      },
    },
    '/workshop/export': {
      get({ token }) {
        const workshop = database.getWorkshop(token);
        return {
          format: 'cuachuan-workshop',
          formatVersion: 1,
          exportedAt: new Date().toISOString(),
          workshop: workshop.getRow(workshop.id).record as Workshop,
          members: workshop.members,
          uploads: [...workshop.uploads].map(([id, dataUri]) => ({
            uri: `/uploads/${id}`,
            dataUri,
          })),
          ...groupRows([...workshop.rows.values()]),
        };
      },
    },
    '/uploads': {
      post({ body, token }) {
        const id = createUuid();
        database.getWorkshop(token).uploads.set(id, `data:image/png;base64,${body.base64}`);
        return { uri: `/uploads/${id}` };
      },
    },
    '/uploads/{id}': {
      get({ params, token }) {
        const dataUri = database.getWorkshop(token).uploads.get(params.id);
        if (!dataUri) throw new FakeApiError(404, 'not_found');
        return { uri: `/uploads/${params.id}`, dataUri };
      },
    },
  };
}
