import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../services/api/client';
import type { components } from '../services/api/schema';
import { useApi } from './useApi';
import { useLanguage } from './useLanguage';
import { useSessionActions } from './useSession';

export type Team = components['schemas']['Team'];

const TEAM_QUERY_KEY = ['team'];

export function useTeam(): UseQueryResult<Team> {
  const api = useApi();
  return useQuery({ queryKey: TEAM_QUERY_KEY, queryFn: () => readData(api.GET('/workshop/team')) });
}

interface TeamActions {
  rotateInviteCode: () => Promise<void>;
  sendInvitation: (email: string) => Promise<void>;
  removeMember: (memberId: string) => Promise<void>;
  transferOwnership: (memberId: string) => Promise<void>;
  leaveWorkshop: () => Promise<void>;
}

export function useTeamActions(): TeamActions {
  const api = useApi();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const { refreshAccount } = useSessionActions();

  function showTeam(team: Team): void {
    queryClient.setQueryData(TEAM_QUERY_KEY, team);
  }

  return {
    rotateInviteCode: async () => showTeam(await readData(api.POST('/workshop/invite-code'))),
    sendInvitation: async (email) => {
      await api.POST('/workshop/invitations', { body: { email, language } });
    },
    removeMember: async (id) =>
      showTeam(await readData(api.DELETE('/workshop/members/{id}', { params: { path: { id } } }))),
    transferOwnership: async (memberId) => {
      showTeam(await readData(api.POST('/workshop/ownership', { body: { memberId } })));
      await Promise.all([
        refreshAccount(),
        queryClient.invalidateQueries({ queryKey: ['account'] }),
      ]);
    },
    leaveWorkshop: async () => {
      await api.POST('/workshop/leave');
      await refreshAccount();
    },
  };
}
